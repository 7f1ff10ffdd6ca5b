import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import { runTransaction } from '../../database/transaction.ts';
import { findCourtPrice } from '../availability/quoteCourtTime.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { refundPayment } from '../payments/refunds.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { reserveFreeCourts, updateReservations } from '../reservations/writeReservations.ts';
import { lockUser } from '../users/locks.ts';
import {
  BOOKING_COLUMNS,
  type BookingRow,
  deriveBookingStatus,
  isRestorable,
  lockBooking,
} from './bookingState.ts';
import { markBookingCancelled } from './cancelBooking.ts';
import { notifyCustomer } from './notifyCustomer.ts';

const selectHoldForUpdate = prepareQuery((db, bind: Bind<{ userId: string }>) =>
  db
    .selectFrom('bookings')
    .select(BOOKING_COLUMNS)
    .where('userId', '=', bind('userId'))
    .where('status', '=', sql.lit('held'))
    .forNoKeyUpdate(),
);

/** Cancels the user's card hold: any hold, or only one that overlaps `slot`. */
export async function replaceHold(
  transaction: Transaction,
  userId: string,
  slot?: TimeSpan & { courtId: string },
): Promise<void> {
  const [hold] = (await selectHoldForUpdate(transaction.db, { userId })).rows;
  if (!hold) return;
  const isReplaced =
    !slot ||
    (hold.courtId === slot.courtId && hold.startsAt < slot.endsAt && slot.startsAt < hold.endsAt);
  if (isReplaced) await markBookingCancelled(transaction, hold, 'hold_replaced', userId);
}

/** Whether the payer has since deleted their account, started another checkout or booked that time again. */
async function isSuperseded(
  transaction: Transaction,
  { id, userId, startsAt, endsAt }: BookingRow,
): Promise<boolean> {
  if (!userId) return true;
  const { deletedAt, suspendedAt } = await lockUser(transaction, userId);
  const successor = await transaction.db
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .where('createdAt', '>', (eb) =>
      eb.selectFrom('bookings').select('createdAt').where('id', '=', id),
    )
    .where((eb) =>
      eb('paymentMethod', '=', 'card').or(eb('startsAt', '<', endsAt).and('endsAt', '>', startsAt)),
    )
    .executeTakeFirst();
  return Boolean(deletedAt ?? suspendedAt ?? successor);
}

/** Makes the hold firm, or reserves the slot again after a lapsed hold. Returns whether it is reserved. */
async function secureSlot(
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
  if (!isOffered || (await isSuperseded(transaction, booking))) return false;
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

  if (!(await secureSlot(transaction, club, booking))) {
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
