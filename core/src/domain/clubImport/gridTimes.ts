import type { SheetRow } from './fields.ts';
import { extractDate, parseTime, splitTimeRange } from './parseTime.ts';

/** The times are in one of this many first columns. */
const TIME_SEARCH_COLUMNS = 3;

/** The hours pass 23 in the night after the date. */
export function formatMinute(minute: number | undefined): string {
  if (minute === undefined) return '';
  return `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
}

export function readStartMinute(cell = ''): number | undefined {
  const minute = parseTime(splitTimeRange(cell.replace(/\s+/g, ' ')).start);
  // The heading 14.06 is not 14:06.
  return minute === undefined || extractDate(cell) ? undefined : minute;
}

/** Returns the column with the most times. A bare number counts less, as it may number the rows. */
export function findTimeColumnIndex(rows: readonly SheetRow[]): number {
  const scores = Array.from({ length: TIME_SEARCH_COLUMNS }, (_, index) => {
    const times = rows
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => readStartMinute(cell) !== undefined);
    return times.length + times.filter((time) => /\D/.test(time)).length;
  });
  return scores.indexOf(Math.max(...scores));
}

/**
 * If each hour has two rows and only the first has a time, gives both a range of 30 minutes, and
 * restores a second row that is blank. Otherwise returns `undefined`.
 */
export function labelHalfHourRows(rows: readonly SheetRow[]): SheetRow[] | undefined {
  const columnIndex = findTimeColumnIndex(rows);
  const cellsByRowNumber = new Map(rows.map(({ rowNumber, cells }) => [rowNumber, [...cells]]));
  const readMinute = (rowNumber: number) =>
    readStartMinute(cellsByRowNumber.get(rowNumber)?.[columnIndex]);
  const timedRows = [...cellsByRowNumber].flatMap(([rowNumber, cells]) => {
    const minute = readMinute(rowNumber);
    return minute === undefined ? [] : { rowNumber, cells, minute };
  });
  const hasTwoRowsPerHour =
    timedRows.every(({ rowNumber }) => readMinute(rowNumber + 1) === undefined) &&
    timedRows.some(({ rowNumber, minute }) => readMinute(rowNumber + 2) === minute + 60);
  if (!hasTwoRowsPerHour) return undefined;

  const formatRange = (minute: number) => `${formatMinute(minute)}-${formatMinute(minute + 30)}`;
  for (const { rowNumber, cells, minute } of timedRows) {
    const nextCells = cellsByRowNumber.get(rowNumber + 1) ?? cells.map(() => '');
    if (nextCells[columnIndex]) continue;
    cells[columnIndex] = formatRange(minute);
    nextCells[columnIndex] = formatRange(minute + 30);
    cellsByRowNumber.set(rowNumber + 1, nextCells);
  }
  return [...cellsByRowNumber]
    .map(([rowNumber, cells]) => ({ rowNumber, cells }))
    .sort((first, second) => first.rowNumber - second.rowNumber);
}
