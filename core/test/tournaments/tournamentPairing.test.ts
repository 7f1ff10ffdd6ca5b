import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandomGenerator } from '../../src/domain/random.ts';
import { filterByRound, getOutcome, listPlayers } from '../../src/domain/tournaments/games.ts';
import { pairRound } from '../../src/domain/tournaments/pairRound.ts';
import { PLAYER_COUNTS, TOURNAMENT_LIMITS } from '../../src/domain/tournaments/setup.ts';
import { computeStandings } from '../../src/domain/tournaments/standings.ts';

const POINTS_PER_GAME = 21;
const seeds = fc.nat(2 ** 30);
const listNumbers = (lastNumber) => Array.from({ length: lastNumber }, (_, index) => index + 1);
/** Every player count with every court count, a spare court included. */
const FIELDS = PLAYER_COUNTS.flatMap((playerCount) =>
  listNumbers(playerCount / 4 + 1).map((courtCount) => ({ playerCount, courtCount })),
);

/** Pairs every round in turn, with random scores. */
function playTournament({
  format = 'americano',
  playerCount,
  courtCount = playerCount / 4,
  roundCount = TOURNAMENT_LIMITS.roundCount,
  plannedRoundCount = roundCount,
  seed = 1,
  absences = [],
}) {
  const getRandom = createRandomGenerator(seed);
  const history = { entryIds: listNumbers(playerCount).map(String), games: [], byes: [] };
  for (const roundNumber of listNumbers(roundCount)) {
    const { pairings, byeEntryIds } = pairRound({
      ...history,
      format,
      courtCount,
      seed,
      roundNumber,
      roundCount: Math.max(plannedRoundCount, roundNumber),
      pointsPerGame: POINTS_PER_GAME,
      absentEntryIds: absences[roundNumber - 1] ?? [],
    });
    for (const pairing of pairings) {
      const scoreA = Math.floor(getRandom() * (POINTS_PER_GAME + 1));
      history.games.push({ ...pairing, roundNumber, scoreA, scoreB: POINTS_PER_GAME - scoreA });
    }
    history.byes.push(...byeEntryIds.map((entryId) => ({ roundNumber, entryId })));
  }
  return history;
}

const countPairs = (pairs) =>
  Object.values(Object.groupBy(pairs, (pair) => pair.toSorted().join())).map(
    ({ length }) => length,
  );
const countPartners = (games) => countPairs(games.flatMap(({ teamA, teamB }) => [teamA, teamB]));
const countOpponents = (games) =>
  countPairs(
    games.flatMap(({ teamA, teamB }) =>
      teamA.flatMap((first) => teamB.map((second) => [first, second])),
    ),
  );
const listByeIds = (byes, roundNumber) =>
  filterByRound(byes, roundNumber).map(({ entryId }) => entryId);
const listConsecutiveByes = (byes) =>
  byes.filter(({ entryId, roundNumber }) => listByeIds(byes, roundNumber - 1).includes(entryId));
const countByes = (entryIds, byes) =>
  entryIds.map((entryId) => byes.filter((bye) => bye.entryId === entryId).length);
const getRange = (values) => Math.max(...values) - Math.min(...values);

test.for(PLAYER_COUNTS)(
  'a full Americano of %i has each pair as partners once and as opponents twice',
  async (playerCount) => {
    const pairCount = (playerCount * (playerCount - 1)) / 2;
    await fc.assert(
      fc.property(seeds, (seed) => {
        const { games } = playTournament({ playerCount, roundCount: playerCount - 1, seed });
        expect(countPartners(games)).toEqual(Array(pairCount).fill(1));
        expect(countOpponents(games)).toEqual(Array(pairCount).fill(2));
      }),
      { numRuns: 5 },
    );
  },
);

test.for(PLAYER_COUNTS)(
  'a shorter Americano of %i repeats no partner, and up to half length no opponent',
  (playerCount) => {
    for (const roundCount of listNumbers(playerCount - 1)) {
      const { games } = playTournament({ playerCount, roundCount, seed: roundCount });
      const hasHalfLengthTable = playerCount !== 12 && roundCount < playerCount / 2;
      expect(Math.max(...countPartners(games))).toBe(1);
      expect(Math.max(...countOpponents(games))).toBeLessThanOrEqual(hasHalfLengthTable ? 1 : 2);
    }
  },
);

test.for([16, 20, 24])(
  '7 rounds with %i players repeat no partner and no opponent',
  (playerCount) => {
    const { games } = playTournament({ playerCount, roundCount: 7 });
    expect(new Set([...countPartners(games), ...countOpponents(games)])).toEqual(new Set([1]));
  },
);

test.for([
  { playerCount: 16, plannedRoundCount: 7, roundCount: 10 },
  { playerCount: 24, courtCount: 4, roundCount: 20 },
  { playerCount: 12, courtCount: 2, roundCount: 9 },
  { playerCount: 16, roundCount: 8, absences: [[], [], ['3']] },
])('the search repeats no partner in %j', async (setup) => {
  await fc.assert(
    fc.property(seeds, (seed) => {
      expect(Math.max(...countPartners(playTournament({ ...setup, seed }).games))).toBe(1);
    }),
    { numRuns: 5 },
  );
});

test.for(
  ['americano', 'mexicano'].flatMap((format) => FIELDS.map((field) => ({ format, ...field }))),
)(
  '$format with $playerCount players on $courtCount courts uses each entry once a round and balances byes',
  async (setup) => {
    const playingCount = Math.min(setup.playerCount, setup.courtCount * 4);
    await fc.assert(
      fc.property(seeds, (seed) => {
        const { entryIds, games, byes } = playTournament({ ...setup, seed });
        for (const roundNumber of listNumbers(TOURNAMENT_LIMITS.roundCount)) {
          const playerIds = filterByRound(games, roundNumber).flatMap(listPlayers);
          const earlierByes = byes.filter((bye) => bye.roundNumber <= roundNumber);
          expect(playerIds).toHaveLength(playingCount);
          expect([...playerIds, ...listByeIds(byes, roundNumber)].sort()).toEqual(
            entryIds.toSorted(),
          );
          expect(getRange(countByes(entryIds, earlierByes))).toBeLessThanOrEqual(1);
        }
        expect(listConsecutiveByes(byes).length === 0).toBe(playingCount > setup.playerCount / 2);
      }),
      { numRuns: 1 },
    );
  },
);

test('12 players on 2 courts have a bye in exactly 3 of 9 rounds each, never twice in a row', async () => {
  await fc.assert(
    fc.property(fc.constantFrom('americano', 'mexicano'), seeds, (format, seed) => {
      const setup = { format, playerCount: 12, courtCount: 2, roundCount: 9, seed };
      const { entryIds, byes } = playTournament(setup);
      expect(countByes(entryIds, byes)).toEqual(Array(12).fill(3));
      expect(listConsecutiveByes(byes)).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('an absent entry gets neither a game nor a bye, and the others share the byes', async () => {
  const absenceLists = fc.array(fc.subarray(['1', '2', '3', '4']), { minLength: 6, maxLength: 6 });
  const formats = fc.constantFrom('americano', 'mexicano');
  await fc.assert(
    fc.property(formats, fc.constantFrom(...FIELDS), absenceLists, (format, field, absences) => {
      const { entryIds, games, byes } = playTournament({
        ...field,
        format,
        absences,
        roundCount: 6,
      });
      for (const [index, absentIds] of absences.entries()) {
        const playerIds = filterByRound(games, index + 1).flatMap(listPlayers);
        expect([...playerIds, ...listByeIds(byes, index + 1), ...absentIds].sort()).toEqual(
          entryIds.toSorted(),
        );
      }
      expect(getRange(countByes(entryIds.slice(4), byes))).toBeLessThanOrEqual(1);
    }),
    { numRuns: 50 },
  );
});

test('Mexicano pairs ranks 1 and 4 against 2 and 3 on each court', async () => {
  await fc.assert(
    fc.property(
      fc.constantFrom(...FIELDS),
      fc.integer({ min: 2, max: 12 }),
      seeds,
      (field, roundCount, seed) => {
        const setup = { ...field, format: 'mexicano', seed };
        const previousHistory = playTournament({ ...setup, roundCount: roundCount - 1 });
        const standings = computeStandings(previousHistory, POINTS_PER_GAME);
        const ranks = filterByRound(playTournament({ ...setup, roundCount }).games, roundCount)
          .flatMap(({ teamA, teamB }) => [teamA[0], ...teamB, teamA[1]])
          .map((playerId) => standings.find(({ entryId }) => entryId === playerId).rank);
        expect(ranks).toEqual(ranks.toSorted((first, second) => first - second));
      },
    ),
  );
});

test.for(PLAYER_COUNTS)(
  'King of the Hill with %i players moves winners up and losers down, and splits partners',
  async (playerCount) => {
    await fc.assert(
      fc.property(seeds, (seed) => {
        const { games, byes } = playTournament({ format: 'king_of_hill', playerCount, seed });
        expect(byes).toEqual([]);
        for (const roundNumber of listNumbers(TOURNAMENT_LIMITS.roundCount - 1)) {
          const roundGames = filterByRound(games, roundNumber);
          const nextGames = filterByRound(games, roundNumber + 1);
          const findNextCourt = (id) =>
            nextGames.findIndex((game) => listPlayers(game).includes(id));
          for (const [courtIndex, { winners, losers }] of roundGames.map(getOutcome).entries()) {
            const higherCourtIndex = Math.max(courtIndex - 1, 0);
            const lowerCourtIndex = Math.min(courtIndex + 1, playerCount / 4 - 1);
            expect([...winners, ...losers].map(findNextCourt)).toEqual([
              higherCourtIndex,
              higherCourtIndex,
              lowerCourtIndex,
              lowerCourtIndex,
            ]);
          }
          expect(Math.max(...countPartners([...roundGames, ...nextGames]))).toBe(1);
        }
      }),
      { numRuns: 3 },
    );
  },
);

test.for(['americano', 'mexicano', 'king_of_hill'])(
  'the seed determines the rounds of %s',
  (format) => {
    const playTournamentWithSeed = (seed) =>
      playTournament({ format, playerCount: 12, roundCount: 3, seed }).games.map(listPlayers);
    expect(playTournamentWithSeed(1)).toEqual(playTournamentWithSeed(1));
    expect(playTournamentWithSeed(1)[0]).not.toEqual(playTournamentWithSeed(2)[0]);
  },
);
