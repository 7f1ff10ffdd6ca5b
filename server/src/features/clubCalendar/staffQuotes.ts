import type { Occurrence } from '@padel/core/contract/clubCalendarBookings.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { type Charge, type Ledger, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { planRepricing, type TypedPrices } from '@padel/core/domain/billing/repricing.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import {
  addDays,
  addMinutes,
  createTimeSpan,
  doSpansOverlap,
  getDurationMinutes,
  type TimeSpan,
  toEpochMinute,
} from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import {
  formatTimeSpan,
  formatTimestamp,
  getUtcOffsetMinutes,
  resolveInstant,
} from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { findCustomerPrice } from '../availability/quoteCourtTime.ts';
import { type Club, getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { getCustomerDiscount } from '../customers/discounts.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { getClubBookingRow } from './bookingRows.ts';

export type CourtSpan = TimeSpan & Readonly<{ courtId: string }>;

/** Staff may book the past, closed time and any date ahead, but only an open court, on the grid. */
export function assertStaffCanBook(club: Club, { courtId, startsAt }: CourtSpan): void {
  if (getCourt(club, courtId).isArchived)
    throw new ApiError('booking_court_archived', { field: 'courtId' });
  const wallMinute = toEpochMinute(startsAt) + getUtcOffsetMinutes(startsAt, club.timeZone);
  if (wallMinute % GRID_STEP_MINUTES !== 0)
    throw createValidationError('startsAt', `must be on the ${GRID_STEP_MINUTES}-minute grid`);
}

/** Returns the charges for giving `booking` the span `target`, or `undefined` if its added time has no price. */
export function planBookingCharges(
  club: Club,
  booking: CourtSpan & Ledger & { discountPercent: number },
  target: CourtSpan,
  typedPrices?: TypedPrices,
): Charge[] | undefined {
  const describeSpan = (span: CourtSpan, discountPercent = 0) => ({
    durationMinutes: getDurationMinutes(span),
    findListPrice: (start: number, end: number) =>
      findCustomerPrice(
        club,
        span.courtId,
        createTimeSpan(addMinutes(span.startsAt, start), end - start),
        discountPercent,
      ),
  });
  const targetSpan = describeSpan(target, booking.discountPercent);
  return planRepricing(booking, describeSpan(booking), targetSpan, typedPrices);
}

async function findMovedPrice(
  db: Database,
  club: Club,
  bookingId: string,
  target: CourtSpan,
): Promise<number | undefined> {
  const booking = await getClubBookingRow(db, club.id, bookingId);
  const charges = planBookingCharges(
    club,
    { ...booking, ...(await getLedger(db, bookingId)) },
    target,
  );
  return charges && booking.priceTetri + sumAmounts(charges);
}

/** Repeats `first` weekly at the same wall time, with each week's price and conflict. */
export async function listOccurrences(
  db: Database,
  club: Club,
  {
    first,
    weekCount,
    discountPercent,
    movedBookingId,
  }: { first: CourtSpan; weekCount: number; discountPercent: number; movedBookingId?: string },
  now: Date,
) {
  const { courtId } = first;
  const firstDate = getBusinessDate(club, first.startsAt);
  const startMinute = getBusinessMinute(firstDate, formatTimestamp(first.startsAt, club.timeZone));
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) => {
    const date = addDays(firstDate, 7 * weekIndex);
    const startsAt =
      weekIndex === 0 ? first.startsAt : resolveInstant(date, startMinute, club.timeZone);
    const span = { courtId, ...createTimeSpan(startsAt, getDurationMinutes(first)) };
    return { date, span, priceTetri: findCustomerPrice(club, courtId, span, discountPercent) };
  });
  const seriesSpan = { startsAt: first.startsAt, endsAt: (weeks.at(-1)?.span ?? first).endsAt };
  const reservations = await listReservations(db, [courtId], seriesSpan, now);
  const hasPricedWeek = weeks.some(({ priceTetri }) => priceTetri !== undefined);

  function findConflict({ span, priceTetri }: (typeof weeks)[number]): Occurrence['conflict'] {
    const isTaken = reservations.some(
      (reservation) => reservation.ownerId !== movedBookingId && doSpansOverlap(reservation, span),
    );
    if (isTaken) return 'taken';
    return hasPricedWeek && priceTetri === undefined ? 'closed' : null;
  }
  return weeks.map((week) => ({ ...week, conflict: findConflict(week) }));
}

export async function getStaffQuote(
  { db, clock }: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/booking-quote'>,
): Promise<{ occurrences: Occurrence[] }> {
  const club = await getClub(db, clubId);
  const startsAt = resolveInstant(query.date, query.startMinute, club.timeZone);
  const first = {
    courtId: getCourt(club, query.courtId).id,
    ...createTimeSpan(startsAt, query.durationMinutes),
  };
  const { movedBookingId, customerId } = query;
  const discountPercent = customerId ? await getCustomerDiscount(db, clubId, customerId) : 0;
  const movedPriceTetri = movedBookingId
    ? await findMovedPrice(db, club, movedBookingId, first)
    : undefined;
  const occurrences = await listOccurrences(
    db,
    club,
    { ...query, first, discountPercent },
    clock.getTime(),
  );
  return {
    occurrences: occurrences.map(({ date, span, priceTetri, conflict }) => ({
      date,
      ...formatTimeSpan(span, club.timeZone),
      priceTetri: (movedBookingId ? movedPriceTetri : priceTetri) ?? null,
      conflict,
    })),
  };
}
