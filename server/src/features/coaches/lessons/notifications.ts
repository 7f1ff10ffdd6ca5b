import type { Transaction } from '../../../context.ts';
import { findCustomerId } from '../../bookings/notifyCustomer.ts';
import { notifyAboutEvent, type EventMessage } from '../../clubs/notifyAboutEvent.ts';
import type { LessonRow } from './lessonState.ts';

export async function notifyStudent(
  transaction: Transaction,
  lesson: LessonRow,
  message: EventMessage,
): Promise<void> {
  const studentId = await findCustomerId(transaction.db, lesson);
  const path = `/lessons/${lesson.id}`;
  await notifyAboutEvent(transaction, [studentId], { ...lesson, path }, message);
}

/** Sends nothing about a lesson that never reached the coach. */
export async function notifyCoach(
  transaction: Transaction,
  lesson: LessonRow,
  message: EventMessage,
): Promise<void> {
  if (!lesson.submittedAt) return;
  const path = `/coach/lessons/${lesson.id}`;
  await notifyAboutEvent(transaction, [lesson.coachId], { ...lesson, path }, message);
}

export function announceLesson(transaction: Transaction, lesson: LessonRow): Promise<void> {
  const type = lesson.status === 'requested' ? 'lessons.requested' : 'lessons.booked';
  return notifyCoach(transaction, lesson, { type, actorId: lesson.userId });
}
