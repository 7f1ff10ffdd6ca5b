import type { ReviewedCoach } from '@padel/core/contract/coaches.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../../context.ts';
import { containsText } from '../../../database/expressions.ts';
import { type Page, type PageRequest, selectPage } from '../../../database/pagination.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { logUserAction } from '../../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../../adminLog/runAdminTransaction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { cancelCoachLessons } from '../cancelCoachLessons.ts';
import { lockCoach } from '../locks.ts';
import { COACH_APPLICATION, countUpcomingLessons, selectCoaches } from '../queries.ts';
import { selectApplication } from './submitApplication.ts';

/** Each name is both an admin log action and a notification of the `account` category. */
const DECISION_NAMES = {
  certified: 'coachCertified',
  rejected: 'coachRejected',
  revoked: 'coachRevoked',
} as const;

export function listReviewedCoaches(
  { db, clock }: Context,
  name: string,
  page: PageRequest,
): Promise<Page<ReviewedCoach>> {
  const lessonCount = countUpcomingLessons(sql`orders.coach_id = users.id`, clock.getTime());
  const coaches = selectCoaches(db)
    .innerJoin('coachApplications', 'coachApplications.coachId', 'coaches.userId')
    .select(['id', 'displayName', 'photoId', 'phone', 'isCertified'])
    .select([COACH_APPLICATION.as('application'), lessonCount.as('upcomingLessonCount')])
    .where(containsText('displayName', name))
    .orderBy((eb) => eb('status', '=', 'pending'), 'desc')
    .orderBy('submittedAt', 'desc')
    .orderBy('id');
  return selectPage(coaches, page);
}

async function certifyCoach({ db }: Transaction, coachId: string, sports: Sport[]): Promise<void> {
  await db
    .updateTable('coaches')
    .set({ isCertified: true, sports })
    .where('userId', '=', coachId)
    .execute();
  await db
    .deleteFrom('lessonTypes')
    .where('coachId', '=', coachId)
    .where('sport', 'not in', sports)
    .execute();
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
  { status, reviewNote = '' }: RouteBody<'PUT /admin/coaches/:coachId/certification'>,
): Promise<void> {
  const { db, adminId } = transaction;
  await lockCoach(transaction, coachId);
  const application = await selectApplication(db, coachId).executeTakeFirstOrThrow();
  if (application.status === status) return;
  if (status === 'rejected' && application.status !== 'pending')
    throw new ApiError('coach_application_decided');

  await db
    .updateTable('coachApplications')
    .set({ status, reviewNote })
    .where('coachId', '=', coachId)
    .execute();
  if (status === 'certified') await certifyCoach(transaction, coachId, application.sports);
  if (status === 'revoked') await revokeCoach(transaction, coachId, adminId);
  const action = DECISION_NAMES[status];
  await logUserAction(transaction, action, coachId);
  await notifyUsers(transaction, [coachId], {
    type: `account.${action}`,
    params: {},
    path: '/coach',
    actorId: adminId,
  });
}
