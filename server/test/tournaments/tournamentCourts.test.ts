import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import {
  buildTournament,
  createTournament,
  listNotificationTitles,
} from '../support/tournaments.ts';

const listReservations = ({ db }) =>
  db
    .selectFrom('reservations')
    .select(['kind', 'ownerId', 'startsAt'])
    .orderBy('startsAt')
    .execute();
const sendCreation = (user, club, overrides?) =>
  user.sendRequest('POST /tournaments', { body: buildTournament(club, overrides) });

test('books every court at the list price, as one unpaid booking', async ({ scenario }) => {
  const club = await scenario.createClub({ maxUnpaidBookings: 2 });
  const { id, organiser } = await createTournament(scenario, {
    club,
    startTime: '16:00',
    guestCount: 3,
  });
  const desk = createDeskClient(club, await scenario.createManager(club));
  const entry = {
    id,
    courtPriceTetri: 24_000,
    customerPhone: organiser.phone,
    playerCount: 3,
    maxPlayers: 8,
  };
  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([entry, entry]);
  await organiser.bookCourt(buildSlot(club, { startTime: '10:00' }));
  expect((await sendCreation(organiser, club)).error.code).toBe('unpaid_limit_reached');
});

test('gives both courts to one of two requests that list them in opposite orders', async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const [first, second] = await scenario.createPlayers(2);
  const courtIds = club.courts.map(({ id }) => id).sort();

  const lock = await scenario.acquireRowLock('courts', courtIds[0]);
  const requests = [
    sendCreation(first, club, { courtIds }),
    sendCreation(second, club, { courtIds: courtIds.toReversed() }),
  ];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  const responses = await Promise.all(requests);

  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['slot_taken']);
  const ownerId = responses.find(({ error }) => !error).body.id;
  expect(await listReservations(scenario)).toMatchObject([{ ownerId }, { ownerId }]);
});

test.for([
  ['slot_started', { date: '2027-02-28' }],
  ['beyond_booking_horizon', { date: '2027-03-16' }],
  ['slot_not_offered', { startTime: '07:00' }],
  ['slot_not_offered', { startTime: '18:10' }],
  ['price_changed', { expectedPriceTetri: 1 }],
  ['tournament_too_long', { durationMinutes: 270 }],
  ['tournament_needs_more_courts', { format: 'king_of_hill', maxPlayers: 12 }],
  ['validation_failed', { maxPlayers: 10 }],
  ['validation_failed', { roundCount: 1e9 }],
  ['validation_failed', { minRatingMilli: 4000, maxRatingMilli: 3000 }],
])('answers %s to %j and books nothing', async ([expectedCode, overrides], { scenario }) => {
  const { error } = await sendCreation(
    await scenario.createPlayer(),
    await scenario.createClub(),
    overrides,
  );
  expect(error.code).toBe(expectedCode);
  expect(await listReservations(scenario)).toEqual([]);
});

test('refuses repeated courts, mixed sports, and the courts of another club', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const club = await scenario.createClub({ courts: [{ sport: 'padel' }, { sport: 'tennis' }] });
  const [padelId, tennisId] = club.courts.map(({ id }) => id);
  const foreignId = (await scenario.createClub()).courts[0].id;
  for (const courtIds of [
    [padelId, padelId],
    [padelId, tennisId],
    [padelId, foreignId],
  ]) {
    const { error } = await sendCreation(player, club, { courtIds });
    expect(error.field ?? error.issues[0].field).toBe('courtIds');
  }
});

test("limits a player's tournaments and courts at a club, but not a manager's", async ({
  scenario,
}) => {
  const club = await scenario.createClub({ courtCount: 3 });
  const player = await scenario.createPlayer();
  expect((await sendCreation(player, club)).error.code).toBe('tournament_too_many_courts');
  const errorCodes = [];
  for (const startTime of ['10:00', '12:00', '14:00'])
    errorCodes.push((await sendCreation(player, club, { startTime, maxPlayers: 12 })).error?.code);
  expect(errorCodes).toEqual([undefined, undefined, 'tournament_limit_reached']);

  const manager = await scenario.createManager(club);
  for (const date of ['2027-04-01', '2027-04-02', '2027-04-03'])
    expect((await sendCreation(manager, club, { date, durationMinutes: 360 })).status).toBe(201);
});

test('reserves nothing at an external club', async ({ scenario }) => {
  const club = await scenario.createClub({ kind: 'external' });
  const tournament = await createTournament(scenario, { club });
  expect(await tournament.getDetails()).toMatchObject({ status: 'open', courtPriceTetri: 0 });
  expect(await listReservations(scenario)).toEqual([]);
});

async function createTournamentWithLinkedBooking(scenario) {
  const club = await scenario.createClub();
  const [organiser, player] = await scenario.createPlayers(2);
  const booking = await organiser.bookCourt(
    buildSlot(club, { startTime: '17:30', durationMinutes: 90 }),
  );
  const tournament = await createTournament(scenario, { club, organiser, players: [player] });
  return { tournament, organiser, player, booking };
}

test("links the organiser's booking, and unlinks it on cancellation", async ({ scenario }) => {
  const { tournament, organiser, player, booking } =
    await createTournamentWithLinkedBooking(scenario);
  expect((await tournament.getDetails()).courtPriceTetri).toBe(21_000);
  await expect(organiser.cancelBooking(booking.id)).rejects.toThrow('booking_in_tournament');

  await tournament.callApi('POST /cancellation');
  await tournament.callApi('POST /cancellation');
  expect(await listReservations(scenario)).toMatchObject([{ ownerId: booking.id }]);
  expect(await listNotificationTitles(player)).toEqual(['The organiser cancelled your tournament']);
  expect((await organiser.cancelBooking(booking.id)).status).toBe('cancelled');
});

test("does not link the booking of the organiser's match", async ({ scenario }) => {
  const club = await scenario.createClub();
  const organiser = await scenario.createPlayer();
  const { id: bookingId } = await organiser.bookCourt(buildSlot(club));
  const levelRequirement = { minRatingMilli: 1000, maxRatingMilli: 7000, isVerifiedOnly: false };
  await organiser.callApi('POST /matches', {
    body: { ...levelRequirement, bookingId, matchType: 'friendly' },
  });
  expect((await sendCreation(organiser, club)).error.code).toBe('slot_taken');
});

test.for([
  ['tournament', ['booking']],
  ['booking', []],
])(
  'is cancelled when the club revokes its %s reservation',
  async ([kind, expectedKinds], { scenario }) => {
    const { tournament, organiser, player, booking } =
      await createTournamentWithLinkedBooking(scenario);
    const desk = createDeskClient(tournament.club, await scenario.createManager(tournament.club));
    await (kind === 'booking'
      ? desk.cancelBooking(booking.id)
      : desk.sendClubRequest('POST /clubs/:clubId/reservations/:ownerId/revocation', {
          params: { ownerId: tournament.id },
        }));
    expect((await tournament.getDetails()).status).toBe('cancelled');
    expect((await listReservations(scenario)).map((row) => row.kind)).toEqual(expectedKinds);
    for (const user of [organiser, player])
      expect(await listNotificationTitles(user)).toContain('The club cancelled your tournament');
  },
);

test('tells the organiser when the club revokes the courts of a closed tournament', async ({
  scenario,
  clock,
}) => {
  const { tournament, organiser, player } = await createTournamentWithLinkedBooking(scenario);
  const desk = createDeskClient(tournament.club, await scenario.createManager(tournament.club));
  clock.setTime(buildTbilisiTime(FRIDAY, '18:30'));
  await tournament.callApi('POST /cancellation');

  await desk.sendClubRequest('POST /clubs/:clubId/reservations/:ownerId/revocation', {
    params: { ownerId: tournament.id },
  });
  expect(await organiser.listNotifications()).toMatchObject([
    { type: 'bookings.cancelledByClub', path: tournament.path },
  ]);
  expect(await listNotificationTitles(player)).toEqual(['The organiser cancelled your tournament']);
});

test("quotes taken courts, and treats the caller's own hold as free", async ({ scenario }) => {
  const club = await scenario.createClub({ courtCount: 3 });
  const [organiser, otherPlayer] = await scenario.createPlayers(2);
  await organiser.bookCourt(buildSlot(club));
  const hold = await organiser.bookCourt(buildSlot(club, { courtIndex: 1 }), 'card');
  await otherPlayer.bookCourt(buildSlot(club, { courtIndex: 2 }));
  const { startsAt, durationMinutes, courtIds } = buildTournament(club);

  const { courts } = await organiser.callApi('GET /clubs/:clubId/tournament-quote', {
    params: { clubId: club.id },
    query: { startsAt, durationMinutes },
  });
  expect(courts).toMatchObject([
    { refusal: null, priceTetri: 7000, hasOwnBooking: true },
    { refusal: null, priceTetri: 14_000, hasOwnBooking: false },
    { refusal: 'slot_taken' },
  ]);
  const overrides = { courtIds: courtIds.slice(0, 2), expectedPriceTetri: 21_000 };
  expect((await sendCreation(organiser, club, overrides)).status).toBe(201);
  expect((await organiser.getBooking(hold.id)).cancellationReason).toBe('hold_replaced');
});

test('moves to an overlapping time, and keeps its courts if the new time is taken', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [player] });
  await player.bookCourt(buildSlot(tournament.club, { startTime: '21:00' }));
  const sendMove = (time) =>
    tournament.getErrorCode('PATCH', { body: { startsAt: buildTbilisiTime(FRIDAY, time) } });

  expect(await sendMove('19:00')).toBeUndefined();
  expect(await sendMove('20:00')).toBe('slot_taken');
  const movedReservation = {
    kind: 'tournament',
    startsAt: new Date(buildTbilisiTime(FRIDAY, '19:00')),
  };
  expect(await listReservations(scenario)).toMatchObject([
    movedReservation,
    movedReservation,
    { kind: 'booking' },
  ]);
  expect(await listNotificationTitles(player)).toEqual(['Your tournament has a new time']);
});

test('keeps court time that has begun when the organiser cancels', async ({ scenario, clock }) => {
  const tournament = await createTournament(scenario);
  clock.setTime(buildTbilisiTime(FRIDAY, '18:00'));
  expect((await tournament.callApi('POST /cancellation')).status).toBe('cancelled');
  expect(await listReservations(scenario)).toHaveLength(2);
});

test('unlinks only the bookings that have not begun when the organiser cancels after the start', async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const organiser = await scenario.createPlayer();
  const startedBooking = await organiser.bookCourt(buildSlot(club));
  const laterBooking = await organiser.bookCourt(buildSlot(club, { startTime: '19:00' }));
  const tournament = await createTournament(scenario, { club, organiser });
  clock.setTime(startedBooking.startsAt);
  await tournament.callApi('POST /cancellation');
  expect((await organiser.getBooking(startedBooking.id)).tournamentId).toBe(tournament.id);
  expect((await organiser.cancelBooking(laterBooking.id)).status).toBe('cancelled');
});
