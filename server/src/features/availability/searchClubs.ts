import type { BookableDates } from '@padel/core/contract/availability.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { addDays, toEpochMinute, truncateToMinute } from '@padel/core/domain/dates.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fetchPage, type RowRange } from '../../database/pagination.ts';
import type { ParameterBinder } from '../../database/prepareQuery.ts';
import { memoize } from '../../memoize.ts';
import { attachClubs, type Club, selectActiveClubs } from '../clubs/clubSnapshots.ts';
import { getDiscountsByClubId } from '../customers/discounts.ts';
import { getCity } from '../users/cities.ts';
import { buildSearchItem, type Search, type SearchedClub } from './buildSearchItem.ts';
import { getClubDay } from './clubDays.ts';
import { prepareDayQuery } from './reservedTime.ts';

type SearchPage = RouteResponse<'GET /clubs'>;
type PageFields = Pick<SearchPage, 'cityId' | 'nextCursor'> & { today: string };

const CLUB_ORDER = sql`kind desc, name, id`;

/** The page is a subquery, so that no reservations are read for the clubs before `offset`. */
const selectCityClubs = prepareDayQuery(
  (db, bindParameter: ParameterBinder<RowRange & { cityId: string }>) => {
    const page = selectActiveClubs(db)
      .select(['id', 'timeZone', 'kind', 'name'])
      .where('cityId', '=', bindParameter('cityId'))
      .orderBy(CLUB_ORDER)
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset'));
    return db.selectFrom(page.as('clubs')).select(['clubId', 'revision']).orderBy(CLUB_ORDER);
  },
);

function buildClubKey({ club, reservedTime, discountPercent }: SearchedClub) {
  return [club.revision, reservedTime, discountPercent];
}

/** About 5 MB. After a change at one club, a page computes only that club's item. */
const getCachedItem = memoize(buildSearchItem, {
  buildKey: (row, search) => [buildClubKey(row), search],
  maxSize: 5000,
});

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

function buildPage(
  rows: readonly SearchedClub[],
  search: Search,
  { cityId, today, nextCursor }: PageFields,
): SearchPage {
  const clubs = rows.map(({ club }) => club);
  return {
    cityId,
    date: search.date,
    bookableDates: combineBookableDates(clubs, today, search.now),
    items: rows.map((row) => getCachedItem(row, search)).filter(({ courtCount }) => courtCount > 0),
    nextCursor,
  };
}

/** About 10 MB with the response bodies. The unit is an item. */
const getCachedPage = memoize(buildPage, {
  buildKey: (rows, search, fields) => [rows.map(buildClubKey), search, fields],
  maxSize: 5000,
  getSize: ({ items }) => items.length + 4,
});

export async function searchClubs(
  { db, clock }: Context,
  { cityId, cursor, limit, ...filters }: RouteQuery<'GET /clubs'>,
  userId?: string,
): Promise<SearchPage> {
  const now = clock.getTime();
  const city = await getCity(db, cityId);
  const today = getLocalDate(now, city.timeZone);
  const { date = today } = filters;
  const { items, nextCursor } = await fetchPage({ cursor, limit }, (range) =>
    selectCityClubs(db, { ...range, cityId: city.id, date, now }),
  );
  const rows = await attachClubs(db, items);
  const discountsByClubId = await getDiscountsByClubId(db, userId);
  return getCachedPage(
    rows.map(({ club, reservedTime }) => ({
      club,
      reservedTime,
      discountPercent: discountsByClubId.get(club.id) ?? 0,
    })),
    { ...filters, date, now: truncateToMinute(now) },
    { cityId: city.id, today, nextCursor },
  );
}
