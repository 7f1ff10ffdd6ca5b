import { randomUUID } from 'node:crypto';
import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import {
  acceptOccurrences,
  listCourtOccurrences,
  repeatWeekly,
} from '../availability/occurrences.ts';
import { insertBookings } from '../bookings/insertBookings.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { resolveCustomer } from '../customers/resolveCustomer.ts';
import { announceEnteredOrder } from '../orders/notifyCustomer.ts';
import { logReduction } from '../orders/orderEvents.ts';
import { assertStaffCanBook } from './applyBookingUpdate.ts';
import { getClubBooking } from './readClubBookings.ts';
import { assertSeriesCanGrow } from './seriesWeeks.ts';
import { lockClubCourts } from './staffLocks.ts';

type StaffBookingRequest = RouteBody<'POST /clubs/:clubId/bookings'>;

/** Returns the span and price of each week that is not skipped, or throws their conflicts. */
async function planWeeks(
  transaction: Transaction,
  club: Club,
  request: StaffBookingRequest,
  discountPercent: number,
) {
  const { courtId, startsAt, durationMinutes, weekCount, skippedDates, seriesId } = request;
  const first = { courtId, ...createTimeSpan(startsAt, durationMinutes) };
  assertStaffCanBook(club, first);
  if (seriesId) await assertSeriesCanGrow(transaction, club.id, seriesId, weekCount);
  const weeks = repeatWeekly(club, first, weekCount);
  const occurrences = await listCourtOccurrences(transaction, club, weeks, discountPercent);
  return acceptOccurrences(occurrences, skippedDates).map((week) => {
    const priceTetri = request.priceTetri ?? week.priceTetri;
    if (priceTetri === undefined)
      throw new ApiError('booking_price_required', { field: 'priceTetri' });
    return { ...week, priceTetri, reductionTetri: (week.priceTetri ?? priceTetri) - priceTetri };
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
    seriesId: request.seriesId ?? (request.weekCount > 1 ? firstId : null),
    customer,
    note: request.note,
  }));
  const bookings = await insertBookings(
    transaction,
    club,
    { source: 'staff', createdBy: staff.userId },
    drafts,
  );
  for (const { reductionTetri, ...booking } of bookings)
    logReduction(transaction, booking, staff.userId, { action: 'pricedBelowList', reductionTetri });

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
