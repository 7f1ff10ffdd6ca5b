import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BOOKING_FIELDS } from '../../src/domain/clubImport/fields.ts';
import { mapColumns } from '../../src/domain/clubImport/headers.ts';
import { getDurationMinutes } from '../../src/domain/dates.ts';
import {
  buildSheet,
  describeSpan,
  listIssueCodes,
  parseLines,
  parseRange,
  parseSheets,
} from './support.ts';

const HEADER = 'Date|Start|End|Court|Customer';

test.for([
  ['Date|Start|End', '2027-03-05|18:00:00|19.30'],
  ['Date|Start|End', '2027-03-05|6 PM|7:30 p.m.'],
  ['Date|Start|End', '2027-03-05|18|19.3'],
  ['Date|Start|End', '2027-03-05|18-00|1930'],
  ['Date|Start|End', '2027-03-05 00:00|0.75|0,8125'],
  ['Date|Time', '2027-03-05|18:00 – 19:30'],
  ['Date|Time', '2027-03-05|6-7:30pm'],
  ['Date|Duration', '5 March 2027, 18:00|90'],
  ['Start|End', '18:00:00 - Friday 05 March 2027|19:30:00 - Friday 05 March 2027'],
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
    mapColumns(
      ['Day', 'BOOKING DATE', 'start_time', 'EndTime', 'Цена, лари', 'Ім’я', 'Coach', 'Ім’я'],
      BOOKING_FIELDS,
    ),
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
      issues: [{ code: 'inheritedDate' }, { code: 'listPrice' }],
      booking: { priceTetri: 6000 },
    },
    { rowNumber: 6, result: 'skipped' },
    {
      rowNumber: 7,
      issues: [{ code: 'inheritedDate' }, { code: 'clubClosed' }, { code: 'noPrice' }],
      booking: { startsAt: new Date('2027-03-06T05:00+04:00') },
    },
    { rowNumber: 8, result: 'skipped', issues: [{ code: 'notBooking' }] },
  ]);
});

test('warns that a start after midnight belongs to the previous evening', () => {
  const { rows } = parseLines([
    'Date|Time|Court|Name',
    '05.03.2027|23:00-00:00|1|Nino',
    '|00:00-01:00|1|Luka',
    '05.03.2027|24:00-01:00|1|Anna',
  ]);
  expect(rows.map(({ issues }) => issues)).toEqual([
    [],
    [{ code: 'inheritedDate' }, { code: 'afterMidnight', value: '2027-03-04' }],
    [],
  ]);
});

test('rejects a name that a legacy code page has replaced with question marks', () => {
  const { rows } = parseLines(['Date|Time|Court|Name', '2027-03-05|18-19|1|???? ??????']);
  expect(rows).toMatchObject([{ result: 'error', issues: [{ field: 'customerName' }] }]);
});

test('finds a header that is narrower than its rows', () => {
  const { rows } = parseLines(['Date|Time|Court|Name', `2027-03-05|18-19|1|Nino${'|x'.repeat(9)}`]);
  expect(rows).toMatchObject([{ rowNumber: 2, result: 'new' }]);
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
        firstDate: '2027-01-01',
      });
      expect(new Set(rows.map(({ rowNumber }) => rowNumber)).size).toBe(lines.length);
      const isValid = ({ booking, issues }) =>
        booking
          ? getDurationMinutes(booking) > 0 && Number.isInteger(booking.priceTetri)
          : issues[0];
      expect(rows.filter((row) => !isValid(row))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test.for(['Booking Date|Start Date', 'Booking date|Date', 'Дата бронирования|Дата игры'])(
  'reads the date of the game from %s',
  (titles) => {
    const { rows } = parseLines([
      `${titles}|Time|Court|Name`,
      '2029-06-01|2029-06-14|18-19|1|Nino',
    ]);
    expect(rows.map(describeSpan)).toEqual(['2029-06-14T18:00 60']);
  },
);

test.for([
  ['12:00|1:30', ['longDuration']],
  ['6:00|7:30', ['clubClosed', 'noPrice']],
  ['00:30|02:30', ['afterMidnight', 'noPrice']],
] as const)('warns about the times %s', ([times, expectedCodes]) => {
  const { rows } = parseLines([HEADER, `2027-03-05|${times}|1|Nino`]);
  expect(rows.map((row) => [row.result, listIssueCodes(row)])).toEqual([['new', expectedCodes]]);
});

test.for(['Court 1, Court 2', '1+2', 'Корты 1 и 2'])('books both courts of "%s"', (courts) => {
  const { rows } = parseLines([HEADER, `2027-03-05|18|19|${courts}|Nino`]);
  expect(rows).toMatchObject([
    { rowNumber: 2, booking: { courtId: 'Court 1', priceTetri: 6000 } },
    { rowNumber: 2, booking: { courtId: 'Court 2', priceTetri: 6000 } },
  ]);
});

test.for([
  ['სახელი|გვარი', 'ანა|ტესტაძე'],
  ['Surname|First name', 'ტესტაძე|ანა'],
  ['Customer|Last name', 'ანა ტესტაძე|ტესტაძე'],
])('reads the whole name from %s', ([titles, cells]) => {
  const { rows } = parseLines([
    `თარიღი|საათი|კორტი|ნომერი|${titles}`,
    `05.03.2027|18-19|1|555123456|${cells}`,
  ]);
  expect(rows).toMatchObject([
    { booking: { customerName: 'ანა ტესტაძე', customerPhone: '+995555123456' } },
  ]);
});

test.for(['14.06', '14 ივნისი', 'чт, 14 июня', '14/6'])('asks for the year of %s', (date) => {
  const lines = [HEADER, `${date}|18|19|1|Nino`];
  const { layout, rows } = parseLines(lines);
  expect(rows).toEqual([]);
  expect(layout.possiblePeriods.map(({ firstDate }) => firstDate)).toEqual(
    [2025, 2026, 2027, 2028].map((year) => `${year}-06-14`),
  );
  expect(parseLines(lines, { firstDate: '2026-06-14' }).rows.map(describeSpan)).toEqual([
    '2026-06-14T18:00 60',
  ]);
});

test('reads a merged court and date in every row, and a merged amount once', () => {
  const lines = [
    `${HEADER}|Price`,
    '2027-03-05|18|19|2|Nino|140',
    '|19|20||Nino|',
    'Evening games|||||',
  ];
  const mergedRanges = ['A2:A3', 'D2:D3', 'F2:F3', 'A4:F4'].map(parseRange);
  expect(parseSheets([buildSheet(lines, { mergedRanges })]).rows).toMatchObject([
    { issues: [], booking: { courtId: 'Court 2', priceTetri: 14_000 } },
    { issues: [], booking: { courtId: 'Court 2', priceTetri: 0 } },
    { result: 'skipped' },
  ]);
});

test.for([
  ['18|19|1||70|', 'skipped', ['freeSlot']],
  ['18|19|1|свободно|70|FALSE', 'skipped', ['freeSlot']],
  ['18|19|1||70|cash', 'error', ['missing']],
  ['18;00|19|1|Nino|70|', 'error', ['invalid']],
  ['18;00|19||Nino|seventy|', 'error', ['missing', 'invalid', 'invalid']],
  ['Total|||25|700|700', 'skipped', ['notBooking']],
] as const)('gives the row %s the result %s', ([cells, expectedResult, expectedCodes]) => {
  const { rows } = parseLines([`${HEADER}|Price|Paid`, `2027-03-05|${cells}`]);
  expect(rows.map((row) => [row.result, listIssueCodes(row)])).toEqual([
    [expectedResult, expectedCodes],
  ]);
});

test.for([
  ['a title', '', ['5 მარტი 2027']],
  ["the sheet's name", '05.03.2027', []],
] as const)('dates a list with no date column by %s, and by later headings', ([, name, titles]) => {
  const lines = [
    ...titles,
    'Time|Court|Name|Price',
    '18-19|1|Nino|70',
    '|||45000',
    '19-20|1|Ana|70',
    'Saturday|06.03.2027',
    '18-19|1|Luka|70',
  ];
  const { rows } = parseSheets([buildSheet(lines, { name })]);
  expect(rows.filter(({ booking }) => booking).map(describeSpan)).toEqual([
    '2027-03-05T18:00 60',
    '2027-03-05T19:00 60',
    '2027-03-06T18:00 60',
  ]);
});
