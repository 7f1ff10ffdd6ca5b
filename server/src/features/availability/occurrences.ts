// The times and conflicts of anything that repeats weekly.
import type { Occurrence } from '@padel/core/contract/series.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import {
  type CourtSpan,
  createTimeSpan,
  doSpansOverlap,
  getDurationMinutes,
  getEnclosingSpan,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan, formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import { addWeeks } from '@padel/core/domain/weeklySeries.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { findCustomerPrice } from './quoteCourtTime.ts';

type Week = TimeSpan & Pick<Occurrence, 'date'>;
type CheckedWeek = Week & Pick<Occurrence, 'conflict'>;

/** Returns the instant on the business date `date` that has the wall time of `instant`. */
export function repeatWallTime(club: Club, instant: Date, date: string): Date {
  const ownDate = getBusinessDate(club, instant);
  if (date === ownDate) return instant;
  const minute = getBusinessMinute(ownDate, formatTimestamp(instant, club.timeZone));
  return resolveInstant(date, minute, club.timeZone);
}

/** Repeats `first` weekly at the same wall time. */
export function repeatWeekly<Span extends TimeSpan>(
  club: Club,
  first: Span,
  weekCount: number,
): (Span & Week)[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const date = addWeeks(getBusinessDate(club, first.startsAt), weekIndex);
    const startsAt = repeatWallTime(club, first.startsAt, date);
    return { ...first, date, ...createTimeSpan(startsAt, getDurationMinutes(first)) };
  });
}

/**
 * Adds its price and its conflict to each of `weeks`. A week with an `ownerId` is a move: unless
 * it has a conflict, that owner's present time is free for the other weeks.
 */
export async function listCourtOccurrences<Item extends Week & CourtSpan & { ownerId?: string }>(
  { db, now }: Pick<Transaction, 'db' | 'now'>,
  club: Club,
  weeks: readonly Item[],
  discountPercent = 0,
): Promise<(Item & CheckedWeek & { priceTetri: number | undefined })[]> {
  if (weeks.length === 0) return [];
  const courtIds = [...new Set(weeks.map(({ courtId }) => courtId))];
  const reservations = await listReservations(db, courtIds, getEnclosingSpan(weeks), now);
  const pricedWeeks = weeks.map((week) => ({
    ...week,
    priceTetri: findCustomerPrice(club, week.courtId, week, discountPercent),
    occupantIds: reservations
      .filter((row) => row.courtId === week.courtId && doSpansOverlap(row, week))
      .flatMap(({ ownerId }) => (ownerId === week.ownerId ? [] : ownerId)),
  }));
  const hasPricedWeek = pricedWeeks.some(({ priceTetri }) => priceTetri !== undefined);

  type PricedWeek = (typeof pricedWeeks)[number];
  function findConflict(week: PricedWeek, movingWeeks: PricedWeek[]): Occurrence['conflict'] {
    const otherWeeks = movingWeeks.filter((other) => other !== week);
    const isLeaving = (ownerId: string) =>
      otherWeeks.some((other) => other.ownerId === ownerId && !findConflict(other, otherWeeks));
    if (!week.occupantIds.every(isLeaving)) return 'taken';
    return hasPricedWeek && week.priceTetri === undefined ? 'closed' : null;
  }
  return pricedWeeks.map((week) => ({ ...week, conflict: findConflict(week, pricedWeeks) }));
}

/** Returns those of `occurrences` that are not skipped, or throws their conflicts. */
export function acceptOccurrences<Item extends CheckedWeek>(
  occurrences: readonly Item[],
  skippedDates: readonly string[] = [],
): Item[] {
  const weeks = occurrences.filter(({ date }) => !skippedDates.includes(date));
  const conflictDates = weeks.flatMap(({ date, conflict }) => (conflict ? date : []));
  if (conflictDates.length > 0)
    throw new ApiError(occurrences.length > 1 ? 'series_conflict' : 'slot_taken', {
      conflictDates,
    });
  if (weeks.length === 0)
    throw createValidationError('skippedDates', 'must leave at least one date');
  return weeks;
}

export function toOccurrence(
  { timeZone }: Club,
  week: CheckedWeek & { priceTetri: number | undefined },
): Occurrence {
  const { date, conflict, priceTetri = null } = week;
  return { date, conflict, priceTetri, ...formatTimeSpan(week, timeZone) };
}
