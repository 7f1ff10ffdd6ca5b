import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';

const SESSION_LIFETIME_MINUTES = 180 * MINUTES_PER_DAY;
const ALGORITHM = 'HS256';

/** Saves only the signature check. Every request still reads the session row. */
const verifiedTokens = new LRUCache<string, { sessionSecret: string; sessionId?: string }>({
  max: 20_000,
});

export async function createSession({ db, clock, config }: Context, userId: string) {
  const createdAt = clock.getTime();
  const expiresAt = addMinutes(createdAt, SESSION_LIFETIME_MINUTES);
  const session = await db
    .insertInto('sessions')
    .values({ userId, createdAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(session.id)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.sessionSecret));
  return { token, user: { id: userId } };
}

async function readSessionId(
  { clock, config: { sessionSecret } }: Context,
  token: string,
): Promise<string | undefined> {
  const cached = verifiedTokens.get(token);
  if (cached?.sessionSecret === sessionSecret) return cached.sessionId;
  try {
    const { payload } = await jwtVerify(token, Buffer.from(sessionSecret), {
      algorithms: [ALGORITHM],
      currentDate: clock.getTime(),
    });
    verifiedTokens.set(token, { sessionSecret, sessionId: payload.jti });
    return payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function authenticateToken(context: Context, token: string): Promise<SessionUser> {
  const sessionId = await readSessionId(context, token);
  if (!sessionId) throw new ApiError('unauthenticated');
  const user = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'sessions.id as sessionId',
      'phone',
      'language',
      'cityId',
      'isAdmin',
      'suspendedAt',
    ])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', context.clock.getTime())
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw new ApiError('unauthenticated');
  if (user.suspendedAt) throw new ApiError('account_suspended');
  return user;
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
