import { randomUUID } from 'node:crypto';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { insertBookings } from '../../src/features/bookings/insertBookings.ts';
import { buildSale, createCreditCustomer } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking } from '../support/orders.ts';
import {
  bookLessonPaidAtDesk,
  bookLessonPaidToCoach,
  createSettlementScenario,
  recordSettlement,
} from '../support/payouts.ts';
import { createReceptionDesk, listLines } from '../support/shifts.ts';
import {
  buildSlot,
  buildTbilisiTime,
  FRIDAY,
  START_TIME,
  TODAY,
  TOMORROW,
} from '../support/slots.ts';

test("lists the desk's money with its actors, without card payments and credit spending", async ({
  scenario,
}) => {
  const { club, desk, player, customerId } = await createCreditCustomer(scenario, 10_000);
  const reception = await createReceptionDesk(scenario, club);
  await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '20:00' }));
  const { id } = await desk.createBooking({ customerId });
  await reception.recordPayment(id, buildAmount(1000, 'credit'));
  await reception.recordPayment(id, buildAmount(2000, 'terminal'));
  const { transfers } = await reception.recordPayment(id, buildAmount(4000));
  await reception.reverseTransfer(id, transfers[2].id, 'Wrong amount', buildAmount(3000));
  await desk.cancelBooking(id);
  await reception.recordReturn(id, buildAmount(500));
  await reception.sellProducts(buildSale((await desk.createProduct()).id, 2));
  const otherClub = await createUnpaidBooking(scenario);
  await otherClub.desk.recordPayment(otherClub.id, buildAmount(7000));

  const shift = await reception.getShift();
  expect(listLines(shift)).toEqual([
    ['payment', 10_000],
    ['payment', 2000],
    ['payment', 4000],
    ['reversal', -4000],
    ['payment', 3000],
    ['return', -500],
    ['payment', 2000],
  ]);
  expect(shift).toMatchObject({
    expectedCashTetri: 14_500,
    methodTotals: [
      { method: 'cash', receivedTetri: 19_000, returnedTetri: 4500, transferCount: 6 },
      { method: 'terminal', receivedTetri: 2000, returnedTetri: 0, transferCount: 1 },
    ],
  });
  expect(shift.items[0]).toMatchObject({ detail: 'Racket rental × 2', order: { kind: 'sale' } });
  expect(shift.items[3]).toMatchObject({
    actorName: 'Salome',
    detail: 'Wrong amount',
    occurredAt: START_TIME,
    order: { id, customerName: 'Nino', courtNames: ['Court 1'] },
  });
  expect(shift.items.at(-1)).toMatchObject({
    actorName: 'Maia',
    order: { kind: 'credit_purchase' },
  });
  expect(await desk.getShift({ limit: 2, cursor: '2' })).toEqual({
    ...shift,
    items: shift.items.slice(2, 4),
    nextCursor: '4',
  });
});

test("counts a lesson's whole payment and a settlement's net cash, but no cash that a coach holds", async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, desk, coach } = resources;
  await bookLessonPaidToCoach(resources);
  await bookLessonPaidAtDesk(resources);
  await recordSettlement(desk, coach, { expectedBalanceTetri: 3000 });

  const shift = await desk.getShift();
  expect(listLines(shift)).toEqual([
    ['payment', 13_000],
    ['settlement', -3000],
  ]);
  expect(shift.expectedCashTetri).toBe(10_000);
  expect(shift.items[0]).toMatchObject({ order: null, coach: { displayName: 'Levan A.' } });

  await desk.closeShift();
  const path = '/clubs/:clubId/coach-balances/:coachId';
  const { items } = await desk.sendClubRequest(`GET ${path}`, { params: { coachId: coach.id } });
  const reverseSettlement = (client) =>
    client.sendClubRequest(`PUT ${path}/settlements/:transferId/reversal`, {
      params: { coachId: coach.id, transferId: items[0].reversibleTransferId },
      body: { reason: 'Not paid' },
    });
  expect(await reverseSettlement(await createReceptionDesk(scenario, club))).toMatchObject({
    code: 'reversal_needs_manager',
  });
  await reverseSettlement(desk);
  expect(listLines(await desk.getShift())).toEqual([['reversal', 3000]]);
});

test('omits an imported payment and its correction, but not its return', async ({
  server,
  scenario,
}) => {
  const { club, desk, manager, player } = await createFrontDesk(scenario);
  const [id, paymentId] = [randomUUID(), randomUUID()];
  const payment = { kind: 'payment', payee: 'club', receivedBy: 'club', isImported: true };
  const draft = {
    ...createTimeSpan(new Date(buildTbilisiTime(FRIDAY, '18:00')), 60),
    id,
    courtId: club.courts[0].id,
    customer: { id: await scenario.linkCustomer(club, player), userId: player.id },
    priceTetri: 7000,
    entries: [{ ...payment, ...buildAmount(7000), paymentId, transferId: paymentId }],
  };
  await runTransaction(server.context, (transaction) =>
    insertBookings(transaction, club, { source: 'import', createdBy: manager.id }, [draft]),
  );

  await desk.reverseTransfer(id, paymentId, 'Wrong amount', buildAmount(5000));
  await desk.cancelBooking(id);
  await desk.recordReturn(id, buildAmount(5000));
  expect(listLines(await desk.getShift())).toEqual([['return', -5000]]);
});

test('stores the count, hands over the drawer and the note, and never changes afterwards', async ({
  scenario,
  clock,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  const reception = await createReceptionDesk(scenario, club);
  const [payment] = (await reception.recordPayment(id, buildAmount(7000))).transfers;
  clock.advanceMinutes(60);
  const count = { countedCashTetri: 11_500, remainingCashTetri: 2000, note: '5 short' };
  const closeOnce = () =>
    reception.closeShift({ ...count, openingCashTetri: 5000 }, { 'idempotency-key': 'key' });
  const closing = await closeOnce();
  const closedAt = buildTbilisiTime(TODAY, '11:00');
  expect(closing).toMatchObject({
    ...count,
    expectedCashTetri: 12_000,
    closerName: 'Salome',
    closedAt,
  });
  expect(await closeOnce()).toEqual(closing);
  expect(await reception.getShift()).toMatchObject({
    shiftNumber: 2,
    openedAt: closedAt,
    expectedCashTetri: 2000,
    previousClosing: { note: '5 short', closerName: 'Salome' },
    items: [],
  });
  const closedShift = await desk.getClosedShift(closing.id);
  expect(listLines(closedShift)).toEqual([['payment', 7000]]);

  expect((await reception.getOrder(id)).transfers).toMatchObject([{ isReversible: false }]);
  expect((await reception.reverseTransfer(id, payment.id)).code).toBe('reversal_needs_manager');
  expect((await desk.getOrder(id)).transfers).toMatchObject([{ isReversible: true }]);
  await desk.reverseTransfer(id, payment.id);
  await desk.cancelBooking(id);
  expect(listLines(await desk.getShift())).toEqual([['reversal', -7000]]);
  expect(await desk.getClosedShift(closing.id)).toEqual(closedShift);
  expect((await desk.sendClubRequest('GET /clubs/:clubId/shifts')).items).toEqual([closing]);
  await expect(scenario.db.updateTable('shifts').set({ note: '' }).execute()).rejects.toThrow(
    'append-only',
  );
});

test('refuses a closing whose expected cash or shift has changed, or whose amounts are impossible', async ({
  scenario,
}) => {
  const { desk, id } = await createUnpaidBooking(scenario);
  const expected = { shiftNumber: 1, expectedCashTetri: 0 };
  await desk.recordPayment(id, buildAmount(1000));
  expect(await desk.closeShift({ expected })).toMatchObject({
    code: 'value_changed',
    currentValues: { expectedCashTetri: 1000 },
  });
  await desk.closeShift();
  expect((await desk.closeShift({ expected })).currentValues).toEqual({ shiftNumber: 2 });
  for (const field of ['remainingCashTetri', 'openingCashTetri'])
    expect((await desk.closeShift({ [field]: 100 })).issues).toMatchObject([{ field }]);
});

test('begins anew at 06:00 until the first closing, and never afterwards', async ({
  scenario,
  clock,
}) => {
  const { desk, id } = await createUnpaidBooking(scenario);
  await desk.recordPayment(id, buildAmount(1000));
  await desk.updateBooking(id, { priceTetri: 6900 });
  clock.advanceMinutes(20 * 60 - 1);
  expect(await desk.getShift()).toMatchObject({ expectedCashTetri: 1000, reductionCount: 1 });

  clock.advanceMinutes(1);
  await desk.recordPayment(id, buildAmount(200));
  const firstShift = { openedAt: buildTbilisiTime(TOMORROW, '06:00'), expectedCashTetri: 200 };
  expect(await desk.getShift()).toMatchObject({ ...firstShift, reductionCount: 0 });
  expect(await desk.closeShift()).toMatchObject(firstShift);

  await desk.recordPayment(id, buildAmount(30));
  clock.advanceMinutes(48 * 60);
  expect((await desk.getShift()).expectedCashTetri).toBe(30);
});
