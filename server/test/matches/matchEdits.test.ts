import { expect, onTestFinished } from 'vitest';
import { test } from '../support/fixtures.ts';
import {
  createMatch,
  listMatchIds,
  listNotificationTypes,
  listRatings,
  MATCH_START,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
} from '../support/matches.ts';
import { buildTbilisiTime, FRIDAY, TOMORROW } from '../support/slots.ts';

test('opens a private match with limits that bind only later players, and tells those seated once', async ({
  scenario,
  clock,
}) => {
  const [organiser, friend, stranger] = await scenario.createPlayers(3);
  const match = await createMatch(await scenario.createClub(), [organiser, friend], PRIVATE_MATCH);
  const change = {
    visibility: 'open',
    minRatingMilli: 3500,
    expected: { visibility: 'private', minRatingMilli: 1000 },
  };
  await match.editMatch(organiser, change);
  clock.advanceMinutes(10);

  expect((await match.editMatch(organiser, change)).body.seats).toHaveLength(2);
  expect(await listMatchIds(stranger, 'GET /matches')).toEqual([match.id]);
  expect((await match.joinMatch(stranger)).error.code).toBe('rating_out_of_range');
  expect(await friend.listNotifications()).toMatchObject([
    {
      body: 'Blue Ridge Padel, 5 March, 18:00. Now: Open match · Friendly · Level 3.50–7.00 · No verification needed',
    },
  ]);
});

test('refuses an edit that is stale, inverts the range or follows the start', async ({
  scenario,
  clock,
}) => {
  const organiser = await scenario.createPlayer();
  const match = await createMatch(await scenario.createClub(), [organiser], {
    maxRatingMilli: 4000,
  });
  const getError = async (body) => (await match.editMatch(organiser, body)).error;

  expect(
    await getError({ maxRatingMilli: 5000, expected: { maxRatingMilli: 7000 } }),
  ).toMatchObject({
    code: 'value_changed',
    currentValues: { maxRatingMilli: 4000 },
  });
  expect(await getError({ minRatingMilli: 4500 })).toMatchObject({ code: 'validation_failed' });
  clock.setTime(MATCH_START);
  expect(await getError({ matchType: 'friendly' })).toMatchObject({ code: 'match_cancelled' });
});

test('refuses a change to competitive while a seated player has four that day', async ({
  scenario,
}) => {
  const [club, [organiser, player]] = await Promise.all([
    scenario.createClub(),
    scenario.createPlayers(2),
  ]);
  for (const time of ['10:00', '12:00', '14:00', '16:00'])
    await createMatch(club, [player], { startsAt: buildTbilisiTime(FRIDAY, time) });
  const match = await createMatch(club, [organiser, player], PRIVATE_MATCH);

  expect((await match.editMatch(organiser, { matchType: 'competitive' })).error.code).toBe(
    'seated_player_at_limit',
  );
  await match.removePlayer(player, player);
  expect((await match.editMatch(organiser, { matchType: 'competitive' })).body.matchType).toBe(
    'competitive',
  );
});

test('swaps two seats once, tells everyone with a new partner, and refuses a stale swap', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const match = await createMatch(await scenario.createClub(), players);
  const sendSwap = ({ id: occupantId }) =>
    match.sendRequest(
      players[0],
      'PUT /matches/:matchId/seats/:seatIndex/occupant',
      { occupantId, expected: { occupantId: players[2].id } },
      { seatIndex: 2 },
    );
  await sendSwap(players[1]);

  expect((await sendSwap(players[1])).body.seats.map(({ userId }) => userId)).toEqual(
    [0, 2, 1, 3].map((index) => players[index].id),
  );
  expect((await sendSwap(players[0])).error.code).toBe('value_changed');
  for (const player of players.slice(1))
    expect((await listNotificationTypes(player)).at(-1)).toBe('matches.teamsChanged');
});

test('distinguishes guests with one name, and names an organiser who has no seat', async ({
  scenario,
}) => {
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  for (const seatIndex of [2, 3]) await match.seatGuest(organiser, seatIndex, 'Dato');
  await match.removePlayer(organiser, organiser);

  const details = await match.getDetails(player);
  expect(new Set(details.seats.map(({ occupantId }) => occupantId)).size).toBe(3);
  expect(details.organiser).toMatchObject({ id: organiser.id, displayName: organiser.displayName });
});

test('plays singles on seats 0 and 2, with a format that the second player fixes', async ({
  scenario,
  clock,
}) => {
  const [organiser, opponent] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser]);
  await match.takeSeat(organiser, 3);
  await match.editMatch(organiser, { seatCount: 2 });

  expect(await listMatchIds(opponent, 'GET /matches', { seatCount: 4 })).toEqual([]);
  expect(await listMatchIds(opponent, 'GET /matches', { seatCount: 2 })).toEqual([match.id]);
  expect((await match.takeSeat(opponent, 1)).error.code).toBe('validation_failed');
  expect((await match.joinMatch(opponent)).body).toMatchObject({
    status: 'full',
    seats: [{ seatIndex: 0 }, { seatIndex: 2 }],
  });
  expect((await match.editMatch(organiser, { seatCount: 4 })).error.code).toBe('seat_count_fixed');
  clock.setTime(RESULT_SUBMISSION_TIME);
  await match.submitResult(opponent);
  await match.confirmResult(organiser);
  expect(await listRatings([organiser, opponent])).toEqual([3180, 2820]);
});

test('creates a match after midnight for the same night', async ({ scenario, clock }) => {
  const organiser = await scenario.createPlayer();
  clock.setTime(buildTbilisiTime(TOMORROW, '00:10'));
  const startsAt = buildTbilisiTime(TOMORROW, '00:30');
  const match = await createMatch(await scenario.createClub(), [organiser], { startsAt });
  expect(await listMatchIds(organiser, 'GET /matches')).toEqual([match.id]);
});

test('emits one matchChanged per transaction, and none for a repeated request', async ({
  server,
  scenario,
}) => {
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  const events = [];
  server.context.eventHandlers.push({ matchChanged: (_, event) => events.push(event) });
  onTestFinished(() => void server.context.eventHandlers.pop());

  await match.removePlayer(organiser, player);
  await match.removePlayer(organiser, player);
  expect(events).toEqual([{ matchId: match.id }]);
});
