import type { DayGrid } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { toEpochMinute, truncateToMinute } from '@padel/core/domain/dates.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import type { ParameterBinder } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { shareReads } from '../../database/shareReads.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { memoize } from '../../memoize.ts';
import { attachClubs, type Club, selectActiveClubs } from '../clubs/clubSnapshots.ts';
import { getDiscountsByClubId } from '../customers/discounts.ts';
import { buildDayGrid, type GridSearch } from './buildDayGrid.ts';
import { type IntervalReader, type ReservedTime, prepareDayQuery } from './reservedTime.ts';

const selectClub = prepareDayQuery((db, bindParameter: ParameterBinder<{ clubId: string }>) =>
  selectActiveClubs(db).where('id', '=', bindParameter('clubId')),
);

/** Every viewer of the date refetches after each change. */
const readClubDay = shareReads(
  async ({ db, clock }: Context, day: { clubId: string; date: string | null }) => {
    const now = clock.getTime();
    const rows = await selectClub(db, { ...day, now });
    const [row] = await attachClubs(db, rows);
    if (!row) throw createNotFoundError('clubId');
    return { row, now };
  },
);

const getCachedGrid = memoize(
  (club: Club, reservedTime: ReservedTime, search: GridSearch) =>
    buildDayGrid(club, reservedTime.getIntervals, search),
  {
    buildKey: (club, { fingerprint }, search) => [club.revision, fingerprint, search],
    // About 12 MB with the response bodies. The unit is a slot.
    maxSize: 80_000,
    getSize: ({ courts }) => courts.reduce((size, { slots }) => size + slots.length + 3, 25),
  },
);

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
  context: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/availability'>,
  userId?: string,
): Promise<DayGrid> {
  const { db } = context;
  const { row, now } = await readClubDay(context, { clubId, date: query.date ?? null });
  const { club, reservedTime } = row;
  const { date = getLocalDate(now, club.timeZone), durationMinutes, movedBookingId } = query;
  const discountPercent = (await getDiscountsByClubId(db, userId)).get(clubId) ?? 0;
  // Slots start and become bookable at whole minutes. Only a hold's expiry needs the exact time.
  const search = { date, durationMinutes, discountPercent, now: truncateToMinute(now) };
  if (!movedBookingId || !userId) return getCachedGrid(club, reservedTime, search);

  const ownBooking = { bookingId: movedBookingId, bookerId: userId };
  const getIntervals = await excludeOwnBooking(db, reservedTime.getIntervals, ownBooking);
  return buildDayGrid(club, getIntervals, search);
}
