import { FORMAT_RULES } from './formats.ts';
import { type Game, listPlayers, type Score } from './games.ts';
import type { TournamentFormat, TournamentStatus } from './setup.ts';

type ScoreRules = Readonly<{ format: TournamentFormat; pointsPerGame: number }>;

export function getByePoints(pointsPerGame: number): number {
  return Math.floor(pointsPerGame / 2);
}

export function findScoreViolation(
  { scoreA, scoreB }: Score,
  { format, pointsPerGame }: ScoreRules,
) {
  if (FORMAT_RULES[format].hasFixedTotal)
    return scoreA + scoreB === pointsPerGame ? undefined : 'game_total_mismatch';
  return scoreA === scoreB ? 'game_drawn' : undefined;
}

/** Returns the error code that stops `author` from writing the score of `game`, if any. */
export function findScoringRestriction(
  { status, currentRound }: Readonly<{ status: TournamentStatus; currentRound: number }>,
  game: Game & Readonly<{ isScoredByOrganiser: boolean }>,
  author: Readonly<{ isOrganiser: boolean; entryId: string | undefined }>,
) {
  if (status === 'cancelled') return 'tournament_cancelled';
  if (author.isOrganiser) return undefined;
  if (!author.entryId || !listPlayers(game).includes(author.entryId)) return 'game_not_own';
  if (game.isScoredByOrganiser) return 'game_scored_by_organiser';
  return status === 'running' && game.roundNumber === currentRound ? undefined : 'round_closed';
}
