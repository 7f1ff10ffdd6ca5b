import type { Sheet, SheetRow } from './fields.ts';
import { recognizeHeader } from './headers.ts';
import { extractDate } from './parseTime.ts';

/** The header is among this many first rows that are not blank. */
export const HEADER_SEARCH_ROWS = 30;

const MIN_TABLE_COLUMNS = 3;
const MIN_KNOWN_HEADERS = 2;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

export function countKnownHeaders({ cells }: Pick<SheetRow, 'cells'>): number {
  return cells.filter(recognizeHeader).length;
}

/** Returns the row with the most known titles, or else the widest row, above the first booking. */
export function findHeader({ rows }: Sheet): SheetRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const maxWidth = Math.max(...topRows.map(countFilledCells));
  const isTableRow = (row: SheetRow) =>
    countFilledCells(row) >= Math.max(MIN_TABLE_COLUMNS, maxWidth / 2);
  const firstBookingIndex = topRows.findIndex(
    (row) => isTableRow(row) && row.cells.some(extractDate),
  );
  return topRows
    .slice(0, firstBookingIndex < 0 ? undefined : firstBookingIndex)
    .filter((row) => isTableRow(row) || countKnownHeaders(row) >= MIN_KNOWN_HEADERS)
    .sort(
      (first, second) =>
        countKnownHeaders(second) - countKnownHeaders(first) ||
        countFilledCells(second) - countFilledCells(first),
    )[0];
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
