import type { Booking } from '@padel/core/contract/bookings.ts';
import type { CancellationExpectations } from '@padel/core/contract/orders.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockBooking } from './bookingRows.ts';
import { getBooking } from './readBookings.ts';

export async function cancelOwnBooking(
  context: Context,
  userId: string,
  bookingId: string,
  expectations: CancellationExpectations,
): Promise<Booking> {
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const booking = await lockBooking(transaction, bookingId);
    if (booking.userId !== userId) throw createNotFoundError('bookingId');
    if (booking.status === 'confirmed') {
      if (booking.tournamentId) throw new ApiError('booking_in_tournament');
      if (booking.startsAt <= transaction.now) throw new ApiError('booking_started');
    }
    await cancelOrder(transaction, booking, { ...expectations, reason: 'player', actorId: userId });
  });
  // Staff may have unlinked the customer's record since, which must not turn the answer into a refusal.
  return getBooking(context, bookingId);
}
