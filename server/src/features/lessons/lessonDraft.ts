// The steps that a student's booking and a coach's own entry have in common.
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { computeLessonCancellationDeadline } from '@padel/core/domain/lessonSchedule.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { OrderRow, SubmittedState } from '../../orderHandlers.ts';
import { assertBookableStart } from '../availability/quoteCourtTime.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockVenue } from '../coaches/venues.ts';
import { createOrders, type OrderAuthor, type OrderDraft } from '../orders/createOrders.ts';
import { type CourtOffer, listCourtOffers, reserveLessonCourt } from './lessonCourts.ts';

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

  return { venue, courtOffers, draft: { ...lessonType, ...span, lessonTypeId, clubId } };
}

type NewLesson = Awaited<ReturnType<typeof draftLesson>>['draft'] &
  CourtOffer &
  Pick<OrderDraft, 'id' | 'customer'> & { note?: string; state?: SubmittedState };

/** Inserts a lesson with its order and its court's reservation, and returns the order. */
export async function insertLesson(
  transaction: Transaction,
  club: Club,
  author: OrderAuthor,
  { customer, state, courtPriceTetri, coachPriceTetri, ...lesson }: NewLesson,
): Promise<OrderRow> {
  const courtCharge = { kind: 'court', payee: 'club', amountTetri: courtPriceTetri } as const;
  const coachCharge = { kind: 'coaching', payee: 'coach', amountTetri: coachPriceTetri } as const;
  const [order] = await createOrders(transaction, club, author, [
    {
      ...lesson,
      ...state,
      kind: 'lesson',
      customer,
      charges: lesson.courtId ? [courtCharge, coachCharge] : [coachCharge],
      freeCancellationUntil: computeLessonCancellationDeadline(lesson.startsAt, club.timeZone),
    },
  ]);
  if (!order) throw new Error('createOrders must return one order per draft');
  await transaction.db.insertInto('lessons').values(lesson).execute();
  await reserveLessonCourt(transaction, { ...order, courtPriceTetri });
  return order;
}
