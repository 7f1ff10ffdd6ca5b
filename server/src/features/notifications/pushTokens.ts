import type { RouteBody } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';

const MAX_DEVICES_PER_USER = 10;

/** A token belongs to one session, so a device stops receiving messages at sign-out. */
export function registerPushToken(
  context: Context,
  sessionId: string,
  { token, platform }: RouteBody<'PUT /me/push-token'>,
): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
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

export async function deletePushTokens(
  { db }: Transaction,
  tokens: readonly string[],
): Promise<void> {
  await db.deleteFrom('pushTokens').where(isAnyOf('token', tokens)).execute();
}
