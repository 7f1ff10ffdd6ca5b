import type { DayGrid } from '@padel/core/contract/availability.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';

/** A group and its court names fit on the smallest phone, so the names are in view at any offset. */
const ROWS_PER_GROUP = 8;
export const MAX_FONT_SCALE = 1.25;
const MIN_COLUMN_WIDTH = 52;
const MAX_COLUMN_WIDTH = 200;
const CHARACTER_WIDTHS = { ascii: 7.4, other: 8.5 };

export type GridCourt = DayGrid['courts'][number];

/** `minute` counts from the business date's midnight. */
export type GridRow = Readonly<{ startsAt: string; minute: number; isFull: boolean }>;

export function listGridRows({ date, startTimes, courts }: DayGrid): GridRow[] {
  const freeTimes = new Set(courts.flatMap(({ slots }) => slots.map(({ startsAt }) => startsAt)));
  return startTimes.map((startsAt) => ({
    startsAt,
    minute: getBusinessMinute(date, startsAt),
    isFull: !freeTimes.has(startsAt),
  }));
}

/** Splits `items` wherever `getKey` changes. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  getKey: (item: Item, index: number) => unknown,
) {
  const groups: { key: unknown; members: [Item, ...Item[]] }[] = [];
  for (const [index, item] of items.entries()) {
    const key = getKey(item, index);
    const group = groups.at(-1);
    if (group && group.key === key) group.members.push(item);
    else groups.push({ key, members: [item] });
  }
  return groups.map(({ members }) => members);
}

/** Splits the rows into groups, each of which repeats the court names above it. */
export function listRowGroups(rows: readonly GridRow[]) {
  return groupAdjacent(rows, (_, index) => Math.floor(index / ROWS_PER_GROUP));
}

/** Returns the time window of the longest run of full rows. */
export function findFullWindow(
  rows: readonly GridRow[],
  durationMinutes: number,
): Interval | undefined {
  const [longestRun] = groupAdjacent(rows, ({ isFull }) => isFull)
    .filter(([{ isFull }]) => isFull)
    .sort((first, second) => second.length - first.length);
  const minutes = longestRun?.map(({ minute }) => minute);
  return minutes && { start: Math.min(...minutes), end: Math.max(...minutes) + durationMinutes };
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
