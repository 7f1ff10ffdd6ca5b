import type { LineChart } from '@padel/core/domain/ratingChart.ts';
import { createLazyComponent, LoadBoundary } from '../ui/LoadBoundary';

export type LineChartCanvasProps = {
  chart: LineChart;
  size: { width: number; height: number };
  /** The distance from each edge to the plot. */
  padding: number;
  strokeWidth: number;
  lineColor: string;
  gridColor: string;
};

// Skia and Reanimated initialize on import, which only a screen with a chart should wait for.
const SkiaLineChart = createLazyComponent(() => import('./SkiaLineChart'));

/** Draws the line and a grid line per tick. The caller draws the labels. */
export function LineChartCanvas(props: LineChartCanvasProps) {
  return (
    <LoadBoundary renderFailure={() => null}>
      <SkiaLineChart {...props} />
    </LoadBoundary>
  );
}
