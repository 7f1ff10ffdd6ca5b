// The dates of anything that repeats weekly. They are business dates.
import { addDays, countDaysBetween } from './dates.ts';

/** The weeks that one request creates. */
export const MAX_SERIES_WEEKS = 52;
/** The weeks that a series has ahead after an extension, and so that one request changes. */
export const MAX_UPCOMING_SERIES_WEEKS = 2 * MAX_SERIES_WEEKS;

const DAYS_PER_WEEK = 7;

export function addWeeks(date: string, weekCount: number): string {
  return addDays(date, DAYS_PER_WEEK * weekCount);
}

function countWeeksBetween(fromDate: string, toDate: string): number {
  return countDaysBetween(fromDate, toDate) / DAYS_PER_WEEK;
}

/**
 * Returns `weeks`, which are sorted and not before `fromDate`, as they follow the move of `fromDate`
 * to `toDate`. All get its weekday and distinct dates, and a gap in the series stays.
 */
export function shiftWeeks<Week extends { date: string }>(
  weeks: readonly Week[],
  fromDate: string,
  toDate: string,
): Week[] {
  let weekIndex = -1;
  return weeks.map((week) => {
    weekIndex = Math.max(weekIndex + 1, Math.round(countWeeksBetween(fromDate, week.date)));
    return { ...week, date: addWeeks(toDate, weekIndex) };
  });
}

/** Returns the first date with the weekday of `date` after the week of `lastDate`, from `today` on. */
export function getExtensionDate(date: string, lastDate: string, today: string): string {
  const weekIndex = Math.round(countWeeksBetween(date, lastDate)) + 1;
  return addWeeks(date, Math.max(weekIndex, Math.ceil(countWeeksBetween(date, today))));
}

/** A payment for a series covers no week that was given to another customer. */
export function listPayableWeeks<Week extends { customerId: string; dueTetri: number }>(
  weeks: readonly Week[],
  customerId: string | null,
): (Week & { amountTetri: number })[] {
  return weeks
    .filter((week) => week.customerId === customerId && week.dueTetri > 0)
    .map((week) => ({ ...week, amountTetri: week.dueTetri }));
}
