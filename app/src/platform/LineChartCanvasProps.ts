import type { LineChart } from '@padel/core/domain/ratingChart.ts';

export type LineChartCanvasProps = {
  chart: LineChart;
  size: { width: number; height: number };
  /** The distance from each edge to the plot. */
  padding: number;
  strokeWidth: number;
  lineColor: string;
  gridColor: string;
};
