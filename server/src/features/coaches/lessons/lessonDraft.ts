// The steps that a student's booking and a coach's own entry have in common.
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { computeLessonCancellationDeadline } from '@padel/core/domain/lessonSchedule.ts';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../../context.ts';
import type { Database, Tables } from '../../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { assertBookableStart } from '../../availability/quoteCourtTime.ts';
import { listCourtOffers, reserveLessonCourt } from './lessonCourts.ts';
import { LESSON_COLUMNS, type LessonRow } from './lessonState.ts';
import { lockVenue } from './venues.ts';

type SlotChoice = { lessonTypeId: string; clubId: string; startsAt: Date };

export function getLessonType(db: Database, filter: { id: string; coachId?: string }) {
  return db
    .selectFrom('lessonTypes')
    .select(['coachId', 'sport', 'kind', 'durationMinutes', 'priceTetri as coachPriceTetri'])
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow(() => createNotFoundError('lessonTypeId'));
}

/** Locks the courts for a lesson of the locked coach, and throws unless the club offers its time. */
export async function draftLesson(
  transaction: Transaction,
  coachId: string,
  { lessonTypeId, clubId, startsAt }: SlotChoice,
) {
  const { db, now } = transaction;
  const { durationMinutes, ...lessonType } = await getLessonType(db, { id: lessonTypeId, coachId });
  const venue = await lockVenue(transaction, { ...lessonType, clubId });
  if (!venue) throw createNotFoundError('clubId');
  assertBookableStart(venue.club, startsAt, now);
  const span = createTimeSpan(startsAt, durationMinutes);
  const courtOffers = listCourtOffers(venue.club, lessonType.sport, span);
  if (courtOffers.length === 0) throw new ApiError('slot_not_offered', { field: 'startsAt' });

  const freeCancellationUntil = computeLessonCancellationDeadline(startsAt, venue.club.timeZone);
  return {
    venue,
    courtOffers,
    draft: { ...lessonType, ...span, lessonTypeId, clubId, freeCancellationUntil, createdAt: now },
  };
}

export async function insertLesson(
  transaction: Transaction,
  values: Insertable<Tables['lessons']>,
): Promise<LessonRow> {
  const lesson = await transaction.db
    .insertInto('lessons')
    .values(values)
    .returning(LESSON_COLUMNS)
    .executeTakeFirstOrThrow();
  await reserveLessonCourt(transaction, lesson);
  return lesson;
}
