import type { Lesson, TaughtLesson } from '@padel/core/contract/lessons.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { InferResult } from 'kysely';
import type { Database } from '../../../database/schema.ts';
import { getCourt, type Club } from '../../clubs/clubSnapshots.ts';
import { selectPayment } from '../../payments/paymentView.ts';
import { selectUserSummary } from '../../users/readUsers.ts';
import { deriveLessonStatus, LESSON_COLUMNS } from './lessonState.ts';

export function selectLessons(db: Database) {
  return db
    .selectFrom('lessons')
    .innerJoin('clubs', 'clubs.id', 'lessons.clubId')
    .leftJoin('users as student', 'student.id', 'lessons.userId')
    .select(LESSON_COLUMNS)
    .select(['revision', 'lessonTypeId', 'lessons.kind', 'coachPriceTetri', 'isPaidInCash', 'note'])
    .select('deskPaidTetri')
    .select(({ fn }) => [
      fn.coalesce('customerName', 'student.displayName').as('studentName'),
      fn.coalesce('customerPhone', 'student.phone').as('studentPhone'),
      selectUserSummary('lessons.coachId').as('coach'),
      selectPayment('lessons.id').as('payment'),
    ]);
}

export type LessonQuery = ReturnType<typeof selectLessons>;
export type LessonViewRow = InferResult<LessonQuery>[number] & { club: Club };

export function toLesson(row: LessonViewRow, now: Date): Lesson {
  const { club, payment, expiresAt } = row;
  const state = deriveLessonStatus(row, now);
  const isCancelled = state.status === 'cancelled';
  const priceTetri = row.coachPriceTetri + row.courtPriceTetri;
  const isDue = !isCancelled && row.paymentMethod === 'cash' && !row.isPaidInCash;
  return {
    ...row,
    ...state,
    court: row.courtId ? getCourt(club, row.courtId) : null,
    ...formatTimeSpan(row, club.timeZone),
    priceTetri,
    dueTetri: isDue ? priceTetri - row.deskPaidTetri : 0,
    payment: payment && {
      ...payment,
      checkoutUrl: state.status === 'held' ? payment.checkoutUrl : null,
    },
    expiresAt: expiresAt && !isCancelled ? formatTimestamp(expiresAt, club.timeZone) : null,
    freeCancellationUntil: formatTimestamp(row.freeCancellationUntil, club.timeZone),
  };
}

export function toTaughtLesson(row: LessonViewRow, now: Date): TaughtLesson {
  const student = { id: row.userId, displayName: row.studentName, phone: row.studentPhone };
  return { ...toLesson(row, now), student, note: row.note };
}
