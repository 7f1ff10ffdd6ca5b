import type { TFunction } from 'i18next';
import type { DayGrid } from '../contract/availability.ts';
import { getBusinessMinute } from '../domain/calendarDay.ts';
import type { CourtSearch } from '../domain/courtSearch.ts';
import type { Interval } from '../domain/intervals.ts';
import { combineRefusals, isCausedByReservations } from '../domain/slotRefusals.ts';
// The layout of a club's grid, which the app and the server's first view share.
import { getRoofKey } from '../i18n/courts.ts';
import { MIN_TOUCH_SIZE } from './tokens.ts';

/** A group and its court names fit on the smallest phone, so the names are in view at any offset. */
export const ROWS_PER_GROUP = 8;
export const MAX_FONT_SCALE = 1.25;
export const CELL_MARGIN = 2;
export const ROW_HEIGHT = MIN_TOUCH_SIZE + 2 * CELL_MARGIN;
export const HEADER_ROW_HEIGHT = 28;
/** A row with its share of its group's court names. */
export const MEAN_ROW_HEIGHT = ROW_HEIGHT + HEADER_ROW_HEIGHT / ROWS_PER_GROUP;
export const TIME_COLUMN_WIDTH = 44;
/** The part of the screen's width that the courts do not get: its padding and the times. */
export const GRID_INSET = 2 * 16 + TIME_COLUMN_WIDTH;
/** A phone shows about this many columns, so one centered label stays in view. */
const COURTS_PER_REPEATED_ROOF = 4;
const MIN_COLUMN_WIDTH = 52;
const MAX_COLUMN_WIDTH = 200;
const CHARACTER_WIDTHS = { ascii: 7.4, other: 8.5 };

export type GridCourt = DayGrid['courts'][number];

/** `minute` counts from the business date's midnight. */
export type GridRow = Readonly<{ startsAt: string; minute: number; isFull: boolean }>;

function listGridRows({ date, startTimes, courts }: DayGrid): GridRow[] {
  const freeTimes = new Set(courts.flatMap(({ slots }) => slots.map(({ startsAt }) => startsAt)));
  return startTimes.map((startsAt) => ({
    startsAt,
    minute: getBusinessMinute(date, startsAt),
    isFull: !freeTimes.has(startsAt),
  }));
}

/** A club with no indoor court ignores that filter. `refusal` is set if no slot can become free. */
export function applySearch(grid: DayGrid, search: CourtSearch) {
  const isIndoorOnly = search.isIndoorOnly && grid.courts.some(({ isIndoor }) => isIndoor);
  const courts = grid.courts.filter(({ isIndoor }) => isIndoor || !isIndoorOnly);
  const refusal = combineRefusals(courts.map(({ slotRefusal }) => slotRefusal));
  const rows = listGridRows({ ...grid, courts });
  const searchedRowIndex = rows.findIndex(({ minute }) => minute >= (search.window?.start ?? 0));
  return {
    courts,
    rows,
    earlierRowCount: Math.max(0, searchedRowIndex),
    refusal: refusal && !isCausedByReservations(refusal) ? refusal : null,
    alertSearch: { ...search, date: grid.date, isIndoorOnly },
  };
}

/** Splits `items` wherever `getKey` changes. */
function groupAdjacent<Item>(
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

/** The roofs, and the court names of each group up to its own, are above a row. */
export function computeRowTop(rowIndex: number): number {
  return (Math.floor(rowIndex / ROWS_PER_GROUP) + 2) * HEADER_ROW_HEIGHT + rowIndex * ROW_HEIGHT;
}

/** Adjacent courts that are all indoor or all outdoor share one label, which a long run repeats. */
export function listRoofGroups(courts: readonly GridCourt[]) {
  return groupAdjacent(courts, getRoofKey).flatMap((run) =>
    run.length < 2 * COURTS_PER_REPEATED_ROOF
      ? [run]
      : groupAdjacent(run, (_, index) => Math.floor(index / COURTS_PER_REPEATED_ROOF)),
  );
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

/** Fits the longest text, since court names often differ only in their last character. */
export function computeMinColumnWidth(
  courts: readonly GridCourt[],
  { t, formatPrice }: { t: TFunction; formatPrice: (priceTetri: number) => string },
): number {
  const pricesTetri = new Set(
    courts.flatMap(({ slots }) => slots.map(({ priceTetri }) => priceTetri)),
  );
  const texts = [
    ...listRoofGroups(courts).flatMap((group) =>
      group.length === 1 ? t(getRoofKey(group[0])) : [],
    ),
    ...courts.map(({ name }) => name),
    ...Array.from(pricesTetri, formatPrice),
  ];
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, ...texts.map(estimateTextWidth)));
}

/**
 * Returns the numbers of columns that a viewport may show, in ascending order. Unless it shows them
 * all, its edge cuts one in half, which shows that the grid scrolls.
 */
export function listVisibleColumnCounts(columnCount: number): number[] {
  return Array.from({ length: columnCount }, (_, index) => Math.min(index + 1.5, columnCount));
}

export function computeColumnWidth(
  minWidth: number,
  columnCount: number,
  viewportWidth: number,
): number {
  const visibleCount = listVisibleColumnCounts(columnCount).findLast(
    (count) => count * minWidth <= viewportWidth,
  );
  return visibleCount && visibleCount < columnCount ? viewportWidth / visibleCount : minWidth;
}
