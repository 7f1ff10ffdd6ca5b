import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';

test('previews a rain closure, then cancels, refunds and notifies once', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id } = await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '16:30' }));
  const adjacentBooking = await desk.createBooking({ startTime: '22:00' });

  const preview = await desk.previewCourtBlock(club.courts.map((court) => court.id));
  expect(preview.cancellations).toMatchObject([
    { entry: { id, status: 'confirmed' }, courtName: 'Court 1' },
  ]);

  const courtBlock = await desk.createCourtBlock({}, { 'idempotency-key': 'a' });
  expect((await desk.createCourtBlock({}, { 'idempotency-key': 'a' })).id).toBe(courtBlock.id);
  await scenario.runJobs();
  expect(await player.getBooking(id)).toMatchObject({
    cancellationReason: 'club',
    payment: { status: 'refunded' },
  });
  expect(await player.listNotifications()).toMatchObject([
    { body: expect.stringContaining('goes back to your card') },
  ]);
  expect((await desk.getBooking(adjacentBooking.id)).status).toBe('confirmed');
  expect((await player.sendRequest('POST /bookings', { body: buildSlot(club) })).error.code).toBe(
    'slot_taken',
  );
});

test('lists the customers to call, including every typed number with or without an account', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 6 });
  const players = [
    await scenario.createPlayer({ displayName: 'Push' }),
    await scenario.createPlayer({ displayName: 'Telegram', telegramId: '1' }),
    await scenario.createPlayer({
      displayName: 'Muted',
      telegramId: '2',
      mutedCategories: ['bookings'],
    }),
    await scenario.createPlayer({ displayName: 'Web only' }),
  ];
  await players[0].callApi('PUT /me/push-token', {
    body: { token: 'ExponentPushToken[a]', platform: 'ios' },
  });
  for (const [courtIndex, player] of players.entries())
    await player.bookCourt(buildSlot(club, { courtIndex }));
  await desk.createBooking({
    courtIndex: 4,
    customerName: 'Typed, account',
    customerPhone: (await scenario.createPlayer({ telegramId: '3' })).phone,
  });
  await desk.createBooking({
    courtIndex: 5,
    customerName: 'Typed, no account',
    customerPhone: '555123456',
  });

  const courtBlock = await desk.createCourtBlock();
  await scenario.runJobs();
  const { cancellations } = await desk.getCourtBlock(courtBlock.id);
  expect(
    Object.fromEntries(
      cancellations.map(({ entry, needsCall }) => [entry.customerName, needsCall]),
    ),
  ).toEqual({
    Push: false,
    Telegram: false,
    Muted: true,
    'Web only': true,
    'Typed, account': true,
    'Typed, no account': true,
  });
});

test('skips time that is being played or already blocked', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ date: TODAY, startTime: '09:30' });
  await desk.createCourtBlock({
    date: TODAY,
    startTime: '12:00',
    endTime: '13:00',
    reason: 'Repair',
  });
  const { cancellations } = await desk.createCourtBlock({
    date: TODAY,
    startTime: '10:00',
    endTime: '15:00',
  });
  expect(cancellations).toEqual([]);
  expect(await desk.describeCourt(TODAY, club.courts[0])).toEqual([
    'booking 09:30-10:30',
    'Rain 10:30-12:00',
    'Repair 12:00-13:00',
    'Rain 13:00-15:00',
  ]);
});

test('refunds a payment that arrives after a court block cancelled its hold', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const hold = await player.bookCourt(buildSlot(club), 'card');
  await desk.removeCourtBlock((await desk.createCourtBlock()).id);
  await scenario.finalizePayment(hold.payment.id);
  expect(await player.getBooking(hold.id)).toMatchObject({
    status: 'cancelled',
    payment: { status: 'refunded' },
  });
});

test('shows a court block of several weeks as one entry per court and day', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  await desk.createCourtBlock({ date: TODAY, endsAt: buildTbilisiTime('2027-04-01', '12:00') });
  const { entries, rows } = await desk.getDay(FRIDAY);
  expect(entries.map(({ kind }) => kind)).toEqual(['block', 'block']);
  expect(rows).toHaveLength(36);
  const { courts } = await scenario.anonymous.callApi('GET /clubs/:clubId/availability', {
    params: { clubId: club.id },
    query: { date: FRIDAY },
  });
  expect(courts.flatMap(({ slots }) => slots)).toEqual([]);
});

test('removes a court block on one court or on all, and keeps its elapsed time', async ({
  scenario,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { id } = await desk.createCourtBlock({ date: TODAY, startTime: '10:00' });
  const describeCourts = () =>
    Promise.all(club.courts.map((court) => desk.describeCourt(TODAY, court)));

  clock.advanceMinutes(70);
  await desk.removeCourtBlock(id, { courtId: club.courts[0].id });
  expect(await describeCourts()).toEqual([['Rain 10:00-11:00'], ['Rain 10:00-22:00']]);
  clock.advanceMinutes(30);
  await desk.removeCourtBlock(id);
  await desk.removeCourtBlock(id);
  expect(await describeCourts()).toEqual([['Rain 10:00-11:00'], ['Rain 10:00-11:30']]);
});

test.for([{ endTime: '17:00' }, { endTime: '16:00' }, { endsAt: '2099-01-01T00:00:00Z' }])(
  'refuses the span of a court block from 17:00 with %j',
  async (options, { scenario }) => {
    const { desk } = await createFrontDesk(scenario);
    expect(await desk.createCourtBlock(options)).toMatchObject({
      code: 'block_span_invalid',
      field: 'endsAt',
    });
  },
);
