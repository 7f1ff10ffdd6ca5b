import type { DayGrid } from '@padel/core/contract/availability.ts';

/** A group and its court names fit on the smallest phone, so the names are in view at any offset. */
const ROWS_PER_GROUP = 8;
const MIN_COLUMN_WIDTH = 72;
const MAX_COLUMN_WIDTH = 200;
const AVERAGE_CHARACTER_WIDTH = 8.5;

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

/** Fits the longest name, since court names often differ only in their last character. */
export function computeColumnWidth(courts: DayGrid['courts']): number {
  const nameWidths = courts.map(({ name }) => name.length * AVERAGE_CHARACTER_WIDTH);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, ...nameWidths));
}
