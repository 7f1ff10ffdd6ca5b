import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';

/** Precedes giving a seat or an entry of `userIds` a time. The lock is advisory, since user rows come first in the lock order. */
export async function lockPlayerSchedules(
  { db }: Transaction,
  userIds: readonly string[],
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(user_id, 0))
    from unnest(${userIds.toSorted()}::text[]) as user_id`.execute(db);
}
