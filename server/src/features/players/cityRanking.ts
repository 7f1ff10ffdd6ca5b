import type { RankingEntry } from '@padel/core/contract/players.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { fetchPage, type RowRange } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getCity } from '../users/cities.ts';

const ROWS_ABOVE_CALLER = 3;

type Ranking = Readonly<{
  cityId: Operand<string | null>;
  sport: Operand<Sport>;
  now: Operand<Date>;
}>;

/**
 * A subquery with one row per rating: how many ranked players have it, and how many a higher one.
 * It subtracts the expired entries from the histogram, so that no reader waits for their deletion.
 * The lower bound makes the planner expect few of them.
 */
function selectLevels({ cityId, sport, now }: Ranking) {
  return sql`(
    select rating_milli, sum(player_count) as player_count,
      sum(sum(player_count)::integer) over (order by rating_milli desc) - sum(player_count) as higher_count
    from (
      select rating_milli, player_count from ranking_counts
      where city_id = ${cityId} and sport = ${sport}
      union all
      select rating_milli, -1 from ranking_entries
      where city_id = ${cityId} and sport = ${sport}
        and ranked_until between '-infinity' and ${now}) as counts
    group by rating_milli)`;
}

function selectEntries({ cityId, sport, now }: Ranking) {
  return sql`(
    select user_id, rating_milli from ranking_entries
    where city_id = ${cityId} and sport = ${sport} and ranked_until > ${now})`;
}

/** An expression for the rank of `userId`, which is null if they have none. */
export function selectRank(ranking: Ranking, userId: Operand<string>) {
  return sql<number | null>`(
    select higher_count + 1 from ${selectEntries(ranking)} as entry
    join ${selectLevels(ranking)} as level using (rating_milli)
    where user_id = ${userId})`;
}

/** Returns the entry of `userId` with its row offset. Tied players are ordered by user id. */
async function findEntry(db: Database, ranking: Ranking, userId: string) {
  const { rows } = await sql<RankingEntry & { rowOffset: number }>`
    select users.id, display_name, photo_id, rating_milli, higher_count + 1 as rank,
      higher_count + (
        select count(*) from ${selectEntries(ranking)} as tied
        where tied.rating_milli = entry.rating_milli and tied.user_id < entry.user_id) as row_offset
    from ${selectEntries(ranking)} as entry
    join ${selectLevels(ranking)} as level using (rating_milli)
    join users on users.id = user_id
    where user_id = ${userId}`.execute(db);
  return rows[0];
}

/** Reads only the levels that the requested rows fall in, so a deep page costs as much as the first. */
async function listEntries(db: Database, ranking: Ranking, { offset, limit }: RowRange) {
  const { rows } = await sql<RankingEntry>`
    select users.id, display_name, photo_id, rating_milli, higher_count + 1 as rank
    from ${selectLevels(ranking)} as level, unnest(array(
      select user_id from ${selectEntries(ranking)} as entry
      where entry.rating_milli = level.rating_milli
      order by user_id
      offset greatest(0, ${offset} - higher_count)
      limit ${offset + limit} - greatest(${offset}, higher_count))) as user_id
    join users on users.id = user_id
    where higher_count + player_count > ${offset} and higher_count < ${offset + limit}
    order by rank, user_id`.execute(db);
  return rows;
}

export async function getCityRanking(
  { db, clock }: Context,
  userId: string,
  cityId: string,
  { sport, origin, cursor, limit }: RouteQuery<'GET /cities/:cityId/ranking'>,
) {
  const city = await getCity(db, cityId);
  const ranking = { cityId: city.id, sport, now: clock.getTime() };
  const ownEntry = await findEntry(db, ranking, userId);
  const originOffset =
    origin === 'caller' && ownEntry ? Math.max(0, ownEntry.rowOffset - ROWS_ABOVE_CALLER) : 0;
  const page = await fetchPage({ cursor: cursor ?? String(originOffset), limit }, (range) =>
    listEntries(db, ranking, range),
  );
  return { ...page, ownEntry: ownEntry ?? null };
}

export async function deleteExpiredRankingEntries({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('rankingEntries').where('rankedUntil', '<=', now).execute();
}
