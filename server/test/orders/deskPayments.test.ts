import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot } from '../support/slots.ts';

async function sumDeskPayments({ db }) {
  const rows = await db.selectFrom('deskPayments').select('amountTetri').execute();
  return rows.reduce((total, { amountTetri }) => total + amountTetri, 0);
}

test('takes a payment in parts, and counts the booking as unpaid only while something is due', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await player.bookCourt(buildSlot(club));
  const getDebtorId = async () =>
    (await scenario.db.selectFrom('reservations').select('debtorId').executeTakeFirst()).debtorId;

  const firstPart = [id, { amountTetri: 2000, method: 'cash' }, { 'idempotency-key': 'a' }];
  await desk.recordPayment(...firstPart);
  expect(await desk.recordPayment(...firstPart)).toMatchObject({
    deskPaidTetri: 2000,
    dueTetri: 5000,
  });
  expect(await getDebtorId()).toBe(player.id);
  expect(await desk.recordPayment(id, { amountTetri: 5001, method: 'terminal' })).toMatchObject({
    code: 'desk_payment_exceeds_due',
    maxTetri: 5000,
  });

  await desk.recordPayment(id, { amountTetri: 5000, method: 'terminal' });
  expect((await player.getBooking(id)).dueTetri).toBe(0);
  expect(await getDebtorId()).toBeNull();

  const corrected = await desk.recordPayment(id, {
    amountTetri: 500,
    method: 'cash',
    isReturn: true,
  });
  expect(corrected.history.slice(1)).toMatchObject([
    { action: 'paid', params: { amountTetri: 2000, method: 'cash' } },
    { action: 'paid', params: { amountTetri: 5000, method: 'terminal' } },
    { action: 'paymentReturned', params: { amountTetri: 500 } },
  ]);
  expect([corrected.deskPaidTetri, await sumDeskPayments(scenario)]).toEqual([6500, 6500]);
  expect(await getDebtorId()).toBe(player.id);
});

test('shows what to hand back after a cancellation, and returns no more than that', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking();
  const payment = { amountTetri: 3000, method: 'transfer' };
  await desk.recordPayment(id, payment);
  expect(await desk.cancelBooking(id)).toMatchObject({ dueTetri: 0, overpaidTetri: 3000 });
  expect((await desk.recordPayment(id, payment)).code).toBe('booking_not_confirmed');
  expect((await desk.recordPayment(id, { ...payment, isReturn: true })).overpaidTetri).toBe(0);
  expect((await desk.recordPayment(id, { ...payment, isReturn: true })).code).toBe(
    'desk_return_exceeds_paid',
  );
});

test('records one payment when two colleagues mark a booking paid at once', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const desks = [desk, createDeskClient(club, await scenario.createManager(club))];
  const { id } = await desk.createBooking();

  const lock = await scenario.acquireRowLock('bookings', id);
  const requests = desks.map(({ recordPayment }) =>
    recordPayment(id, { amountTetri: 7000, method: 'cash' }),
  );
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).flatMap(({ code }) => code ?? [])).toEqual([
    'desk_payment_exceeds_due',
  ]);
  expect(await sumDeskPayments(scenario)).toBe(7000);
});
