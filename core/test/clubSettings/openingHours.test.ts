import { expect, test } from 'vitest';
import { groupOverrides } from '../../src/domain/openingHours.ts';

test('groupOverrides joins consecutive dates that have equal hours', () => {
  const morning = [{ start: 540, end: 720 }];
  expect(
    groupOverrides([
      { date: '2027-02-28', intervals: [] },
      { date: '2027-03-01', intervals: [] },
      { date: '2027-03-02', intervals: morning },
      { date: '2027-03-04', intervals: morning },
    ]),
  ).toEqual([
    { firstDate: '2027-02-28', lastDate: '2027-03-01', intervals: [] },
    { firstDate: '2027-03-02', lastDate: '2027-03-02', intervals: morning },
    { firstDate: '2027-03-04', lastDate: '2027-03-04', intervals: morning },
  ]);
});
