import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import {
  addDays,
  createTimeSpan,
  MINUTES_PER_DAY,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import { type DayParams, selectClubVersions } from '../../availability/dayReservations.ts';
import { attachReservedTime } from '../../availability/reservedTime.ts';
import { attachClubs } from '../../clubs/clubSnapshots.ts';
import { IS_BOOKABLE, selectBusyIntervals, selectCoaches } from '../queries.ts';
import { iterateFreeStarts } from './listVenueSlots.ts';

const SEARCHED_DATE_COUNT = 7;

type OfferParams = TimeSpan & { coachIds: readonly string[]; sport: Sport; clubId: string | null };

const selectOffers = prepareQuery((db, bindParameter: ParameterBinder<OfferParams>) => {
  const durationMinutes = db
    .selectFrom('lessonTypes')
    .select(({ fn }) => fn.min('durationMinutes').as('durationMinutes'))
    .where('coachId', '=', sql.ref<string>('coaches.userId'))
    .where('sport', '=', bindParameter('sport'));
  const span = { startsAt: bindParameter('startsAt'), endsAt: bindParameter('endsAt') };
  return selectCoaches(db)
    .innerJoin('coachClubs', 'coachClubs.coachId', 'coaches.userId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['coachId', 'clubId', 'revision', 'coachClubs.weeklyHours', 'hoursByDate'])
    .select(durationMinutes.as('durationMinutes'))
    .select(selectBusyIntervals(span, span.startsAt).as('busyIntervals'))
    .where(isAnyOf('coaches.userId', bindParameter('coachIds')))
    .where(IS_BOOKABLE).where(sql<SqlBool>`is_accepted and clubs.status = 'active'
      and (club_id = ${bindParameter('clubId')}) is not false`);
});

const selectReservedTime = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubIds: readonly string[] }>) =>
    selectClubVersions(db, bindParameter).where(isAnyOf('id', bindParameter('clubIds'))),
);

/**
 * A free time depends on every court of the coach's clubs. So it is not part of the list, which the
 * app loads whole, and is read only for the cards in view. Each date costs one query for all of them.
 */
export async function listFreeTimes(
  context: Context,
  { coachIds, sport, ...query }: RouteQuery<'GET /coaches/free-times'>,
): Promise<RouteResponse<'GET /coaches/free-times'>> {
  const { db, clock } = context;
  const now = clock.getTime();
  // The last business date runs past its midnight.
  const span = createTimeSpan(now, (SEARCHED_DATE_COUNT + 1) * MINUTES_PER_DAY);
  const params = { ...span, coachIds, sport, clubId: query.clubId ?? null };
  let offers = await attachClubs(db, (await selectOffers(db, params)).rows);
  const [firstDate = ''] = offers.map(({ club }) => getBusinessDate(club, now)).sort();
  const slotByCoachId = new Map<string, { start: number; startsAt: string }>();

  for (let dayIndex = 0; dayIndex < SEARCHED_DATE_COUNT && offers.length > 0; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const clubIds = offers.map(({ clubId }) => clubId);
    const { rows } = await selectReservedTime(db, { clubIds, date, now });
    for (const { clubId, reservedTime } of await attachReservedTime(context, rows, date)) {
      for (const offer of offers) {
        const { coachId, club, durationMinutes, busyIntervals } = offer;
        if (club.id !== clubId || !durationMinutes) continue;
        const search = { sport, durationMinutes, busyIntervals, date, now };
        const [slot] = iterateFreeStarts(offer, search, reservedTime.getIntervals);
        if (slot && slot.start < (slotByCoachId.get(coachId)?.start ?? Infinity))
          slotByCoachId.set(coachId, {
            ...slot,
            startsAt: formatEpochMinute(slot.start, club.timeZone),
          });
      }
    }
    offers = offers.filter(({ coachId }) => !slotByCoachId.has(coachId));
  }
  return {
    items: coachIds.map((id) => ({ id, nextFreeAt: slotByCoachId.get(id)?.startsAt ?? null })),
  };
}
