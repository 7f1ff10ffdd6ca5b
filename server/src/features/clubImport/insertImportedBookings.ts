import { randomUUID } from 'node:crypto';
import type { ImportedBooking } from '@padel/core/domain/clubImport/parsedRows.ts';
import type { Transaction } from '../../context.ts';
import { defineBulkInsert, executeInserts } from '../../database/bulkInsert.ts';
import { insertBookings } from '../bookings/insertBookings.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { attachCustomers } from '../customers/findOrCreateCustomer.ts';
import type { NewEntry } from '../ledger/writeLedger.ts';
import { applyNoShow } from '../orders/cancelOrder.ts';

const buildSlotInsert = defineBulkInsert('importedSlots', [
  'bookingId',
  'courtId',
  'startsAt',
  'endsAt',
]);

function toPaymentEntries({ payments, startsAt }: ImportedBooking, now: Date): NewEntry[] {
  return payments.map((payment) => {
    const paymentId = randomUUID();
    return {
      ...payment,
      kind: 'payment',
      transferId: paymentId,
      paymentId,
      payerId: null,
      payee: 'club',
      receivedBy: 'club',
      isImported: true,
      // The file has no payment date, and past bookings must not count as today's revenue.
      occurredAt: startsAt < now ? startsAt : now,
    };
  });
}

/** Inserts one chunk of bookings, whose courts the caller has locked. */
export async function insertImportedBookings(
  transaction: Transaction,
  club: Club,
  importedBookings: readonly ImportedBooking[],
  createdBy: string,
): Promise<void> {
  const { db, now } = transaction;
  const drafts = (await attachCustomers(transaction, { clubId: club.id }, importedBookings)).map(
    (booking) => ({ ...booking, id: randomUUID(), entries: toPaymentEntries(booking, now) }),
  );
  const orders = await insertBookings(transaction, club, { source: 'import', createdBy }, drafts);
  await executeInserts(db, [
    buildSlotInsert(drafts.map((draft) => ({ ...draft, bookingId: draft.id }))),
  ]);
  for (const order of orders.filter((_, index) => drafts[index]?.isNoShow))
    await applyNoShow(transaction, order, true, createdBy);
}
