import { expect, vi } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking, LATE_TIME, payByCard } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot } from '../support/slots.ts';

const sendCheckout = (player, orderId, expectedAmountTetri = 7000) =>
  player.sendRequest('POST /orders/:orderId/payments', {
    params: { orderId },
    body: { method: 'card', expectedAmountTetri },
  });
const sendConfirmation = (player, orderId) =>
  player.sendRequest('POST /orders/:orderId/confirmation', { params: { orderId } });

async function createHold(scenario, clubOptions?) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  return {
    ...frontDesk,
    hold: await frontDesk.player.bookCourt(buildSlot(frontDesk.club), 'card'),
  };
}

test('keeps one hold through four declined cards, and confirms it on the fifth', async ({
  scenario,
  clock,
}) => {
  const { desk, player, hold } = await createHold(scenario);
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    await scenario.finalizePayment((await player.openCheckout(hold.id, 7000)).id, 'failed');
    clock.advanceMinutes(1);
  }
  expect(await player.getBooking(hold.id)).toMatchObject({
    status: 'held',
    holdExpiresAt: hold.holdExpiresAt,
    payment: { status: 'failed' },
  });
  expect((await desk.recordPayment(hold.id, buildAmount(7000))).code).toBe(
    'order_awaits_card_payment',
  );

  await payByCard(scenario, player, hold.id, 7000);
  expect((await player.callApi('GET /bookings')).items).toMatchObject([
    { status: 'confirmed', dueTetri: 0 },
  ]);
  expect((await player.callApi('GET /bookings', { query: { period: 'past' } })).items).toEqual([]);
});

test("leaves an expired checkout out of everyone's history, and takes no payment for it", async ({
  scenario,
  clock,
}) => {
  const { desk, player, hold } = await createHold(scenario);
  await scenario.finalizePayment(hold.payment.id, 'failed');
  clock.advanceMinutes(10);
  for (const sendRequest of [sendCheckout, sendConfirmation])
    expect((await sendRequest(player, hold.id)).error.code).toBe('hold_ended');
  await scenario.runJobs();
  expect((await player.callApi('GET /bookings', { query: { period: 'past' } })).items).toEqual([]);
  expect(await desk.listOrders()).toEqual([]);
});

test('turns a hold into payment at the club within the unpaid limit, and accepts its card afterwards', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player, hold } = await createHold(scenario, { maxUnpaidBookings: 1 });
  const unpaidBooking = await player.bookCourt(buildSlot(club, { startTime: '10:00' }));
  expect((await sendConfirmation(player, hold.id)).error.code).toBe('unpaid_limit_reached');
  await player.cancelBooking(unpaidBooking.id);
  await sendConfirmation(player, hold.id);
  clock.advanceMinutes(30);
  expect((await sendConfirmation(player, hold.id)).body).toMatchObject({
    status: 'confirmed',
    dueTetri: 7000,
  });
  expect((await desk.createBooking()).code).toBe('slot_taken');

  await scenario.finalizePayment(hold.payment.id);
  expect(await player.getOrder(hold.id)).toMatchObject({ dueTetri: 0, refunds: [] });
});

test('refunds the second of two captured payments for one hold', async ({ scenario, payments }) => {
  const { player, hold } = await createHold(scenario);
  await scenario.finalizePayment(hold.payment.id, 'failed');
  await payByCard(scenario, player, hold.id, 7000);
  await scenario.finalizePayment(hold.payment.id);
  expect(payments.listRefunds()).toEqual([{ paymentId: hold.payment.id, amountTetri: 7000 }]);
  expect(await player.getOrder(hold.id)).toMatchObject({ status: 'confirmed', paidTetri: 7000 });
});

test('keeps the hold when the provider opens no second checkout', async ({
  scenario,
  payments,
}) => {
  const { player, hold } = await createHold(scenario);
  await scenario.finalizePayment(hold.payment.id, 'failed');
  vi.spyOn(payments, 'createPayment').mockRejectedValueOnce(new Error('timeout'));
  expect((await sendCheckout(player, hold.id)).error.code).toBe('card_payment_unavailable');
  await payByCard(scenario, player, hold.id, 7000);
  expect(await player.getOrder(hold.id)).toMatchObject({ status: 'confirmed', dueTetri: 0 });
});

test('opens one checkout for the amount that the player saw, and replaces no hold', async ({
  scenario,
}) => {
  const { club, desk, player, id } = await createUnpaidBooking(scenario);
  const hold = await player.bookCourt(buildSlot(club, { courtIndex: 1 }), 'card');
  await desk.recordPayment(id, buildAmount(2000));
  expect((await sendCheckout(player, id)).error).toMatchObject({
    code: 'amount_due_changed',
    dueTetri: 5000,
  });

  const payment = await player.openCheckout(id, 5000);
  expect((await desk.getOrder(id)).payment).toEqual({ ...payment, checkoutUrl: null });
  expect(await payByCard(scenario, player, id, 5000)).toBe(payment.id);
  expect((await sendCheckout(player, id, 5000)).error.code).toBe('nothing_due');
  expect((await player.getBooking(hold.id)).status).toBe('held');
});

const CONCURRENT_WRITES = {
  'desk payment': ({ desk, id }) => desk.recordPayment(id, buildAmount(2000)),
  'cancellation by the club': ({ desk, id }) => desk.cancelBooking(id),
  'late cancellation': ({ desk, id }) => desk.cancelBooking(id, { isCustomerRequest: true }),
};

test.for([
  ['before', 'desk payment', { paidTetri: 7000, dueTetri: 0 }, []],
  ['after', 'desk payment', { paidTetri: 2000, dueTetri: 5000 }, [7000]],
  ['before', 'cancellation by the club', { paidTetri: 0, dueTetri: 0 }, [7000]],
  ['after', 'cancellation by the club', { paidTetri: 0, dueTetri: 0 }, [7000]],
  ['before', 'late cancellation', { feeTetri: 7000, dueTetri: 0 }, []],
  ['after', 'late cancellation', { feeTetri: 0, dueTetri: 0 }, [7000]],
])(
  'a capture just %s a concurrent %s leaves %j and refunds %j',
  async (
    [position, writeName, expected, expectedRefunds],
    { server, scenario, clock, payments },
  ) => {
    const booking = await createUnpaidBooking(scenario);
    const { player, id } = booking;
    clock.setTime(LATE_TIME);
    const payment = await player.openCheckout(id, 7000);
    const writes = [
      () => scenario.finalizePayment(payment.id),
      () => CONCURRENT_WRITES[writeName](booking),
    ];
    const lock = await scenario.acquireRowLock('orders', id);
    await raceWithoutDeadlock(server, lock, position === 'before' ? writes : writes.toReversed());
    await scenario.runJobs();

    expect(await player.getOrder(id)).toMatchObject(expected);
    expect(payments.listRefunds().map(({ amountTetri }) => amountTetri)).toEqual(expectedRefunds);
  },
);
