import type { Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import type { Club } from '../../clubs/clubSnapshots.ts';
import { isClubStaff } from '../../clubs/staff.ts';
import { assertCanReserve } from '../../reservations/assertCanReserve.ts';
import { hasUserBlock } from '../../users/readUsers.ts';

/** An external club has no reservations for `assertCanReserve` to count. */
async function assertExternalUnpaidLimit(
  { db, now }: Transaction,
  { id: clubId, maxUnpaidBookings }: Club,
  userId: string,
): Promise<void> {
  const unpaidLessons = await db
    .selectFrom('lessons')
    .select('id')
    .where((eb) => eb.and({ userId, clubId, paymentMethod: 'cash', isPaidInCash: false }))
    .where('startsAt', '>', now)
    .where((eb) => eb('status', '=', 'confirmed').or('expiresAt', '>', now))
    .execute();
  if (unpaidLessons.length >= maxUnpaidBookings && !(await isClubStaff(db, clubId, userId)))
    throw new ApiError('unpaid_limit_reached', { maxUnpaidBookings });
}

/** Applies the coach's block list, and the club's ban list and unpaid limit, to the locked user. */
export async function assertCanBookLesson(
  transaction: Transaction,
  club: Club,
  { userId, coachId, isUnpaid }: { userId: string; coachId: string; isUnpaid: boolean },
): Promise<void> {
  if (userId === coachId) throw new ApiError('own_lesson');
  if (await hasUserBlock(transaction.db, { blockerId: coachId, blockedId: userId }))
    throw new ApiError('blocked_by_coach');
  await assertCanReserve(transaction, club, { userId, isUnpaid });
  if (isUnpaid && club.kind === 'external')
    await assertExternalUnpaidLimit(transaction, club, userId);
}
