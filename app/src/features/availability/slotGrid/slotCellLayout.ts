import { type GridArea, toIndexRange } from '@padel/core/design/gridWindow.ts';
import type { GridCourt, GridRow } from '@padel/core/design/slotGridLayout.ts';

/** A free slot or, with no `slot`, a whole row in which no court is free. */
type SlotControl = GridArea & { row: GridRow; slot?: { court: GridCourt; priceTetri: number } };

/** Returns the cells that can be pressed, row by row, and the others. */
export function listSlotCells(gridRows: readonly GridRow[], courts: readonly GridCourt[]) {
  const courtColumns = courts.map((court, index) => ({
    court,
    columns: toIndexRange(index),
    priceByStart: new Map(court.slots.map(({ startsAt, priceTetri }) => [startsAt, priceTetri])),
  }));
  const controls: SlotControl[] = [];
  const takenCells: GridArea[] = [];
  for (const [rowIndex, row] of gridRows.entries()) {
    const rows = toIndexRange(rowIndex);
    if (row.isFull) {
      controls.push({ columns: { start: 0, end: courts.length }, rows, row });
      continue;
    }
    for (const { court, columns, priceByStart } of courtColumns) {
      const priceTetri = priceByStart.get(row.startsAt);
      if (priceTetri === undefined) takenCells.push({ columns, rows });
      else controls.push({ columns, rows, row, slot: { court, priceTetri } });
    }
  }
  return { controls, takenCells };
}

export type CellPosition = Readonly<{ columnIndex: number; columnCount: number; top: number }>;

/** The horizontal insets are percentages, because a few columns stretch to fill the screen. */
export function computeCellInsets({ columnIndex, columnCount, top }: CellPosition) {
  return {
    top,
    left: `${(100 * columnIndex) / columnCount}%`,
    right: `${(100 * (columnCount - columnIndex - 1)) / columnCount}%`,
  } as const;
}
