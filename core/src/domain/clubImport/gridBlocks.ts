import { MINUTES_PER_DAY } from '../dates.ts';
import { LATEST_CLOSING_MINUTE } from '../openingHours.ts';
import { type CourtFinder, isCourtName } from './courtNames.ts';
import type { SheetRow } from './fields.ts';
import { extractDate, parseTime, splitTimeRange } from './parseTime.ts';
import { TOTAL_PATTERN } from './vocabulary.ts';

/** The times are in one of this many first columns. */
const TIME_SEARCH_COLUMNS = 3;

/** `startMinute` is absent if the row's time is unreadable or repeats the one above. */
export type GridRow = SheetRow & { startMinute?: number };

/** The rows of one day under one header. `dates` and `titles` are by column, and may have gaps. */
export type GridBlock = {
  timeColumnIndex: number;
  dates: readonly string[];
  titles: readonly string[];
  rows: GridRow[];
};

function readStartMinute(cell = ''): number | undefined {
  const minute = parseTime(splitTimeRange(cell.replace(/\s+/g, ' ')).start);
  // The heading 14.06 is not 14:06.
  return minute === undefined || extractDate(cell) ? undefined : minute;
}

/** Returns the column with the most times. A bare number counts less, as it may number the rows. */
function findTimeColumnIndex(rows: readonly SheetRow[]): number {
  const scores = Array.from({ length: TIME_SEARCH_COLUMNS }, (_, index) => {
    const times = rows
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => readStartMinute(cell) !== undefined);
    return times.length + times.filter((time) => /\D/.test(time)).length;
  });
  return scores.indexOf(Math.max(...scores));
}

/**
 * Starts a block at each new date and each new header. Times that start over without either start
 * a block with no date. The rows above the first date have `initialDate`.
 */
export function splitIntoBlocks(
  rows: readonly SheetRow[],
  findCourt: CourtFinder,
  initialDate: string,
): GridBlock[] {
  const timeColumnIndex = findTimeColumnIndex(rows);
  let block: GridBlock = { timeColumnIndex, dates: [initialDate], titles: [], rows: [] };
  let latestMinute = -1;
  const blocks = [block];
  const hasCourtName = (titles: readonly string[]) =>
    titles.some((title) => isCourtName(title, findCourt));

  function startBlock(key: 'dates' | 'titles', texts: readonly string[]): void {
    block = { ...block, [key]: texts, rows: [] };
    latestMinute = -1;
    blocks.push(block);
  }

  function isHeader(titles: readonly string[]): boolean {
    // Below the first header, a row of bare numbers holds sums.
    return hasCourtName(block.titles) || latestMinute >= 0
      ? hasCourtName(titles.filter((title) => /\D/.test(title)))
      : titles.some(Boolean);
  }

  function addTimedRow(row: SheetRow, minute: number): void {
    const isAfterMidnight =
      minute < latestMinute && minute + MINUTES_PER_DAY < LATEST_CLOSING_MINUTE;
    const startMinute = isAfterMidnight ? minute + MINUTES_PER_DAY : minute;
    if (startMinute < latestMinute) startBlock('dates', []);
    block.rows.push(startMinute === latestMinute ? row : { ...row, startMinute });
    latestMinute = startMinute;
  }

  for (const row of rows) {
    const { cells } = row;
    const timeText = cells[timeColumnIndex] ?? '';
    const minute = readStartMinute(timeText);
    if (minute === undefined && cells.some((cell) => TOTAL_PATTERN.test(cell))) continue;

    const hasTime = /^\d/.test(timeText) && !extractDate(timeText);
    const dates = cells.slice(0, hasTime ? timeColumnIndex : undefined).map(extractDate);
    if (dates.some((date) => date && !block.dates.includes(date))) startBlock('dates', dates);
    if (minute !== undefined) {
      addTimedRow(row, minute);
      continue;
    }
    const titles = cells.map((cell, index) =>
      index > timeColumnIndex && cell !== timeText && !dates[index] ? cell : '',
    );
    if (!isHeader(titles)) {
      if (hasTime || latestMinute >= 0) block.rows.push(row);
    } else if (titles.join() !== block.titles.join()) startBlock('titles', titles);
  }
  return blocks.filter((candidate) => candidate.rows.some((row) => row.startMinute !== undefined));
}
