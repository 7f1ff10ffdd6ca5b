import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, listDates } from '../../src/domain/dates.ts';
import { areIntervalsOrdered, mergeIntervals } from '../../src/domain/intervals.ts';
import {
  getWeeklyRules,
  listPriceDates,
  listUnpricedOverrideDates,
  listWeeklySegments,
} from '../../src/domain/priceEditing.ts';
import {
  applyDiscount,
  comparePeriods,
  flattenSegments,
  getPriceRules,
} from '../../src/domain/pricing.ts';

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
  priceLayers: [{ firstDate: MONDAY, lastDate: null, weeklySegments: [mondayRules] }],
});

test('flattenSegments gives each minute the rate of its last edit, in the fewest rules', async () => {
  await fc.assert(
    fc.property(fc.array(segment), (edits) => {
      const rules = flattenSegments(edits);
      expect(MINUTES.map((minute) => getRate(rules, minute))).toEqual(
        MINUTES.map((minute) => getRate(edits, minute)),
      );
      expect(areIntervalsOrdered(rules)).toBe(true);
      expect(
        rules.filter(
          (rule) => findAtMinute(rules, rule.end)?.hourlyRateTetri === rule.hourlyRateTetri,
        ),
      ).toEqual([]);
    }),
  );
});

const layer = fc
  .tuple(fc.nat(6), fc.option(fc.nat(4), { freq: 2 }), fc.array(segment, { maxLength: 3 }))
  .map(([dayOffset, dayCount, segments]) => ({
    firstDate: addDays(MONDAY, dayOffset),
    lastDate: dayCount === null ? null : addDays(MONDAY, dayOffset + dayCount),
    weeklySegments: [flattenSegments(segments)],
  }));
const layers = fc.array(layer).map((items) => items.toSorted(comparePeriods));
const DATES = listDates(MONDAY, addDays(MONDAY, 12));

test('a minute has the rate of the last layer in force that sets it', async () => {
  await fc.assert(
    fc.property(layers, fc.constantFrom(...DATES), (priceLayers, date) => {
      const segments = priceLayers
        .filter(({ firstDate, lastDate }) =>
          listDates(firstDate, lastDate ?? DATES.at(-1)).includes(date),
        )
        .flatMap(({ weeklySegments }) => weeklySegments[0]);
      const rules = getPriceRules(priceLayers, date, 0);
      expect(MINUTES.map((minute) => getRate(rules, minute))).toEqual(
        MINUTES.map((minute) => getRate(segments, minute)),
      );
    }),
  );
});

test('prices change only on the dates of listPriceDates', async () => {
  await fc.assert(
    fc.property(layers, fc.constantFrom(...DATES.slice(2)), (priceLayers, date) => {
      const court = { priceLayers };
      const priceDate = listPriceDates([court], DATES[2]).findLast(
        (candidate) => candidate <= date,
      );
      expect(getWeeklyRules(court, date)).toEqual(getWeeklyRules(court, priceDate));
    }),
  );
});

test.for([
  [7000, 0, 7000],
  [7000, 100, 0],
  [5550, 15, 4718],
  [2775, 33, 1859],
])('applyDiscount(%i, %i) is %i', ([listPriceTetri, discountPercent, expected]) => {
  expect(applyDiscount(listPriceTetri, discountPercent)).toBe(expected);
});

test('listWeeklySegments covers exactly the open minutes, with null where no rule applies', async () => {
  await fc.assert(
    fc.property(fc.array(segment).map(mergeIntervals), fc.array(segment), (hours, edits) => {
      const court = buildCourt(flattenSegments(edits));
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
