import {
  CELL_MARGIN,
  GRID_INSET,
  HEADER_ROW_HEIGHT,
  listVisibleColumnCounts,
  ROW_HEIGHT,
  TIME_COLUMN_WIDTH,
} from '@padel/core/design/slotGridLayout.ts';
import { CONTENT_MAX_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '@padel/core/design/tokens.ts';

const VIEWPORT_WIDTH = `(min(100vw, ${CONTENT_MAX_WIDTH}px) - ${GRID_INSET}px)`;

// The first frame lays out one row group. `content-visibility` then skips those far below the window.
// On the first group, it would add a second style and layout pass to that frame.
const GRID_RULES = `
  .filters { display: flex; justify-content: space-between; padding-top: 8px; line-height: ${MIN_TOUCH_SIZE}px;
    color: var(--primary) }
  .grid, .courts p { display: flex }
  .times { flex: none; min-width: ${TIME_COLUMN_WIDTH}px; padding-top: ${HEADER_ROW_HEIGHT}px }
  .times p { display: grid; align-content: center; height: ${ROW_HEIGHT}px }
  .viewport { flex: 1; overflow: auto hidden }
  .courts { line-height: ${HEADER_ROW_HEIGHT}px; text-align: center; white-space: nowrap }
  .courts div + div { content-visibility: auto }
  .firstFrame :is(.courts, .times) div + div { display: none }
  .courts span { flex: 1; overflow: hidden; text-overflow: ellipsis }
  .roofs span { margin: 0 2px; line-height: ${HEADER_ROW_HEIGHT - 1}px; border-bottom: 1px solid var(--border) }
  .courts a, .courts i { flex: 1; margin: ${CELL_MARGIN}px; line-height: ${MIN_TOUCH_SIZE - 2}px;
    border-radius: ${RADIUS.small}px; border: 1px solid var(--border) }
  .courts i { background: linear-gradient(var(--switchOff) 0 0) center / 10px 2px no-repeat }
  .courts a { border-color: var(--primaryBorder); background: var(--primarySubtle); color: var(--primary) }
  .courts .pending, .searched a { background: var(--primary); color: var(--onPrimary) }
  .courts .full { padding: 0 12px; border-color: var(--border); background: none; color: var(--primary); text-align: left }
  .full span { margin-right: 28px }`;

/** Expresses `computeColumnWidth` as media queries, because the window's width is unknown. */
export function buildGridRules(minColumnWidth: number, columnCount: number): string {
  const breakpoints = listVisibleColumnCounts(columnCount).flatMap((visibleCount) => {
    const windowWidth = Math.ceil(visibleCount * minColumnWidth + GRID_INSET);
    const width = `calc(${VIEWPORT_WIDTH} * ${columnCount} / ${visibleCount})`;
    return windowWidth <= CONTENT_MAX_WIDTH
      ? `@media (min-width: ${windowWidth}px) { .courts { width: ${visibleCount < columnCount ? width : '100%'} } }`
      : [];
  });
  const minWidth = Math.floor(columnCount * minColumnWidth);
  return `${GRID_RULES} .courts { min-width: ${minWidth}px } ${breakpoints.join('')}`;
}
