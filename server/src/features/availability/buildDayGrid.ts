import type { DayGrid } from '@padel/core/contract/availability.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import { containsInterval } from '@padel/core/domain/intervals.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import {
  findSlotRefusal,
  findStartRefusal,
  listOfferedSlots,
  type SlotSearch,
  UNBOUNDED_WINDOW,
} from '@padel/core/domain/slotOffers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { type ClubDay, getBookableDates, getClubDay, listCourtStates } from './clubDays.ts';
import type { IntervalReader } from './reservedTime.ts';

export type GridSearch = Readonly<{
  date: string;
  durationMinutes: number;
  discountPercent: number;
  now: Date;
}>;

/** Returns the starts that some court would offer if it had no reservation. */
function listRowStarts(clubDay: ClubDay, { durationMinutes, now }: SlotSearch): number[] {
  return clubDay.startMinutes.filter((start) => {
    const slot = { start, end: start + durationMinutes };
    return (
      !findStartRefusal(clubDay, start, now) &&
      clubDay.courts.some(({ day }) =>
        day.bookableIntervals.some((interval) => containsInterval(interval, slot)),
      )
    );
  });
}

export function buildDayGrid(
  club: Club,
  getReservedIntervals: IntervalReader,
  { date, durationMinutes, discountPercent, now }: GridSearch,
): DayGrid {
  const clubDay = getClubDay(club, date);
  const search = { window: UNBOUNDED_WINDOW, durationMinutes, now: toEpochMinute(now) };
  const courtStates = listCourtStates(clubDay.courts, getReservedIntervals, now);
  return {
    date,
    bookableDates: getBookableDates(club, now),
    discountPercent,
    startTimes: listRowStarts(clubDay, search).map(clubDay.formatMinute),
    courts: courtStates.map((courtState) => {
      const { id, name, sport, isIndoor } = courtState.court;
      const slots = listOfferedSlots(clubDay, courtState, search);
      return {
        id,
        name,
        sport,
        isIndoor,
        slots: slots.map(({ start, priceTetri }) => ({
          startsAt: clubDay.formatMinute(start),
          priceTetri: applyDiscount(priceTetri, discountPercent),
        })),
        slotRefusal: slots.length > 0 ? null : findSlotRefusal(clubDay, [courtState], search),
      };
    }),
  };
}
