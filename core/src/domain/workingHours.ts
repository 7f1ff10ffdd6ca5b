import type { HoursChange } from '../contract/coaches.ts';
import type { CoachClub } from '../contract/coachViews.ts';
import { isSameJson } from './edits.ts';
import type { Interval } from './intervals.ts';

type ClubHours = Pick<CoachClub, 'id' | 'weeklyHours' | 'overrides'>;

/** The same hours on each of `days` at each of `clubIds`. */
export type HoursSelection = Readonly<{
  clubIds: readonly string[];
  days: readonly HoursChange['day'][];
  intervals: Interval[];
}>;

function getSavedIntervals(club: ClubHours, day: HoursChange['day']): Interval[] | null {
  if (typeof day === 'number') return club.weeklyHours[day] ?? [];
  return club.overrides.find(({ date }) => date === day)?.intervals ?? null;
}

export function hasSavedIntervals(
  club: ClubHours,
  day: HoursChange['day'],
  intervals: Interval[],
): boolean {
  return isSameJson(getSavedIntervals(club, day), intervals);
}

/** Returns the changes from `seen` to `edited`. A weekday that only `seen` has is kept, and such a date is removed. */
export function listHoursChanges(
  clubs: readonly ClubHours[],
  seen: HoursSelection | undefined,
  edited: HoursSelection | undefined,
): HoursChange[] {
  const days = [...new Set([...(seen?.days ?? []), ...(edited?.days ?? [])])];
  return clubs.flatMap((club) =>
    days.flatMap((day) => {
      const findIntervals = (selection: HoursSelection | undefined) =>
        selection?.clubIds.includes(club.id) && selection.days.includes(day)
          ? selection.intervals
          : undefined;
      const seenIntervals = findIntervals(seen) ?? getSavedIntervals(club, day);
      const isRemoved = typeof day === 'string' && findIntervals(seen) !== undefined;
      const intervals = findIntervals(edited) ?? (isRemoved ? null : seenIntervals);
      if (isSameJson(intervals, seenIntervals)) return [];
      return { clubId: club.id, day, intervals, expected: { intervals: seenIntervals } };
    }),
  );
}
