import { listCourtsInPlay } from '../courtsInPlay.ts';
import type { ResolvedDraw } from './resolveDraw.ts';
import { hasEnteredResult, isOnCourt, isPlayable, listSeeds, type TeamGame } from './teamGames.ts';

/**
 * Returns the games that wait for a court. First is the one whose two teams together have waited
 * through the most finished games, then the earliest in the draw. Those of a busy team are last.
 */
export function listWaitingGames(games: readonly TeamGame[]): TeamGame[] {
  const lastFinishBySeed = new Map<number | null, number>();
  const getLastFinish = (seed: number | null) => lastFinishBySeed.get(seed) ?? 0;
  for (const game of games)
    for (const seed of listSeeds(game))
      lastFinishBySeed.set(seed, Math.max(getLastFinish(seed), game.finishOrder ?? 0));
  const busyOrder = 2 * Math.max(...lastFinishBySeed.values()) + 1;
  for (const seed of games.filter(isOnCourt).flatMap(listSeeds))
    lastFinishBySeed.set(seed, busyOrder);
  const sumLastFinishes = ({ seedA, seedB }: TeamGame) =>
    getLastFinish(seedA) + getLastFinish(seedB);
  return games
    .filter((game) => isPlayable(game) && !isOnCourt(game))
    .sort((first, second) => sumLastFinishes(first) - sumLastFinishes(second));
}

/**
 * Gives each free court the first waiting game whose teams are both free. A game that can no longer
 * be played, or whose court is paused, loses its court. A played one keeps it as a record.
 */
export function assignCourts(draw: ResolvedDraw): ResolvedDraw {
  const courtIds = listCourtsInPlay(draw);
  const games = draw.teamGames.map((game) =>
    isOnCourt(game) && !courtIds.some((id) => id === game.courtId)
      ? { ...game, courtId: null }
      : game,
  );
  const liveGames = games.filter(isOnCourt);
  const busySeeds = new Set(liveGames.flatMap(listSeeds));
  const courtIdByGame = new Map(liveGames.map((game) => [game, game.courtId]));
  const freeCourtIds = courtIds.filter((id) => liveGames.every((game) => game.courtId !== id));
  for (const game of draw.status === 'running' ? listWaitingGames(games) : []) {
    if (listSeeds(game).some((seed) => busySeeds.has(seed))) continue;
    const courtId = freeCourtIds.shift();
    if (!courtId) break;
    courtIdByGame.set(game, courtId);
    for (const seed of listSeeds(game)) busySeeds.add(seed);
  }
  const teamGames = games.map((game) =>
    hasEnteredResult(game) ? game : { ...game, courtId: courtIdByGame.get(game) ?? null },
  );
  return { ...draw, teamGames };
}
