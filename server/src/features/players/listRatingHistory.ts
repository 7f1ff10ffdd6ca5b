import type { RatingHistoryEntry } from '@padel/core/contract/players.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Page, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getPlayer } from './getPlayer.ts';

/** Names the coach of a verification, but not the administrator who undid one. */
export async function listRatingHistory(
  db: Database,
  userId: string,
  query: RouteQuery<'GET /players/:userId/rating-history'>,
): Promise<Page<RatingHistoryEntry>> {
  const { mainSport, timeZone } = await getPlayer(db, userId);
  const { items, nextCursor } = await selectPage(
    db
      .selectFrom('ratingHistory')
      .select(['id', 'reason', 'matchId', 'beforeMilli', 'afterMilli', 'createdAt'])
      .select((eb) =>
        jsonObjectFrom(
          eb
            .selectFrom('users')
            .select(['users.id', 'displayName', 'photoId'])
            .whereRef('users.id', '=', 'actorId')
            .where('reason', '=', 'verification'),
        ).as('coach'),
      )
      .where('userId', '=', userId)
      .where('sport', '=', query.sport ?? mainSport)
      .orderBy('id', 'desc'),
    query,
  );
  return {
    items: items.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, timeZone) })),
    nextCursor,
  };
}
