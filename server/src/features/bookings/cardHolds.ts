import { isHoldReplaced, isRestorable } from '@padel/core/domain/cancellation.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { DomainEvents } from '../../events.ts';
import { findCourtPrice } from '../availability/quoteCourtTime.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { refundPayment } from '../payments/refunds.ts';
import { canRestoreReservation } from '../reservations/assertCanReserve.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { reserveFreeCourts, updateReservations } from '../reservations/writeReservations.ts';
import {
  BOOKING_COLUMNS,
  type BookingRow,
  deriveBookingStatus,
  lockBooking,
} from './bookingState.ts';
import { markBookingCancelled } from './cancelBooking.ts';
import { notifyCustomer } from './notifyCustomer.ts';

const selectHoldsForUpdate = prepareQuery((db, bind: Bind<{ userId: string; now: Date }>) =>
  db
    .selectFrom('bookings')
    .select(BOOKING_COLUMNS)
    .where((eb) =>
      eb.or([
        eb('userId', '=', bind('userId')).and('status', '=', sql.lit('held' as const)),
        eb('userId', '=', bind('userId'))
          .and('endsAt', '>', bind('now'))
          .and('status', '=', sql.lit('cancelled' as const)),
      ]),
    )
    .forNoKeyUpdate(),
);

/** Lapsed holds are included, so that a late payment does not restore them. */
export async function replaceBookingHolds(
  transaction: Transaction,
  { userId, slot }: DomainEvents['holdsSuperseded'],
): Promise<void> {
  const { db, now } = transaction;
  const { rows: holds } = await selectHoldsForUpdate(db, { userId, now });
  for (const hold of holds.filter((row) => row.status === 'held' || isRestorable(row))) {
    const isLapsed = deriveBookingStatus(hold, now).status === 'cancelled';
    if (isHoldReplaced({ ...hold, isLapsed }, slot))
      await markBookingCancelled(transaction, hold, 'hold_replaced', userId);
  }
}

/** Makes the hold firm, or reserves the slot again after a lapsed hold. Returns whether it is reserved. */
async function confirmReservation(
  transaction: Transaction,
  club: Club,
  booking: BookingRow,
): Promise<boolean> {
  const state = deriveBookingStatus(booking, transaction.now);
  if (
    state.status === 'held' &&
    (await updateReservations(transaction, booking.id, { holdExpiresAt: null }))
  )
    return true;
  if (state.status === 'cancelled' && !isRestorable(state)) return false;
  const isOffered =
    booking.startsAt > transaction.now &&
    club.status === 'active' &&
    findCourtPrice(club, booking.courtId, booking) !== undefined;
  if (!isOffered || !(await canRestoreReservation(transaction, club.id, booking.userId)))
    return false;
  const reserved = await reserveFreeCourts(transaction, club.id, [
    { ...booking, kind: 'booking', ownerId: booking.id, holdExpiresAt: null },
  ]);
  return reserved.length > 0;
}

/** Ends a captured payment as either a confirmed booking or a refund. */
export async function confirmPaidBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  const { db } = transaction;
  // Staff move only confirmed bookings, so this court id is still current after the lock.
  const { courtId } = await db
    .selectFrom('bookings')
    .select('courtId')
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow();
  const club = await lockCourts(transaction, [courtId]);
  const booking = await lockBooking(transaction, bookingId);

  if (!(await confirmReservation(transaction, club, booking))) {
    if (booking.status === 'held')
      await markBookingCancelled(transaction, booking, 'hold_expired', null);
    const refundTetri = await refundPayment(transaction, bookingId);
    return notifyCustomer(transaction, booking, {
      type: 'bookings.latePaymentRefunded',
      params: { refundTetri },
    });
  }
  await db
    .updateTable('bookings')
    .set({ status: 'confirmed', holdExpiresAt: null, cancellationReason: null, cancelledAt: null })
    .where('id', '=', bookingId)
    .execute();
  transaction.publishUpdate(`club:${club.id}`);
  if (deriveBookingStatus(booking, transaction.now).status === 'cancelled') {
    await notifyCustomer(transaction, booking, { type: 'bookings.latePaymentConfirmed' });
  }
}

async function releaseHold(
  transaction: Transaction,
  bookingId: string,
  reason: 'hold_expired' | 'payment_failed',
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  if (booking.status === 'held') await markBookingCancelled(transaction, booking, reason, null);
}

export function releaseFailedHold(transaction: Transaction, bookingId: string): Promise<void> {
  return releaseHold(transaction, bookingId, 'payment_failed');
}

export async function expireHolds(context: Context, now: Date): Promise<void> {
  const holds = await context.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', sql.lit('held'))
    .where('holdExpiresAt', '<=', now)
    .execute();
  for (const { id } of holds)
    await runTransaction(context, (transaction) => releaseHold(transaction, id, 'hold_expired'));
}
