// The steps that a student's booking and a coach's own entry have in common.
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { computeCoachPrice } from '@padel/core/domain/lessons.ts';
import { computeLessonCancellationDeadline } from '@padel/core/domain/lessonSchedule.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import type { OrderRow, SubmittedState } from '../../orderHandlers.ts';
import { assertBookableStart } from '../availability/quoteCourtTime.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockVenue } from '../coaches/venues.ts';
import { createOrder, type OrderAuthor, type OrderDraft } from '../orders/createOrders.ts';
import { reserveCoachTime } from './coachTime.ts';
import { type CourtOffer, reserveLessonCourt } from './lessonCourts.ts';

type SlotChoice = {
  lessonTypeId: string;
  clubId: string;
  startsAt: Date;
  extraStudentCount?: number;
};

export function getLessonType(db: Database, filter: { id: string; coachId?: string }) {
  return db
    .selectFrom('lessonTypes')
    .select(['coachId', 'sport', 'kind', 'durationMinutes', 'priceTetri', 'extraStudentPriceTetri'])
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow(() => createNotFoundError('lessonTypeId'));
}

/** Locks the courts for a lesson of the locked coach, and throws unless its start can be booked. */
export async function draftLesson(
  transaction: Transaction,
  coachId: string,
  { lessonTypeId, clubId, startsAt, extraStudentCount = 0 }: SlotChoice,
) {
  const { db, now } = transaction;
  const lessonType = await getLessonType(db, { id: lessonTypeId, coachId });
  const { kind, sport, durationMinutes } = lessonType;
  if (extraStudentCount > 0 && lessonType.extraStudentPriceTetri === null)
    throw createValidationError(
      'extraStudentCount',
      'must be 0 unless the lesson type has an extraStudentPriceTetri',
    );
  const venue = await lockVenue(transaction, { coachId, clubId, sport });
  if (!venue) throw createNotFoundError('clubId');
  assertBookableStart(venue.club, startsAt, now);

  const coachPriceTetri = computeCoachPrice(lessonType, extraStudentCount);
  const terms = { coachId, clubId, lessonTypeId, kind, sport, extraStudentCount, coachPriceTetri };
  return { venue, draft: { ...terms, ...createTimeSpan(startsAt, durationMinutes) } };
}

type NewLesson = Awaited<ReturnType<typeof draftLesson>>['draft'] &
  CourtOffer &
  Pick<OrderDraft, 'id' | 'customer'> & {
    note?: string;
    seriesId?: string | null;
    state?: SubmittedState;
  };

/** Inserts a lesson with its order and its court's reservation, and returns the order. */
export async function insertLesson(
  transaction: Transaction,
  club: Club,
  author: OrderAuthor,
  { customer, state, courtPriceTetri, coachPriceTetri, ...lesson }: NewLesson,
): Promise<OrderRow> {
  const courtCharge = { kind: 'court', payee: 'club', amountTetri: courtPriceTetri } as const;
  const coachCharge = { kind: 'coaching', payee: 'coach', amountTetri: coachPriceTetri } as const;
  const order = await createOrder(transaction, club, author, {
    ...lesson,
    ...state,
    kind: 'lesson',
    customer,
    charges: lesson.courtId ? [courtCharge, coachCharge] : [coachCharge],
    freeCancellationUntil: computeLessonCancellationDeadline(lesson.startsAt, club.timeZone),
  });
  await transaction.db.insertInto('lessons').values(lesson).execute();
  await reserveCoachTime(transaction, lesson.coachId, order);
  await reserveLessonCourt(transaction, { ...order, courtPriceTetri });
  return order;
}
