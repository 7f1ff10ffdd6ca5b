import { type CourtSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { updateOrder } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';
import { type BookingChange, logBookingChange } from './logBookingChange.ts';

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

function listSpanChanges(club: Club, source: CourtSpan, target: CourtSpan): BookingChange[] {
  const changes: BookingChange[] = [];
  if (!hasSameStart(source, target)) {
    const params = {
      fromCourtName: getCourt(club, source.courtId).name,
      toCourtName: getCourt(club, target.courtId).name,
      from: formatTimestamp(source.startsAt, club.timeZone),
      to: formatTimestamp(target.startsAt, club.timeZone),
    };
    changes.push({ action: 'moved', params });
  }
  const durationsMinutes = { from: getDurationMinutes(source), to: getDurationMinutes(target) };
  if (durationsMinutes.from !== durationsMinutes.to)
    changes.push({ action: 'durationChanged', params: durationsMinutes });
  return changes;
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
  for (const change of listSpanChanges(club, booking, span))
    await logBookingChange(transaction, bookingId, actorId, change);
  await transaction.emitEvent('bookingMoved', { ...span, bookingId, actorId });
}

/** Counts the changes that `moveBooking` has logged. */
export async function countSpanChanges(db: Database, bookingId: string): Promise<number> {
  const { changeCount } = await db
    .selectFrom('bookingChanges')
    .select(({ fn }) => fn.countAll<number>().as('changeCount'))
    .where('bookingId', '=', bookingId)
    .where('action', 'in', ['moved', 'durationChanged'])
    .executeTakeFirstOrThrow();
  return changeCount;
}
