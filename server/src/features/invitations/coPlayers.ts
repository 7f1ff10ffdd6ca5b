import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { isAnyOf, type Operand } from '../../database/expressions.ts';
import { type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';

/** Only this many of a player's latest games count, so that the query does not grow with their history. */
const RECENT_MATCH_COUNT = 200;
const RECENT_TOURNAMENT_COUNT = 30;
const RECENT_CLASS_COUNT = 50;

/** Selects one `user_id` for each participation, their own included, in a game of `userId`. */
function selectParticipations(userId: string): RawBuilder<{ userId: string }> {
  return sql`
    select user_id from match_seats where match_id = any(array(
      select match_id from match_seats where user_id = ${userId}
      order by starts_at desc limit ${sql.lit(RECENT_MATCH_COUNT)}))
    union all
    select user_id from enrollments join customers on customers.id = student_record_id
    where seat_index is not null and class_id = any(array(
      select class_id from enrollments join orders using (id)
      where student_record_id = any(array(select id from customers where user_id = ${userId}))
        and seat_index is not null and status = 'confirmed'
      order by starts_at desc limit ${sql.lit(RECENT_CLASS_COUNT)}))
      and (select status from orders where id = enrollments.id) = 'confirmed'
    union all
    select user_id from tournament_entries where not is_waitlisted and tournament_id = any(array(
      select tournament_id from tournament_entries where user_id = ${userId} and not is_waitlisted
      order by join_order desc limit ${sql.lit(RECENT_TOURNAMENT_COUNT)}))`;
}

/** A condition on `users`: another active account, with no block in either direction. */
export function isReachableBy(userId: Operand<string>): RawBuilder<SqlBool> {
  return sql`(users.id <> ${userId} and users.deleted_at is null and users.suspended_at is null
    and not exists (select from user_blocks where blocker_id = ${userId} and blocked_id = users.id)
    and not exists (select from user_blocks where blocked_id = ${userId} and blocker_id = users.id))`;
}

/** Returns the players with whom `userId` has shared a game. */
export function listCoPlayers(db: Database, userId: string, pageRequest: PageRequest) {
  const gameCounts = sql<{ userId: string; sharedGameCount: number }>`(
    select user_id, count(*) as shared_game_count
    from (${selectParticipations(userId)}) as participations group by user_id)`;
  const coPlayers = db
    .selectFrom('users')
    .innerJoin(gameCounts.as('gameCounts'), 'gameCounts.userId', 'users.id')
    .select(['id', 'displayName', 'photoId', 'sharedGameCount'])
    .where(isReachableBy(userId))
    .orderBy('sharedGameCount', 'desc')
    .orderBy('displayName')
    .orderBy('id');
  return selectPage(coPlayers, pageRequest);
}

/** Throws unless each of the distinct `playerIds` is reachable, and a co-player or in `formerPlayerIds`. */
export async function assertCoPlayers(
  db: Database,
  userId: string,
  playerIds: readonly string[],
  formerPlayerIds: readonly string[],
): Promise<void> {
  const coPlayers = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', playerIds))
    .where(isReachableBy(userId))
    .where(
      sql<SqlBool>`(${isAnyOf('id', formerPlayerIds)} or id in (${selectParticipations(userId)}))`,
    )
    .execute();
  if (coPlayers.length < playerIds.length) throw new ApiError('co_player_required');
}
