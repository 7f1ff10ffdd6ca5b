import type { ImportedBooking, ParsedRow } from './readBooking.ts';

export type NewRow = ParsedRow & { booking: ImportedBooking };

type Customer = Readonly<{ customerName: string | null; customerPhone: string | null }>;

export function listNewRows(rows: readonly ParsedRow[]): NewRow[] {
  return rows.filter((row): row is NewRow => row.result === 'new');
}

/** An `existingCustomer` customer who was erased matches anyone, so that no import restores the name. */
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
  const value = String(earlierRow.rowNumber);
  return isRepeated
    ? { ...row, result: 'skipped', issue: { code: 'repeatedRow', value } }
    : { ...row, result: 'error', issue: { code: 'overlappingRow', value } };
}

/** Skips each new row that repeats another, and rejects each that overlaps another. */
export function markOverlaps(rows: readonly ParsedRow[]): ParsedRow[] {
  const rowsByStart = listNewRows(rows).sort(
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
