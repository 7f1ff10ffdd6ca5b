import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { Context, Transaction } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { updateReservations } from '../../reservations/writeReservations.ts';
import { lockActingCoach } from '../locks.ts';
import { cancelAndRefundLesson } from './cancelLesson.ts';
import { extendLessonCourt } from './lessonCourts.ts';
import { deriveLessonStatus, type LessonRow, lockLesson, updateLesson } from './lessonState.ts';
import { notifyStudent } from './notifications.ts';
import { getTaughtLesson } from './readLessons.ts';

type LessonReference = { coachId: string; lessonId: string };

async function changeTaughtLesson(
  context: Context,
  { coachId, lessonId }: LessonReference,
  applyChange: (transaction: Transaction, lesson: LessonRow) => Promise<void>,
): Promise<TaughtLesson> {
  await runTransaction(context, async (transaction) => {
    await lockActingCoach(transaction, coachId);
    const lesson = await lockLesson(transaction, lessonId);
    if (lesson.coachId !== coachId || !lesson.submittedAt) throw createNotFoundError('lessonId');
    await applyChange(transaction, lesson);
  });
  return getTaughtLesson(context, coachId, lessonId);
}

export function acceptLesson(context: Context, reference: LessonReference): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, async (transaction, lesson) => {
    if (lesson.status === 'confirmed') return;
    const isOpen = deriveLessonStatus(lesson, transaction.now).status === 'requested';
    if (!isOpen || !(await extendLessonCourt(transaction, lesson, null)))
      throw new ApiError('lesson_request_closed');
    await updateLesson(transaction, lesson, { status: 'confirmed', expiresAt: null });
    await notifyStudent(transaction, lesson, {
      type: 'lessons.confirmed',
      actorId: lesson.coachId,
    });
  });
}

export function cancelTaughtLesson(
  context: Context,
  reference: LessonReference,
): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, (transaction, lesson) => {
    if (deriveLessonStatus(lesson, transaction.now).status === 'completed')
      throw new ApiError('lesson_finished');
    const reason = lesson.status === 'requested' ? 'declined' : 'coach';
    return cancelAndRefundLesson(transaction, lesson, reason, lesson.coachId);
  });
}

export function recordCashPayment(
  context: Context,
  reference: LessonReference,
  isPaidInCash: boolean,
): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, async (transaction, lesson) => {
    if (lesson.status !== 'confirmed' || lesson.paymentMethod !== 'cash')
      throw new ApiError('lesson_not_payable');
    await updateLesson(transaction, lesson, { isPaidInCash });
    await updateReservations(transaction, lesson.id, {
      debtorId: isPaidInCash ? null : lesson.userId,
    });
  });
}
