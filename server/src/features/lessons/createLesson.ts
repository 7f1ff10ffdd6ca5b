import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { createHoldFilter } from '@padel/core/domain/cancellation.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { lockCoach } from '../coaches/locks.ts';
import { isWithinWorkingHours } from '../coaches/venues.ts';
import { recordOverlaps } from '../commitments/recordOverlaps.ts';
import { admitBooker } from '../orders/admitBooker.ts';
import { openCheckout, requirePaymentProvider } from '../payments/checkout.ts';
import { lockActingUser } from '../users/locks.ts';
import { hasPlayerBlock } from '../users/readUsers.ts';
import { reclaimCoachTime } from './coachTime.ts';
import { findFreeCourt, listCourtOffers } from './lessonCourts.ts';
import { draftLesson, getLessonType, insertLesson } from './lessonDraft.ts';
import { getSubmittedState } from './lessonState.ts';
import { announceLesson } from './notifications.ts';
import { getOwnLesson } from './readLessons.ts';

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
  const { venue, draft } = await draftLesson(transaction, coachId, request);
  const courtOffers = listCourtOffers(venue.club, draft.sport, draft);
  if (courtOffers.length === 0) throw new ApiError('slot_not_offered', { field: 'startsAt' });
  if (!isWithinWorkingHours(venue, draft))
    throw new ApiError('lesson_not_offered', { field: 'startsAt' });
  const paymentMethod = amountTetri === 0 ? 'cash' : request.paymentMethod;
  if (userId === coachId) throw new ApiError('own_lesson');
  if (await hasPlayerBlock(transaction.db, { blockerId: coachId, blockedId: userId }))
    throw new ApiError('blocked_by_coach');

  // This ends the user's own hold first, so that it occupies neither the coach nor a court.
  const customer = await admitBooker(transaction, venue.club, {
    userId,
    kind: 'lesson',
    owner: venue.club.kind === 'managed' ? { clubId: venue.club.id } : { coachId },
    paymentMethod,
    durationMinutes: getDurationMinutes(draft),
    isReplaced: createHoldFilter(paymentMethod, [draft]),
  });
  const court =
    (await reclaimCoachTime(transaction, coachId, draft)) &&
    (await findFreeCourt(transaction, courtOffers, draft, amountTetri - draft.coachPriceTetri));
  if (!court) throw new ApiError('slot_taken');
  const priceTetri = draft.coachPriceTetri + court.courtPriceTetri;
  if (priceTetri !== amountTetri) throw new ApiError('price_changed', { priceTetri });

  const state = getSubmittedState(coach, startsAt, transaction.now);
  const lesson = { ...draft, ...court, id, customer, state };
  const order = await insertLesson(
    transaction,
    venue.club,
    { bookerId: userId, paymentMethod },
    lesson,
  );
  await recordOverlaps(transaction, userId, { ...order, kind: 'lesson' });
  await announceLesson(transaction, order);
}

export async function createLesson(
  context: Context,
  user: SessionUser,
  request: LessonRequest,
  idempotency?: IdempotentRequest,
): Promise<Lesson> {
  const isCard = request.paymentMethod === 'card';
  if (isCard) requirePaymentProvider(context);
  const lessonId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    bookLesson(transaction, id, user.id, request),
  );
  if (isCard) await openCheckout(context, lessonId, user.language);
  return getOwnLesson(context, user.id, lessonId);
}
