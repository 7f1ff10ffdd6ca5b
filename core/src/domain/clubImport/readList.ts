import { formatTimestamp } from '../timeZones.ts';
import { type CellRange, type ImportField, METHOD_COLUMNS, type SheetRow } from './fields.ts';
import { fillMergedCells } from './mergedCells.ts';
import { parseAmount } from './parseAmount.ts';
import { parseDate } from './parseDate.ts';
import { splitDateAndTime, splitTimeRange } from './parseTime.ts';
import { EMPTY_FIELDS, type ImportRecord } from './records.ts';
import { EMPTY_VALUE_PATTERN, NO_CUSTOMER_PATTERN } from './vocabulary.ts';

type ColumnFields = readonly (ImportField | null)[];

const NAME_FIELDS: ColumnFields = ['court', 'customerName', 'lastName'];
const AMOUNT_FIELDS: ColumnFields = [
  'price',
  'paid',
  'credit',
  ...METHOD_COLUMNS.map(({ field }) => field),
];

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

function normalizeCell(cell: string, field: ImportField, timeZone: string): string {
  const text = unescapeFormula(cell);
  if (field === 'note') return text;
  const line = text.replace(/\s+/g, ' ');
  if (NAME_FIELDS.includes(field)) return line;
  return convertToWallTime(line.normalize('NFKC').replace(EMPTY_VALUE_PATTERN, ''), timeZone);
}

function joinName(name: string, lastName: string): string {
  const parts = ` ${name} `.includes(` ${lastName} `) ? [name] : [name, lastName];
  return parts.filter((part) => !NO_CUSTOMER_PATTERN.test(part)).join(' ');
}

/** Assigns the cells of `row` to `fields`, and splits cells that hold a date and a time, or two times. */
function readRecord(
  { rowNumber, cells }: SheetRow,
  fields: ColumnFields,
  timeZone: string,
): ImportRecord {
  const texts = { ...EMPTY_FIELDS };
  for (const [index, field] of fields.entries()) {
    if (field) texts[field] = normalizeCell(cells[index] ?? '', field, timeZone);
  }
  const dateCell = splitDateAndTime(texts.date) ?? { date: texts.date, time: '' };
  const startCell = splitDateAndTime(texts.startTime) ?? { date: '', time: texts.startTime };
  // Spreadsheets append 00:00 to a plain date, so that is not taken as a start.
  const range = splitTimeRange(
    fields.includes('startTime') ? startCell.time : dateCell.time.replace(/^[0:]+$/, ''),
  );
  return {
    ...texts,
    rowNumber,
    date: startCell.date || dateCell.date,
    startTime: range.start,
    endTime: texts.endTime || range.end,
    customerName: joinName(texts.customerName, texts.lastName),
  };
}

/** Returns one record per row of a list of bookings or customers. */
export function readList(
  rows: readonly SheetRow[],
  mergedRanges: readonly CellRange[],
  fields: ColumnFields,
  timeZone: string,
): ImportRecord[] {
  // A merged cell has the field of its first column. A merged amount counts once.
  const filledRows = fillMergedCells(
    rows,
    mergedRanges.map(({ first, last }) => ({
      first,
      last: { ...first, rowNumber: last.rowNumber },
    })),
    (text, columnIndex) =>
      AMOUNT_FIELDS.includes(fields[columnIndex] ?? null) && parseAmount(text) ? '0' : text,
  );
  let date = '';
  return filledRows.map((row) => {
    const record = readRecord(row, fields, timeZone);
    date = record.date || date;
    return date === record.date
      ? record
      : { ...record, date, warnings: [{ code: 'inheritedDate' }] };
  });
}
