import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { createIdempotently, type IdempotentRequest } from '../../../http/idempotency.ts';
import { assertCanReserve } from '../../reservations/assertCanReserve.ts';
import { normalizePhone } from '../../users/phoneNumbers.ts';
import { lockActingCoach } from '../locks.ts';
import { reclaimCoachTime } from './expiry.ts';
import { findFreeCourt } from './lessonCourts.ts';
import { draftLesson, insertLesson } from './lessonDraft.ts';
import { notifyStudent } from './notifications.ts';
import { getTaughtLesson } from './readLessons.ts';

/** Books a confirmed cash lesson for a student who arranged it with the coach directly. */
export async function enterLesson(
  context: Context,
  coachId: string,
  request: RouteBody<'POST /me/coach/lessons'>,
  idempotency?: IdempotentRequest,
): Promise<TaughtLesson> {
  const customerPhone =
    request.customerPhone && normalizePhone(request.customerPhone, 'customerPhone');
  const lessonId = await createIdempotently(context, idempotency, async (transaction, id) => {
    const { isCertified } = await lockActingCoach(transaction, coachId);
    if (!isCertified) throw new ApiError('coach_not_certified');
    const { venue, courtOffers, draft } = await draftLesson(transaction, coachId, request);
    await assertCanReserve(transaction, venue.club, { userId: coachId, isUnpaid: false });
    if (!(await reclaimCoachTime(transaction, coachId, draft))) throw new ApiError('coach_busy');
    const court = await findFreeCourt(transaction, courtOffers, draft);
    if (!court) throw new ApiError('no_court_for_lesson');

    const lesson = await insertLesson(transaction, {
      ...draft,
      ...court,
      id,
      customerName: request.customerName,
      customerPhone,
      note: request.note,
      coachPriceTetri: request.coachPriceTetri ?? draft.coachPriceTetri,
      paymentMethod: 'cash',
      status: 'confirmed',
      submittedAt: transaction.now,
    });
    await notifyStudent(transaction, lesson, { type: 'lessons.confirmed', actorId: coachId });
  });
  return getTaughtLesson(context, coachId, lessonId);
}
