import { addDays } from '@padel/core/domain/dates.ts';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildFile, importFile, listBookings, previewFile } from '../support/imports.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const HEADER = 'Date,Start,End,Court,Customer,Phone';
const ROW = `${FRIDAY},18:00,19:30,Court 1,Nino,555 12 34 56`;

test('previews without writing, then reserves the court and shows the booking in the account that claims it', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const customer = await scenario.createPlayer({ phone: '+995555123456' });
  const file = buildFile(HEADER, ROW);
  const expected = { startsAt: buildTbilisiTime(FRIDAY, '18:00'), priceTetri: 10_500 };
  expect((await previewFile(desk, file)).rows).toMatchObject([
    { rowNumber: 2, result: 'new', booking: expected },
  ]);
  expect(await listBookings(scenario, club)).toEqual([]);

  expect(await importFile(desk, file)).toEqual({ createdCount: 1, skippedCount: 0 });
  expect((await customer.callApi('GET /bookings')).items).toEqual([]);
  await customer.answerLinkRequest((await desk.searchCustomers())[0].id);
  expect((await customer.callApi('GET /bookings')).items).toMatchObject([expected]);
  const { error } = await player.sendRequest('POST /bookings', { body: buildSlot(club) });
  expect(error.code).toBe('slot_taken');
});

test("warns about a name that the number's record or first row replaces", async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  await desk.createBooking({
    startTime: '10:00',
    customerName: 'Nino',
    customerPhone: '555123456',
  });
  const contacts = ['ნინო,555123456', 'Luka,555123456', 'Ana,555000111', 'Gia,555000111'];
  const lines = contacts.map(
    (contact, index) => `${FRIDAY},${14 + index},${15 + index},1,${contact}`,
  );
  const { rows } = await previewFile(desk, buildFile(HEADER, ...lines));
  expect(rows.map(({ issues }) => issues)).toEqual([
    [],
    [{ code: 'otherName', value: 'Nino' }],
    [],
    [{ code: 'otherName', value: 'Ana' }],
  ]);
});

test("keeps a phone cell's second number or remark in the note", async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  const cells = ['555123456, 599111222', '555 12 34 56 / 599 11 12 22', '555 12 34 56 (муж)'];
  const lines = cells.map(
    (cell, index) => `${FRIDAY},${14 + index},${15 + index},1,Nino,"${cell}"`,
  );
  await importFile(desk, buildFile(HEADER, ...lines));
  expect(await listBookings(scenario, club)).toMatchObject(
    cells.map((note) => ({ customerPhone: '+995555123456', note })),
  );
});

test('names each faulty row and imports nothing', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ startTime: '10:00' });
  const file = buildFile(
    HEADER,
    ROW,
    ROW,
    '',
    `${FRIDAY},19:00,20:00,Court 1,Luka`,
    `${FRIDAY},10:00,11:00,Court 1,Anna`,
    `${FRIDAY},10:00,11:00,Court 9,Anna`,
    '2027-02-30,10:00,11:00,Court 2,Anna',
  );
  const { rows } = await previewFile(desk, file);
  expect(rows.map(({ rowNumber, result, issue }) => [rowNumber, result, issue])).toEqual([
    [2, 'new', undefined],
    [3, 'skipped', { code: 'repeatedRow', value: '2' }],
    [5, 'error', { code: 'overlappingRow', value: '2' }],
    [6, 'error', { code: 'slotTaken' }],
    [7, 'error', { code: 'unknownCourt', field: 'court', value: 'Court 9' }],
    [8, 'error', { code: 'invalid', field: 'date', value: '2027-02-30' }],
  ]);
  expect(await importFile(desk, file)).toMatchObject({ code: 'import_has_errors', rowNumber: 5 });
  expect(await listBookings(scenario, club)).toHaveLength(1);
});

test('creates no duplicates on a second import, also of a booking that was moved or cancelled', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const lines = Array.from({ length: 600 }, (_, index) =>
    ROW.replace(FRIDAY, addDays(FRIDAY, index)),
  );
  const file = buildFile(HEADER, ...lines);
  const outcomes = await Promise.all([importFile(desk, file), importFile(desk, file)]);
  expect(outcomes.map(({ createdCount }) => createdCount).sort()).toEqual([0, 600]);

  const [first, second] = await listBookings(scenario, club);
  await desk.updateBooking(first.id, { courtId: club.courts[1].id });
  await desk.cancelBooking(second.id);
  expect(await importFile(desk, file)).toEqual({ createdCount: 0, skippedCount: 600 });
});

test('gives the rows of one number one record, which keeps its first name', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await scenario.linkCustomer(club, player);
  const file = buildFile(
    `${HEADER},Paid`,
    `${FRIDAY},10:00,11:00,Court 1,Dato,555 12 34 56,50`,
    `${FRIDAY},11:00,12:00,Court 1,David,+995555123456,20`,
    `${FRIDAY},12:00,13:00,Court 1,Nina,${player.phone}`,
    `${FRIDAY},13:00,14:00,Court 1,Luka`,
    `${FRIDAY},14:00,15:00,Court 1,Luka`,
  );
  expect(await importFile(desk, file)).toEqual({ createdCount: 5, skippedCount: 0 });
  expect(await importFile(desk, file)).toEqual({ createdCount: 0, skippedCount: 5 });

  const customers = await desk.searchCustomers();
  expect(customers.map(({ name }) => name)).toEqual(['Dato', 'Luka', 'Luka', 'Nino']);
  expect(await desk.listOrders({ customerId: customers[0].id })).toMatchObject([
    { paidTetri: 2000, dueTetri: 3000 },
    { paidTetri: 5000, dueTetri: 0 },
  ]);
  expect((await player.callApi('GET /bookings')).items).toMatchObject([{ dueTetri: 5000 }]);
});

test('does not take the booking of a player with no name for the imported one', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const player = await scenario.createPlayer({ displayName: null });
  await player.bookCourt(buildSlot(club));
  const file = buildFile(HEADER, `${FRIDAY},18:00,19:00,Court 1,Luka`);
  expect(await importFile(desk, file)).toMatchObject({ issue: { code: 'slotTaken' } });
});

test('lets either an import or a concurrent booking of its slot succeed', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const lock = await scenario.acquireRowLock('courts', club.courts[0].id);
  const booking = player.bookCourt(buildSlot(club));
  await lock.waitForBlockedTransactions(1);
  const outcome = importFile(desk, buildFile(HEADER, `${FRIDAY},10:00,11:00,1,Anna`, ROW));
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect(await outcome).toMatchObject({ code: 'import_has_errors', issue: { code: 'slotTaken' } });
  expect(await listBookings(scenario, club)).toMatchObject([{ id: (await booking).id }]);
});

test.for([';', '\t', '|'])(
  'reads Georgian headers under a title, separated by %j',
  async (delimiter, { scenario }) => {
    const { desk } = await createFrontDesk(scenario);
    const text =
      '\uFEFFჯავშნები, მარტი, 2027\r\n\r\nთარიღი;დრო;კორტი;კლიენტი;ფასი\r\n;;;;\r\n05.03.2027;18:00-19:00;კორტი 2;ბერიძე, ნინო;70,50 ₾';
    expect(
      (await previewFile(desk, buildFile(text.replaceAll(';', delimiter)))).rows,
    ).toMatchObject([
      { rowNumber: 5, result: 'new', booking: { customerName: 'ბერიძე, ნინო', priceTetri: 7050 } },
    ]);
  },
);

test('asks for unknown columns, the date order and unknown courts, and applies the answers', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const file = buildFile('Fecha,Hora,Pista,Jugador', '03/05/2027,18-19,Central,Nino');
  expect(await previewFile(desk, file)).toMatchObject({
    columns: [{ title: 'Fecha', sample: '03/05/2027', field: null }, {}, {}, {}],
    missingFields: ['date', 'startTime', 'endTime', 'court', 'customerName'],
    rows: [],
  });
  expect((await importFile(desk, file)).code).toBe('import_missing_columns');

  const fields = 'date,startTime,court,customerName';
  expect(await importFile(desk, file, { fields })).toMatchObject({
    code: 'import_ambiguous_date',
    text: '03/05/2027',
  });
  const query = { fields, dateOrder: 'monthFirst' };
  expect((await previewFile(desk, file, query)).unknownCourts).toEqual(['Central']);
  await importFile(desk, file, { ...query, courtIds: club.courts[1].id });
  expect(await listBookings(scenario, club)).toMatchObject([
    { courtId: club.courts[1].id, startsAt: new Date(buildTbilisiTime(FRIDAY, '18:00')) },
  ]);
});

test("does not accept another club's court as the answer for an unknown one", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const courtIds = (await scenario.createClub()).courts[0].id;
  const file = buildFile(HEADER, ROW.replace('Court 1', 'Central'));
  expect((await importFile(desk, file, { courtIds })).issue.code).toBe('unknownCourt');
});

test('reads typed dates, times and numbers from the XLSX sheet that has the bookings', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const toTimeCell = (hours) => ({ value: hours / 24, type: Number, format: 'hh:mm' });
  const dateCell = { value: new Date(FRIDAY), type: Date, format: 'mm/dd/yyyy' };
  const file = await writeXlsxFile([
    { sheet: 'Notes', data: [['Call the electrician']] },
    {
      sheet: 'March',
      data: [
        ['Bookings'],
        HEADER.split(','),
        [dateCell, toTimeCell(23.5), toTimeCell(1), 2, 'ნინო', 555_123_456],
        [dateCell, { ...toTimeCell(24.5), format: '[h]:mm:ss' }, toTimeCell(25.5), 1, 'Luka'],
      ],
    },
  ]).toBuffer();
  expect(await previewFile(desk, file)).toMatchObject({
    sheetNames: ['Notes', 'March'],
    sheetIndex: 1,
    rows: [
      {
        rowNumber: 3,
        booking: {
          startsAt: buildTbilisiTime(FRIDAY, '23:30'),
          customerPhone: '+995555123456',
          priceTetri: 10_500,
        },
      },
      { booking: { startsAt: buildTbilisiTime('2027-03-06', '00:30'), priceTetri: 7000 } },
    ],
  });
});

async function buildWorkbook(sheetXml) {
  const parts = unzipSync(await writeXlsxFile([['Date']]).toBuffer());
  const sheet = strToU8(`<worksheet><sheetData>${sheetXml}</sheetData></worksheet>`);
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

test.for([
  ['text in an unknown code page', 'import_not_utf8', () => Buffer.from([0xc4, 0xe0, 0xf2, 0xe0])],
  ['UTF-16 text with no BOM', 'import_not_utf8', () => Buffer.from(HEADER, 'utf16le')],
  ['an unclosed quote', 'import_malformed_csv', () => buildFile(HEADER, `"${ROW}`)],
  [
    'a workbook that repeats a long text',
    'import_too_complex',
    () => writeXlsxFile(Array(300).fill(['a'.repeat(30_000)])).toBuffer(),
  ],
  ['a header without rows', 'import_empty', () => buildFile(HEADER)],
  [
    'a value in column 101',
    'import_too_many_columns',
    () => buildFile(HEADER, ROW, `${','.repeat(100)}Dato`),
  ],
  ['20,001 rows', 'import_too_many_rows', () => buildFile(HEADER, `${ROW}\n`.repeat(20_001))],
  [
    'a truncated workbook',
    'import_malformed_xlsx',
    async () => (await buildWorkbook('')).subarray(0, 500),
  ],
  [
    'a workbook that inflates to 25 MB',
    'import_too_complex',
    () => buildWorkbook(' '.repeat(25 * 2 ** 20)),
  ],
  [
    'a workbook with a value in its last cell',
    'import_too_complex',
    () => buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('refuses %s with %s', async ([, expectedCode, createFile], { scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  expect((await previewFile(desk, await createFile())).code).toBe(expectedCode);
});

test('accepts blank cells past column 100', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const { rows } = await previewFile(desk, buildFile(HEADER, ROW + ', '.repeat(200)));
  expect(rows).toMatchObject([{ result: 'new' }]);
});
