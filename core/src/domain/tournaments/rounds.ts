import { filterByRound, hasScore, listPlayers, type TournamentHistory } from './games.ts';
import type { TournamentStatus } from './setup.ts';

type Progress = Pick<TournamentHistory, 'games' | 'byes'> &
  Readonly<{ status: TournamentStatus; currentRound: number }>;

export function canUndoRound({ status, games, currentRound }: Progress): boolean {
  return status === 'running' && !filterByRound(games, currentRound).some(hasScore);
}

/** Whether the current round has an absent entry, or lacks a present one. */
export function isDrawOutdated(
  { games, byes, currentRound }: Progress,
  entries: readonly Readonly<{ id: string; isAbsent: boolean }>[],
): boolean {
  const drawnIds = new Set([
    ...filterByRound(games, currentRound).flatMap(listPlayers),
    ...filterByRound(byes, currentRound).map(({ entryId }) => entryId),
  ]);
  return entries.some(({ id, isAbsent }) => drawnIds.has(id) === isAbsent);
}
