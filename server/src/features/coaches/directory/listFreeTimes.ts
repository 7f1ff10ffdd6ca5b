import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { addDays, createTimeSpan, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import type { Database } from '../../../database/schema.ts';
import {
  type DayParams,
  parseReservedTime,
  selectClubsWithReservedTime,
} from '../../availability/reservedTime.ts';
import { attachClubs } from '../../clubs/clubSnapshots.ts';
import { IS_BOOKABLE, selectBusyIntervals, selectCoaches } from '../queries.ts';
import { listVenueSlots } from './listVenueSlots.ts';

type Query = RouteQuery<'GET /coaches/free-times'>;

const SEARCHED_DATE_COUNT = 7;

function listOffers(db: Database, { coachIds, sport }: Query, now: Date) {
  // The last business date runs past its midnight.
  const span = createTimeSpan(now, (SEARCHED_DATE_COUNT + 1) * MINUTES_PER_DAY);
  const durationMinutes = db
    .selectFrom('lessonTypes')
    .select(({ fn }) => fn.min('durationMinutes').as('durationMinutes'))
    .where('coachId', '=', sql.ref<string>('coaches.userId'))
    .where('sport', '=', sport);
  return selectCoaches(db)
    .select(['users.id', durationMinutes.as('durationMinutes')])
    .select(selectBusyIntervals(span, now).as('busyIntervals'))
    .where(isAnyOf('coaches.userId', coachIds))
    .where(IS_BOOKABLE)
    .execute();
}

function listVenues(db: Database, { coachIds, clubId }: Query) {
  return db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['coachId', 'clubId', 'revision', 'coachClubs.weeklyHours', 'hoursByDate'])
    .where(isAnyOf('coachId', coachIds))
    .where((eb) => eb.and({ clubId, isAccepted: true, status: 'active' }))
    .execute();
}

const selectReservedTime = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubIds: readonly string[] }>) =>
    selectClubsWithReservedTime(db, bindParameter).where(isAnyOf('id', bindParameter('clubIds'))),
);

/**
 * A free time depends on every court of the coach's clubs. So it is not part of the list, which the
 * app loads whole, and is read only for the cards in view. Each date costs one query for all of them.
 */
export async function listFreeTimes(
  { db, clock }: Context,
  query: Query,
): Promise<RouteResponse<'GET /coaches/free-times'>> {
  const now = clock.getTime();
  const offers = await listOffers(db, query, now);
  let venues = await attachClubs(db, await listVenues(db, query));
  const [firstDate = ''] = venues.map(({ club }) => getBusinessDate(club, now)).sort();
  const startByCoachId = new Map<string, string>();

  for (let dayIndex = 0; dayIndex < SEARCHED_DATE_COUNT && venues.length > 0; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const clubIds = venues.map(({ clubId }) => clubId);
    const { rows } = await selectReservedTime(db, { clubIds, date, now });
    for (const venue of venues) {
      const offer = offers.find(({ id }) => id === venue.coachId);
      const row = rows.find(({ clubId }) => clubId === venue.clubId);
      if (!offer?.durationMinutes || !row) continue;
      const { durationMinutes, busyIntervals } = offer;
      const search = {
        sport: query.sport,
        priceTetri: 0,
        durationMinutes,
        busyIntervals,
        date,
        now,
      };
      const [slot] = listVenueSlots(venue, search, parseReservedTime(row.reservedTime));
      const otherStart = startByCoachId.get(offer.id);
      if (slot && (!otherStart || Date.parse(slot.startsAt) < Date.parse(otherStart)))
        startByCoachId.set(offer.id, slot.startsAt);
    }
    venues = venues.filter(({ coachId }) => !startByCoachId.has(coachId));
  }
  return { items: offers.map(({ id }) => ({ id, nextFreeAt: startByCoachId.get(id) ?? null })) };
}
