import type { CellFormat, CellRange, RowFormats } from '@padel/core/domain/clubImport/fields.ts';
import { LIMITS } from '@padel/core/limits.ts';
import type { Unzipped } from 'fflate';
import { findColorName, listThemeColors } from './colorNames.ts';
import {
  decodePart,
  findElement,
  iterateElements,
  listChildren,
  parseCellName,
} from './xmlElements.ts';

/** Returns the formats of each of the workbook's cell styles, by style index. */
export function listStyleFormats(parts: Unzipped): CellFormat[][] {
  const xml = decodePart(parts['xl/styles.xml'], 'styleSheet');
  const themeColors = listThemeColors(decodePart(parts['xl/theme/theme1.xml'], 'clrScheme'));

  function readColor(element: string, target: 'fill' | 'font'): CellFormat[] {
    const color = findElement(element, target === 'fill' ? 'fgColor' : 'color');
    const name = color && findColorName(color, target, themeColors);
    return name ? [`${target}.${name}`] : [];
  }
  const fonts = listChildren(xml, 'fonts', 'font').map((font): CellFormat[] => {
    const strike = findElement(font, 'strike');
    const isStruck = strike && strike.val !== '0' && strike.val !== 'false';
    return isStruck ? ['strikethrough', ...readColor(font, 'font')] : readColor(font, 'font');
  });
  const fills = listChildren(xml, 'fills', 'fill').map((fill) =>
    findElement(fill, 'patternFill')?.patternType === 'none' ? [] : readColor(fill, 'fill'),
  );
  return listChildren(xml, 'cellXfs', 'xf').map((style) => {
    const { fontId = 0, fillId = 0 } = findElement(style, 'xf') ?? {};
    return [...(fonts[Number(fontId)] ?? []), ...(fills[Number(fillId)] ?? [])];
  });
}

export function readCellFormats(
  worksheet: Uint8Array | undefined,
  styleFormats: readonly CellFormat[][],
  mergedRanges: readonly CellRange[],
): Map<number, RowFormats> {
  const formatsByRowNumber = new Map<number, RowFormats[number][]>();
  if (styleFormats.every(({ length }) => length === 0)) return formatsByRowNumber;

  function setFormats(
    rowNumber: number,
    firstIndex: number,
    lastIndex: number,
    formats: RowFormats[number],
  ) {
    const rowFormats = formatsByRowNumber.get(rowNumber) ?? [];
    for (let index = firstIndex; index <= lastIndex && index < LIMITS.importColumns; index += 1)
      rowFormats[index] = formats;
    formatsByRowNumber.set(rowNumber, rowFormats);
  }
  let lastCellName = '';
  for (const { r: cellName = '', s: styleIndex } of iterateElements(
    decodePart(worksheet, 'sheetData'),
    'c',
  )) {
    lastCellName = cellName;
    const formats = styleFormats[Number(styleIndex)];
    if (!formats?.length) continue;
    const { rowNumber, columnIndex } = parseCellName(cellName);
    setFormats(rowNumber, columnIndex, columnIndex, formats);
  }
  // A range can span a whole column. A grid's last half hour can be a row without cells.
  const maxRowNumber = parseCellName(lastCellName).rowNumber + 1;
  for (const { first, last } of mergedRanges) {
    const formats = formatsByRowNumber.get(first.rowNumber)?.[first.columnIndex];
    for (
      let rowNumber = first.rowNumber;
      rowNumber <= Math.min(last.rowNumber, maxRowNumber);
      rowNumber += 1
    )
      setFormats(rowNumber, first.columnIndex, last.columnIndex, formats);
  }
  return formatsByRowNumber;
}
