import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  areIntervalsOrdered,
  mergeIntervals,
  subtractIntervals,
} from '../../src/domain/intervals.ts';

const interval = fc
  .tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }))
  .map(([start, length]) => ({ start, end: start + length }));
const MINUTES = Array.from({ length: 71 }, (_, minute) => minute);
const listCoveredMinutes = (intervals) =>
  MINUTES.filter((minute) => intervals.some(({ start, end }) => start <= minute && minute < end));

test('subtractIntervals keeps exactly the minutes of source that are not excluded', async () => {
  await fc.assert(
    fc.property(interval, fc.array(interval), (source, excluded) => {
      const result = subtractIntervals(source, excluded);
      const excludedMinutes = listCoveredMinutes(excluded);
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
      const merged = mergeIntervals(intervals);
      expect(listCoveredMinutes(merged)).toEqual(listCoveredMinutes(intervals));
      expect(merged.filter(({ start }, index) => start <= merged[index - 1]?.end)).toEqual([]);
    }),
  );
});
