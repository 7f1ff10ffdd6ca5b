import { randomUUID } from 'node:crypto';
import type { ImportedBooking } from '@padel/core/domain/clubImport/readBooking.ts';
import type { Transaction } from '../../context.ts';
import { insertBookings } from '../bookings/insertBookings.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { attachCustomers } from '../customers/findOrCreateCustomer.ts';
import type { NewEntry } from '../ledger/writeLedger.ts';

function toPaymentEntries(
  { paidTetri, deskPaymentMethod, startsAt }: ImportedBooking,
  now: Date,
): NewEntry[] {
  if (paidTetri === 0) return [];
  const paymentId = randomUUID();
  return [
    {
      kind: 'payment',
      transferId: paymentId,
      paymentId,
      payerId: null,
      payee: 'club',
      receivedBy: 'club',
      method: deskPaymentMethod,
      amountTetri: paidTetri,
      isImported: true,
      // The file has no payment date, and past bookings must not count as today's revenue.
      occurredAt: startsAt < now ? startsAt : now,
    },
  ];
}

/** Inserts one chunk of bookings, whose courts the caller has locked. */
export async function insertImportedBookings(
  transaction: Transaction,
  club: Club,
  importedBookings: readonly ImportedBooking[],
  createdBy: string,
): Promise<void> {
  const { db, now } = transaction;
  const bookings = (await attachCustomers(transaction, { clubId: club.id }, importedBookings)).map(
    (booking) => ({ ...booking, id: randomUUID(), entries: toPaymentEntries(booking, now) }),
  );
  await insertBookings(transaction, club, { source: 'import', createdBy }, bookings);
  await db
    .insertInto('importedSlots')
    .values(
      bookings.map(({ id, courtId, startsAt, endsAt }) => ({
        bookingId: id,
        courtId,
        startsAt,
        endsAt,
      })),
    )
    .execute();
}
