import type { ImportedBooking, ParsedRow } from './readBooking.ts';

export type NewRow = ParsedRow & { booking: ImportedBooking };

type Customer = Readonly<{ customerName: string | null; customerPhone: string | null }>;

export function listNewRows(rows: readonly ParsedRow[]): NewRow[] {
  return rows.filter((row): row is NewRow => row.result === 'new');
}

/** An `existing` customer who was erased matches anyone, so that no import restores the name. */
export function isSameCustomer(existing: Customer, imported: Customer): boolean {
  return (
    (existing.customerName ?? existing.customerPhone) === null ||
    existing.customerName?.toLowerCase().replace(/\s+/g, ' ') ===
      imported.customerName?.toLowerCase() ||
    (existing.customerPhone !== null && existing.customerPhone === imported.customerPhone)
  );
}

function describeOverlap(earlier: NewRow, row: NewRow): ParsedRow {
  const isRepeated =
    earlier.booking.startsAt.getTime() === row.booking.startsAt.getTime() &&
    earlier.booking.endsAt.getTime() === row.booking.endsAt.getTime() &&
    isSameCustomer(earlier.booking, row.booking);
  const value = String(earlier.rowNumber);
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
    const latest = latestByCourt.get(row.booking.courtId);
    if (latest && latest.booking.endsAt > row.booking.startsAt)
      replacements.set(row, describeOverlap(latest, row));
    else latestByCourt.set(row.booking.courtId, row);
  }
  return rows.map((row) => replacements.get(row) ?? row);
}
