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

/** Gives each of `games`, in their order, its first candidate court that is still free at its time. */
export function assignFreeCourts(
  games: readonly Game[],
  reservations: readonly CourtSpan[],
): Map<string, string> {
  const intervalsByCourtId: Record<string, Interval[]> = {};
  const occupyCourt = (courtId: string, span: TimeSpan) =>
    (intervalsByCourtId[courtId] ??= []).push(toEpochInterval(span));
  for (const reservation of reservations) occupyCourt(reservation.courtId, reservation);

  const courtIdByGameId = new Map<string, string>();
  for (const game of games) {
    const interval = toEpochInterval(game);
    const courtId = game.candidateCourtIds.find(
      (id) => !intervalsByCourtId[id]?.some((other) => doIntervalsOverlap(other, interval)),
    );
    if (!courtId) continue;
    courtIdByGameId.set(game.id, courtId);
    occupyCourt(courtId, game);
  }
  return courtIdByGameId;
}
