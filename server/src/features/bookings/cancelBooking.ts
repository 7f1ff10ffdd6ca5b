import type { Booking, CancellationReason } from '@padel/core/contract/bookings.ts';
import { isRestorable } from '@padel/core/domain/cancellation.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { refundPayment } from '../payments/refunds.ts';
import { releaseReservations } from '../reservations/writeReservations.ts';
import { lockActingUser } from '../users/locks.ts';
import { type BookingRow, lockBooking } from './bookingState.ts';
import { notifyCustomer } from './notifyCustomer.ts';
import { type Customer, getOwnBooking, isOwnBooking } from './readBookings.ts';

/** Cancels the locked `booking` and frees its court. The caller decides on refund and notification. */
export async function markBookingCancelled(
  transaction: Transaction,
  booking: BookingRow,
  reason: CancellationReason,
  actorId: string | null,
): Promise<void> {
  await transaction.db
    .updateTable('bookings')
    .set({
      status: 'cancelled',
      holdExpiresAt: null,
      cancellationReason: reason,
      cancelledAt: transaction.now,
      cancelledBy: actorId,
    })
    .where('id', '=', booking.id)
    .execute();
  await releaseReservations(transaction, booking.id, actorId);
  await transaction.emitEvent('bookingCancelled', { bookingId: booking.id, reason, actorId });
  if (booking.userId) transaction.publishUpdate(`user:${booking.userId}`);
}

/** Cancels the locked `booking` under the player's rules: a late cancellation keeps the payment. */
export async function cancelBookingByPlayer(
  transaction: Transaction,
  booking: BookingRow,
  userId: string,
): Promise<void> {
  await markBookingCancelled(transaction, booking, 'player', userId);
  if (transaction.now <= booking.freeCancellationUntil)
    await refundPayment(transaction, booking.id);
}

/** Cancels, always refunds, and notifies the customer. A cancelled booking is left unchanged. */
export async function cancelBookingByClub(
  transaction: Transaction,
  bookingId: string,
  actorId: string,
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  if (booking.status === 'cancelled') return;
  await markBookingCancelled(transaction, booking, 'club', actorId);
  const refundTetri = await refundPayment(transaction, bookingId);
  const type = refundTetri > 0 ? 'bookings.cancelledWithRefund' : 'bookings.cancelledByClub';
  await notifyCustomer(transaction, booking, { type, actorId, params: { refundTetri } });
}

export async function cancelOwnBooking(
  context: Context,
  customer: Customer,
  bookingId: string,
  { isRefundExpected }: { isRefundExpected?: boolean },
): Promise<Booking> {
  await runTransaction(context, async (transaction) => {
    const { now } = transaction;
    await lockActingUser(transaction, customer.id);
    const booking = await lockBooking(transaction, bookingId);
    if (!isOwnBooking(booking, customer)) throw createNotFoundError('bookingId');
    // Cancelling a lapsed hold is recorded, so that a late payment does not restore the booking.
    if (booking.status === 'cancelled' && !isRestorable(booking)) return;
    if (booking.tournamentId) throw new ApiError('booking_in_tournament');
    if (booking.status === 'confirmed' && booking.startsAt <= now)
      throw new ApiError('booking_started');
    if (isRefundExpected && now > booking.freeCancellationUntil)
      throw new ApiError('free_cancellation_ended');
    await cancelBookingByPlayer(transaction, booking, customer.id);
  });
  return getOwnBooking(context, customer, bookingId);
}
