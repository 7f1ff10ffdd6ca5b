import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import {
  buildTournament,
  createTournament,
  listNotificationTitles,
} from '../support/tournaments.ts';

const NEW_START = buildTbilisiTime(FRIDAY, '21:00');
const FIRST_ROUND = { params: { roundNumber: 1 } };

test('keeps a concurrent change of the time and fee, and refuses an edit that rests on them', async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario);
  const { startsAt, courts } = await tournament.getDetails();
  await tournament.callApi('PATCH', { body: { startsAt: NEW_START, entryFeeTetri: 4000 } });

  expect(
    await tournament.callApi('PATCH', { body: { title: 'Cup', expected: { title: '' } } }),
  ).toMatchObject({
    title: 'Cup',
    startsAt: NEW_START,
    entryFeeTetri: 4000,
  });
  const expected = {
    startsAt,
    entryFeeTetri: 0,
    durationMinutes: 120,
    courtIds: courts.map(({ id }) => id),
  };
  const { error } = await tournament.sendRequest('PATCH', {
    body: { entryFeeTetri: 3000, expected },
  });
  expect(error.code).toBe('value_changed');
  expect(error.currentValues).toEqual({
    startsAt: new Date(NEW_START).toISOString(),
    entryFeeTetri: 4000,
  });
});

test.for([
  [{ entryFeeTetri: 4000 }, 'has a new entry fee', '18:00–20:00. Americano. Entry fee: 40'],
  [{ format: 'mexicano' }, 'has a new format', '18:00–20:00. Mexicano. Entry fee: 0'],
  [{ durationMinutes: 90 }, 'has a new time', '18:00–19:30. Americano'],
  [
    { startsAt: NEW_START, entryFeeTetri: 500 },
    'has changed',
    '21:00–23:00. Americano. Entry fee: 5',
  ],
] as const)(
  'sends an entry and the waitlist one notification of %j',
  async ([body, title, terms], { scenario }) => {
    const players = await scenario.createPlayers(2);
    const tournament = await createTournament(scenario, { players: [players[0]], guestCount: 7 });
    await tournament.callApi('POST /entries', { user: players[1] });
    await tournament.callApi('PATCH', { body: { title: 'Cup' } });
    await tournament.callApi('PATCH', { body });
    for (const player of players) {
      expect(await player.listNotifications()).toMatchObject([
        {
          title: `Your tournament ${title}`,
          body: expect.stringContaining(`Padel, 5 March, ${terms}`),
        },
      ]);
    }
  },
);

test.for([
  [false, { ownBookingKept: { courtName: 'Court 1', dueTetri: 14_000 } }, 'confirmed'],
  [true, { bookingOrderCancelled: { startsAt: buildTbilisiTime(FRIDAY, '18:00') } }, 'cancelled'],
])(
  'lists the booking that a move unlinks, with cancelsUnusedBookings %s',
  async ([cancelsUnusedBookings, expectedEffects, expectedStatus], { scenario }) => {
    const [club, organiser] = [await scenario.createClub(), await scenario.createPlayer()];
    const booking = await organiser.bookCourt(buildSlot(club, { durationMinutes: 120 }));
    const tournament = await createTournament(scenario, { club, organiser });
    const body = { startsAt: NEW_START, cancelsUnusedBookings };

    expect(await tournament.previewEffects('PATCH', { body })).toMatchObject({
      ...expectedEffects,
      tournamentRepriced: { previousPriceTetri: 14_000, priceTetri: 28_000 },
    });
    await tournament.callApi('PATCH', { body });
    expect((await organiser.getBooking(booking.id)).status).toBe(expectedStatus);
    expect((await tournament.getDetails()).status).toBe('open');
  },
);

test('asks before creating a tournament whose players do not fit on its courts', async ({
  scenario,
}) => {
  const [club, organiser] = [
    await scenario.createClub({ courtCount: 1 }),
    await scenario.createPlayer(),
  ];
  const { error } = await organiser.sendRequest('POST /tournaments', {
    body: buildTournament(club, { maxPlayers: 16 }),
    headers: { 'confirmed-effects': 'none' },
  });
  expect(error.effects).toEqual([
    { type: 'playersSitOut', params: { byeCount: 12, maxPlayers: 16, courtCount: 1 } },
  ]);
});

test('warns of an early start with 8 of 12 players, and releases the third court on request', async ({
  scenario,
}) => {
  const club = await scenario.createClub({ courtCount: 3 });
  const tournament = await createTournament(scenario, {
    club,
    format: 'king_of_hill',
    maxPlayers: 12,
    guestCount: 8,
  });
  const release = { ...FIRST_ROUND, body: { releasesUnusedCourts: true } };

  expect(await tournament.previewEffects('PUT /rounds/:roundNumber', FIRST_ROUND)).toEqual({
    tournamentStartsEarly: { startsAt: buildTbilisiTime(FRIDAY, '18:00') },
    tournamentStartsUnfilled: { entryCount: 8, maxPlayers: 12 },
    unusedCourtsKept: { courtNames: 'Court 3' },
  });
  expect(await tournament.previewEffects('PUT /rounds/:roundNumber', release)).toMatchObject({
    unusedCourtsReleased: { courtNames: 'Court 3' },
    courtPriceReduced: { reductionTetri: 14_000 },
  });
  await tournament.callApi('PUT /rounds/:roundNumber', release);
  expect(await tournament.callApi('PUT /rounds/:roundNumber', release)).toMatchObject({
    status: 'running',
    courtDueTetri: 28_000,
  });
  const player = await scenario.createPlayer();
  expect((await player.bookCourt(buildSlot(club, { courtIndex: 2 }))).status).toBe('confirmed');
});

test('starts a full tournament on time without a warning', async ({ scenario, clock }) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  clock.setTime(buildTbilisiTime(FRIDAY, '17:45'));
  expect(await tournament.previewEffects('PUT /rounds/:roundNumber', FIRST_ROUND)).toEqual({});
});

test('lists the paid fees and the promotion that an edit, a removal or a cancellation affects', async ({
  scenario,
  clock,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 9, entryFeeTetri: 3500 });
  const params = { entryId: (await tournament.getDetails()).entries[0].id };
  await tournament.callApi('PATCH /entries/:entryId', { params, body: { hasPaid: true } });
  const entryFeeNotReturned = { name: 'Guest 1', entryFeeTetri: 3500 };

  expect(await tournament.previewEffects('PATCH', { body: { entryFeeTetri: 4000 } })).toEqual({
    entryFeeChanged: { paidCount: 1 },
  });
  expect(await tournament.previewEffects('DELETE /entries/:entryId', { params })).toEqual({
    entryFeeNotReturned,
    entryPromoted: { name: 'Guest 9' },
  });
  clock.setTime(buildTbilisiTime(FRIDAY, '18:00'));
  expect(await tournament.previewEffects('POST /cancellation')).toMatchObject({
    entryFeeNotReturned,
    tournamentCancelled: { entryCount: 8 },
    startedCourtsKept: { dueTetri: 28_000 },
  });
});

test('notifies everyone when an unstarted tournament cancels itself', async ({
  scenario,
  clock,
}) => {
  const player = await scenario.createPlayer();
  const { organiser } = await createTournament(scenario, { players: [player] });
  clock.setTime(buildTbilisiTime('2027-03-06', '20:00'));
  await scenario.runJobs();
  for (const user of [organiser, player])
    expect(await listNotificationTitles(user)).toEqual(['Your tournament closed without results']);
});

test.for(['PUT /admin/users/:userId/suspension', 'DELETE /admin/users/:userId'])(
  "%s cancels an organiser's tournament without attributing it to them, and keeps played results",
  async (routeKey, { scenario }) => {
    const [organiser, player] = await scenario.createPlayers(2);
    await createTournament(scenario, { organiser, players: [player] });
    const playedTournament = await createTournament(scenario, { organiser, guestCount: 8 });
    await playedTournament.startRound(1);
    await playedTournament.scoreRemainingGames();

    const admin = await scenario.createPlayer({ isAdmin: true });
    await admin.callApi(routeKey, { params: { userId: organiser.id } });
    expect(await player.listNotifications()).toMatchObject([
      { title: 'Your tournament is cancelled', body: expect.stringContaining('no longer active') },
    ]);
    expect((await playedTournament.getDetails(player)).status).toBe('finished');
  },
);

test('notifies the organiser once of a player who joins and leaves repeatedly', async ({
  scenario,
}) => {
  const user = await scenario.createPlayer({ displayName: 'Nino' });
  const tournament = await createTournament(scenario);
  for (let joinCount = 0; joinCount < 3; joinCount += 1) {
    const { entries } = await tournament.callApi('POST /entries', { user });
    await tournament.callApi('DELETE /entries/:entryId', {
      user,
      params: { entryId: entries[0].id },
    });
  }
  expect(await listNotificationTitles(tournament.organiser)).toEqual(['Nino left your tournament']);
});
