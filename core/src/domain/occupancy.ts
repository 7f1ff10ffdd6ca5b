import { getWeekdayIndex } from './dates.ts';
import type { Interval } from './intervals.ts';
import { getOpeningIntervals } from './openingHours.ts';
import { getBusinessDayStart, type Schedule } from './schedule.ts';
import { createMinuteResolver } from './timeZones.ts';

/** One court's sorted, disjoint intervals, in epoch minutes. `reserved` includes `blocked`. */
export type CourtUsage = Readonly<Record<'reserved' | 'blocked', readonly Interval[]>>;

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
    for (let next = intervals[index]; next && next.start < end; next = intervals[++index]) {
      minutes += Math.max(0, Math.min(next.end, end) - Math.max(next.start, start));
      if (next.end > end) break;
    }
    return minutes;
  };
}

/** Splits the opening hours of the ascending `dates` at each full hour, in epoch minutes. */
function listOpenHours(schedule: Schedule, dates: readonly string[]) {
  const openHours: (Interval & Pick<OccupancyCell, 'weekdayIndex' | 'hour'>)[] = [];
  for (const date of dates) {
    const weekdayIndex = getWeekdayIndex(date);
    const resolveMinute = createMinuteResolver(date, schedule.timeZone);
    for (const open of getOpeningIntervals(schedule, date)) {
      // Time that two dates' hours both cover belongs to the earlier date.
      let start = Math.max(resolveMinute(open.start), getBusinessDayStart(schedule, date));
      for (let hour = Math.floor(open.start / 60); hour * 60 < open.end; hour += 1) {
        const end = resolveMinute(Math.min(hour * 60 + 60, open.end));
        if (end <= start) continue;
        openHours.push({ weekdayIndex, hour, start, end });
        start = end;
      }
    }
  }
  return openHours;
}

/** Returns a cell for each weekday and hour that is open on any of `dates`. Blocked time is not available. */
export function computeOccupancy(
  schedule: Schedule,
  dates: readonly string[],
  courts: readonly CourtUsage[],
): OccupancyCell[] {
  const counters = courts.map(({ reserved, blocked }) => ({
    countReserved: createOverlapCounter(reserved),
    countBlocked: createOverlapCounter(blocked),
  }));
  const cells = new Map<number, OccupancyCell>();
  for (const openHour of listOpenHours(schedule, dates)) {
    const { weekdayIndex, hour, start, end } = openHour;
    const key = hour * 7 + weekdayIndex;
    const cell = cells.get(key) ?? { weekdayIndex, hour, availableMinutes: 0, bookedMinutes: 0 };
    cells.set(key, cell);
    for (const { countReserved, countBlocked } of counters) {
      const blockedMinutes = countBlocked(openHour);
      cell.availableMinutes += end - start - blockedMinutes;
      cell.bookedMinutes += countReserved(openHour) - blockedMinutes;
    }
  }
  return [...cells.values()];
}
