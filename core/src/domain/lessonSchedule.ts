// All minutes in this module are epoch minutes.
import { MINIMUM_CHECK_MINUTE } from './classes.ts';
import { addDays, DAY_MS } from './dates.ts';
import { doIntervalsOverlap, type Interval, mergeIntervals } from './intervals.ts';
import { listGridMinutes } from './openingHours.ts';
import { resolveOpenIntervals, type Schedule } from './schedule.ts';
import { getLocalDate, resolveInstant } from './timeZones.ts';

/** Returns the last millisecond of the calendar day before the lesson, in the club's `timeZone`. */
export function computeLessonCancellationDeadline(startsAt: Date, timeZone: string): Date {
  return new Date(resolveInstant(getLocalDate(startsAt, timeZone), 0, timeZone).getTime() - 1);
}

/** A student whose class was moved at `now` also cancels for free during the next 24 hours, until the start. */
export function computeDeadlineAfterMove(startsAt: Date, timeZone: string, now: Date): Date {
  const deadline = computeLessonCancellationDeadline(startsAt, timeZone);
  const extendedMs = Math.max(deadline.getTime(), now.getTime() + DAY_MS);
  return new Date(Math.min(extendedMs, startsAt.getTime()));
}

/** Returns when a class must have its minimum of students, or null if it is created after that. */
export function computeMinimumCheckTime(startsAt: Date, timeZone: string, now: Date): Date | null {
  const previousDate = addDays(getLocalDate(startsAt, timeZone), -1);
  const checkTime = resolveInstant(previousDate, MINIMUM_CHECK_MINUTE, timeZone);
  return checkTime > now ? checkTime : null;
}

/**
 * Returns a coach's hours on `date` and on the adjacent dates, since the coach's business date
 * and the club's may end at different times after midnight.
 */
export function resolveWorkingIntervals(schedule: Schedule, date: string): Interval[] {
  return mergeIntervals(
    [-1, 0, 1].flatMap((dayOffset) => resolveOpenIntervals(schedule, addDays(date, dayOffset))),
  );
}

/** Returns the grid starts at which a lesson fits in `workingIntervals`, outside `busyIntervals`. */
export function listLessonStarts(
  workingIntervals: readonly Interval[],
  busyIntervals: readonly Interval[],
  durationMinutes: number,
): number[] {
  return workingIntervals.flatMap((workingInterval) =>
    listGridMinutes(workingInterval).filter((start) => {
      const lesson = { start, end: start + durationMinutes };
      return (
        lesson.end <= workingInterval.end &&
        !busyIntervals.some((busyInterval) => doIntervalsOverlap(busyInterval, lesson))
      );
    }),
  );
}
