import { expect, test } from 'vitest';
import { getExtensionDate, shiftWeeks } from '../../src/domain/weeklySeries.ts';

const toMarchDate = (day) => `2027-03-${String(day).padStart(2, '0')}`;

test.for([
  ['regular weeks', [5, 12, 19], 5, [2, 9, 16]],
  ['a gap', [5, 19], 5, [2, 16]],
  ['a week on another weekday', [5, 13, 19], 5, [2, 9, 16]],
  ['two games in one week', [5, 7, 19], 5, [2, 9, 16]],
  ['the weeks after a played one', [12, 19], 5, [9, 16]],
])('shiftWeeks moves %s from Friday to Tuesday', ([, days, fromDay, expectedDays]) => {
  const weeks = days.map((day) => ({ date: toMarchDate(day) }));
  expect(shiftWeeks(weeks, toMarchDate(fromDay), toMarchDate(2)).map(({ date }) => date)).toEqual(
    expectedDays.map(toMarchDate),
  );
});

test.for([
  [12, 1, 19],
  [14, 1, 19],
  [10, 1, 19],
  [12, 20, 26],
])(
  'getExtensionDate continues Fridays that end on day %i, seen on day %i, on day %i',
  ([lastDay, today, expectedDay]) => {
    expect(getExtensionDate(...[5, lastDay, today].map(toMarchDate))).toBe(
      toMarchDate(expectedDay),
    );
  },
);
