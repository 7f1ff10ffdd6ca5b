import { clipIntervals, sortIntervals, subtractIntervals, type Interval } from './intervals.ts';
import type { OpeningHours } from './openingHours.ts';
import { findPriceTable, getPriceRules, type PriceRule, type PriceTable } from './pricing.ts';

/** A null rate is time with no price. */
export type PriceSegment = Interval & Readonly<{ hourlyRateTetri: number | null }>;

type PricedCourt = Readonly<{ priceTables: readonly PriceTable[] }>;

/** Returns the rules of each weekday in the table that is in force on `date`. */
export function getWeeklyRules(priceTables: readonly PriceTable[], date: string): PriceRule[][] {
  const table = findPriceTable(priceTables, date);
  return Array.from({ length: 7 }, (_, weekdayIndex) => [
    ...(table?.weeklyRules[weekdayIndex] ?? []),
  ]);
}

/** Returns `rules` overwritten by `segment`. Adjacent rules with one rate are joined. */
export function applyPriceSegment(
  rules: readonly PriceRule[],
  { start, end, hourlyRateTetri }: PriceSegment,
): PriceRule[] {
  const parts = rules.flatMap((rule) =>
    subtractIntervals(rule, [{ start, end }]).map((interval) => ({ ...rule, ...interval })),
  );
  if (hourlyRateTetri !== null) parts.push({ start, end, hourlyRateTetri });

  const joinedRules: PriceRule[] = [];
  for (const rule of sortIntervals(parts)) {
    const previousRule = joinedRules.at(-1);
    if (previousRule?.end === rule.start && previousRule.hourlyRateTetri === rule.hourlyRateTetri)
      joinedRules[joinedRules.length - 1] = { ...previousRule, end: rule.end };
    else joinedRules.push(rule);
  }
  return joinedRules;
}

/** Returns the open time that has no price, and so cannot be booked. */
function listPriceGaps(
  openIntervals: readonly Interval[],
  rules: readonly PriceRule[],
): Interval[] {
  return openIntervals.flatMap((openInterval) => subtractIntervals(openInterval, rules));
}

/** Splits each weekday's opening hours by the rates that are in force on `date`. */
export function listWeeklySegments(
  { weeklyHours }: Pick<OpeningHours, 'weeklyHours'>,
  { priceTables }: PricedCourt,
  date: string,
): PriceSegment[][] {
  return getWeeklyRules(priceTables, date).map((rules, weekdayIndex) => {
    const openIntervals = weeklyHours[weekdayIndex] ?? [];
    return sortIntervals([
      ...openIntervals.flatMap((openInterval) => clipIntervals(rules, openInterval)),
      ...listPriceGaps(openIntervals, rules).map((gap) => ({ ...gap, hourlyRateTetri: null })),
    ]);
  });
}

/** Returns the override dates on which one of `courts` is open with no price. */
export function listUnpricedOverrideDates(
  { hoursByDate }: OpeningHours,
  courts: readonly PricedCourt[],
): string[] {
  return Object.entries(hoursByDate)
    .filter(([date, intervals]) =>
      courts.some(
        ({ priceTables }) => listPriceGaps(intervals, getPriceRules(priceTables, date)).length > 0,
      ),
    )
    .map(([date]) => date)
    .sort();
}

/** Returns the effective dates after `date`, in ascending order. */
export function listScheduledPriceDates(courts: readonly PricedCourt[], date: string): string[] {
  const dates = courts.flatMap(({ priceTables }) =>
    priceTables.map((table) => table.effectiveDate),
  );
  return [...new Set(dates)].filter((effectiveDate) => effectiveDate > date).sort();
}

/** Returns every segment of `courts` in the table in force on `date` and in the later tables. */
export function listUpcomingSegments(
  hours: Pick<OpeningHours, 'weeklyHours'>,
  courts: readonly PricedCourt[],
  date: string,
): PriceSegment[] {
  return [date, ...listScheduledPriceDates(courts, date)].flatMap((tableDate) =>
    courts.flatMap((court) => listWeeklySegments(hours, court, tableDate).flat()),
  );
}
