import { toEpochMinute } from '@padel/core/domain/dates.ts';
import { doIntervalsOverlap, type Interval } from '@padel/core/domain/intervals.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import {
  findSlotRefusal,
  listOfferedSlots,
  UNBOUNDED_WINDOW,
} from '@padel/core/domain/slotOffers.ts';
import { resolveEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Selectable } from 'kysely';
import type { ParameterBinder } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { getClubDay, listCourtStates } from '../availability/clubDays.ts';
import { prepareDayQuery } from '../availability/reservedTime.ts';
import { attachClubs, selectActiveClubs } from '../clubs/clubSnapshots.ts';

export const SEARCH_COLUMNS = [
  'sport',
  'isIndoorOnly',
  'date',
  'fromMinute',
  'toMinute',
  'durationMinutes',
] as const;

type AlertSearch = Pick<Selectable<Tables['slotAlerts']>, (typeof SEARCH_COLUMNS)[number]>;

const selectManagedClubs = prepareDayQuery(
  (db, bindParameter: ParameterBinder<{ clubOrCityId: string }>) =>
    selectActiveClubs(db)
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
  const rows = await selectManagedClubs(db, { clubOrCityId, date, now });
  return (await attachClubs(db, rows)).map(({ club, reservedTime }) => ({
    club,
    getReservedIntervals: reservedTime.getIntervals,
  }));
}

export type ClubWithReservedTime = Awaited<ReturnType<typeof listClubsWithReservedTime>>[number];

function resolveSearch(
  { club, getReservedIntervals }: ClubWithReservedTime,
  { sport, isIndoorOnly, date, fromMinute, toMinute, durationMinutes }: AlertSearch,
  now: Date,
) {
  const clubDay = getClubDay(club, date);
  const courts = clubDay.courts.filter(
    ({ court }) => court.sport === sport && (court.isIndoor || !isIndoorOnly),
  );
  const window = {
    start: resolveEpochMinute(date, fromMinute, club.timeZone),
    end: resolveEpochMinute(date, toMinute, club.timeZone),
  };
  return {
    clubDay,
    courtStates: listCourtStates(courts, getReservedIntervals, now),
    search: { window, durationMinutes, now: toEpochMinute(now) },
  };
}

export function findAlertRefusal(row: ClubWithReservedTime, alert: AlertSearch, now: Date) {
  const { clubDay, courtStates, search } = resolveSearch(row, alert, now);
  return findSlotRefusal(clubDay, courtStates, search);
}

/** Returns the earliest free slot of `alert` that overlaps any of `targetIntervals`, on its cheapest court. */
export function findMatchingSlot(
  row: ClubWithReservedTime,
  alert: AlertSearch & { discountPercent: number },
  now: Date,
  targetIntervals: readonly Interval[] = [UNBOUNDED_WINDOW],
) {
  const { durationMinutes, discountPercent } = alert;
  const { clubDay, courtStates, search } = resolveSearch(row, alert, now);
  const [slot] = courtStates
    .flatMap((courtState) =>
      listOfferedSlots(clubDay, courtState, search).map((candidate) => ({
        ...candidate,
        courtId: courtState.court.id,
      })),
    )
    .filter(({ start }) =>
      targetIntervals.some((interval) =>
        doIntervalsOverlap({ start, end: start + durationMinutes }, interval),
      ),
    )
    .sort((first, second) => first.start - second.start || first.priceTetri - second.priceTetri);
  return (
    slot && {
      clubName: row.club.name,
      courtId: slot.courtId,
      startsAt: clubDay.formatMinute(slot.start),
      durationMinutes,
      priceTetri: applyDiscount(slot.priceTetri, discountPercent),
    }
  );
}
