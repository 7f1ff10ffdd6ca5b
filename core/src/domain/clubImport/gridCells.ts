import type { GridRow } from './gridBlocks.ts';
import { NO_CUSTOMER_PATTERN, recognizePaidState, recognizeStatus } from './vocabulary.ts';

const PHONE_PATTERN = /\+?\d[\d ()-]{7,}\d/;

/** Returns the text of a booking, or an empty string for a free slot, a banner across the row or a sum. */
export function readCell(
  { cells, startMinute }: GridRow,
  columnIndex: number,
  timeColumnIndex: number,
): string {
  const text = cells[columnIndex] ?? '';
  const isSum = startMinute === undefined && !/\p{L}/u.test(text) && !PHONE_PATTERN.test(text);
  return isSum || text === cells[timeColumnIndex] || NO_CUSTOMER_PATTERN.test(text) ? '' : text;
}

/** A cell has a name on its first line, a note on the others, and a phone number anywhere. */
export function splitCellText(text: string) {
  const phone = PHONE_PATTERN.exec(text)?.[0] ?? '';
  const [customerName = phone, ...noteLines] = text
    .replace(phone, '')
    .replace('()', '')
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').replace(/^[ ,;]+|[- ,;:]+$/g, ''))
    .filter(Boolean);
  return { customerName, phone, note: noteLines.join('\n') };
}

/** Whether `text` seems to hold a time, an amount, a payment or a status. A shorter word may be initials. */
export function hasUnparsedDetails(text: string): boolean {
  const tokens = text.replace(PHONE_PATTERN, '').match(/\p{L}{3,}|\d{2,}|\p{So}/gu) ?? [];
  return tokens.some(
    (token) => /\d/.test(token) || recognizeStatus(token) || recognizePaidState(token),
  );
}
