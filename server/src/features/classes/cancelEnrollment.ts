import type { Enrollment, TaughtEnrollment } from '@padel/core/contract/classes.ts';
import type { CoachCancellation } from '@padel/core/contract/lessons.ts';
import type { CancellationExpectations } from '@padel/core/contract/orders.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { cancelStudentWeeks } from '../lessons/cancelLesson.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { belongsToUser, lockOrder } from '../orders/orderRows.ts';
import { lockActingUser } from '../users/locks.ts';
import { getOwnEnrollment, getTaughtEnrollment } from './readEnrollments.ts';

export async function cancelOwnEnrollment(
  context: Context,
  userId: string,
  enrollmentId: string,
  expectations: CancellationExpectations,
): Promise<Enrollment> {
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const isOwn = sql<boolean>`kind = 'enrollment' and ${belongsToUser(userId)}`;
    const order = await lockOrder(transaction, enrollmentId, isOwn, 'enrollmentId');
    if (order.status === 'confirmed' && order.startsAt <= transaction.now)
      throw new ApiError('class_started');
    await cancelOrder(transaction, order, { ...expectations, reason: 'player', actorId: userId });
  });
  return getOwnEnrollment(context, userId, enrollmentId);
}

export async function removeStudent(
  context: Context,
  coachId: string,
  id: string,
  request: CoachCancellation,
): Promise<TaughtEnrollment> {
  await runTransaction(context, (transaction) =>
    cancelStudentWeeks(
      transaction,
      { kind: 'enrollment', id, coachId },
      request,
      'lessons.removedFromClasses',
    ),
  );
  return getTaughtEnrollment(context, coachId, id);
}
