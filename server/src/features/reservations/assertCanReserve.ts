import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockUser } from '../users/locks.ts';

/** Returns no row for a manager of the club, who is exempt from both restrictions. */
const selectRestrictions = prepareQuery(
  (db, bind: Bind<{ clubId: string; userId: string; now: Date }>) => {
    const isPlayerAtClub = sql`club_id = ${bind('clubId')} and user_id = ${bind('userId')}`;
    return db
      .selectNoFrom([
        sql<boolean>`exists (select from club_bans where ${isPlayerAtClub})`.as('isBanned'),
        sql<number>`(
        select count(distinct owner_id) from reservations
        where debtor_id = ${bind('userId')} and starts_at > ${bind('now')}
          and (hold_expires_at is null or hold_expires_at > ${bind('now')})
          and (select club_id from courts where id = court_id) = ${bind('clubId')})`.as(
          'unpaidCount',
        ),
      ])
      .where(sql<boolean>`not exists (select from club_managers where ${isPlayerAtClub})`);
  },
);

/**
 * Applies the club's ban list and, if the new reservation `isUnpaid`, its limit on unpaid future
 * bookings, lessons and tournaments. The caller has locked the user, which serializes the count.
 */
export async function assertCanReserve(
  { db, now }: Transaction,
  club: Club,
  { userId, isUnpaid }: { userId: string; isUnpaid: boolean },
): Promise<void> {
  const [restrictions] = (await selectRestrictions(db, { clubId: club.id, userId, now })).rows;
  if (!restrictions) return;
  if (restrictions.isBanned) throw new ApiError('banned_from_club');
  if (isUnpaid && restrictions.unpaidCount >= club.maxUnpaidBookings) {
    throw new ApiError('unpaid_limit_reached', { maxUnpaidBookings: club.maxUnpaidBookings });
  }
}

/** Whether a late payment by `userId` may reserve again: not after deletion, suspension or a ban. */
export async function canRestoreReservation(
  transaction: Transaction,
  clubId: string,
  userId: string | null,
): Promise<boolean> {
  if (!userId) return false;
  const { db, now } = transaction;
  const { deletedAt, suspendedAt } = await lockUser(transaction, userId);
  const [restrictions] = (await selectRestrictions(db, { clubId, userId, now })).rows;
  return !deletedAt && !suspendedAt && !restrictions?.isBanned;
}
