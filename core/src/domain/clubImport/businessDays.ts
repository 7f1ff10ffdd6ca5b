import { toEpochMinute } from '../dates.ts';
import type { Interval } from '../intervals.ts';
import type { PriceRule } from '../pricing.ts';
import {
  getBusinessDate,
  getBusinessDayInterval,
  resolveOpenIntervals,
  resolvePriceRules,
  type Schedule,
} from '../schedule.ts';
import type { ImportCourt } from './courtNames.ts';

/** The intervals and rules are in epoch minutes. */
export type BusinessDay = Readonly<{
  businessDate: string;
  dayInterval: Interval;
  openIntervals: readonly Interval[];
  getPriceRules: (court: ImportCourt) => PriceRule[];
}>;

export type DayResolver = (instant: Date) => BusinessDay;

function buildBusinessDay(club: Schedule, businessDate: string): BusinessDay {
  const rulesByCourtId: Partial<Record<string, PriceRule[]>> = {};
  return {
    businessDate,
    dayInterval: getBusinessDayInterval(club, businessDate),
    openIntervals: resolveOpenIntervals(club, businessDate),
    getPriceRules: ({ id, priceLayers }) =>
      (rulesByCourtId[id] ??= resolvePriceRules(club, priceLayers, businessDate)),
  };
}

/** Caches only the latest day, since a file's rows are mostly in date order. */
export function createDayResolver(club: Schedule): DayResolver {
  let day: BusinessDay | undefined;
  return (instant) => {
    const minute = toEpochMinute(instant);
    if (!day || minute < day.dayInterval.start || minute >= day.dayInterval.end)
      day = buildBusinessDay(club, getBusinessDate(club, instant));
    return day;
  };
}
