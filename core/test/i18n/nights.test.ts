import { expect, test } from 'vitest';
import { getWallBusinessDate } from '../../src/domain/openingHours.ts';
import { createI18n } from '../../src/i18n/createI18n.ts';
import { appendNight } from '../../src/i18n/format.ts';
import { CATALOGS } from '../../src/locales/catalogs.ts';

test.for([
  ['2027-01-15T23:30', '15 January, 23:30'],
  ['2027-01-16T00:00', '16 January (night from Fri to Sat), 00:00'],
  ['2027-01-16T05:30', '16 January (night from Fri to Sat), 05:30'],
  ['2027-01-16T06:00', '16 January, 06:00'],
])('formats %s in a message', ([wallTime, expectedText]) => {
  const timestamp = `${wallTime}:00+04:00`;
  expect(createI18n(CATALOGS.en).t('common.dateAndTime', { timestamp })).toBe(expectedText);
});

test('names no night for a date without a time', () => {
  expect(appendNight('Sat, 16 Jan', '2027-01-16', 'en')).toBe('Sat, 16 Jan');
});

test.for([
  [1560, '2027-01-15'],
  [1500, '2027-01-16'],
  [1440, '2027-01-16'],
])('assigns 01:00 on 16 January, with closing at minute %i, to %s', ([end, expectedDate]) => {
  const hours = { weeklyHours: Array(7).fill([{ start: 480, end }]), hoursByDate: {} };
  expect(getWallBusinessDate(hours, '2027-01-16T01:00:00+04:00')).toBe(expectedDate);
});
