import type { Lineup } from '@padel/core/contract/matchViews.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Page } from '../../database/pagination.ts';
import { isReachableBy } from '../invitations/coPlayers.ts';
import { selectUserSummaries } from '../users/readUsers.ts';

const LINEUP_PERIOD_MINUTES = 180 * MINUTES_PER_DAY;
const LINEUP_MATCH_COUNT = 10;

/** Those who did not fill a booked match have still shared its court. */
const HAS_TAKEN_PLACE = sql<SqlBool>`(matches.status <> 'cancelled'
  or (cancellation_reason = 'not_filled' and booking_id is not null))`;

/** Returns each group with which `userId` has lately played once, without those who cannot be invited. */
export async function listLineups(
  { db, clock }: Context,
  userId: string,
  sport: Sport,
): Promise<Page<Lineup>> {
  const now = clock.getTime();
  const playerIds = sql<string[]>`array(
    select users.id from match_seats as seats join users on users.id = seats.user_id
    where seats.match_id = matches.id and ${isReachableBy(userId)})`;
  const rows = await db
    .selectFrom('matchSeats')
    .innerJoin('matches', 'matches.id', 'matchId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['matchId', 'matches.startsAt', 'matches.seatCount', 'timeZone'])
    .select(selectUserSummaries(playerIds).as('players'))
    .where('userId', '=', userId)
    .where('matchSeats.startsAt', '>', addMinutes(now, -LINEUP_PERIOD_MINUTES))
    .where('matchSeats.startsAt', '<=', now)
    .where('sport', '=', sport)
    .where(HAS_TAKEN_PLACE)
    .orderBy('matchSeats.startsAt', 'desc')
    .limit(LINEUP_MATCH_COUNT)
    .execute();
  const groupKeys = rows.map(({ players }) => players.map(({ id }) => id).join());
  const items = rows
    .filter((_, index) => groupKeys[index] && groupKeys.indexOf(groupKeys[index]) === index)
    .map((row) => ({ ...row, startsAt: formatTimestamp(row.startsAt, row.timeZone) }));
  return { items, nextCursor: null };
}
