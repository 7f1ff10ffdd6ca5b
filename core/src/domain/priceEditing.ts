import { addDays } from './dates.ts';
import { clipIntervals, containsInterval, type Interval } from './intervals.ts';
import type { OpeningHours } from './openingHours.ts';
import {
  comparePeriods,
  containsDate,
  flattenSegments,
  getPriceRules,
  type PriceLayer,
  type PricePeriod,
  type PriceRule,
  type PriceSegment,
} from './pricing.ts';

type PricedCourt = Readonly<{ priceLayers: readonly PriceLayer[] }>;

/** The time to which a price change gives one rate. */
export type PriceScope = Interval &
  PricePeriod &
  Readonly<{ courtIds: string[]; weekdayIndexes: number[] }>;

/** Returns the rules of each weekday that are in force on `date`. */
export function getWeeklyRules({ priceLayers }: PricedCourt, date: string): PriceRule[][] {
  return Array.from({ length: 7 }, (_, index) => getPriceRules(priceLayers, date, index));
}

/** Returns what the court's layer for exactly `period` sets on a weekday. */
export function getLayerSegments(
  { priceLayers }: PricedCourt,
  period: PricePeriod,
  weekdayIndex: number,
): PriceSegment[] {
  const layer = priceLayers.find((candidate) => comparePeriods(candidate, period) === 0);
  return layer?.weeklySegments[weekdayIndex] ?? [];
}

/** Returns the court without the layers that override the one for `period`. */
function omitOverridingLayers({ priceLayers }: PricedCourt, period: PricePeriod) {
  return { priceLayers: priceLayers.filter((layer) => comparePeriods(layer, period) <= 0) };
}

/** Splits `intervals` by rate. */
function listSegments(intervals: readonly Interval[], rules: readonly PriceRule[]): PriceSegment[] {
  return intervals.flatMap(({ start, end }) =>
    flattenSegments([
      { start, end, hourlyRateTetri: null },
      ...clipIntervals(rules, { start, end }),
    ]),
  );
}

/** Returns the distinct rates that a change of `scope` replaces on its first date. */
export function listReplacedRates(
  courts: readonly (PricedCourt & { id: string })[],
  scope: PriceScope,
): (number | null)[] {
  const segments = courts
    .filter(({ id }) => scope.courtIds.includes(id))
    .map((court) => getWeeklyRules(omitOverridingLayers(court, scope), scope.firstDate))
    .flatMap((weeklyRules) =>
      weeklyRules.filter((_, index) => scope.weekdayIndexes.includes(index)),
    )
    .flatMap((rules) => listSegments([scope], rules));
  return [...new Set(segments.map(({ hourlyRateTetri }) => hourlyRateTetri))];
}

/** Splits each weekday's opening hours by the rates that are in force on `date`. */
export function listWeeklySegments(
  { weeklyHours }: Pick<OpeningHours, 'weeklyHours'>,
  court: PricedCourt,
  date: string,
): PriceSegment[][] {
  return getWeeklyRules(court, date).map((rules, weekdayIndex) =>
    listSegments(weeklyHours[weekdayIndex] ?? [], rules),
  );
}

/** Returns the last date of the change that sets all of `interval` on `date`, or null if it has none. */
export function findRateLastDate(
  { priceLayers }: PricedCourt,
  date: string,
  weekdayIndex: number,
  interval: Interval,
): string | null {
  const layer = priceLayers.findLast(
    (candidate) =>
      containsDate(candidate, date) &&
      candidate.weeklySegments[weekdayIndex]?.some((segment) =>
        containsInterval(segment, interval),
      ),
  );
  return layer?.lastDate ?? null;
}

/** Returns the override dates on which one of `courts` is open with no price. */
export function listUnpricedOverrideDates(
  { hoursByDate }: OpeningHours,
  courts: readonly PricedCourt[],
): string[] {
  return Object.entries(hoursByDate)
    .filter(([date, intervals]) =>
      courts
        .flatMap(({ priceLayers }) => listSegments(intervals, getPriceRules(priceLayers, date)))
        .some(({ hourlyRateTetri }) => hourlyRateTetri === null),
    )
    .map(([date]) => date)
    .sort();
}

/** Whether `period` begins after `date`, or has a last date that has not passed. */
export function isScheduled({ firstDate, lastDate }: PricePeriod, date: string): boolean {
  return lastDate === null ? firstDate > date : lastDate >= date;
}

/** Returns the distinct periods that are scheduled on `date`, by precedence. */
export function listScheduledPeriods(courts: readonly PricedCourt[], date: string): PricePeriod[] {
  const periods = courts
    .flatMap(({ priceLayers }) => priceLayers.filter((layer) => isScheduled(layer, date)))
    .map(
      ({ firstDate, lastDate }) => [`${firstDate} ${lastDate}`, { firstDate, lastDate }] as const,
    );
  return [...new Map(periods).values()].sort(comparePeriods);
}

/** Returns `date` and each later date on which a layer begins or has just ended, in ascending order. */
export function listPriceDates(courts: readonly PricedCourt[], date: string): string[] {
  const changeDates = listScheduledPeriods(courts, date).flatMap(({ firstDate, lastDate }) =>
    lastDate ? [firstDate, addDays(lastDate, 1)] : firstDate,
  );
  return [date, ...new Set(changeDates.filter((changeDate) => changeDate > date).sort())];
}

/** Returns every segment that `courts` have on `date` or later. */
export function listUpcomingSegments(
  hours: Pick<OpeningHours, 'weeklyHours'>,
  courts: readonly PricedCourt[],
  date: string,
): PriceSegment[] {
  return listPriceDates(courts, date).flatMap((priceDate) =>
    courts.flatMap((court) => listWeeklySegments(hours, court, priceDate).flat()),
  );
}
