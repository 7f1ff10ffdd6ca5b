import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { type GridArea, toIndexRange } from '@padel/core/design/gridWindow.ts';
import { MIN_TOUCH_SIZE } from '@padel/core/design/tokens.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { doIntervalsOverlap, type Interval } from '@padel/core/domain/intervals.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';

export const TIME_AXIS_WIDTH = 48;
export const ROW_HEIGHT = MIN_TOUCH_SIZE;
export const MAX_FONT_SCALE = 1.15;

/** One half hour on one court. */
export type Cell = Readonly<{ courtId: string; date: string; startMinute: number }>;
export type Grid = Readonly<{ day: CalendarDay; cellSize: { width: number; height: number } }>;
export type Frame = Readonly<{ left: number; top: number; width: number; height: number }>;
export type EntryArea = GridArea &
  Readonly<{ entry: CalendarEntry; court: CalendarDay['courts'][number] }>;

/** Returns the fractional row index of an instant, which may be outside the grid. */
export function getRowOffset({ rows }: CalendarDay, epochMs: number): number {
  return (epochMs - Date.parse(rows[0]?.startsAt ?? '')) / (GRID_STEP_MINUTES * MINUTE_MS);
}

/** Returns the rows that `entry` covers, clipped to the grid. */
export function getRowInterval(day: CalendarDay, entry: CalendarEntry): Interval {
  return {
    start: Math.max(0, getRowOffset(day, Date.parse(entry.startsAt))),
    end: Math.min(day.rows.length, getRowOffset(day, Date.parse(entry.endsAt))),
  };
}

/** Returns each court with the areas of its entries, from top to bottom. */
export function listEntryAreasByCourt(day: CalendarDay) {
  const entriesByCourtId = new Map(day.courts.map(({ id }) => [id, [] as CalendarEntry[]]));
  for (const entry of day.entries) entriesByCourtId.get(entry.courtId)?.push(entry);
  return day.courts.map((court, columnIndex) => ({
    court,
    areas: (entriesByCourtId.get(court.id) ?? []).map((entry): EntryArea => ({
      entry,
      court,
      columns: toIndexRange(columnIndex),
      rows: getRowInterval(day, entry),
    })),
  }));
}

/** `areas` are those of one court. */
export function areRowsFree(areas: readonly GridArea[], rows: Interval): boolean {
  return !areas.some((area) => doIntervalsOverlap(area.rows, rows));
}

/** Returns the start of a row in minutes from the business date's midnight. */
export function getRowMinute({ date, rows }: CalendarDay, rowIndex: number): number {
  const row = rows[rowIndex];
  if (!row) throw new RangeError(`rowIndex must be below ${rows.length}, received ${rowIndex}`);
  return getBusinessMinute(date, row.startsAt);
}

/** Returns the absolute position and size of `rows` on the court `courtId`. */
export function computeFrame({ day, cellSize }: Grid, courtId: string, rows: Interval): Frame {
  return {
    left: TIME_AXIS_WIDTH + day.courts.findIndex(({ id }) => id === courtId) * cellSize.width,
    top: rows.start * cellSize.height,
    width: cellSize.width,
    height: (rows.end - rows.start) * cellSize.height,
  };
}

/** Returns the index of the row that contains `nowMs`, or else of the first open row. */
export function getCurrentRowIndex(day: CalendarDay, nowMs: number): number {
  const rowIndex = Math.floor(getRowOffset(day, nowMs));
  const firstOpenIndex = day.rows.findIndex(({ isOpen }) => isOpen);
  return day.rows[rowIndex] ? rowIndex : Math.max(0, firstOpenIndex);
}

/** Returns the first cell from `nowMs` on with `durationMinutes` free, or else the first court's current one. */
export function findFreeCell(day: CalendarDay, nowMs: number, durationMinutes: number): Cell {
  const columns = listEntryAreasByCourt(day).filter(({ court }) => !court.isArchived);
  const currentIndex = getCurrentRowIndex(day, nowMs);
  for (let startIndex = currentIndex; startIndex < day.rows.length; startIndex += 1) {
    const rows = { start: startIndex, end: startIndex + durationMinutes / GRID_STEP_MINUTES };
    const court = columns.find(({ areas }) => areRowsFree(areas, rows))?.court;
    if (court)
      return { courtId: court.id, date: day.date, startMinute: getRowMinute(day, startIndex) };
  }
  return {
    courtId: day.courts[0]?.id ?? '',
    date: day.date,
    startMinute: getRowMinute(day, currentIndex),
  };
}
