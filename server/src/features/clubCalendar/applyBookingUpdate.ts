import type { RouteBody } from '@padel/core/contract/types.ts';
import { type Charge, type Ledger, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { planRepricing, type TypedPrices } from '@padel/core/domain/billing/repricing.ts';
import { computeClubDeadline } from '@padel/core/domain/cancellation.ts';
import {
  addMinutes,
  type CourtSpan,
  createTimeSpan,
  getDurationMinutes,
  toEpochMinute,
} from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { findCustomerPrice } from '../availability/quoteCourtTime.ts';
import { hasSameSpan, hasSameStart } from '../bookings/moveBooking.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import type { ClubBookingRow } from './bookingRows.ts';

// The rules of a change by staff. Nothing here reads or writes the database.

export type BookingUpdate = RouteBody<'PATCH /clubs/:clubId/bookings/:bookingId'>;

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

function applySpan(
  club: Club,
  booking: ClubBookingRow,
  update: BookingUpdate,
  now: Date,
): ClubBookingRow {
  const {
    courtId = booking.courtId,
    startsAt = booking.startsAt,
    durationMinutes = getDurationMinutes(booking),
  } = update;
  const target = { courtId, ...createTimeSpan(startsAt, durationMinutes) };
  if (hasSameSpan(booking, target)) return booking;

  if (!isMovable(booking)) throw new ApiError('booking_in_tournament');
  if (!hasSameStart(booking, target)) {
    assertStaffCanBook(club, target);
    if (getCourt(club, courtId).sport !== getCourt(club, booking.courtId).sport)
      throw new ApiError('booking_sport_mismatch', { field: 'courtId' });
    if (booking.endsAt > now && target.endsAt <= now)
      throw new ApiError('slot_started', { field: 'startsAt' });
  }
  const clubDeadline = computeClubDeadline(startsAt, club);
  return {
    ...booking,
    ...target,
    isNoShow: booking.isNoShow && startsAt <= now,
    freeCancellationUntil:
      clubDeadline > booking.freeCancellationUntil ? clubDeadline : booking.freeCancellationUntil,
  };
}

/** Returns the confirmed `booking` as `update` leaves it and the charges to add, or throws the reason that it is refused. */
export function applyBookingUpdate(
  club: Club,
  booking: ClubBookingRow & Ledger,
  update: BookingUpdate,
  now: Date,
) {
  const movedBooking = applySpan(club, booking, update, now);
  const charges = planBookingCharges(club, booking, movedBooking, update);
  if (!charges) throw new ApiError('booking_price_required', { field: 'extensionPriceTetri' });
  const priceTetri = booking.priceTetri + sumAmounts(charges);
  return {
    charges,
    newBooking: { ...movedBooking, priceTetri, note: update.note ?? booking.note },
  };
}
