import { DAY_MS, getWallDate, getWallMinute, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';
import type { Cell, Table } from './table.ts';

export const SHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** A date cell holds the days since this instant. */
const EPOCH_MS = Date.parse('1899-12-30');
const FIRST_CUSTOM_FORMAT_ID = 164;

const CUSTOM_FORMATS = ['yyyy\\-mm\\-dd', 'hh:mm', 'yyyy\\-mm\\-dd\\ hh:mm'];

/** The ids below `FIRST_CUSTOM_FORMAT_ID` are built in: 0 is General, 4 is `#,##0.00` and 49 is text. */
const FORMAT_ID_BY_STYLE = {
  count: 0,
  amount: 4,
  text: 49,
  header: 49,
  date: FIRST_CUSTOM_FORMAT_ID,
  time: FIRST_CUSTOM_FORMAT_ID + 1,
  dateTime: FIRST_CUSTOM_FORMAT_ID + 2,
};
const STYLE_NAMES = Object.keys(FORMAT_ID_BY_STYLE);

export function renderStyles(): string {
  const formats = CUSTOM_FORMATS.map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code}"/>`,
  );
  const styles = Object.entries(FORMAT_ID_BY_STYLE).map(
    ([name, formatId]) => `<xf numFmtId="${formatId}" fontId="${Number(name === 'header')}"
      fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
  );
  const font = '<sz val="11"/><name val="Calibri"/>';
  return `<styleSheet xmlns="${SHEET_NAMESPACE}">
    <numFmts count="${formats.length}">${formats.join('')}</numFmts>
    <fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${styles.length}">${styles.join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

/** Removes the characters that XML forbids, and escapes the `_x0041_` that a reader would decode. */
function encodeText(text: string): string {
  return escapeMarkup(text)
    .replace(/[^\P{Cc}\t\n\r]|[\uFFFE\uFFFF]/gu, '')
    .replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

function toNumber(cell: Extract<Cell, object>): number {
  if (typeof cell.value === 'number') return cell.value;
  const dayCount = (Date.parse(getWallDate(cell.value)) - EPOCH_MS) / DAY_MS;
  if (cell.type === 'date') return dayCount;
  // Rounded up, because a reader that truncates would show 09:59 for 10:00.
  const dayFraction = Math.ceil((1e10 * getWallMinute(cell.value)) / MINUTES_PER_DAY) / 1e10;
  return cell.type === 'time' ? dayFraction : dayCount + dayFraction;
}

function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function renderRow(cells: readonly Cell[], rowNumber: number): string {
  const textStyleIndex = STYLE_NAMES.indexOf(rowNumber === 1 ? 'header' : 'text');
  const elements = cells.map((cell, index) => {
    if (!cell) return '';
    const reference = getColumnName(index) + rowNumber;
    return typeof cell === 'string'
      ? `<c r="${reference}" s="${textStyleIndex}" t="inlineStr"><is><t xml:space="preserve">${encodeText(cell)}</t></is></c>`
      : `<c r="${reference}" s="${STYLE_NAMES.indexOf(cell.type)}"><v>${toNumber(cell)}</v></c>`;
  });
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

/** Yields the XML of a worksheet with a frozen header, one batch of rows at a time. */
export async function* renderSheet({ columns, batches }: Table): AsyncGenerator<string> {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headers = columns.map(({ header }) => header);
  yield `<worksheet xmlns="${SHEET_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${renderRow(headers, 1)}`;
  let rowNumber = 1;
  for await (const rows of batches)
    yield rows.map((cells) => renderRow(cells, ++rowNumber)).join('');
  yield '</sheetData></worksheet>';
}
