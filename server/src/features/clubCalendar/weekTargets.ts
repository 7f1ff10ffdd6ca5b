import { createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { shiftWeeks } from '@padel/core/domain/weeklySeries.ts';
import { repeatWallTime } from '../availability/occurrences.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import type { BookingUpdate } from './applyBookingUpdate.ts';
import type { ClubBookingRow } from './bookingRows.ts';

/**
 * Returns where each of `weeks` goes when `booking` gets the given court, start and duration. Only a
 * value that differs from the booking's applies, so a week keeps its own court in a change of time.
 */
export function listWeekTargets(
  club: Club,
  booking: ClubBookingRow,
  weeks: readonly ClubBookingRow[],
  {
    courtId = booking.courtId,
    startsAt = booking.startsAt,
    durationMinutes = getDurationMinutes(booking),
  }: Pick<BookingUpdate, 'courtId' | 'startsAt' | 'durationMinutes'>,
) {
  const getDate = (instant: Date) => getBusinessDate(club, instant);
  const hasNewStart = startsAt.getTime() !== booking.startsAt.getTime();
  const hasNewDuration = durationMinutes !== getDurationMinutes(booking);
  const datedWeeks = weeks.map((week) => ({ week, date: getDate(week.startsAt) }));
  const shiftedWeeks = hasNewStart
    ? shiftWeeks(datedWeeks, getDate(booking.startsAt), getDate(startsAt))
    : datedWeeks;
  return shiftedWeeks.map(({ week, date }) => ({
    week,
    date,
    ownerId: week.id,
    courtId: courtId === booking.courtId ? week.courtId : courtId,
    ...createTimeSpan(
      hasNewStart ? repeatWallTime(club, startsAt, date) : week.startsAt,
      hasNewDuration ? durationMinutes : getDurationMinutes(week),
    ),
  }));
}
