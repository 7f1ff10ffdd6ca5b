// The routes that external scripts rely on. Requests use plain `fetch` and only the required
// fields, so a renamed route or a new required field fails here even if the contract agrees with it.
import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildTbilisiTime, START_TIME } from '../support/slots.ts';
import {
  buildBookingRequest,
  callRoute,
  createPlayers,
  findSlot,
  getReferenceClub,
  registerDemoServerHooks,
  sendRequest,
  setClock,
  signIn,
} from './outlineClient.ts';

const ANY_STRING = expect.any(String);
const MATCH_RULES = {
  matchType: 'competitive',
  minRatingMilli: 2000,
  maxRatingMilli: 4000,
  isVerifiedOnly: false,
};

// The tests share one seeded database, so each reserves courts on its own date.
registerDemoServerHooks();

test('serves the health check, the API description, the dev page and the demo accounts', async () => {
  await callRoute('GET /health');
  expect(await callRoute('GET /openapi.json')).toHaveProperty('paths');
  expect(await callRoute('GET /dev')).toContain('<html');
  for (const role of ['player', 'coach', 'manager', 'admin']) {
    const account = await signIn({ role });
    expect(await account.callRoute('GET /me')).toMatchObject({
      id: account.id,
      displayName: ANY_STRING,
      phone: ANY_STRING,
      cityId: ANY_STRING,
      ratings: [
        { sport: 'padel', ratingMilli: expect.any(Number), isVerified: expect.any(Boolean) },
      ],
    });
  }
});

test('accepts a timestamp with microseconds', async () => {
  expect(await callRoute('PUT /dev/clock', { now: '2027-03-01T10:00:00.123456+04:00' })).toEqual({
    now: '2027-03-01T06:00:00.123Z',
  });
});

test('signs in by phone, books, and frees the slot by deleting the account', async () => {
  const date = '2027-03-03';
  const phone = '+995555987654';
  await callRoute('POST /auth/phone-codes', { phone });
  const { code } = await callRoute(`GET /dev/codes/${phone}`);
  expect(await callRoute(`GET /dev/codes/${encodeURIComponent(phone)}`)).toEqual({ code });
  const user = await signIn({ phone, code }, 'POST /auth/phone-sessions');
  expect(await user.callRoute('GET /me')).toMatchObject({ id: user.id, phone, ratings: [] });
  const { courts } = await getReferenceClub(date);
  await user.callRoute('POST /bookings', buildBookingRequest(courts[0], '18:00'));

  await user.callRoute('DELETE /me');

  expect((await sendRequest('GET /me', user)).status).toBe(401);
  expect((await getReferenceClub(date)).courts).toEqual(courts);
});

test('signs in twice to one account with Telegram init data', async () => {
  const fields = [
    ['auth_date', String(Date.parse(START_TIME) / 1000)],
    ['user', JSON.stringify({ id: 4242, first_name: 'Ann' })],
  ];
  const secretKey = createHmac('sha256', 'WebAppData').update('123456:TEST_TOKEN').digest();
  const hash = createHmac('sha256', secretKey)
    .update(fields.map((field) => field.join('=')).join('\n'))
    .digest('hex');
  const initData = new URLSearchParams([...fields, ['hash', hash]]).toString();

  const first = await signIn({ initData }, 'POST /auth/telegram-sessions');
  const second = await signIn({ initData }, 'POST /auth/telegram-sessions');

  expect(await second.callRoute('GET /me')).toMatchObject({
    id: first.id,
    displayName: 'Ann',
    phone: null,
  });
});

test('books once per idempotency key, refuses a taken slot, then moves and blocks', async () => {
  const date = '2027-03-04';
  const { clubId, courts } = await getReferenceClub(date);
  const [player, otherPlayer] = await createPlayers(2);
  const manager = await signIn({ role: 'manager' });
  const body = buildBookingRequest(courts[0], '18:00');
  const request = { token: player.token, body, headers: { 'idempotency-key': 'booking-1' } };

  const { body: booking } = await sendRequest('POST /bookings', request);
  expect(booking).toMatchObject({ status: 'confirmed', startsAt: body.startsAt, priceTetri: 7000 });
  expect((await sendRequest('POST /bookings', request)).body.id).toBe(booking.id);
  expect(await sendRequest('POST /bookings', { token: otherPlayer.token, body })).toMatchObject({
    status: 409,
    body: { code: 'slot_taken' },
  });
  expect(findSlot((await getReferenceClub(date)).courts[0], '18:00')).toBeUndefined();

  const startsAt = buildTbilisiTime(date, '18:30');
  const moveRoute = `PATCH /clubs/${clubId}/bookings/${booking.id}`;
  await manager.callRoute(moveRoute, { startsAt });
  await manager.callRoute(moveRoute, { courtId: courts[3].id });
  expect(await manager.callRoute(moveRoute, { durationMinutes: 90 })).toMatchObject({
    id: booking.id,
    status: 'confirmed',
    startsAt,
    priceTetri: 10_500,
    payment: null,
  });

  const courtBlock = await manager.callRoute(`POST /clubs/${clubId}/court-blocks`, {
    courtIds: [courts[3].id],
    startsAt,
    endsAt: buildTbilisiTime(date, '22:00'),
    reason: 'Heavy rain',
  });
  expect(courtBlock.id).toEqual(ANY_STRING);
  expect((await player.callRoute(`GET /bookings/${booking.id}`)).status).toBe('cancelled');
  expect(findSlot((await getReferenceClub(date)).courts[3], '21:00')).toBeUndefined();
});

test('keeps the hold of a declined card booking, and refunds a paid one on cancellation', async () => {
  const { courts } = await getReferenceClub('2027-03-05');
  const [player] = await createPlayers(1);
  async function payByCard(status) {
    const body = buildBookingRequest(courts[0], '10:00', 'card');
    const booking = await player.callRoute('POST /bookings', body);
    expect(booking).toMatchObject({
      status: 'held',
      payment: { status: 'pending', checkoutUrl: ANY_STRING },
    });
    await callRoute(`POST /dev/payments/${booking.payment.id}`, { status });
    return player.callRoute(`GET /bookings/${booking.id}`);
  }

  expect(await payByCard('failed')).toMatchObject({
    status: 'held',
    payment: { status: 'failed' },
  });
  const booking = await payByCard('paid');
  expect(booking).toMatchObject({ status: 'confirmed', payment: { status: 'paid' } });
  const path = `/bookings/${booking.id}`;
  expect((await player.callRoute(`POST ${path}/cancellation`)).status).toBe('cancelled');
  await expect
    .poll(() => player.callRoute(`GET ${path}`))
    .toMatchObject({ payment: { status: 'refunded' } });
});

test.for(['club', 'booking'])('rates a match that is created from a %s', async (source) => {
  const date = '2027-03-06';
  const { clubId, courts } = await getReferenceClub(date);
  const players = await createPlayers(4);
  const [organiser] = players;
  const slot = buildBookingRequest(courts[source === 'club' ? 0 : 1], '18:00');
  const venue =
    source === 'club'
      ? { clubId, sport: 'padel', startsAt: slot.startsAt }
      : { bookingId: (await organiser.callRoute('POST /bookings', slot)).id };
  const { id } = await organiser.callRoute('POST /matches', { ...venue, ...MATCH_RULES });
  for (const seatIndex of [1, 2, 3])
    await players[seatIndex].callRoute(`PUT /matches/${id}/seats/${seatIndex}`);

  await setClock(buildTbilisiTime(date, '20:00'));
  await organiser.callRoute(`PUT /matches/${id}/result`, {
    sets: [
      [6, 3],
      [6, 4],
    ],
  });
  await players[2].callRoute(`POST /matches/${id}/result/confirmation`);

  const profiles = await Promise.all(players.map((player) => player.callRoute('GET /me')));
  expect(profiles.map(({ ratings }) => ratings[0].ratingMilli)).toEqual([3180, 3180, 2820, 2820]);
});

test.for([
  ['americano', '2027-03-07'],
  ['mexicano', '2027-03-08'],
  ['king_of_hill', '2027-03-09'],
])('fills a tournament and plays two rounds of %s', async ([format, date]) => {
  const { clubId, courts } = await getReferenceClub(date);
  const players = await createPlayers(9);
  const [organiser, leavingPlayer] = players;
  const { id } = await organiser.callRoute('POST /tournaments', {
    clubId,
    courtIds: [courts[0].id, courts[1].id],
    format,
    startsAt: buildTbilisiTime(date, '18:00'),
    durationMinutes: 120,
    maxPlayers: 8,
    pointsPerGame: 21,
    roundCount: 2,
  });
  const path = `/tournaments/${id}`;
  const getTournament = () => organiser.callRoute(`GET ${path}`);
  for (const player of players) await player.callRoute(`POST ${path}/entries`);
  const { entries, waitlist } = await getTournament();
  expect(waitlist).toMatchObject([{ userId: players[8].id }]);
  const entry = entries.find(({ userId }) => userId === leavingPlayer.id);
  await leavingPlayer.callRoute(`DELETE ${path}/entries/${entry.id}`);

  for (const roundNumber of [1, 2]) {
    await organiser.callRoute(`PUT ${path}/rounds/${roundNumber}`);
    const { games } = await getTournament();
    for (const { id: gameId } of games.filter((game) => game.roundNumber === roundNumber)) {
      const score = { scoreA: 15, scoreB: 6, operationId: `score-${gameId}` };
      await organiser.callRoute(`PUT ${path}/games/${gameId}/score`, score);
    }
  }

  const { games, standings } = await getTournament();
  expect(games).toHaveLength(4);
  expect(standings).toHaveLength(8);
  expect(standings[0].rank).toBe(1);
  for (const { entryId, points } of standings) {
    const countGames = (team) => games.filter((game) => game[team].includes(entryId)).length;
    expect(countGames('teamA') + countGames('teamB')).toBe(2);
    expect(points).toBe(15 * countGames('teamA') + 6 * countGames('teamB'));
  }
});

test('books a lesson by card, and refunds it on cancellation', async () => {
  const [player] = await createPlayers(1);
  const coachPath = `/coaches/${(await signIn({ role: 'coach' })).id}`;
  const lessonTypeId = (await player.callRoute(`GET ${coachPath}`)).lessonTypes[0].id;
  const availability = await player.callRoute(
    `GET ${coachPath}/availability?date=2027-03-10&lessonTypeId=${lessonTypeId}`,
  );
  const { clubId, startsAt, priceTetri } = findSlot(availability, '09:00');

  const { id, status, payment } = await player.callRoute('POST /lessons', {
    lessonTypeId,
    clubId,
    startsAt,
    paymentMethod: 'card',
    expectedPriceTetri: priceTetri,
  });
  expect(status).toBe('held');
  expect(payment).toMatchObject({ status: 'pending', checkoutUrl: ANY_STRING });
  await callRoute(`POST /dev/payments/${payment.id}`, { status: 'paid' });
  const getLesson = () => player.callRoute(`GET /lessons/${id}`);
  expect(await getLesson()).toMatchObject({ status: 'confirmed', payment: { status: 'paid' } });

  expect((await player.callRoute(`POST /lessons/${id}/cancellation`)).status).toBe('cancelled');
  await expect.poll(getLesson).toMatchObject({ payment: { status: 'refunded' } });
});

test('schedules a class, in which a player takes a spot by card', async () => {
  const [player] = await createPlayers(1);
  const coach = await signIn({ role: 'coach' });
  const { id: classId } = await coach.callRoute('POST /classes', {
    clubId: (await player.callRoute(`GET /coaches/${coach.id}`)).clubs[0].id,
    sport: 'padel',
    title: 'Volleys',
    startsAt: '2027-03-10T15:00:00+04:00',
    durationMinutes: 90,
    minStudents: 2,
    maxStudents: 4,
    priceTetri: 4000,
  });

  const { id, payment } = await player.callRoute(`POST /classes/${classId}/enrollments`, {
    paymentMethod: 'card',
    expectedPriceTetri: 4000,
  });
  await callRoute(`POST /dev/payments/${payment.id}`, { status: 'paid' });
  expect(await player.callRoute(`GET /orders/${id}`)).toMatchObject({
    totalTetri: 4000,
    dueTetri: 0,
  });
});

test("takes an order's price at the desk and by card, returns it, and edits its customer", async () => {
  const { clubId, courts } = await getReferenceClub('2027-03-11');
  const [player] = await createPlayers(1);
  const manager = await signIn({ role: 'manager' });
  const { id } = await player.callRoute('POST /bookings', buildBookingRequest(courts[0], '18:00'));
  const clubPath = `/clubs/${clubId}`;

  expect(
    await manager.callRoute(`POST ${clubPath}/orders/${id}/desk-payments`, {
      amountTetri: 2000,
      method: 'cash',
    }),
  ).toMatchObject({ totalTetri: 7000, paidTetri: 2000, dueTetri: 5000 });
  const { payment } = await player.callRoute(`POST /orders/${id}/payments`, {
    method: 'card',
    scope: 'all',
    expectedAmountTetri: 5000,
  });
  expect(payment).toMatchObject({ status: 'pending', checkoutUrl: ANY_STRING });
  await callRoute(`POST /dev/payments/${payment.id}`, { status: 'paid' });
  await player.callRoute(`POST /bookings/${id}/cancellation`);

  expect(await player.callRoute(`GET /orders/${id}`)).toMatchObject({
    totalTetri: 0,
    paidTetri: 2000,
    dueTetri: -2000,
    refunds: [{ userId: player.id, amountTetri: 5000 }],
  });
  const { items } = await manager.callRoute(`GET ${clubPath}/orders?balanceStatus=overpaid`);
  expect(items).toContainEqual(expect.objectContaining({ id, dueTetri: -2000 }));
  const { customerId } = await manager.callRoute(`GET ${clubPath}/bookings/${id}`);
  const change = { isTrusted: true, isBanned: true };
  await manager.callRoute(`PATCH ${clubPath}/customers/${customerId}`, change);
  expect(await manager.callRoute(`GET ${clubPath}/customers/${customerId}`)).toMatchObject(change);
});
