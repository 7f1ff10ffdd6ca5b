import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';

/**
 * Applies the club's ban list and, if the new reservation `isUnpaid`, its limit on unpaid future
 * bookings, lessons and tournaments. The caller has locked the user, which serializes the count.
 */
export async function assertCanReserve(
  { db, now }: Transaction,
  club: Club,
  { userId, isUnpaid }: { userId: string; isUnpaid: boolean },
): Promise<void> {
  const { isBanned, isManager, unpaidCount } = await db
    .selectNoFrom([
      sql<boolean>`exists (select from club_bans where club_id = ${club.id} and user_id = ${userId})`.as(
        'isBanned',
      ),
      sql<boolean>`exists (select from club_managers where club_id = ${club.id} and user_id = ${userId})`.as(
        'isManager',
      ),
      sql<number>`(
        select count(distinct owner_id) from reservations
        where debtor_id = ${userId} and starts_at > ${now}
          and (select club_id from courts where id = court_id) = ${club.id})`.as('unpaidCount'),
    ])
    .executeTakeFirstOrThrow();
  if (isManager) return;
  if (isBanned) throw new ApiError('banned_from_club');
  if (isUnpaid && unpaidCount >= club.maxUnpaidBookings) {
    throw new ApiError('unpaid_limit_reached', { maxUnpaidBookings: club.maxUnpaidBookings });
  }
}
