// The server stores what these return, and the app shows it for the scores that it has yet to send.
import { assignCourts } from './courts.ts';
import { hasWithdrawn, resolveDraw, type ResolvedDraw } from './resolveDraw.ts';
import { parseResult } from './results.ts';
import {
  type Draw,
  type GameResult,
  hasEnteredResult,
  hasTeam,
  isDecided,
  listSeeds,
  type TeamGame,
  type Withdrawal,
} from './teamGames.ts';

export type TeamScore = Pick<GameResult, 'scoreA' | 'scoreB'> &
  Partial<GameResult> &
  Readonly<{
    gameId: string;
    /** The seeds of teams A and B as the author saw them. */
    expectedSeeds?: readonly number[];
  }>;

/** `seed` is that of the author's team, if they play. */
export type ScoreAuthor = Readonly<{ isOrganiser: boolean; seed: number | undefined }>;

type DrawRefusal =
  | NonNullable<ReturnType<typeof findTeamScoringRestriction>>
  | 'not_found'
  | 'forbidden'
  | 'game_score_invalid'
  | 'game_teams_changed'
  | 'later_game_scored'
  | 'team_has_no_games';

/** With `later_game_scored`, `laterGame` is the one whose score must be cleared next. */
export type DrawChange =
  | Readonly<{ draw: ResolvedDraw; refusal?: undefined; laterGame?: undefined }>
  | Readonly<{ draw?: undefined; refusal: DrawRefusal; laterGame?: TeamGame }>;

/** Returns the games of `draw` that lose one of their teams in `changedDraw`. */
export function listRedrawnGames(draw: ResolvedDraw, changedDraw: ResolvedDraw): TeamGame[] {
  return draw.teamGames.filter((game, index) =>
    (['seedA', 'seedB'] as const).some(
      (side) => game[side] !== null && game[side] !== changedDraw.teamGames[index]?.[side],
    ),
  );
}

/** No change may give a result to other teams than those who played. */
function applyChange(draw: ResolvedDraw, change: Partial<Draw>): DrawChange {
  const changedDraw = resolveDraw({ ...draw, ...change });
  const laterGame = listRedrawnGames(draw, changedDraw).findLast(hasEnteredResult);
  return laterGame
    ? { refusal: 'later_game_scored', laterGame }
    : { draw: assignCourts(changedDraw) };
}

/**
 * Returns the error code that stops `author` from writing the score of `game`, if any. A player
 * writes it from the call to a court until either team has finished another game.
 */
export function findTeamScoringRestriction(
  draw: ResolvedDraw,
  game: TeamGame,
  author: ScoreAuthor,
) {
  const seeds = listSeeds(game);
  if (draw.status === 'cancelled') return 'tournament_cancelled';
  if (author.isOrganiser) return seeds.length < 2 ? 'game_not_ready' : undefined;
  if (!hasTeam(game, author.seed)) return 'game_not_own';
  if (game.isScoredByOrganiser) return 'game_scored_by_organiser';
  const hasLaterGame = draw.teamGames.some(
    (other) =>
      (other.finishOrder ?? 0) > (game.finishOrder ?? Infinity) &&
      seeds.some((seed) => hasTeam(other, seed)),
  );
  if (draw.status !== 'running' || hasLaterGame) return 'game_closed';
  return game.courtId === null ? 'game_not_ready' : undefined;
}

/** Enters, corrects or clears a result. Only the organiser clears one or gives a walkover. */
export function applyScore(draw: ResolvedDraw, score: TeamScore, author: ScoreAuthor): DrawChange {
  const game = draw.teamGames.find(({ id }) => id === score.gameId);
  if (!game) return { refusal: 'not_found' };
  if (score.expectedSeeds && score.expectedSeeds.join() !== listSeeds(game).join())
    return { refusal: 'game_teams_changed' };
  const refusal = findTeamScoringRestriction(draw, game, author);
  if (refusal) return { refusal };
  const result = parseResult(score, draw);
  if (!result) return { refusal: 'game_score_invalid' };
  if (!author.isOrganiser && (result.isWalkover || !isDecided(result)))
    return { refusal: 'forbidden' };

  const nextFinishOrder = 1 + Math.max(...draw.teamGames.map((other) => other.finishOrder ?? 0));
  const state = isDecided(result)
    ? { finishOrder: game.finishOrder ?? nextFinishOrder, isScoredByOrganiser: author.isOrganiser }
    : { finishOrder: null, isScoredByOrganiser: false, courtId: null };
  const changedGame = { ...game, ...result, ...state };
  return applyChange(draw, {
    teamGames: draw.teamGames.map((other) => (other === game ? changedGame : other)),
  });
}

/** Whether the team has a game to play, or may still get one from its group. */
export function canWithdraw(draw: ResolvedDraw, seed: number): boolean {
  const { teamGames, tables, qualifiersPerGroup } = draw;
  const canQualify =
    qualifiersPerGroup > 0 &&
    tables.some(({ rows, isComplete }) => !isComplete && rows.some((row) => row.seed === seed));
  const hasGame = teamGames.some((game) => hasTeam(game, seed) && !isDecided(game));
  const awaitsBracket =
    tables.some(({ isComplete }) => !isComplete) &&
    tables.some(({ rows }) => rows.slice(0, qualifiersPerGroup).some((row) => row.seed === seed)) &&
    !teamGames.some((game) => game.stage !== 'group' && hasTeam(game, seed));
  return !hasWithdrawn(draw, seed) && (hasGame || canQualify || awaitsBracket);
}

function setWithdrawal({ teams }: Draw, seed: number, withdrawal: Withdrawal | null) {
  return { teams: teams.map((team) => (team.seed === seed ? { ...team, withdrawal } : team)) };
}

/** The team drops to the end of its group, unless that would change a game that has begun. */
export function applyWithdrawal(draw: ResolvedDraw, seed: number): DrawChange {
  if (!canWithdraw(draw, seed)) return { refusal: 'team_has_no_games' };
  const groupChange = setWithdrawal(draw, seed, 'group');
  const keepsGroupRank =
    draw.groupCount === 0 ||
    listRedrawnGames(draw, resolveDraw({ ...draw, ...groupChange })).some(
      (game) => game.courtId !== null || hasEnteredResult(game),
    );
  return applyChange(draw, keepsGroupRank ? setWithdrawal(draw, seed, 'knockout') : groupChange);
}

export function undoWithdrawal(draw: ResolvedDraw, seed: number): DrawChange {
  return applyChange(draw, setWithdrawal(draw, seed, null));
}
