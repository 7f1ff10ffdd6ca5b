import type { BookableDates, ClubSearchItem } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import {
  countFreeMinutes,
  listFreeIntervals,
  listSlots,
  type Slot,
} from '@padel/core/domain/availability.ts';
import { addDays, countDaysBetween, toEpochMinute } from '@padel/core/domain/dates.ts';
import { clipIntervals, type Interval } from '@padel/core/domain/intervals.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { getLocalDate, resolveEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { fetchPage, type RowRange } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { getClubDay } from './clubDays.ts';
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

function resolveWindow({ date, fromMinute, toMinute }: Search, timeZone: string): Interval {
  return {
    start: fromMinute === undefined ? -Infinity : resolveEpochMinute(date, fromMinute, timeZone),
    end: toMinute === undefined ? Infinity : resolveEpochMinute(date, toMinute, timeZone),
  };
}

function searchClub(
  club: Club,
  search: Search,
  getReservedIntervals: (courtId: string) => Interval[],
  cutoffMinute: number,
): ClubSearchItem {
  const clubDay = getClubDay(club, search.date);
  const courts = clubDay.courts.filter(
    ({ court }) =>
      court.sport === (search.sport ?? court.sport) &&
      court.isIndoor === (search.isIndoor ?? court.isIndoor),
  );
  const window = resolveWindow(search, club.timeZone);
  const cheapestByStart = new Map<number, Slot & { courtId: string }>();
  let freeMinutes = 0;
  for (const { court, day } of courts) {
    const freeIntervals = listFreeIntervals(day, getReservedIntervals(court.id), cutoffMinute);
    freeMinutes += countFreeMinutes(day, freeIntervals);
    for (const { start, priceTetri } of listSlots(
      day,
      clipIntervals(freeIntervals, window),
      search.durationMinutes,
    )) {
      if (priceTetri < (cheapestByStart.get(start)?.priceTetri ?? Infinity))
        cheapestByStart.set(start, { start, priceTetri, courtId: court.id });
    }
  }
  const slots = [...cheapestByStart.values()]
    .sort(
      (first, second) =>
        (search.slotOrder === 'price' && first.priceTetri - second.priceTetri) ||
        first.start - second.start,
    )
    .slice(0, SLOTS_PER_CLUB);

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
      priceTetri,
      courtId,
    })),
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

export async function searchClubs({ db, clock }: Context, query: RouteQuery<'GET /clubs'>) {
  const now = clock.getTime();
  const city = await getCity(db, query.cityId);
  const today = getLocalDate(now, city.timeZone);
  const search = { ...query, date: query.date ?? today };
  const page = await fetchPage(query, async (range) => {
    const params = { ...range, cityId: city.id, date: search.date, now };
    return (await selectCityClubs(db, params)).rows;
  });
  const rows = await attachClubs(db, page.items);
  const dayOffset = countDaysBetween(today, search.date);
  const items = rows.map(({ club, reservedTime }) => {
    const cutoffMinute = dayOffset <= club.bookingHorizonDays ? toEpochMinute(now) : Infinity;
    return searchClub(club, search, parseReservedTime(reservedTime), cutoffMinute);
  });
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
