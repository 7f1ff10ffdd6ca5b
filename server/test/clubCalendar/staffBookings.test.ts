import { expect } from 'vitest';
import { toJsonb } from '../../src/database/expressions.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY, TODAY } from '../support/slots.ts';

const listStarts = async (player) =>
  (await player.callApi('GET /bookings')).items.map(({ startsAt }) => startsAt);

test('books any multiple of 30 minutes at the list price or an override', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  expect(
    await desk.createBooking({ startTime: '16:30', durationMinutes: 150, note: 'Rackets' }),
  ).toMatchObject({
    status: 'confirmed',
    priceTetri: 16_500,
    dueTetri: 16_500,
    note: 'Rackets',
    history: [{ action: 'bookedByStaff', actor: { displayName: 'Maia' } }],
  });
  expect(
    await desk.createBooking({ date: TODAY, startTime: '09:30', priceTetri: 0 }),
  ).toMatchObject({ priceTetri: 0 });
  expect(await desk.createBooking({ startTime: '07:00', priceTetri: 3000 })).toMatchObject({
    priceTetri: 3000,
  });
  expect(await desk.createBooking()).toMatchObject({ code: 'slot_taken' });
  expect((await player.sendRequest('POST /bookings', { body: buildSlot(club) })).error.code).toBe(
    'slot_taken',
  );
});

test.for([
  [{ startTime: '07:00' }, 'priceTetri'],
  [{ startTime: '18:10' }, 'startsAt'],
  [{ durationMinutes: 45 }, 'durationMinutes'],
  [{ durationMinutes: 1470 }, 'durationMinutes'],
  [{ customerName: ' ' }, 'customerName'],
  [{ customerPhone: '123' }, 'customerPhone'],
  [{ weekCount: 53 }, 'weekCount'],
  [{ skippedDates: [FRIDAY] }, 'skippedDates'],
])('refuses %j and names %s', async ([options, expectedField], { scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const { status, field, issues } = await desk.createBooking(options);
  expect(status).toBeLessThan(500);
  expect(field ?? issues[0].field).toBe(expectedField);
});

test('takes no booking or court block at an external club', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario, { kind: 'external' });
  expect((await desk.createBooking({ priceTetri: 100 })).code).toBe(
    'external_club_has_no_calendar',
  );
  expect((await desk.createCourtBlock()).code).toBe('external_club_has_no_calendar');
});

test('shows a booking in the account that claims it, and staff only what they typed', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { maxUnpaidBookings: 1 });
  const booking = await desk.createBooking({ customerPhone: player.phone.slice(4) });
  expect(booking).toMatchObject({
    customerName: 'Walk-in',
    customerPhone: player.phone,
  });
  await player.answerLinkRequest(booking.customerId);
  await desk.createBooking({ startTime: '20:00', customerPhone: player.phone });
  expect(await player.listNotifications()).toMatchObject([
    { title: 'The club booked a court for you' },
    { type: 'bookings.linkRequested' },
  ]);
  expect((await player.bookCourt(buildSlot(club, { courtIndex: 1 }))).status).toBe('confirmed');

  await player.cancelBooking(booking.id);
  const cancelledBooking = await desk.getBooking(booking.id);
  expect(cancelledBooking.history.at(-1)).toMatchObject({
    action: 'cancelledByCustomer',
    actor: null,
  });
  expect(JSON.stringify(cancelledBooking)).not.toMatch(new RegExp(`Nino|${player.id}`));
});

test('names the taken week of a series of 10 first, then creates 9 or none', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await desk.createBooking({ date: '2027-03-26', startTime: '18:30' });
  await scenario.linkCustomer(club, player);
  const series = { weekCount: 10, customerPhone: player.phone };

  const { occurrences } = await desk.sendClubRequest('GET /clubs/:clubId/booking-quote', {
    query: {
      courtId: club.courts[0].id,
      date: FRIDAY,
      startMinute: 1080,
      durationMinutes: 60,
      weekCount: 10,
    },
  });
  expect(occurrences.filter(({ conflict }) => conflict)).toMatchObject([
    { date: '2027-03-26', conflict: 'taken' },
  ]);
  const refusal = await desk.createBooking(series);
  expect(refusal).toMatchObject({ code: 'series_conflict', conflictDates: ['2027-03-26'] });
  expect(await listStarts(player)).toEqual([]);

  const request = [{ ...series, skippedDates: refusal.conflictDates }, { 'idempotency-key': 'a' }];
  const first = await desk.createBooking(...request);
  expect((await desk.createBooking(...request)).id).toBe(first.id);
  expect(await listStarts(player)).toHaveLength(9);
  expect(await player.listNotifications()).toHaveLength(1);
});

test('treats a closed date of a series as a conflict, even with a price override', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  await scenario.db
    .insertInto('hoursOverrides')
    .values({ clubId: club.id, date: '2027-03-12', intervals: toJsonb([]) })
    .execute();
  expect((await desk.createBooking({ weekCount: 3, priceTetri: 5000 })).conflictDates).toEqual([
    '2027-03-12',
  ]);
});

test('keeps the wall time of a series across a change of UTC offset', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario, { timeZone: 'Europe/Berlin' });
  await scenario.linkCustomer(club, player);
  await desk.createBooking({
    startsAt: '2027-03-27T00:30:00+01:00',
    weekCount: 2,
    customerPhone: player.phone,
  });
  expect(await listStarts(player)).toEqual([
    '2027-03-27T00:30:00+01:00',
    '2027-04-03T00:30:00+02:00',
  ]);
});

test('cancels one occurrence, or all the following with one message', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await scenario.linkCustomer(club, player);
  await desk.createBooking({ weekCount: 6, customerPhone: player.phone });
  const { items: weeks } = await player.callApi('GET /bookings');

  await desk.cancelBooking(weeks[1].id);
  await desk.cancelBooking(weeks[3].id, { scope: 'following' });
  await desk.cancelBooking(weeks[3].id, { scope: 'following' });
  expect(await listStarts(player)).toEqual([weeks[0].startsAt, weeks[2].startsAt]);
  expect((await player.listNotifications()).map(({ title }) => title)).toEqual([
    'The club cancelled your weekly booking',
    'The club cancelled your booking',
    'The club booked a weekly court for you',
  ]);
});

test('refunds a card payment when staff cancel after the deadline', async ({ scenario, clock }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await bookCourtByCard(scenario, player, buildSlot(club, { date: TODAY }));
  clock.advanceMinutes(60);
  await desk.cancelBooking(id);
  await scenario.runJobs();
  expect(await desk.getBooking(id)).toMatchObject({
    status: 'cancelled',
    payment: { status: 'refunded' },
    history: [
      { action: 'bookedInApp', actor: null },
      {
        action: 'cancelledByClub',
        actor: { displayName: 'Maia' },
        createdAt: `${TODAY}T11:00:00+04:00`,
      },
    ],
  });
});
