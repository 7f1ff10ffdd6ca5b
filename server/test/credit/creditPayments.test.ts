import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { spendOwnCredit } from '../../src/features/orders/creditPayments.ts';
import { lockOrder } from '../../src/features/orders/orderRows.ts';
import { bookLesson, cancelLesson, createCoach } from '../support/coaches.ts';
import { buildSale, createCreditCustomer, getRevenue, payFromCredit } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import {
  buildAmount,
  LATE_TIME,
  listTransfers,
  payByCard,
  tryBookCourt,
} from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot } from '../support/slots.ts';

test('books from credit outside the unpaid limit and the revenue, and books nothing without enough', async ({
  scenario,
}) => {
  const { club, desk, player, getCredit } = await createCreditCustomer(scenario, 10_000, {
    maxUnpaidBookings: 1,
  });
  await player.bookCourt(buildSlot(club, { startTime: '10:00' }));
  const { courtId, startsAt } = buildSlot(club);
  const quote = await player.callApi('GET /courts/:courtId/quote', {
    params: { courtId },
    query: { startsAt },
  });
  expect(quote.creditTetri).toBe(10_000);
  expect(quote.options[0].refusals).toMatchObject({
    cash: { code: 'unpaid_limit_reached' },
    credit: null,
  });
  const booking = await player.bookCourt(buildSlot(club), 'credit');
  expect(booking).toMatchObject({
    status: 'confirmed',
    paymentMethod: 'credit',
    dueTetri: 0,
    payment: null,
  });
  expect((await desk.getBooking(booking.id)).deskPaidTetri).toBe(0);
  expect((await getRevenue(desk)).kindAmountsTetri).toMatchObject({
    booking: 0,
    credit_purchase: 10_000,
  });

  const laterSlot = { startTime: '20:00', paymentMethod: 'credit' };
  expect(await tryBookCourt(player, club, laterSlot)).toBe('insufficient_credit');
  expect((await player.callApi('GET /bookings')).items).toHaveLength(2);

  await player.cancelBooking(booking.id);
  expect(await getCredit()).toBe(10_000);
  expect(await tryBookCourt(player, await scenario.createClub(), laterSlot)).toBe(
    'insufficient_credit',
  );
});

test('pays a part from credit, and returns each part its own way when the club cancels', async ({
  scenario,
}) => {
  const { club, desk, player, getCredit } = await createCreditCustomer(scenario, 3000);
  const { id } = await player.bookCourt(buildSlot(club));
  expect(await payFromCredit(player, id, 7000)).toMatchObject({
    code: 'insufficient_credit',
    creditTetri: 3000,
  });
  expect((await payFromCredit(player, id, 2000)).code).toBe('amount_due_changed');
  const request = [player, id, 3000, { 'idempotency-key': 'a' }];
  await payFromCredit(...request);
  expect(await payFromCredit(...request)).toMatchObject({
    dueTetri: 4000,
    ownCreditTetri: 0,
    transfers: [{ isReversible: false }],
  });
  expect((await payFromCredit(player, id, 0)).code).toBe('insufficient_credit');
  await desk.recordPayment(id, buildAmount(1500));
  await payByCard(scenario, player, id, 2500);

  await desk.cancelBooking(id);
  expect(await getCredit()).toBe(3000);
  expect(await player.getOrder(id)).toMatchObject({
    pendingReturns: [buildAmount(1500)],
    refunds: [{ amountTetri: 2500 }],
  });
  const [{ body }] = await player.listNotifications();
  expect(body).toMatch(
    /25\s₾ goes back to your card.\nReturned to your credit: 30\s₾\nTo be returned in person: 15\s₾/,
  );
});

test('keeps credit as a late fee until it is waived', async ({ scenario, clock }) => {
  const { club, desk, player, getCredit } = await createCreditCustomer(scenario);
  const { id } = await player.bookCourt(buildSlot(club), 'credit');
  clock.setTime(LATE_TIME);
  await player.cancelBooking(id);
  expect(await getCredit()).toBe(3000);
  await desk.waiveFee(id);
  expect(await getCredit()).toBe(10_000);
});

test('returns overpaid credit when the booking ends', async ({ scenario, clock }) => {
  const { club, desk, player, getCredit } = await createCreditCustomer(scenario);
  const { id, endsAt } = await player.bookCourt(buildSlot(club), 'credit');
  await desk.updateBooking(id, { priceTetri: 5000 });
  await scenario.runJobs();
  expect(await getCredit()).toBe(3000);
  expect((await desk.recordReturn(id, buildAmount(2000))).code).toBe('return_exceeds_overpayment');

  clock.setTime(endsAt);
  await scenario.runJobs();
  expect(await getCredit()).toBe(5000);
  expect((await player.listNotifications())[0].body).toMatch(/Returned to your credit: 20\s₾/);
});

test('gives back the credit of a mistaken desk payment', async ({ scenario }) => {
  const { desk, customerId, getCredit } = await createCreditCustomer(scenario);
  const { id } = await desk.createBooking({ customerId });
  const { transfers } = await desk.recordPayment(id, buildAmount(7000, 'credit'));
  expect(await getCredit()).toBe(3000);
  expect(
    listTransfers(
      await desk.reverseTransfer(id, transfers[0].id, 'Wrong method', buildAmount(7000)),
    ),
  ).toEqual([
    ['payment', 'credit', 7000],
    ['reversal', 'credit', -7000],
    ['payment', 'cash', 7000],
  ]);
  expect(await getCredit()).toBe(10_000);
});

test('pays a series and a debt from credit, each in full or not at all', async ({
  scenario,
  clock,
}) => {
  const { desk, customerId, getCredit } = await createCreditCustomer(scenario, 15_000);
  const { id: bookingId } = await desk.createBooking({ customerId, weekCount: 3 });
  const paySeries = (amountTetri) =>
    desk.sendClubRequest('POST /clubs/:clubId/bookings/:bookingId/series-payments', {
      params: { bookingId },
      body: buildAmount(amountTetri, 'credit'),
    });
  expect((await paySeries(21_000)).code).toBe('insufficient_credit');
  expect(await getCredit()).toBe(15_000);
  await paySeries(7000);

  clock.setTime((await desk.createBooking({ customerId, startTime: '10:00' })).endsAt);
  expect(
    await desk.sendClubRequest('POST /clubs/:clubId/customers/:customerId/debt-payments', {
      params: { customerId },
      body: { method: 'credit', expectedAmountTetri: 5000 },
    }),
  ).toMatchObject({ unpaidTetri: 0, creditTetri: 3000 });
});

test("pays a lesson's court from credit, but never its coach", async ({ server, scenario }) => {
  const { club, desk, player, getCredit } = await createCreditCustomer(scenario, 50_000);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookLesson(player, coach.buildLesson());
  expect(await desk.recordPayment(lesson.id, buildAmount(13_000, 'credit'))).toMatchObject({
    code: 'credit_exceeds_club_charges',
    maxTetri: 5000,
  });
  expect((await payFromCredit(player, lesson.id, 13_000)).code).toBe('amount_due_changed');
  expect(await payFromCredit(player, lesson.id, 5000)).toMatchObject({
    dueTetri: 8000,
    creditPayableTetri: 0,
  });
  await cancelLesson(player, lesson);
  expect(await getCredit()).toBe(50_000);
});

test('ends a card hold with credit that covers its price, and refunds a later capture', async ({
  scenario,
}) => {
  const { club, player, getCredit } = await createCreditCustomer(scenario, 10_000);
  const { id, payment } = await player.bookCourt(buildSlot(club), 'card');
  expect((await player.getOrder(id)).creditPayableTetri).toBe(7000);
  expect(await payFromCredit(player, id, 7000)).toMatchObject({
    status: 'confirmed',
    payment: { checkoutUrl: null },
  });
  await scenario.finalizePayment(payment.id);
  expect(await player.getOrder(id)).toMatchObject({
    dueTetri: 0,
    refunds: [{ amountTetri: 7000 }],
  });

  const hold = await player.bookCourt(buildSlot(club, { startTime: '20:00' }), 'card');
  expect((await player.getOrder(hold.id)).creditPayableTetri).toBe(0);
  expect((await payFromCredit(player, hold.id, 3000)).code).toBe('order_awaits_card_payment');
  expect(await getCredit()).toBe(3000);
});

test('accepts only the concurrent payments that the credit covers', async ({
  server,
  scenario,
}) => {
  const { club, desk, player, customerId, getCredit } = await createCreditCustomer(
    scenario,
    15_000,
  );
  const createDesk = async () => createDeskClient(club, await scenario.createReceptionist(club));
  const [secondDesk, thirdDesk] = [await createDesk(), await createDesk()];
  const first = await desk.createBooking({ customerId, startTime: '19:00' });
  const second = await desk.createBooking({ customerId, startTime: '20:00' });
  const sale = buildSale((await desk.createProduct()).id, 7, { customerId, method: 'credit' });

  const errorCodes = await raceWithoutDeadlock(
    server,
    await scenario.acquireRowLock('customers', customerId),
    [
      () => tryBookCourt(player, club, { paymentMethod: 'credit' }),
      async () => (await desk.recordPayment(first.id, buildAmount(7000, 'credit'))).code,
      async () => (await secondDesk.recordPayment(second.id, buildAmount(7000, 'credit'))).code,
      async () => (await thirdDesk.sellProducts(sale)).code,
    ],
  );
  expect(errorCodes.filter(Boolean)).toEqual(['insufficient_credit', 'insufficient_credit']);
  expect(await getCredit()).toBe(1000);
});

test('either cancels a purchase or spends its credit, when both run at once', async ({
  server,
  scenario,
}) => {
  const { club, desk, player, customerId, purchase, getCredit } =
    await createCreditCustomer(scenario);
  const errorCodes = await raceWithoutDeadlock(
    server,
    await scenario.acquireRowLock('customers', customerId),
    [
      async () => (await desk.cancelSale(purchase.id)).code,
      () => tryBookCourt(player, club, { paymentMethod: 'credit' }),
    ],
  );
  expect([...errorCodes, await getCredit()]).toBeOneOf([
    [undefined, 'insufficient_credit', 0],
    ['purchased_credit_spent', undefined, 3000],
  ]);
});

test("returns credit to the record that paid for another's booking, even while it is merged", async ({
  server,
  scenario,
}) => {
  const {
    club,
    desk,
    player,
    customerId: duplicateId,
    getCredit,
  } = await createCreditCustomer(scenario);
  const booker = await scenario.createPlayer();
  const { id } = await booker.bookCourt(buildSlot(club));
  await runTransaction(server.context, async (transaction) =>
    spendOwnCredit(transaction, await lockOrder(transaction, id), player.id, 1750),
  );
  const { customerId } = await desk.createBooking({ startTime: '10:00' });

  await raceWithoutDeadlock(server, await scenario.acquireRowLock('customers', duplicateId), [
    () => desk.mergeCustomers(customerId, { duplicateId }),
    () => booker.cancelBooking(id),
  ]);
  expect(await getCredit(customerId)).toBe(10_000);
  expect((await booker.callApi('GET /me/credits')).items).toEqual([]);
});
