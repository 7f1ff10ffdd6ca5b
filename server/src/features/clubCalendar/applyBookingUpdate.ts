// The rules of a change by staff. Nothing here reads or writes the database.
import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeClubDeadline } from '@padel/core/domain/cancellation.ts';
import { getCardPaidTetri } from '@padel/core/domain/cardPayments.ts';
import { createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import type { ClubBookingRow } from './bookingRows.ts';
import { assertStaffCanBook, type CourtSpan, findChangedPrice } from './staffQuotes.ts';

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
  const priceTetri = update.priceTetri ?? findChangedPrice(club, booking, target);
  if (priceTetri === undefined)
    throw new ApiError('booking_price_required', { field: 'priceTetri' });
  const clubDeadline = computeClubDeadline(startsAt, club);
  return {
    ...booking,
    ...target,
    priceTetri,
    isNoShow: booking.isNoShow && startsAt <= now,
    freeCancellationUntil:
      clubDeadline > booking.freeCancellationUntil ? clubDeadline : booking.freeCancellationUntil,
  };
}

/** Returns `booking` as `update` leaves it, or throws the reason that the update is refused. */
export function applyBookingUpdate(
  club: Club,
  booking: ClubBookingRow,
  update: BookingUpdate,
  now: Date,
): ClubBookingRow {
  if (booking.status !== 'confirmed') throw new ApiError('booking_not_confirmed');
  for (const field of ['customerName', 'customerPhone'] as const) {
    if (booking.userId && update[field] !== undefined)
      throw createValidationError(field, 'must be absent for a booking made in the app');
  }
  const rescheduled = applySpan(club, booking, update, now);
  const { priceTetri, customerName, customerPhone, note } = { ...rescheduled, ...update };
  const cardPaidTetri = getCardPaidTetri(booking);
  if (priceTetri < cardPaidTetri)
    throw new ApiError('booking_price_below_card_payment', { field: 'priceTetri', cardPaidTetri });
  return {
    ...rescheduled,
    priceTetri,
    customerName,
    customerPhone: update.customerPhone
      ? normalizePhone(update.customerPhone, 'customerPhone')
      : customerPhone,
    note,
  };
}
