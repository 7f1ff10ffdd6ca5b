import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { cancelAndRefundLesson, markLessonCancelled } from './cancelLesson.ts';
import {
  isOverlapping,
  type LessonRow,
  lockLesson,
  selectLessonsForUpdate,
} from './lessonState.ts';

/** Cancels the locked `lesson` if its hold or request has expired, and returns whether it had. */
async function cancelIfExpired(transaction: Transaction, lesson: LessonRow): Promise<boolean> {
  if (!lesson.expiresAt || lesson.expiresAt > transaction.now) return false;
  if (lesson.status === 'held')
    await markLessonCancelled(transaction, lesson, 'hold_expired', null);
  else await cancelAndRefundLesson(transaction, lesson, 'request_expired', null);
  return true;
}

/**
 * Cancels the locked coach's expired lessons in `span`, which the exclusion constraint would
 * still count, and returns whether the span is then free.
 */
export async function reclaimCoachTime(
  transaction: Transaction,
  coachId: string,
  span: TimeSpan,
): Promise<boolean> {
  const lessons = await selectLessonsForUpdate(transaction)
    .where('coachId', '=', coachId)
    .where('status', '<>', 'cancelled')
    .where(isOverlapping(span))
    .execute();
  for (const lesson of lessons) if (!(await cancelIfExpired(transaction, lesson))) return false;
  return true;
}

export async function expireLessons(context: Context, now: Date): Promise<void> {
  const lessons = await context.db
    .selectFrom('lessons')
    .select('id')
    .where('expiresAt', '<=', now)
    .execute();
  for (const { id } of lessons) {
    await runTransaction(context, async (transaction) =>
      cancelIfExpired(transaction, await lockLesson(transaction, id)),
    );
  }
}
