import { MINUTES_PER_DAY } from '../dates.ts';
import { LATEST_CLOSING_MINUTE } from '../openingHours.ts';
import { type CourtFinder, isCourtName } from './courtNames.ts';
import type { SheetRow } from './fields.ts';
import { findTimeColumnIndex, readStartMinute } from './gridTimes.ts';
import { recognizeHeader } from './headers.ts';
import { extractDate } from './parseTime.ts';
import { TOTAL_PATTERN } from './vocabulary.ts';

/** `startMinute` is absent if the row's time is unreadable or repeats the one above. */
export type GridRow = SheetRow & { startMinute?: number };

/** The rows of one day under one header. `dates` and `titles` are by column, and may have gaps. */
export type GridBlock = {
  timeColumnIndex: number;
  dates: readonly string[];
  titles: readonly string[];
  rows: GridRow[];
};

/** Under a court's name, "Name" stands for that court, and "Phone" or "Price" is its column's title. */
function applySubtitles(titles: readonly string[], subtitles: readonly string[]): string[] {
  return Array.from({ length: Math.max(titles.length, subtitles.length) }, (_, index) => {
    const field = recognizeHeader(subtitles[index] ?? '');
    return (field && field !== 'customerName' ? subtitles : titles)[index] ?? '';
  });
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
    const totalIndex = cells.findIndex((cell) => TOTAL_PATTERN.test(cell));
    // After the courts, "Total" is a column's title.
    const isTotal = totalIndex >= 0 && !isHeader(cells.slice(timeColumnIndex + 1, totalIndex));
    if (minute === undefined && isTotal) continue;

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
    if (isHeader(titles)) {
      if (titles.join() !== block.titles.join()) startBlock('titles', titles);
    } else if (hasTime || latestMinute >= 0) block.rows.push(row);
    else block.titles = applySubtitles(block.titles, titles);
  }
  return blocks.filter((candidate) => candidate.rows.some((row) => row.startMinute !== undefined));
}
