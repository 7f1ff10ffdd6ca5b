import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { computeRequestExpiry } from '@padel/core/domain/lessons.ts';
import { type RawBuilder, sql, type SqlBool, type Updateable } from 'kysely';
import type { Transaction } from '../../../context.ts';
import type { Tables } from '../../../database/schema.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import type { Coach } from '../locks.ts';

export const LESSON_COLUMNS = [
  'lessons.id',
  'lessons.coachId',
  'lessons.sport',
  'lessons.clubId',
  'lessons.courtId',
  'lessons.userId',
  'lessons.customerPhone',
  'lessons.startsAt',
  'lessons.endsAt',
  'lessons.courtPriceTetri',
  'lessons.paymentMethod',
  'lessons.status',
  'lessons.expiresAt',
  'lessons.freeCancellationUntil',
  'lessons.cancellationReason',
  'lessons.submittedAt',
] as const;

/** Returns a query that locks its lessons in id order. */
export function selectLessonsForUpdate({ db }: Transaction) {
  return db.selectFrom('lessons').select(LESSON_COLUMNS).orderBy('id').forNoKeyUpdate();
}

export function lockLesson(transaction: Transaction, lessonId: string) {
  return selectLessonsForUpdate(transaction)
    .where('id', '=', lessonId)
    .executeTakeFirstOrThrow(() => createNotFoundError('lessonId'));
}

export type LessonRow = Awaited<ReturnType<typeof lockLesson>>;

/** Changes the locked `lesson`, and makes the screens of its student, coach and club refetch. */
export async function updateLesson(
  transaction: Transaction,
  { id, userId, coachId, clubId }: LessonRow,
  change: Updateable<Tables['lessons']>,
): Promise<void> {
  await transaction.db.updateTable('lessons').set(change).where('id', '=', id).execute();
  if (userId) transaction.publishUpdate(`user:${userId}`);
  transaction.publishUpdate(`user:${coachId}`);
  transaction.publishUpdate(`club:${clubId}`);
}

/** Applies the clock to the stored status, so that no reader waits for a periodic job. */
export function deriveLessonStatus(
  { status, cancellationReason, expiresAt, endsAt }: LessonRow,
  now: Date,
): Pick<Lesson, 'status' | 'cancellationReason'> {
  if (expiresAt && expiresAt <= now) {
    const reason = status === 'held' ? 'hold_expired' : 'request_expired';
    return { status: 'cancelled', cancellationReason: reason };
  }
  return {
    status: status === 'confirmed' && endsAt <= now ? 'completed' : status,
    cancellationReason,
  };
}

/** Returns the state in which a cash lesson, or one paid by card, reaches `coach`. */
export function getSubmittedState(coach: Coach, startsAt: Date, now: Date) {
  return coach.isAutoAccepting
    ? ({ status: 'confirmed', expiresAt: null, submittedAt: now } as const)
    : ({
        status: 'requested',
        expiresAt: computeRequestExpiry(now, startsAt),
        submittedAt: now,
      } as const);
}

/** Matches the lessons of any status that overlap the span. */
export function isOverlapping({ startsAt, endsAt }: TimeSpan): RawBuilder<SqlBool> {
  // The first condition follows from the 2-hour limit on a lesson, and bounds the index scan.
  return sql`starts_at > ${startsAt}::timestamptz - interval '2 hours'
    and starts_at < ${endsAt} and ends_at > ${startsAt}`;
}
