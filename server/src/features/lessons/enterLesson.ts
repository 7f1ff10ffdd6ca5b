import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import type { ProposedOrder } from '@padel/core/domain/orderLimits.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { resolveCustomer } from '../customers/resolveCustomer.ts';
import { assertCanOrder } from '../orders/admitBooker.ts';
import { announceEnteredOrder } from '../orders/notifyCustomer.ts';
import { findFreeCourt } from './lessonCourts.ts';
import { draftLesson, insertLesson } from './lessonDraft.ts';
import { getTaughtLesson } from './readLessons.ts';
import { reclaimCoachTime } from './reclaimCoachTime.ts';

export function proposeEnteredLesson({ kind }: Club, durationMinutes: number): ProposedOrder {
  return { kind: 'enteredLesson', courtMinutes: kind === 'managed' ? durationMinutes : 0 };
}

/** Books a confirmed cash lesson for a student who arranged it with the coach directly. */
export async function enterLesson(
  context: Context,
  coachId: string,
  request: RouteBody<'POST /me/coach/lessons'>,
  idempotency?: IdempotentRequest,
): Promise<TaughtLesson> {
  const lessonId = await runIdempotentWrite(context, idempotency, async (transaction, id) => {
    const { isCertified } = await lockActingCoach(transaction, coachId);
    if (!isCertified) throw new ApiError('coach_not_certified');
    const { venue, courtOffers, draft } = await draftLesson(transaction, coachId, request);
    await assertCanOrder(transaction, venue.club, {
      userId: coachId,
      ...proposeEnteredLesson(venue.club, getDurationMinutes(draft)),
    });
    const customer = await resolveCustomer(transaction, venue.club.id, request, { coachId });
    if (!(await reclaimCoachTime(transaction, coachId, draft))) throw new ApiError('coach_busy');
    const court = await findFreeCourt(transaction, courtOffers, draft);
    if (!court) throw new ApiError('no_court_for_lesson');

    const coachPriceTetri = request.coachPriceTetri ?? draft.coachPriceTetri;
    const lesson = { ...draft, ...court, id, customer, coachPriceTetri, note: request.note };
    const order = await insertLesson(transaction, venue.club, { createdBy: coachId }, lesson);
    await announceEnteredOrder(transaction, order, customer.phone, {
      type: 'lessons.confirmed',
      actorId: coachId,
    });
  });
  return getTaughtLesson(context, coachId, lessonId);
}
