import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandomGenerator, shuffleItems } from '../../src/domain/random.ts';
import { countBracketByes, listPreviousGames } from '../../src/domain/tournaments/teams/bracket.ts';
import {
  applyScore,
  applyWithdrawal,
  undoWithdrawal,
} from '../../src/domain/tournaments/teams/changeDraw.ts';
import { computeGroupTable } from '../../src/domain/tournaments/teams/groupTable.ts';
import { rankTeams } from '../../src/domain/tournaments/teams/rankTeams.ts';
import { createResult } from '../../src/domain/tournaments/teams/results.ts';
import { getGroupIndex } from '../../src/domain/tournaments/teams/seeding.ts';
import {
  hasEnteredResult,
  isDecided,
  isOnCourt,
  isPlayable,
  listSeeds,
  NO_RESULT,
} from '../../src/domain/tournaments/teams/teamGames.ts';
import {
  GAME_LENGTHS,
  hasTwoSemiFinals,
  listGroupCounts,
  listQualifierCounts,
} from '../../src/domain/tournaments/teams/teamSettings.ts';
import { createTestDraw, listNumbers, ORGANISER } from './teamDraws.ts';

/** Every valid combination of 4 to 32 teams, groups and qualifiers. The other settings rotate. */
const SETUPS = listNumbers(32)
  .slice(3)
  .flatMap((teamCount) =>
    listGroupCounts(teamCount).flatMap((groupCount) =>
      listQualifierCounts(groupCount).map((qualifiersPerGroup) => ({
        teamCount,
        groupCount,
        qualifiersPerGroup,
      })),
    ),
  )
  .map((setup, index) => ({
    ...setup,
    courtCount: 1 + (Math.floor(index / 2) % 8),
    gameLength: GAME_LENGTHS[index % 3],
    hasThirdPlaceGame: index % 5 < 2 && hasTwoSemiFinals(setup, setup.teamCount),
  }));

const pickItem = (items, getRandom) => items[Math.floor(getRandom() * items.length)];
const hasDuplicates = (items) => new Set(items).size < items.length;

/** Few distinct scores make ties frequent. */
function createRandomResult(draw, getRandom) {
  const createSet = () => [draw.gameLength === 'points' ? 21 : 6, pickItem([3, 4], getRandom)];
  const sets = [createSet()];
  if (draw.gameLength === 'best_of_three')
    sets.push(...(getRandom() < 0.5 ? [createSet()] : [createSet().reverse(), [10, 8]]));
  return createResult(getRandom() < 0.5 ? sets : sets.map((set) => set.reverse()), draw);
}

function findCourtViolation({ teamGames, courtIds }) {
  const liveGames = teamGames.filter(isOnCourt);
  const busySeeds = liveGames.flatMap(listSeeds);
  if (hasDuplicates(busySeeds)) return 'a team is in two games';
  if (hasDuplicates(liveGames.map(({ courtId }) => courtId))) return 'a court has two games';
  const canStartGame = teamGames.some(
    (game) => isPlayable(game) && !listSeeds(game).some((seed) => busySeeds.includes(seed)),
  );
  return canStartGame && liveGames.length < courtIds.length ? 'a court is idle' : undefined;
}

/** Finishes the games on the courts in random order. */
function playToEnd(draw, getRandom) {
  const violation = findCourtViolation(draw);
  if (violation) throw new Error(`${violation}, with ${draw.teams.length} teams`);
  const game = pickItem(draw.teamGames.filter(isOnCourt), getRandom);
  if (!game) return draw;
  const score = { gameId: game.id, ...createRandomResult(draw, getRandom) };
  return playToEnd(applyScore(draw, score, ORGANISER).draw, getRandom);
}

const FINISHED_DRAWS = SETUPS.map((setup, index) =>
  playToEnd(createTestDraw(setup), createRandomGenerator(index)),
);

test('has groups of 3 to 8 that differ by at most 1, in which each pair meets once', () => {
  const allSizes = new Set();
  for (const { tables, teamGames } of FINISHED_DRAWS) {
    const sizes = tables.map(({ rows }) => rows.length);
    const expectedPairs = tables.flatMap(({ rows }) =>
      rows.flatMap(({ seed }, index) => rows.slice(0, index).map((row) => [seed, row.seed])),
    );
    const pairs = teamGames.filter(({ stage }) => stage === 'group').map(listSeeds);
    const toKeys = (seedPairs) => seedPairs.map((pair) => pair.sort().join()).sort();
    expect(toKeys(pairs)).toEqual(toKeys(expectedPairs));
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    for (const size of sizes) allSizes.add(size);
  }
  expect([...allSizes].sort()).toEqual([3, 4, 5, 6, 7, 8]);
});

test('plays every game, with no team or court in two at once, and ends with one winner', () => {
  for (const draw of FINISHED_DRAWS) {
    expect(draw.teamGames.every(hasEnteredResult)).toBe(true);
    expect(rankTeams(draw).filter(({ rank }) => rank === 1)).toHaveLength(1);
  }
});

test('puts the two qualifiers of a group in opposite halves of the bracket', () => {
  for (const { teamGames, groupCount } of FINISHED_DRAWS.filter((draw) => draw.groupCount > 1)) {
    const listSubtreeSeeds = (game) => [
      ...listSeeds(game),
      ...listPreviousGames(teamGames, game).flatMap(listSubtreeSeeds),
    ];
    for (const semiFinal of listPreviousGames(teamGames, teamGames.at(-1))) {
      const seeds = [...new Set(listSubtreeSeeds(semiFinal))];
      expect(hasDuplicates(seeds.map((seed) => getGroupIndex(seed, groupCount)))).toBe(false);
    }
  }
});

test('gives byes to group winners, then runners-up, by share of wins, then seed', () => {
  for (const { teams, tables, teamGames, qualifiersPerGroup } of FINISHED_DRAWS) {
    const getWinShare = ({ winCount, playedCount }) => winCount / playedCount;
    const qualifiers = listNumbers(qualifiersPerGroup).flatMap((rank) =>
      tables
        .map(({ rows }) => rows[rank - 1])
        .sort(
          (first, second) => getWinShare(second) - getWinShare(first) || first.seed - second.seed,
        ),
    );
    const seeds = (tables.length > 0 ? qualifiers : teams).map(({ seed }) => seed);
    const firstStage = teamGames.find(({ stage }) => stage !== 'group')?.stage;
    const playingSeeds = teamGames.filter(({ stage }) => stage === firstStage).flatMap(listSeeds);
    expect(playingSeeds.sort()).toEqual(seeds.slice(countBracketByes(seeds.length)).sort());
  }
});

test('orders a table independently of the order of its teams, games and sides', () => {
  const getRandom = createRandomGenerator(1);
  const swapSides = (game) => ({
    ...game,
    seedA: game.seedB,
    seedB: game.seedA,
    scoreA: game.scoreB,
    scoreB: game.scoreA,
    sets: game.sets?.map((set) => set.toReversed()) ?? null,
  });
  for (const { tables, teamGames } of FINISHED_DRAWS) {
    const games = teamGames
      .filter(({ stage }) => stage === 'group')
      .map((game) => (getRandom() < 0.5 ? swapSides(game) : game));
    for (const { rows } of tables) {
      const seeds = shuffleItems(rows, getRandom).map(({ seed }) => seed);
      expect(computeGroupTable(seeds, shuffleItems(games, getRandom), [])).toEqual(rows);
    }
  }
});

test('never moves a result to other teams under corrections, cleared scores and withdrawals', async () => {
  const property = fc.property(
    fc.constantFrom(...SETUPS),
    fc.integer({ min: 1, max: 8 }),
    fc.nat(),
    (setup, courtCount, randomSeed) => {
      const getRandom = createRandomGenerator(randomSeed);
      let draw = createTestDraw({ ...setup, courtCount });
      const writeResult = (games, result = createRandomResult(draw, getRandom)) =>
        applyScore(draw, { gameId: pickItem(games, getRandom)?.id, ...result }, ORGANISER);
      const operations = [
        ...Array(12).fill(() => writeResult(draw.teamGames.filter(isPlayable))),
        ...Array(4).fill(() => writeResult(draw.teamGames.filter(isDecided))),
        () => writeResult(draw.teamGames.filter(isDecided), NO_RESULT),
        () => applyWithdrawal(draw, pickItem(draw.teams, getRandom).seed),
        () => undoWithdrawal(draw, pickItem(draw.teams, getRandom).seed),
      ];
      for (let stepCount = 2 * draw.teamGames.length; stepCount > 0; stepCount -= 1) {
        const changedDraw = pickItem(operations, getRandom)().draw ?? draw;
        const listScoredSeeds = ({ teamGames }) =>
          teamGames
            .filter((_, index) => hasEnteredResult(draw.teamGames[index]))
            .map(listSeeds)
            .join();
        expect(listScoredSeeds(changedDraw)).toBe(listScoredSeeds(draw));
        expect(findCourtViolation(changedDraw)).toBeUndefined();
        draw = changedDraw;
      }
      expect(playToEnd(draw, getRandom).teamGames.every(isDecided)).toBe(true);
    },
  );
  await fc.assert(property, { numRuns: 60 });
});
