import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapColumns } from '../../src/domain/clubImport/locateTable.ts';
import { parseAmount } from '../../src/domain/clubImport/parseAmount.ts';
import { inferDateOrder, parseDate } from '../../src/domain/clubImport/parseDate.ts';
import { parseImport } from '../../src/domain/clubImport/parseImport.ts';
import { parseDuration } from '../../src/domain/clubImport/parseTime.ts';
import { addDays, getDurationMinutes } from '../../src/domain/dates.ts';
import { formatTimestamp } from '../../src/domain/timeZones.ts';
import { LANGUAGES } from '../../src/enums.ts';
import { formatDate, formatPrice } from '../../src/i18n/format.ts';
import '../../src/locales/ka/index.ts';
import '../../src/locales/ru/index.ts';
import '../../src/locales/uk/index.ts';

const priceLayers = [
  {
    firstDate: '2027-01-01',
    weeklySegments: Array(7).fill([{ start: 480, end: 1560, hourlyRateTetri: 6000 }]),
  },
];
const CLUB = {
  timeZone: 'Asia/Tbilisi',
  weeklyHours: Array(7).fill([{ start: 480, end: 1560 }]),
  hoursByDate: {},
  courts: ['Court 1', 'Court 2'].map((name) => ({ id: name, name, priceLayers })),
};
const language = fc.constantFrom(...LANGUAGES);

/** `lines` separate their cells with a vertical bar. */
function parseLines(lines, options = {}) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }));
  return parseImport([{ name: '', rows }], CLUB, options, () => undefined);
}

function describeSpan({ booking, issue }) {
  return booking
    ? `${formatTimestamp(booking.startsAt, CLUB.timeZone).slice(0, 16)} ${getDurationMinutes(booking)}`
    : issue;
}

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
  ['Date|Start|End', '2027-03-05|18:00:00|19.30'],
  ['Date|Start|End', '2027-03-05|6 PM|7:30 p.m.'],
  ['Date|Start|End', '2027-03-05|18|19.3'],
  ['Date|Start|End', '2027-03-05|18-00|1930'],
  ['Date|Start|End', '2027-03-05 00:00|0.75|0,8125'],
  ['Date|Time', '2027-03-05|18:00 – 19:30'],
  ['Date|Time', '2027-03-05|6-7:30pm'],
  ['Date|Duration', '5 March 2027, 18:00|90'],
  ['Start|End', '05.03.2027 18:00|05.03.2027 19:30'],
  ['Start|End', '2027-03-05T14:00:00.000Z|2027-03-05T19:30:00+04:00'],
])('reads 18:00 for 90 minutes from %s = %s', ([header, cells]) => {
  const { rows } = parseLines([`${header}|Court|Customer`, `${cells}|1|Nino`]);
  expect(rows.map(describeSpan)).toEqual(['2027-03-05T18:00 90']);
});

test.for([
  ['23:30|01:00', '2027-03-05T23:30 90'],
  ['00:30|01:30', '2027-03-05T00:30 60'],
  ['24:30|01:30', '2027-03-06T00:30 60'],
  ['18:00|17:00', { code: 'invalidDuration', field: 'endTime', value: '17:00' }],
  ['18:15|19:15', { code: 'offGrid', field: 'startTime', value: '18:15' }],
  ['evening|19:00', { code: 'invalid', field: 'startTime', value: 'evening' }],
  ['18:00|', { code: 'missing', field: 'endTime', value: '' }],
])('reads the times %s', ([times, expected]) => {
  const { rows } = parseLines([
    'Date|Start|End|Court|Customer',
    `2027-03-05|${times as string}|1|Nino`,
  ]);
  expect(rows.map(describeSpan)).toEqual([expected]);
});

test('mapColumns ignores case, units and separators, and prefers the closer of two titles', () => {
  expect(
    mapColumns([
      'Day',
      'BOOKING DATE',
      'start_time',
      'EndTime',
      'Цена, лари',
      'Ім’я',
      'Coach',
      'Ім’я',
    ]),
  ).toEqual([null, 'date', 'startTime', 'endTime', 'price', 'customerName', null, null]);
});

test('reads a sheet with a title, dates written once, a repeated header and a total', () => {
  const header = 'Дата|Время|Корт|Клиент|Сумма';
  const { rows } = parseLines([
    'Расписание|01.03.2027',
    header,
    '05.03.2027|18-19|Корт №2|Анна|70',
    '|19-20|корт 1|Иван|',
    header,
    '06.03.2027',
    '|05-06|1|Олег|',
    'Итого||||70',
  ]);
  expect(rows).toMatchObject([
    { rowNumber: 3, result: 'new', booking: { courtId: 'Court 2', priceTetri: 7000 } },
    {
      rowNumber: 4,
      result: 'new',
      issue: { code: 'inheritedDate' },
      booking: { priceTetri: 6000 },
    },
    { rowNumber: 6, result: 'skipped' },
    {
      rowNumber: 7,
      issue: { code: 'noPrice' },
      booking: { startsAt: new Date('2027-03-06T05:00+04:00') },
    },
    { rowNumber: 8, result: 'skipped', issue: { code: 'notBooking' } },
  ]);
});

test('warns that a start after midnight belongs to the previous evening', () => {
  const { rows } = parseLines([
    'Date|Time|Court|Name',
    '05.03.2027|23:00-00:00|1|Nino',
    '|00:00-01:00|1|Luka',
    '05.03.2027|24:00-01:00|1|Anna',
  ]);
  expect(rows.map(({ issue }) => issue)).toEqual([
    undefined,
    { code: 'afterMidnight', value: '2027-03-04' },
    undefined,
  ]);
});

test.for([
  ['Статус', 'Оплачено', { booking: { paidTetri: 6000 } }],
  ['Статус', 'Не оплачено', { booking: { paidTetri: 0 } }],
  ['Статус|Оплачено', 'Оплачен|20', { booking: { paidTetri: 2000 } }],
  ['Статус', 'Оплачено частично', { booking: { paidTetri: 0 } }],
  ['Статус', 'Відмінено', { result: 'skipped' }],
  ['Статус', 'не пришёл', { booking: { isNoShow: true } }],
  ['სტატუსი', 'არ მოვიდა', { booking: { isNoShow: true } }],
  ['Оплачено', 'ИСТИНА', { booking: { paidTetri: 6000 } }],
  ['Оплачено', 'ЛОЖЬ', { booking: { paidTetri: 0 } }],
  ['Цена', '#Н/Д', { issue: { code: 'listPrice' } }],
  ['Paid|Payment method', 'yes|Bank card', { booking: { deskPaymentMethod: 'terminal' } }],
  ['Paid|Payment method', 'yes|безнал', { booking: { deskPaymentMethod: 'transfer' } }],
  ['Paid|Payment method', 'yes|Deposit', { issue: { code: 'invalid' } }],
] as const)('reads %s = %s', ([header, cells, expected]) => {
  const { rows } = parseLines([
    `Date|Time|Court|Name|${header}`,
    `2027-03-05|18-19|1|Nino|${cells}`,
  ]);
  expect(rows).toMatchObject([expected]);
});

test('rejects a name that a legacy code page has replaced with question marks', () => {
  const { rows } = parseLines(['Date|Time|Court|Name', '2027-03-05|18-19|1|???? ??????']);
  expect(rows).toMatchObject([{ result: 'error', issue: { field: 'customerName' } }]);
});

test('finds a header that is narrower than its rows', () => {
  const { rows } = parseLines(['Date|Time|Court|Name', `2027-03-05|18-19|1|Nino${'|x'.repeat(9)}`]);
  expect(rows).toMatchObject([{ rowNumber: 2, result: 'new' }]);
});

test('warns that an empty cell of a price column takes the list price', () => {
  const { rows } = parseLines(['Date|Time|Court|Name|Price', '2027-03-05|18-19|1|Nino|#N/A']);
  expect(rows).toMatchObject([{ issue: { code: 'listPrice' }, booking: { priceTetri: 6000 } }]);
});

test('gives every row of arbitrary cells a valid booking or an issue', async () => {
  const arbitraryText = fc.string({
    unit: fc.constantFrom(...'0123456789:.-/ TZpm'.split('')),
    maxLength: 25,
  });
  const cells = ['2027-03-05', '18:00', '19:00', '1', '70'].map((validCell) =>
    fc.oneof(fc.constant(validCell), arbitraryText),
  );
  await fc.assert(
    fc.property(fc.array(fc.tuple(...cells)), (records) => {
      const lines = [
        '2027-03-04|18|19|1|70|Nino',
        ...records.map((record) => `${record.join('|')}|Nino`),
      ];
      const { rows } = parseLines(['Date|Start|End|Court|Price|Name', ...lines], {
        dateOrder: 'dayFirst',
      });
      expect(rows).toHaveLength(lines.length);
      const isValid = ({ booking, issue }) =>
        booking ? getDurationMinutes(booking) > 0 && Number.isInteger(booking.priceTetri) : issue;
      expect(rows.filter((row) => !isValid(row))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
