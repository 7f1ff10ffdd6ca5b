// Which slots a club offers to players, and why it offers no other. All minutes are epoch minutes.
import { type CourtDay, listSlots, type Slot } from './availability.ts';
import { addDays } from './dates.ts';
import {
  clipIntervals,
  containsInterval,
  doIntervalsOverlap,
  type Interval,
  mergeIntervals,
} from './intervals.ts';
import { GRID_STEP_MINUTES, listGridMinutes } from './openingHours.ts';
import { computePrice } from './pricing.ts';
import { getBusinessDayInterval, resolveOpenIntervals, type Schedule } from './schedule.ts';
import type { SlotRefusal } from './slotRefusals.ts';
import { resolveEpochMinute } from './timeZones.ts';

/** A slot that starts this soon may leave a gap. */
export const GAP_EXEMPTION_MINUTES = 180;

/** How far before and after a slot the reservations decide whether it leaves a gap. */
export const GAP_MARGIN_MINUTES = 2 * GRID_STEP_MINUTES;

export const UNBOUNDED_WINDOW: Interval = { start: -Infinity, end: Infinity };

/** A club's business date, before reservations and the current time apply. */
export type OpenDay = Readonly<{
  dayInterval: Interval;
  /** Includes the next date's hours, into which a game runs at a club that never closes. */
  openIntervals: readonly Interval[];
  /** Every grid start within this date's opening hours. */
  startMinutes: readonly number[];
  /** The date, and its midnight, on which this one enters the booking horizon. */
  bookingOpenDate: string;
  bookingOpenMinute: number;
  avoidsGaps: boolean;
}>;

/** `freeIntervals` is the result of `listFreeIntervals`. */
export type CourtState = Readonly<{
  day: CourtDay;
  reservedIntervals: readonly Interval[];
  freeIntervals: readonly Interval[];
}>;

/** A slot lies within `window`, so a window of exactly `durationMinutes` names one slot. */
export type SlotSearch = Readonly<{ window: Interval; durationMinutes: number; now: number }>;

export function buildOpenDay(
  club: Schedule & Readonly<{ bookingHorizonDays: number; avoidsGaps: boolean }>,
  date: string,
): OpenDay {
  const ownIntervals = resolveOpenIntervals(club, date);
  const nextIntervals = resolveOpenIntervals(club, addDays(date, 1));
  const bookingOpenDate = addDays(date, -club.bookingHorizonDays);
  return {
    dayInterval: getBusinessDayInterval(club, date),
    openIntervals: mergeIntervals([...ownIntervals, ...nextIntervals]),
    startMinutes: ownIntervals.flatMap(listGridMinutes),
    bookingOpenDate,
    bookingOpenMinute: resolveEpochMinute(bookingOpenDate, 0, club.timeZone),
    avoidsGaps: club.avoidsGaps,
  };
}

/** Whether the club is open throughout `interval`, which starts on the date of `openDay`. */
export function isOpenDuring(openDay: OpenDay, interval: Interval): boolean {
  return openDay.openIntervals.some((openInterval) => containsInterval(openInterval, interval));
}

/** Returns `undefined` if `interval` is off the grid, closed or unpriced. */
export function findListPrice(openDay: OpenDay, day: CourtDay, interval: Interval) {
  return openDay.startMinutes.includes(interval.start)
    ? computePrice(day.priceRules, interval)
    : undefined;
}

/** Whether `slot` leaves exactly one free grid step on one side, and any free time on the other. */
function leavesGap({ day, reservedIntervals }: CourtState, slot: Interval, now: number): boolean {
  const isFree = (interval: Interval) =>
    day.pricedIntervals.some((pricedInterval) => containsInterval(pricedInterval, interval)) &&
    !reservedIntervals.some((reservedInterval) => doIntervalsOverlap(reservedInterval, interval));
  const hasFreeMargins = (marginMinutes: number) =>
    isFree({ start: slot.start - marginMinutes, end: slot.end + marginMinutes });
  return (
    slot.start - now > GAP_EXEMPTION_MINUTES &&
    hasFreeMargins(GRID_STEP_MINUTES) &&
    !hasFreeMargins(GAP_MARGIN_MINUTES)
  );
}

/** Returns the slots for which `findSlotRefusal` is null, at list prices. `window` must be on the grid. */
export function listOfferedSlots(
  openDay: OpenDay,
  court: CourtState,
  { window, durationMinutes, now }: SlotSearch,
): Slot[] {
  if (now < openDay.bookingOpenMinute) return [];
  const { day, freeIntervals } = court;
  const intervals =
    window === UNBOUNDED_WINDOW ? freeIntervals : clipIntervals(freeIntervals, window);
  const slots = listSlots(day, intervals, durationMinutes);
  return openDay.avoidsGaps
    ? slots.filter(({ start }) => !leavesGap(court, { start, end: start + durationMinutes }, now))
    : slots;
}

/** Refuses a `start` on the date of `openDay` that has passed or is beyond the booking horizon. */
export function findStartRefusal(
  { bookingOpenDate, bookingOpenMinute }: OpenDay,
  start: number,
  now: number,
): SlotRefusal | null {
  if (start <= now) return { reason: 'started' };
  return now < bookingOpenMinute ? { reason: 'beyond_horizon', bookingOpenDate } : null;
}

/** Returns why none of `courts` has a slot for `search`, or null if one has. */
export function findSlotRefusal(
  openDay: OpenDay,
  courts: readonly CourtState[],
  { window, durationMinutes, now }: SlotSearch,
): SlotRefusal | null {
  const latestStart = window.end - durationMinutes;
  if (latestStart < window.start) return { reason: 'window_too_short' };
  const startRefusal = findStartRefusal(openDay, latestStart, now);
  if (startRefusal) return startRefusal;

  const openSlots = [...new Set([window.start, ...openDay.startMinutes])]
    .filter((start) => window.start <= start && start <= latestStart)
    .map((start) => ({ start, end: start + durationMinutes }))
    .filter((slot) => isOpenDuring(openDay, slot));
  if (openSlots.length === 0) return { reason: 'closed' };

  const futureSlots = openSlots.filter(({ start }) => start > now);
  if (futureSlots.length === 0) return { reason: 'started' };

  const pricedSlots = courts
    .flatMap((court) => futureSlots.map((slot) => ({ court, slot })))
    .filter(({ court, slot }) => findListPrice(openDay, court.day, slot) !== undefined);
  if (pricedSlots.length === 0) return { reason: 'unpriced' };

  const freeSlots = pricedSlots.filter(({ court, slot }) =>
    court.freeIntervals.some((freeInterval) => containsInterval(freeInterval, slot)),
  );
  if (freeSlots.length === 0) return { reason: 'taken' };

  return openDay.avoidsGaps && freeSlots.every(({ court, slot }) => leavesGap(court, slot, now))
    ? { reason: 'leaves_gap' }
    : null;
}

/** Picks `slotCount` of the ascending `slots`: the first one of each equal part of their time range. */
export function spreadSlots<Item extends Slot>(slots: readonly Item[], slotCount: number): Item[] {
  const firstStart = slots[0]?.start ?? 0;
  const partMinutes = ((slots.at(-1)?.start ?? 0) - firstStart) / slotCount;
  const pickedSlots: Item[] = [];
  for (const [index, slot] of slots.entries()) {
    const missingCount = slotCount - pickedSlots.length;
    const isInNextPart = slot.start >= firstStart + pickedSlots.length * partMinutes;
    if (missingCount > 0 && (isInNextPart || slots.length - index <= missingCount))
      pickedSlots.push(slot);
  }
  return pickedSlots;
}
