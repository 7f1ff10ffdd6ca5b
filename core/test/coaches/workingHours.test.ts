import { expect, test } from 'vitest';
import { listHoursChanges } from '../../src/domain/workingHours.ts';

const MORNING = [{ start: 540, end: 720 }];
const EVENING = [{ start: 1080, end: 1260 }];
const [MONDAY, TUESDAY] = ['2027-03-01', '2027-03-02'];
const CLUBS = [
  { id: 'a', weeklyHours: Array(7).fill(MORNING), overrides: [{ date: MONDAY, intervals: [] }] },
  { id: 'b', weeklyHours: Array(7).fill(EVENING), overrides: [] },
];

const buildChange = (clubId, day, seenIntervals, intervals) => ({
  clubId,
  day,
  intervals,
  expected: { intervals: seenIntervals },
});

test('expects the hours that the form showed, and leaves a deselected weekday unchanged', () => {
  const seen = { clubIds: ['a'], days: [0, 1], intervals: [] };
  expect(listHoursChanges(CLUBS, seen, { ...seen, days: [0, 2], intervals: EVENING })).toEqual([
    buildChange('a', 0, [], EVENING),
    buildChange('a', 2, MORNING, EVENING),
  ]);
});

test('removes the date that a day off moves from, and adds it at each selected club', () => {
  const seen = { clubIds: ['a'], days: [MONDAY], intervals: [] };
  expect(listHoursChanges(CLUBS, seen, seen)).toEqual([]);
  expect(listHoursChanges(CLUBS, seen, { ...seen, clubIds: ['a', 'b'], days: [TUESDAY] })).toEqual([
    buildChange('a', MONDAY, [], null),
    buildChange('a', TUESDAY, null, []),
    buildChange('b', TUESDAY, null, []),
  ]);
});
