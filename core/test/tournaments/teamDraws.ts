import { applyScore } from '../../src/domain/tournaments/teams/changeDraw.ts';
import { createResult } from '../../src/domain/tournaments/teams/results.ts';
import { startDraw } from '../../src/domain/tournaments/teams/startDraw.ts';
import { hasTeam } from '../../src/domain/tournaments/teams/teamGames.ts';
import { DEFAULT_TEAM_SETTINGS } from '../../src/domain/tournaments/teams/teamSettings.ts';

export const ORGANISER = { isOrganiser: true, seed: undefined };

export const listNumbers = (length) => Array.from({ length }, (_, index) => index + 1);

export function createTestDraw({ teamCount, courtCount = 2, ...settings }) {
  const courtIds = listNumbers(courtCount).map((number) => `court ${number}`);
  const setup = {
    ...DEFAULT_TEAM_SETTINGS,
    gameLength: 'one_set',
    pointsPerGame: 21,
    courtIds,
    ...settings,
  };
  return startDraw(setup, listNumbers(teamCount).map(String), String);
}

/** Returns the last game between the two seeds. */
export function findGame(draw, firstSeed, secondSeed) {
  return draw.teamGames.findLast((game) => hasTeam(game, firstSeed) && hasTeam(game, secondSeed));
}

/** Applies a text such as `2 v 3 6-4 7-5`, whose sets are from the side of the first seed. */
export function tryResult(draw, text, author = ORGANISER) {
  const [firstSeed, , secondSeed, ...setTexts] = text.split(' ');
  const game = findGame(draw, Number(firstSeed), Number(secondSeed));
  const sets = setTexts.map((setText) => setText.split('-').map(Number));
  if (game.seedA !== Number(firstSeed)) for (const set of sets) set.reverse();
  return applyScore(draw, { gameId: game.id, ...createResult(sets, draw) }, author);
}

export function playResults(draw, ...texts) {
  return texts.reduce((currentDraw, text) => {
    const { draw: changedDraw, refusal } = tryResult(currentDraw, text);
    if (refusal) throw new Error(`text "${text}" was refused with ${refusal}`);
    return changedDraw;
  }, draw);
}
