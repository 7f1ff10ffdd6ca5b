import {
  filterByRound,
  type Game,
  hasScore,
  listPlayers,
  type TournamentHistory,
} from './games.ts';
import type { TournamentStatus } from './setup.ts';
import { type Draw, hasEnteredResult } from './teams/teamGames.ts';

type Games = Pick<TournamentHistory, 'games' | 'byes'> & Pick<Draw, 'teamGames'>;
type Progress = Games & Readonly<{ status: TournamentStatus; currentRound: number }>;
type DrawnRounds = Pick<Progress, 'byes' | 'currentRound'> &
  Readonly<{ games: readonly (Game & { courtId: string })[]; pausedCourtIds: readonly string[] }>;

/** Returns 0 if no score was entered. All the games of fixed teams are round 1. */
export function findLastScoredRound({ games, teamGames }: Games): number {
  return games.findLast(hasScore)?.roundNumber ?? Number(teamGames.some(hasEnteredResult));
}

export function canUndoRound(progress: Progress): boolean {
  return progress.status === 'running' && findLastScoredRound(progress) < progress.currentRound;
}

/** Whether the current round has a game on a paused court or an absent entry, or lacks a present one. */
export function isDrawOutdated(
  { games, byes, currentRound, pausedCourtIds }: DrawnRounds,
  entries: readonly Readonly<{ id: string; isAbsent: boolean }>[],
): boolean {
  const roundGames = filterByRound(games, currentRound);
  if (roundGames.some(({ courtId }) => pausedCourtIds.includes(courtId))) return true;
  const drawnIds = new Set([
    ...roundGames.flatMap(listPlayers),
    ...filterByRound(byes, currentRound).map(({ entryId }) => entryId),
  ]);
  return drawnIds.size > 0 && entries.some(({ id, isAbsent }) => drawnIds.has(id) === isAbsent);
}
