import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../../context.ts';
import { findCustomerId } from '../../bookings/notifyCustomer.ts';
import { getClub } from '../../clubs/clubSnapshots.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import type { LessonRow } from './lessonState.ts';

/** The translation of `type` can use `clubName`, `startsAt` and `refundTetri`. */
type LessonMessage = { type: NotificationType; actorId?: string | null; refundTetri?: number };

async function buildNotification(
  { db }: Transaction,
  lesson: LessonRow,
  { type, actorId = null, refundTetri = 0 }: LessonMessage,
) {
  const club = await getClub(db, lesson.clubId);
  const startsAt = formatTimestamp(lesson.startsAt, club.timeZone);
  return { type, actorId, params: { clubName: club.name, startsAt, refundTetri } };
}

export async function notifyStudent(
  transaction: Transaction,
  lesson: LessonRow,
  message: LessonMessage,
): Promise<void> {
  await notifyUsers(transaction, [await findCustomerId(transaction.db, lesson)], {
    ...(await buildNotification(transaction, lesson, message)),
    path: `/lessons/${lesson.id}`,
  });
}

/** Sends nothing about a lesson that never reached the coach. */
export async function notifyCoach(
  transaction: Transaction,
  lesson: LessonRow,
  message: LessonMessage,
): Promise<void> {
  if (!lesson.submittedAt) return;
  await notifyUsers(transaction, [lesson.coachId], {
    ...(await buildNotification(transaction, lesson, message)),
    path: `/coach/lessons/${lesson.id}`,
  });
}

export function announceLesson(transaction: Transaction, lesson: LessonRow): Promise<void> {
  const type = lesson.status === 'requested' ? 'lessons.requested' : 'lessons.booked';
  return notifyCoach(transaction, lesson, { type, actorId: lesson.userId });
}
