import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMinuteOfDay } from '../../src/domain/dates.ts';
import {
  buildSheet,
  describeSpan,
  listIssueCodes,
  parseLines,
  parseRange,
  parseSheets,
} from './support.ts';

const DAY_LINES = ['Time|Court 1|Court 2', '18:00|Nino|', '19:00||'];

const describeRows = ({ rows }) =>
  rows.map((row) =>
    row.booking
      ? `${describeSpan(row)} ${row.booking.courtId} ${row.booking.customerName}`
      : `${row.cellName} ${row.issues[0].code}`,
  );

test('joins merged and repeated cells, also after midnight, and omits free slots, banners and sums', () => {
  const lines = [
    'Расписание на 5 марта 2027|||',
    'Время|Корт №1|Корт №2|Примечание',
    '22:30|Анна 555 12 34 56\nдве ракетки|свободно|Купить мячи',
    '23:00||Иван|',
    '23:30||иван|',
    '00:00|Олег|Иван|',
    '00:30|Турнир||',
    'Уборка|||',
    '|2|1|',
    'Итого|140 ₾|70 ₾|',
  ];
  const mergedRanges = ['A1:D1', 'B3:B5', 'B7:C7', 'A8:D8'].map(parseRange);
  const result = parseSheets([buildSheet(lines, { mergedRanges })]);
  expect(describeRows(result)).toEqual([
    '2027-03-05T22:30 90 Court 1 Анна',
    '2027-03-06T00:00 30 Court 1 Олег',
    '2027-03-06T00:30 30 Court 1 Турнир',
    '2027-03-05T23:00 90 Court 2 Иван',
    '2027-03-06T00:30 30 Court 2 Турнир',
  ]);
  expect(result.rows.flatMap(listIssueCodes)).toEqual([]);
  expect(result.rows[0]).toMatchObject({
    cellName: 'B3',
    booking: { customerPhone: '+995555123456', note: 'две ракетки' },
  });
});

test.for([
  ['headings', ['05.03.2027', '|1|2', '18-19|Nino|', '06.03.2027', '|1|2', '18-19||Luka']],
  [
    'corner cells',
    ['2027-03-05 00:00|Court 1', '6-7 pm|Nino', '2027-03-06 00:00|Court 2', '6-7 pm|Luka'],
  ],
  [
    'a column',
    [
      'Date|From|To|Court 1|Court 2',
      '05.03.2027|18:00|19:00|Nino|',
      '06.03.2027|18:00|19:00||Luka',
    ],
  ],
  [
    'a row',
    ['|05.03.2027||06.03.2027|', '|Court 1|Court 2|Court 1|Court 2', '18:00 - 19:00|Nino|||Luka'],
  ],
])('reads the dates of several days from %s', ([, lines]) => {
  expect(describeRows(parseLines(lines))).toEqual([
    '2027-03-05T18:00 60 Court 1 Nino',
    '2027-03-06T18:00 60 Court 2 Luka',
  ]);
});

test('reads each visible sheet that is named after its day, and asks for the year once', () => {
  const sheets = [
    buildSheet(DAY_LINES, { name: '30.12', isHidden: true }),
    buildSheet(['Call the electrician'], { name: 'Notes' }),
    buildSheet(DAY_LINES, { name: '31 დეკემბერი' }),
    buildSheet(DAY_LINES, { name: '01.01' }),
  ];
  const { layout, rows } = parseSheets(sheets);
  expect(rows).toEqual([]);
  expect(layout.omittedSheetNames).toEqual(['30.12', 'Notes']);
  expect(layout.possiblePeriods).toContainEqual({
    firstDate: '2026-12-31',
    lastDate: '2027-01-01',
  });
  expect(describeRows(parseSheets(sheets, { firstDate: '2026-12-31' }))).toEqual([
    '2026-12-31T18:00 60 Court 1 Nino',
    '2027-01-01T18:00 60 Court 1 Nino',
  ]);
});

test('asks for the date of one undated sheet, and gives it to no other day', () => {
  const sheets = ['Fri', 'Sat'].map((name) => buildSheet(DAY_LINES, { name }));
  const firstDate = '2027-03-05';
  expect(describeRows(parseSheets(sheets, { firstDate }))).toEqual([
    'Fri!B2 undatedGrid',
    'Sat!B2 undatedGrid',
  ]);
  expect(parseSheets(sheets, { sheetIndex: 0 })).toMatchObject({
    layout: { isDateMissing: true },
    rows: [],
  });
  expect(describeRows(parseLines([...DAY_LINES, 'Saturday', ...DAY_LINES], { firstDate }))).toEqual(
    ['2027-03-05T18:00 60 Court 1 Nino', 'B6 undatedGrid'],
  );
});

test.for([
  ['Nino from 18:30', ['detailsInCell']],
  ['გიო 80₾', ['detailsInCell']],
  ['Лука (отмена)', ['detailsInCell']],
  ['ანა ✅', ['detailsInCell']],
  ['Nino N. 555 12 34 56', []],
] as const)('gives the cell %s the warnings %j', ([cell, expectedCodes]) => {
  const { rows } = parseLines(['05.03.2027|Court 1', `18-19|${cell}`]);
  expect(rows.map(listIssueCodes)).toEqual([expectedCodes]);
});

test('reads the second row of each hour as its second half, with a warning', () => {
  const sheet = buildSheet(
    ['05.03.2027|Court 1|Court 2', '18:00|Nino|', '', '19:00||Luka', '', '20:00||', '|Ana|'],
    { mergedRanges: ['A2:A3', 'A4:A5', 'A6:A7', 'B2:B4', 'C4:C5'].map(parseRange) },
  );
  const result = parseSheets([
    { ...sheet, rows: sheet.rows.filter(({ cells }) => cells.join('')) },
  ]);
  expect(describeRows(result)).toEqual([
    '2027-03-05T18:00 90 Court 1 Nino',
    '2027-03-05T20:30 30 Court 1 Ana',
    '2027-03-05T19:00 60 Court 2 Luka',
  ]);
  expect(result.rows.map(listIssueCodes)).toEqual([['inferredTime'], ['inferredTime'], []]);
});

test('warns about a booking before hours that the grid omits', () => {
  const { rows } = parseLines(['05.03.2027|Court 1', '11:00|Nino', '17:00|Luka', '18:00|']);
  expect(rows.map(listIssueCodes)).toEqual([['inferredTime'], []]);
});

test('omits a column of totals', () => {
  const lines = ['05.03.2027', 'დრო|კორტი 1|კორტი 2|სულ', '18-19|ნინო||70', 'სულ|70|0|70'];
  expect(describeRows(parseLines(lines))).toEqual(['2027-03-05T18:00 60 Court 1 ნინო']);
});

test.for([
  ['one row', ['Время|Корт 1|Сумма|Оплата|Корт 2|Сумма|Оплата', '']],
  ['two rows', ['Время|Корт 1|||Корт 2', '|Имя|Сумма|Оплата|Имя|Сумма|Оплата']],
] as const)("reads each court's price and payment under a header of %s", ([, headerLines]) => {
  const lines = [
    ...headerLines,
    '18:00|Анна|100|нал|Иван|50|',
    '19:00||||Иван|50|карта',
    '20:00|Олег|||||',
  ];
  const mergedRanges = ['B3:B4', 'C3:C4'].map(parseRange);
  const { rows } = parseSheets([buildSheet(lines, { name: '05.03.2027', mergedRanges })]);
  expect(rows).toMatchObject([
    { booking: { priceTetri: 10_000, payments: [{ method: 'cash', amountTetri: 10_000 }] } },
    { booking: { priceTetri: 6000, payments: [] }, issues: [{ code: 'listPrice' }] },
    { booking: { priceTetri: 5000, payments: [] } },
    { booking: { priceTetri: 5000, payments: [{ method: 'terminal', amountTetri: 5000 }] } },
  ]);
  expect(describeSpan(rows[0])).toBe('2027-03-05T18:00 120');
});

test("warns if a heading contradicts the sheet's name", () => {
  const { rows } = parseSheets([buildSheet(['5 March 2027', ...DAY_LINES], { name: '06.03' })]);
  expect(rows.map(listIssueCodes)).toEqual([['conflictingDate']]);
});

test.for([
  ['a mistyped time', '19:oo|Luka', ['B3 invalid', 'B4 invalid']],
  ['an empty time', '|Luka', ['B4 missing']],
  ['a ditto mark', '19:00|-//-', ['B4 invalid']],
])('rejects the cells that depend on %s', ([, line, expected]) => {
  const { rows } = parseLines([
    '05.03.2027',
    'Time|Court 1',
    '18:00|Nino',
    line,
    '20:00|',
    '21:00|',
  ]);
  expect(describeRows({ rows: rows.filter(({ result }) => result === 'error') })).toEqual(expected);
});

test('reads a grid with unknown court names once its kind is chosen', () => {
  const lines = ['05.03.2027|Central|Coach', '18-19|Nino|Levan'];
  expect(parseLines(lines).layout).toMatchObject({ tableKind: 'list' });
  expect(
    describeRows(parseLines(lines, { tableKind: 'grid', courtIds: ['Court 2', 'ignored'] })),
  ).toEqual(['2027-03-05T18:00 60 Court 2 Nino', 'C2 ignoredCourt']);
});

test('gives any evening the same bookings as a grid and as a list', async () => {
  const span = fc.record({
    freeSlotCount: fc.nat(1),
    slotCount: fc.integer({ min: 1, max: 3 }),
    isMerged: fc.boolean(),
  });
  const listBookings = ({ rows }) => rows.map(({ booking }) => booking);
  await fc.assert(
    fc.property(fc.array(span, { minLength: 1, maxLength: 4 }), (spans) => {
      const cells = [];
      const mergedRanges = [];
      const listLines = spans.map(({ freeSlotCount, slotCount, isMerged }, index) => {
        const name = `Customer ${index}`;
        const slotIndex = cells.push(...Array(freeSlotCount).fill(''));
        cells.push(name, ...Array(slotCount - 1).fill(isMerged ? '' : name));
        if (isMerged) mergedRanges.push(parseRange(`B${slotIndex + 2}:B${cells.length + 1}`));
        return `2027-03-05|${20 + Math.floor(slotIndex / 2)}:${(slotIndex % 2) * 3}0|${slotCount * 30}|1|${name}`;
      });
      const gridLines = [...cells, ''].map(
        (cell, index) => `${formatMinuteOfDay(1200 + index * 30)}|${cell}`,
      );
      const expected = listBookings(parseLines(['Date|Start|Duration|Court|Name', ...listLines]));
      expect(expected.filter(Boolean)).toHaveLength(spans.length);
      expect(
        listBookings(
          parseSheets([buildSheet(['05.03.2027|Court 1', ...gridLines], { mergedRanges })]),
        ),
      ).toEqual(expected);
    }),
  );
});
