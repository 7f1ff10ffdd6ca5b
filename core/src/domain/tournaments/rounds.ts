import { filterByRound, hasScore, listPlayers, type TournamentHistory } from './games.ts';
import type { TournamentStatus } from './setup.ts';
import { type Draw, hasEnteredResult } from './teams/teamGames.ts';

type Games = Pick<TournamentHistory, 'games' | 'byes'> & Pick<Draw, 'teamGames'>;
type Progress = Games & Readonly<{ status: TournamentStatus; currentRound: number }>;

/** Returns 0 if no score was entered. All the games of fixed teams are round 1. */
export function findLastScoredRound({ games, teamGames }: Games): number {
  return games.findLast(hasScore)?.roundNumber ?? Number(teamGames.some(hasEnteredResult));
}

export function canUndoRound(progress: Progress): boolean {
  return progress.status === 'running' && findLastScoredRound(progress) < progress.currentRound;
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
  return drawnIds.size > 0 && entries.some(({ id, isAbsent }) => drawnIds.has(id) === isAbsent);
}
