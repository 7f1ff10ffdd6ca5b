import { LANGUAGES } from '@padel/core/enums.ts';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { getTranslator } from '../../src/translator.ts';
import { buildSale, createCreditCustomer, getRevenue } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import {
  bookLessonPaidAtDesk,
  bookLessonPaidToCoach,
  createSettlementScenario,
  recordSettlement,
} from '../support/payouts.ts';
import { buildSlot, FRIDAY, TODAY } from '../support/slots.ts';
import { readRecords, sumColumn } from '../support/workbooks.ts';

const exportFile = (desk, tableName, query?) =>
  desk.sendClubRequest(`GET /clubs/:clubId/${tableName}-export`, {
    query: { firstDate: TODAY, lastDate: FRIDAY, format: 'xlsx', ...query },
  });

async function createSplitPayment(desk, options?) {
  const booking = await desk.createBooking({
    priceTetri: 8500,
    customerPhone: '555123456',
    ...options,
  });
  await desk.setProductQuantity(booking.id, (await desk.createProduct()).id, 1);
  await desk.recordPayment(booking.id, { amountTetri: 3050, method: 'cash' });
  await desk.recordPayment(booking.id, { amountTetri: 6450, method: 'terminal' });
  return booking;
}

test('exports a booking with typed cells and the amount of each method', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  await createSplitPayment(desk);
  expect(await readRecords(await exportFile(desk, 'booking'))).toMatchObject([
    {
      Date: new Date(FRIDAY),
      Start: new Date('1899-12-30T18:00Z'),
      Price: 95,
      'Products in the price': 10,
      Paid: 95,
      'Payment method': 'Cash + Terminal',
      Cash: 30.5,
      Terminal: 64.5,
      Transfer: 0,
      'Amount due': 0,
    },
  ]);
  const csv = await exportFile(desk, 'booking', { format: undefined });
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Date: FRIDAY, Start: '18:00', Cash: '30.5', Terminal: '64.5' },
  ]);
});

test('exports the part of a price that is neither paid nor due', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  await desk.cancelBooking((await desk.createBooking({ startTime: '10:00', priceTetri: 5000 })).id);
  await desk.createBooking({ priceTetri: 7000 });
  expect(await readRecords(await exportFile(desk, 'booking'))).toMatchObject([
    { Price: 50, Paid: 0, 'Cancelled or written off': 50, 'Amount due': 0 },
    { Price: 70, Paid: 0, 'Cancelled or written off': 0, 'Amount due': 70 },
  ]);
});

test.for(['=1+1', '007', '#N/A', '</t><f>1&amp;1</f> "ნინო"'])(
  'keeps the name and note %s as text',
  async (text, { scenario }) => {
    const { desk } = await createFrontDesk(scenario);
    const { customerId } = await createSplitPayment(desk, { customerName: text, note: text });
    await desk.updateCustomer(customerId, { note: text });
    for (const tableName of ['booking', 'customer', 'payment']) {
      const [record] = await readRecords(await exportFile(desk, tableName));
      expect(record).toMatchObject({
        Customer: text,
        Phone: '+995555123456',
        Note: tableName === 'payment' ? null : text,
      });
    }
  },
);

test("exports payments whose revenue sums to the report's", async ({ server, scenario }) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, desk, coach, student } = resources;
  await bookLessonPaidToCoach(resources);
  await recordSettlement(desk, coach, { expectedBalanceTetri: -5000 });
  await bookLessonPaidAtDesk(resources);
  const customerId = await scenario.linkCustomer(club, student);
  await desk.sellCredit(customerId, { amountTetri: 20_000, method: 'transfer' });
  await desk.sellProducts(
    buildSale((await desk.createProduct()).id, 1, { method: 'credit', customerId }),
  );
  await student.cancelBooking((await bookCourtByCard(scenario, student, buildSlot(club))).id);

  const records = await readRecords(await exportFile(desk, 'payment'));
  expect(
    records.map((record) => [
      record.Entry,
      record['Payment method'],
      record.Amount,
      record.Revenue,
    ]),
  ).toEqual([
    ['Settlement with a coach', 'Cash', 50, 50],
    ['Payment', 'Cash', 130, 50],
    ['Payment', 'Transfer', 200, 200],
    ['Payment', 'Credit', 10, 0],
    ['Payment', 'Card in the app', 70, 70],
    ['Return', 'Card in the app', -70, -70],
  ]);
  expect([sumColumn(records, 'Courts'), sumColumn(records, 'Credit sold')]).toEqual([100, 200]);
  expect((await getRevenue(desk)).sourceAmountsTetri).toEqual({
    courts: 10_000,
    credit: 20_000,
    products: 0,
    fees: 0,
  });
  const csv = await exportFile(desk, 'statement', { format: 'csv' });
  expect(parse(csv, { bom: true }).map((fields) => fields.at(-1))).toEqual([
    'Amount, ₾',
    '70',
    '-70',
  ]);
});

test.for(LANGUAGES)(
  'imports the bookings and customers of a workbook in %s into another club',
  async (language, { scenario }) => {
    const { desk } = await createCreditCustomer(scenario, 12_345);
    await createSplitPayment(desk, { customerName: '=1+1', note: '007' });
    const { desk: otherDesk } = await createFrontDesk(scenario);
    // An import keeps the products only as part of the price.
    const productHeader = getTranslator(language)('clubExport.columns.includedProducts');
    const readImportedFields = async (file) =>
      (await readRecords(file)).map((record) => ({ ...record, [productHeader]: undefined }));
    for (const tableName of ['booking', 'customer']) {
      const file = await exportFile(desk, tableName, { language });
      await otherDesk.sendClubRequest('POST /clubs/:clubId/imports', { file });
      expect(
        await readImportedFields(await exportFile(otherDesk, tableName, { language })),
      ).toEqual(await readImportedFields(file));
    }
  },
);
