import { addMinutes, listDates, MINUTES_PER_DAY, type TimeSpan } from '@padel/core/domain/dates.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { GAP_MARGIN_MINUTES } from '@padel/core/domain/slotOffers.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import type { Transaction } from '../../context.ts';
import type { Club } from '../clubs/clubSnapshots.ts';

/** The minutes from a business date's midnight in which a reservation can affect the date's slots. */
export const DAY_WINDOW = {
  start: -GAP_MARGIN_MINUTES,
  end: LATEST_CLOSING_MINUTE + Math.max(...BOOKING_DURATIONS_MINUTES) + GAP_MARGIN_MINUTES,
};

export type ZonedClub = Pick<Club, 'id' | 'timeZone'>;

/** Returns the business dates whose `DAY_WINDOW` overlaps `span`. */
function listAffectedDates({ startsAt, endsAt }: TimeSpan, timeZone: string): string[] {
  return listDates(
    getLocalDate(addMinutes(startsAt, MINUTES_PER_DAY - DAY_WINDOW.end), timeZone),
    getLocalDate(addMinutes(endsAt, -DAY_WINDOW.start - 1), timeZone),
  );
}

/** Makes the club's console refetch, and the grids that a reservation over any of `spans` can affect. */
export function publishReservations(
  { now, publishUpdate }: Transaction,
  { id, timeZone }: ZonedClub,
  spans: readonly TimeSpan[],
): void {
  const dates = new Set(spans.flatMap((span) => listAffectedDates(span, timeZone)));
  // The date may change before the commit.
  const isTodayAffected = [now, addMinutes(now, 1)].some((instant) =>
    dates.has(getLocalDate(instant, timeZone)),
  );
  publishUpdate(`club:${id}`);
  publishUpdate(`club-day:${id}:all`);
  if (isTodayAffected) publishUpdate(`club-day:${id}:today`);
  for (const date of dates) publishUpdate(`club-day:${id}:${date}`);
}
