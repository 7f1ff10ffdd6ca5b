import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import {
  addDays,
  fromEpochInterval,
  getEnclosingSpan,
  type TimeSpan,
  truncateToMinute,
} from '@padel/core/domain/dates.ts';
import { MAX_LESSON_MINUTES } from '@padel/core/domain/lessons.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import type { Database } from '../../../database/schema.ts';
import { memoize } from '../../../memoize.ts';
import { getClubDay } from '../../availability/clubDays.ts';
import { type ReservedTime, prepareDayQuery } from '../../availability/reservedTime.ts';
import { attachClubs, selectActiveClubs } from '../../clubs/clubSnapshots.ts';
import { IS_BOOKABLE, selectBusyIntervals, selectCoaches } from '../queries.ts';
import type { Venue } from '../venues.ts';
import { iterateFreeStarts, type LessonSearch } from './listVenueSlots.ts';

const SEARCHED_DATE_COUNT = 7;

/** A coach's shortest lesson type, at one of their clubs. */
type Offer = Venue &
  Readonly<{ coachId: string; durationMinutes: LessonSearch['durationMinutes'] | null }>;
type OfferParams = { coachIds: readonly string[]; sport: Sport; clubId: string | null };

const selectOffers = prepareQuery((db, bindParameter: ParameterBinder<OfferParams>) => {
  const durationMinutes = db
    .selectFrom('lessonTypes')
    .select(({ fn }) => fn.min('durationMinutes').as('durationMinutes'))
    .where('coachId', '=', sql.ref<string>('coaches.userId'))
    .where('sport', '=', bindParameter('sport'));
  return selectCoaches(db)
    .innerJoin('coachClubs', 'coachClubs.coachId', 'coaches.userId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['coachId', 'clubId', 'revision', 'coachClubs.weeklyHours', 'hoursByDate'])
    .select(durationMinutes.as('durationMinutes'))
    .where(isAnyOf('coaches.userId', bindParameter('coachIds')))
    .where(IS_BOOKABLE).where(sql<SqlBool>`is_accepted and clubs.status = 'active'
      and (club_id = ${bindParameter('clubId')}) is not false`);
});

const selectClubs = prepareDayQuery(
  (db, bindParameter: ParameterBinder<{ clubIds: readonly string[] }>) =>
    selectActiveClubs(db).where(isAnyOf('id', bindParameter('clubIds'))),
);

const selectBusyTime = prepareQuery(
  (db, bindParameter: ParameterBinder<TimeSpan & { coachIds: readonly string[]; now: Date }>) => {
    const span = {
      startsAt: bindParameter('startsAt'),
      endsAt: bindParameter('endsAt'),
    };
    return db
      .selectFrom('coaches')
      .select(['userId', selectBusyIntervals(span, bindParameter('now')).as('busyIntervals')])
      .where(isAnyOf('userId', bindParameter('coachIds')));
  },
);

/** Returns the first free start, or none. The cache holds about 2 MB. */
const listFirstStart = memoize(
  (venue: Venue, search: LessonSearch, reservedTime: ReservedTime) =>
    iterateFreeStarts(venue, search, reservedTime.getIntervals)
      .take(1)
      .map(({ start }) => ({ start, startsAt: formatEpochMinute(start, venue.club.timeZone) }))
      .toArray(),
  {
    buildKey: ({ club, weeklyHours, hoursByDate }, search, { fingerprint }) => [
      club.revision,
      weeklyHours,
      hoursByDate,
      search,
      fingerprint,
    ],
    maxSize: 5000,
  },
);

/** Returns the first free start on `date` of each of `offers` that has one, in ascending order. */
async function listFirstStarts(
  db: Database,
  offers: readonly Offer[],
  { sport, date, now }: Pick<LessonSearch, 'sport' | 'date' | 'now'>,
) {
  const clubs = [...new Set(offers.map(({ club }) => club))];
  const coachIds = [...new Set(offers.map(({ coachId }) => coachId))];
  const span = getEnclosingSpan(
    clubs.map((club) => {
      const { start, end } = getClubDay(club, date).dayInterval;
      return fromEpochInterval({ start, end: end + MAX_LESSON_MINUTES });
    }),
  );
  const clubRows = await selectClubs(db, { clubIds: clubs.map(({ id }) => id), date, now });
  const coachRows = (await selectBusyTime(db, { ...span, coachIds, now })).rows;
  const starts = offers.flatMap((offer) => {
    const { coachId, club, durationMinutes } = offer;
    const reservedTime = clubRows.find(({ clubId }) => clubId === club.id)?.reservedTime;
    const busyIntervals = coachRows.find(({ userId }) => userId === coachId)?.busyIntervals;
    if (!durationMinutes || !reservedTime || !busyIntervals) return [];
    const search = { sport, durationMinutes, busyIntervals, date, now: truncateToMinute(now) };
    return listFirstStart(offer, search, reservedTime).map((start) => ({ coachId, ...start }));
  });
  return starts.sort((first, second) => first.start - second.start);
}

/**
 * A free time depends on every court of the coach's clubs. So it is not part of the list, which the
 * app loads whole, and is read only for the cards in view. A date is read for the coaches who have
 * no free time before it.
 */
export async function listFreeTimes(
  { db, clock }: Context,
  { coachIds, sport, clubId }: RouteQuery<'GET /coaches/free-times'>,
): Promise<RouteResponse<'GET /coaches/free-times'>> {
  const now = clock.getTime();
  const { rows } = await selectOffers(db, { coachIds, sport, clubId: clubId ?? null });
  let offers = (await attachClubs(db, rows)).filter(({ durationMinutes }) => durationMinutes);
  const [firstDate = ''] = offers.map(({ club }) => getBusinessDate(club, now)).sort();
  const freeTimeByCoachId = new Map<string, string>();

  for (let dayIndex = 0; dayIndex < SEARCHED_DATE_COUNT && offers.length > 0; dayIndex += 1) {
    const search = { sport, date: addDays(firstDate, dayIndex), now };
    for (const { coachId, startsAt } of await listFirstStarts(db, offers, search))
      if (!freeTimeByCoachId.has(coachId)) freeTimeByCoachId.set(coachId, startsAt);
    offers = offers.filter(({ coachId }) => !freeTimeByCoachId.has(coachId));
  }
  return { items: coachIds.map((id) => ({ id, nextFreeAt: freeTimeByCoachId.get(id) ?? null })) };
}
