import {
  isHoldReplaced,
  isRestorable,
  RESTORABLE_REASONS,
} from '@padel/core/domain/cancellation.ts';
import type { Transaction } from '../../../context.ts';
import type { DomainEvents } from '../../../events.ts';
import { refundPayment } from '../../payments/refunds.ts';
import { canRestoreReservation } from '../../reservations/assertCanReserve.ts';
import { lockCoach } from '../locks.ts';
import { markLessonCancelled } from './cancelLesson.ts';
import { reclaimCoachTime } from './expiry.ts';
import {
  type CourtOffer,
  extendLessonCourt,
  findFreeCourt,
  listCourtOffers,
  reserveLessonCourt,
} from './lessonCourts.ts';
import {
  deriveLessonStatus,
  getSubmittedState,
  type LessonRow,
  lockLesson,
  selectLessonsForUpdate,
  updateLesson,
} from './lessonState.ts';
import { announceLesson, notifyStudent } from './notifications.ts';
import { isWithinWorkingHours, lockVenue, type Venue } from './venues.ts';

/** Lapsed holds are included, so that a late payment does not restore them. */
export async function replaceLessonHolds(
  transaction: Transaction,
  { userId, slot }: DomainEvents['holdsSuperseded'],
): Promise<void> {
  const holds = await selectLessonsForUpdate(transaction)
    .where('userId', '=', userId)
    .where((eb) =>
      eb('status', '=', 'held').or(
        eb('cancellationReason', 'in', RESTORABLE_REASONS).and('startsAt', '>', transaction.now),
      ),
    )
    .execute();
  for (const hold of holds) {
    const isLapsed = deriveLessonStatus(hold, transaction.now).status === 'cancelled';
    if (isHoldReplaced({ ...hold, isLapsed }, slot))
      await markLessonCancelled(transaction, hold, 'hold_replaced', userId);
  }
}

export async function releaseFailedLessonHold(
  transaction: Transaction,
  lessonId: string,
): Promise<void> {
  const lesson = await lockLesson(transaction, lessonId);
  if (lesson.status === 'held')
    await markLessonCancelled(transaction, lesson, 'payment_failed', null);
}

/** Returns a court for a lesson whose hold has lapsed, if its student could book that time now. */
async function findCourtAfterLapse(
  transaction: Transaction,
  venue: Venue,
  lesson: LessonRow,
): Promise<CourtOffer | undefined> {
  if (lesson.startsAt <= transaction.now || !isWithinWorkingHours(venue, lesson)) return undefined;
  if (!(await canRestoreReservation(transaction, lesson.clubId, lesson.userId))) return undefined;
  if (!(await reclaimCoachTime(transaction, lesson.coachId, lesson))) return undefined;
  const offers = listCourtOffers(venue.club, lesson.sport, lesson);
  return findFreeCourt(transaction, offers, lesson, lesson.courtPriceTetri);
}

/** Ends a captured payment as either a lesson that reaches its coach, or a refund. */
export async function submitPaidLesson(transaction: Transaction, lessonId: string): Promise<void> {
  const { db, now } = transaction;
  // These columns never change, so they are still current after the locks.
  const ids = await db
    .selectFrom('lessons')
    .select(['coachId', 'clubId', 'sport'])
    .where('id', '=', lessonId)
    .executeTakeFirstOrThrow();
  const coach = await lockCoach(transaction, ids.coachId);
  const venue = await lockVenue(transaction, ids);
  const lesson = await lockLesson(transaction, lessonId);
  const state = getSubmittedState(coach, lesson.startsAt, now);

  const isHeld = deriveLessonStatus(lesson, now).status === 'held';
  if (isHeld && (await extendLessonCourt(transaction, lesson, state.expiresAt))) {
    await updateLesson(transaction, lesson, state);
    return announceLesson(transaction, { ...lesson, ...state });
  }

  if (lesson.status === 'held')
    await markLessonCancelled(transaction, lesson, 'hold_expired', null);
  const canRestore = coach.isBookable && (lesson.status === 'held' || isRestorable(lesson));
  const court = canRestore && venue && (await findCourtAfterLapse(transaction, venue, lesson));
  if (!court) {
    const refundTetri = await refundPayment(transaction, lessonId);
    return notifyStudent(transaction, lesson, {
      type: 'bookings.latePaymentRefunded',
      params: { refundTetri },
    });
  }
  const change = { ...state, courtId: court.courtId, cancellationReason: null };
  const restored = { ...lesson, ...change };
  await updateLesson(transaction, lesson, change);
  await reserveLessonCourt(transaction, restored);
  await notifyStudent(transaction, restored, { type: 'lessons.latePaymentReceived' });
  return announceLesson(transaction, restored);
}
