import type { CellRange, SheetRow } from './fields.ts';

/** Copies the text of each range's first cell, through `mapText`, to its other cells in `rows`. */
export function fillMergedCells(
  rows: readonly SheetRow[],
  ranges: readonly CellRange[],
  mapText: (text: string, columnIndex: number) => string = (text) => text,
): readonly SheetRow[] {
  if (ranges.length === 0) return rows;
  const cellsByRowNumber = new Map(rows.map(({ rowNumber, cells }) => [rowNumber, [...cells]]));
  for (const { first, last } of ranges) {
    const text = cellsByRowNumber.get(first.rowNumber)?.[first.columnIndex];
    if (!text) continue;
    for (let rowNumber = first.rowNumber; rowNumber <= last.rowNumber; rowNumber += 1) {
      const cells = cellsByRowNumber.get(rowNumber);
      if (!cells) continue;
      for (
        let index = first.columnIndex;
        index <= last.columnIndex && index < cells.length;
        index += 1
      )
        cells[index] ||= mapText(text, index);
    }
  }
  return [...cellsByRowNumber].map(([rowNumber, cells]) => ({ rowNumber, cells }));
}
