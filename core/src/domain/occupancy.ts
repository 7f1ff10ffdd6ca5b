import { type CourtService, isCourtInService } from './courtService.ts';
import { getWeekdayIndex, MINUTES_PER_DAY } from './dates.ts';
import type { Interval } from './intervals.ts';
import { getOpeningIntervals } from './openingHours.ts';
import { getBusinessDayInterval, type Schedule } from './schedule.ts';
import { createMinuteResolver } from './timeZones.ts';

/** Intervals are sorted, disjoint and in epoch minutes. `reservedIntervals` includes `blockedIntervals`. */
export type CourtUsage = Readonly<{
  court: CourtService;
  reservedIntervals: readonly Interval[];
  blockedIntervals: readonly Interval[];
}>;

/** Minutes are summed over courts and dates. `hour` passes 23 after a business date's midnight. */
export type OccupancyCell = {
  weekdayIndex: number;
  hour: number;
  availableMinutes: number;
  bookedMinutes: number;
};

/** Returns a function that counts the minutes of `intervals` in a range. Its ranges must ascend. */
function createOverlapCounter(intervals: readonly Interval[]): (range: Interval) => number {
  let index = 0;
  return ({ start, end }) => {
    let minutes = 0;
    for (
      let nextInterval = intervals[index];
      nextInterval && nextInterval.start < end;
      nextInterval = intervals[++index]
    ) {
      minutes += Math.max(0, Math.min(nextInterval.end, end) - Math.max(nextInterval.start, start));
      if (nextInterval.end > end) break;
    }
    return minutes;
  };
}

function createUsageCounters({ reservedIntervals, blockedIntervals }: CourtUsage) {
  return {
    countReservedMinutes: createOverlapCounter(reservedIntervals),
    countBlockedMinutes: createOverlapCounter(blockedIntervals),
  };
}

/** Splits `day`, the epoch minutes of `date`, at each full hour, opening and closing. */
function splitBusinessDay(schedule: Schedule, date: string, day: Interval) {
  const resolveMinute = createMinuteResolver(date, schedule.timeZone);
  const segments: (Interval & { hour: number; isOpen: boolean })[] = [];
  let wallMinute = 0;
  let { start } = day;
  function appendSegments(endWallMinute: number, isOpen: boolean) {
    while (wallMinute < endWallMinute) {
      const hour = Math.floor(wallMinute / 60);
      wallMinute = Math.min(hour * 60 + 60, endWallMinute);
      const end = resolveMinute(wallMinute);
      if (end <= start) continue;
      segments.push({ hour, isOpen, start, end });
      start = end;
    }
  }
  for (const openInterval of getOpeningIntervals(schedule, date)) {
    appendSegments(openInterval.start, false);
    appendSegments(openInterval.end, true);
  }
  appendSegments(MINUTES_PER_DAY, false);
  return segments;
}

/**
 * Returns a cell for each weekday and hour that is open or booked on any of the ascending `dates`.
 * A court counts on each date on which it is in service or booked. Its available time is the open
 * time that is not blocked, plus the time booked outside the opening hours.
 */
export function computeOccupancy(
  schedule: Schedule,
  dates: readonly string[],
  usages: readonly CourtUsage[],
): OccupancyCell[] {
  const courts = usages.map((usage) => ({
    court: usage.court,
    dailyCounters: createUsageCounters(usage),
    hourlyCounters: createUsageCounters(usage),
  }));
  const cells = new Map<number, OccupancyCell>();
  for (const date of dates) {
    const weekdayIndex = getWeekdayIndex(date);
    const day = getBusinessDayInterval(schedule, date);
    const countedCourts = courts.filter(
      ({ court, dailyCounters }) =>
        isCourtInService(court, date) ||
        dailyCounters.countReservedMinutes(day) > dailyCounters.countBlockedMinutes(day),
    );
    for (const segment of splitBusinessDay(schedule, date, day)) {
      const { hour, isOpen, start, end } = segment;
      let unblockedMinutes = 0;
      let bookedMinutes = 0;
      for (const { hourlyCounters } of countedCourts) {
        const blockedMinutes = hourlyCounters.countBlockedMinutes(segment);
        unblockedMinutes += end - start - blockedMinutes;
        bookedMinutes += hourlyCounters.countReservedMinutes(segment) - blockedMinutes;
      }
      if (!isOpen && bookedMinutes === 0) continue;
      const key = hour * 7 + weekdayIndex;
      const cell = cells.get(key) ?? { weekdayIndex, hour, availableMinutes: 0, bookedMinutes: 0 };
      cells.set(key, cell);
      cell.availableMinutes += isOpen ? unblockedMinutes : bookedMinutes;
      cell.bookedMinutes += bookedMinutes;
    }
  }
  return [...cells.values()];
}

/** Returns the occupancy of `date`, from 0 to 100. `reservations` is sorted by start. */
export function computeBookedPercent(
  club: Schedule & Readonly<{ courts: readonly (CourtService & { id: string })[] }>,
  date: string,
  reservations: readonly (Interval & { courtId: string; isCourtBlock: boolean })[],
): number {
  const usages = club.courts.map((court) => {
    const reservedIntervals = reservations.filter(({ courtId }) => courtId === court.id);
    return {
      court,
      reservedIntervals,
      blockedIntervals: reservedIntervals.filter(({ isCourtBlock }) => isCourtBlock),
    };
  });
  const cells = computeOccupancy(club, [date], usages);
  const availableMinutes = cells.reduce(
    (totalMinutes, cell) => totalMinutes + cell.availableMinutes,
    0,
  );
  const bookedMinutes = cells.reduce((totalMinutes, cell) => totalMinutes + cell.bookedMinutes, 0);
  return availableMinutes > 0 ? Math.round((100 * bookedMinutes) / availableMinutes) : 0;
}
