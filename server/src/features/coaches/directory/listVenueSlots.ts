import type { LessonSlot, LessonType } from '@padel/core/contract/coaches.ts';
import { listFreeIntervals, listSlots } from '@padel/core/domain/availability.ts';
import { fromEpochMinute, toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import {
  computeLessonCancellationDeadline,
  listLessonStarts,
} from '@padel/core/domain/lessonSchedule.ts';
import { isOpenDuring } from '@padel/core/domain/slotOffers.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { getBookableDates, getClubDay } from '../../availability/clubDays.ts';
import type { Club } from '../../clubs/clubSnapshots.ts';
import { getWorkingIntervals, type Venue } from '../venues.ts';

type SlotSearch = Pick<LessonType, 'sport' | 'durationMinutes' | 'priceTetri'> & {
  busyIntervals: readonly Interval[];
  date: string;
  now: Date;
};

type ReservedTimeGetter = (courtId: string) => Interval[];

/** Maps each start on the date, in epoch minutes, to the price of its cheapest free court. */
function mapCourtPrices(
  club: Club,
  { sport, durationMinutes, date, now }: SlotSearch,
  getReservedIntervals: ReservedTimeGetter,
): Map<number, number> {
  const clubDay = getClubDay(club, date);
  if (club.kind === 'external') {
    const openStarts = clubDay.startMinutes.filter((start) =>
      isOpenDuring(clubDay, { start, end: start + durationMinutes }),
    );
    return new Map(openStarts.map((start) => [start, 0]));
  }

  const priceByStart = new Map<number, number>();
  for (const { court, day } of clubDay.courts) {
    if (court.sport !== sport) continue;
    const freeIntervals = listFreeIntervals(
      day,
      getReservedIntervals(court.id),
      toEpochMinute(now),
    );
    for (const { start, priceTetri } of listSlots(day, freeIntervals, durationMinutes))
      priceByStart.set(start, Math.min(priceTetri, priceByStart.get(start) ?? Infinity));
  }
  return priceByStart;
}

/** Returns the slots at one club in which the coach works, has no lesson, and a court is free. */
export function listVenueSlots(
  venue: Venue,
  search: SlotSearch,
  getReservedIntervals: ReservedTimeGetter,
): LessonSlot[] {
  const { club } = venue;
  const { durationMinutes, busyIntervals, date, now } = search;
  if (date > getBookableDates(club, now).lastDate) return [];
  const { courts, formatMinute } = getClubDay(club, date);
  if (!courts.some(({ court }) => court.sport === search.sport)) return [];

  const courtPriceByStart = mapCourtPrices(club, search, getReservedIntervals);
  const starts = listLessonStarts(getWorkingIntervals(venue, date), busyIntervals, durationMinutes);
  return starts.flatMap((start) => {
    const startsAt = fromEpochMinute(start);
    const courtPriceTetri = courtPriceByStart.get(start);
    if (startsAt <= now || courtPriceTetri === undefined) return [];
    const deadline = computeLessonCancellationDeadline(startsAt, club.timeZone);
    return {
      clubId: club.id,
      startsAt: formatMinute(start),
      endsAt: formatMinute(start + durationMinutes),
      priceTetri: search.priceTetri + courtPriceTetri,
      freeCancellationUntil: formatTimestamp(deadline, club.timeZone),
    };
  });
}
