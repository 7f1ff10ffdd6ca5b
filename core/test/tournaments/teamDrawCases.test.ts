import { describe, expect, test } from 'vitest';
import { countUsableCourts } from '../../src/domain/tournaments/formats.ts';
import {
  applyScore,
  applyWithdrawal,
  undoWithdrawal,
} from '../../src/domain/tournaments/teams/changeDraw.ts';
import { listWaitingGames } from '../../src/domain/tournaments/teams/courts.ts';
import { estimateSchedule } from '../../src/domain/tournaments/teams/estimates.ts';
import { rankTeams } from '../../src/domain/tournaments/teams/rankTeams.ts';
import { formatResult, parseResult } from '../../src/domain/tournaments/teams/results.ts';
import { dealGroups, orderTeams } from '../../src/domain/tournaments/teams/seeding.ts';
import { isOnCourt, listSeeds, NO_RESULT } from '../../src/domain/tournaments/teams/teamGames.ts';
import { DEFAULT_TEAM_SETTINGS } from '../../src/domain/tournaments/teams/teamSettings.ts';
import {
  createTestDraw,
  findGame,
  listNumbers,
  ORGANISER,
  playResults,
  tryResult,
} from './teamDraws.ts';

const createGroup = (teamCount, settings?) =>
  createTestDraw({ teamCount, groupCount: 1, ...settings });
const listTableSeeds = (draw) => draw.tables[0].rows.map(({ seed }) => seed);
const listLiveSeeds = (draw) => draw.teamGames.filter(isOnCourt).map(listSeeds);
const listRanks = (draw) => rankTeams(draw).map(({ seed, rank }) => `${rank}: ${seed}`);

describe('seeding', () => {
  const entries = [
    ['a', 3000],
    ['a', 2000],
    ['b', 2600],
    ['b', null],
    ['c', null],
    ['d', 4000],
  ].map(([teamId, ratingMilli]) => ({ teamId, ratingMilli }));

  test('follows the mean rating of the rated players', () => {
    expect(orderTeams(entries, [])).toEqual(['d', 'b', 'a', 'c']);
  });

  test('keeps a swap when other teams have entered or left since', () => {
    expect(orderTeams(entries, ['a', 'removed', 'd', 'c'])).toEqual(['a', 'b', 'd', 'c']);
  });

  test('deals 11 seeds into 3 groups in snake order', () => {
    expect(dealGroups(listNumbers(11), 3)).toEqual([
      [1, 6, 7],
      [2, 5, 8, 11],
      [3, 4, 9, 10],
    ]);
  });
});

describe('group order', () => {
  test('decides between two tied teams by their game, against the overall difference', () => {
    const draw = playResults(
      createGroup(4),
      '2 v 1 7-6',
      '1 v 3 6-0',
      '1 v 4 6-0',
      '2 v 3 7-6',
      '4 v 2 6-0',
      '3 v 4 7-6',
    );
    expect(listTableSeeds(draw)).toEqual([2, 1, 3, 4]);
  });

  test('starts again when a three-way tie shrinks to two', () => {
    // Among the three, seed 2 has +4 games, and 1 and 3 have -2. Overall, 1 leads 3 by 5 games.
    const draw = playResults(
      createGroup(4),
      '2 v 3 6-0',
      '3 v 1 6-2',
      '1 v 2 6-4',
      '1 v 4 6-0',
      '2 v 4 7-6',
      '3 v 4 7-6',
    );
    expect(listTableSeeds(draw)).toEqual([2, 3, 1, 4]);
  });

  test('ranks the set difference above the game difference, and counts a tie-break as one game', () => {
    const draw = playResults(
      createGroup(3, { gameLength: 'best_of_three' }),
      '3 v 1 7-6 7-6',
      '1 v 2 6-0 6-7 6-0',
      '2 v 3 6-0 6-7 10-0',
    );
    expect(draw.tables[0].rows).toMatchObject([
      { seed: 3, setDifference: 1, scoreDifference: -4 },
      { seed: 2, setDifference: 0, scoreDifference: -5 },
      { seed: 1, setDifference: -1, scoreDifference: 9 },
    ]);
  });

  test('uses the overall difference, then the seed, when the tied teams are equal among themselves', () => {
    const draw = playResults(
      createGroup(4),
      '2 v 1 6-3',
      '3 v 2 6-3',
      '1 v 3 6-3',
      '1 v 4 6-4',
      '2 v 4 6-4',
      '3 v 4 6-0',
    );
    expect(listTableSeeds(draw)).toEqual([3, 1, 2, 4]);
  });
});

describe('withdrawal', () => {
  test('keeps the played games of a group, gives walkovers in the others, and ranks last', () => {
    const playedDraw = playResults(createGroup(4), '1 v 4 6-1', '2 v 3 6-2', '1 v 3 6-3');
    const { draw } = applyWithdrawal(playedDraw, 1);
    expect(findGame(draw, 1, 2)).toMatchObject({ scoreA: 0, scoreB: 6, isWalkover: true });
    expect(draw.tables[0].rows.at(-1)).toMatchObject({ seed: 1, winCount: 2, playedCount: 3 });
    expect(undoWithdrawal(draw, 1).draw).toEqual(playedDraw);

    const finishedDraw = playResults(draw, '2 v 4 6-4', '3 v 4 6-4', '3 v 2 7-5');
    expect(listRanks(finishedDraw)).toEqual(['1: 3', '2: 2', '3: 4', '4: 1']);
    expect(undoWithdrawal(finishedDraw, 1).refusal).toBe('later_game_scored');
  });

  test('leaves the bracket as it is once its games have begun', () => {
    const semiFinals = playResults(
      createTestDraw({ teamCount: 6, groupCount: 2 }),
      '1 v 4 6-0',
      '1 v 5 6-0',
      '4 v 5 6-0',
      '2 v 3 6-0',
      '2 v 6 6-0',
      '3 v 6 6-0',
    );
    const { draw } = applyWithdrawal(semiFinals, 1);
    expect(listLiveSeeds(semiFinals)).toEqual([
      [1, 3],
      [2, 4],
    ]);
    expect(listLiveSeeds(draw)).toEqual([[2, 4]]);
    expect(listRanks(playResults(draw, '2 v 4 6-0', '2 v 3 6-0'))).toEqual([
      '1: 2',
      '2: 3',
      '3: 4',
      '4: 5',
      '4: 6',
      '6: 1',
    ]);
    expect(applyWithdrawal(draw, 5).refusal).toBe('team_has_no_games');
  });
});

describe('correction', () => {
  const finalDraw = playResults(createTestDraw({ teamCount: 4 }), '1 v 4 6-2', '2 v 3 6-2');
  const finalId = finalDraw.teamGames.at(-1).id;

  test('changes who advances until the next game has a score', () => {
    const draw = playResults(finalDraw, '4 v 1 6-2');
    expect(listLiveSeeds(draw)).toEqual([[4, 2]]);
    const queuedScore = { gameId: finalId, scoreA: 6, scoreB: 0, expectedSeeds: [1, 2] };
    expect(applyScore(draw, queuedScore, ORGANISER).refusal).toBe('game_teams_changed');
  });

  test('changes the winner after that only once the later score is cleared', () => {
    const draw = playResults(finalDraw, '1 v 2 6-0', '1 v 4 7-5');
    expect(tryResult(draw, '4 v 1 6-2')).toMatchObject({
      refusal: 'later_game_scored',
      laterGame: { id: finalId },
    });
    const clearedDraw = applyScore(draw, { gameId: finalId, ...NO_RESULT }, ORGANISER).draw;
    expect(listLiveSeeds(playResults(clearedDraw, '4 v 1 6-2'))).toEqual([[4, 2]]);
  });
});

test('gives a free court to the teams that have waited longest, then by draw order', () => {
  const draw = createTestDraw({ teamCount: 6, groupCount: 2, courtCount: 1 });
  expect(listLiveSeeds(draw)).toEqual([[1, 4]]);
  expect(listLiveSeeds(playResults(draw, '1 v 4 6-0'))).toEqual([[2, 3]]);
  // Seed 2 finished before seed 1, although the game of 5 and 1 is earlier in the draw.
  expect(listLiveSeeds(playResults(draw, '2 v 3 6-0', '1 v 4 6-0'))).toEqual([[6, 2]]);
});

test('lists the waiting games of free teams before those of teams that are on a court', () => {
  const draw = playResults(createGroup(5, { courtCount: 1 }), '1 v 2 6-0');
  const busySeeds = listLiveSeeds(draw).flat();
  const countBusyTeams = (game) =>
    listSeeds(game).filter((seed) => busySeeds.includes(seed)).length;
  const busyCounts = listWaitingGames(draw.teamGames).map(countBusyTeams);
  expect(busyCounts).toEqual(busyCounts.toSorted());
  expect(new Set(busyCounts)).toEqual(new Set([0, 1]));
});

test('ranks by the position in the group while a group is incomplete', () => {
  const draw = playResults(
    createTestDraw({ teamCount: 6, groupCount: 2 }),
    '1 v 4 6-0',
    '1 v 5 6-0',
    '4 v 5 6-0',
    '2 v 3 6-0',
    '2 v 6 6-1',
  );
  expect(listRanks(draw)).toEqual(['1: 1', '1: 2', '3: 4', '3: 6', '5: 3', '5: 5']);
});

test('lets a player score their own game from its call until a team has finished another', () => {
  const player = { isOrganiser: false, seed: 1 };
  const startedDraw = createGroup(4);
  expect(tryResult(startedDraw, '2 v 3 6-0', player).refusal).toBe('game_not_own');
  expect(tryResult(startedDraw, '1 v 2 6-0', player).refusal).toBe('game_not_ready');
  const { draw } = tryResult(startedDraw, '1 v 4 6-0', player);
  expect(tryResult(draw, '1 v 4 6-1', player).refusal).toBeUndefined();
  expect(tryResult(playResults(draw, '4 v 2 6-0'), '1 v 4 6-1', player).refusal).toBe(
    'game_closed',
  );
  expect(tryResult(playResults(draw, '1 v 4 6-2'), '1 v 4 6-1', player).refusal).toBe(
    'game_scored_by_organiser',
  );
});

test.for([
  ['points', { scoreA: 20, scoreB: 21 }, '20–21'],
  ['points', { scoreA: 21, scoreB: 21 }, undefined],
  ['points', { scoreA: 15, scoreB: 6 }, undefined],
  ['points', { scoreA: 22, scoreB: 21 }, undefined],
  ['points', { scoreA: 21, scoreB: null }, undefined],
  ['points', { scoreA: 1, scoreB: 0, isWalkover: true }, '21–0'],
  ['one_set', { scoreA: 7, scoreB: 6 }, '7–6'],
  ['one_set', { scoreA: 6, scoreB: 5 }, undefined],
  ['one_set', { scoreA: 0, scoreB: 0, isWalkover: true }, undefined],
  ['best_of_three', { scoreA: 0, scoreB: 2, isWalkover: true }, '0–6 0–6'],
  ['best_of_three', { scoreA: 2, scoreB: 0 }, undefined],
  ['best_of_three', { scoreA: 1, scoreB: 0, sets: [[6, 0]] }, undefined],
  ['best_of_three', { scoreA: 0, scoreB: 2, sets: Array(2).fill([6, 0]) }, undefined],
  ['best_of_three', { scoreA: 3, scoreB: 0, sets: Array(3).fill([6, 0]) }, undefined],
])('reads the %s score %j as %s', ([gameLength, score, expected]) => {
  const result = parseResult(score, { gameLength, pointsPerGame: 21 });
  expect(result && formatResult(result)).toBe(expected);
});

test.for([
  [{ groupCount: 0, gameLength: 'best_of_three' }, 8, { gameCount: 7, totalMinutes: 3 * 80 }, 4],
  [{ groupCount: 2, gameLength: 'one_set' }, 8, { gameCount: 15, totalMinutes: 5 * 35 }, 4],
  [{ groupCount: 3, gameLength: 'points' }, 9, { gameCount: 14, totalMinutes: 6 * 15 }, 3],
  [{ groupCount: 0, gameLength: 'points' }, 32, { gameCount: 31, totalMinutes: 9 * 15 }, 6],
])('plans %j for %i teams on 4 courts', ([overrides, teamCount, expected, usableCourtCount]) => {
  const settings = { ...DEFAULT_TEAM_SETTINGS, ...overrides };
  expect(estimateSchedule(settings, teamCount, 4)).toEqual(expected);
  expect(
    countUsableCourts({ ...settings, format: 'groups_knockout', maxPlayers: 2 * teamCount }),
  ).toBe(usableCourtCount);
});
