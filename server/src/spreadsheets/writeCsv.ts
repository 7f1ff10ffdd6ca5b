import { getWallDate } from '@padel/core/domain/dates.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Cell, Table } from './table.ts';

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  // A negative amount is not a formula.
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  // A spreadsheet that splits at one of these must not find a formula after it.
  quoted_match: /[;\t\n\r]/,
  record_delimiter: 'windows',
};

function toField(cell: Cell) {
  if (!cell || typeof cell === 'string') return cell;
  switch (cell.type) {
    case 'date':
      return getWallDate(cell.value);
    case 'time':
      return formatTime(cell.value);
    case 'dateTime':
      return `${getWallDate(cell.value)} ${formatTime(cell.value)}`;
    case 'amount':
    case 'count':
      return cell.value;
  }
}

export async function writeCsv({ columns, batches }: Table): Promise<Buffer> {
  // The byte order mark makes Excel read the file as UTF-8.
  const headerLine = stringify([columns.map(({ header }) => header)], {
    ...CSV_OPTIONS,
    bom: true,
  });
  const chunks = [Buffer.from(headerLine)];
  for await (const rows of batches) {
    const records = rows.map((cells) => cells.map(toField));
    chunks.push(Buffer.from(stringify(records, CSV_OPTIONS)));
  }
  return Buffer.concat(chunks);
}
