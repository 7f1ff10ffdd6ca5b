import { expect, test } from 'vitest';
import { getMonthPeriod, getPreviousPeriod } from '../../src/domain/periods.ts';

const parsePeriod = (text) => ({ firstDate: text.slice(0, 10), lastDate: text.slice(11) });

test('returns the whole month of a date', () => {
  expect(getMonthPeriod('2028-02-08')).toEqual(parsePeriod('2028-02-01/2028-02-29'));
  expect(getMonthPeriod('2027-12-31')).toEqual(parsePeriod('2027-12-01/2027-12-31'));
});

test.for([
  ['2027-01-01/2027-01-07', false, '2026-12-25/2026-12-31'],
  ['2027-01-01/2027-01-07', true, '2026-12-01/2026-12-07'],
  ['2027-03-01/2027-03-30', true, '2027-02-01/2027-02-28'],
  ['2027-02-01/2027-02-28', false, '2027-01-01/2027-01-31'],
  ['2027-03-05/2027-03-05', false, '2027-03-04/2027-03-04'],
])('compares %s (isMonthToDate: %s) with %s', ([period, isMonthToDate, expected]) => {
  expect(getPreviousPeriod(parsePeriod(period), isMonthToDate)).toEqual(parsePeriod(expected));
});
