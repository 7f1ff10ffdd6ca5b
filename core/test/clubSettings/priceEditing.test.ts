import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { areIntervalsOrdered, mergeIntervals } from '../../src/domain/intervals.ts';
import {
  applyPriceSegment,
  listUnpricedOverrideDates,
  listWeeklySegments,
} from '../../src/domain/priceEditing.ts';

const MONDAY = '2027-03-01';
const MINUTES = Array.from({ length: 71 }, (_, minute) => minute);
const segment = fc
  .tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }), fc.constantFrom(null, 0, 5000, 7000))
  .map(([start, durationMinutes, hourlyRateTetri]) => ({
    start,
    end: start + durationMinutes,
    hourlyRateTetri,
  }));

const findAtMinute = (items, minute) =>
  items.findLast(({ start, end }) => start <= minute && minute < end);
const getRate = (segments, minute) => findAtMinute(segments, minute)?.hourlyRateTetri ?? null;
const buildCourt = (mondayRules) => ({
  priceTables: [{ effectiveDate: MONDAY, weeklyRules: [mondayRules] }],
});

test('applyPriceSegment gives each minute the rate of its last edit, in the fewest rules', async () => {
  await fc.assert(
    fc.property(fc.array(segment), (edits) => {
      const rules = edits.reduce(applyPriceSegment, []);
      expect(MINUTES.map((minute) => getRate(rules, minute))).toEqual(
        MINUTES.map((minute) => getRate(edits, minute)),
      );
      expect(areIntervalsOrdered(rules)).toBe(true);
      expect(rules.filter((rule) => getRate(rules, rule.end) === rule.hourlyRateTetri)).toEqual([]);
    }),
  );
});

test('listWeeklySegments covers exactly the open minutes, with null where no rule applies', async () => {
  await fc.assert(
    fc.property(fc.array(segment).map(mergeIntervals), fc.array(segment), (hours, edits) => {
      const court = buildCourt(edits.reduce(applyPriceSegment, []));
      const [segments] = listWeeklySegments({ weeklyHours: [hours] }, court, MONDAY);
      expect(MINUTES.map((minute) => findAtMinute(segments, minute)?.hourlyRateTetri)).toEqual(
        MINUTES.map((minute) => findAtMinute(hours, minute) && getRate(edits, minute)),
      );
      expect(areIntervalsOrdered(segments)).toBe(true);
    }),
  );
});

test('listUnpricedOverrideDates returns the overrides that extend past the priced time', () => {
  const hoursByDate = {
    '2027-03-08': [{ start: 480, end: 1440 }],
    '2027-03-15': [{ start: 600, end: 1200 }],
    '2027-03-22': [],
  };
  const court = buildCourt([{ start: 480, end: 1320, hourlyRateTetri: 5000 }]);
  expect(listUnpricedOverrideDates({ weeklyHours: [], hoursByDate }, [court])).toEqual([
    '2027-03-08',
  ]);
});
