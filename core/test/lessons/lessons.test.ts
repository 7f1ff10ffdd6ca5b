import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/domain/dates.ts';
import { mergeIntervals } from '../../src/domain/intervals.ts';
import {
  computeLessonCancellationDeadline,
  listLessonStarts,
} from '../../src/domain/lessonSchedule.ts';
import { formatTimestamp, getLocalDate } from '../../src/domain/timeZones.ts';
import { computeRatingAfterUndo } from '../../src/domain/verification.ts';

const cellIndexes = fc.uniqueArray(fc.integer({ min: 0, max: 15 }), { maxLength: 16 });
const toIntervals = (indexes) =>
  indexes.map((index) => ({ start: index * 30, end: index * 30 + 30 }));

test('offers exactly the starts whose every half hour is working time and not busy', async () => {
  await fc.assert(
    fc.property(
      cellIndexes,
      cellIndexes,
      fc.integer({ min: 2, max: 4 }),
      (workingIntervals, busyIntervals, cellCount) => {
        const isFree = (index) =>
          workingIntervals.includes(index) && !busyIntervals.includes(index);
        const expectedStarts = [...Array(16).keys()]
          .filter((index) => [...Array(cellCount).keys()].every((offset) => isFree(index + offset)))
          .map((index) => index * 30);
        expect(
          listLessonStarts(
            mergeIntervals(toIntervals(workingIntervals)),
            toIntervals(busyIntervals),
            cellCount * 30,
          ),
        ).toEqual(expectedStarts);
      },
    ),
  );
});

test('ends free cancellation in the last millisecond of the previous local day', async () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.property(instants, fc.constantFrom('Asia/Tbilisi', 'Europe/Kyiv'), (startsAt, timeZone) => {
      const date = getLocalDate(startsAt, timeZone);
      const deadline = computeLessonCancellationDeadline(startsAt, timeZone);
      expect(formatTimestamp(deadline, timeZone)).toContain(`${addDays(date, -1)}T23:59:59`);
      expect(getLocalDate(new Date(deadline.getTime() + 1), timeZone)).toBe(date);
    }),
  );
});

test.for([
  {
    currentMilli: 4150,
    beforeMilli: 3000,
    afterMilli: 4000,
    wasVerified: false,
    expectedMilli: 3150,
  },
  {
    currentMilli: 6400,
    beforeMilli: 4900,
    afterMilli: 6000,
    wasVerified: false,
    expectedMilli: 5000,
  },
  {
    currentMilli: 6400,
    beforeMilli: 4900,
    afterMilli: 6000,
    wasVerified: true,
    expectedMilli: 5300,
  },
  {
    currentMilli: 5000,
    beforeMilli: 1200,
    afterMilli: 6000,
    wasVerified: false,
    expectedMilli: 1000,
  },
  {
    currentMilli: 6200,
    beforeMilli: null,
    afterMilli: 6000,
    wasVerified: false,
    expectedMilli: 1200,
  },
])(
  'undoing $beforeMilli to $afterMilli at $currentMilli gives $expectedMilli',
  ({ currentMilli, expectedMilli, ...verification }) => {
    expect(computeRatingAfterUndo(currentMilli, verification)).toBe(expectedMilli);
  },
);
