import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTeamIndex } from '../../src/domain/matches.ts';
import { computeSetDifference, orientScore } from '../../src/domain/matchScore.ts';
import { buildRatingChart } from '../../src/domain/ratingChart.ts';
import {
  computeRatingChange,
  computeShownDelta,
  increaseReliability,
  previewRatingDeltas,
} from '../../src/domain/ratings.ts';
import vectors from './ratingVectors.json' with { type: 'json' };

function computeChanges(players, sets) {
  const ratingsMilli = players.map(({ ratingMilli }) => ratingMilli);
  return players.map((player, seatIndex) => {
    const setDifference = computeSetDifference(orientScore({ sets }, getTeamIndex(seatIndex)));
    return computeRatingChange(player, { seatIndex, ratingsMilli, setDifference });
  });
}

const arbitraryPlayer = fc.boolean().chain((isVerified) =>
  fc.record({
    isVerified: fc.constant(isVerified),
    ratingMilli: fc.integer({ min: 1000, max: isVerified ? 7000 : 5000 }),
    reliability: fc.nat(100),
  }),
);
const arbitraryPlayers = fc.array(arbitraryPlayer, { minLength: 4, maxLength: 4 });
const arbitraryWinOfTeamA = fc.array(fc.constant([6, 4]), { minLength: 1, maxLength: 2 });

test.for(vectors)('rates the vector $name', ({ input, expected }) => {
  const players = [...input.teamA, ...input.teamB];
  const ratings = computeChanges(players, input.sets).map(({ afterMilli }, seatIndex) => ({
    ratingMilli: afterMilli,
    reliability: increaseReliability(players[seatIndex].reliability),
  }));
  expect(ratings).toEqual([...expected.teamA, ...expected.teamB]);
});

test('never lowers a winner, raises a loser or leaves the scale', async () => {
  await fc.assert(
    fc.property(arbitraryPlayers, arbitraryWinOfTeamA, (players, sets) => {
      const changes = computeChanges(players, sets);
      expect(changes[0].expectedScore + changes[2].expectedScore).toBeCloseTo(1, 10);
      for (const [seatIndex, { beforeMilli, afterMilli }] of changes.entries()) {
        const maxRatingMilli = players[seatIndex].isVerified ? 7000 : 5000;
        const [min, max] = seatIndex < 2 ? [beforeMilli, maxRatingMilli] : [1000, beforeMilli];
        expect(afterMilli).toBeGreaterThanOrEqual(min);
        expect(afterMilli).toBeLessThanOrEqual(max);
      }
    }),
  );
});

test('previews exactly the change that a full match then applies', async () => {
  await fc.assert(
    fc.property(arbitraryPlayers, arbitraryWinOfTeamA, fc.nat(3), (players, sets, seatIndex) => {
      const otherSeats = players
        .map((player, index) => ({ ...player, seatIndex: index }))
        .toSpliced(seatIndex, 1);
      const { win, loss } = previewRatingDeltas(players[seatIndex], seatIndex, otherSeats, 4);
      expect((seatIndex < 2 ? win : loss)[sets.length - 1]).toBe(
        computeShownDelta(computeChanges(players, sets)[seatIndex]),
      );
    }),
  );
});

test('rates singles like doubles between teams of two equal players', async () => {
  await fc.assert(
    fc.property(arbitraryPlayer, arbitraryPlayer, (first, second) => {
      const ratingsMilli = [first.ratingMilli, second.ratingMilli];
      const [winnerChange, , loserChange] = computeChanges(
        [first, first, second, second],
        [[6, 4]],
      );
      expect(computeRatingChange(first, { seatIndex: 0, ratingsMilli, setDifference: 1 })).toEqual(
        winnerChange,
      );
      expect(
        computeRatingChange(second, { seatIndex: 2, ratingsMilli, setDifference: -1 }),
      ).toEqual(loserChange);
      expect(previewRatingDeltas(second, 2, [{ ...first, seatIndex: 0 }], 2).loss[0]).toBe(
        computeShownDelta(loserChange),
      );
    }),
  );
});

test('previews an even match while the other seats are free', () => {
  const player = { ratingMilli: 3000, reliability: 0, isVerified: false };
  expect(previewRatingDeltas(player, 0, [], 4)).toEqual({ win: [170, 180], loss: [-160, -180] });
});

test('fits every chart point between three distinct ticks on the rating scale', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: 1000, max: 7000 }), { minLength: 2 }), (ratings) => {
      const { points, ticks } = buildRatingChart(ratings);
      const [topMilli, middleMilli, bottomMilli] = ticks.map(({ ratingMilli }) => ratingMilli);
      const bounds = [
        1000,
        bottomMilli,
        Math.min(...ratings),
        Math.max(...ratings),
        topMilli,
        7000,
      ];
      expect(bounds).toEqual(bounds.toSorted((first, second) => first - second));
      expect([topMilli > bottomMilli, topMilli - middleMilli, middleMilli % 100]).toEqual([
        true,
        middleMilli - bottomMilli,
        0,
      ]);
      expect(points.map(({ y }) => Math.round(bottomMilli + y * (topMilli - bottomMilli)))).toEqual(
        ratings,
      );
      expect([points[0].x, points.at(-1).x]).toEqual([0, 1]);
    }),
  );
});

test('agrees with the worked example in docs/player-guide.md', () => {
  const players = [
    [3200, 20],
    [2800, 30],
    [3400, 100],
    [3200, 0],
  ].map(([ratingMilli, reliability]) => ({ ratingMilli, reliability }));
  const changes = computeChanges(players, [
    [6, 3],
    [4, 6],
    [10, 7],
  ]);
  expect(changes.map(({ afterMilli }) => afterMilli)).toEqual([3402, 2901, 3299, 2998]);
});
