import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';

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

export async function listPushTokens({ db, clock }: Context, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('userId', '=', userId)
    .where('expiresAt', '>', clock.getTime())
    .execute();
  return rows.map(({ token }) => token);
}

export async function deletePushToken({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('token', '=', token).execute();
}
