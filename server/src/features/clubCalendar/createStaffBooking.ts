import { randomUUID } from 'node:crypto';
import type { ClubBookingDetails } from '@padel/core/contract/clubBookings.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeFreeCancellationDeadline } from '@padel/core/domain/cancellation.ts';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { createIdempotently, type IdempotentRequest } from '../../http/idempotency.ts';
import { notifyCustomer } from '../bookings/notifyCustomer.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubCourts } from './staffLocks.ts';
import { assertStaffCanBook, listOccurrences } from './staffQuotes.ts';

type StaffBookingRequest = RouteBody<'POST /clubs/:clubId/bookings'>;

/** Returns the span and price of each week that is not skipped, or throws their conflicts. */
async function planWeeks({ db, now }: Transaction, club: Club, request: StaffBookingRequest) {
  const { courtId, startsAt, durationMinutes, weekCount, skippedDates = [] } = request;
  const first = { courtId, ...createTimeSpan(startsAt, durationMinutes) };
  assertStaffCanBook(club, first);
  const occurrences = await listOccurrences(db, club, { first, weekCount }, now);
  const weeks = occurrences.filter(({ date }) => !skippedDates.includes(date));
  const conflictDates = weeks.flatMap(({ date, conflict }) => (conflict ? date : []));
  if (conflictDates.length > 0)
    throw new ApiError(weekCount > 1 ? 'series_conflict' : 'slot_taken', { conflictDates });
  return weeks.map((week) => {
    const priceTetri = request.priceTetri ?? week.priceTetri;
    if (priceTetri === undefined)
      throw new ApiError('booking_price_required', { field: 'priceTetri' });
    return { ...week.span, priceTetri };
  });
}

/** A series is identified by the id of its first booking. */
async function insertStaffBookings(
  transaction: Transaction,
  firstId: string,
  staff: Staff,
  request: StaffBookingRequest,
): Promise<void> {
  const { db, now } = transaction;
  const customerPhone = request.customerPhone
    ? normalizePhone(request.customerPhone, 'customerPhone')
    : null;
  const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
  const bookings = (await planWeeks(transaction, club, request)).map((week, index) => ({
    ...week,
    id: index === 0 ? firstId : randomUUID(),
    seriesId: request.weekCount > 1 ? firstId : null,
    clubId: club.id,
    source: 'staff' as const,
    status: 'confirmed' as const,
    paymentMethod: 'cash' as const,
    userId: null,
    customerName: request.customerName,
    customerPhone,
    note: request.note,
    freeCancellationUntil: computeFreeCancellationDeadline({
      bookedAt: now,
      startsAt: week.startsAt,
      freeCancellationHours: club.freeCancellationHours,
    }),
    createdBy: staff.userId,
    createdAt: now,
  }));
  if (bookings.length === 0)
    throw createValidationError('skippedDates', 'must leave at least one date');
  await reserveCourts(
    transaction,
    club.id,
    bookings.map((booking) => ({ ...booking, kind: 'booking', ownerId: booking.id })),
  );
  await db.insertInto('bookings').values(bookings).execute();

  const [next, ...later] = bookings.filter(({ startsAt }) => startsAt > now);
  if (!next) return;
  const type = later.length > 0 ? 'bookings.seriesBookedByClub' : 'bookings.bookedByClub';
  await notifyCustomer(transaction, next, { type, actorId: staff.userId });
}

export async function createStaffBooking(
  context: Context,
  staff: Staff,
  request: StaffBookingRequest,
  idempotency?: IdempotentRequest,
): Promise<ClubBookingDetails> {
  const bookingId = await createIdempotently(context, idempotency, (transaction, id) =>
    insertStaffBookings(transaction, id, staff, request),
  );
  return getClubBooking(context, staff.clubId, bookingId);
}
