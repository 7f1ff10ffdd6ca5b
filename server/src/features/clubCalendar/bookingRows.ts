import type { BookingEntry, ClubBooking } from '@padel/core/contract/clubBookings.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import {
  computeAmountDue,
  computeBookingBalance,
  deriveBookingStatus,
} from '../bookings/bookingState.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { selectPayment } from '../payments/paymentView.ts';

/**
 * Selects what a calendar entry adds to a reservation. It joins an account only by `userId`: a typed
 * phone number must not reveal whether it has one.
 */
export function selectBookingDetails(db: Database) {
  return db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .select(['bookings.id', 'status', 'cancellationReason', 'holdExpiresAt', 'endsAt', 'isNoShow'])
    .select(['userId', 'customerName', 'customerPhone', 'note', 'seriesId', 'tournamentId'])
    .select(['users.displayName as accountName', 'users.phone as accountPhone'])
    .select(['priceTetri', 'deskPaidTetri', selectPayment('bookings.id').as('payment')]);
}

export function selectBookingRows(db: Database) {
  return selectBookingDetails(db).select([
    'clubId',
    'courtId',
    'startsAt',
    'paymentMethod',
    'freeCancellationUntil',
  ]);
}

type BookingDetailsRow = InferResult<ReturnType<typeof selectBookingDetails>>[number];
export type ClubBookingRow = InferResult<ReturnType<typeof selectBookingRows>>[number];

export function getBookingRow(
  db: Database,
  clubId: string,
  bookingId: string,
): Promise<ClubBookingRow> {
  return selectBookingRows(db)
    .where('bookings.id', '=', bookingId)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => createNotFoundError('bookingId'));
}

/** Returns the player whose limit of unpaid bookings `booking` counts against. */
export function getDebtorId(booking: ClubBookingRow): string | null {
  return computeAmountDue(booking) > 0 ? booking.userId : null;
}

export function toBookingDetails(
  row: BookingDetailsRow,
  now: Date,
): Omit<BookingEntry, 'courtId' | 'startsAt' | 'endsAt'> {
  const { id, priceTetri, isNoShow, note, seriesId, tournamentId } = row;
  return {
    kind: 'booking',
    id,
    status: deriveBookingStatus(row, now).status,
    customerId: row.userId,
    customerName: row.accountName ?? row.customerName,
    customerPhone: row.accountPhone ?? row.customerPhone,
    priceTetri,
    ...computeBookingBalance(row),
    payment: row.payment && { ...row.payment, checkoutUrl: null },
    isNoShow,
    note,
    seriesId,
    tournamentId,
  };
}

export function toClubBooking(row: ClubBookingRow, club: Club, now: Date): ClubBooking {
  return {
    ...toBookingDetails(row, now),
    ...formatTimeSpan(row, club.timeZone),
    courtId: row.courtId,
    date: getBusinessDate(club, row.startsAt),
    court: getCourt(club, row.courtId),
    durationMinutes: getDurationMinutes(row),
    freeCancellationUntil: formatTimestamp(row.freeCancellationUntil, club.timeZone),
  };
}
