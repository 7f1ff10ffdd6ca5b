import type { ImportField, Sheet, SheetRow } from './fields.ts';
import { parseDate } from './parseDate.ts';
import { splitDateAndTime } from './parseTime.ts';
import { recognizeHeader } from './vocabulary.ts';

/** The header is among this many first rows that are not blank. */
export const HEADER_SEARCH_ROWS = 30;

const MIN_TABLE_COLUMNS = 3;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

function countKnownHeaders({ cells }: SheetRow): number {
  return cells.filter(recognizeHeader).length;
}

function hasDate({ cells }: SheetRow): boolean {
  return cells
    .map((cell) => splitDateAndTime(cell)?.date ?? cell)
    .some((text) => parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst'));
}

/** Returns the row with the most known titles, or else the widest row, above the first booking. */
function findHeader({ rows }: Sheet): SheetRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const maxWidth = Math.max(...topRows.map(countFilledCells));
  const isTableRow = (row: SheetRow) =>
    countFilledCells(row) >= Math.max(MIN_TABLE_COLUMNS, maxWidth / 2);
  const firstBookingIndex = topRows.findIndex((row) => isTableRow(row) && hasDate(row));
  return topRows
    .slice(0, firstBookingIndex < 0 ? undefined : firstBookingIndex)
    .filter((row) => isTableRow(row) || countKnownHeaders(row) >= MIN_TABLE_COLUMNS)
    .sort(
      (first, second) =>
        countKnownHeaders(second) - countKnownHeaders(first) ||
        countFilledCells(second) - countFilledCells(first),
    )[0];
}

/** Returns the index of the first sheet whose header has the most known titles. */
export function chooseSheetIndex(sheets: readonly Sheet[]): number {
  const scores = sheets.map(findHeader).map((header) => (header ? countKnownHeaders(header) : -1));
  return scores.indexOf(Math.max(...scores));
}

/** Returns the field of each column. No field is given to two columns. */
export function mapColumns(titles: readonly string[]): (ImportField | null)[] {
  const matches = titles.map(recognizeHeader);
  const rankedMatches = matches
    .filter((match) => match !== undefined)
    .sort((first, second) => first.rank - second.rank);
  return matches.map((match, index) =>
    match && matches.indexOf(rankedMatches.find(({ field }) => field === match.field)) === index
      ? match.field
      : null,
  );
}

/** Returns one title per column, empty where there is none, and the rows below the header. */
export function locateTable(sheet: Sheet): { titles: string[]; rows: SheetRow[] } {
  const header = findHeader(sheet) ?? { rowNumber: 0, cells: [] };
  const headerText = header.cells.join('');
  const rows = sheet.rows.filter(
    ({ rowNumber, cells }) => rowNumber > header.rowNumber && cells.join('') !== headerText,
  );
  const columnCount = [header, ...rows].reduce(
    (width, { cells }) => Math.max(width, cells.findLastIndex(Boolean) + 1),
    0,
  );
  return {
    titles: Array.from({ length: columnCount }, (_, index) => header.cells[index] ?? ''),
    rows,
  };
}
