import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import {
  createCoPlayers,
  createMatch,
  createMatchOnBooking,
  listIds,
  listMatchIds,
  listRatings,
  MATCH_START,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
} from '../support/matches.ts';

test('shows a private match in no list, club page or profile before it is scored', async ({
  scenario,
  clock,
}) => {
  const [club, [stranger, ...players]] = await Promise.all([
    scenario.createClub(),
    scenario.createPlayers(5),
  ]);
  const match = await createMatch(club, players.slice(0, 3), { visibility: 'private' });
  const routeKeys = [
    'GET /matches',
    'GET /me/matches',
    'GET /clubs/:clubId',
    'GET /players/:userId',
    'GET /players/:userId/rating-history',
  ];
  async function listRevealingRoutes() {
    const params = { clubId: club.id, userId: players[0].id };
    const bodies = await Promise.all(
      routeKeys.map((routeKey) => stranger.callApi(routeKey, { params })),
    );
    return routeKeys.filter((_, index) => JSON.stringify(bodies[index]).includes(match.id));
  }

  expect(await listRevealingRoutes()).toEqual([]);
  await match.joinMatch(players[3]);
  clock.setTime(RESULT_SUBMISSION_TIME);
  await match.submitResult(players[0]);
  expect(await listRevealingRoutes()).toEqual([]);
  await match.confirmResult(players[2]);
  expect(await listRevealingRoutes()).toEqual(routeKeys.slice(-2));
});

test('previews the time, club, level, price and free seats without a session, and no person', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(2);
  const match = await createMatchOnBooking(await scenario.createClub(), players, {
    ...PRIVATE_MATCH,
    description: 'Ask for Nino',
  });
  await match.seatGuest(players[0], 3, 'Dato');
  const { body } = await match.sendRequest(scenario.anonymous, 'GET /matches/:matchId/preview');

  expect(body).toMatchObject({
    startsAt: MATCH_START,
    club: { name: 'Blue Ridge Padel' },
    maxRatingMilli: 7000,
    shareTetri: 1750,
    freeSeatIndexes: [2],
  });
  for (const text of [
    'Nino',
    'Dato',
    match.booking.id,
    ...players.flatMap(({ id, displayName }) => [id, displayName]),
  ])
    expect(JSON.stringify(body)).not.toContain(text);
});

test('needs no rating in the sport until a private match gets limits or becomes competitive', async ({
  scenario,
}) => {
  const [organiser, friend, latecomer] = await scenario.createPlayers(3, { mainSport: 'tennis' });
  const match = await createMatch(await scenario.createClub(), [organiser, friend], PRIVATE_MATCH);

  expect((await match.editMatch(organiser, { matchType: 'competitive' })).error.code).toBe(
    'seated_player_unrated',
  );
  await match.editMatch(organiser, { minRatingMilli: 2000 });
  expect((await match.joinMatch(latecomer)).error.code).toBe('rating_required');
});

test("fills a free seat and a guest's by the link after the game, and then rates the match", async ({
  scenario,
  clock,
}) => {
  const [latecomer, ...players] = await scenario.createPlayers(5);
  const match = await createMatchOnBooking(await scenario.createClub(), players.slice(0, 2), {
    visibility: 'private',
  });
  await match.seatGuest(players[0], 2, 'Dato');
  expect((await match.takeSeat(players[2], 2)).error.code).toBe('seat_taken');
  clock.setTime(MATCH_START);
  clock.advanceMinutes(25 * 60 - 1);
  await scenario.runJobs();

  expect(await listMatchIds(players[1], 'GET /me/matches')).toEqual([match.id]);
  expect((await players[1].callApi('GET /me/commitments')).competitiveSports).toEqual(['padel']);
  expect((await match.submitResult(players[0])).error.code).toBe('match_not_played');
  expect((await match.takeSeat(players[2], 2)).body.status).toBe('open');
  expect((await match.joinMatch(players[3])).body.status).toBe('played');
  await match.submitResult(players[0]);
  expect((await match.joinMatch(latecomer)).error.code).toBe('match_started');
  await match.confirmResult(players[2]);
  expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);
});

test('unlists a booked match at its start, admits only invitees, and cancels it silently 24 hours after its end', async ({
  server,
  scenario,
  clock,
}) => {
  const [club, [organiser, stranger]] = await Promise.all([
    scenario.createClub(),
    scenario.createPlayers(2),
  ]);
  const invitees = await createCoPlayers({ server, scenario }, club, organiser, 3);
  const match = await createMatchOnBooking(club, [organiser], { inviteeIds: listIds(invitees) });
  clock.setTime(MATCH_START);

  expect(await listMatchIds(stranger, 'GET /matches')).toEqual([]);
  expect((await match.joinMatch(stranger)).error.code).toBe('match_started');
  expect((await match.joinMatch(invitees[0])).body.status).toBe('open');
  const notifications = await organiser.listNotifications();

  clock.advanceMinutes(25 * 60);
  expect((await match.joinMatch(invitees[1])).error.code).toBe('match_cancelled');
  expect(await listMatchIds(invitees[1], 'GET /me/matches', { period: 'prospective' })).toEqual([]);
  await scenario.runJobs();
  expect(
    await scenario.db
      .selectFrom('matches')
      .select('cancellationReason')
      .where('id', '=', match.id)
      .execute(),
  ).toEqual([{ cancellationReason: 'not_filled' }]);
  expect(await organiser.listNotifications()).toEqual(notifications);
});
