import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import { lockActingUser } from '../users/locks.ts';
import { type Club, getClub } from './clubSnapshots.ts';

/** Returns the ids of the club's staff: those in `role`, or else all. */
export async function listStaffIds(
  db: Database,
  clubId: string,
  role?: ClubRole,
): Promise<string[]> {
  const members = await db
    .selectFrom('clubStaff')
    .select('userId')
    .where((eb) => eb.and({ clubId, role }))
    .execute();
  return members.map(({ userId }) => userId);
}

export function listManagerIds(db: Database, clubId: string): Promise<string[]> {
  return listStaffIds(db, clubId, 'manager');
}

export async function findClubRole(
  db: Database,
  clubId: string,
  userId: string,
): Promise<ClubRole | undefined> {
  const member = await db
    .selectFrom('clubStaff')
    .select('role')
    .where((eb) => eb.and({ clubId, userId }))
    .executeTakeFirst();
  return member?.role;
}

/**
 * Refuses a caller who has lost `clubRole` since the route's access check, and logs `adminAction` for
 * one who acts as an administrator.
 */
export async function confirmStaffAccess(
  transaction: Transaction,
  { userId, isAdmin, clubId, clubRole }: Staff,
  adminAction: AdminAction,
  personId?: string,
): Promise<void> {
  const currentRole = await findClubRole(transaction.db, clubId, userId);
  if (currentRole === 'manager' || currentRole === clubRole) return;
  if (!isAdmin) throw new ApiError('forbidden');
  await logAdminAction(transaction, {
    adminId: userId,
    action: adminAction,
    targetKind: 'club',
    targetId: clubId,
    personId,
  });
}

/** Anyone can apply with a club, so what it stores before its approval is bounded. */
async function assertBelowPendingRowLimit(db: Database, clubId: string): Promise<void> {
  const limit = ACCOUNT_LIMITS.pendingClubRows;
  const rowCount = sql<number>`(select count(*) from orders where club_id = ${clubId})
    + (select count(*) from customers where owner_id = ${clubId})
    + (select count(*) from court_blocks where club_id = ${clubId})`;
  if ((await selectValue(db, rowCount)) >= limit)
    throw new ApiError('pending_club_limit_reached', { limit });
}

/** The first step of every write at the front desk. It also schedules the console's live update. */
export async function beginStaffWrite(transaction: Transaction, staff: Staff): Promise<Club> {
  await lockActingUser(transaction, staff.userId);
  const club = await getClub(transaction.db, staff.clubId);
  await confirmStaffAccess(transaction, staff, 'calendarChanged');
  if (club.status === 'pending') await assertBelowPendingRowLimit(transaction.db, club.id);
  transaction.publishUpdate(`club:${club.id}`);
  return club;
}
