import { randomUUID } from 'node:crypto';
import { COALESCING_WINDOW_MINUTES } from '@padel/core/domain/notificationPolicies.ts';
import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { withdrawFromMatches } from '../../src/features/matches/withdrawFromMatches.ts';
import { test } from '../support/fixtures.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import {
  buildMatch,
  createMatch,
  listMatchIds,
  listNotificationTypes,
  MATCH_START,
} from '../support/matches.ts';
import { buildTbilisiTime, FRIDAY, START_TIME, TOMORROW } from '../support/slots.ts';

test('seats the organiser on seat 0, and creates one match per Idempotency-Key', async ({
  scenario,
}) => {
  const organiser = await scenario.createPlayer();
  const input = {
    body: buildMatch(await scenario.createClub()),
    headers: { 'idempotency-key': 'a' },
  };
  const match = await organiser.callApi('POST /matches', input);
  expect(match).toMatchObject({
    status: 'open',
    startsAt: MATCH_START,
    durationMinutes: 90,
    court: null,
    seats: [{ seatIndex: 0, userId: organiser.id, ratingMilli: 3000 }],
  });
  expect(await organiser.callApi('POST /matches', input)).toEqual(match);
});

test.for([
  [{ clubId: undefined }, 'validation_failed', 'clubId'],
  [{ clubId: randomUUID() }, 'not_found', 'clubId'],
  [{ bookingId: randomUUID() }, 'not_found', 'bookingId'],
  [{ sport: 'tennis' }, 'match_sport_unavailable', 'sport'],
  [{ startsAt: START_TIME }, 'match_start_out_of_range', 'startsAt'],
  [{ startsAt: '2099-01-01T10:00:00Z' }, 'match_start_out_of_range', 'startsAt'],
  [{ durationMinutes: 1e9 }, 'validation_failed', 'durationMinutes'],
  [{ minRatingMilli: 4000, maxRatingMilli: 3000 }, 'validation_failed', 'maxRatingMilli'],
  [{ chatUrl: 'https://example.com/chat' }, 'validation_failed', 'chatUrl'],
])(
  'refuses an invalid match and names the field, case %#',
  async ([overrides, code, field], { scenario }) => {
    const body = buildMatch(await scenario.createClub(), overrides);
    const { error } = await (await scenario.createPlayer()).sendRequest('POST /matches', { body });
    expect([error.code, error.field ?? error.issues[0].field]).toEqual([code, field]);
  },
);

test('lists open matches by start, filtered by date, level, type and sport', async ({
  scenario,
}) => {
  const club = await scenario.createClub({ courts: [{}, { sport: 'tennis' }] });
  const [viewer, ...players] = await scenario.createPlayers(5);
  const buildTomorrowStart = (time) => ({ startsAt: buildTbilisiTime(TOMORROW, time) });
  const advancedMatch = await createMatch(club, [players[0]], { minRatingMilli: 3000 });
  const friendlyMatch = await createMatch(club, [players[0]], {
    ...buildTomorrowStart('00:30'),
    matchType: 'friendly',
  });
  const tennisPlayer = await scenario.createPlayer({ mainSport: 'tennis' });
  const tennis = await createMatch(club, [tennisPlayer], {
    ...buildTomorrowStart('23:30'),
    sport: 'tennis',
  });
  await createMatch(club, players, buildTomorrowStart('12:00'));

  const listIds = (query?) => listMatchIds(viewer, 'GET /matches', query);
  expect(await listIds()).toEqual([friendlyMatch.id, tennis.id, advancedMatch.id]);
  expect(await listIds({ date: TOMORROW })).toEqual([friendlyMatch.id, tennis.id]);
  expect(await listIds({ sport: 'padel', ratingMilli: 2994 })).toEqual([friendlyMatch.id]);
  expect(await listIds({ date: FRIDAY, ratingMilli: 2995 })).toEqual([advancedMatch.id]);
  expect(await listIds({ matchType: 'friendly' })).toEqual([friendlyMatch.id]);
});

test('refuses a seat for level, verification, a missing rating or a player block', async ({
  scenario,
}) => {
  const organiser = await scenario.createPlayer();
  const limits = { minRatingMilli: 3000, maxRatingMilli: 4000 };
  const match = await createMatch(await scenario.createClub(), [organiser], {
    ...limits,
    isVerifiedOnly: true,
  });
  const getError = async (options) =>
    (await match.takeSeat(await scenario.createPlayer(options), 1)).error;
  expect(await getError({ ratingMilli: 2500 })).toMatchObject({
    code: 'rating_out_of_range',
    ratingMilli: 2500,
    ...limits,
  });
  expect(await getError({})).toMatchObject({ code: 'verification_required' });
  expect(await getError({ mainSport: 'tennis' })).toMatchObject({ code: 'rating_required' });
  expect(await getError({ isVerified: true })).toBeUndefined();

  const blockedPlayer = await scenario.createPlayer({ isVerified: true });
  await scenario.db
    .insertInto('userBlocks')
    .values({ blockerId: organiser.id, blockedId: blockedPlayer.id, createdAt: START_TIME })
    .execute();
  expect((await match.takeSeat(blockedPlayer, 2)).error.code).toBe('blocked_by_organiser');
  expect(await listMatchIds(blockedPlayer, 'GET /matches')).toEqual([]);
});

test('takes, changes and frees seats, with one notification per change', async ({
  scenario,
  clock,
}) => {
  const [organiser, second, third, fourth] = await scenario.createPlayers(4);
  const match = await createMatch(await scenario.createClub(), [organiser, second]);
  await match.takeSeat(second, 3);
  expect((await match.takeSeat(second, 3)).body.seats).toMatchObject([
    { seatIndex: 0 },
    { seatIndex: 3, userId: second.id },
  ]);
  expect((await match.takeSeat(third, 3)).error.code).toBe('seat_taken');
  expect((await match.takeSeat(third, 4)).error.code).toBe('validation_failed');
  await match.takeSeat(third, 1);
  expect((await match.takeSeat(fourth, 2)).body.status).toBe('full');

  clock.advanceMinutes(COALESCING_WINDOW_MINUTES);
  expect((await match.removePlayer(third, second)).status).toBe(403);
  expect((await match.removePlayer(third, third)).body.status).toBe('open');
  await match.removePlayer(organiser, second);
  expect((await match.removePlayer(organiser, second)).body.seats).toHaveLength(2);
  expect(await listNotificationTypes(second)).toEqual([
    'matches.seatTaken',
    'matches.full',
    'matches.seatFreed',
    'matches.removed',
  ]);
  expect(await listNotificationTypes(third)).toEqual(['matches.full']);
});

test('publishes a seat change on the match channel', async ({ scenario, server }) => {
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  const { messageTypes } = await subscribeToChannel(
    server.origin,
    `match:${match.id}`,
    organiser.token,
  );
  await match.takeSeat(player, 2);
  await expect.poll(() => messageTypes).toContain('changed');
});

test('refuses overlapping matches, unless the other is cancelled or did not fill', async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const [player, organiser] = await scenario.createPlayers(2);
  const buildFridayStart = (time) => ({ startsAt: buildTbilisiTime(FRIDAY, time) });
  await createMatch(club, [player]);
  const adjacentMatch = await createMatch(club, [player], buildFridayStart('19:30'));
  const overlappingMatch = await createMatch(club, [organiser], buildFridayStart('19:00'));

  await adjacentMatch.sendRequest(player, 'POST /matches/:matchId/cancellation');
  expect((await overlappingMatch.takeSeat(player, 1)).error.code).toBe('match_overlap');
  clock.setTime(MATCH_START);
  expect((await overlappingMatch.takeSeat(player, 1)).status).toBe(200);
});

test('seats a guest unless the match is verified-only', async ({ scenario }) => {
  const club = await scenario.createClub();
  const organisers = await scenario.createPlayers(3);
  const variants = [{ matchType: 'friendly' }, {}, { matchType: 'friendly', isVerifiedOnly: true }];
  const matches = await Promise.all(
    variants.map((variant, index) => createMatch(club, [organisers[index]], variant)),
  );
  const [acceptedResponse, ...otherResponses] = await Promise.all(
    matches.map((match, index) => match.seatGuest(organisers[index], 2, 'დათო')),
  );
  expect(acceptedResponse.body.seats[1]).toMatchObject({
    userId: null,
    displayName: 'დათო',
    ratingMilli: null,
  });
  expect(otherResponses.map(({ error }) => error?.code)).toEqual([
    undefined,
    'match_guests_not_allowed',
  ]);

  const removeGuest = (seatIndex) =>
    matches[0].sendRequest(
      organisers[0],
      'DELETE /matches/:matchId/seats/:seatIndex/guest',
      undefined,
      { seatIndex },
    );
  expect((await removeGuest(0)).body.seats).toHaveLength(2);
  expect((await removeGuest(2)).body.seats).toHaveLength(1);
});

test('keeps a guest who has replaced the one whom the organiser removes', async ({ scenario }) => {
  const organiser = await scenario.createPlayer();
  const match = await createMatch(await scenario.createClub(), [organiser]);
  const { occupantId } = (await match.seatGuest(organiser, 1, 'Dato')).body.seats[1];
  const removeGuest = () =>
    match.sendRequest(
      organiser,
      'DELETE /matches/:matchId/seats/:seatIndex/guest',
      { expected: { occupantId } },
      { seatIndex: 1 },
    );
  expect((await removeGuest()).body.seats).toHaveLength(1);
  await match.seatGuest(organiser, 1, 'Keti');

  expect((await removeGuest()).error.code).toBe('value_changed');
});

test('shows the chat link only to participants', async ({ scenario }) => {
  const [organiser, player, nonParticipant] = await scenario.createPlayers(3);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  const notes = { description: 'Bring balls', chatUrl: 'https://t.me/+abc' };
  await match.sendRequest(organiser, 'PATCH /matches/:matchId', notes);
  expect(await match.getDetails(player)).toMatchObject(notes);
  expect(await match.getDetails(nonParticipant)).toMatchObject({ ...notes, chatUrl: null });
});

test('at the start, freezes a full match as played and cancels an unfilled one', async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const [organiser, ...players] = await scenario.createPlayers(5);
  const [unfilledMatch, fullMatch] = [
    await createMatch(club, [organiser]),
    await createMatch(club, players),
  ];
  clock.setTime(MATCH_START);

  expect(await unfilledMatch.getDetails(organiser)).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'not_filled',
  });
  expect(await listMatchIds(organiser, 'GET /matches')).toEqual([]);
  expect(await listMatchIds(organiser, 'GET /me/matches', { period: 'past' })).toEqual([
    unfilledMatch.id,
  ]);
  expect((await fullMatch.getDetails(organiser)).status).toBe('played');
  expect((await fullMatch.removePlayer(players[1], players[1])).error.code).toBe('match_started');
  expect(
    (await fullMatch.sendRequest(players[0], 'POST /matches/:matchId/cancellation')).error.code,
  ).toBe('match_started');
  expect(await listMatchIds(players[1], 'GET /me/matches')).toEqual([fullMatch.id]);

  await scenario.runJobs();
  await scenario.runJobs();
  expect(await listNotificationTypes(organiser)).toEqual(['matches.notFilled']);
});

test('reminds each player once, 2 hours before the start', async ({ scenario, clock }) => {
  const organiser = await scenario.createPlayer();
  await createMatch(await scenario.createClub(), [organiser]);
  const reminderCounts = [];
  for (const time of ['15:59', '16:00', '16:01']) {
    clock.setTime(buildTbilisiTime(FRIDAY, time));
    await scenario.runJobs();
    reminderCounts.push((await organiser.listNotifications()).length);
  }
  expect(reminderCounts).toEqual([0, 1, 1]);
});

test('withdraws a user by cancelling their matches and freeing their other seats', async ({
  scenario,
  server,
}) => {
  const club = await scenario.createClub();
  const [user, otherPlayer] = await scenario.createPlayers(2);
  const organisedMatch = await createMatch(club, [user, otherPlayer]);
  const joinedMatch = await createMatch(club, [otherPlayer, user], {
    startsAt: buildTbilisiTime(TOMORROW, '18:00'),
  });
  await runTransaction(server.context, (transaction) => withdrawFromMatches(transaction, user.id));
  expect((await organisedMatch.getDetails(otherPlayer)).status).toBe('cancelled');
  expect(await joinedMatch.getDetails(otherPlayer)).toMatchObject({
    status: 'open',
    seats: [{ userId: otherPlayer.id }],
  });
});
