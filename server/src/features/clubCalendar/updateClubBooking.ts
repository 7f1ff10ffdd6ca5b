import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { acceptOccurrences, listCourtOccurrences } from '../availability/occurrences.ts';
import { hasSameSpan } from '../bookings/moveBooking.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { announceRevisions, type Revision } from './announceRevisions.ts';
import type { BookingUpdate } from './applyBookingUpdate.ts';
import type { ClubBookingRow } from './bookingRows.ts';
import { getClubBooking } from './readClubBookings.ts';
import { recordSeriesEffects, reviseBooking } from './reviseBooking.ts';
import { lockWeeksInScope } from './seriesWeeks.ts';
import { lockClubCourts } from './staffLocks.ts';
import { listWeekTargets } from './weekTargets.ts';

type Series = Readonly<{ booking: ClubBookingRow; weeks: readonly ClubBookingRow[] }>;

/** Returns the targets that are not skipped, in an order in which no week takes time that another still holds. */
async function planWeekTargets(
  transaction: Transaction,
  club: Club,
  { booking, weeks }: Series,
  update: BookingUpdate,
) {
  if (weeks.length === 0) throw new ApiError('series_ended');
  const courtId = update.courtId && getCourt(club, update.courtId).id;
  const targets = listWeekTargets(club, booking, weeks, { ...update, courtId });
  if (targets.every((target) => hasSameSpan(target, target.week))) return targets;
  const occurrences = await listCourtOccurrences(transaction, club, targets);
  const acceptedTargets = acceptOccurrences(occurrences, update.skippedDates);
  const isPostponed = update.startsAt && update.startsAt > booking.startsAt;
  return isPostponed ? acceptedTargets.toReversed() : acceptedTargets;
}

/** Returns the revisions by date. A week whose note differs from the booking's keeps it. */
async function reviseSeries(
  transaction: Transaction,
  staff: Staff,
  club: Club,
  series: Series,
  update: BookingUpdate,
): Promise<Revision[]> {
  const hasCustomerChoice = [update.customerId, update.customerName, update.customerPhone].some(
    (value) => value !== undefined,
  );
  const revisions: Revision[] = [];
  for (const { week, ...target } of await planWeekTargets(transaction, club, series, update)) {
    const weekUpdate = {
      ...update,
      courtId: target.courtId,
      startsAt: target.startsAt,
      durationMinutes: getDurationMinutes(target),
      note: week.note === series.booking.note ? update.note : undefined,
      // The first week finds or creates the record of a typed customer.
      ...(hasCustomerChoice && revisions[0] && { customerId: revisions[0].newBooking.customerId }),
    };
    revisions.push(await reviseBooking(transaction, staff, club, week, weekUpdate));
  }
  revisions.sort(
    (first, second) => first.newBooking.startsAt.getTime() - second.newBooking.startsAt.getTime(),
  );
  recordSeriesEffects(transaction, club, revisions);
  return revisions;
}

export async function updateClubBooking(
  context: Context,
  staff: Staff,
  bookingId: string,
  update: BookingUpdate,
  idempotency?: IdempotentRequest,
): Promise<ClubBookingDetails> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
    const series = await lockWeeksInScope(transaction, club.id, bookingId, update.scope);
    const { booking } = series;
    const { courtId, startsAt, priceTetri, note, customerId } = booking;
    const durationMinutes = getDurationMinutes(booking);
    if (booking.status !== 'confirmed') throw new ApiError('booking_not_confirmed');
    assertUnchanged({ courtId, startsAt, durationMinutes, priceTetri, note, customerId }, update);

    const revisions =
      update.scope === 'following' && booking.seriesId
        ? await reviseSeries(transaction, staff, club, series, update)
        : [await reviseBooking(transaction, staff, club, booking, update)];
    await announceRevisions(transaction, club, revisions, staff.userId);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
