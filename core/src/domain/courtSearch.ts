import { BOOKING_DURATIONS_MINUTES, type BookingDurationMinutes, parseEnum } from '../enums.ts';
import type { Interval } from './intervals.ts';

export const SORT_ORDERS = ['distance', 'time', 'price'] as const;

export type CourtSearch = Readonly<{
  /** Undefined means today. */
  date: string | undefined;
  window: Interval | undefined;
  durationMinutes: BookingDurationMinutes;
  isIndoorOnly: boolean;
  sortOrder: (typeof SORT_ORDERS)[number];
  isMapView: boolean;
}>;

export function parseDuration(text: string | undefined): BookingDurationMinutes {
  return parseEnum(BOOKING_DURATIONS_MINUTES, text) ?? BOOKING_DURATIONS_MINUTES[0];
}

/** Reads the query params of a link to the court search or to a club. */
export function parseCourtSearch({
  date,
  from,
  to,
  duration,
  indoor,
  sort,
  view,
}: Partial<Record<string, string>>): CourtSearch {
  return {
    date,
    window: Number(from) < Number(to) ? { start: Number(from), end: Number(to) } : undefined,
    durationMinutes: parseDuration(duration),
    isIndoorOnly: indoor === 'true',
    sortOrder: parseEnum(SORT_ORDERS, sort) ?? 'distance',
    isMapView: view === 'map',
  };
}

export function toWindowParams(window: CourtSearch['window']) {
  return { from: window?.start.toString(), to: window?.end.toString() };
}

/** Returns the params that carry `search` to a club or an alert. */
export function toSearchParams({ date, window, durationMinutes, isIndoorOnly }: CourtSearch) {
  return {
    date,
    ...toWindowParams(window),
    duration: String(durationMinutes),
    indoor: isIndoorOnly ? 'true' : undefined,
  };
}
