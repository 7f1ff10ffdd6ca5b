import type { DayGrid } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import { containsInterval, type Interval } from '@padel/core/domain/intervals.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import {
  findSlotRefusal,
  findStartRefusal,
  listOfferedSlots,
  type SlotSearch,
  UNBOUNDED_WINDOW,
} from '@padel/core/domain/slotOffers.ts';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { getDiscountsByClubId } from '../customers/discounts.ts';
import { type ClubDay, getBookableDates, getClubDay, listCourtStates } from './clubDays.ts';
import { type DayParams, parseReservedTime, selectClubsWithReservedTime } from './reservedTime.ts';

const selectClub = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubId: string }>) =>
    selectClubsWithReservedTime(db, bindParameter).where('id', '=', bindParameter('clubId')),
);

/** Returns the starts that some court would offer if it had no reservation. */
function listRowStarts(clubDay: ClubDay, { durationMinutes, now }: SlotSearch): number[] {
  return clubDay.startMinutes.filter((start) => {
    const slot = { start, end: start + durationMinutes };
    return (
      !findStartRefusal(clubDay, start, now) &&
      clubDay.courts.some(({ day }) =>
        day.bookableIntervals.some((interval) => containsInterval(interval, slot)),
      )
    );
  });
}

type IntervalReader = (courtId: string) => Interval[];

/** Returns `getIntervals` without the time of `bookingId`, if `bookerId` booked it. */
async function excludeOwnBooking(
  db: Database,
  getIntervals: IntervalReader,
  { bookingId, bookerId }: { bookingId: string; bookerId: string },
): Promise<IntervalReader> {
  const booking = await db
    .selectFrom('orders')
    .innerJoin('bookings', 'bookings.id', 'orders.id')
    .select(['courtId', 'startsAt'])
    .where((eb) => eb.and({ 'orders.id': bookingId, bookerId, status: 'confirmed' }))
    .executeTakeFirst();
  return (courtId) =>
    getIntervals(courtId).filter(
      ({ start }) => courtId !== booking?.courtId || start !== toEpochMinute(booking.startsAt),
    );
}

export async function getDayGrid(
  { db, clock }: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/availability'>,
  userId?: string,
): Promise<DayGrid> {
  const now = clock.getTime();
  const { rows } = await selectClub(db, { clubId, date: query.date ?? null, now });
  const [row] = await attachClubs(db, rows);
  if (!row) throw createNotFoundError('clubId');

  const discountPercent = (await getDiscountsByClubId(db, userId)).get(clubId) ?? 0;
  const bookableDates = getBookableDates(row.club, now);
  const { date = bookableDates.today, durationMinutes, movedBookingId } = query;
  const clubDay = getClubDay(row.club, date);
  const search = { window: UNBOUNDED_WINDOW, durationMinutes, now: toEpochMinute(now) };
  const getAllIntervals = parseReservedTime(row.reservedTime);
  const getIntervals =
    movedBookingId && userId
      ? await excludeOwnBooking(db, getAllIntervals, {
          bookingId: movedBookingId,
          bookerId: userId,
        })
      : getAllIntervals;
  const courtStates = listCourtStates(clubDay.courts, getIntervals, now);
  return {
    date,
    bookableDates,
    discountPercent,
    startTimes: listRowStarts(clubDay, search).map(clubDay.formatMinute),
    courts: courtStates.map((courtState) => {
      const { id, name, sport, isIndoor } = courtState.court;
      const slots = listOfferedSlots(clubDay, courtState, search);
      return {
        id,
        name,
        sport,
        isIndoor,
        slots: slots.map(({ start, priceTetri }) => ({
          startsAt: clubDay.formatMinute(start),
          priceTetri: applyDiscount(priceTetri, discountPercent),
        })),
        slotRefusal: slots.length > 0 ? null : findSlotRefusal(clubDay, [courtState], search),
      };
    }),
  };
}
