import { addDays, getWallDate, getWallMinute, getWeekdayIndex, MINUTES_PER_DAY } from './dates.ts';
import { getValueOnDate, type History } from './history.ts';
import { type Interval, mergeIntervals } from './intervals.ts';

/** Slot starts, opening hours and price rules are multiples of this. */
export const GRID_STEP_MINUTES = 30;

/** A business date ends at 06:00 of the next calendar date at the latest. */
export const LATEST_CLOSING_MINUTE = 1800;

/** Index 0 is Monday. */
export type WeeklyHours = readonly (readonly Interval[])[];

/** Intervals are in minutes from the business date's midnight, and may pass 1440. */
export type OpeningHours = Readonly<{
  weeklyHours: WeeklyHours;
  /** Absent from a coach's hours and from API responses, which describe no past date. */
  weeklyHoursHistory?: History<WeeklyHours>;
  /** Replaces the weekly hours on a date; an empty list is a closure. */
  hoursByDate: Readonly<Record<string, readonly Interval[]>>;
}>;

export function getOpeningIntervals(hours: OpeningHours, date: string): readonly Interval[] {
  const weeklyHours = getValueOnDate(hours.weeklyHoursHistory ?? [], hours.weeklyHours, date);
  return hours.hoursByDate[date] ?? weeklyHours[getWeekdayIndex(date)] ?? [];
}

/** Returns `weeklyHours` with `intervals` on each of `weekdayIndexes`. */
export function replaceWeekdayHours(
  weeklyHours: readonly Interval[][],
  weekdayIndexes: readonly number[],
  intervals: Interval[],
): Interval[][] {
  return weeklyHours.map((currentIntervals, weekdayIndex) =>
    weekdayIndexes.includes(weekdayIndex) ? intervals : currentIntervals,
  );
}

/** Returns the hours of the first of `weekdayIndexes` that is not closed. */
export function findWeekdayHours(
  weeklyHours: readonly Interval[][],
  weekdayIndexes: readonly number[],
): Interval[] | undefined {
  return weeklyHours.find(
    (intervals, weekdayIndex) => intervals.length > 0 && weekdayIndexes.includes(weekdayIndex),
  );
}

export function omitPastOverrides(
  hoursByDate: Readonly<Record<string, Interval[]>>,
  businessDate: string,
): Record<string, Interval[]> {
  return Object.fromEntries(Object.entries(hoursByDate).filter(([date]) => date >= businessDate));
}

/** Returns the overrides on the dates of `periods`. */
export function pickOverrides(
  hoursByDate: Readonly<Record<string, Interval[]>>,
  periods: readonly { firstDate: string; lastDate: string }[],
): Record<string, Interval[]> {
  return Object.fromEntries(
    Object.entries(hoursByDate).filter(([date]) =>
      periods.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate),
    ),
  );
}

/** The same hours on every date from `firstDate` to `lastDate`, both included. */
export type OverrideRange = { firstDate: string; lastDate: string; intervals: Interval[] };

/** Joins consecutive dates that have equal hours. `overrides` is sorted by date. */
export function groupOverrides(
  overrides: readonly { date: string; intervals: Interval[] }[],
): OverrideRange[] {
  const ranges: OverrideRange[] = [];
  for (const { date, intervals } of overrides) {
    const previousRange = ranges.at(-1);
    if (
      previousRange?.lastDate === addDays(date, -1) &&
      JSON.stringify(previousRange.intervals) === JSON.stringify(intervals)
    )
      previousRange.lastDate = date;
    else ranges.push({ firstDate: date, lastDate: date, intervals });
  }
  return ranges;
}

export function listOverrideRanges(
  hoursByDate: Readonly<Record<string, Interval[]>>,
): OverrideRange[] {
  const overrides = Object.entries(hoursByDate).map(([date, intervals]) => ({ date, intervals }));
  return groupOverrides(overrides.sort((first, second) => first.date.localeCompare(second.date)));
}

/** Returns `start`, `start + 30` and so on, below `end`. */
export function listGridMinutes({ start, end }: Interval): number[] {
  const stepCount = Math.ceil((end - start) / GRID_STEP_MINUTES);
  return Array.from({ length: stepCount }, (_, index) => start + index * GRID_STEP_MINUTES);
}

/** Returns, for a time picker, the starts on `date` of a game that ends by closing time. */
export function listOpenStarts(hours: OpeningHours, date: string, durationMinutes: number) {
  const ownIntervals = getOpeningIntervals(hours, date);
  const nextIntervals = getOpeningIntervals(hours, addDays(date, 1)).map(({ start, end }) => ({
    start: start + MINUTES_PER_DAY,
    end: end + MINUTES_PER_DAY,
  }));
  const openIntervals = mergeIntervals([...ownIntervals, ...nextIntervals]);
  return ownIntervals
    .flatMap(listGridMinutes)
    .filter((minute) =>
      openIntervals.some(({ start, end }) => start <= minute && minute + durationMinutes <= end),
    );
}

/** Returns the date whose evening a time after midnight continues, or `undefined` for a later time. */
export function findEveningDate(timestamp: string): string | undefined {
  const isAfterMidnight = getWallMinute(timestamp) + MINUTES_PER_DAY < LATEST_CLOSING_MINUTE;
  return isAfterMidnight ? addDays(getWallDate(timestamp), -1) : undefined;
}

/** Returns the business date of `timestamp`, which has the club's offset, without a time zone database. */
export function getWallBusinessDate(hours: OpeningHours, timestamp: string): string {
  const date = getWallDate(timestamp);
  const previousDate = addDays(date, -1);
  const previousClosing = getOpeningIntervals(hours, previousDate).at(-1)?.end ?? 0;
  return getWallMinute(timestamp) + MINUTES_PER_DAY < previousClosing ? previousDate : date;
}
