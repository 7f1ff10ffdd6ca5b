import { expect } from 'vitest';
import { createConsoleClient } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking, listCharges, payByCard } from '../support/orders.ts';
import { buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

test('returns to the agreed price when an extension is reverted', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ priceTetri: 5000 });
  expect((await desk.updateBooking(id, { durationMinutes: 90 })).priceTetri).toBe(8500);
  expect((await desk.updateBooking(id, { durationMinutes: 60 })).priceTetri).toBe(5000);
  expect(listCharges(await desk.getOrder(id))).toEqual([
    ['court', 5000],
    ['extension', 3500],
    ['extension', -3500],
  ]);
});

test('adds the typed price of time past closing, and keeps the total on a move into closed time', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ startTime: '01:00', priceTetri: 4000 });
  expect(await desk.updateBooking(id, { durationMinutes: 90 })).toMatchObject({
    code: 'booking_price_required',
    field: 'extensionPriceTetri',
  });
  const extension = { durationMinutes: 90, extensionPriceTetri: 2000 };
  await desk.updateBooking(id, extension);
  expect((await desk.updateBooking(id, extension)).priceTetri).toBe(6000);
  expect(
    (await desk.updateBooking(id, { startsAt: buildTbilisiTime(FRIDAY, '05:00') })).priceTetri,
  ).toBe(6000);
});

test('returns an overpayment newest first, and its card part only when the booking ends', async ({
  scenario,
  clock,
  payments,
}) => {
  const { desk, player, id, endsAt } = await createUnpaidBooking(scenario);
  await desk.recordPayment(id, buildAmount(3000, 'transfer'));
  const paymentId = await payByCard(scenario, player, id, 4000);
  await desk.updateBooking(id, { durationMinutes: 90 });
  await desk.recordPayment(id, buildAmount(3500));
  await desk.updateBooking(id, { durationMinutes: 30 });
  await scenario.runJobs();
  expect((await player.getOrder(id)).pendingReturns).toMatchObject([
    buildAmount(3500),
    buildAmount(3500, 'card'),
  ]);
  expect(payments.listRefunds()).toEqual([]);

  clock.setTime(endsAt);
  await Promise.all([scenario.runJobs(), scenario.runJobs()]);
  expect(payments.listRefunds()).toEqual([{ paymentId, amountTetri: 3500 }]);
  expect(await player.getOrder(id)).toMatchObject({
    dueTetri: -3500,
    pendingReturns: [buildAmount(3500)],
    refunds: [{ userId: player.id, amountTetri: 3500 }],
  });
});

test("keeps a past day's revenue after a reversal, new hours and an archived court", async ({
  scenario,
  clock,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  clock.setTime(buildTbilisiTime(TOMORROW, '01:00'));
  const { transfers } = await desk.recordPayment(id, buildAmount(4000));
  clock.setTime(buildTbilisiTime(TOMORROW, '12:00'));
  await desk.reverseTransfer(id, transfers[0].id);
  const manager = createConsoleClient(await scenario.createManager(club), club.id);
  await manager.callApi('PATCH /clubs/:clubId/weekly-hours', {
    body: { weekdayIndexes: [0, 1], intervals: [{ start: 480, end: 1320 }] },
  });
  await manager.callApi('PATCH /clubs/:clubId/courts/:courtId', {
    params: { courtId: club.courts[0].id },
    body: { isArchived: true },
  });

  const { revenue } = await manager.callApi('GET /clubs/:clubId/report', {
    query: { firstDate: TODAY, lastDate: TOMORROW },
  });
  expect(revenue.map(({ amountsTetri }) => amountsTetri.cash)).toEqual([4000, -4000]);
});

test.for(['charges', 'ledgerEntries'])(
  'the database refuses to change or delete a row of %s',
  async (tableName, { scenario }) => {
    const { desk, id } = await createUnpaidBooking(scenario);
    await desk.recordPayment(id, buildAmount(4000));
    await expect(
      scenario.db.updateTable(tableName).set({ amountTetri: 1 }).execute(),
    ).rejects.toThrow('append-only');
    await expect(scenario.db.deleteFrom(tableName).execute()).rejects.toThrow('append-only');
  },
);
