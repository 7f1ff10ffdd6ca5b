import type { RouteBody } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { PushFailure } from '../../ports.ts';

const MAX_DEVICES_PER_USER = 10;

/** A token belongs to one session, so a device stops receiving messages at sign-out. */
export function registerPushToken(
  context: Context,
  sessionId: string,
  { token, platform }: RouteBody<'PUT /me/push-token'>,
): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    await db
      .deleteFrom('pushTokens')
      .where('sessionId', '=', sessionId)
      .where('token', '<>', token)
      .execute();
    await db
      .insertInto('pushTokens')
      .values({ token, platform, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ platform, sessionId }))
      .execute();
  });
}

/** Has the newest devices of each user who has any, and is empty without a push service. */
export async function getPushTokensByUserId(
  { db, clock, pushNotifier }: Context,
  userIds: readonly string[],
): Promise<Map<string, string[]>> {
  if (!pushNotifier) return new Map();
  const rows = await db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['userId', sql<string[]>`array_agg(token order by created_at desc)`.as('tokens')])
    .where(isAnyOf('userId', userIds))
    .where('expiresAt', '>', clock.getTime())
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, tokens }) => [userId, tokens.slice(0, MAX_DEVICES_PER_USER)]));
}

export async function recordDeliveredPushes(
  { db, now }: Transaction,
  tokens: readonly string[],
): Promise<void> {
  await db
    .updateTable('pushTokens')
    .set({ lastResultAt: now, lastErrorCode: null })
    .where(isAnyOf('token', tokens))
    .execute();
}

export async function recordPushFailure(
  { db, now }: Transaction,
  token: string,
  { status, errorCode }: PushFailure,
): Promise<void> {
  const statement =
    status === 'unreachable'
      ? db.deleteFrom('pushTokens').where('token', '=', token)
      : db
          .updateTable('pushTokens')
          .set({ lastResultAt: now, lastErrorCode: errorCode })
          .where('token', '=', token);
  await statement.execute();
}

/**
 * Describes the platform on which pushes to the most accounts have failed since its last delivered
 * one. Each platform has its own credentials, and any account can register tokens that always fail.
 */
export async function findDeviceFailures(db: Database) {
  const { rows } = await sql<{
    consecutiveFailureCount: number;
    lastFailureAt: Date;
    lastFailureReason: string;
  }>`
    select count(distinct user_id) as consecutive_failure_count, max(last_result_at) as last_failure_at,
      format('Pushes to %s failed (%s)', platform, mode() within group (order by last_error_code))
        as last_failure_reason
    from push_tokens
    join sessions on sessions.id = session_id
    left join (
      select platform, max(last_result_at) as delivered_at from push_tokens
      where last_error_code is null group by platform) as deliveries using (platform)
    where last_error_code is not null and last_result_at > coalesce(delivered_at, '-infinity')
    group by platform order by consecutive_failure_count desc limit 1`.execute(db);
  return rows[0];
}
