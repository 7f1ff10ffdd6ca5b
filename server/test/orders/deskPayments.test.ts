import { expect } from 'vitest';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import {
  buildAmount,
  createUnpaidBooking,
  listTransfers,
  payByCard,
  tryBookCourt,
} from '../support/orders.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test('takes a payment in parts, and counts the booking as unpaid only while something is due', async ({
  scenario,
}) => {
  const { club, desk, player, id } = await createUnpaidBooking(scenario, { maxUnpaidBookings: 1 });
  const otherSlot = { startTime: '10:00' };

  const firstPart = [id, buildAmount(2000), { 'idempotency-key': 'a' }];
  await desk.recordPayment(...firstPart);
  expect(await desk.recordPayment(...firstPart)).toMatchObject({ paidTetri: 2000, dueTetri: 5000 });
  expect(await tryBookCourt(player, club, otherSlot)).toBe('unpaid_limit_reached');
  expect(await desk.recordPayment(id, buildAmount(5001, 'terminal'))).toMatchObject({
    code: 'desk_payment_exceeds_due',
    maxTetri: 5000,
  });

  const { transfers } = await desk.recordPayment(id, buildAmount(5000, 'terminal'));
  expect((await player.getBooking(id)).dueTetri).toBe(0);
  await player.cancelBooking((await player.bookCourt(buildSlot(club, otherSlot))).id);

  await desk.reverseTransfer(id, transfers[0].id);
  expect(await desk.getBooking(id)).toMatchObject({
    deskPaidTetri: 5000,
    dueTetri: 2000,
    history: [
      { action: 'bookedInApp' },
      { action: 'paid', params: buildAmount(2000) },
      { action: 'paid', params: buildAmount(5000, 'terminal') },
      { action: 'paymentReturned', params: buildAmount(2000) },
    ],
  });
  expect(await tryBookCourt(player, club, otherSlot)).toBe('unpaid_limit_reached');
});

test("takes a tournament's price in parts, and counts it as unpaid only while something is due", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { maxUnpaidBookings: 1 });
  const tournament = await createTournament(scenario, { club, organiser: player });
  const { id } = tournament;
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(28_000);

  await desk.recordPayment(id, buildAmount(8000));
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(20_000);
  expect((await tournament.getDetails()).courtDueTetri).toBe(20_000);
  expect(await tryBookCourt(player, club, { startTime: '08:00' })).toBe('unpaid_limit_reached');

  await desk.recordPayment(id, buildAmount(20_000, 'terminal'));
  await tournament.callApi('PATCH', { body: { startsAt: buildTbilisiTime(FRIDAY, '12:00') } });
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toMatchObject([
    { id, dueTetri: -8000, pendingReturns: [buildAmount(8000, 'terminal')] },
  ]);
  expect(await tryBookCourt(player, club, { startTime: '08:00' })).toBeUndefined();
});

test("counts the organiser's unpaid bookings in what their tournament has to pay", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await player.bookCourt(buildSlot(club, { durationMinutes: 120 }));
  await player.bookCourt(buildSlot(club, { courtIndex: 1, durationMinutes: 120 }));
  const tournament = await createTournament(scenario, { club, organiser: player });
  expect(await tournament.getDetails()).toMatchObject({
    courtPriceTetri: 0,
    courtDueTetri: 28_000,
  });

  await desk.recordPayment(id, buildAmount(14_000));
  expect((await tournament.getDetails()).courtDueTetri).toBe(14_000);
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(14_000);
});

test('lists what to return for each kind of cancelled order, and returns no more than that', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const orders = [
    await createTournament(scenario, { club }),
    await desk.createBooking({ startTime: '12:00' }),
    await bookLesson(player, coach.buildLesson()),
  ];
  const payment = buildAmount(3000, 'transfer');
  for (const { id } of orders) await desk.recordPayment(id, payment);
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toEqual([]);

  await desk.createCourtBlock({ startTime: '08:00' });
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toMatchObject(
    orders.map(({ id }) => ({ id, dueTetri: -3000, pendingReturns: [payment] })),
  );
  for (const { id } of orders) {
    expect((await desk.recordPayment(id, payment)).code).toBe('desk_payment_exceeds_due');
    expect((await desk.recordReturn(id, buildAmount(3000))).code).toBe(
      'return_exceeds_overpayment',
    );
    expect((await desk.recordReturn(id, payment)).dueTetri).toBe(0);
    expect((await desk.recordReturn(id, payment)).code).toBe('return_exceeds_overpayment');
  }
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toEqual([]);
});

test('lists an order as unpaid from its end until it is paid', async ({ scenario, clock }) => {
  const { desk, id, endsAt } = await createUnpaidBooking(scenario);
  await desk.recordPayment(id, buildAmount(3000));
  expect(await desk.listOrders({ balanceStatus: 'unpaid' })).toEqual([]);
  clock.setTime(endsAt);
  expect(await desk.listOrders({ balanceStatus: 'unpaid' })).toMatchObject([
    { id, dueTetri: 4000 },
  ]);
  expect(await desk.searchCustomers()).toMatchObject([{ unpaidTetri: 4000, overpaidTetri: 0 }]);
  await desk.recordPayment(id, buildAmount(4000));
  expect(await desk.listOrders({ balanceStatus: 'unpaid' })).toEqual([]);
});

test('reverses a desk entry once, but neither a card payment nor a payment that was partly returned', async ({
  scenario,
}) => {
  const { desk, player, id } = await createUnpaidBooking(scenario);
  const [payment] = (await desk.recordPayment(id, buildAmount(3000))).transfers;
  const cardPaymentId = await payByCard(scenario, player, id, 4000);
  await desk.cancelBooking(id);
  const deskReturn = (await desk.recordReturn(id, buildAmount(1000))).transfers.at(-1);
  expect((await desk.reverseTransfer(id, cardPaymentId)).code).toBe('not_found');
  expect((await desk.reverseTransfer(id, payment.id)).code).toBe('transfer_not_reversible');

  for (const transfer of [deskReturn, deskReturn, payment, payment])
    await desk.reverseTransfer(id, transfer.id, 'Typo');
  const order = await desk.getOrder(id);
  expect(listTransfers(order)).toEqual([
    ['payment', 'cash', 3000],
    ['payment', 'card', 4000],
    ['return', 'card', -4000],
    ['return', 'cash', -1000],
    ['reversal', 'cash', 1000],
    ['reversal', 'cash', -3000],
  ]);
  const reversal = order.transfers.at(-1);
  expect(reversal).toMatchObject({ reason: 'Typo', actor: { displayName: 'Maia' } });
  expect((await desk.reverseTransfer(id, reversal.id)).code).toBe('transfer_not_reversible');
});

test("keeps each payee's part of a replaced payment, and replaces no return", async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const { id } = await bookLesson(player, coach.buildLesson());
  const replaceLatestTransfer = async (replacement) =>
    desk.reverseTransfer(id, (await desk.getOrder(id)).transfers.at(-1).id, 'Typo', replacement);
  await desk.recordPayment(id, buildAmount(1300));
  expect((await replaceLatestTransfer(buildAmount(13_000))).dueTetri).toBe(0);

  await desk.createCourtBlock({ startTime: '08:00' });
  const payment = buildAmount(13_000, 'transfer');
  expect((await replaceLatestTransfer(payment)).pendingReturns).toMatchObject([payment]);
  expect((await coach.callApi('GET /me/coach/club-balances')).items).toMatchObject([
    { balanceTetri: 8000 },
  ]);

  await desk.recordReturn(id, payment);
  expect((await replaceLatestTransfer(payment)).code).toBe('validation_failed');
  expect((await desk.getOrder(id)).dueTetri).toBe(0);
});

test('names the courts of each kind of order, also after its cancellation', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  await createTournament(scenario, { club });
  await desk.createBooking({ startTime: '12:00', courtIndex: 1 });
  await bookLesson(player, coach.buildLesson());
  await desk.createCourtBlock({ startTime: '08:00' });
  expect(await desk.listOrders()).toMatchObject([
    { kind: 'tournament', courtNames: ['Court 1', 'Court 2'] },
    { kind: 'booking', courtNames: ['Court 2'] },
    { kind: 'lesson', courtNames: ['Court 1'] },
  ]);
});

test('finds a numberless customer by name after a late cancellation kept their payment', async ({
  scenario,
  clock,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id, customerId, startsAt } = await desk.createBooking();
  await desk.recordPayment(id, buildAmount(7000));
  clock.setTime(startsAt);
  await desk.cancelBooking(id, { isCustomerRequest: true });
  expect(await desk.searchCustomers()).toEqual([]);
  expect(await desk.searchCustomers({ text: 'Walk' })).toMatchObject([{ id: customerId }]);
});

test('records one payment, and then one return, when two staff members enter them at once', async ({
  scenario,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  const desks = [desk, createDeskClient(club, await scenario.createReceptionist(club))];
  async function raceDesks(methodName) {
    const lock = await scenario.acquireRowLock('orders', id);
    const requests = desks.map((client) => client[methodName](id, buildAmount(7000)));
    await lock.waitForBlockedTransactions(2);
    await lock.releaseLock();
    return (await Promise.all(requests)).flatMap(({ code }) => code ?? []);
  }

  expect(await raceDesks('recordPayment')).toEqual(['desk_payment_exceeds_due']);
  await desk.cancelBooking(id);
  expect(await raceDesks('recordReturn')).toEqual(['return_exceeds_overpayment']);
  expect(listTransfers(await desk.getOrder(id))).toEqual([
    ['payment', 'cash', 7000],
    ['return', 'cash', -7000],
  ]);
});
