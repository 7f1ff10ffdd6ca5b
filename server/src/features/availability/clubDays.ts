import type { BookableDates } from '@padel/core/contract/availability.ts';
import {
  buildCourtDay,
  type CourtDay,
  listFreeIntervals,
} from '@padel/core/domain/availability.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { addDays, toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { buildOpenDay, type CourtState, type OpenDay } from '@padel/core/domain/slotOffers.ts';
import { formatEpochMinute, getLocalDate } from '@padel/core/domain/timeZones.ts';
import { memoize } from '../../memoize.ts';
import type { Club, Court } from '../clubs/clubSnapshots.ts';

/** What a club offers on a business date, before reservations apply. Minutes are epoch minutes. */
export type ClubDay = OpenDay &
  Readonly<{
    courts: readonly { court: Court; day: CourtDay }[];
    formatMinute: (epochMinute: number) => string;
  }>;

function buildClubDay(club: Club, date: string): ClubDay {
  return {
    ...buildOpenDay(club, date),
    // An external club takes no reservations, so its courts have no priced time.
    courts: listOpenCourts(club).map((court) => ({
      court,
      day: buildCourtDay(club, club.kind === 'managed' ? court.priceLayers : [], date),
    })),
    formatMinute: (epochMinute) => formatEpochMinute(epochMinute, club.timeZone),
  };
}

export const getClubDay = memoize(buildClubDay, {
  buildKey: (club, date) => [club.revision, date],
  maxSize: 12_000,
  getSize: ({ courts }) => courts.length + 1,
});

/** Adds to each of `courts` its reserved time, and its free time after `now`. */
export function listCourtStates(
  courts: ClubDay['courts'],
  getReservedIntervals: (courtId: string) => readonly Interval[],
  now: Date,
): (CourtState & { court: Court })[] {
  return courts.map(({ court, day }) => {
    const reservedIntervals = getReservedIntervals(court.id);
    const freeIntervals = listFreeIntervals(day, reservedIntervals, toEpochMinute(now));
    return { court, day, reservedIntervals, freeIntervals };
  });
}

/** Returns the business dates on which players can book at the time `now`. */
export function getBookableDates(club: Club, now: Date): BookableDates {
  const today = getLocalDate(now, club.timeZone);
  return {
    today,
    firstDate: getBusinessDate(club, now),
    lastDate: addDays(today, club.bookingHorizonDays),
  };
}
