import { getWeekdayIndex } from './dates.ts';
import type { Interval } from './intervals.ts';

export type PriceRule = Interval & Readonly<{ hourlyRateTetri: number }>;

/** One court's prices from `effectiveDate` on. Index 0 of `weeklyRules` is Monday. */
export type PriceTable = Readonly<{
  effectiveDate: string;
  weeklyRules: readonly (readonly PriceRule[])[];
}>;

/** Returns the table in force on `date`. `priceTables` is sorted by `effectiveDate`. */
export function findPriceTable(
  priceTables: readonly PriceTable[],
  date: string,
): PriceTable | undefined {
  return priceTables.findLast(({ effectiveDate }) => effectiveDate <= date);
}

export function getPriceRules(
  priceTables: readonly PriceTable[],
  date: string,
): readonly PriceRule[] {
  return findPriceTable(priceTables, date)?.weeklyRules[getWeekdayIndex(date)] ?? [];
}

/**
 * Returns the price of `interval` in tetri, prorated across the sorted, disjoint `rules`, or
 * `undefined` if any part of it has no rule.
 */
export function computePrice(rules: readonly PriceRule[], interval: Interval): number | undefined {
  let cursor = interval.start;
  let tetriMinutes = 0;
  for (const rule of rules) {
    if (rule.end <= cursor) continue;
    if (rule.start > cursor) return undefined;
    const end = Math.min(rule.end, interval.end);
    tetriMinutes += (end - cursor) * rule.hourlyRateTetri;
    if (end === interval.end) return Math.round(tetriMinutes / 60);
    cursor = end;
  }
  return undefined;
}
