import { setImmediate } from 'node:timers/promises';

/** A string is text, even if it looks like a number or a formula. A time is the wall time of a timestamp. */
export type Cell =
  | string
  | null
  | undefined
  | Readonly<{ type: 'amount' | 'count'; value: number }>
  | Readonly<{ type: 'date' | 'time' | 'dateTime'; value: string }>;

/** `width` is in characters. */
export type Column<Row> = Readonly<{ header: string; width: number; getCell: (row: Row) => Cell }>;

export type Table = Readonly<{
  /** At most 31 characters. */
  name: string;
  columns: readonly Omit<Column<never>, 'getCell'>[];
  batches: AsyncIterable<Cell[][]>;
}>;

/** A writer holds one of `batches` at a time, and other requests run between two. */
export function createTable<Row>(
  name: string,
  columns: readonly Column<NoInfer<Row>>[],
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>,
): Table {
  async function* convertBatches() {
    for await (const rows of batches) {
      yield rows.map((row) => columns.map(({ getCell }) => getCell(row)));
      await setImmediate();
    }
  }
  return { name, columns, batches: convertBatches() };
}

/** Returns a number cell in lari. */
export function toAmountCell(amountTetri: number): Cell {
  return { type: 'amount', value: amountTetri / 100 };
}

export function toDateCell(value: string, type: 'date' | 'time' | 'dateTime' = 'date'): Cell {
  return { type, value };
}

/** Returns builders for the columns of a table of `Row`s. */
export function createColumnBuilders<Row>() {
  const defineColumn = (
    header: string,
    getCell: (row: Row) => Cell,
    minWidth = 12,
  ): Column<Row> => ({
    header,
    getCell,
    width: Math.max(minWidth, header.length + 3),
  });
  return {
    defineColumn,
    defineAmountColumn: (header: string, getAmountTetri: (row: Row) => number) =>
      defineColumn(header, (row) => toAmountCell(getAmountTetri(row))),
  };
}
