import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';

const CASH_PAYMENT = { amountTetri: 2000, method: 'cash' };

test("describes only the confirmed later weeks of a booking's series", async ({ scenario }) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  await desk.createBooking({ weekCount: 4 });
  const [fourthWeek, thirdWeek, secondWeek] = await desk.listOrders();
  await desk.recordPayment(fourthWeek.id, CASH_PAYMENT);
  await desk.cancelBooking(thirdWeek.id, {});

  const { error } = await manager.sendRequest(
    'POST /clubs/:clubId/bookings/:bookingId/cancellation',
    {
      params: { clubId: club.id, bookingId: secondWeek.id },
      body: { scope: 'following' },
      headers: { 'confirmed-effects': 'dry-run' },
    },
  );
  expect(error.effects).toMatchObject([
    { params: { startsAt: secondWeek.startsAt }, outcome: { returns: [] } },
    { params: { startsAt: fourthWeek.startsAt }, outcome: { returns: [CASH_PAYMENT] } },
  ]);
});

test('lists what a court block would return, and afterwards what the desk has yet to', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  await desk.recordPayment((await desk.createBooking({ startTime: '19:00' })).id, CASH_PAYMENT);

  const preview = await desk.sendClubRequest('GET /clubs/:clubId/court-block-preview', {
    query: {
      courtIds: club.courts[0].id,
      startDate: FRIDAY,
      startMinute: 1020,
      endDate: FRIDAY,
      endMinute: 1320,
    },
  });
  expect(preview.cancellations).toMatchObject([
    { returns: [{ amountTetri: 7000, method: 'card' }] },
    { returns: [CASH_PAYMENT] },
  ]);
  expect((await desk.createCourtBlock()).cancellations).toMatchObject([
    { returns: [] },
    { returns: [CASH_PAYMENT] },
  ]);
});
