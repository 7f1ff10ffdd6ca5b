import type { VerifiablePlayer } from '@padel/core/contract/coachViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { containsText } from '../../../database/expressions.ts';
import { type Page, type PageRequest, selectPage } from '../../../database/pagination.ts';
import type { Database } from '../../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../../http/idempotency.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { lockRatings, writeRating } from '../../ratings/ratingStore.ts';
import { assertWithinDailyLimit } from '../../users/dailyLimits.ts';
import { type Coach, getCoach, lockActingCoach } from '../locks.ts';

/** A coach's students are those of this many latest lessons. */
const RECENT_LESSON_COUNT = 200;

function assertCanVerify({ isCertified, sports }: Coach, sport: Sport): void {
  if (!isCertified) throw new ApiError('coach_not_certified');
  if (!sports.includes(sport)) throw new ApiError('sport_not_taught', { field: 'sport' });
}

function selectActiveUsers(db: Database) {
  return db.selectFrom('users').where('deletedAt', 'is', null).where('suspendedAt', 'is', null);
}

/** Lists the coach's own students first. */
export async function searchVerifiablePlayers(
  db: Database,
  coachId: string,
  { text: name, sport }: RouteBody<'POST /me/coach/player-searches'>,
  page: PageRequest,
): Promise<Page<VerifiablePlayer>> {
  assertCanVerify(await getCoach(db, coachId), sport);
  const isStudent = sql<boolean>`users.id = any(array(
    select booker_id from orders
    where coach_id = ${coachId} and status = 'confirmed' and booker_id is not null
    order by starts_at desc limit ${sql.lit(RECENT_LESSON_COUNT)}))`;
  const players = selectActiveUsers(db)
    .leftJoin('ratings', (join) =>
      join.onRef('ratings.userId', '=', 'users.id').on('sport', '=', sport),
    )
    .select(['id', 'displayName', 'photoId', 'ratingMilli', isStudent.as('isStudent')])
    .select(sql<boolean>`is_verified is true`.as('isVerified'))
    .where('id', '<>', coachId)
    .where(name ? containsText('displayName', name) : isStudent)
    .orderBy('isStudent', 'desc')
    .orderBy('displayName')
    .orderBy('id');
  return selectPage(players, page);
}

/** Returns the id of the new verification. */
export function verifyPlayer(
  context: Context,
  coachId: string,
  { playerId, sport, ratingMilli }: RouteBody<'POST /verifications'>,
  idempotency?: IdempotentRequest,
): Promise<string> {
  return runIdempotentWrite(context, idempotency, async (transaction, id) => {
    const { db, now } = transaction;
    assertCanVerify(await lockActingCoach(transaction, coachId), sport);
    if (playerId === coachId) throw new ApiError('self_verification', { field: 'playerId' });
    const { phone } = await selectActiveUsers(db)
      .select('phone')
      .where('id', '=', playerId)
      .executeTakeFirstOrThrow(() => createNotFoundError('playerId'));
    if (!phone) throw new ApiError('player_phone_required', { field: 'playerId' });
    await assertWithinDailyLimit(
      transaction,
      'verificationsPerDay',
      'verifications',
      sql`coach_id = ${coachId}`,
    );

    const [previousRating] = await lockRatings(transaction, [playerId], sport);
    await writeRating(
      transaction,
      { userId: playerId, sport, ratingMilli, isVerified: true },
      { reason: 'verification', actorId: coachId },
    );
    await db
      .insertInto('verifications')
      .values({
        id,
        coachId,
        playerId,
        sport,
        beforeMilli: previousRating?.ratingMilli,
        afterMilli: ratingMilli,
        wasVerified: previousRating?.isVerified ?? false,
        createdAt: now,
      })
      .execute();
    await notifyUsers(transaction, [playerId], {
      type: 'account.levelVerified',
      params: { ratingMilli },
      path: '/profile',
      actorId: coachId,
    });
  });
}
