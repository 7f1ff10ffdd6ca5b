// The layout and totals of a club's day calendar. Intervals are in epoch minutes.
import { countDaysBetween, getWallDate, getWallMinute, MINUTES_PER_DAY } from './dates.ts';
import type { Interval } from './intervals.ts';
import { GRID_STEP_MINUTES } from './openingHours.ts';

type ReservedInterval = Interval & Readonly<{ isCourtBlock: boolean }>;

/**
 * Returns the part of `day` that the calendar draws: the opening hours, widened to every
 * reservation that starts on this day. A court block that reaches another day does not widen it.
 * A closed day with no reservation is drawn whole.
 */
export function getVisibleInterval(
  day: Interval,
  openIntervals: readonly Interval[],
  reservedIntervals: readonly ReservedInterval[],
): Interval {
  const intervals = [
    ...openIntervals,
    ...reservedIntervals.filter(({ start, end, isCourtBlock }) =>
      isCourtBlock ? start > day.start && end < day.end : start >= day.start,
    ),
  ];
  if (intervals.length === 0) return day;
  const snapToGrid = (minute: number, roundValue: (value: number) => number) =>
    day.start + roundValue((minute - day.start) / GRID_STEP_MINUTES) * GRID_STEP_MINUTES;
  return {
    start: snapToGrid(Math.min(...intervals.map(({ start }) => start)), Math.floor),
    end: Math.min(day.end, snapToGrid(Math.max(...intervals.map(({ end }) => end)), Math.ceil)),
  };
}

/** Returns the wall time of `timestamp` in minutes from the midnight of the business date `date`. */
export function getBusinessMinute(date: string, timestamp: string): number {
  return (
    countDaysBetween(date, getWallDate(timestamp)) * MINUTES_PER_DAY + getWallMinute(timestamp)
  );
}
