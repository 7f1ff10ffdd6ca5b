import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context, Transaction } from '../../../context.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import { createIdempotently, type IdempotentRequest } from '../../../http/idempotency.ts';
import { openCheckout, requirePaymentProvider, startCardPayment } from '../../payments/checkout.ts';
import { lockActingUser } from '../../users/locks.ts';
import { lockCoach } from '../locks.ts';
import { assertCanBookLesson } from './assertCanBookLesson.ts';
import { reclaimCoachTime } from './expiry.ts';
import { findFreeCourt } from './lessonCourts.ts';
import { draftLesson, getLessonType, insertLesson } from './lessonDraft.ts';
import { getSubmittedState } from './lessonState.ts';
import { announceLesson } from './notifications.ts';
import { getOwnLesson } from './readLessons.ts';
import { isWithinWorkingHours } from './venues.ts';

type LessonRequest = RouteBody<'POST /lessons'>;

async function bookLesson(
  transaction: Transaction,
  id: string,
  userId: string,
  request: LessonRequest,
): Promise<void> {
  const { startsAt, expectedPriceTetri: amountTetri } = request;
  const { coachId } = await getLessonType(transaction.db, { id: request.lessonTypeId });
  await lockActingUser(transaction, userId);
  const coach = await lockCoach(transaction, coachId);
  if (!coach.isBookable) throw createNotFoundError('lessonTypeId');
  const { venue, courtOffers, draft } = await draftLesson(transaction, coachId, request);
  if (!isWithinWorkingHours(venue, draft))
    throw new ApiError('lesson_not_offered', { field: 'startsAt' });
  const paymentMethod = amountTetri === 0 ? 'cash' : request.paymentMethod;
  const isUnpaid = paymentMethod === 'cash';
  await assertCanBookLesson(transaction, venue.club, { userId, coachId, isUnpaid });

  // The user's own hold ends first, so that it occupies neither the coach nor a court.
  if (isUnpaid) await transaction.emitEvent('holdsSuperseded', { userId, slot: draft });
  const holdExpiresAt = isUnpaid
    ? null
    : await startCardPayment(transaction, {
        userId,
        purpose: 'lesson',
        subjectId: id,
        amountTetri,
      });
  const court =
    (await reclaimCoachTime(transaction, coachId, draft)) &&
    (await findFreeCourt(transaction, courtOffers, draft, amountTetri - draft.coachPriceTetri));
  if (!court) throw new ApiError('slot_taken');
  const priceTetri = draft.coachPriceTetri + court.courtPriceTetri;
  if (priceTetri !== amountTetri) throw new ApiError('price_changed', { priceTetri });

  const state = holdExpiresAt
    ? { status: 'held' as const, expiresAt: holdExpiresAt }
    : getSubmittedState(coach, startsAt, transaction.now);
  const lesson = await insertLesson(transaction, {
    ...draft,
    ...court,
    ...state,
    id,
    userId,
    paymentMethod,
  });
  await announceLesson(transaction, lesson);
}

export async function createLesson(
  context: Context,
  user: SessionUser,
  request: LessonRequest,
  idempotency?: IdempotentRequest,
): Promise<Lesson> {
  const isCard = request.paymentMethod === 'card';
  if (isCard) requirePaymentProvider(context);
  const lessonId = await createIdempotently(context, idempotency, (transaction, id) =>
    bookLesson(transaction, id, user.id, request),
  );
  if (isCard) await openCheckout(context, lessonId, user.language);
  return getOwnLesson(context, user, lessonId);
}
