// victory-native needs Skia's WebAssembly build on the web, which is a 2.9 MB download.
import type { LineChartCanvasProps } from './LineChartCanvasProps';

export function LineChartCanvas({
  chart: { points, ticks },
  size: { width, height },
  padding,
  strokeWidth,
  lineColor,
  gridColor,
}: LineChartCanvasProps) {
  const scaleX = (x: number) => padding + x * (width - 2 * padding);
  const scaleY = (y: number) => padding + (1 - y) * (height - 2 * padding);
  return (
    <svg width={width} height={height}>
      {ticks.map(({ y }) => (
        <line
          key={y}
          x1={scaleX(0)}
          x2={scaleX(1)}
          y1={scaleY(y)}
          y2={scaleY(y)}
          stroke={gridColor}
        />
      ))}
      <polyline
        points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
        fill="none"
        stroke={lineColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
