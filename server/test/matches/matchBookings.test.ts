import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildMatch, createMatch, listNotificationTypes, MATCH_START } from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

async function createBookedMatch(scenario) {
  const [club, players] = await Promise.all([scenario.createClub(), scenario.createPlayers(4)]);
  const booking = await players[0].bookCourt(buildSlot(club));
  const venue = { bookingId: booking.id, clubId: undefined, sport: undefined, startsAt: undefined };
  return { club, players, booking, match: await createMatch(club, players, venue) };
}

test('takes the time, court and price from the booking, which outlives the match', async ({
  scenario,
}) => {
  const {
    club,
    players: [organiser],
    booking,
    match,
  } = await createBookedMatch(scenario);
  expect(await match.getDetails(organiser)).toMatchObject({
    startsAt: MATCH_START,
    durationMinutes: 60,
    court: { name: 'Court 1', priceTetri: 7000 },
  });
  const createSecondMatch = () =>
    organiser.sendRequest('POST /matches', { body: buildMatch(club, { bookingId: booking.id }) });
  expect((await createSecondMatch()).error.code).toBe('booking_has_match');
  await match.sendRequest(organiser, 'POST /matches/:matchId/cancellation');
  expect((await createSecondMatch()).status).toBe(201);
});

test("refuses an unpaid hold and another player's booking", async ({ scenario }) => {
  const club = await scenario.createClub();
  const [customer, otherPlayer] = await scenario.createPlayers(2);
  const body = buildMatch(club, {
    bookingId: (await customer.bookCourt(buildSlot(club), 'card')).id,
  });
  expect((await customer.sendRequest('POST /matches', { body })).error.code).toBe(
    'booking_unusable_for_match',
  );
  expect((await otherPlayer.sendRequest('POST /matches', { body })).error.code).toBe('not_found');
});

test('cancels the match with its booking', async ({ scenario }) => {
  const { players, booking, match } = await createBookedMatch(scenario);
  await players[0].cancelBooking(booking.id);
  expect(await match.getDetails(players[3])).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'booking_cancelled',
  });
  expect(await listNotificationTypes(players[3])).toEqual(['matches.cancelled']);
});

test('moves the match with its booking, and unseats a player who has another match then', async ({
  scenario,
}) => {
  const { club, players, booking, match } = await createBookedMatch(scenario);
  const manager = await scenario.createManager(club);
  const startsAt = buildTbilisiTime(FRIDAY, '21:00');
  await createMatch(club, [players[3]], { startsAt });

  await manager.callApi('PATCH /clubs/:clubId/bookings/:bookingId', {
    params: { clubId: club.id, bookingId: booking.id },
    body: { startsAt },
  });

  expect(await match.getDetails(manager)).toMatchObject({
    startsAt,
    status: 'open',
    seats: players.slice(0, 3).map(({ id }) => ({ userId: id })),
  });
  for (const player of players.slice(0, 3)) {
    expect(
      (await player.listNotifications()).filter(({ type }) => type.startsWith('matches.moved')),
    ).toMatchObject([
      {
        title: 'Your match moved, and is short of a player',
        body: expect.stringContaining('Now: Blue Ridge Padel, 5 March, 21:00'),
      },
    ]);
  }
  expect(await listNotificationTypes(players[3])).toEqual(['matches.movedWithConflict']);
});

test("attaches one of the organiser's bookings in the match's sport", async ({ scenario }) => {
  const club = await scenario.createClub({ courts: [{}, {}, { sport: 'tennis' }, {}] });
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(club, [organiser, player]);
  async function attachCourt(caller, courtIndex) {
    const { id: bookingId } = await caller.bookCourt(buildSlot(club, { courtIndex }));
    return match.sendRequest(caller, 'PUT /matches/:matchId/booking', { bookingId });
  }
  expect((await attachCourt(player, 3)).error.code).toBe('forbidden');
  expect((await attachCourt(organiser, 2)).error.code).toBe('match_sport_unavailable');
  expect((await attachCourt(organiser, 1)).body).toMatchObject({
    durationMinutes: 60,
    court: { name: 'Court 2' },
  });
  expect((await attachCourt(organiser, 0)).error.code).toBe('match_has_court');
  expect(await listNotificationTypes(player)).toEqual(['matches.courtBooked']);
});

test("keeps a played match when staff cancel yesterday's booking", async ({ scenario, clock }) => {
  const { club, players, booking, match } = await createBookedMatch(scenario);
  clock.setTime(MATCH_START);
  clock.advanceMinutes(24 * 60);
  await createDeskClient(club, await scenario.createManager(club)).cancelBooking(booking.id);

  expect((await players[0].getBooking(booking.id)).status).toBe('cancelled');
  await match.submitResult(players[0]);
  expect((await match.confirmResult(players[2])).body.status).toBe('scored');
});

test('cancels the match when staff give its booking to another customer, but not when they rename them', async ({
  scenario,
}) => {
  const [club, [organiser, player]] = await Promise.all([
    scenario.createClub(),
    scenario.createPlayers(2),
  ]);
  const desk = createDeskClient(club, await scenario.createManager(club));
  await scenario.linkCustomer(club, organiser);
  const { id: bookingId } = await desk.createBooking({ customerPhone: organiser.phone });
  const match = await createMatch(club, [organiser, player], { bookingId });

  await desk.updateBooking(bookingId, { customerName: 'Nino' });
  expect((await match.getDetails(player)).status).toBe('open');
  await desk.updateBooking(bookingId, { customerName: 'Dato', customerPhone: '+995555777888' });
  expect(await listNotificationTypes(player)).toEqual(['matches.cancelled']);
});

test('names the new court when staff change only the court', async ({ scenario }) => {
  const { club, players, booking } = await createBookedMatch(scenario);
  const desk = createDeskClient(club, await scenario.createManager(club));
  await desk.updateBooking(booking.id, { courtId: club.courts[1].id });
  expect(await players[3].listNotifications()).toMatchObject([
    { body: 'Now: Blue Ridge Padel, Court 2, 5 March, 18:00–19:00' },
  ]);
});

test("unseats a player whom the attached booking's club has banned", async ({ scenario }) => {
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  const otherClub = await scenario.createClub();
  await scenario.banPlayer(otherClub, player);
  const { id: bookingId } = await organiser.bookCourt(buildSlot(otherClub));

  const { body } = await match.sendRequest(organiser, 'PUT /matches/:matchId/booking', {
    bookingId,
  });
  expect(body.seats).toMatchObject([{ userId: organiser.id }]);
  expect(await listNotificationTypes(player)).toEqual(['matches.movedToUnavailableClub']);
});

test.for([
  ['PUT /admin/users/:userId/suspension', true],
  ['PUT /admin/users/:userId/suspension', false],
  ['DELETE /admin/users/:userId', false],
])(
  'does not attribute the cancellation to the organiser after %s (booked: %s)',
  async ([routeKey, isBooked], { scenario }) => {
    const [club, [organiser, player]] = await Promise.all([
      scenario.createClub(),
      scenario.createPlayers(2),
    ]);
    const booking = isBooked ? await organiser.bookCourt(buildSlot(club)) : undefined;
    const match = await createMatch(club, [organiser, player], { bookingId: booking?.id });
    await (await scenario.createAdmin()).callApi(routeKey, { params: { userId: organiser.id } });

    expect((await match.getDetails(player)).cancellationReason).toBe('organiser_unavailable');
    expect(await player.listNotifications()).toMatchObject([
      {
        title: 'Your match was cancelled',
        body: "Blue Ridge Padel, 5 March, 18:00. The organiser's account is no longer active.",
      },
    ]);
  },
);
