import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { listManagerIds } from '../clubs/staff.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { notifyAdminsOfClub } from './applications.ts';

function selectPhone(db: Database, userId: string) {
  return db.selectFrom('users').select('phone').where('id', '=', userId);
}

/** Returns false if `userId` already manages `club`. The caller has called `lockClub`. */
export async function addManager(
  { db, now }: Transaction,
  club: Club,
  userId: string,
): Promise<boolean> {
  await db
    .deleteFrom('clubInvitations')
    .where('clubId', '=', club.id)
    .where('phone', '=', selectPhone(db, userId))
    .execute();
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('clubStaff')
    .values({ clubId: club.id, userId, role: 'manager', createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

/**
 * Deletes a manager and the invitations that could readmit them. A managed club that loses its last
 * manager is hidden. The caller has called `lockClub`.
 */
export async function deleteManager(
  transaction: Transaction,
  club: Club,
  userId: string,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  await db
    .deleteFrom('clubStaff')
    .where((eb) => eb.and({ clubId: club.id, userId }))
    .execute();
  await db
    .deleteFrom('clubInvitations')
    .where('clubId', '=', club.id)
    .where((eb) => eb('inviterId', '=', userId).or('phone', '=', selectPhone(db, userId)))
    .execute();
  await notifyUsers(transaction, [userId], {
    type: 'clubs.managerRemoved',
    club,
    path: '/profile',
    actorId,
  });

  if (club.kind === 'external' || (await listManagerIds(db, club.id)).length > 0) return;
  await db.updateTable('clubs').set({ status: 'hidden' }).where('id', '=', club.id).execute();
  await notifyAdminsOfClub(transaction, 'clubs.lastManagerRemoved', club, actorId);
}

export async function removeManager(
  transaction: Transaction,
  club: Club,
  userId: string,
  actor: SessionUser,
): Promise<void> {
  const managerIds = await listManagerIds(transaction.db, club.id);
  if (!managerIds.includes(userId)) return;
  const isTakingBookings = club.kind === 'managed' && club.status === 'active';
  if (managerIds.length === 1 && isTakingBookings && !actor.isAdmin)
    throw new ApiError('last_club_manager');
  await deleteManager(transaction, club, userId, actor.id);
}
