// All minutes in this module are epoch minutes.
import { BOOKING_DURATIONS_MINUTES } from '../enums.ts';
import { addDays } from './dates.ts';
import { clipIntervals, type Interval, mergeIntervals, subtractIntervals } from './intervals.ts';
import { GRID_STEP_MINUTES } from './openingHours.ts';
import { computePrice, type PriceLayer, type PriceRule } from './pricing.ts';
import {
  getBusinessDayInterval,
  resolveDayRules,
  resolvePriceRules,
  type Schedule,
} from './schedule.ts';

/** One court's offer on one business date, before reservations and the current time apply. */
export type CourtDay = Readonly<{
  dayInterval: Interval;
  priceRules: readonly PriceRule[];
  /** Open and priced runs that begin on this date. The last may continue into the next date. */
  bookableIntervals: readonly Interval[];
  /** The open and priced time of this date and both adjacent ones. */
  pricedIntervals: readonly Interval[];
}>;

export type Slot = Readonly<{ start: number; priceTetri: number }>;

export function buildCourtDay(
  schedule: Schedule,
  priceLayers: readonly PriceLayer[],
  date: string,
): CourtDay {
  const dayInterval = getBusinessDayInterval(schedule, date);
  const priceRules = resolvePriceRules(schedule, priceLayers, date);
  const previousRules = resolveDayRules(schedule, priceLayers, addDays(date, -1));
  const bookableIntervals = mergeIntervals(priceRules).filter(
    ({ start }) => start < dayInterval.end,
  );
  return {
    dayInterval,
    priceRules: bookableIntervals.flatMap((interval) => clipIntervals(priceRules, interval)),
    bookableIntervals,
    pricedIntervals: mergeIntervals([...previousRules, ...priceRules]),
  };
}

/** Returns the bookable time outside `reservedIntervals`. Each interval starts on the grid, after `now`. */
export function listFreeIntervals(
  day: CourtDay,
  reservedIntervals: readonly Interval[],
  now: number,
): Interval[] {
  const freeIntervals: Interval[] = [];
  for (const bookableInterval of day.bookableIntervals) {
    for (const { start, end } of subtractIntervals(bookableInterval, reservedIntervals)) {
      const earliestStart = Math.max(start, Math.floor(now) + 1);
      const stepCount = Math.ceil((earliestStart - bookableInterval.start) / GRID_STEP_MINUTES);
      const gridStart = bookableInterval.start + stepCount * GRID_STEP_MINUTES;
      if (gridStart < Math.min(end, day.dayInterval.end))
        freeIntervals.push({ start: gridStart, end });
    }
  }
  return freeIntervals;
}

/** Returns every slot of `durationMinutes` that fits in `freeIntervals` and starts on this date. */
export function listSlots(
  day: CourtDay,
  freeIntervals: readonly Interval[],
  durationMinutes: number,
): Slot[] {
  const slots: Slot[] = [];
  for (const freeInterval of freeIntervals) {
    const latestStart = Math.min(freeInterval.end - durationMinutes, day.dayInterval.end - 1);
    for (let { start } = freeInterval; start <= latestStart; start += GRID_STEP_MINUTES) {
      const priceTetri = computePrice(day.priceRules, { start, end: start + durationMinutes });
      if (priceTetri !== undefined) slots.push({ start, priceTetri });
    }
  }
  return slots;
}

/** Counts this date's free minutes, without gaps shorter than the shortest booking. */
export function countFreeMinutes(day: CourtDay, freeIntervals: readonly Interval[]): number {
  let freeMinutes = 0;
  for (const { start, end } of freeIntervals) {
    if (end - start >= BOOKING_DURATIONS_MINUTES[0])
      freeMinutes += Math.min(end, day.dayInterval.end) - start;
  }
  return freeMinutes;
}
