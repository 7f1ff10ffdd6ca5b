// The weeks of a lesson or a class that its coach schedules. The quote and the writes share them.
import type { Occurrence } from '@padel/core/contract/series.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import {
  createTimeSpan,
  doSpansOverlap,
  getDurationMinutes,
  getEnclosingSpan,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { findOrderRefusal } from '@padel/core/domain/orderLimits.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context, QueryContext, Transaction } from '../../context.ts';
import { ApiError, assertNoRefusal, createNotFoundError } from '../../http/ApiError.ts';
import { acceptOccurrences, repeatWeekly, toOccurrence } from '../availability/occurrences.ts';
import { type Club, getActiveClub } from '../clubs/clubSnapshots.ts';
import { isTaughtDuring } from '../coaches/queries.ts';
import { listCourtIds } from '../coaches/venues.ts';
import { getBookerStanding } from '../orders/bookerStanding.ts';
import { isInForce } from '../orders/orderRows.ts';
import { listReservationsInSpans } from '../reservations/readReservations.ts';
import { reclaimCoachTime } from './coachTime.ts';
import { listCourtOffers } from './lessonCourts.ts';

type QuoteQuery = RouteQuery<'GET /me/coach/schedule-quote'>;

type CoachingPlan = TimeSpan &
  Pick<QuoteQuery, 'kind' | 'sport'> &
  Readonly<{
    coachId: string;
    weekCount?: number;
    skippedDates?: readonly string[];
    /** An order that is being moved, whose present time counts as free. */
    orderId?: string;
  }>;

/** Gives each week its cheapest free court, or its conflict. `refusal` is about the weeks that remain. */
export async function quoteWeeks(queryContext: QueryContext, club: Club, plan: CoachingPlan) {
  const { db, now } = queryContext;
  const {
    kind,
    coachId,
    orderId,
    sport,
    startsAt,
    endsAt,
    weekCount = 1,
    skippedDates = [],
  } = plan;
  const spans = repeatWeekly(club, { startsAt, endsAt }, weekCount);
  const period = getEnclosingSpan(spans);
  const standing = await getBookerStanding(queryContext, club, { kind, userId: coachId, orderId });
  const reservations = await listReservationsInSpans(db, listCourtIds(club, sport), spans, now);
  const busySpans = await db
    .selectFrom('orders')
    .select(['id as ownerId', 'startsAt', 'endsAt'])
    .where(isTaughtDuring(coachId, period))
    .where(isInForce(now))
    .execute();
  // A class's court is the coach's own order, whereas a lesson's is the student's.
  const discountPercent = kind === 'class' ? standing.discountPercent : 0;

  const weeks = spans.map((span) => {
    const isSimultaneous = (other: TimeSpan & { ownerId: string }) =>
      other.ownerId !== orderId && doSpansOverlap(other, span);
    const takenIds = reservations.filter(isSimultaneous).map(({ courtId }) => courtId);
    const offers = listCourtOffers(club, sport, span);
    const offer = offers.find(({ courtId }) => !courtId || !takenIds.includes(courtId));
    const week = {
      ...span,
      courtId: offer?.courtId ?? null,
      priceTetri: offer && applyDiscount(offer.courtPriceTetri, discountPercent),
    };
    if (offers.length === 0) return { ...week, conflict: 'closed' as const };
    if (busySpans.some(isSimultaneous)) return { ...week, conflict: 'busy' as const };
    return { ...week, conflict: offer ? null : ('taken' as const) };
  });
  const countedWeeks = weeks.filter(
    ({ date, courtId, conflict }) =>
      !conflict && !skippedDates.includes(date) && (kind === 'class' || courtId),
  );
  const totalMinutes = countedWeeks.length * getDurationMinutes(plan);
  return { weeks, refusal: findOrderRefusal(standing, { kind, totalMinutes }) };
}

export async function getScheduleQuote(
  { db, clock }: Context,
  coachId: string,
  query: QuoteQuery,
): Promise<RouteResponse<'GET /me/coach/schedule-quote'>> {
  const { clubId } = await db
    .selectFrom('coachClubs')
    .select('clubId')
    .where((eb) => eb.and({ coachId, clubId: query.clubId, isAccepted: true }))
    .executeTakeFirstOrThrow(() => createNotFoundError('clubId'));
  const club = await getActiveClub(db, clubId);
  const startsAt = resolveInstant(query.date, query.startMinute, club.timeZone);
  const plan = { ...query, ...createTimeSpan(startsAt, query.durationMinutes), coachId };
  const { weeks, refusal } = await quoteWeeks({ db, now: clock.getTime() }, club, plan);
  const { freeCancellationHours, chargesLateCancellations } = club;
  const occurrences = weeks.map((week) => toOccurrence(club, week));
  return { refusal, occurrences, freeCancellationHours, chargesLateCancellations };
}

export function createConflictError(conflict: NonNullable<Occurrence['conflict']>): ApiError {
  if (conflict === 'closed') return new ApiError('slot_not_offered', { field: 'startsAt' });
  return new ApiError(conflict === 'busy' ? 'coach_busy' : 'no_court_for_lesson');
}

/** Returns the weeks to insert for the locked coach and courts, or throws a conflict, a ban or a limit. */
export async function acceptCoachingWeeks(
  transaction: Transaction,
  club: Club,
  plan: CoachingPlan,
) {
  const { weeks, refusal } = await quoteWeeks(transaction, club, plan);
  assertNoRefusal(refusal);
  if (weeks.length === 1 && weeks[0]?.conflict) throw createConflictError(weeks[0].conflict);

  const acceptedWeeks = acceptOccurrences(weeks, plan.skippedDates);
  for (const week of acceptedWeeks)
    if (!(await reclaimCoachTime(transaction, plan.coachId, week)))
      throw new ApiError('coach_busy');
  return acceptedWeeks.map(({ startsAt, endsAt, courtId, priceTetri: courtPriceTetri = 0 }) => ({
    startsAt,
    endsAt,
    courtId,
    courtPriceTetri,
  }));
}
