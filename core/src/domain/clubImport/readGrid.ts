import { MINUTES_PER_DAY } from '../dates.ts';
import type { CourtFinder } from './courtNames.ts';
import type { Sheet } from './fields.ts';
import { type GridBlock, type GridRow, splitIntoBlocks } from './gridBlocks.ts';
import { recognizeHeader } from './headers.ts';
import { fillMergedCells } from './mergedCells.ts';
import { LEAP_YEAR_START, parseDate } from './parseDate.ts';
import { extractDate, parseTime, splitTimeRange } from './parseTime.ts';
import { EMPTY_FIELDS, type ImportRecord } from './records.ts';
import { NO_CUSTOMER_PATTERN } from './vocabulary.ts';

const PHONE_PATTERN = /\+?\d[\d ()-]{7,}\d/;

type Slot = GridRow & Pick<ImportRecord, 'startTime' | 'endTime'>;

/** The hours pass 23 in the night after the date. */
function formatMinute(minute: number | undefined): string {
  if (minute === undefined) return '';
  return `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
}

/** Returns `A` for 0 and `AA` for 26. */
function formatColumnName(index: number): string {
  const letter = String.fromCodePoint(65 + (index % 26));
  return index < 26 ? letter : formatColumnName(Math.floor(index / 26) - 1) + letter;
}

/** A row with no end of its own ends where the next one starts. The last lasts as long as the one before. */
function listSlots({ rows, titles, timeColumnIndex }: GridBlock): Slot[] {
  const endColumnIndex = titles.findIndex((title) => recognizeHeader(title) === 'endTime');
  const [lastMinute = 0, previousMinute] = rows.flatMap((row) => row.startMinute ?? []).reverse();
  let nextStartTime =
    previousMinute === undefined ? '' : formatMinute(2 * lastMinute - previousMinute);
  const slots = rows.toReversed().map((row) => {
    const range = splitTimeRange(row.cells[timeColumnIndex]?.replace(/\s+/g, ' ') ?? '');
    const unreadableTime = parseTime(range.start) === undefined ? range.start : '';
    const startTime = formatMinute(row.startMinute) || unreadableTime;
    const endTime = range.end || row.cells[endColumnIndex] || nextStartTime;
    if (/^\d/.test(startTime)) nextStartTime = startTime;
    return { ...row, startTime, endTime };
  });
  return slots.reverse();
}

/** Returns the text of a booking, or an empty string for a free slot, a banner across the row or a sum. */
function readCell(
  { cells, startMinute }: Slot,
  columnIndex: number,
  timeColumnIndex: number,
): string {
  const text = cells[columnIndex] ?? '';
  const isSum = startMinute === undefined && !/\p{L}/u.test(text) && !PHONE_PATTERN.test(text);
  return isSum || text === cells[timeColumnIndex] || NO_CUSTOMER_PATTERN.test(text) ? '' : text;
}

function isAdjacent({ endTime }: Slot, { startMinute = Number.NaN }: Slot): boolean {
  return (startMinute - (parseTime(endTime) ?? Number.NaN)) % MINUTES_PER_DAY === 0;
}

/** Joins the adjacent slots for which `getText` returns the same text, and omits those with none. */
function joinSlots(slots: readonly Slot[], getText: (slot: Slot) => string) {
  const spans: (Slot & { text: string })[] = [];
  for (const slot of slots) {
    const text = getText(slot);
    const lastSpan = spans.at(-1);
    if (lastSpan?.text.toLowerCase() === text.toLowerCase() && isAdjacent(lastSpan, slot))
      lastSpan.endTime = slot.endTime;
    else if (text) spans.push({ ...slot, text });
  }
  return spans;
}

/** A cell has a name on its first line, a note on the others, and a phone number anywhere. */
function splitCellText(text: string) {
  const phone = PHONE_PATTERN.exec(text)?.[0] ?? '';
  const [customerName = phone, ...noteLines] = text
    .replace(phone, '')
    .replace('()', '')
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').replace(/^[ ,;]+|[- ,;:]+$/g, ''))
    .filter(Boolean);
  return { customerName, phone, note: noteLines.join('\n') };
}

function readBlock(block: GridBlock, sheetName: string): ImportRecord[] {
  const { dates, titles, timeColumnIndex } = block;
  const slots = listSlots(block);
  return titles.flatMap((title, columnIndex) => {
    if (!title || (recognizeHeader(title) ?? 'court') !== 'court') return [];
    const date = dates.slice(0, columnIndex + 1).findLast(Boolean) ?? dates.find(Boolean) ?? '';
    const spans = joinSlots(slots, (slot) => readCell(slot, columnIndex, timeColumnIndex));
    return spans.map(({ rowNumber, startTime, endTime, text }): ImportRecord => ({
      ...EMPTY_FIELDS,
      ...splitCellText(text),
      rowNumber,
      cellName: `${sheetName && `${sheetName}!`}${formatColumnName(columnIndex)}${rowNumber}`,
      date,
      startTime,
      endTime,
      court: title.replace(/\s+/g, ' '),
      warnings: /\d[:.][03]0/.test(text) ? [{ code: 'timeInCell' }] : [],
    }));
  });
}

function readMonthAndDay(text: string): string | undefined {
  return parseDate(text, 'dayFirst', LEAP_YEAR_START)?.slice(5);
}

/** Returns one record per booking. `sheetDate` applies down to the first heading with a date. */
export function readGrid(
  { name, rows, mergedRanges = [] }: Sheet,
  findCourt: CourtFinder,
  sheetDate = extractDate(name),
): ImportRecord[] {
  const blocks = splitIntoBlocks(fillMergedCells(rows, mergedRanges), findCourt, sheetDate);
  const records = blocks.flatMap((block) => readBlock(block, name));
  // A sheet that was copied from another day can keep that day's heading.
  const hasSheetDate = blocks.some(({ dates }) =>
    dates.map(readMonthAndDay).includes(readMonthAndDay(sheetDate)),
  );
  if (!sheetDate || hasSheetDate) return records;
  return records.map((record) => ({
    ...record,
    warnings: [{ code: 'conflictingDate', value: name }, ...(record.warnings ?? [])],
  }));
}
