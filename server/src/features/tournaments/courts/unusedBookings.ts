import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../../context.ts';
import { lockBooking } from '../../bookings/bookingRows.ts';
import { getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { cancelOrder } from '../../orders/cancelOrder.ts';
import type { TournamentRow } from '../tournamentState.ts';

/**
 * Runs the organiser's `changeCourts`. Each of their own bookings that it unlinks is then cancelled
 * on the booking's terms if `cancelsUnusedBookings`, and is otherwise recorded as kept.
 */
export async function settleUnusedBookings(
  transaction: Transaction,
  { id, clubId, organiserId }: TournamentRow,
  { cancelsUnusedBookings }: { cancelsUnusedBookings: boolean },
  changeCourts: () => Promise<unknown>,
): Promise<void> {
  const { db, now, recordEffect } = transaction;
  const linkedBookings = await db
    .selectFrom('bookings')
    .select('id')
    .where('tournamentId', '=', id)
    .orderBy('id')
    .execute();
  await changeCourts();

  const club = await getClub(db, clubId);
  if (club.kind === 'external')
    recordEffect({ type: 'externalCourtsKept', params: { name: club.name } });
  for (const { id: bookingId } of linkedBookings) {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.tournamentId || booking.status === 'cancelled') continue;
    if (cancelsUnusedBookings && booking.startsAt > now) {
      await cancelOrder(transaction, booking, { reason: 'player', actorId: organiserId });
      continue;
    }
    recordEffect({
      type: 'ownBookingKept',
      params: {
        ...formatTimeSpan(booking, club.timeZone),
        courtName: getCourt(club, booking.courtId).name,
        dueTetri: Math.max(0, booking.dueTetri),
      },
    });
  }
}
