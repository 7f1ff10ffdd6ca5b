import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { signSession } from '../auth/sessions.ts';

/** Short, because every launch of the Mini App starts a new session. */
const SESSION_LIFETIME_MINUTES = 7 * MINUTES_PER_DAY;

export async function createTelegramSession(
  context: Context,
  { db, now }: Transaction,
  userId: string,
) {
  const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
  const session = await db
    .insertInto('sessions')
    .values({ userId, source: 'telegram', createdAt: now, expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();
  return signSession(context, session);
}

/** Returns a token that names the account to which the session `sessionId` now belongs. */
export async function reissueSession(context: Context, sessionId: string) {
  const session = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return signSession(context, session);
}
