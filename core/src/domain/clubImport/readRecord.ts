import { formatTimestamp } from '../timeZones.ts';
import type { ImportField, SheetRow } from './fields.ts';
import { parseDate } from './parseDate.ts';
import { splitDateAndTime, splitTimeRange } from './parseTime.ts';
import { EMPTY_VALUE_PATTERN } from './vocabulary.ts';

/** The text of each field in one row, empty where there is none. */
export type ImportRecord = Record<ImportField, string> & { rowNumber: number };

const TIMESTAMP_WITH_OFFSET = /^(\d{4}-\d\d-\d\d)(?:T[\d:.]+| \d\d:\d\d:[\d.]+)(?:Z|[+-][\d:]+)$/;

/** Removes the apostrophe with which an export stops a spreadsheet from evaluating the cell. */
function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[-=+@＝＋－＠])/, '');
}

function convertToWallTime(text: string, timeZone: string): string {
  const [, date] = TIMESTAMP_WITH_OFFSET.exec(text) ?? [];
  const isInstant = date && parseDate(date, 'dayFirst') && !Number.isNaN(Date.parse(text));
  return isInstant ? formatTimestamp(new Date(text), timeZone).slice(0, 19) : text;
}

/** Assigns the cells of `row` to `fields`, and splits cells that hold a date and a time, or two times. */
export function readRecord(
  { rowNumber, cells }: SheetRow,
  fields: readonly (ImportField | null)[],
  timeZone: string,
): ImportRecord {
  const getText = (field: ImportField) => unescapeFormula(cells[fields.indexOf(field)] ?? '');
  const getLine = (field: ImportField) => getText(field).replace(/\s+/g, ' ');
  const getValue = (field: ImportField) =>
    getLine(field).normalize('NFKC').replace(EMPTY_VALUE_PATTERN, '');
  const getWallTime = (field: ImportField) => convertToWallTime(getValue(field), timeZone);

  const dateText = getWallTime('date');
  const startText = getWallTime('startTime');
  const dateCell = splitDateAndTime(dateText) ?? { date: dateText, time: '' };
  const startCell = splitDateAndTime(startText) ?? { date: '', time: startText };
  // Spreadsheets append 00:00 to a plain date, so that is not taken as a start.
  const range = splitTimeRange(
    fields.includes('startTime') ? startCell.time : dateCell.time.replace(/^[0:]+$/, ''),
  );
  return {
    rowNumber,
    date: startCell.date || dateCell.date,
    startTime: range.start,
    endTime: getWallTime('endTime') || range.end,
    duration: getValue('duration'),
    court: getLine('court'),
    customerName: getLine('customerName'),
    phone: getValue('phone'),
    price: getValue('price'),
    paid: getValue('paid'),
    paymentMethod: getValue('paymentMethod'),
    status: getValue('status'),
    note: getText('note'),
  };
}
