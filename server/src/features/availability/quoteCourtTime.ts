import { type TimeSpan, toEpochInterval } from '@padel/core/domain/dates.ts';
import { computePrice } from '@padel/core/domain/pricing.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getBookableDates, getClubDay } from './clubDays.ts';

/** Returns the list price of `span` in tetri, or `undefined` if it is off the grid, closed or unpriced. */
export function findCourtPrice(club: Club, courtId: string, span: TimeSpan): number | undefined {
  const { startMinutes, courts } = getClubDay(club, getBusinessDate(club, span.startsAt));
  const interval = toEpochInterval(span);
  const day = courts.find(({ court }) => court.id === courtId)?.day;
  return day && startMinutes.includes(interval.start)
    ? computePrice(day.priceRules, interval)
    : undefined;
}

/** Throws unless `startsAt` is in the future and within the club's booking horizon. */
export function assertBookableStart(club: Club, startsAt: Date, now: Date): void {
  if (startsAt <= now) throw new ApiError('slot_started', { field: 'startsAt' });
  if (getBusinessDate(club, startsAt) > getBookableDates(club, now).lastDate) {
    throw new ApiError('beyond_booking_horizon', {
      field: 'startsAt',
      horizonDays: club.bookingHorizonDays,
    });
  }
}

/** Returns the price in tetri at which the club offers `span` to players, or throws why it does not. */
export function quoteCourtTime(club: Club, courtId: string, span: TimeSpan, now: Date): number {
  assertBookableStart(club, span.startsAt, now);
  const priceTetri = club.status === 'active' ? findCourtPrice(club, courtId, span) : undefined;
  if (priceTetri === undefined) throw new ApiError('slot_not_offered', { field: 'startsAt' });
  return priceTetri;
}
