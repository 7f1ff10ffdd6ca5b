import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countMissingPlayers, suggestRoundCount } from '../../src/domain/tournaments/setup.ts';
import { computeStandings, findTopCourtWinners } from '../../src/domain/tournaments/standings.ts';

/** Parses `ab 15-6 cd`, in which each letter is an entry id. */
function parseGame(text, index) {
  const [teamA, scoreA, scoreB, teamB] = text.split(/[ -]/);
  return {
    roundNumber: index + 1,
    teamA: teamA.split(''),
    teamB: teamB.split(''),
    scoreA: Number(scoreA),
    scoreB: Number(scoreB),
  };
}

const createPermutations = (items) => fc.shuffledSubarray(items, { minLength: items.length });

test.for([
  {
    rule: 'points, then games won',
    results: ['ae 11-9 fg', 'ah 11-9 ij', 'bk 13-7 lm', 'bn 9-11 op', 'cq 15-5 rs', 'ct 8-12 uv'],
    expectedRanks: { c: 1, a: 2, b: 3 },
  },
  {
    rule: 'the head-to-head point difference',
    results: ['be 15-6 af', 'ag 15-6 hi', 'bj 6-15 kl'],
    expectedRanks: { b: 1, a: 2 },
  },
  {
    rule: 'a shared rank for a circular and level head-to-head',
    results: ['ae 15-6 bf', 'bg 15-6 ch', 'ci 15-6 aj'],
    expectedRanks: { a: 1, b: 1, c: 1, e: 4 },
  },
  {
    // Among all four, a and b have +2 and c and d have -2. Each pair then has one direct game.
    rule: 'the head-to-head repeated on a smaller tied group',
    results: ['ae 11-9 bf', 'bg 12-8 ch', 'ci 11-9 dj', 'ak 10-10 lm', 'cn 2-18 op', 'dq 12-8 rs'],
    expectedRanks: { a: 1, b: 2, c: 3, d: 4 },
  },
])('ranks by $rule, whatever the input order', async ({ results, expectedRanks }) => {
  const allGames = results.map(parseGame);
  const allEntryIds = [...new Set(results.join('').match(/[a-z]/g))];
  await fc.assert(
    fc.property(
      createPermutations(allEntryIds),
      createPermutations(allGames),
      (entryIds, games) => {
        const standings = computeStandings({ entryIds, games, byes: [] }, 21);
        expect(
          Object.fromEntries(standings.map(({ entryId, rank }) => [entryId, rank])),
        ).toMatchObject(expectedRanks);
      },
    ),
    { numRuns: 20 },
  );
});

test.for([
  [
    { scoreA: 15, scoreB: 6 },
    { a: 15, b: 15, e: 10, c: 6, d: 6, f: 0 },
  ],
  [
    { scoreA: null, scoreB: null },
    { a: 0, b: 0, c: 0, d: 0, e: 0, f: 0 },
  ],
])(
  'scores an absence as 0, and a bye as half a game once its round is complete: %j',
  ([score, expectedPoints]) => {
    const games = [{ ...parseGame('ab 0-0 cd', 0), ...score }];
    const byes = [{ roundNumber: 1, entryId: 'e' }];
    const standings = computeStandings({ entryIds: 'abcdef'.split(''), games, byes }, 21);
    expect(Object.fromEntries(standings.map(({ entryId, points }) => [entryId, points]))).toEqual(
      expectedPoints,
    );
  },
);

test('names the winners of the last scored game on the top court', () => {
  const games = [
    parseGame('ab 21-10 cd', 0),
    parseGame('ef 21-10 gh', 0),
    parseGame('ae 10-21 bf', 1),
    parseGame('cg 21-10 dh', 1),
    { ...parseGame('bc 0-0 fg', 2), scoreA: null, scoreB: null },
    parseGame('ad 21-10 eh', 2),
  ];
  expect(findTopCourtWinners(games)).toEqual(['b', 'f']);
});

test('counts the players missing to 8 or to the next multiple of 4', () => {
  expect([0, 4, 7, 8, 9, 12, 22, 24].map(countMissingPlayers)).toEqual([8, 4, 1, 0, 3, 0, 2, 0]);
});

test('suggests the rounds that fit, and no more than a full Americano', () => {
  const setup = { maxPlayers: 8, durationMinutes: 120, pointsPerGame: 24 };
  expect(suggestRoundCount({ ...setup, format: 'mexicano' })).toBe(8);
  expect(suggestRoundCount({ ...setup, format: 'americano' })).toBe(7);
});
