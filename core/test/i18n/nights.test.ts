import { expect, test } from 'vitest';
import { createI18n } from '../../src/i18n/createI18n.ts';
import { appendNight } from '../../src/i18n/format.ts';

test.for([
  ['2027-01-15T23:30', '15 January, 23:30'],
  ['2027-01-16T00:00', '16 January (night from Fri to Sat), 00:00'],
  ['2027-01-16T05:30', '16 January (night from Fri to Sat), 05:30'],
  ['2027-01-16T06:00', '16 January, 06:00'],
])('formats %s in a message', ([wallTime, expectedText]) => {
  const timestamp = `${wallTime}:00+04:00`;
  expect(createI18n().t('common.dateAndTime', { timestamp })).toBe(expectedText);
});

test('names no night for a date without a time', () => {
  expect(appendNight('Sat, 16 Jan', '2027-01-16', 'en')).toBe('Sat, 16 Jan');
});
