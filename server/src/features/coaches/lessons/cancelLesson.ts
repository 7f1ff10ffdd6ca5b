import type { Lesson, LessonCancellationReason } from '@padel/core/contract/lessons.ts';
import { isRestorable } from '@padel/core/domain/cancellation.ts';
import { isLessonCancellationFree } from '@padel/core/domain/lessons.ts';
import type { Context, Transaction } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { type Customer, isOwnBooking } from '../../bookings/readBookings.ts';
import { refundPayment } from '../../payments/refunds.ts';
import { releaseReservations } from '../../reservations/writeReservations.ts';
import { lockActingUser } from '../../users/locks.ts';
import { type LessonRow, lockLesson, selectLessonsForUpdate, updateLesson } from './lessonState.ts';
import { notifyCoach, notifyStudent } from './notifications.ts';
import { getOwnLesson } from './readLessons.ts';

/** Cancels the locked `lesson` and frees its court. The caller decides on refund and notification. */
export async function markLessonCancelled(
  transaction: Transaction,
  lesson: LessonRow,
  cancellationReason: LessonCancellationReason,
  actorId: string | null,
): Promise<void> {
  await updateLesson(transaction, lesson, {
    status: 'cancelled',
    expiresAt: null,
    cancellationReason,
  });
  await releaseReservations(transaction, lesson.id, actorId);
}

/** Cancels the locked `lesson` under the student's rules: a late cancellation keeps the payment. */
export async function cancelLessonByStudent(
  transaction: Transaction,
  lesson: LessonRow,
  userId: string,
): Promise<void> {
  await markLessonCancelled(transaction, lesson, 'player', userId);
  if (isLessonCancellationFree(lesson, transaction.now))
    await refundPayment(transaction, lesson.id);
  await notifyCoach(transaction, lesson, { type: 'lessons.cancelledByStudent', actorId: userId });
}

/** Cancels the locked `lesson`, always refunds, and notifies. A cancelled lesson is left unchanged. */
export async function cancelAndRefundLesson(
  transaction: Transaction,
  lesson: LessonRow,
  reason: 'coach' | 'declined' | 'club' | 'coach_unavailable' | 'request_expired',
  actorId: string | null,
): Promise<void> {
  if (lesson.status === 'cancelled') return;
  await markLessonCancelled(transaction, lesson, reason, actorId);
  const refundTetri = await refundPayment(transaction, lesson.id);
  const type =
    reason === 'declined' || reason === 'request_expired'
      ? 'lessons.notAccepted'
      : 'lessons.cancelled';
  await notifyStudent(transaction, lesson, {
    type: refundTetri > 0 ? `${type}WithRefund` : type,
    actorId,
    params: { refundTetri },
  });
  if (reason === 'club') await notifyCoach(transaction, lesson, { type, actorId });
}

/** Cancels and refunds the future lessons of a locked coach: all of them, or those at `clubId`. */
export async function cancelCoachLessons(
  transaction: Transaction,
  { coachId, clubId }: { coachId: string; clubId?: string },
  actorId: string,
): Promise<void> {
  const lessons = await selectLessonsForUpdate(transaction)
    .where((eb) => eb.and({ coachId, clubId }))
    .where('startsAt', '>', transaction.now)
    .execute();
  for (const lesson of lessons)
    await cancelAndRefundLesson(transaction, lesson, 'coach_unavailable', actorId);
}

export async function cancelOwnLesson(
  context: Context,
  student: Customer,
  lessonId: string,
  { isRefundExpected }: { isRefundExpected?: boolean },
): Promise<Lesson> {
  await runTransaction(context, async (transaction) => {
    const { now } = transaction;
    await lockActingUser(transaction, student.id);
    const lesson = await lockLesson(transaction, lessonId);
    if (!isOwnBooking(lesson, student)) throw createNotFoundError('lessonId');
    // Cancelling a lapsed hold is recorded, so that a late payment does not restore the lesson.
    if (lesson.status === 'cancelled' && !isRestorable(lesson)) return;
    if (lesson.status === 'confirmed' && lesson.startsAt <= now)
      throw new ApiError('lesson_started');
    if (isRefundExpected && !isLessonCancellationFree(lesson, now))
      throw new ApiError('free_cancellation_ended');
    await cancelLessonByStudent(transaction, lesson, student.id);
  });
  return getOwnLesson(context, student, lessonId);
}
