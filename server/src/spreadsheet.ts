import writeXlsxFile, { type CellObject } from 'write-excel-file/node';

/** A string is stored as text, even if it looks like a number or a formula. */
type SheetCell = string | CellObject | null;

export type Worksheet = Readonly<{
  /** At most 31 characters. */
  name: string;
  /** `width` is in characters. */
  columns: readonly { header: string; width: number }[];
  rows: readonly (readonly SheetCell[])[];
}>;

/** Returns a number cell in lari. */
export function toAmountCell(amountTetri: number): CellObject {
  return { type: Number, value: amountTetri / 100, format: '#,##0.00' };
}

export function toDateCell(date: string): CellObject {
  return { type: Date, value: new Date(date), format: 'yyyy-mm-dd' };
}

/** Returns the wall time of `timestamp`, since a cell has no time zone. */
export function toTimeCell(timestamp: string): CellObject {
  return { type: Date, value: new Date(`${timestamp.slice(0, 19)}Z`), format: 'yyyy-mm-dd hh:mm' };
}

function toTextCell(value: string): CellObject {
  return { type: String, value, format: '@' };
}

/** Returns the content of an XLSX file. */
export function writeWorkbook(worksheets: readonly Worksheet[]): Promise<Buffer> {
  return writeXlsxFile(
    worksheets.map(({ name, columns, rows }) => ({
      sheet: name,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      data: [
        columns.map(({ header }) => ({ ...toTextCell(header), fontWeight: 'bold' as const })),
        ...rows.map((row) =>
          row.map((cell) => (typeof cell === 'string' ? toTextCell(cell) : cell)),
        ),
      ],
    })),
  ).toBuffer();
}
