import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { type CourtSpan, createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimeSpan, resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context, QueryContext } from '../../context.ts';
import { listCourtOccurrences, repeatWeekly, toOccurrence } from '../availability/occurrences.ts';
import { type Club, getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { getCustomerDiscount } from '../customers/discounts.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { planBookingCharges } from './applyBookingUpdate.ts';
import { getClubBookingRow } from './bookingRows.ts';
import { listWeeksInScope } from './seriesWeeks.ts';
import { listWeekTargets } from './weekTargets.ts';

type QuoteQuery = RouteQuery<'GET /clubs/:clubId/booking-quote'>;

/** Returns the weeks in `scope` as they would follow the booking to `target`, each with its new total. */
async function quoteMove(
  queryContext: QueryContext,
  club: Club,
  { bookingId, scope, extensionPriceTetri }: QuoteQuery & { bookingId: string },
  target: CourtSpan,
) {
  const booking = await getClubBookingRow(queryContext.db, club.id, bookingId);
  const targets = listWeekTargets(
    club,
    booking,
    await listWeeksInScope(queryContext, booking, scope),
    {
      ...target,
      durationMinutes: getDurationMinutes(target),
    },
  );
  const occurrences = [];
  for (const { week, ...occurrence } of await listCourtOccurrences(queryContext, club, targets)) {
    const ledger = await getLedger(queryContext.db, week.id);
    const charges = planBookingCharges(club, { ...week, ...ledger }, occurrence, {
      extensionPriceTetri,
    });
    occurrences.push({
      ...occurrence,
      priceTetri: charges && week.priceTetri + sumAmounts(charges),
    });
  }
  return occurrences;
}

export async function getStaffQuote(
  { db, clock }: Context,
  clubId: string,
  query: QuoteQuery,
): Promise<RouteResponse<'GET /clubs/:clubId/booking-quote'>> {
  const queryContext = { db, now: clock.getTime() };
  const club = await getClub(db, clubId);
  const startsAt = resolveInstant(query.date, query.startMinute, club.timeZone);
  const first = {
    courtId: getCourt(club, query.courtId).id,
    ...createTimeSpan(startsAt, query.durationMinutes),
  };
  const { movedBookingId: bookingId, weekCount, customerId } = query;
  const discountPercent = customerId ? await getCustomerDiscount(db, clubId, customerId) : 0;
  const occurrences = bookingId
    ? await quoteMove(queryContext, club, { ...query, bookingId }, first)
    : await listCourtOccurrences(
        queryContext,
        club,
        repeatWeekly(club, first, weekCount),
        discountPercent,
      );
  return {
    ...formatTimeSpan(first, club.timeZone),
    occurrences: occurrences.map((occurrence) => toOccurrence(club, occurrence)),
  };
}
