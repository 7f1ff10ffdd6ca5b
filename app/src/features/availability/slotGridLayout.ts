import type { DayGrid } from '@padel/core/contract/availability.ts';

/** A group and its court names fit on the smallest phone, so the names are in view at any offset. */
const ROWS_PER_GROUP = 8;
const MIN_COLUMN_WIDTH = 52;
const MAX_COLUMN_WIDTH = 200;
const CHARACTER_WIDTHS = { ascii: 7.4, other: 8.5 };

/** Splits the start times into groups, each of which repeats the court names above it. */
export function listRowGroups({
  startTimes,
  courts,
}: Pick<DayGrid, 'startTimes' | 'courts'>): string[][] {
  // Starts too close to closing time can never be booked, and would look like reservations.
  const rowCount =
    Math.max(...courts.map(({ slots }) => startTimes.indexOf(slots.at(-1)?.startsAt ?? ''))) + 1;
  return Array.from({ length: Math.ceil(rowCount / ROWS_PER_GROUP) }, (_, index) =>
    startTimes.slice(index * ROWS_PER_GROUP, Math.min(rowCount, (index + 1) * ROWS_PER_GROUP)),
  );
}

function estimateTextWidth(text: string): number {
  const asciiCount = text.match(/[ -~]/g)?.length ?? 0;
  return asciiCount * CHARACTER_WIDTHS.ascii + (text.length - asciiCount) * CHARACTER_WIDTHS.other;
}

/**
 * Fits the longest of `texts`, since court names often differ only in their last character. If the
 * columns overflow `viewportWidth`, its edge cuts one in half, which shows that the grid scrolls.
 */
export function computeColumnWidth(
  texts: readonly string[],
  columnCount: number,
  viewportWidth: number,
): number {
  const minWidth = Math.min(
    MAX_COLUMN_WIDTH,
    Math.max(MIN_COLUMN_WIDTH, ...texts.map(estimateTextWidth)),
  );
  if (minWidth * columnCount <= viewportWidth) return minWidth;
  return Math.max(
    minWidth,
    viewportWidth / (Math.max(1, Math.floor(viewportWidth / minWidth - 0.5)) + 0.5),
  );
}
