import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

test('moves an 18:00-19:30 booking to 18:30, logs it and notifies the player once', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id, startsAt: from } = await player.bookCourt(buildSlot(club, { durationMinutes: 90 }));
  const startsAt = buildTbilisiTime(FRIDAY, '18:30');

  await desk.updateBooking(id, { startsAt });
  expect(await desk.updateBooking(id, { startsAt })).toMatchObject({
    startsAt,
    durationMinutes: 90,
    history: [
      { action: 'bookedInApp' },
      { action: 'moved', actor: { displayName: 'Maia' }, params: { from, to: startsAt } },
    ],
  });
  expect(await player.listNotifications()).toMatchObject([
    { title: 'The club moved your booking', body: expect.stringContaining('18:30–20:00') },
  ]);
  expect((await desk.createBooking({ durationMinutes: 30 })).status).toBe('confirmed');
  expect((await desk.createBooking({ startTime: '19:30' })).code).toBe('slot_taken');
});

test("increments the calendar file's SEQUENCE with each move and the cancellation", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id: bookingId } = await player.bookCourt(buildSlot(club));
  const sequences = [];
  for (const changeBooking of [
    () => desk.updateBooking(bookingId, { note: 'Rackets' }),
    () => desk.updateBooking(bookingId, { startsAt: buildTbilisiTime(FRIDAY, '20:00') }),
    () => desk.updateBooking(bookingId, { courtId: club.courts[1].id }),
    () => desk.cancelBooking(bookingId),
  ]) {
    await changeBooking();
    const file = await player.callApi('GET /bookings/:bookingId/calendar-event', {
      params: { bookingId },
    });
    sequences.push(Number(/SEQUENCE:(\d+)/.exec(file)[1]));
  }
  expect(sequences).toEqual([0, 1, 2, 3]);
});

test('keeps the price and the unpaid count, and never shortens free cancellation', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { maxUnpaidBookings: 1 });
  const { id, freeCancellationUntil } = await player.bookCourt(buildSlot(club));
  await desk.updateBooking(id, {
    courtId: club.courts[1].id,
    startsAt: buildTbilisiTime(FRIDAY, '10:00'),
  });
  expect(await player.getBooking(id)).toMatchObject({
    court: { name: 'Court 2' },
    priceTetri: 7000,
    freeCancellationUntil,
  });
  await desk.updateBooking(id, { startsAt: buildTbilisiTime('2027-03-06', '10:00') });
  expect((await player.getBooking(id)).freeCancellationUntil).toBe(
    buildTbilisiTime(FRIDAY, '10:00'),
  );
  expect((await player.sendRequest('POST /bookings', { body: buildSlot(club) })).error.code).toBe(
    'unpaid_limit_reached',
  );
});

test('charges the extension of a card booking at the club, and shortens it below its card payment', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '16:00' }));
  await desk.updateBooking(id, { durationMinutes: 90 });
  expect(await player.getBooking(id)).toMatchObject({
    priceTetri: 8500,
    dueTetri: 3500,
    payment: { status: 'paid', amountTetri: 5000 },
  });
  await desk.recordPayment(id, { amountTetri: 3500, method: 'cash' });
  expect(await desk.updateBooking(id, { durationMinutes: 30 })).toMatchObject({
    priceTetri: 2500,
    overpaidTetri: 6000,
  });
  expect((await desk.updateBooking(id, { priceTetri: 4000 })).overpaidTetri).toBe(4500);
});

test('leaves a booking unchanged when its move is refused', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario, {
    courts: [{}, { sport: 'tennis' }, {}],
  });
  await scenario.db
    .updateTable('courts')
    .set({ isArchived: true })
    .where('id', '=', club.courts[2].id)
    .execute();
  const { id } = await player.bookCourt(buildSlot(club));
  await desk.createBooking({ startTime: '19:00' });
  const expectedDay = await desk.getDay(FRIDAY);

  for (const [update, expectedCode] of [
    [{ durationMinutes: 90 }, 'slot_taken'],
    [{ courtId: club.courts[1].id }, 'booking_sport_mismatch'],
    [{ courtId: club.courts[2].id }, 'booking_court_archived'],
    [{ startsAt: buildTbilisiTime(TODAY, '08:00') }, 'slot_started'],
    [
      { startsAt: buildTbilisiTime(FRIDAY, '05:00'), durationMinutes: 90 },
      'booking_price_required',
    ],
    [{ startsAt: buildTbilisiTime(FRIDAY, '12:15') }, 'validation_failed'],
    [{ customerPhone: '555123456' }, 'validation_failed'],
  ]) {
    expect((await desk.updateBooking(id, update)).code).toBe(expectedCode);
  }
  expect(await desk.getDay(FRIDAY)).toEqual(expectedDay);
  expect(await player.listNotifications()).toEqual([]);
});

test('moves neither a held nor a cancelled booking', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await player.bookCourt(buildSlot(club), 'card');
  expect((await desk.updateBooking(id, { durationMinutes: 90 })).code).toBe(
    'booking_not_confirmed',
  );
  await desk.cancelBooking(id);
  expect((await desk.updateBooking(id, { durationMinutes: 90 })).code).toBe(
    'booking_not_confirmed',
  );
});

test('edits the typed customer without copying the name or number into the history', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking();
  const editedBooking = await desk.updateBooking(id, {
    customerName: 'Dato',
    customerPhone: '555 12 34 56',
  });
  expect(editedBooking).toMatchObject({ customerName: 'Dato', customerPhone: '+995555123456' });
  expect(editedBooking.history.at(-1)).toEqual(
    expect.objectContaining({ action: 'detailsEdited', params: {} }),
  );
  expect(await desk.updateBooking(id, { customerPhone: null })).toMatchObject({
    customerName: 'Dato',
    customerPhone: null,
  });
});

test('sends no reminder for a cancelled booking, and one for the new time of a moved one', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const movedBooking = await player.bookCourt(buildSlot(club, { date: TOMORROW }));
  const cancelledBooking = await player.bookCourt(
    buildSlot(club, { date: TOMORROW, courtIndex: 1 }),
  );
  await desk.updateBooking(movedBooking.id, { startsAt: buildTbilisiTime(TOMORROW, '21:00') });
  await desk.cancelBooking(cancelledBooking.id);

  async function listRemindersAt(time) {
    clock.setTime(buildTbilisiTime(TOMORROW, time));
    await scenario.runJobs();
    return (await player.listNotifications())
      .map(({ title }) => title)
      .filter((title) => title.startsWith('You play'));
  }
  expect(await listRemindersAt('16:01')).toEqual([]);
  expect(await listRemindersAt('19:01')).toEqual(['You play at 21:00']);
  expect(await listRemindersAt('19:30')).toEqual(['You play at 21:00']);
});

test('gives a slot to exactly one of two concurrent moves and a booking', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const secondDesk = createDeskClient(club, await scenario.createManager(club));
  const first = await desk.createBooking({ startTime: '10:00' });
  const second = await desk.createBooking({ courtIndex: 1 });
  const slot = buildSlot(club);

  const lock = await scenario.acquireRowLock('courts', slot.courtId);
  const requests = [
    desk.updateBooking(first.id, slot),
    secondDesk.updateBooking(second.id, slot),
    player.sendRequest('POST /bookings', { body: slot }).then(({ body }) => body),
  ];
  await lock.waitForBlockedTransactions(3);
  await lock.releaseLock();
  expect((await Promise.all(requests)).flatMap(({ code }) => code ?? [])).toEqual([
    'slot_taken',
    'slot_taken',
  ]);
});
