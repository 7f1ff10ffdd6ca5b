import { DRY_RUN } from '@padel/core/contract/route.ts';
import { expect } from 'vitest';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, listTransfers } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { FRIDAY, TODAY } from '../support/slots.ts';

const FULL_PAYMENT = { method: 'terminal', expectedAmountTetri: 10_000 };

/** Nino owes 70 GEL for the night before today, and 30 of this morning's 50. Friday's 70 is not unpaid yet. */
async function createDebtor(scenario) {
  const frontDesk = await createFrontDesk(scenario);
  const { club, desk, player } = frontDesk;
  const customerId = await scenario.linkCustomer(club, player);
  await desk.createBooking({ customerId, date: TODAY, startTime: '00:30' });
  const { id } = await desk.createBooking({ customerId, date: TODAY, startTime: '08:00' });
  const { transfers } = await desk.recordPayment(id, buildAmount(2000));
  await desk.createBooking({ customerId });
  return { ...frontDesk, customerId, id, paymentId: transfers[0].id };
}

test('marks a debt on a later day, and collects all of it once, at the amount that staff saw', async ({
  scenario,
}) => {
  const { desk, customerId, id } = await createDebtor(scenario);
  expect((await desk.getDay(FRIDAY)).unpaidTetriByCustomerId).toEqual({ [customerId]: 10_000 });
  expect(
    await desk.collectDebt(customerId, { ...FULL_PAYMENT, expectedAmountTetri: 12_000 }),
  ).toMatchObject({
    code: 'amount_due_changed',
    dueTetri: 10_000,
  });

  const collection = [customerId, FULL_PAYMENT, { 'idempotency-key': 'a' }];
  await desk.collectDebt(...collection);
  expect((await desk.collectDebt(...collection)).unpaidTetri).toBe(0);
  expect(listTransfers(await desk.getOrder(id))).toEqual([
    ['payment', 'cash', 2000],
    ['payment', 'terminal', 3000],
  ]);
  expect((await desk.getDay(FRIDAY)).unpaidTetriByCustomerId).toEqual({});
  expect(
    await desk.sendClubRequest('GET /clubs/:clubId/customers/:customerId/money-lines', {
      params: { customerId },
      query: { limit: 4 },
    }),
  ).toMatchObject({
    chargedTetri: 19_000,
    paidTetri: 12_000,
    items: [
      { orderId: id, amountTetri: 3000, transfer: { method: 'terminal' } },
      { amountTetri: 7000, transfer: { method: 'terminal' } },
      { amountTetri: 2000, transfer: { method: 'cash' } },
      { amountTetri: 7000, charge: { kind: 'court' } },
    ],
  });
});

test('applies only the first of a collection, a second collection and a write-off that overlap', async ({
  scenario,
  server,
}) => {
  const { club, desk, customerId, id } = await createDebtor(scenario);
  const createCollection = async () => {
    const client = createDeskClient(club, await scenario.createReceptionist(club));
    return () => client.collectDebt(customerId, FULL_PAYMENT);
  };
  const requests = [
    await createCollection(),
    await createCollection(),
    () => desk.writeOffDebts({ customerId }),
  ];
  const results = await raceWithoutDeadlock(
    server,
    await scenario.acquireRowLock('orders', id),
    requests,
  );
  expect(results.map(({ code }) => code)).toEqual([
    undefined,
    'nothing_due',
    'nothing_to_write_off',
  ]);
  expect(await desk.getOrder(id)).toMatchObject({ paidTetri: 5000, dueTetri: 0 });
});

test('previews and writes off what is unpaid before a business date, then the rest for one customer', async ({
  scenario,
}) => {
  const { desk, player, customerId, id } = await createDebtor(scenario);
  await desk.createBooking({ date: '2027-02-01' });
  const laterOrder = await desk.createBooking({ date: TODAY, startTime: '09:00' });
  expect((await desk.writeOffDebts({})).code).toBe('validation_failed');
  expect(
    (await desk.writeOffDebts({ beforeDate: TODAY }, { 'confirmed-effects': DRY_RUN })).effects,
  ).toEqual([
    { type: 'debtsWrittenOff', params: { amountTetri: 14_000, orderCount: 2, customerCount: 2 } },
  ]);

  await desk.writeOffDebts({ beforeDate: TODAY });
  expect((await desk.getCustomerTotals()).unpaidTetri).toBe(8000);
  await desk.writeOffDebts({ customerId });
  expect(await desk.listOrders({ balanceStatus: 'unpaid' })).toMatchObject([{ id: laterOrder.id }]);
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(7000);
  expect((await desk.getDay()).entries).toMatchObject([
    { isWrittenOff: true },
    { isWrittenOff: false },
  ]);
  expect(await player.getOrder(id)).toMatchObject({
    priceTetri: 5000,
    paidTetri: 2000,
    dueTetri: 0,
    isWrittenOff: true,
  });
  expect((await player.listNotifications()).slice(0, 2).map(({ title }) => title)).toEqual([
    "You don't need to pay 30\u00A0₾",
    "You don't need to pay 70\u00A0₾",
  ]);
});

test.for([
  ['a cancellation returns only what was paid', -2000, ({ desk, id }) => desk.cancelBooking(id)],
  ['a no-show returns nothing', 0, ({ desk, id }) => desk.setNoShow(id, { isNoShow: true })],
  [
    'a lower price returns nothing',
    0,
    ({ desk, id }) => desk.updateBooking(id, { priceTetri: 4000 }),
  ],
  [
    'a reversed payment is due again',
    2000,
    ({ desk, id, paymentId }) => desk.reverseTransfer(id, paymentId),
  ],
  ['its own reversal makes the debt due again', 3000, ({ desk, id }) => desk.reverseWriteOff(id)],
])('after a write-off, %s', async ([, dueTetri, changeOrder], { scenario }) => {
  const debtor = await createDebtor(scenario);
  const { desk, customerId, id } = debtor;
  await desk.writeOffDebts({ customerId });
  expect((await changeOrder(debtor)).code).toBeUndefined();
  expect((await desk.getOrder(id)).dueTetri).toBe(dueTetri);
  const { unpaidTetri, overpaidTetri } = await desk.getCustomer(customerId);
  expect(unpaidTetri - overpaidTetri).toBe(dueTetri);
});

test('after a write-off, refuses a desk payment and refunds a checkout that was open', async ({
  scenario,
}) => {
  const { desk, player, customerId, id } = await createDebtor(scenario);
  const payment = await player.openCheckout(id, 3000);
  await desk.writeOffDebts({ customerId });
  expect((await desk.recordPayment(id, buildAmount(3000))).code).toBe('desk_payment_exceeds_due');
  await scenario.finalizePayment(payment.id);
  expect(await desk.getOrder(id)).toMatchObject({ dueTetri: 0, refunds: [{ amountTetri: 3000 }] });
});

test('lets the club and the coach each write off and restore only their part of an ended lesson', async ({
  scenario,
  server,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const { id, endsAt } = await bookLesson(player, coach.buildLesson());
  const changeCoachWriteOff = (method) =>
    coach.callApi(`${method} /me/coach/orders/:orderId/write-off`, { params: { orderId: id } });
  expect((await changeCoachWriteOff('PUT')).dueTetri).toBe(13_000);
  clock.setTime(endsAt);
  const { customerId } = await desk.getOrder(id);
  expect(
    (await desk.writeOffDebts({ customerId }, { 'confirmed-effects': DRY_RUN })).effects,
  ).toMatchObject([
    { params: { amountTetri: 5000 } },
    { type: 'coachDebtKept', params: { amountTetri: 8000 } },
  ]);
  await desk.writeOffDebts({ customerId });
  expect((await changeCoachWriteOff('DELETE')).dueTetri).toBe(8000);

  await changeCoachWriteOff('PUT');
  expect((await desk.getCustomerTotals()).owingCount).toBe(0);
  expect((await player.listNotifications())[0].title).toBe('Your coach wrote off 80\u00A0₾');
  expect((await desk.reverseWriteOff(id)).dueTetri).toBe(5000);
  expect((await changeCoachWriteOff('DELETE')).dueTetri).toBe(13_000);
});
