import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockUser } from '../users/locks.ts';

const selectRestrictions = prepareQuery(
  (db, bind: Bind<{ clubId: string; userId: string; now: Date }>) => {
    const isPlayerAtClub = sql`club_id = ${bind('clubId')} and user_id = ${bind('userId')}`;
    const unpaidCount = sql<number>`(
      select count(distinct owner_id) from reservations
      where debtor_id = ${bind('userId')} and starts_at > ${bind('now')}
        and (hold_expires_at is null or hold_expires_at > ${bind('now')})
        and (select club_id from courts where id = court_id) = ${bind('clubId')})`;
    const hasUnpaidCheckout = sql<boolean>`exists (
      select from payments where user_id = ${bind('userId')} and status <> 'paid')`;
    return db.selectNoFrom([
      sql<boolean>`exists (select from club_staff where ${isPlayerAtClub})`.as('isExempt'),
      sql<boolean>`exists (select from club_bans where ${isPlayerAtClub})`.as('isBanned'),
      unpaidCount.as('unpaidCount'),
      hasUnpaidCheckout.as('mayHaveCardHold'),
    ]);
  },
);

async function getRestrictions({ db, now }: Transaction, clubId: string, userId: string) {
  const [restrictions] = (await selectRestrictions(db, { clubId, userId, now })).rows;
  if (!restrictions) throw new Error('selectRestrictions must return one row');
  return restrictions;
}

/**
 * Applies the club's ban list and, if the new reservation `isUnpaid`, its limit on unpaid future
 * bookings, lessons and tournaments. The club's managers are exempt. The caller has locked the user,
 * which serializes the count. The result saves most cash bookings the search for holds to replace.
 */
export async function assertCanReserve(
  transaction: Transaction,
  { id: clubId, maxUnpaidBookings }: Club,
  { userId, isUnpaid }: { userId: string; isUnpaid: boolean },
): Promise<{ mayHaveCardHold: boolean }> {
  const restrictions = await getRestrictions(transaction, clubId, userId);
  if (restrictions.isExempt) return restrictions;
  if (restrictions.isBanned) throw new ApiError('banned_from_club');
  if (isUnpaid && restrictions.unpaidCount >= maxUnpaidBookings)
    throw new ApiError('unpaid_limit_reached', { maxUnpaidBookings });
  return restrictions;
}

/** Whether a late payment by `userId` may reserve again: not after deletion, suspension or a ban. */
export async function canRestoreReservation(
  transaction: Transaction,
  clubId: string,
  userId: string | null,
): Promise<boolean> {
  if (!userId) return false;
  const { deletedAt, suspendedAt } = await lockUser(transaction, userId);
  const { isExempt, isBanned } = await getRestrictions(transaction, clubId, userId);
  return !deletedAt && !suspendedAt && (isExempt || !isBanned);
}
