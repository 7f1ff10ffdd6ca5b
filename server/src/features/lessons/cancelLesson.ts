import type { CoachCancellation, Lesson, TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { CancellationExpectations } from '@padel/core/contract/orders.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { belongsToUser } from '../orders/orderRows.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockLessonOrder } from './lessonState.ts';
import { getOwnLesson, getTaughtLesson } from './readLessons.ts';
import { lockCoachWeeks, type ScopedOrder } from './seriesScope.ts';

export async function cancelOwnLesson(
  context: Context,
  userId: string,
  lessonId: string,
  expectations: CancellationExpectations,
): Promise<Lesson> {
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const order = await lockLessonOrder(transaction, lessonId, belongsToUser(userId));
    if (order.status === 'confirmed' && order.startsAt <= transaction.now)
      throw new ApiError('lesson_started');
    await cancelOrder(transaction, order, { ...expectations, reason: 'player', actorId: userId });
  });
  return getOwnLesson(context, userId, lessonId);
}

/** A coach cancels a student's lessons or enrollments. Several weeks get one message, of `seriesType`. */
export async function cancelStudentWeeks(
  transaction: Transaction,
  target: Omit<ScopedOrder, 'scope'>,
  { scope, isCustomerRequest, ...expectations }: CoachCancellation,
  seriesType: 'lessons.seriesCancelled' | 'lessons.removedFromClasses',
): Promise<void> {
  const actorId = target.coachId;
  await lockActingCoach(transaction, actorId);
  const { order, weeks } = await lockCoachWeeks(transaction, { ...target, scope });
  if (weeks.some((week) => deriveOrderStatus(week, transaction.now).status === 'completed'))
    throw new ApiError('lesson_finished');

  const coachReason = order.status === 'requested' ? 'declined' : 'coach';
  const reason = isCustomerRequest ? 'player' : coachReason;
  const isSilent = weeks.length > 1;
  const params = { weekCount: weeks.length, cardReturnTetri: 0, balanceTetri: 0 };
  for (const week of weeks) {
    const request = { ...(week === order && expectations), reason, actorId, isSilent } as const;
    const amounts = await cancelOrder(transaction, week, request);
    params.cardReturnTetri += amounts?.refundTetri ?? 0;
    params.balanceTetri += amounts?.balanceTetri ?? 0;
  }
  if (isSilent && weeks[0])
    await notifyCustomer(transaction, weeks[0], { type: seriesType, actorId, params });
}

export async function cancelTaughtLesson(
  context: Context,
  { coachId, lessonId: id }: { coachId: string; lessonId: string },
  request: CoachCancellation,
): Promise<TaughtLesson> {
  await runTransaction(context, (transaction) =>
    cancelStudentWeeks(
      transaction,
      { kind: 'lesson', id, coachId },
      request,
      'lessons.seriesCancelled',
    ),
  );
  return getTaughtLesson(context, coachId, id);
}
