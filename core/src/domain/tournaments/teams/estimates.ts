// Plans a tournament by playing a sample of it.
import { assignCourts } from './courts.ts';
import { resolveDraw } from './resolveDraw.ts';
import { createWalkover } from './results.ts';
import { startDraw } from './startDraw.ts';
import { isOnCourt } from './teamGames.ts';
import type { GameLength, TeamSettings } from './teamSettings.ts';

export const GAME_MINUTES: Readonly<Record<GameLength, number>> = {
  points: 15,
  one_set: 35,
  best_of_three: 80,
};

function startSample(settings: TeamSettings, teamCount: number, courtCount: number) {
  const createIds = (length: number) => Array.from({ length }, (_, index) => String(index));
  const setup = { ...settings, pointsPerGame: 1, courtIds: createIds(courtCount) };
  return startDraw(setup, createIds(teamCount), String);
}

export function countFirstGames(settings: TeamSettings, teamCount: number): number {
  return startSample(settings, teamCount, teamCount).teamGames.filter(isOnCourt).length;
}

/** Assumes that every game takes `GAME_MINUTES`. */
export function estimateSchedule(settings: TeamSettings, teamCount: number, courtCount: number) {
  let draw = startSample(settings, teamCount, courtCount);
  let turnCount = 0;
  while (draw.teamGames.some(isOnCourt)) {
    turnCount += 1;
    const result = { ...createWalkover(0, draw), finishOrder: turnCount };
    const teamGames = draw.teamGames.map((game) =>
      isOnCourt(game) ? { ...game, ...result } : game,
    );
    draw = assignCourts(resolveDraw({ ...draw, teamGames }));
  }
  return {
    gameCount: draw.teamGames.length,
    totalMinutes: turnCount * GAME_MINUTES[settings.gameLength],
  };
}
