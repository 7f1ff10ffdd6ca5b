import { getWeekdayIndex } from './dates.ts';
import { type Interval, sortIntervals, subtractIntervals } from './intervals.ts';

export type PriceRule = Interval & Readonly<{ hourlyRateTetri: number }>;

/** A null rate is time with no price. */
export type PriceSegment = Interval & Readonly<{ hourlyRateTetri: number | null }>;

/** Business dates, both included. A null `lastDate` is no end. */
export type PricePeriod = Readonly<{ firstDate: string; lastDate: string | null }>;

/** The hours that a price change sets on one court. Index 0 of `weeklySegments` is Monday. */
export type PriceLayer = PricePeriod & Readonly<{ weeklySegments: PriceSegment[][] }>;

/** Orders layers by precedence: one that begins later overrides, and then one that ends sooner. */
export function comparePeriods(first: PricePeriod, second: PricePeriod): number {
  const getEnd = ({ lastDate }: PricePeriod) => lastDate ?? '9999-12-31';
  return (
    first.firstDate.localeCompare(second.firstDate) || getEnd(second).localeCompare(getEnd(first))
  );
}

/** Returns sorted, disjoint segments in which each minute has its last rate in `segments`. */
export function flattenSegments(segments: readonly PriceSegment[]): PriceSegment[] {
  const parts: PriceSegment[] = [];
  for (const { hourlyRateTetri, ...interval } of [...segments].reverse())
    parts.push(...subtractIntervals(interval, parts).map((part) => ({ ...part, hourlyRateTetri })));

  const joinedParts: PriceSegment[] = [];
  for (const part of sortIntervals(parts)) {
    const previousPart = joinedParts.at(-1);
    if (previousPart?.end === part.start && previousPart.hourlyRateTetri === part.hourlyRateTetri)
      joinedParts[joinedParts.length - 1] = { ...previousPart, end: part.end };
    else joinedParts.push(part);
  }
  return joinedParts;
}

export function containsDate({ firstDate, lastDate }: PricePeriod, date: string): boolean {
  return firstDate <= date && date <= (lastDate ?? date);
}

/** Returns a weekday's rules under the layers in force on `date`. `layers` is sorted by `comparePeriods`. */
export function getPriceRules(
  layers: readonly PriceLayer[],
  date: string,
  weekdayIndex = getWeekdayIndex(date),
): PriceRule[] {
  const segments = layers
    .filter((layer) => containsDate(layer, date))
    .flatMap(({ weeklySegments }) => weeklySegments[weekdayIndex] ?? []);
  return flattenSegments(segments).filter(
    (segment): segment is PriceRule => segment.hourlyRateTetri !== null,
  );
}

/** Returns what a customer pays for court time with the list price `listPriceTetri`. */
export function applyDiscount(listPriceTetri: number, discountPercent: number): number {
  return Math.round((listPriceTetri * (100 - discountPercent)) / 100);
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
