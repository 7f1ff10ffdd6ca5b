import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildFile, importFile, listBookings, previewFile } from '../support/imports.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const buildTimeCell = (hours) => ({ value: hours / 24, type: Number, format: 'hh:mm' });

function encodeWindows1251(text) {
  const alphabet = new TextDecoder('windows-1251').decode(Uint8Array.from(Array(256).keys()));
  return Buffer.from(text.split('').map((character) => alphabet.indexOf(character)));
}

function hideFirstSheet(workbook) {
  const parts = unzipSync(workbook);
  const xml = strFromU8(parts['xl/workbook.xml']).replace('<sheet ', '<sheet state="hidden" ');
  return zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) });
}

test('gives a file as Excel or Google Sheets saves it the bookings of a clean one', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const readBookings = async (file) =>
    (await previewFile(desk, file)).rows
      .filter(({ result }) => result !== 'skipped')
      .map(({ booking }) => booking);
  const expected = await readBookings(
    buildFile(
      'Date,Start,End,Court,Customer,Phone,Price',
      `${FRIDAY},18:00,19:30,Court 2,Анна Лис,+380501234567,70.50`,
    ),
  );
  expect(expected).toMatchObject([{ customerPhone: '+380501234567', priceTetri: 7050 }]);

  const russianText =
    'Брони;;;;;;\r\nДата;Время;Корт;Имя;Фамилия;Телефон;Сумма\r\n5 марта 2027 г.;18.00-19.30;Корт №2;Анна;Лис;380501234567;70,50\r\nИтого;;;;;;70,50\r\n';
  const dateCell = { value: new Date(FRIDAY), type: Date, format: 'dd.mm.yyyy' };
  const header = ['თარიღი', 'დაწყება', 'დასრულება', 'კორტი', 'კლიენტი', 'ნომერი', 'ფასი'];
  const buildRow = (name) => [
    dateCell,
    buildTimeCell(18),
    buildTimeCell(19.5),
    2,
    name,
    380_501_234_567,
    70.5,
  ];
  const workbook = await writeXlsxFile([
    { sheet: 'Old', data: [header, buildRow('Hidden')] },
    { sheet: 'New', data: [header, buildRow('Анна Лис')] },
  ]).toBuffer();
  for (const file of [
    Buffer.from(`\uFEFFsep=;\r\n${russianText}`),
    encodeWindows1251(russianText),
    Buffer.from(`\uFEFF${russianText.replaceAll(';', '\t')}`, 'utf16le'),
    buildFile(
      header.join(),
      '"5 მარტი, 2027",6:00:00 PM,7:30:00 PM,2,Анна Лис,380501234567,"70,50\u00A0₾"',
    ),
    hideFirstSheet(workbook),
  ])
    expect(await readBookings(file)).toEqual(expected);
});

test('imports a workbook with a grid per day once its year is given, and only once', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const buildSheet = (sheet, cell) => ({
    sheet,
    data: [
      ['საათი', 'კორტი 1', 'კორტი 2'],
      [buildTimeCell(18), cell, null],
      [buildTimeCell(18.5), null, null],
      [buildTimeCell(19), null, null],
    ],
  });
  const file = await writeXlsxFile([
    buildSheet('5 მარტი', { value: 'ნინო 555 12 34 56', rowSpan: 3 }),
    buildSheet('06.03', { value: 'ლუკა', rowSpan: 2, columnSpan: 2 }),
  ]).toBuffer();
  expect((await importFile(desk, file)).code).toBe('import_missing_date');

  expect(await importFile(desk, file, { firstDate: FRIDAY })).toEqual({
    createdCount: 3,
    skippedCount: 0,
  });
  expect(await listBookings(scenario, club)).toMatchObject([
    {
      customerName: 'ნინო',
      customerPhone: '+995555123456',
      endsAt: new Date(buildTbilisiTime(FRIDAY, '19:30')),
    },
    ...Array(2).fill({
      customerName: 'ლუკა',
      endsAt: new Date(buildTbilisiTime('2027-03-06', '19:00')),
    }),
  ]);
  expect(await importFile(desk, file, { firstDate: FRIDAY })).toEqual({
    createdCount: 0,
    skippedCount: 3,
  });
});

test('stores a payment per method, and a no-show that the manager has mapped', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const file = buildFile(
    'Date,Time,Court,Customer,Price,Cash,Terminal,Status',
    '2027-02-05,10-11,1,Nino,95,30.50,64.50,',
    '2027-02-05,11-12,1,Luka,70,20,,Absent',
  );
  expect((await importFile(desk, file)).issue).toEqual({
    code: 'unknownValue',
    field: 'status',
    value: 'Absent',
  });

  await importFile(desk, file, { courtIds: '', statuses: 'noShow' });
  const [paidBooking, missedBooking] = await listBookings(scenario, club);
  const { transfers } = await desk.getOrder(paidBooking.id);
  expect(transfers.map(({ method, amountTetri }) => `${method} ${amountTetri}`).sort()).toEqual([
    'cash 3050',
    'terminal 6450',
  ]);
  expect(await desk.getBooking(missedBooking.id)).toMatchObject({ isNoShow: true, dueTetri: 0 });
  expect(await desk.getShift()).toMatchObject({
    expectedCashTetri: 0,
    reductionCount: 0,
    items: [],
  });
});
