import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { publishListChange } from '../clubs/markListChanged.ts';
import { selectCandidateIds } from '../invitations/candidates.ts';

/** The users whose own lists show the match. */
const FOLLOWER_IDS = sql<string[]>`organiser_id || ${selectCandidateIds(sql.ref('matches.id'))}
  || array(select user_id from match_seats where match_id = matches.id and user_id is not null)`;

async function publishMatchChanges(transaction: Transaction, matchIds: string[]): Promise<void> {
  const matches = await transaction.db
    .selectFrom('matches')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['matches.id', 'clubId', 'cityId', 'bookingId', 'visibility', 'startsAt'])
    .select(FOLLOWER_IDS.as('followerIds'))
    .where(isAnyOf('matches.id', matchIds))
    .execute();
  for (const { id: matchId, bookingId, followerIds, ...match } of matches) {
    transaction.publishUpdate(`match:${matchId}`);
    transaction.publishUpdate(`match-preview:${matchId}`);
    if (match.visibility === 'open' && match.startsAt > transaction.now)
      publishListChange(transaction, 'match', match);
    // The desk lists a booking's players.
    if (bookingId) transaction.publishUpdate(`club:${match.clubId}`);
    for (const userId of followerIds) transaction.publishUpdate(`user:${userId}`);
    await transaction.emitEvent('matchChanged', { matchId });
  }
}

/** Every write to a match calls this. Its screens and `matchChanged` follow once, in its final state. */
export function markMatchChanged(transaction: Transaction, matchId: string): void {
  transaction.deferItem(publishMatchChanges, matchId);
}

/** Follows a change of the player's name, which their matches show. */
export async function markPlayerMatchesChanged(
  transaction: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  const seats = await transaction.db
    .selectFrom('matchSeats')
    .select('matchId')
    .where('userId', '=', userId)
    .where('endsAt', '>', transaction.now)
    .execute();
  for (const { matchId } of seats) markMatchChanged(transaction, matchId);
}
