import { lazy, Suspense } from 'react';
import type { LineChartCanvasProps } from './LineChartCanvasProps';

// Skia and Reanimated initialize on import, which only a screen with a chart should wait for.
const SkiaLineChart = lazy(() => import('./SkiaLineChart'));

/** Draws the line and a grid line per tick. The caller draws the labels. */
export function LineChartCanvas(props: LineChartCanvasProps) {
  return (
    <Suspense>
      <SkiaLineChart {...props} />
    </Suspense>
  );
}
