import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { computeClubDeadline } from '@padel/core/domain/cancellation.ts';
import {
  addDays,
  countDaysBetween,
  createTimeSpan,
  getDurationMinutes,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import {
  computeDeadlineAfterMove,
  computeMinimumCheckTime,
} from '@padel/core/domain/lessonSchedule.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, assertNoRefusal, createNotFoundError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { createConflictError, quoteWeeks } from '../lessons/coachingWeeks.ts';
import { reclaimCoachTime, releaseCoachTime, reserveCoachTime } from '../lessons/coachTime.ts';
import { getFeeTerms } from '../orders/cancelOrder.ts';
import { buildMoveEvent, countSpanChanges, logOrderEvent } from '../orders/orderEvents.ts';
import { lockOrders, updateOrder } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';
import { type ClassReference, lockOwnClasses } from './changeClass.ts';
import { assertClassOpen, type ClassRow, getClassRow } from './classRows.ts';
import { lockClassVenue } from './createClass.ts';
import { getClassDetails } from './getClassDetails.ts';
import { markClassChanged } from './markClassChanged.ts';
import { announceClassMoves, type MovedEnrollment } from './notifications.ts';
import { hasSeatIn, reclaimSeats } from './seats.ts';

type MoveRequest = RouteBody<'POST /classes/:classId/moves'>;
type Target = TimeSpan & { courtId: string | null; priceTetri?: number };

/** A move must not avoid the fee that a cancellation of the court would cost. */
async function assertMovable({ db, now }: Transaction, classRow: ClassRow): Promise<void> {
  assertClassOpen(classRow, now);
  const ledger = await getLedger(db, classRow.id);
  if (previewCancellation(ledger, getFeeTerms(classRow, 'player', now)).feeTetri > 0)
    throw new ApiError('class_move_deadline_passed');
  const limit = ACCOUNT_LIMITS.movesPerBooking;
  if ((await countSpanChanges(db, classRow.id)) >= limit)
    throw new ApiError('class_move_limit_reached', { limit });
}

/** Moves the order of a class with its court and its coach. The court gets the price of `target`. */
async function moveClassOrder(
  transaction: Transaction,
  club: Club,
  classRow: ClassRow,
  target: Target,
): Promise<void> {
  const { db, now } = transaction;
  const { id, coachId } = classRow;
  const { startsAt, endsAt, courtId, priceTetri = 0 } = target;
  if (!(await reclaimCoachTime(transaction, coachId, target, id))) throw new ApiError('coach_busy');
  await releaseCoachTime(transaction, classRow);
  await reserveCoachTime(transaction, coachId, { id, startsAt, endsAt });
  await replaceReservations(transaction, id, coachId, () =>
    courtId ? { courtId, startsAt, endsAt } : undefined,
  );
  const freeCancellationUntil = computeClubDeadline(startsAt, club);
  await updateOrder(transaction, classRow, { startsAt, endsAt, freeCancellationUntil });
  const minimumCheckAt = computeMinimumCheckTime(startsAt, club.timeZone, now);
  await db
    .updateTable('classes')
    .set({ courtId, minimumCheckAt, isReminded: false })
    .where('id', '=', id)
    .execute();
  markClassChanged(transaction, classRow);
  logOrderEvent(transaction, classRow, coachId, buildMoveEvent(club, classRow, target));

  const previousPriceTetri = computeBalance(await getLedger(db, id)).priceTetri;
  const amountTetri = priceTetri - previousPriceTetri;
  if (amountTetri !== 0) {
    const charge = { kind: 'adjustment', payee: 'club', amountTetri } as const;
    await addCharges(transaction, classRow, [charge], coachId);
  }
  const effectType = amountTetri === 0 ? 'classMoved' : 'classMovedAndRepriced';
  const newStartsAt = formatTimestamp(startsAt, club.timeZone);
  const params = { newStartsAt, priceTetri, previousPriceTetri };
  await recordSubjectEffect(transaction, classRow, effectType, params);
}

async function moveEnrollments(
  transaction: Transaction,
  { timeZone }: Club,
  classRow: ClassRow,
  { startsAt, endsAt }: TimeSpan,
): Promise<MovedEnrollment[]> {
  await reclaimSeats(transaction, classRow);
  const enrollments = await lockOrders(transaction, hasSeatIn(classRow.id));
  const freeCancellationUntil = computeDeadlineAfterMove(startsAt, timeZone, transaction.now);
  const change = { startsAt, endsAt, freeCancellationUntil };
  for (const enrollment of enrollments) await updateOrder(transaction, enrollment, change);
  const previousStartsAt = formatTimestamp(classRow.startsAt, timeZone);
  return enrollments.map((enrollment) => ({ ...enrollment, ...change, previousStartsAt }));
}

async function moveWeeks(
  transaction: Transaction,
  reference: ClassReference,
  request: MoveRequest,
): Promise<void> {
  const { coachId, classId } = reference;
  // A class's coach, club and sport never change, so they are read before its lock.
  const terms = await getClassRow(transaction, classId);
  if (terms.coachId !== coachId) throw createNotFoundError('classId');
  const { timeZone } = await getClub(transaction.db, terms.clubId);
  const resolveStart = (date: string) => resolveInstant(date, request.startMinute, timeZone);
  const club = await lockClassVenue(transaction, coachId, {
    ...terms,
    startsAt: resolveStart(request.date),
  });
  const weeks = await lockOwnClasses(transaction, reference, request.scope);

  const classRow = await getClassRow(transaction, classId);
  for (const week of [classRow, ...weeks.filter(({ id }) => id !== classId)])
    await assertMovable(transaction, week);
  const date = getBusinessDate(club, classRow.startsAt);
  const startMinute = getBusinessMinute(date, formatTimestamp(classRow.startsAt, timeZone));
  assertUnchanged({ date, startMinute }, request);

  const dayCount = countDaysBetween(date, request.date);
  const enrollments = [];
  // A week can move into the time that its neighbour has just left.
  for (const week of dayCount >= 7 ? weeks.toReversed() : weeks) {
    const startsAt = resolveStart(addDays(getBusinessDate(club, week.startsAt), dayCount));
    if (startsAt.getTime() === week.startsAt.getTime()) continue;
    const span = createTimeSpan(startsAt, getDurationMinutes(week));
    const plan = { ...span, kind: 'class', sport: week.sport, coachId, orderId: week.id } as const;
    const {
      weeks: [target],
      refusal,
    } = await quoteWeeks(transaction, club, plan);
    assertNoRefusal(refusal);
    if (target?.conflict === null) {
      await moveClassOrder(transaction, club, week, target);
      enrollments.push(...(await moveEnrollments(transaction, club, week, target)));
    } else if (target && week.id === classId) throw createConflictError(target.conflict);
    else await recordSubjectEffect(transaction, week, 'classNotMoved');
  }
  await announceClassMoves(transaction, enrollments);
}

export async function moveClass(
  context: Context,
  reference: ClassReference,
  request: MoveRequest,
  idempotency?: IdempotentRequest,
): Promise<ClassDetails> {
  await runIdempotentWrite(context, idempotency, (transaction) =>
    moveWeeks(transaction, reference, request),
  );
  return getClassDetails(context, reference.coachId, reference.classId);
}
