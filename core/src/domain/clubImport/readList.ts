import { formatTimestamp } from '../timeZones.ts';
import { AMOUNT_FIELDS, type ImportField, type Sheet, type SheetRow } from './fields.ts';
import { HEADER_SEARCH_ROWS } from './locateTable.ts';
import { fillMergedCells } from './mergedCells.ts';
import { parseAmount } from './parseAmount.ts';
import { parseDate } from './parseDate.ts';
import { extractDate, splitDateAndTime, splitTimeRange } from './parseTime.ts';
import { EMPTY_FIELDS, type ImportRecord } from './records.ts';
import { EMPTY_VALUE_PATTERN, NO_CUSTOMER_PATTERN, TOTAL_PATTERN } from './vocabulary.ts';

type ColumnFields = readonly (ImportField | null)[];

const NAME_FIELDS: ColumnFields = ['court', 'customerName', 'lastName'];

/** A weekday and a date. */
const MAX_HEADING_CELLS = 2;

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

/** A bare number is a sum rather than a serial date. */
function findDate({ cells }: SheetRow): string | undefined {
  if (cells.some((cell) => TOTAL_PATTERN.test(cell))) return undefined;
  return cells.map((cell) => (/\D/.test(cell) ? extractDate(cell) : '')).find(Boolean);
}

/** Its date is in a column that is not mapped, or in another field's. */
function isDatedBooking(row: SheetRow): boolean {
  return row.cells.filter(Boolean).length > MAX_HEADING_CELLS && findDate(row) !== undefined;
}

/** Returns the date of the last heading above `rowNumber`, or else of the sheet's name. */
function readInitialDate({ name, rows }: Sheet, rowNumber = 0): string {
  const headings = rows.filter((row) => row.rowNumber < rowNumber);
  return headings.map(findDate).findLast(Boolean) ?? extractDate(name);
}

/** Returns one record for each of `rows` in `sheet`. Without a date column, headings give the dates. */
export function readList(
  sheet: Sheet,
  rows: readonly SheetRow[],
  fields: ColumnFields,
  timeZone: string,
): ImportRecord[] {
  // A merged cell has the field of its first column. A merged amount counts once.
  const filledRows = fillMergedCells(
    rows,
    (sheet.mergedRanges ?? []).map(({ first, last }) => ({
      first,
      last: { ...first, rowNumber: last.rowNumber },
    })),
    (text, columnIndex) =>
      AMOUNT_FIELDS.includes(fields[columnIndex] ?? null) && parseAmount(text) ? '0' : text,
  );
  const usesHeadings =
    !fields.includes('date') && !rows.slice(0, HEADER_SEARCH_ROWS).some(isDatedBooking);
  let date = usesHeadings ? readInitialDate(sheet, rows[0]?.rowNumber) : '';
  return filledRows.map((row) => {
    const record = readRecord(row, fields, timeZone);
    record.formats = sheet.formatsByRowNumber?.get(row.rowNumber);
    date = record.date || (usesHeadings && !record.customerName && findDate(row)) || date;
    return date === record.date
      ? record
      : { ...record, date, warnings: [{ code: 'inheritedDate' }] };
  });
}
