// Resolves a club's wall-clock hours and prices to epoch minutes, in which durations stay exact
// across midnight and across a change of UTC offset.
import { addDays, toEpochMinute } from './dates.ts';
import { appendHistory, type History } from './history.ts';
import { clipIntervals, type Interval } from './intervals.ts';
import { getOpeningIntervals, type OpeningHours, type WeeklyHours } from './openingHours.ts';
import { getPriceRules, type PriceRule, type PriceLayer } from './pricing.ts';
import { getLocalDate, resolveEpochMinute } from './timeZones.ts';

export type Schedule = OpeningHours & Readonly<{ timeZone: string }>;

function resolveIntervals<Item extends Interval>(
  items: readonly Item[],
  date: string,
  timeZone: string,
): Item[] {
  return items
    .map((item) => ({
      ...item,
      start: resolveEpochMinute(date, item.start, timeZone),
      end: resolveEpochMinute(date, item.end, timeZone),
    }))
    .filter(({ start, end }) => start < end);
}

/** A business date starts at its midnight, or at the previous date's closing if that is later. */
function getBusinessDayStart(schedule: Schedule, date: string): number {
  const previousDate = addDays(date, -1);
  const previousClosing = getOpeningIntervals(schedule, previousDate).at(-1)?.end ?? 0;
  return Math.max(
    resolveEpochMinute(previousDate, previousClosing, schedule.timeZone),
    resolveEpochMinute(date, 0, schedule.timeZone),
  );
}

/** Returns the epoch minutes that belong to `date`. Consecutive dates leave no gap or overlap. */
export function getBusinessDayInterval(schedule: Schedule, date: string): Interval {
  return {
    start: getBusinessDayStart(schedule, date),
    end: getBusinessDayStart(schedule, addDays(date, 1)),
  };
}

/** Returns Friday for Saturday 00:30 if Friday's hours last until then. */
export function getBusinessDate(schedule: Schedule, instant: Date): string {
  const date = getLocalDate(instant, schedule.timeZone);
  return toEpochMinute(instant) < getBusinessDayStart(schedule, date) ? addDays(date, -1) : date;
}

/**
 * Returns the history of `schedule` after a change to `weeklyHours` at the time `now`. The change
 * applies from the current business date, or from the next one if it would end the current one.
 */
export function recordReplacedHours(
  schedule: Schedule,
  weeklyHours: WeeklyHours,
  now: Date,
): History<WeeklyHours> {
  const businessDate = getBusinessDate(schedule, now);
  const isEndingDate = getBusinessDate({ ...schedule, weeklyHours }, now) > businessDate;
  const lastDate = isEndingDate ? businessDate : addDays(businessDate, -1);
  return appendHistory(schedule.weeklyHoursHistory ?? [], schedule.weeklyHours, lastDate);
}

/** Returns the opening hours of the business date `date`, in epoch minutes. */
export function resolveOpenIntervals(schedule: Schedule, date: string): Interval[] {
  const intervals = resolveIntervals(getOpeningIntervals(schedule, date), date, schedule.timeZone);
  return clipIntervals(intervals, getBusinessDayInterval(schedule, date));
}

/** Returns the open and priced time of the business date `date`, in epoch minutes. */
export function resolveDayRules(
  schedule: Schedule,
  priceLayers: readonly PriceLayer[],
  date: string,
): PriceRule[] {
  const rules = resolveIntervals(getPriceRules(priceLayers, date), date, schedule.timeZone);
  return resolveOpenIntervals(schedule, date).flatMap((openInterval) =>
    clipIntervals(rules, openInterval),
  );
}

/**
 * Returns the rules that a booking starting on `date` can use. They include the next date's, into
 * which a booking runs at a club that never closes.
 */
export function resolvePriceRules(
  schedule: Schedule,
  priceLayers: readonly PriceLayer[],
  date: string,
): PriceRule[] {
  return [date, addDays(date, 1)].flatMap((ruleDate) =>
    resolveDayRules(schedule, priceLayers, ruleDate),
  );
}
