import { type CourtSpan, MINUTES_PER_DAY, type TimeSpan, toEpochInterval } from './dates.ts';
import {
  clipIntervals,
  doIntervalsOverlap,
  type Interval,
  mergeIntervals,
  subtractIntervals,
} from './intervals.ts';

export const MAX_COURT_BLOCK_DAYS = 366;

function splitIntoDays({ start, end }: Interval): Interval[] {
  return Array.from({ length: Math.ceil((end - start) / MINUTES_PER_DAY) }, (_, index) => ({
    start: start + index * MINUTES_PER_DAY,
    end: Math.min(end, start + (index + 1) * MINUTES_PER_DAY),
  }));
}

/**
 * Gives each minute of `intervals` outside `reservedIntervals` to the first of `courtBlocks` that
 * contains it. The parts have that block's `id`, and keep to the 24-hour limit of a reservation.
 */
export function listCourtBlockIntervals(
  intervals: readonly Interval[],
  courtBlocks: readonly (Interval & { id: string })[],
  reservedIntervals: readonly Interval[],
): (Interval & { id: string })[] {
  const mergedIntervals = mergeIntervals(intervals);
  return courtBlocks.flatMap((courtBlock, index) => {
    const takenIntervals = mergeIntervals([...reservedIntervals, ...courtBlocks.slice(0, index)]);
    return clipIntervals(mergedIntervals, courtBlock)
      .flatMap((interval) => subtractIntervals(interval, takenIntervals))
      .flatMap(splitIntoDays)
      .map((interval) => ({ ...interval, id: courtBlock.id }));
  });
}

type Game = TimeSpan & Readonly<{ id: string; candidateCourtIds: readonly string[] }>;

/**
 * Gives each of `games`, in their order, its first candidate court that is free at its time. If none is,
 * an earlier game yields its court, provided that it gets another (an augmenting path).
 */
export function assignFreeCourts(
  games: readonly Game[],
  reservations: readonly CourtSpan[],
): Map<string, string> {
  const reservedByCourtId: Record<string, Interval[]> = {};
  for (const reservation of reservations)
    (reservedByCourtId[reservation.courtId] ??= []).push(toEpochInterval(reservation));
  const requests = games.map(({ id, candidateCourtIds, ...span }) => {
    const interval = toEpochInterval(span);
    const courtIds = candidateCourtIds.filter(
      (courtId) =>
        !reservedByCourtId[courtId]?.some((other) => doIntervalsOverlap(other, interval)),
    );
    return { id, interval, courtIds };
  });

  const courtIdByGameId = new Map<string, string>();
  function assignCourt(
    { id, interval, courtIds }: (typeof requests)[number],
    visitedIds = new Set<string>(),
  ): boolean {
    if (courtIds.length === 0 || visitedIds.has(id)) return false;
    visitedIds.add(id);
    const previousCourtId = courtIdByGameId.get(id);
    const overlapping = requests.filter((other) => doIntervalsOverlap(other.interval, interval));
    const options = courtIds
      .filter((courtId) => courtId !== previousCourtId)
      .map((courtId) => ({
        courtId,
        occupants: overlapping.filter((other) => courtIdByGameId.get(other.id) === courtId),
      }))
      .filter(({ occupants }) => occupants.length <= 1)
      .sort((first, second) => first.occupants.length - second.occupants.length);
    for (const { courtId, occupants } of options) {
      courtIdByGameId.set(id, courtId);
      if (occupants.every((occupant) => assignCourt(occupant, visitedIds))) return true;
    }
    if (previousCourtId) courtIdByGameId.set(id, previousCourtId);
    else courtIdByGameId.delete(id);
    return false;
  }
  for (const request of requests) assignCourt(request);
  return courtIdByGameId;
}
