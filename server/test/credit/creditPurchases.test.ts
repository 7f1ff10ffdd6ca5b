import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { importOpeningCredit } from '../../src/features/ledger/creditMovements.ts';
import { createCreditCustomer, getRevenue } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount } from '../support/orders.ts';
import { buildSlot } from '../support/slots.ts';

const PACKAGE = { amountTetri: 50_000, bonusTetri: 10_000, method: 'terminal' };

test('sells a package once, as revenue without its bonus, and not as a visit or a booking', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const customerId = await scenario.linkCustomer(club, player);
  expect((await desk.sellCredit(customerId, PACKAGE)).code).toBe('credit_package_changed');

  await desk.createCreditPackage();
  const request = [customerId, PACKAGE, { 'idempotency-key': 'a' }];
  const { id } = await desk.sellCredit(...request);
  expect(await desk.sellCredit(...request)).toMatchObject({
    id,
    kind: 'credit_purchase',
    status: 'completed',
    totalTetri: 50_000,
    bonusTetri: 10_000,
    dueTetri: 0,
  });

  expect(await desk.getCustomer(customerId)).toMatchObject({ creditTetri: 60_000, visitCount: 0 });
  expect(await getRevenue(desk)).toMatchObject({
    amountsTetri: { terminal: 50_000 },
    kindAmountsTetri: { credit_purchase: 50_000 },
  });
  expect(await desk.listOrders({ isSale: false })).toEqual([]);
  expect(await desk.listOrders({ isSale: true })).toMatchObject([{ id }]);
  expect((await player.callApi('GET /me/credits')).items).toEqual([
    { clubId: club.id, clubName: club.name, creditTetri: 60_000, needsLinkConfirmation: false },
  ]);
  expect(await player.listNotifications()).toMatchObject([
    { title: 'Credit added', body: expect.stringContaining('600') },
  ]);
});

test('lets only a manager cancel a purchase, and only while the balance covers it with its bonus', async ({
  scenario,
}) => {
  const { club, desk, player, customerId, getCredit } = await createCreditCustomer(scenario, 1000);
  const receptionistDesk = createDeskClient(club, await scenario.createReceptionist(club));
  await desk.createCreditPackage();
  const { id } = await receptionistDesk.sellCredit(customerId, PACKAGE);
  expect((await receptionistDesk.cancelSale(id)).code).toBe('purchase_needs_manager');

  const booking = await player.bookCourt(buildSlot(club), 'credit');
  expect((await desk.cancelSale(booking.id)).code).toBe('not_found');
  expect(await desk.cancelSale(id)).toMatchObject({
    code: 'purchased_credit_spent',
    amountTetri: 60_000,
    creditTetri: 54_000,
  });

  await player.cancelBooking(booking.id);
  await desk.cancelSale(id);
  expect(await desk.cancelSale(id)).toMatchObject({
    status: 'cancelled',
    pendingReturns: [buildAmount(50_000, 'terminal')],
  });
  expect(await getCredit()).toBe(1000);
  await desk.recordReturn(id, buildAmount(50_000, 'terminal'));
  expect((await getRevenue(desk)).kindAmountsTetri.credit_purchase).toBe(1000);
});

test("leaves no unpaid credit when a purchase's payment is reversed", async ({ scenario }) => {
  const { club, desk, player, purchase, getCredit } = await createCreditCustomer(scenario);
  const receptionistDesk = createDeskClient(club, await scenario.createReceptionist(club));
  async function reversePayment(client, replacement?) {
    const { transfers } = await desk.getOrder(purchase.id);
    return client.reverseTransfer(purchase.id, transfers.at(-1).id, 'Mistake', replacement);
  }

  expect((await reversePayment(desk, buildAmount(100))).code).toBe('sale_paid_in_full');
  expect((await reversePayment(receptionistDesk)).code).toBe('purchase_needs_manager');
  expect(await reversePayment(receptionistDesk, buildAmount(10_000, 'terminal'))).toMatchObject({
    status: 'completed',
    dueTetri: 0,
  });

  const booking = await player.bookCourt(buildSlot(club), 'credit');
  expect((await reversePayment(desk)).code).toBe('purchased_credit_spent');
  await player.cancelBooking(booking.id);
  expect(await reversePayment(desk)).toMatchObject({
    status: 'cancelled',
    paidTetri: 0,
    dueTetri: 0,
  });
  expect(await getCredit()).toBe(0);
});

test('corrects a balance with a reason, unless it has changed since the manager saw it', async ({
  scenario,
}) => {
  const { club, desk, player, customerId } = await createCreditCustomer(scenario);
  const correction = { creditTetri: 12_000, reason: 'Gift' };
  await player.bookCourt(buildSlot(club), 'credit');
  expect(
    await desk.correctCredit(customerId, { ...correction, expected: { creditTetri: 10_000 } }),
  ).toMatchObject({ code: 'value_changed', currentValues: { creditTetri: 3000 } });

  await desk.correctCredit(customerId, { ...correction, expected: { creditTetri: 3000 } });
  await desk.correctCredit(customerId, correction);
  expect((await desk.listCreditEntries(customerId)).items).toMatchObject([
    { kind: 'correction', amountTetri: 9000, reason: 'Gift', actor: { displayName: 'Maia' } },
    { kind: 'spending', amountTetri: -7000 },
    { kind: 'purchase', amountTetri: 10_000 },
  ]);
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(10_000);
});

test('imports opening credit once, outside the revenue, and protects its number', async ({
  server,
  scenario,
}) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ customerPhone: '555123456' });
  const balances = [{ customerId, amountTetri: 25_000 }];
  const importBalances = () =>
    runTransaction(server.context, (transaction) =>
      importOpeningCredit(transaction, club, balances, manager.id),
    );
  expect(await importBalances()).toEqual(balances);
  expect(await importBalances()).toEqual([]);

  expect((await desk.getCustomer(customerId)).creditTetri).toBe(25_000);
  expect((await getRevenue(desk)).kindAmountsTetri.credit_purchase).toBe(0);
  const receptionistDesk = createDeskClient(club, await scenario.createReceptionist(club));
  expect((await receptionistDesk.updateCustomer(customerId, { phone: '555654321' })).code).toBe(
    'customer_has_payments',
  );
});

test('refuses a negative balance and a changed entry in the database', async ({ scenario }) => {
  await createCreditCustomer(scenario);
  const { db } = scenario;
  await expect(db.updateTable('customers').set({ creditTetri: -1 }).execute()).rejects.toThrow(
    'customers_credit_tetri_check',
  );
  await expect(db.updateTable('creditEntries').set({ amountTetri: 1 }).execute()).rejects.toThrow(
    'append-only',
  );
  await expect(db.deleteFrom('creditEntries').execute()).rejects.toThrow('append-only');
});
