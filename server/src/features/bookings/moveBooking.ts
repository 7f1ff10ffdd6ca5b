import { type CourtSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { buildMoveEvent, logOrderEvent } from '../orders/orderEvents.ts';
import { updateOrder } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';

export function hasSameStart(first: CourtSpan, second: CourtSpan): boolean {
  return first.courtId === second.courtId && first.startsAt.getTime() === second.startsAt.getTime();
}

export function hasSameSpan(first: CourtSpan, second: CourtSpan): boolean {
  return hasSameStart(first, second) && first.endsAt.getTime() === second.endsAt.getTime();
}

/** Returns the values with which a notification describes `booking`. */
export function buildBookingParams(club: Club, booking: CourtSpan & { priceTetri: number }) {
  return {
    courtName: getCourt(club, booking.courtId).name,
    endsAt: formatTimestamp(booking.endsAt, club.timeZone),
    priceTetri: booking.priceTetri,
  };
}

/**
 * The only way to change a booking's court or time. It moves the reservation, the order and the match
 * of the locked `booking` and logs that, or throws `slot_taken`. The caller has locked the new court,
 * and decides the price, the deadline and the customer's notification.
 */
export async function moveBooking(
  transaction: Transaction,
  club: Club,
  booking: OrderRow & CourtSpan,
  target: CourtSpan & Pick<OrderRow, 'freeCancellationUntil'>,
  actorId: string,
): Promise<void> {
  if (hasSameSpan(booking, target)) return;
  const { id: bookingId } = booking;
  const { courtId, startsAt, endsAt, freeCancellationUntil } = target;
  const span = { courtId, startsAt, endsAt };
  await replaceReservations(transaction, bookingId, actorId, () => span);
  await updateOrder(transaction, booking, { startsAt, endsAt, freeCancellationUntil });
  await transaction.db
    .updateTable('bookings')
    .set({ courtId })
    .where('id', '=', bookingId)
    .execute();
  if (!hasSameStart(booking, span))
    logOrderEvent(transaction, booking, actorId, buildMoveEvent(club, booking, span));
  const params = { from: getDurationMinutes(booking), to: getDurationMinutes(span) };
  if (params.from !== params.to)
    logOrderEvent(transaction, booking, actorId, { action: 'durationChanged', params });
  await transaction.emitEvent('bookingMoved', { ...span, bookingId, actorId });
}
