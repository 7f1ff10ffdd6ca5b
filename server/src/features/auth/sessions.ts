import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { shareReads } from '../../database/shareReads.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';

/** A Telegram session is short, because every launch of the Mini App starts a new one. */
const SESSION_LIFETIME_DAYS = { phone: 180, telegram: 7, access_key: 30 };
const TOKEN_COLUMNS = ['id', 'userId', 'expiresAt'] as const;
const ALGORITHM = 'HS256';

/** Saves only the signature check. Every request still reads the session row. */
const verifiedTokens = new LRUCache<string, { sessionSecret: string; sessionId?: string }>({
  max: 20_000,
});

export async function signSession(
  { config }: Context,
  { id, userId, expiresAt }: { id: string; userId: string; expiresAt: Date },
) {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(id)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.sessionSecret));
  return { token, user: { id: userId } };
}

/** Also ends the oldest sessions of `source` beyond the limit. */
export async function createSession(
  context: Context,
  userId: string,
  source: keyof typeof SESSION_LIFETIME_DAYS = 'phone',
) {
  const createdAt = context.clock.getTime();
  const expiresAt = addMinutes(createdAt, SESSION_LIFETIME_DAYS[source] * MINUTES_PER_DAY);
  const excessSessionIds = context.db
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb.and({ userId, source }))
    .orderBy('createdAt', 'desc')
    .offset(ACCOUNT_LIMITS.sessionsPerSource - 1);
  await context.db.deleteFrom('sessions').where('id', 'in', excessSessionIds).execute();
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, source, createdAt, expiresAt })
    .returning(TOKEN_COLUMNS)
    .executeTakeFirstOrThrow();
  return signSession(context, session);
}

/** Returns a token that names the account to which the session `sessionId` now belongs. */
export async function reissueSession(context: Context, sessionId: string) {
  const session = await context.db
    .selectFrom('sessions')
    .select(TOKEN_COLUMNS)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return signSession(context, session);
}

async function readSessionId(
  { clock, config: { sessionSecret } }: Context,
  token: string,
): Promise<string | undefined> {
  const cachedToken = verifiedTokens.get(token);
  if (cachedToken?.sessionSecret === sessionSecret) return cachedToken.sessionId;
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

type SessionRequest = Readonly<{ token: string; clubId: string | null }>;
type SessionParams = Record<'sessionIds' | 'clubIds', (string | null | undefined)[]> & {
  now: Date;
};

const selectSessionUsers = prepareQuery((db, bindParameter: ParameterBinder<SessionParams>) => {
  const bindIds = (name: 'sessionIds' | 'clubIds') => sql`${bindParameter(name)}::uuid[]`;
  const requests = sql<{ sessionId: string; clubId: string; requestIndex: number }>`(
    select session_id, club_id, ordinality - 1 as request_index
    from unnest(${bindIds('sessionIds')}, ${bindIds('clubIds')}) with ordinality as ids (session_id, club_id))`;
  return db
    .selectFrom(requests.as('requests'))
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['requestIndex', 'users.id', 'sessionId'])
    .select(['phone', 'language', 'cityId', 'isAdmin', 'suspendedAt'])
    .select((eb) =>
      eb
        .selectFrom('clubStaff')
        .select('role')
        .whereRef('clubStaff.clubId', '=', 'requests.clubId')
        .whereRef('clubStaff.userId', '=', 'users.id')
        .as('clubRole'),
    )
    .where('expiresAt', '>', bindParameter('now'))
    .where('deletedAt', 'is', null);
});

/** A burst of requests takes one connection, and continues in the order of its arrival. */
const readSessions = shareReads(
  async (context: Context, _key: null, requests: readonly SessionRequest[]) => {
    const sessionIds = await Promise.all(
      requests.map(({ token }) => readSessionId(context, token)),
    );
    const params = {
      sessionIds,
      clubIds: requests.map(({ clubId }) => clubId),
      now: context.clock.getTime(),
    };
    const users = sessionIds.some(Boolean)
      ? (await selectSessionUsers(context.db, params)).rows
      : [];
    const userByIndex = new Map(users.map(({ requestIndex, ...user }) => [requestIndex, user]));
    return new Map(
      requests.map((request, index) => [
        request,
        { isTokenValid: sessionIds[index] !== undefined, user: userByIndex.get(index) },
      ]),
    );
  },
);

/** Lets a client that lost the response to `DELETE /me` learn that it succeeded. */
async function createEndedSessionError(db: Database, verifiedToken: string): Promise<ApiError> {
  const deletion = await db
    .selectFrom('accountDeletions')
    .select('userId')
    .where('userId', '=', decodeJwt<{ sub: string }>(verifiedToken).sub)
    .executeTakeFirst();
  return new ApiError('unauthenticated', { isAccountDeleted: deletion !== undefined });
}

/** `clubRole` refers to `clubId`, which saves a console's request one statement. */
export async function authenticateToken(
  context: Context,
  token: string,
  clubId: string | null = null,
): Promise<SessionUser> {
  const request = { token, clubId };
  const { isTokenValid, user } = (await readSessions(context, null, request)).get(request) ?? {};
  if (!isTokenValid) throw new ApiError('unauthenticated');
  if (!user) throw await createEndedSessionError(context.db, token);
  if (user.suspendedAt) throw new ApiError('account_suspended');
  return user;
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
