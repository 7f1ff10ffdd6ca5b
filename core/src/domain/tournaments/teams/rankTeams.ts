import { hasWithdrawn, type ResolvedDraw } from './resolveDraw.ts';
import { findWinnerSeed, hasTeam, type Stage } from './teamGames.ts';
import { TEAM_LIMITS } from './teamSettings.ts';

/** The rank that a team is sure of once it is in a game of the stage. */
const ASSURED_RANKS: Readonly<Record<Exclude<Stage, 'group'>, number>> = {
  round_of_32: 32,
  round_of_16: 16,
  quarter_final: 8,
  semi_final: 4,
  third_place: 4,
  final: 2,
};

/** Lower is better. */
function getSortKey(draw: ResolvedDraw, seed: number): number {
  if (hasWithdrawn(draw, seed)) return Infinity;
  const lastGame = draw.teamGames.findLast((game) => hasTeam(game, seed));
  // A group that finishes first must not put its runner-up above the other groups' leaders.
  if (lastGame && lastGame.stage !== 'group' && draw.tables.every(({ isComplete }) => isComplete))
    return ASSURED_RANKS[lastGame.stage] - Number(findWinnerSeed(lastGame) === seed);
  const rowIndexes = draw.tables.map(({ rows }) => rows.findIndex((row) => row.seed === seed));
  return TEAM_LIMITS.maxCount + 1 + Math.max(...rowIndexes);
}

/** Ranks by the stage reached, then by the position in the group. Teams that are equal share a rank. */
export function rankTeams(draw: ResolvedDraw) {
  const teams = draw.teams.map((team) => ({ ...team, sortKey: getSortKey(draw, team.seed) }));
  return teams
    .map(({ id, seed, sortKey }) => ({
      id,
      seed,
      rank: 1 + teams.filter((other) => other.sortKey < sortKey).length,
      gamesWon: draw.teamGames.filter((game) => findWinnerSeed(game) === seed).length,
    }))
    .sort((first, second) => first.rank - second.rank);
}
