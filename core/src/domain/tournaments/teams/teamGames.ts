// Once a tournament has started, its seeds are fixed and identify its teams.
import type { SetScore } from '../../matchScore.ts';
import type { TournamentCourts } from '../courtsInPlay.ts';
import type { TournamentStatus } from '../setup.ts';
import type { TeamSettings } from './teamSettings.ts';

/** From the final backwards: the stage at index `i` has up to `2 ** i` games. */
export const BRACKET_STAGES = [
  'final',
  'semi_final',
  'quarter_final',
  'round_of_16',
  'round_of_32',
] as const;
export const STAGES = ['group', 'third_place', ...BRACKET_STAGES] as const;
export type Stage = (typeof STAGES)[number];

/**
 * Where a game gets a team from. The number is a seed for `seed`, a group's index for `first` and
 * `second`, a rank in the bracket for `qualifier`, and an earlier game's index for the others.
 */
type SourceKind = 'seed' | 'first' | 'second' | 'qualifier' | 'winner' | 'loser';

export function createSource(kind: SourceKind, number: number): string {
  return `${kind}:${number}`;
}

export function parseSource(source: string): { kind: SourceKind; number: number } {
  const [kind, number] = source.split(':');
  return { kind: kind as SourceKind, number: Number(number) };
}

export type DrawnGame = Readonly<{ stage: Stage; sourceA: string; sourceB: string }>;

/** The scores are points, games of the one set, or sets won. Only the best of three has `sets`. */
export type GameResult = Readonly<{
  scoreA: number | null;
  scoreB: number | null;
  sets: SetScore[] | null;
  isWalkover: boolean;
}>;

export const NO_RESULT: GameResult = { scoreA: null, scoreB: null, sets: null, isWalkover: false };

export type StoredGame = DrawnGame &
  GameResult &
  Readonly<{
    id: string;
    courtId: string | null;
    /** Increases with each entered result. Null without one, as for a withdrawn team's walkover. */
    finishOrder: number | null;
    isScoredByOrganiser: boolean;
  }>;

/** A seed is null until the team is known. */
export type TeamGame = StoredGame & Readonly<{ seedA: number | null; seedB: number | null }>;

/** A team that withdrew in the `knockout` keeps its rank in its group, on which games depend. */
export type Withdrawal = 'group' | 'knockout';

/** All that is stored of a started tournament. The group games are first in `teamGames`. */
export type Draw = TeamSettings &
  TournamentCourts &
  Readonly<{
    status: TournamentStatus;
    pointsPerGame: number;
    teams: readonly Readonly<{ id: string; seed: number; withdrawal: Withdrawal | null }>[];
    teamGames: readonly StoredGame[];
  }>;

export function findTeamSeed({ teams }: Pick<Draw, 'teams'>, teamId: string | undefined) {
  return teams.find(({ id }) => id === teamId)?.seed;
}

export function hasEnteredResult({ finishOrder }: Pick<StoredGame, 'finishOrder'>): boolean {
  return finishOrder !== null;
}

export function isDecided({ scoreA }: GameResult): boolean {
  return scoreA !== null;
}

export function listSeeds({ seedA, seedB }: TeamGame): number[] {
  return [seedA, seedB].filter((seed) => seed !== null);
}

export function hasTeam({ seedA, seedB }: TeamGame, seed: number | undefined): boolean {
  return seedA === seed || seedB === seed;
}

export function isPlayable(game: TeamGame): boolean {
  return game.seedA !== null && game.seedB !== null && !isDecided(game);
}

export function isOnCourt(game: TeamGame): boolean {
  return game.courtId !== null && isPlayable(game);
}

export function findWinnerSeed({ scoreA, scoreB, seedA, seedB }: TeamGame): number | null {
  if (scoreA === null || scoreB === null) return null;
  return scoreA > scoreB ? seedA : seedB;
}
