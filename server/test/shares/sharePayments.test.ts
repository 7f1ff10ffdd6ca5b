import { expect, vi } from 'vitest';
import { listUnpaidShares } from '../../src/features/orders/shares/readShares.ts';
import { test } from '../support/fixtures.ts';
import { buildAmount, payByCard } from '../support/orders.ts';
import {
  createSharedBooking,
  describeLatestNotification,
  sendSharePayment,
} from '../support/shares.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

test('takes a share by card, from credit and at the desk, and leaves the remainder to the booker', async ({
  scenario,
}) => {
  const { id, desk, booker, friends, payShare, listPaidAmounts } =
    await createSharedBooking(scenario);
  await desk.updateBooking(id, { priceTetri: 7003 });
  expect((await sendSharePayment(friends[0], id, 'card', 1751)).error).toMatchObject({
    code: 'amount_due_changed',
    dueTetri: 1750,
  });
  for (const [index, method] of ['card', 'credit', 'cash'].entries())
    await payShare(friends[index], method);
  expect(await describeLatestNotification(booker)).toEqual(['matches.sharePaid']);
  await payShare(booker, 'card', 1753);

  expect(await listPaidAmounts()).toEqual([1753, 1750, 1750, 1750]);
  for (const player of [booker, ...friends]) {
    expect(await player.getOrder(id)).toMatchObject({
      totalTetri: 7003,
      paidTetri: 7003,
      dueTetri: 0,
    });
    expect((await sendSharePayment(player, id)).error.code).toBe('nothing_due');
  }
  const records = await scenario.db
    .selectFrom('customers')
    .select('name')
    .orderBy('name')
    .execute();
  expect(records).toEqual([{ name: 'Nino' }, { name: 'Otar' }]);
});

test('gives each payer their own checkout, which returns to the match', async ({
  scenario,
  payments,
}) => {
  const { id, booker, friends, match, listPaidAmounts } = await createSharedBooking(scenario);
  const createPayment = vi.spyOn(payments, 'createPayment');
  const openCheckout = async (player) => (await sendSharePayment(player, id)).body.payment;
  const checkouts = await Promise.all([booker, ...friends].map(openCheckout));
  expect(await Promise.all([booker, ...friends].map(openCheckout))).toEqual(checkouts);
  expect((await booker.getBooking(id)).payment.id).toBe(checkouts[0].id);
  expect(createPayment.mock.calls.map(([{ returnUrl }]) => new URL(returnUrl).pathname)).toEqual(
    Array(4).fill(`/payment-return/match/${match.id}`),
  );
  for (const checkout of checkouts) await scenario.finalizePayment(checkout.id);
  expect(await listPaidAmounts()).toEqual([1750, 1750, 1750, 1750]);
});

test('keeps shares payable after the booker has paid all by card, and refunds the booker at the end', async ({
  scenario,
  clock,
}) => {
  const { id, booking, booker, friends, payShare, listPaidAmounts } =
    await createSharedBooking(scenario);
  await payByCard(scenario, booker, id, 7000);
  await payShare(friends[0], 'credit');
  await payShare(friends[1], 'cash');
  await scenario.runJobs();
  expect(await booker.getOrder(id)).toMatchObject({ dueTetri: -3500, refunds: [] });

  clock.setTime(booking.endsAt);
  expect((await sendSharePayment(friends[2], id)).error.code).toBe('share_not_payable');
  await scenario.runJobs();
  expect(await listPaidAmounts()).toEqual([3500, 1750, 1750, 0]);
  expect((await booker.getOrder(id)).refunds).toEqual([{ userId: booker.id, amountTetri: 3500 }]);
});

test("records a share that the desk takes after the end as its player's, while that much is due", async ({
  scenario,
  clock,
}) => {
  const { id, booking, desk, friends, payShare, listPaidAmounts } =
    await createSharedBooking(scenario);
  clock.setTime(booking.endsAt);
  expect((await sendSharePayment(friends[0], id)).error.code).toBe('share_not_payable');
  await payShare(friends[0], 'cash');
  await desk.recordPayment(id, { ...buildAmount(4000), occupantIds: [friends[1].id] });
  expect(await listPaidAmounts()).toEqual([2250, 1750, 1750, 0]);
  expect(
    (await desk.recordPayment(id, { ...buildAmount(1750), occupantIds: [friends[2].id] })).code,
  ).toBe('share_not_payable');
});

test('offers only the direct payment once the desk has taken everything', async ({ scenario }) => {
  const { id, desk, friends, setDirectPayment } = await createSharedBooking(scenario);
  await desk.recordPayment(id, buildAmount(7000));
  expect((await sendSharePayment(friends[0], id)).error.code).toBe('share_not_payable');
  expect(
    (await desk.recordPayment(id, { ...buildAmount(1750), occupantIds: [friends[0].id] })).code,
  ).toBe('share_not_payable');

  expect((await setDirectPayment(friends[0], true, friends[0])).status).toBe(404);
  const { body: order } = await setDirectPayment(friends[0]);
  expect(order.shares.map(({ unpaidTetri }) => unpaidTetri)).toEqual([0, 0, 1750, 1750]);
  expect(order.transfers).toHaveLength(1);
  expect(await describeLatestNotification(friends[0])).toEqual(['matches.shareMarkedPaid']);
});

test.for(['direct payment', 'desk payment', 'leave', 'cancellation'])(
  'refunds in full a card share that is captured after a %s',
  async (name, { scenario, payments }) => {
    const {
      id,
      booker,
      friends: [friend],
      match,
      payShare,
      setDirectPayment,
    } = await createSharedBooking(scenario);
    const { payment } = (await sendSharePayment(friend, id)).body;
    const actions = {
      'direct payment': () => setDirectPayment(friend),
      'desk payment': () => payShare(friend, 'cash'),
      leave: () => match.removePlayer(friend, friend),
      cancellation: () => booker.cancelBooking(id),
    };
    await actions[name]();
    await scenario.finalizePayment(payment.id);
    expect(payments.listRefunds()).toEqual([{ paymentId: payment.id, amountTetri: 1750 }]);
    expect((await friend.listNotifications())[0]).toMatchObject({
      type: 'bookings.paymentNotDue',
      path: match.path,
    });
  },
);

test('divides one desk payment among shares and the customer, or records nothing', async ({
  scenario,
}) => {
  const { id, desk, friends, payShare, setDirectPayment, listPaidAmounts } =
    await createSharedBooking(scenario);
  await desk.setProductQuantity(id, (await desk.createProduct()).id, 2);
  await payShare(friends[0]);
  const takePayment = (amountTetri, players, method?) =>
    desk.recordPayment(id, {
      ...buildAmount(amountTetri, method),
      occupantIds: players.map((player) => player.id),
    });
  expect((await setDirectPayment(friends[0])).error.code).toBe('share_already_paid');
  expect((await takePayment(9000, friends)).code).toBe('share_already_paid');
  expect((await takePayment(3499, friends.slice(1))).code).toBe('amount_due_changed');
  expect((await takePayment(7251, friends.slice(1))).code).toBe('desk_payment_exceeds_due');
  expect((await takePayment(1750, [friends[1]], 'credit')).code).toBe('validation_failed');

  const { transfers } = await takePayment(7250, friends.slice(1));
  expect(await listPaidAmounts()).toEqual([3750, 1750, 1750, 1750]);
  await desk.reverseTransfer(id, transfers[1].id, 'Wrong amount', buildAmount(1000, 'terminal'));
  await payShare(friends[1], 'card', 750);
  expect(await listPaidAmounts()).toEqual([3750, 1750, 1750, 1750]);
});

test("shows a seated player the price, who has paid, and nothing else of the booker's record", async ({
  scenario,
}) => {
  const { id, desk, booker, friends, payShare, setDirectPayment } =
    await createSharedBooking(scenario);
  const [viewer] = friends;
  await desk.setProductQuantity(id, (await desk.createProduct()).id, 2);
  await payShare(viewer, 'credit');
  await payShare(friends[1], 'terminal');
  await setDirectPayment(friends[2]);
  await payByCard(scenario, booker, id, 5500);

  const order = await viewer.getOrder(id);
  expect(order).toMatchObject({
    totalTetri: 7000,
    paidTetri: 7000,
    dueTetri: 0,
    payment: null,
    transfers: [{ method: 'credit' }],
  });
  expect(order.shares).toMatchObject(Array(4).fill({ paidTetri: 1750, isPaidDirectly: false }));
  for (const text of ['Racket', 'terminal', ':9000', ':5500', booker.phone])
    expect(JSON.stringify(order)).not.toContain(text);
  await expect(viewer.openCheckout(id, 7000)).rejects.toThrow('not_found');

  const stranger = await scenario.createPlayer();
  await expect(stranger.getOrder(id)).rejects.toThrow('not_found');
  expect((await sendSharePayment(stranger, id)).status).toBe(404);
});

test("lists a share as unpaid, and names it once in the match's reminder", async ({
  scenario,
  clock,
}) => {
  const { id, booker, friends, match, payShare, setDirectPayment } =
    await createSharedBooking(scenario);
  await payShare(friends[0]);
  await setDirectPayment(friends[1]);
  clock.setTime(buildTbilisiTime(FRIDAY, '15:00'));
  await scenario.runJobs();
  clock.setTime(buildTbilisiTime(FRIDAY, '16:00'));
  await scenario.runJobs();
  expect(
    await Promise.all(
      [booker, ...friends].map((player) =>
        listUnpaidShares(scenario.db, player.id, clock.getTime()),
      ),
    ),
  ).toMatchObject([[], [], [], [{ orderId: id, matchId: match.id, amountTetri: 1750 }]]);
  expect(await Promise.all(friends.map(describeLatestNotification))).toEqual([
    ['reminders.match'],
    ['reminders.match'],
    ['reminders.match', 'Your share of the court is unpaid: 17.50 ₾'],
  ]);
});
