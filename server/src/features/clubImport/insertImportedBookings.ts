import { randomUUID } from 'node:crypto';
import { computeFreeCancellationDeadline } from '@padel/core/domain/cancellation.ts';
import type { ImportedBooking } from '@padel/core/domain/clubImport/readBooking.ts';
import type { Transaction } from '../../context.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';

/** Inserts one chunk of bookings, whose courts the caller has locked. */
export async function insertImportedBookings(
  transaction: Transaction,
  { id: clubId, freeCancellationHours }: Club,
  importedBookings: readonly ImportedBooking[],
  createdBy: string,
): Promise<void> {
  const { db, now } = transaction;
  const bookings = importedBookings.map((booking) => ({ ...booking, id: randomUUID() }));
  await reserveCourts(
    transaction,
    clubId,
    bookings.map((booking) => ({ ...booking, kind: 'booking', ownerId: booking.id })),
  );
  await db
    .insertInto('bookings')
    .values(
      bookings.map(({ paidTetri, deskPaymentMethod, ...booking }) => ({
        ...booking,
        clubId,
        source: 'import',
        status: 'confirmed',
        paymentMethod: 'cash',
        deskPaidTetri: paidTetri,
        freeCancellationUntil: computeFreeCancellationDeadline({
          bookedAt: now,
          startsAt: booking.startsAt,
          freeCancellationHours,
        }),
        createdBy,
        createdAt: now,
      })),
    )
    .execute();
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

  const payments = bookings
    .filter(({ paidTetri }) => paidTetri > 0)
    .map(({ id, paidTetri, deskPaymentMethod, startsAt }) => ({
      bookingId: id,
      amountTetri: paidTetri,
      method: deskPaymentMethod,
      // The file has no payment date, and past bookings must not count as today's revenue.
      createdAt: startsAt < now ? startsAt : now,
    }));
  if (payments.length > 0) await db.insertInto('deskPayments').values(payments).execute();
}
