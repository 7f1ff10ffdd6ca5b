import { BOOKING_DURATIONS_MINUTES } from '../../enums.ts';
import { createTimeSpan, toEpochInterval } from '../dates.ts';
import { mergeIntervals } from '../intervals.ts';

const SUGGESTION_COUNT = 4;

type CourtSlots = Readonly<{ slots: readonly { startsAt: string }[] }>;
type Requirement = Readonly<{ startsAt: string; durationMinutes: number; courtCount: number }>;

function toInterval(startsAt: string, durationMinutes: number) {
  return toEpochInterval(createTimeSpan(new Date(startsAt), durationMinutes));
}

/**
 * Returns the starts nearest to `startsAt`, in time order, at which `courtCount` courts are free
 * for `durationMinutes`. `courts` holds one day's free slots of the shortest booking duration.
 */
export function suggestStarts(
  courts: readonly CourtSlots[],
  { startsAt, durationMinutes, courtCount }: Requirement,
): string[] {
  const courtStarts = courts.map(({ slots }) => slots.map((slot) => slot.startsAt));
  const courtIntervals = courtStarts.map((starts) =>
    mergeIntervals(starts.map((start) => toInterval(start, BOOKING_DURATIONS_MINUTES[0]))),
  );
  const getDistanceMs = (candidate: string) =>
    Math.abs(Date.parse(candidate) - Date.parse(startsAt));

  function countFreeCourts(candidate: string): number {
    const { start, end } = toInterval(candidate, durationMinutes);
    return courtIntervals.filter((intervals) =>
      intervals.some((freeInterval) => freeInterval.start <= start && end <= freeInterval.end),
    ).length;
  }
  return [...new Set(courtStarts.flat())]
    .filter((candidate) => countFreeCourts(candidate) >= courtCount)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, SUGGESTION_COUNT)
    .sort();
}
