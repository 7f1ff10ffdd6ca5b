import { buffer } from 'node:stream/consumers';
import { DAY_MS, getWallDate, getWallMinute, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { Cell, Table } from './table.ts';

/** A date cell holds the days since this instant. */
const EPOCH_MS = Date.parse('1899-12-30');

const STYLES = {
  header: { numFmt: '@', font: { name: 'Calibri', size: 11, bold: true } },
  text: { numFmt: '@' },
  count: { numFmt: '0' },
  amount: { numFmt: '#,##0.00' },
  date: { numFmt: 'yyyy\\-mm\\-dd' },
  time: { numFmt: 'hh:mm' },
  dateTime: { numFmt: 'yyyy\\-mm\\-dd\\ hh:mm' },
};

/**
 * hucre passes on the two noncharacters that XML forbids and the `_x0041_` that a reader decodes,
 * and writes exactly `#N/A` as an error value.
 */
function escapeText(text: string): string {
  return text
    .replace(/[\uFFFE\uFFFF]/g, '')
    .replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_')
    .replace(/^#[A-Z]\S+$/, '$& ');
}

function toNumber(cell: Extract<Cell, object>): number {
  if (typeof cell.value === 'number') return cell.value;
  const dayCount = (Date.parse(getWallDate(cell.value)) - EPOCH_MS) / DAY_MS;
  if (cell.type === 'date') return dayCount;
  // Rounded up, because a reader that truncates would show 09:59 for 10:00.
  const dayFraction = Math.ceil((1e10 * getWallMinute(cell.value)) / MINUTES_PER_DAY) / 1e10;
  return cell.type === 'time' ? dayFraction : dayCount + dayFraction;
}

function toStyledCell(cell: Cell) {
  if (!cell) return null;
  return typeof cell === 'string'
    ? { value: escapeText(cell), style: STYLES.text }
    : { value: toNumber(cell), style: STYLES[cell.type] };
}

async function* generateRows({ columns, batches }: Table) {
  yield columns.map(({ header }) => ({ value: escapeText(header), style: STYLES.header }));
  for await (const rows of batches) yield* rows.map((cells) => cells.map(toStyledCell));
}

/** Returns a workbook with one sheet per table. Only its compressed bytes accumulate in memory. */
export async function writeXlsx(tables: readonly Table[]): Promise<Buffer> {
  // The module takes 10 MB, which a process that never exports does not need.
  const { writeXlsxStreamSheets } = await import('hucre/xlsx');
  const sheets = tables.map((table) => ({
    name: table.name,
    columns: table.columns.map(({ width }) => ({ width })),
    freezePane: { rows: 1 },
    rows: generateRows(table),
  }));
  return buffer(writeXlsxStreamSheets(sheets));
}
