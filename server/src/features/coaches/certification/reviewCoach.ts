import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { logUserAction } from '../../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../../adminLog/runAdminTransaction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { cancelCoachLessons } from '../cancelCoachLessons.ts';
import { lockCoachListing } from '../locks.ts';
import { selectApplicants } from '../queries.ts';

/** Each name is both an admin log action and a notification of the `account` category. */
const DECISION_NAMES = {
  certified: 'coachCertified',
  rejected: 'coachRejected',
  revoked: 'coachRevoked',
} as const;

async function certifyCoach(
  { db, recordEffect }: Transaction,
  coachId: string,
  sports: Sport[],
): Promise<void> {
  await db
    .updateTable('coaches')
    .set({ isCertified: true, sports })
    .where('userId', '=', coachId)
    .execute();
  const { numDeletedRows } = await db
    .deleteFrom('lessonTypes')
    .where('coachId', '=', coachId)
    .where('sport', 'not in', sports)
    .executeTakeFirst();
  if (numDeletedRows) recordEffect({ type: 'lessonTypesRemoved', params: {} });
}

/** Hides the locked coach from players, and cancels and refunds their future lessons. */
export async function revokeCoach(
  transaction: Transaction,
  coachId: string,
  actorId: string,
): Promise<void> {
  await transaction.db
    .updateTable('coaches')
    .set({ isCertified: false })
    .where('userId', '=', coachId)
    .execute();
  await cancelCoachLessons(transaction, { coachId }, actorId);
}

export async function reviewCoach(
  transaction: AdminTransaction,
  coachId: string,
  { status, reviewNote = '', expected }: RouteBody<'PUT /admin/coaches/:coachId/certification'>,
): Promise<void> {
  const { db, adminId } = transaction;
  await lockCoachListing(transaction, coachId);
  const { application, approvedApplication, isCertified } = await selectApplicants(db)
    .where('userId', '=', coachId)
    .executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
  assertUnchanged(
    { applicationId: application.id, status: application.status },
    { status, expected },
  );
  if (application.status === status) return;
  if (status === 'rejected' && application.status !== 'pending')
    throw new ApiError('coach_application_decided');

  const { id } = status === 'revoked' ? (approvedApplication ?? application) : application;
  if (status !== 'rejected')
    await db
      .deleteFrom('coachApplications')
      .where('coachId', '=', coachId)
      .where('id', '<>', id)
      .execute();
  await db
    .updateTable('coachApplications')
    .set({ status, reviewNote, isLatest: true })
    .where('id', '=', id)
    .execute();
  if (status === 'certified') await certifyCoach(transaction, coachId, application.sports);
  if (status === 'revoked') await revokeCoach(transaction, coachId, adminId);
  const action = DECISION_NAMES[status];
  await logUserAction(transaction, action, coachId);
  const isChangeRejected = isCertified && status === 'rejected';
  await notifyUsers(transaction, [coachId], {
    type: isChangeRejected ? 'account.coachChangeRejected' : `account.${action}`,
    params: {},
    path: isChangeRejected ? '/coach?section=profile' : '/coach',
    actorId: adminId,
  });
}
