import type { RatingHistoryEntry } from '@padel/core/contract/players.ts';
import { UserSummary } from '@padel/core/contract/primitives.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import { formatCreationTimes, selectPage, type Page } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { selectUserSummary } from '../users/readUsers.ts';
import { getPlayer } from './getPlayer.ts';

/** Names the coach of a verification, but not the administrator who undid one. */
export async function listRatingHistory(
  db: Database,
  userId: string,
  query: RouteQuery<'GET /players/:userId/rating-history'>,
): Promise<Page<RatingHistoryEntry>> {
  const { mainSport, timeZone } = await getPlayer(db, userId);
  const coach = sql<UserSummary | null>`case
    when reason = 'verification' then ${selectUserSummary('actorId')} end`;
  const page = await selectPage(
    db
      .selectFrom('ratingHistory')
      .select(['id', 'reason', 'matchId', 'beforeMilli', 'afterMilli', 'createdAt'])
      .select(coach.as('coach'))
      .where('userId', '=', userId)
      .where('sport', '=', query.sport ?? mainSport)
      .orderBy('id', 'desc'),
    query,
  );
  return formatCreationTimes(page, timeZone);
}
