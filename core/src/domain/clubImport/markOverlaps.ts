import {
  type ImportedBooking,
  listNewRows,
  type ParsedRow,
  rejectRow,
  skipRow,
} from './parsedRows.ts';

export type NewRow = ParsedRow & { booking: ImportedBooking };

type Customer = Readonly<{ customerName: string | null; customerPhone: string | null }>;

/** An `existingCustomer` who was erased matches anyone, so that no import restores the name. */
export function isSameCustomer(existingCustomer: Customer, importedCustomer: Customer): boolean {
  return (
    (existingCustomer.customerName ?? existingCustomer.customerPhone) === null ||
    existingCustomer.customerName?.toLowerCase().replace(/\s+/g, ' ') ===
      importedCustomer.customerName?.toLowerCase() ||
    (existingCustomer.customerPhone !== null &&
      existingCustomer.customerPhone === importedCustomer.customerPhone)
  );
}

function describeOverlap(earlierRow: NewRow, row: NewRow): ParsedRow {
  const isRepeated =
    earlierRow.booking.startsAt.getTime() === row.booking.startsAt.getTime() &&
    earlierRow.booking.endsAt.getTime() === row.booking.endsAt.getTime() &&
    isSameCustomer(earlierRow.booking, row.booking);
  const value = earlierRow.cellName ?? String(earlierRow.rowNumber);
  return isRepeated
    ? skipRow(row, { code: 'repeatedRow', value })
    : rejectRow(row, { code: 'overlappingRow', value });
}

/** Skips each new row that repeats another, and rejects each that overlaps another. */
export function markOverlaps(rows: readonly ParsedRow[]): ParsedRow[] {
  const rowsByStart = listNewRows(rows, 'booking').sort(
    (first, second) => first.booking.startsAt.getTime() - second.booking.startsAt.getTime(),
  );
  const latestByCourt = new Map<string, NewRow>();
  const replacements = new Map<ParsedRow, ParsedRow>();
  for (const row of rowsByStart) {
    const latestRow = latestByCourt.get(row.booking.courtId);
    if (latestRow && latestRow.booking.endsAt > row.booking.startsAt)
      replacements.set(row, describeOverlap(latestRow, row));
    else latestByCourt.set(row.booking.courtId, row);
  }
  return rows.map((row) => replacements.get(row) ?? row);
}
