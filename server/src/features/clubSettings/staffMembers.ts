import type { RouteBody } from '@padel/core/contract/types.ts';
import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { setClubStatus } from '../clubs/setClubStatus.ts';
import { findClubRole, listManagerIds } from '../clubs/staff.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { notifyAdminsOfClub } from './applications.ts';

// The caller of each function has called `lockClub`.

function selectPhone(db: Database, userId: string) {
  return db.selectFrom('users').select('phone').where('id', '=', userId);
}

async function isLastManager(db: Database, club: Club, userId: string): Promise<boolean> {
  const managerIds = await listManagerIds(db, club.id);
  return managerIds.length === 1 && managerIds.includes(userId);
}

/** Gives `userId` the `role` at `club`. Returns false if they already have it. */
export async function assignRole(
  { db, now, publishUpdate }: Transaction,
  club: Club,
  userId: string,
  role: ClubRole,
): Promise<boolean> {
  await db
    .deleteFrom('clubInvitations')
    .where('clubId', '=', club.id)
    .where('phone', '=', selectPhone(db, userId))
    .execute();
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('clubStaff')
    .values({ clubId: club.id, userId, role, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['clubId', 'userId'])
        .doUpdateSet({ role })
        .where('clubStaff.role', '<>', role),
    )
    .executeTakeFirst();
  publishUpdate(`user:${userId}`);
  return Boolean(numInsertedOrUpdatedRows);
}

/** A demoted manager's invitations are revoked, since one could make them a manager again. */
export async function changeRole(
  transaction: Transaction,
  club: Club,
  userId: string,
  change: RouteBody<'PATCH /clubs/:clubId/staff/:userId'>,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const role = await findClubRole(db, club.id, userId);
  if (!role) throw createNotFoundError('userId');
  assertUnchanged({ role }, change);
  if (change.role === role) return;
  if (await isLastManager(db, club, userId)) throw new ApiError('last_club_manager');

  await assignRole(transaction, club, userId, change.role);
  const revokedInvitations = await db
    .deleteFrom('clubInvitations')
    .where((eb) => eb.and({ clubId: club.id, inviterId: userId }))
    .returning('phone')
    .execute();
  for (const phone of revokedInvitations.map((invitation) => invitation.phone).toSorted())
    transaction.recordEffect({
      type: 'staffInvitationRevoked',
      params: { phone: formatPhone(phone) },
    });
  await notifyUsers(transaction, [userId], {
    type: `clubs.${change.role}Assigned`,
    club,
    path: `/clubs/${club.id}/console`,
    actorId,
  });
}

/**
 * Deletes a staff member and the invitations that could readmit them. A managed club that loses its
 * last manager is hidden.
 */
export async function deleteStaffMember(
  transaction: Transaction,
  club: Club,
  userId: string,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const wasLastManager = await isLastManager(db, club, userId);
  await db
    .deleteFrom('clubStaff')
    .where((eb) => eb.and({ clubId: club.id, userId }))
    .execute();
  await db
    .deleteFrom('clubInvitations')
    .where('clubId', '=', club.id)
    .where((eb) => eb('inviterId', '=', userId).or('phone', '=', selectPhone(db, userId)))
    .execute();
  transaction.publishUpdate(`user:${userId}`);
  await notifyUsers(transaction, [userId], {
    type: 'clubs.managerRemoved',
    club,
    subject: `/clubs/${club.id}/console`,
    path: '/profile',
    actorId,
  });

  if (club.kind === 'external' || !wasLastManager) return;
  await setClubStatus(transaction, club, { status: 'hidden' });
  transaction.recordEffect({ type: 'clubHidden', params: { clubName: club.name } });
  await notifyAdminsOfClub(transaction, 'clubs.lastManagerRemoved', club, actorId);
}

export async function removeStaffMember(
  transaction: Transaction,
  club: Club,
  userId: string,
  actor: SessionUser,
): Promise<void> {
  const { db } = transaction;
  if (!(await findClubRole(db, club.id, userId))) return;
  const isTakingBookings = club.kind === 'managed' && club.status === 'active';
  if (isTakingBookings && !actor.isAdmin && (await isLastManager(db, club, userId)))
    throw new ApiError('last_club_manager');
  await deleteStaffMember(transaction, club, userId, actor.id);
}
