import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  areIntervalsOrdered,
  mergeIntervals,
  subtractIntervals,
} from '../../src/domain/intervals.ts';

const interval = fc
  .tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }))
  .map(([start, durationMinutes]) => ({ start, end: start + durationMinutes }));
const MINUTES = Array.from({ length: 71 }, (_, minute) => minute);
const listCoveredMinutes = (intervals) =>
  MINUTES.filter((minute) => intervals.some(({ start, end }) => start <= minute && minute < end));

test('subtractIntervals keeps exactly the minutes of source that are not excluded', async () => {
  await fc.assert(
    fc.property(interval, fc.array(interval), (source, excludedIntervals) => {
      const result = subtractIntervals(source, excludedIntervals);
      const excludedMinutes = listCoveredMinutes(excludedIntervals);
      expect(listCoveredMinutes(result)).toEqual(
        listCoveredMinutes([source]).filter((minute) => !excludedMinutes.includes(minute)),
      );
      expect(areIntervalsOrdered(result)).toBe(true);
    }),
  );
});

test('mergeIntervals covers the same minutes with intervals that do not touch', async () => {
  await fc.assert(
    fc.property(fc.array(interval), (intervals) => {
      const mergedIntervals = mergeIntervals(intervals);
      expect(listCoveredMinutes(mergedIntervals)).toEqual(listCoveredMinutes(intervals));
      expect(
        mergedIntervals.filter(({ start }, index) => start <= mergedIntervals[index - 1]?.end),
      ).toEqual([]);
    }),
  );
});
