import type { BookableDates, ClubSearchItem } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { countFreeMinutes, type Slot } from '@padel/core/domain/availability.ts';
import { addDays, toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import {
  findSlotRefusal,
  listOfferedSlots,
  spreadSlots,
  UNBOUNDED_WINDOW,
} from '@padel/core/domain/slotOffers.ts';
import { getLocalDate, resolveEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { fetchPage, type RowRange } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { getDiscountsByClubId } from '../customers/discounts.ts';
import { getCity } from '../users/cities.ts';
import { getClubDay, listCourtStates } from './clubDays.ts';
import { type DayParams, parseReservedTime, selectClubsWithReservedTime } from './reservedTime.ts';

const SLOTS_PER_CLUB = 4;

const selectCityClubs = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & RowRange & { cityId: string }>) =>
    selectClubsWithReservedTime(db, bindParameter)
      .where('cityId', '=', bindParameter('cityId'))
      .orderBy('kind', 'desc')
      .orderBy('name')
      .orderBy('id')
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset')),
);

type Search = RouteQuery<'GET /clubs'> & { date: string };
type CourtSlot = Slot & { courtId: string };

function resolveWindow({ date, fromMinute, toMinute }: Search, timeZone: string): Interval {
  if (fromMinute === undefined && toMinute === undefined) return UNBOUNDED_WINDOW;
  return {
    start: fromMinute === undefined ? -Infinity : resolveEpochMinute(date, fromMinute, timeZone),
    end: toMinute === undefined ? Infinity : resolveEpochMinute(date, toMinute, timeZone),
  };
}

function pickSuggestions(slots: CourtSlot[], { slotOrder }: Search, window: Interval): CourtSlot[] {
  slots.sort(
    (first, second) =>
      (slotOrder === 'price' && first.priceTetri - second.priceTetri) || first.start - second.start,
  );
  return slotOrder === 'time' && window === UNBOUNDED_WINDOW
    ? spreadSlots(slots, SLOTS_PER_CLUB)
    : slots.slice(0, SLOTS_PER_CLUB);
}

function searchClub(
  { club, reservedTime }: { club: Club; reservedTime: string | null },
  search: Search,
  discountPercent: number,
  now: Date,
): ClubSearchItem {
  const clubDay = getClubDay(club, search.date);
  const matchingCourts = clubDay.courts.filter(
    ({ court }) =>
      court.sport === (search.sport ?? court.sport) &&
      court.isIndoor === (search.isIndoor ?? court.isIndoor),
  );
  const courts = listCourtStates(matchingCourts, parseReservedTime(reservedTime), now);
  const window = resolveWindow(search, club.timeZone);
  const slotSearch = { window, durationMinutes: search.durationMinutes, now: toEpochMinute(now) };
  const cheapestByStart = new Map<number, CourtSlot>();
  let freeMinutes = 0;
  for (const courtState of slotSearch.now < clubDay.bookingOpenMinute ? [] : courts) {
    freeMinutes += countFreeMinutes(courtState.day, courtState.freeIntervals);
    for (const { start, priceTetri } of listOfferedSlots(clubDay, courtState, slotSearch)) {
      if (priceTetri < (cheapestByStart.get(start)?.priceTetri ?? Infinity))
        cheapestByStart.set(start, { start, priceTetri, courtId: courtState.court.id });
    }
  }
  const slots = pickSuggestions([...cheapestByStart.values()], search, window);

  const { id, name, kind, address, latitude, longitude } = club;
  return {
    id,
    name,
    kind,
    address,
    latitude,
    longitude,
    photoId: club.photoIds[0] ?? null,
    courtCount: courts.length,
    indoorCourtCount: courts.filter(({ court }) => court.isIndoor).length,
    closingMinute: getOpeningIntervals(club, search.date).at(-1)?.end ?? null,
    freeHourCount: Math.floor(freeMinutes / 60),
    slots: slots.map(({ start, priceTetri, courtId }) => ({
      startsAt: clubDay.formatMinute(start),
      priceTetri: applyDiscount(priceTetri, discountPercent),
      courtId,
    })),
    slotRefusal: slots.length > 0 ? null : findSlotRefusal(clubDay, courts, slotSearch),
    discountPercent,
  };
}

/** Returns the dates on which at least one of `clubs` can be booked. */
function combineBookableDates(clubs: readonly Club[], today: string, now: Date): BookableDates {
  const isYesterdayOpen = clubs.some(
    (club) => toEpochMinute(now) < getClubDay(club, today).dayInterval.start,
  );
  const horizonDays = Math.max(0, ...clubs.map((club) => club.bookingHorizonDays));
  return {
    today,
    firstDate: isYesterdayOpen ? addDays(today, -1) : today,
    lastDate: addDays(today, horizonDays),
  };
}

export async function searchClubs(
  { db, clock }: Context,
  query: RouteQuery<'GET /clubs'>,
  userId?: string,
) {
  const now = clock.getTime();
  const city = await getCity(db, query.cityId);
  const today = getLocalDate(now, city.timeZone);
  const search = { ...query, date: query.date ?? today };
  const page = await fetchPage(query, async (range) => {
    const params = { ...range, cityId: city.id, date: search.date, now };
    return (await selectCityClubs(db, params)).rows;
  });
  const rows = await attachClubs(db, page.items);
  const discountsByClubId = await getDiscountsByClubId(db, userId);
  const items = rows.map((row) =>
    searchClub(row, search, discountsByClubId.get(row.clubId) ?? 0, now),
  );
  return {
    cityId: city.id,
    date: search.date,
    bookableDates: combineBookableDates(
      rows.map(({ club }) => club),
      today,
      now,
    ),
    items: items.filter(({ courtCount }) => courtCount > 0),
    nextCursor: page.nextCursor,
  };
}
