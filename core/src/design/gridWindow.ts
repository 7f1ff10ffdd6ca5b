// Which cells of a scrolling grid are rendered. Intervals are of indexes, and sizes in points.
import { doIntervalsOverlap, type Interval } from '../domain/intervals.ts';

export type GridAxis = Readonly<{ itemCount: number; itemSize: number; viewportSize: number }>;

export type GridArea = Readonly<{ columns: Interval; rows: Interval }>;

/**
 * Returns the items within `overscan` of the viewport. `offset` is negative while other content
 * precedes the first item. An `offset` past the end counts as the end, as in a scroll view.
 */
export function computeVisibleRange(
  { itemCount, itemSize, viewportSize }: GridAxis,
  offset: number,
  overscan: number,
): Interval {
  const viewportStart = Math.min(offset, Math.max(0, itemCount * itemSize - viewportSize));
  const clampIndex = (index: number) => Math.max(0, Math.min(itemCount, index));
  return {
    start: clampIndex(Math.floor((viewportStart - overscan) / itemSize)),
    end: clampIndex(Math.ceil((viewportStart + viewportSize + overscan) / itemSize)),
  };
}

export function toIndexRange(index: number): Interval {
  return { start: index, end: index + 1 };
}

export function doAreasOverlap(first: GridArea, second: GridArea): boolean {
  return (
    doIntervalsOverlap(first.columns, second.columns) && doIntervalsOverlap(first.rows, second.rows)
  );
}

/**
 * Returns those of `controls`, which are in focus order, that are in `window` or next to one that is,
 * and the first and the last. Focus scrolls its control into the window, so a keyboard or a screen
 * reader still steps through all of them.
 */
export function selectRenderedControls<Control extends GridArea>(
  controls: readonly Control[],
  window: GridArea,
): Control[] {
  const isInWindow = controls.map((control) => doAreasOverlap(control, window));
  return controls.filter(
    (_, index) =>
      index === 0 ||
      index === controls.length - 1 ||
      isInWindow[index - 1] ||
      isInWindow[index] ||
      isInWindow[index + 1],
  );
}
