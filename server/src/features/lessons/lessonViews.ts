import type { Lesson, TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { selectChargeSum, selectReceivedSum } from '../ledger/readLedger.ts';
import {
  CUSTOMER_COLUMNS,
  selectOrderStates,
  STUDENT,
  toOrderState,
} from '../orders/orderState.ts';
import { selectUserSummary } from '../users/readUsers.ts';

export function selectLessons(db: Database) {
  return selectOrderStates(db)
    .innerJoin('lessons', 'lessons.id', 'orders.id')
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select(['revision', 'lessonTypeId', 'lessons.kind as lessonKind', 'sport', 'courtId'])
    .select(['extraStudentCount', 'seriesId', 'lessons.note', ...CUSTOMER_COLUMNS])
    .select([
      selectChargeSum(['coaching']).as('coachPriceTetri'),
      selectReceivedSum('coach').as('coachReceivedTetri'),
      selectUserSummary('lessons.coachId').as('coach'),
      STUDENT.as('student'),
    ]);
}

export type LessonQuery = ReturnType<typeof selectLessons>;
export type LessonViewRow = InferResult<LessonQuery>[number] & { club: Club };

export function toLesson(row: LessonViewRow, now: Date): Lesson {
  const { club, coach, lessonTypeId, sport, extraStudentCount, seriesId, coachPriceTetri } = row;
  const { holdExpiresAt, ...state } = toOrderState(row, club, now);
  return {
    ...state,
    club,
    coach,
    lessonTypeId,
    sport,
    extraStudentCount,
    seriesId,
    coachPriceTetri,
    kind: row.lessonKind,
    court: row.courtId ? getCourt(club, row.courtId) : null,
    courtPriceTetri: row.priceTetri - coachPriceTetri,
    isPaidInCash: row.coachReceivedTetri > 0,
    expiresAt: holdExpiresAt,
  };
}

export function toTaughtLesson(row: LessonViewRow, now: Date): TaughtLesson {
  return { ...toLesson(row, now), student: row.student, note: row.note };
}
