import { findPlayerSeat, isMatchUpcoming } from '@padel/core/domain/matches.ts';
import type { Transaction } from '../../context.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { markMatchCancelled } from './cancelMatch.ts';
import { hasParticipant } from './listMatches.ts';
import { lockMatch } from './matchState.ts';
import { releaseSeat } from './writeSeats.ts';

/** Cancels the upcoming matches that the locked user organises, and frees their seats in the others. */
export async function withdrawFromMatches(transaction: Transaction, userId: string): Promise<void> {
  const { db, now } = transaction;
  const matches = await db
    .selectFrom('matches')
    .select('id')
    .where(hasParticipant(userId))
    .where('startsAt', '>', now)
    .orderBy('id')
    .execute();
  for (const { id } of matches) {
    const match = await lockMatch(transaction, id);
    if (!isMatchUpcoming(match, now)) continue;
    const seat = findPlayerSeat(match.seats, userId);
    if (match.organiserId === userId)
      await markMatchCancelled(transaction, match, 'organiser_unavailable', userId);
    else if (seat) {
      await recordSubjectEffect(transaction, match, 'seatWithdrawn');
      await releaseSeat(transaction, match, seat, userId);
    }
  }
}
