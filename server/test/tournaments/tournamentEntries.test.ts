import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { getTournament } from '../../src/features/tournaments/getTournament.ts';
import { withdrawFromTournaments } from '../../src/features/tournaments/withdrawFromTournaments.ts';
import { test } from '../support/fixtures.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament, listNotificationTitles } from '../support/tournaments.ts';

const PROMOTION_TITLE = 'You have a spot in the tournament';

const listIds = (items) => items.map(({ id }) => id);
const listUserIds = (entries) => entries.map(({ userId }) => userId);

test('gives 8 entries and an ordered waitlist to 40 simultaneous joins', async ({ scenario }) => {
  const tournament = await createTournament(scenario);
  const players = await scenario.createPlayers(40);

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = players.map((user) => tournament.callApi('POST /entries', { user }));
  await lock.waitForBlockedTransactions(10);
  await lock.releaseLock();
  const responses = await Promise.all(requests);

  const { entries, waitlist } = await tournament.getDetails();
  expect(entries).toHaveLength(8);
  expect(listUserIds([...entries, ...waitlist]).sort()).toEqual(listIds(players).sort());
  // No position that a player was shown changes afterwards.
  for (const response of responses)
    expect(listIds(response.waitlist)).toEqual(
      listIds(waitlist).slice(0, response.waitlist.length),
    );
});

test('promotes and notifies the first 4 of 5 waiting when the capacity grows from 8 to 12', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(13);
  const tournament = await createTournament(scenario, { players });

  const { entries, waitlist } = await tournament.callApi('PATCH', { body: { maxPlayers: 12 } });
  expect(listUserIds(entries)).toEqual(listIds(players.slice(0, 12)));
  expect(listUserIds(waitlist)).toEqual([players[12].id]);
  expect(await Promise.all(players.slice(7).map(listNotificationTitles))).toEqual([
    [],
    ...Array(4).fill([PROMOTION_TITLE]),
    [],
  ]);
  expect(await tournament.getErrorCode('PATCH', { body: { maxPlayers: 8 } })).toBe(
    'tournament_capacity_too_low',
  );
});

test('applies a repeated join or leave once, and promotes the first on the waitlist', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(10);
  const tournament = await createTournament(scenario, { players });
  const [user] = players;

  const [{ id: entryId }] = (await tournament.callApi('POST /entries', { user })).entries;
  const input = { user, params: { entryId }, headers: { 'idempotency-key': 'leave' } };
  await tournament.callApi('DELETE /entries/:entryId', input);
  const { entries } = await tournament.callApi('DELETE /entries/:entryId', input);
  expect(listUserIds(entries)).toEqual(listIds(players.slice(1, 9)));
  expect(await listNotificationTitles(players[8])).toEqual([PROMOTION_TITLE]);
  expect(await listNotificationTitles(user)).toEqual([]);
});

test('applies the level limits to the waitlist too', async ({ scenario }) => {
  const tournament = await createTournament(scenario, {
    guestCount: 8,
    minRatingMilli: 3000,
    maxRatingMilli: 4000,
    isVerifiedOnly: true,
  });
  const sendJoin = async (options) =>
    tournament.getErrorCode('POST /entries', { user: await scenario.createPlayer(options) });
  expect(await sendJoin({ ratingMilli: 2500, isVerified: true })).toBe('rating_out_of_range');
  expect(await sendJoin({})).toBe('verification_required');
  expect(await sendJoin({ mainSport: 'tennis' })).toBe('rating_required');
  expect(await sendJoin({ isVerified: true })).toBeUndefined();
});

test('skips waitlisted players who could no longer join, and notifies them', async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const players = await Promise.all(
    [{ ratingMilli: 2000 }, { isVerified: false }, {}, {}, {}].map((options) =>
      scenario.createPlayer({ isVerified: true, ...options }),
    ),
  );
  for (const user of players) await tournament.callApi('POST /entries', { user });
  await tournament.organiser.callApi('PUT /me/blocks/:userId', {
    params: { userId: players[2].id },
  });
  const {
    entries: [guest],
  } = await tournament.callApi('PATCH', { body: { minRatingMilli: 2500, isVerifiedOnly: true } });

  const { entries, waitlist } = await tournament.callApi('DELETE /entries/:entryId', {
    params: { entryId: guest.id },
  });
  expect(listUserIds([entries.at(-1), ...waitlist])).toEqual(listIds(players.slice(3)));
  expect(await Promise.all(players.map(listNotificationTitles))).toEqual([
    ...Array(3).fill(['You are no longer on the waitlist']),
    [PROMOTION_TITLE],
    [],
  ]);
});

test('refuses to join, leave or change the rules after the start', async ({ scenario }) => {
  const [user, playerWithoutEntry] = await scenario.createPlayers(2);
  const tournament = await createTournament(scenario, { players: [user], guestCount: 7 });
  await tournament.startRound(1);
  const params = { entryId: (await tournament.getDetails()).entries[0].id };
  expect([
    await tournament.getErrorCode('POST /entries', { user: playerWithoutEntry }),
    await tournament.getErrorCode('DELETE /entries/:entryId', { user, params }),
    await tournament.getErrorCode('PATCH', { body: { pointsPerGame: 32 } }),
  ]).toEqual(Array(3).fill('tournament_started'));
});

test('shows the chat link and fee payments only to those concerned', async ({ scenario }) => {
  const [player, nonParticipant] = await scenario.createPlayers(2);
  const chatUrl = 'https://t.me/+friday';
  const tournament = await createTournament(scenario, {
    players: [player],
    guestCount: 1,
    chatUrl,
  });
  const params = { entryId: (await tournament.getDetails()).entries[0].id };

  expect(
    await tournament.callApi('PATCH /entries/:entryId', { params, body: { hasPaid: true } }),
  ).toMatchObject({ chatUrl, entries: [{ hasPaid: true }, { hasPaid: false }] });
  expect(await tournament.getDetails(player)).toMatchObject({
    chatUrl,
    courtPriceTetri: null,
    entries: [{ hasPaid: true }, { hasPaid: null }],
  });
  expect(await tournament.getDetails(nonParticipant)).toMatchObject({
    chatUrl: null,
    entries: [{ hasPaid: null }, { hasPaid: null }],
  });
  const scoreboard = await tournament.callApi('GET /scoreboard', { user: scenario.anonymous });
  expect(scoreboard.entries[0].displayName).toBe(player.displayName);
  expect(JSON.stringify(scoreboard)).not.toMatch(
    new RegExp([player.id, tournament.organiser.id, 'friday', 'hasPaid', 'seed'].join('|')),
  );
});

test("lists the next 7 days, later dates, and the caller's own", async ({ scenario }) => {
  const player = await scenario.createPlayer();
  const sunday = await createTournament(scenario, { date: '2027-03-07', startTime: '23:30' });
  const monday = await createTournament(scenario, { date: '2027-03-08', players: [player] });
  const friday = await createTournament(scenario, { guestCount: 9 });
  const cancelledTournament = await createTournament(scenario, { organiser: player });
  await cancelledTournament.callApi('POST /cancellation');
  const listItems = async (query?) => (await player.callApi('GET /tournaments', { query })).items;

  expect(await listItems()).toMatchObject([
    { id: friday.id, entryCount: 8, ownRole: null },
    { id: sunday.id },
  ]);
  expect(await listItems({ period: 'later' })).toMatchObject([{ id: monday.id }]);
  expect(await listItems({ sport: 'tennis' })).toEqual([]);
  expect(await listItems({ period: 'mine' })).toMatchObject([
    { id: monday.id, ownRole: 'player' },
    { id: cancelledTournament.id, ownRole: 'organiser' },
  ]);
});

test('reminds the entries that are not waitlisted once, 2 hours before the start', async ({
  scenario,
  clock,
}) => {
  const [player, waitingPlayer] = await scenario.createPlayers(2);
  const tournament = await createTournament(scenario, { players: [player], guestCount: 7 });
  await tournament.callApi('POST /entries', { user: waitingPlayer });
  clock.setTime(buildTbilisiTime(FRIDAY, '16:00'));
  await scenario.runJobs();
  await scenario.runJobs();
  expect(await listNotificationTitles(player)).toEqual(['Your tournament starts at 18:00']);
  expect(await listNotificationTitles(waitingPlayer)).toEqual([]);
});

test('withdraws a user from what they organise, have entered and are playing', async ({
  scenario,
  server,
}) => {
  const user = await scenario.createPlayer();
  const organisedTournament = await createTournament(scenario, { organiser: user });
  const enteredTournament = await createTournament(scenario, {
    players: [user],
    startTime: '10:00',
  });
  const runningTournament = await createTournament(scenario, { players: [user], guestCount: 7 });
  await runningTournament.startRound(1);

  await runTransaction(server.context, (transaction) =>
    withdrawFromTournaments(transaction, user.id),
  );
  expect((await organisedTournament.getDetails()).status).toBe('cancelled');
  expect((await enteredTournament.getDetails()).entries).toEqual([]);
  expect((await runningTournament.getDetails()).entries[0]).toMatchObject({
    userId: user.id,
    isAbsent: true,
  });
});

test('shows each of the viewers who share a read only their own fields', async ({ scenario }) => {
  const [player, otherPlayer, spectator] = await scenario.createPlayers(3);
  const chatUrl = 'https://t.me/americano';
  const { id, organiser } = await createTournament(scenario, {
    players: [player, otherPlayer],
    chatUrl,
  });

  const views = await Promise.all(
    [organiser, player, spectator, {}].map((viewer) => getTournament(scenario.db, id, viewer.id)),
  );

  expect(
    views.map((view) => [
      view.chatUrl,
      view.courtPriceTetri,
      ...view.entries.map(({ hasPaid }) => hasPaid),
    ]),
  ).toEqual([
    [chatUrl, 28_000, false, false],
    [chatUrl, null, false, null],
    [null, null, null, null],
    [null, null, null, null],
  ]);
  expect(await getTournament(scenario.db, id)).toBe(views[2]);
});
