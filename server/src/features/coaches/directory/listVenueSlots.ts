import type { LessonSlot, LessonType } from '@padel/core/contract/coachViews.ts';
import { fromEpochMinute, toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import {
  computeLessonCancellationDeadline,
  listLessonStarts,
} from '@padel/core/domain/lessonSchedule.ts';
import { computePrice } from '@padel/core/domain/pricing.ts';
import { isOpenDuring } from '@padel/core/domain/slotOffers.ts';
import { formatEpochMinute, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import {
  type ClubDay,
  getBookableDates,
  getClubDay,
  listCourtStates,
} from '../../availability/clubDays.ts';
import type { IntervalReader } from '../../availability/reservedTime.ts';
import type { Club } from '../../clubs/clubSnapshots.ts';
import { getWorkingIntervals, type Venue } from '../venues.ts';

export type LessonSearch = Pick<LessonType, 'sport' | 'durationMinutes'> & {
  busyIntervals: readonly Interval[];
  date: string;
  now: Date;
};

/** Returns the price of the cheapest of `courts` that is free throughout `lesson`. An external club charges 0. */
function findCourtPrice(
  club: Club,
  clubDay: ClubDay,
  courts: ReturnType<typeof listCourtStates>,
  lesson: Interval,
): number | undefined {
  if (!clubDay.startMinutes.includes(lesson.start)) return undefined;
  if (club.kind === 'external') return isOpenDuring(clubDay, lesson) ? 0 : undefined;
  const prices = courts
    .filter(({ freeIntervals }) =>
      freeIntervals.some(({ start, end }) => start <= lesson.start && lesson.end <= end),
    )
    .flatMap(({ day }) => computePrice(day.priceRules, lesson) ?? []);
  return prices.length > 0 ? Math.min(...prices) : undefined;
}

/** Yields the starts at one club, in epoch minutes, at which the coach works, has no lesson, and a court is free. */
export function* iterateFreeStarts(
  venue: Venue,
  { sport, durationMinutes, busyIntervals, date, now }: LessonSearch,
  getReservedIntervals: IntervalReader,
): Generator<{ start: number; courtPriceTetri: number }> {
  const { club } = venue;
  if (date > getBookableDates(club, now).lastDate) return;
  const starts = listLessonStarts(
    getWorkingIntervals(venue, date),
    busyIntervals,
    durationMinutes,
  ).filter((start) => start > toEpochMinute(now));
  const clubDay = getClubDay(club, date);
  const courts = clubDay.courts.filter(({ court }) => court.sport === sport);
  if (starts.length === 0 || courts.length === 0) return;

  const courtStates = listCourtStates(courts, getReservedIntervals, now);
  for (const start of starts) {
    const lesson = { start, end: start + durationMinutes };
    const courtPriceTetri = findCourtPrice(club, clubDay, courtStates, lesson);
    if (courtPriceTetri !== undefined) yield { start, courtPriceTetri };
  }
}

export function listVenueSlots(
  venue: Venue,
  search: LessonSearch & Pick<LessonType, 'priceTetri'>,
  getReservedIntervals: IntervalReader,
): LessonSlot[] {
  const { id: clubId, timeZone } = venue.club;
  const freeStarts = iterateFreeStarts(venue, search, getReservedIntervals);
  return Array.from(freeStarts, ({ start, courtPriceTetri }) => {
    const deadline = computeLessonCancellationDeadline(fromEpochMinute(start), timeZone);
    return {
      clubId,
      startsAt: formatEpochMinute(start, timeZone),
      endsAt: formatEpochMinute(start + search.durationMinutes, timeZone),
      priceTetri: search.priceTetri + courtPriceTetri,
      freeCancellationUntil: formatTimestamp(deadline, timeZone),
    };
  });
}
