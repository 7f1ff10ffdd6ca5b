import { findPlayerSeat, isMatchUpcoming } from '@padel/core/domain/matches.ts';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { lockOrderIds } from '../orders/orderRows.ts';
import type { SeatLoss } from '../orders/shares/writeShares.ts';
import { cancelMatch } from './cancelMatch.ts';
import { hasParticipant } from './listMatches.ts';
import { lockMatchWithOrder } from './matchState.ts';
import { releaseSeat } from './seats/writeSeats.ts';

/** Cancels the upcoming matches that the locked user organises, and frees their seats in the others. */
export async function withdrawFromMatches(
  transaction: Transaction,
  userId: string,
  seatLoss: Pick<SeatLoss, 'isVoluntary'>,
): Promise<void> {
  const { db, now } = transaction;
  const matches = await db
    .selectFrom('matches')
    .select(['id', 'bookingId'])
    .where(hasParticipant(userId))
    .where('startsAt', '>', now)
    .orderBy('id')
    .execute();
  await lockOrderIds(
    transaction,
    isAnyOf(
      'orders.id',
      matches.flatMap(({ bookingId }) => bookingId ?? []),
    ),
  );
  for (const { id } of matches) {
    const match = await lockMatchWithOrder(transaction, id);
    if (!isMatchUpcoming(match, now)) continue;
    const seat = findPlayerSeat(match.seats, userId);
    if (match.organiserId === userId)
      await cancelMatch(transaction, match, 'organiser_unavailable', userId);
    else if (seat) {
      await recordSubjectEffect(transaction, match, 'seatWithdrawn');
      await releaseSeat(transaction, match, seat, userId, seatLoss);
    }
  }
}
