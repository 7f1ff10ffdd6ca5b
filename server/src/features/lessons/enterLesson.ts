import { randomUUID } from 'node:crypto';
import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { resolveCustomer } from '../customers/resolveCustomer.ts';
import { announceEnteredOrder } from '../orders/notifyCustomer.ts';
import { announceCoachCourts } from './announceCoachCourts.ts';
import { acceptCoachingWeeks } from './coachingWeeks.ts';
import { draftLesson, insertLesson } from './lessonDraft.ts';
import { getTaughtLesson } from './readLessons.ts';

type EntryRequest = RouteBody<'POST /me/coach/lessons'>;

async function insertWeeks(
  transaction: Transaction,
  firstId: string,
  coachId: string,
  request: EntryRequest,
): Promise<void> {
  const { isCertified } = await lockActingCoach(transaction, coachId);
  if (!isCertified) throw new ApiError('coach_not_certified');
  const { venue, draft } = await draftLesson(transaction, coachId, request);
  const { club } = venue;
  const customer = await resolveCustomer(transaction, club.id, request, { coachId });
  const weeks = await acceptCoachingWeeks(transaction, club, {
    ...request,
    ...draft,
    kind: 'enteredLesson',
  });

  const { note, coachPriceTetri = draft.coachPriceTetri } = request;
  const seriesId = weeks.length > 1 ? firstId : null;
  if (seriesId) await announceCoachCourts(transaction, club, coachId, weeks);
  for (const [weekIndex, week] of weeks.entries()) {
    const id = weekIndex === 0 ? firstId : randomUUID();
    const lesson = { ...draft, ...week, id, seriesId, customer, coachPriceTetri, note };
    const order = await insertLesson(transaction, club, { createdBy: coachId }, lesson);
    if (weekIndex > 0) continue;
    await announceEnteredOrder(transaction, order, customer.phone, {
      type: seriesId ? 'lessons.seriesConfirmed' : 'lessons.confirmed',
      actorId: coachId,
      params: { weekCount: weeks.length },
    });
  }
}

/** Books confirmed cash lessons for a student who arranged them with the coach, and returns the first. */
export async function enterLesson(
  context: Context,
  coachId: string,
  request: EntryRequest,
  idempotency?: IdempotentRequest,
): Promise<TaughtLesson> {
  const lessonId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    insertWeeks(transaction, id, coachId, request),
  );
  return getTaughtLesson(context, coachId, lessonId);
}
