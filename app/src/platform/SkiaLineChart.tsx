import { CartesianChart, Line } from 'victory-native';
import type { LineChartCanvasProps } from './LineChartCanvasProps';

export default function SkiaLineChart({
  chart: { points, ticks },
  size,
  padding,
  strokeWidth,
  lineColor,
  gridColor,
}: LineChartCanvasProps) {
  return (
    <CartesianChart
      data={points}
      xKey="x"
      yKeys={['y']}
      explicitSize={size}
      domain={{ x: [0, 1], y: [0, 1] }}
      padding={padding}
      xAxis={{ lineWidth: 0 }}
      yAxis={[{ tickValues: ticks.map(({ y }) => y), lineColor: gridColor, lineWidth: 1 }]}
      frame={{ lineWidth: 0 }}
      // Children are clipped to the plot, which would halve the stroke along its edges.
      renderOutside={(plot) => (
        <Line
          points={plot.points.y}
          color={lineColor}
          strokeWidth={strokeWidth}
          strokeCap="round"
          strokeJoin="round"
        />
      )}
    >
      {() => null}
    </CartesianChart>
  );
}
