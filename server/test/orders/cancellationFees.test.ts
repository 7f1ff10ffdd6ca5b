import { expect } from 'vitest';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import {
  buildAmount,
  createUnpaidBooking,
  LATE_TIME,
  listCharges,
  listTransfers,
  payByCard,
} from '../support/orders.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const CHARGING_CLUB = { chargesLateCancellations: true };

test.for([
  ['its player', ({ player, id }) => player.cancelBooking(id)],
  ['staff, with its series', ({ desk, id }) => desk.cancelBooking(id, { scope: 'following' })],
  ['a block', ({ desk }) => desk.createCourtBlock()],
])(
  'shows both sides the desk payment to return for a booking cancelled by %s',
  async ([, cancelBooking], { scenario }) => {
    const { club, desk, player } = await createFrontDesk(scenario);
    const customerId = await scenario.linkCustomer(club, player);
    const { id } = await desk.createBooking({ customerId, weekCount: 2 });
    await desk.recordPayment(id, buildAmount(7000));
    await cancelBooking({ desk, player, id });

    const expected = {
      id,
      totalTetri: 0,
      dueTetri: -7000,
      pendingReturns: [{ ...buildAmount(7000), receivedBy: 'club' }],
    };
    expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toMatchObject([expected]);
    expect(await player.getOrder(id)).toMatchObject(expected);
    expect(await player.getBooking(id)).toMatchObject({ dueTetri: 0, overpaidTetri: 7000 });
  },
);

test('keeps what was paid by any method after the deadline, and shows both sides the same lines', async ({
  scenario,
  clock,
  payments,
}) => {
  const { club, desk, player, id: transferOrderId } = await createUnpaidBooking(scenario);
  await desk.recordPayment(transferOrderId, buildAmount(7000, 'transfer'));
  const { id: cardOrderId } = await bookCourtByCard(
    scenario,
    player,
    buildSlot(club, { courtIndex: 1 }),
  );
  clock.setTime(LATE_TIME);

  for (const id of [transferOrderId, cardOrderId]) {
    await player.cancelBooking(id);
    const order = await player.getOrder(id);
    expect(order).toMatchObject({
      feeTetri: 7000,
      paidTetri: 7000,
      dueTetri: 0,
      pendingReturns: [],
    });
    expect(listCharges(order)).toEqual([
      ['court', 7000],
      ['reversal', -7000],
      ['cancellation_fee', 7000],
    ]);
    expect(await desk.getOrder(id)).toMatchObject({
      charges: order.charges,
      transfers: order.transfers.map(({ actor, ...transfer }) => transfer),
    });
  }
  await scenario.runJobs();
  expect(payments.listRefunds()).toEqual([]);
});

test('states the fee first, and cancels nothing if a payment has changed it', async ({
  scenario,
  clock,
}) => {
  const { desk, player, id } = await createUnpaidBooking(scenario);
  clock.setTime(LATE_TIME);
  await desk.recordPayment(id, buildAmount(3000));
  expect((await player.getOrder(id)).cancellationOutcomes).toMatchObject({
    free: { feeTetri: 0, dueTetri: 0, returns: [buildAmount(3000)] },
    late: { feeTetri: 3000, dueTetri: 0, returns: [] },
  });
  const sendCancellation = (expectedFeeTetri) =>
    player.sendRequest('POST /bookings/:bookingId/cancellation', {
      params: { bookingId: id },
      body: { expectedFeeTetri },
    });

  expect((await sendCancellation(0)).error).toMatchObject({
    code: 'cancellation_fee_changed',
    feeTetri: 3000,
  });
  expect((await sendCancellation(3000)).body).toMatchObject({
    status: 'cancelled',
    dueTetri: 0,
    overpaidTetri: 0,
  });
});

test('charges the whole price only if the setting was on at booking', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player, id: earlierId } = await createUnpaidBooking(scenario);
  const setCharging = (chargesLateCancellations) =>
    desk.sendClubRequest('PATCH /clubs/:clubId/settings', { body: { chargesLateCancellations } });
  await setCharging(true);
  const { id } = await player.bookCourt(buildSlot(club, { courtIndex: 1 }));
  await desk.recordPayment(id, buildAmount(3000));
  clock.setTime(LATE_TIME);
  await player.cancelBooking(earlierId);
  await setCharging(false);
  await player.cancelBooking(id);

  expect(await desk.listOrders({ balanceStatus: 'unpaid' })).toMatchObject([
    { id, feeTetri: 7000, dueTetri: 4000 },
  ]);
  await payByCard(scenario, player, id, 4000);
  expect(await player.getOrder(id)).toMatchObject({
    status: 'cancelled',
    dueTetri: 0,
    refunds: [],
  });
});

test.for([
  [false, { feeTetri: 0, dueTetri: -3000 }, 'bookings.cancelledByClub'],
  [true, { feeTetri: 7000, dueTetri: 4000 }, 'bookings.cancelledOnRequestWithFee'],
])(
  'a late cancellation by staff with isCustomerRequest %s leaves %j',
  async ([isCustomerRequest, expected, expectedType], { scenario, clock }) => {
    const { desk, player, id } = await createUnpaidBooking(scenario, CHARGING_CLUB);
    await desk.recordPayment(id, buildAmount(3000));
    clock.setTime(LATE_TIME);
    await desk.cancelBooking(id, { isCustomerRequest });
    expect(await player.getOrder(id)).toMatchObject(expected);
    expect(await listNotificationTypes(player)).toEqual([expectedType]);
  },
);

test('charges only the late week of a series that the customer cancels', async ({
  scenario,
  clock,
}) => {
  const { desk } = await createFrontDesk(scenario, CHARGING_CLUB);
  const { id } = await desk.createBooking({ weekCount: 3 });
  clock.setTime(LATE_TIME);
  await desk.cancelBooking(id, {
    scope: 'following',
    isCustomerRequest: true,
    expectedFeeTetri: 7000,
  });
  expect((await desk.listOrders()).map(({ dueTetri }) => dueTetri)).toEqual([0, 0, 7000]);
});

test('keeps at most the price of an overpaid booking, and refunds the rest on a waiver', async ({
  scenario,
  clock,
  payments,
}) => {
  const { desk, player, id } = await createUnpaidBooking(scenario);
  const paymentId = await payByCard(scenario, player, id, 7000);
  await desk.updateBooking(id, { priceTetri: 5000 });
  clock.setTime(LATE_TIME);
  await player.cancelBooking(id);
  await scenario.runJobs();
  expect(payments.listRefunds()).toEqual([{ paymentId, amountTetri: 2000 }]);
  expect(await player.getOrder(id)).toMatchObject({ feeTetri: 5000, payment: { status: 'paid' } });

  await desk.waiveFee(id);
  await desk.waiveFee(id);
  await scenario.runJobs();
  expect(payments.listRefunds().map(({ amountTetri }) => amountTetri)).toEqual([2000, 5000]);
  expect(await player.getOrder(id)).toMatchObject({
    feeTetri: 0,
    paidTetri: 0,
    payment: { status: 'refunded' },
  });
  expect(await listNotificationTypes(player)).toEqual([
    'bookings.feeWaivedWithRefund',
    'bookings.changedByClub',
  ]);
});

test.for([
  [false, { feeTetri: 2000, dueTetri: 0 }],
  [true, { feeTetri: 7000, dueTetri: 5000 }],
])(
  'a reversal after a late cancellation with chargesLateCancellations %s leaves %j',
  async ([chargesLateCancellations, expected], { scenario, clock }) => {
    const { desk, player, id } = await createUnpaidBooking(scenario, { chargesLateCancellations });
    const { transfers } = await desk.recordPayment(id, buildAmount(3000));
    await desk.recordPayment(id, buildAmount(2000, 'terminal'));
    clock.setTime(LATE_TIME);
    await player.cancelBooking(id);
    expect(await desk.reverseTransfer(id, transfers[0].id)).toMatchObject(expected);
  },
);

test.for([
  ['a late cancellation', (desk, id) => desk.cancelBooking(id, { isCustomerRequest: true })],
  ['a no-show', (desk, id) => desk.setNoShow(id, { isNoShow: true })],
])(
  'the fee of %s is the replacement of a reversed payment',
  async ([, chargeFee], { scenario, clock }) => {
    const { desk, id, startsAt } = await createUnpaidBooking(scenario);
    const [payment] = (await desk.recordPayment(id, buildAmount(7000))).transfers;
    clock.setTime(startsAt);
    await chargeFee(desk, id);
    const replacePayment = (transfer, amountTetri) =>
      desk.reverseTransfer(id, transfer.id, 'Typo', buildAmount(amountTetri, 'terminal'));

    expect(await replacePayment(payment, 7001)).toMatchObject({
      code: 'desk_payment_exceeds_due',
      maxTetri: 7000,
    });
    const order = await replacePayment(payment, 7000);
    expect(order).toMatchObject({ feeTetri: 7000, dueTetri: 0 });
    expect(listTransfers(order)).toEqual([
      ['payment', 'cash', 7000],
      ['reversal', 'cash', -7000],
      ['payment', 'terminal', 7000],
    ]);
    expect((await replacePayment(payment, 7000)).code).toBe('transfer_already_reversed');
    expect(await replacePayment(order.transfers.at(-1), 5000)).toMatchObject({
      feeTetri: 5000,
      dueTetri: 0,
    });
  },
);

test.for([
  [false, [0, 0, -1000, 0, 6000]],
  [true, [4000, 2000, -1000, 6000, 6000]],
])(
  'a no-show with chargesLateCancellations %s is marked, repriced and unmarked',
  async ([chargesLateCancellations, expectedAmounts], { scenario, clock }) => {
    const { desk, id, endsAt } = await createUnpaidBooking(scenario, { chargesLateCancellations });
    await desk.recordPayment(id, buildAmount(3000));
    clock.setTime(endsAt);
    const bookings = [await desk.setNoShow(id, { isNoShow: true })];
    expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(expectedAmounts[0]);
    for (const priceTetri of [5000, 2000, 9000])
      bookings.push(await desk.updateBooking(id, { priceTetri }));
    bookings.push(await desk.setNoShow(id, { isNoShow: false }));

    expect(bookings.map(({ dueTetri, overpaidTetri }) => dueTetri - overpaidTetri)).toEqual(
      expectedAmounts,
    );
    expect(await desk.getOrder(id)).toMatchObject({
      feeTetri: 0,
      totalTetri: 9000,
      dueTetri: 6000,
    });
  },
);

test("keeps a no-show's waiver when it is repriced, and charges the price once it moves into the future", async ({
  scenario,
  clock,
}) => {
  const { desk, id, endsAt } = await createUnpaidBooking(scenario, CHARGING_CLUB);
  clock.setTime(endsAt);
  await desk.setNoShow(id, { isNoShow: true });
  await desk.waiveFee(id);
  expect((await desk.updateBooking(id, { durationMinutes: 30 })).dueTetri).toBe(0);
  expect(
    await desk.updateBooking(id, { startsAt: buildTbilisiTime(FRIDAY, '22:00') }),
  ).toMatchObject({ isNoShow: false, dueTetri: 3500 });
});

test('books nothing under a late fee that the player was not shown', async ({ scenario }) => {
  const club = await scenario.createClub({ chargesLateCancellations: true });
  const player = await scenario.createPlayer();
  const sendBooking = (isLateFeeExpected) =>
    player.sendRequest('POST /bookings', { body: { ...buildSlot(club), isLateFeeExpected } });

  expect((await sendBooking(false)).error.code).toBe('cancellation_terms_changed');
  expect((await sendBooking(true)).status).toBe(201);
});
