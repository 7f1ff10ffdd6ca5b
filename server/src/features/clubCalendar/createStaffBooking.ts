import { randomUUID } from 'node:crypto';
import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { insertBookings } from '../bookings/insertBookings.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { announceEnteredOrder } from '../orders/notifyCustomer.ts';
import { resolveCustomer } from './bookingCustomers.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubCourts } from './staffLocks.ts';
import { assertStaffCanBook, listOccurrences } from './staffQuotes.ts';

type StaffBookingRequest = RouteBody<'POST /clubs/:clubId/bookings'>;

/** Returns the span and price of each week that is not skipped, or throws their conflicts. */
async function planWeeks(
  { db, now }: Transaction,
  club: Club,
  request: StaffBookingRequest,
  discountPercent: number,
) {
  const { courtId, startsAt, durationMinutes, weekCount, skippedDates = [] } = request;
  const first = { courtId, ...createTimeSpan(startsAt, durationMinutes) };
  assertStaffCanBook(club, first);
  const occurrences = await listOccurrences(db, club, { first, weekCount, discountPercent }, now);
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
  const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
  const customer = await resolveCustomer(transaction, club.id, request);
  const weeks = await planWeeks(transaction, club, request, customer.discountPercent);
  const drafts = weeks.map((week, index) => ({
    ...week,
    id: index === 0 ? firstId : randomUUID(),
    seriesId: request.weekCount > 1 ? firstId : null,
    customer,
    note: request.note,
  }));
  if (drafts.length === 0)
    throw createValidationError('skippedDates', 'must leave at least one date');
  const bookings = await insertBookings(
    transaction,
    club,
    { source: 'staff', createdBy: staff.userId },
    drafts,
  );

  const [nextBooking, ...laterBookings] = bookings.filter(
    ({ startsAt }) => startsAt > transaction.now,
  );
  if (!nextBooking) return;
  await announceEnteredOrder(transaction, nextBooking, customer.phone, {
    type: laterBookings.length > 0 ? 'bookings.seriesBookedByClub' : 'bookings.bookedByClub',
    actorId: staff.userId,
    params: { courtName: getCourt(club, nextBooking.courtId).name },
  });
}

export async function createStaffBooking(
  context: Context,
  staff: Staff,
  request: StaffBookingRequest,
  idempotency?: IdempotentRequest,
): Promise<ClubBookingDetails> {
  const bookingId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    insertStaffBookings(transaction, id, staff, request),
  );
  return getClubBooking(context, staff.clubId, bookingId);
}
