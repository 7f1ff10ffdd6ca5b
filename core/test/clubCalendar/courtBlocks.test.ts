import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignFreeCourts, listCourtBlockIntervals } from '../../src/domain/courtBlocks.ts';
import { doSpansOverlap, fromEpochInterval } from '../../src/domain/dates.ts';

const COURT_IDS = ['a', 'b', 'c'];
const STEP_MINUTES = 30;

const generateIntervals = (maxStartStep, maxStepCount) =>
  fc.array(
    fc
      .tuple(fc.nat(maxStartStep), fc.integer({ min: 1, max: maxStepCount }))
      .map(([step, stepCount]) => ({
        start: step * STEP_MINUTES,
        end: (step + stepCount) * STEP_MINUTES,
      })),
  );

test('listCourtBlockIntervals gives each free minute to its oldest block, in parts of at most a day', async () => {
  await fc.assert(
    fc.property(
      generateIntervals(100, 150),
      generateIntervals(100, 150),
      generateIntervals(250, 6),
      (intervals, blockIntervals, reservedIntervals) => {
        const courtBlocks = blockIntervals.map((interval, index) => ({
          ...interval,
          id: `${index}`,
        }));
        const rows = listCourtBlockIntervals(intervals, courtBlocks, reservedIntervals);
        expect(rows.filter(({ start, end }) => end - start > 1440 || end <= start)).toEqual([]);

        const filters = Array.from(
          { length: 260 },
          (_, step) =>
            ({ start, end }) =>
              start <= step * STEP_MINUTES && step * STEP_MINUTES < end,
        );
        const listIds = (items, containsMinute) => items.filter(containsMinute).map(({ id }) => id);
        const expectedIds = filters.map((containsMinute) =>
          intervals.some(containsMinute) && !reservedIntervals.some(containsMinute)
            ? listIds(courtBlocks, containsMinute).slice(0, 1)
            : [],
        );
        expect(filters.map((containsMinute) => listIds(rows, containsMinute))).toEqual(expectedIds);
      },
    ),
  );
});

test('assignFreeCourts books no court twice, and leaves out only games that fit nowhere', async () => {
  await fc.assert(
    fc.property(
      generateIntervals(8, 4),
      generateIntervals(8, 4),
      (gameIntervals, reservedIntervals) => {
        const games = gameIntervals.map((interval, index) => ({
          ...fromEpochInterval(interval),
          id: `${index}`,
          candidateCourtIds: COURT_IDS.slice(index % 3),
        }));
        const reservations = reservedIntervals.map((interval, index) => ({
          ...fromEpochInterval(interval),
          courtId: COURT_IDS[index % 3],
        }));
        const courtIdByGameId = assignFreeCourts(games, reservations);
        const spans = [
          ...reservations,
          ...games.map((game) => ({ ...game, courtId: courtIdByGameId.get(game.id) })),
        ];
        for (const game of games) {
          const freeIds = game.candidateCourtIds.filter(
            (courtId) =>
              !spans.some(
                (span) =>
                  span.id !== game.id && span.courtId === courtId && doSpansOverlap(span, game),
              ),
          );
          const expectedIds = freeIds.length > 0 ? freeIds : [undefined];
          expect(expectedIds).toContain(courtIdByGameId.get(game.id));
        }
      },
    ),
  );
});

test.for([
  [60, { short: 'a', other: 'b' }],
  [120, { short: 'b', other: 'a' }],
])(
  'assignFreeCourts prefers the first court, unless a game of %i minutes needs it',
  ([end, expected]) => {
    const games = Object.entries({ short: 60, other: end }).map(([id, gameEnd]) => ({
      ...fromEpochInterval({ start: 0, end: gameEnd }),
      id,
      candidateCourtIds: ['a', 'b'],
    }));
    const reservation = { ...fromEpochInterval({ start: 60, end: 120 }), courtId: 'b' };
    expect(Object.fromEntries(assignFreeCourts(games, [reservation]))).toEqual(expected);
  },
);
