import type { RouteBody } from '@padel/core/contract/types.ts';
import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { runIdempotentWrite, type IdempotentRequest } from '../../http/idempotency.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { setClubStatus } from '../clubs/setClubStatus.ts';
import { listManagerIds } from '../clubs/staff.ts';
import { insertPendingClub } from '../clubSettings/applications.ts';
import { lockClub } from '../clubSettings/editClub.ts';
import { findMissingSteps } from '../clubSettings/getClubSettings.ts';
import { assignRole } from '../clubSettings/staffMembers.ts';
import { hasUpcomingReservations } from '../clubSettings/upcomingReservations.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockUserByPhone } from './accounts.ts';
import { reserveExternalCourts } from './reserveExternalCourts.ts';

const DECISION_ACTIONS = {
  approved: 'clubApproved',
  rejected: 'clubRejected',
  hidden: 'clubHidden',
} as const;

async function recordClubAction(
  transaction: AdminTransaction,
  action: AdminAction,
  clubId: string,
  personId?: string,
): Promise<void> {
  const { adminId } = transaction;
  await logAdminAction(transaction, {
    adminId,
    action,
    targetKind: 'club',
    targetId: clubId,
    personId,
  });
}

export function addExternalClub(
  context: Context,
  adminId: string,
  club: RouteBody<'POST /admin/clubs'>,
  idempotency?: IdempotentRequest,
): Promise<string> {
  return runIdempotentWrite(context, idempotency, async (transaction, id) => {
    await lockActingUser(transaction, adminId);
    await insertPendingClub(transaction, { ...club, id, kind: 'external' });
    await recordClubAction({ ...transaction, adminId }, 'externalClubAdded', id);
  });
}

export async function updateListing(
  transaction: AdminTransaction,
  clubId: string,
  change: RouteBody<'PATCH /admin/clubs/:clubId'>,
): Promise<void> {
  const { db, now, adminId } = transaction;
  const club = await lockClub(transaction, clubId);
  assertUnchanged(club, change);
  const { status, kind } = { ...club, ...change };
  if (status === club.status && kind === club.kind) return;
  if (status === 'active') {
    const missingSteps = await findMissingSteps(db, { ...club, kind }, now);
    if (missingSteps.length > 0) throw new ApiError('club_setup_incomplete', { missingSteps });
  }
  const isBecomingExternal = kind === 'external' && club.kind === 'managed';
  if (isBecomingExternal && (await hasUpcomingReservations(transaction, club.courts)))
    throw new ApiError('club_has_reservations');
  if (kind === 'managed' && club.kind === 'external')
    await reserveExternalCourts(transaction, club);

  await setClubStatus(transaction, club, { status, kind });
  if (kind !== club.kind) await recordClubAction(transaction, 'clubKindChanged', clubId);
  if (status === club.status) return;
  const isApplication = club.status === 'pending' && club.kind === 'managed';
  const refusal = isApplication ? 'rejected' : 'hidden';
  const decision = status === 'active' ? 'approved' : refusal;
  await recordClubAction(transaction, DECISION_ACTIONS[decision], clubId);
  await notifyUsers(transaction, await listManagerIds(db, clubId), {
    type: `clubs.${decision}`,
    club,
    path: `/clubs/${clubId}/console?section=setup`,
    actorId: adminId,
  });
}

export async function assignManager(
  transaction: AdminTransaction,
  clubId: string,
  phoneText: string,
): Promise<void> {
  const userId = await lockUserByPhone(transaction, phoneText);
  const club = await lockClub(transaction, clubId);
  if (!(await assignRole(transaction, club, userId, 'manager'))) return;
  await recordClubAction(transaction, 'clubManagerAssigned', clubId, userId);
  await notifyUsers(transaction, [userId], {
    type: 'clubs.managerAssigned',
    club,
    path: `/clubs/${clubId}/console`,
    actorId: transaction.adminId,
  });
}
