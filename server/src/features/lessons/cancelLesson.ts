import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { CancellationExpectations } from '@padel/core/contract/orders.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { belongsToUser } from '../orders/orderRows.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockLessonOrder } from './lessonState.ts';
import { getOwnLesson } from './readLessons.ts';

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
