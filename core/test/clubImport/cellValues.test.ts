import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { inferDateOrder, listPossiblePeriods } from '../../src/domain/clubImport/dateQuestions.ts';
import { parseAmount } from '../../src/domain/clubImport/parseAmount.ts';
import { isDate, parseDate } from '../../src/domain/clubImport/parseDate.ts';
import { parseDuration } from '../../src/domain/clubImport/parseTime.ts';
import { addDays } from '../../src/domain/dates.ts';
import { LANGUAGES } from '../../src/enums.ts';
import { formatDate, formatPrice } from '../../src/i18n/format.ts';
import '../../src/locales/catalogs.ts';

const language = fc.constantFrom(...LANGUAGES);

test.for([
  '2027-03-05',
  '2027/3/5',
  '20270305',
  '05.03.2027',
  '5.3.27',
  '05/03/2027',
  '05-Mar-27',
  'March 5th, 2027',
  'пт, 5 марта 2027 г.',
  '2027 წლის 5 მარტი',
  '46451',
])('parseDate reads %s', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2027-03-05');
});

test.for(['30.02.2027', '2027-13-01', '05.03', '05.03.1927', '5 March', '99999', ''])(
  'parseDate rejects "%s"',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeUndefined();
  },
);

test('parseDate reads any date as the app prints it in any language', async () => {
  await fc.assert(
    fc.property(
      fc.nat(36_000),
      language,
      fc.constantFrom('withYear', 'shortWithYear'),
      (dayOffset, lng, style) => {
        const date = addDays('2000-01-01', dayOffset);
        expect(parseDate(formatDate(date, lng, style), 'monthFirst')).toBe(date);
      },
    ),
    { numRuns: 1000 },
  );
});

test('inferDateOrder decides only where the dates prove an order', () => {
  const ambiguousDate = { text: '05/03/2027', dayFirst: '2027-03-05', monthFirst: '2027-05-03' };
  expect(inferDateOrder(['05/03/2027', '25/03/2027'])).toBe('dayFirst');
  expect(inferDateOrder(['05/03/2027', '03/25/2027'])).toBe('monthFirst');
  expect(inferDateOrder(['05.03.2027'])).toBe('dayFirst');
  expect(inferDateOrder(['03/03/2027', '05/03/2027'])).toEqual(ambiguousDate);
  expect(inferDateOrder(['05/03/2027', '25/03/2027', '03/25/2027'])).toEqual(ambiguousDate);
});

test('parseAmount reads any price as the app prints it in any language', async () => {
  await fc.assert(
    fc.property(fc.nat(10_000_000), language, (amountTetri, lng) => {
      const isAmbiguous = lng === 'en' && amountTetri >= 100_000 && amountTetri % 100 === 0;
      expect(parseAmount(formatPrice(amountTetri, lng))).toBe(
        isAmbiguous ? 'ambiguous' : amountTetri,
      );
    }),
  );
});

test.for([
  ['GEL 70', 7000],
  ['1.05E+02', 10_500],
  ['70,5 ლარი', 7050],
  ['1.050,00', 105_000],
  ['104.99999999', 10_500],
  ['1.050', 'ambiguous'],
  ['40 40', undefined],
  ['80₾ 100₾', undefined],
  ['-70', undefined],
  ['$70', undefined],
  ['1e9', undefined],
  ['100001', undefined],
])('parseAmount maps %s to %s', ([text, expected]) => {
  expect(parseAmount(text)).toBe(expected);
});

test.for(['90', '90 min', '1.5', '1,5 ч', '1:30', '01:30:00', '1h 30m', '1 სთ 30 წთ'])(
  'parseDuration reads %s',
  (text) => {
    expect(parseDuration(text)).toBe(90);
  },
);

test.for([
  'Marina 1',
  'Трава 2',
  'Лист1',
  'Лист 1 (2)',
  '14-20 June',
  'June 2029',
  '14.1',
  '10.30',
  '10-11',
  '9-10:30',
  '9-10.30',
])('isDate rejects "%s"', (text) => {
  expect(isDate(text)).toBe(false);
});

test('offers the period that restores the years of any dates within half a year', async () => {
  await fc.assert(
    fc.property(fc.nat(1000), fc.array(fc.nat(180)), (startOffset, dayOffsets) => {
      const firstDate = addDays('2025-01-01', startOffset);
      const dates = [...dayOffsets, 0].map((dayOffset) => addDays(firstDate, dayOffset));
      const texts = dates.map((date) => `${date.slice(8)}.${date.slice(5, 7)}`);
      const lastDate = addDays(firstDate, Math.max(0, ...dayOffsets));
      expect(listPossiblePeriods(texts, 'dayFirst', 2027)).toContainEqual({ firstDate, lastDate });
      expect(texts.map((text) => parseDate(text, 'dayFirst', firstDate))).toEqual(dates);
    }),
  );
});
