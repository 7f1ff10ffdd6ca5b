import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';

/**
 * Locks the match schedules of `userIds`, and returns those who sit in another match during `span`.
 * A seat gets a time only under this lock, because writers in two matches can deadlock on the
 * exclusion constraint alone. The lock is advisory, since user rows precede the match in the order.
 */
export async function lockSchedules(
  { db }: Transaction,
  userIds: readonly string[],
  { matchId, span }: { matchId: string; span: TimeSpan },
): Promise<{ busyUserIds: (string | null)[] }> {
  await sql`select pg_advisory_xact_lock(hashtextextended(user_id, 0))
    from unnest(${userIds.toSorted()}::text[]) as user_id`.execute(db);
  const seats = await db
    .selectFrom('matchSeats')
    .select('userId')
    .where(isAnyOf('userId', userIds))
    .where('matchId', '<>', matchId)
    .where(
      sql<SqlBool>`match_status in ('open', 'full')
        and tstzrange(starts_at, ends_at) && tstzrange(${span.startsAt}, ${span.endsAt})`,
    )
    .execute();
  return { busyUserIds: seats.map(({ userId }) => userId) };
}
