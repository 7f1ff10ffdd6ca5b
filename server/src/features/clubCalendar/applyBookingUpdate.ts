import type { RouteBody } from '@padel/core/contract/types.ts';
import { type Ledger, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { computeClubDeadline } from '@padel/core/domain/cancellation.ts';
import { createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import type { ClubBookingRow } from './bookingRows.ts';
import { assertStaffCanBook, type CourtSpan, planBookingCharges } from './staffQuotes.ts';

// The rules of a change by staff. Nothing here reads or writes the database.

export type BookingUpdate = RouteBody<'PATCH /clubs/:clubId/bookings/:bookingId'>;

export function hasSameStart(first: CourtSpan, second: CourtSpan): boolean {
  return first.courtId === second.courtId && first.startsAt.getTime() === second.startsAt.getTime();
}

export function hasSameSpan(first: CourtSpan, second: CourtSpan): boolean {
  return hasSameStart(first, second) && first.endsAt.getTime() === second.endsAt.getTime();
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

/** Returns `booking` as `update` leaves it and the charges to add, or throws the reason that it is refused. */
export function applyBookingUpdate(
  club: Club,
  booking: ClubBookingRow & Ledger,
  update: BookingUpdate,
  now: Date,
) {
  if (booking.status !== 'confirmed') throw new ApiError('booking_not_confirmed');
  const movedBooking = applySpan(club, booking, update, now);
  const charges = planBookingCharges(club, booking, movedBooking, update);
  if (!charges) throw new ApiError('booking_price_required', { field: 'extensionPriceTetri' });
  const priceTetri = booking.priceTetri + sumAmounts(charges);
  return {
    charges,
    newBooking: { ...movedBooking, priceTetri, note: update.note ?? booking.note },
  };
}
