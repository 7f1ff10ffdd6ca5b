import { expect } from 'vitest';
import { createCreditCustomer } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, LATE_TIME, payByCard } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { createSeries, raiseFridayPrice } from '../support/series.ts';
import { describeLatestNotification } from '../support/shares.ts';
import { buildTbilisiTime } from '../support/slots.ts';

const scope = 'following';
const getAmountDue = ({ dueTetri }) => dueTetri;

test('quotes and charges each week of a series that crosses a price rise', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  await raiseFridayPrice(club, desk);
  const listPrices = (weeks) => weeks.map(({ priceTetri }) => priceTetri);
  const expectedPrices = [7000, 8500, 8500, 8500];
  expect(listPrices((await desk.getQuote({ weekCount: 4 })).occurrences)).toEqual(expectedPrices);
  await desk.createBooking({ weekCount: 4 });
  expect(listPrices(await desk.listOrders()).toReversed()).toEqual(expectedPrices);
});

test("pays the customer's weeks once, earliest first, and at most what they have due", async ({
  scenario,
}) => {
  const { desk, ids, mapWeeks } = await createSeries(scenario);
  await desk.recordPayment(ids[0], buildAmount(2000));
  await desk.updateBooking(ids[1], { customerId: null, customerName: 'Dato', customerPhone: null });
  expect(await desk.paySeries(ids[0], buildAmount(19_001))).toMatchObject({
    code: 'desk_payment_exceeds_due',
    maxTetri: 19_000,
  });

  const request = [ids[0], buildAmount(13_000, 'transfer'), { 'idempotency-key': 'a' }];
  await desk.paySeries(...request);
  await desk.paySeries(...request);
  expect(await mapWeeks(getAmountDue)).toEqual([0, 7000, 0, 6000]);
});

test('takes one of two concurrent payments for the same weeks', async ({ server, scenario }) => {
  const { club, desk, ids, mapWeeks } = await createSeries(scenario);
  const otherDesk = createDeskClient(club, await scenario.createReceptionist(club));
  const payment = { ...buildAmount(14_000), expectedDueTetri: 28_000 };
  const lock = await scenario.acquireRowLock('orders', ids[2]);
  const responses = await raceWithoutDeadlock(server, lock, [
    () => desk.paySeries(ids[0], payment),
    () => otherDesk.paySeries(ids[0], payment),
  ]);
  expect(responses.flatMap(({ code }) => code ?? [])).toEqual(['amount_due_changed']);
  expect(await mapWeeks(getAmountDue)).toEqual([0, 0, 7000, 7000]);
});

test('keeps the played weeks and their money when a past week cancels the series', async ({
  scenario,
  clock,
}) => {
  const { desk, ids, mapWeeks, listNewNotifications } = await createSeries(scenario);
  await desk.paySeries(ids[0], buildAmount(21_000));
  clock.setTime(buildTbilisiTime('2027-03-12', '18:30'));
  const { effects, digest } = await desk.cancelBooking(
    ids[0],
    { scope },
    { 'confirmed-effects': 'dry-run' },
  );
  expect(effects).toMatchObject([
    { outcome: { returns: [buildAmount(7000)] } },
    { outcome: { returns: [] } },
  ]);

  await desk.cancelBooking(ids[0], { scope }, { 'confirmed-effects': digest });
  expect(await mapWeeks(({ status, overpaidTetri }) => [status, overpaidTetri])).toEqual([
    ['completed', 0],
    ['confirmed', 0],
    ['cancelled', 7000],
    ['cancelled', 0],
  ]);
  expect(await listNewNotifications()).toMatchObject([
    { body: expect.stringMatching(/19 Mar.*70\s₾/s) },
  ]);
});

test("names the late week's fee in the one message about a cancelled series", async ({
  scenario,
  clock,
}) => {
  const { desk, ids, listNewNotifications } = await createSeries(scenario, {
    chargesLateCancellations: true,
  });
  clock.setTime(LATE_TIME);
  await desk.cancelBooking(ids[0], { scope, isCustomerRequest: true });
  expect(await listNewNotifications()).toMatchObject([
    { body: expect.stringMatching(/following weeks\. Late cancellation fee: 70\s₾/) },
  ]);
});

test('names the returns to a card and to credit in the message about a cancelled series', async ({
  scenario,
}) => {
  const { desk, player, customerId } = await createCreditCustomer(scenario, 14_000);
  const { id } = await desk.createBooking({ customerId, weekCount: 3 });
  await payByCard(scenario, player, id, 7000);
  await desk.paySeries(id, buildAmount(14_000, 'credit'));
  await desk.cancelBooking(id, { scope });
  expect(await describeLatestNotification(player)).toEqual([
    'bookings.seriesCancelledByClub',
    'Goes back to your card: 70 ₾',
    'Returned to your credit: 140 ₾',
  ]);
});

test('names the money to return before it lowers the price of prepaid weeks', async ({
  scenario,
}) => {
  const { desk, ids } = await createSeries(scenario);
  await desk.paySeries(ids[0], buildAmount(14_000));
  const headers = { 'confirmed-effects': 'none' };
  const { effects } = await desk.updateBooking(ids[0], { scope, priceTetri: 6000 }, headers);
  expect(effects[0]).toEqual({ type: 'weeksOverpaid', params: { amountTetri: 2000 } });
});
