import type { BookableDates } from '@padel/core/contract/availability.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { addMinutes, listDates, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../../context.ts';
import type { ParameterBinder } from '../../../database/prepareQuery.ts';
import type { Database } from '../../../database/schema.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { getBookableDates } from '../../availability/clubDays.ts';
import { prepareDayQuery } from '../../availability/reservedTime.ts';
import { attachClubs, type Club, selectActiveClubs } from '../../clubs/clubSnapshots.ts';
import { getCity } from '../../users/cities.ts';
import { IS_BOOKABLE, selectBusyIntervals, selectCoaches } from '../queries.ts';
import { listVenueSlots } from './listVenueSlots.ts';

type Query = RouteQuery<'GET /coaches/:coachId/availability'>;

const MAX_SEARCHED_DATE_COUNT = 7;

/** Returns the lesson type, and the coach's busy time in a span that covers `date` in any time zone. */
function getOffer(db: Database, coachId: string, { lessonTypeId, date }: Query, now: Date) {
  const reference = date ? new Date(date) : now;
  const span = {
    startsAt: addMinutes(reference, -MINUTES_PER_DAY),
    endsAt: addMinutes(reference, 2 * MINUTES_PER_DAY),
  };
  const busyIntervals = selectBusyIntervals(span, now);
  return selectCoaches(db)
    .innerJoin('lessonTypes', 'lessonTypes.coachId', 'coaches.userId')
    .select(['sport', 'durationMinutes', 'priceTetri', busyIntervals.as('busyIntervals')])
    .where('userId', '=', coachId)
    .where('lessonTypes.id', '=', lessonTypeId)
    .where(IS_BOOKABLE)
    .executeTakeFirstOrThrow(() => createNotFoundError('lessonTypeId'));
}

const selectVenues = prepareDayQuery((db, bindParameter: ParameterBinder<{ coachId: string }>) =>
  selectActiveClubs(db)
    .innerJoin('coachClubs', 'coachClubs.clubId', 'clubs.id')
    .select(['coachClubs.weeklyHours', 'hoursByDate'])
    .where('coachId', '=', bindParameter('coachId'))
    .where('isAccepted', '=', true)
    .orderBy('name'),
);

/** Returns the dates on which at least one of `clubs` can be booked. */
async function getCoachDates(db: Database, clubs: Club[], now: Date): Promise<BookableDates> {
  const clubDates = clubs.map((club) => getBookableDates(club, now));
  const today = clubDates[0]?.today ?? getLocalDate(now, (await getCity(db, null)).timeZone);
  const dates = clubDates.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]).sort();
  return { today, firstDate: dates[0] ?? today, lastDate: dates.at(-1) ?? today };
}

async function getCoachDay(db: Database, coachId: string, query: Query, now: Date) {
  const offer = await getOffer(db, coachId, query, now);
  const rows = await selectVenues(db, { coachId, date: query.date ?? null, now });
  const venues = await attachClubs(db, rows);
  const bookableDates = await getCoachDates(
    db,
    venues.map(({ club }) => club),
    now,
  );
  const date = query.date ?? bookableDates.today;
  const slots = venues.flatMap((venue) =>
    listVenueSlots(venue, { ...offer, date, now }, venue.reservedTime.getIntervals),
  );
  return { date, bookableDates, slots, venues };
}

export async function getCoachAvailability(
  { db, clock }: Context,
  coachId: string,
  query: Query,
): Promise<RouteResponse<'GET /coaches/:coachId/availability'>> {
  const now = clock.getTime();
  const { venues, ...day } = await getCoachDay(db, coachId, query, now);

  async function findNextFreeDate(): Promise<string | null> {
    const workingDates = listDates(day.bookableDates.firstDate, day.bookableDates.lastDate).filter(
      (date) =>
        date > day.date && venues.some((venue) => getOpeningIntervals(venue, date).length > 0),
    );
    for (const date of workingDates.slice(0, MAX_SEARCHED_DATE_COUNT)) {
      const { slots } = await getCoachDay(db, coachId, { ...query, date }, now);
      if (slots.length > 0) return date;
    }
    return null;
  }
  return { ...day, nextFreeDate: day.slots.length > 0 ? null : await findNextFreeDate() };
}
