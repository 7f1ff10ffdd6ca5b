import type { Period } from '../contract/primitives.ts';
import { addDays, countDaysBetween, getMonthStart } from './dates.ts';

/** Returns the whole calendar month of `date`. */
export function getMonthPeriod(date: string): Period {
  const firstDate = getMonthStart(date);
  return { firstDate, lastDate: addDays(getMonthStart(addDays(firstDate, 31)), -1) };
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.firstDate === second.firstDate && first.lastDate === second.lastDate;
}

/**
 * Returns as many dates as `period` has, ending just before it. A whole month gives the whole previous
 * month, and with `isMonthToDate` a month's first dates give those of the previous month.
 */
export function getPreviousPeriod(period: Period, isMonthToDate = false): Period {
  const lastDate = addDays(period.firstDate, -1);
  const dayOffset = countDaysBetween(period.firstDate, period.lastDate);
  const previousMonth = getMonthPeriod(lastDate);
  if (isSamePeriod(period, getMonthPeriod(period.firstDate))) return previousMonth;
  if (!isMonthToDate) return { firstDate: addDays(lastDate, -dayOffset), lastDate };
  const matchingDate = addDays(previousMonth.firstDate, dayOffset);
  return matchingDate < lastDate ? { ...previousMonth, lastDate: matchingDate } : previousMonth;
}

/** Returns the name of an exported file, without its extension. */
export function formatExportName(
  subject: string,
  { firstDate, lastDate }: Partial<Period>,
): string {
  return [subject, firstDate, lastDate].filter(Boolean).join('-');
}
