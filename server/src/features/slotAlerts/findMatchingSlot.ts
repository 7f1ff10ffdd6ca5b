import { listFreeIntervals, listSlots } from '@padel/core/domain/availability.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import { clipIntervals, doIntervalsOverlap, type Interval } from '@padel/core/domain/intervals.ts';
import { resolveEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Selectable } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { getBookableDates, getClubDay } from '../availability/clubDays.ts';
import {
  type DayParams,
  parseReservedTime,
  selectClubsWithReservedTime,
} from '../availability/reservedTime.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';

export const SEARCH_COLUMNS = [
  'sport',
  'isIndoorOnly',
  'date',
  'fromMinute',
  'toMinute',
  'durationMinutes',
] as const;

type SlotSearch = Pick<Selectable<Tables['slotAlerts']>, (typeof SEARCH_COLUMNS)[number]>;

const selectManagedClubs = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubOrCityId: string }>) =>
    selectClubsWithReservedTime(db, bindParameter)
      .where('kind', '=', 'managed')
      .where((eb) =>
        eb('id', '=', bindParameter('clubOrCityId')).or(
          'cityId',
          '=',
          bindParameter('clubOrCityId'),
        ),
      ),
);

/** Returns one club, or a city's clubs, if active and managed, with their reserved time on `date`. */
export async function listClubsWithReservedTime(
  db: Database,
  clubOrCityId: string,
  date: string,
  now: Date,
) {
  const { rows } = await selectManagedClubs(db, { clubOrCityId, date, now });
  return (await attachClubs(db, rows)).map(({ club, reservedTime }) => ({
    club,
    getReservedIntervals: parseReservedTime(reservedTime),
  }));
}

export type ClubWithReservedTime = Awaited<ReturnType<typeof listClubsWithReservedTime>>[number];

/** Returns the earliest free slot of `search` that overlaps any of `targetIntervals`, on its cheapest court. */
export function findMatchingSlot(
  { club, getReservedIntervals }: ClubWithReservedTime,
  { sport, isIndoorOnly, date, fromMinute, toMinute, durationMinutes }: SlotSearch,
  now: Date,
  targetIntervals: readonly Interval[] = [{ start: -Infinity, end: Infinity }],
) {
  if (date > getBookableDates(club, now).lastDate) return undefined;
  const { courts, formatMinute } = getClubDay(club, date);
  const window = {
    start: resolveEpochMinute(date, fromMinute, club.timeZone),
    end: resolveEpochMinute(date, toMinute, club.timeZone),
  };
  const [slot] = courts
    .filter(({ court }) => court.sport === sport && (court.isIndoor || !isIndoorOnly))
    .flatMap(({ court, day }) => {
      const reservedIntervals = getReservedIntervals(court.id);
      const freeIntervals = clipIntervals(
        listFreeIntervals(day, reservedIntervals, toEpochMinute(now)),
        window,
      );
      return listSlots(day, freeIntervals, durationMinutes).map((candidate) => ({
        ...candidate,
        court,
      }));
    })
    .filter(({ start }) =>
      targetIntervals.some((interval) =>
        doIntervalsOverlap({ start, end: start + durationMinutes }, interval),
      ),
    )
    .sort((first, second) => first.start - second.start || first.priceTetri - second.priceTetri);
  return (
    slot && {
      clubName: club.name,
      courtId: slot.court.id,
      startsAt: formatMinute(slot.start),
      durationMinutes,
      priceTetri: slot.priceTetri,
    }
  );
}
