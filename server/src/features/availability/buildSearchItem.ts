import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { countFreeMinutes, type Slot } from '@padel/core/domain/availability.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import {
  findSlotRefusal,
  listOfferedSlots,
  spreadSlots,
  UNBOUNDED_WINDOW,
} from '@padel/core/domain/slotOffers.ts';
import { resolveEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { PageRequest } from '../../database/pagination.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getClubDay, listCourtStates } from './clubDays.ts';
import type { ReservedTime } from './reservedTime.ts';

const SLOTS_PER_CLUB = 4;

export type Search = Omit<RouteQuery<'GET /clubs'>, 'cityId' | keyof PageRequest> &
  Readonly<{ date: string; now: Date }>;

export type SearchedClub = Readonly<{
  club: Club;
  reservedTime: ReservedTime;
  discountPercent: number;
}>;

type CourtSlot = Slot & { courtId: string };

function resolveWindow({ date, fromMinute, toMinute }: Search, timeZone: string): Interval {
  if (fromMinute === undefined && toMinute === undefined) return UNBOUNDED_WINDOW;
  return {
    start: fromMinute === undefined ? -Infinity : resolveEpochMinute(date, fromMinute, timeZone),
    end: toMinute === undefined ? Infinity : resolveEpochMinute(date, toMinute, timeZone),
  };
}

function pickSuggestions(slots: CourtSlot[], { slotOrder }: Search, window: Interval): CourtSlot[] {
  slots.sort(
    (first, second) =>
      (slotOrder === 'price' && first.priceTetri - second.priceTetri) || first.start - second.start,
  );
  return slotOrder === 'time' && window === UNBOUNDED_WINDOW
    ? spreadSlots(slots, SLOTS_PER_CLUB)
    : slots.slice(0, SLOTS_PER_CLUB);
}

export function buildSearchItem(
  { club, reservedTime, discountPercent }: SearchedClub,
  search: Search,
): ClubSearchItem {
  const { durationMinutes, now } = search;
  const clubDay = getClubDay(club, search.date);
  const matchingCourts = clubDay.courts.filter(
    ({ court }) =>
      court.sport === (search.sport ?? court.sport) &&
      court.isIndoor === (search.isIndoor ?? court.isIndoor),
  );
  const courts = listCourtStates(matchingCourts, reservedTime.getIntervals, now);
  const window = resolveWindow(search, club.timeZone);
  const slotSearch = { window, durationMinutes, now: toEpochMinute(now) };
  const cheapestByStart = new Map<number, CourtSlot>();
  let freeMinutes = 0;
  for (const courtState of slotSearch.now < clubDay.bookingOpenMinute ? [] : courts) {
    freeMinutes += countFreeMinutes(courtState.day, courtState.freeIntervals);
    for (const { start, priceTetri } of listOfferedSlots(clubDay, courtState, slotSearch)) {
      if (priceTetri < (cheapestByStart.get(start)?.priceTetri ?? Infinity))
        cheapestByStart.set(start, { start, priceTetri, courtId: courtState.court.id });
    }
  }
  const slots = pickSuggestions([...cheapestByStart.values()], search, window);

  const { id, name, kind, address, latitude, longitude } = club;
  return {
    id,
    name,
    kind,
    address,
    latitude,
    longitude,
    photoId: club.photoIds[0] ?? null,
    courtCount: courts.length,
    indoorCourtCount: courts.filter(({ court }) => court.isIndoor).length,
    closingMinute: getOpeningIntervals(club, search.date).at(-1)?.end ?? null,
    freeHourCount: Math.floor(freeMinutes / 60),
    slots: slots.map(({ start, priceTetri, courtId }) => ({
      startsAt: clubDay.formatMinute(start),
      priceTetri: applyDiscount(priceTetri, discountPercent),
      courtId,
    })),
    slotRefusal: slots.length > 0 ? null : findSlotRefusal(clubDay, courts, slotSearch),
    discountPercent,
  };
}
