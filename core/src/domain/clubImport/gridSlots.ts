import { MINUTES_PER_DAY } from '../dates.ts';
import { AMOUNT_FIELDS, type CellFormat, type ImportField } from './fields.ts';
import type { GridBlock, GridRow } from './gridBlocks.ts';
import { formatMinute } from './gridTimes.ts';
import { recognizeHeader } from './headers.ts';
import { parseAmount } from './parseAmount.ts';
import { parseTime, splitTimeRange } from './parseTime.ts';

/** A longer step to the next row may skip hours that the grid omits. */
const MAX_USUAL_STEP_MINUTES = 120;

export type Slot = GridRow & { startTime: string; endTime: string; precedesGap: boolean };

/** `details` are the non-empty cells of the columns that belong to the court. */
export type BookedSlot = Slot & {
  text: string;
  formats: readonly CellFormat[];
  details: ReadonlyMap<ImportField, string>;
};

/** A row with no end of its own ends where the next one starts. The last lasts as long as the one before. */
export function listSlots({ rows, titles, timeColumnIndex }: GridBlock): Slot[] {
  const endColumnIndex = titles.findIndex((title) => recognizeHeader(title) === 'endTime');
  const [lastMinute = 0, previousMinute] = rows.flatMap((row) => row.startMinute ?? []).reverse();
  let nextStartTime =
    previousMinute === undefined ? '' : formatMinute(2 * lastMinute - previousMinute);
  const slots = rows.toReversed().map((row) => {
    const range = splitTimeRange(row.cells[timeColumnIndex]?.replace(/\s+/g, ' ') ?? '');
    const unreadableTime = parseTime(range.start) === undefined ? range.start : '';
    const startTime = formatMinute(row.startMinute) || unreadableTime;
    const ownEndTime = range.end || row.cells[endColumnIndex];
    const endTime = ownEndTime || nextStartTime;
    const stepMinutes = (parseTime(endTime) ?? 0) - (row.startMinute ?? Infinity);
    const precedesGap = !ownEndTime && stepMinutes > MAX_USUAL_STEP_MINUTES;
    if (/^\d/.test(startTime)) nextStartTime = startTime;
    return { ...row, startTime, endTime, precedesGap };
  });
  return slots.reverse();
}

/** A second amount, or another phone number, status or format, starts another booking. */
function isContinuation(span: BookedSlot, slot: BookedSlot): boolean {
  const gapMinutes = (slot.startMinute ?? Number.NaN) - (parseTime(span.endTime) ?? Number.NaN);
  return (
    gapMinutes % MINUTES_PER_DAY === 0 &&
    span.text.toLowerCase() === slot.text.toLowerCase() &&
    span.formats.join() === slot.formats.join() &&
    [...slot.details].every(
      ([field, text]) =>
        !span.details.has(field) ||
        (span.details.get(field) === text && !(AMOUNT_FIELDS.includes(field) && parseAmount(text))),
    )
  );
}

/** Joins the adjacent slots of one court that make one booking. */
export function joinSlots(slots: readonly BookedSlot[]): BookedSlot[] {
  const spans: BookedSlot[] = [];
  for (const slot of slots) {
    const span = spans.at(-1);
    if (span && isContinuation(span, slot)) {
      span.endTime = slot.endTime;
      span.precedesGap ||= slot.precedesGap;
      span.details = new Map([...span.details, ...slot.details]);
    } else spans.push({ ...slot });
  }
  return spans;
}
