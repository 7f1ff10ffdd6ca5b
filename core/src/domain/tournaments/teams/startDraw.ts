import { assignCourts } from './courts.ts';
import { createDraw } from './createDraw.ts';
import { resolveDraw, type ResolvedDraw } from './resolveDraw.ts';
import { type Draw, NO_RESULT } from './teamGames.ts';

/** Draws the games of `teamIds`, which are in seed order, and puts the first ones on the courts. */
export function startDraw(
  setup: Omit<Draw, 'status' | 'teams' | 'teamGames'>,
  teamIds: readonly string[],
  createGameId: (gameIndex: number) => string,
): ResolvedDraw {
  const teams = teamIds.map((id, index) => ({ id, seed: index + 1, withdrawal: null }));
  const teamGames = createDraw(setup, teams.length).map((game, gameIndex) => ({
    ...game,
    ...NO_RESULT,
    id: createGameId(gameIndex),
    courtId: null,
    finishOrder: null,
    isScoredByOrganiser: false,
  }));
  return assignCourts(resolveDraw({ ...setup, status: 'running', teams, teamGames }));
}
