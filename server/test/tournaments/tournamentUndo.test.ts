import { listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { countOutcomes } from '../support/limits.ts';
import { createTournament, listNotificationTitles } from '../support/tournaments.ts';

const SUBSTITUTION_ROUTE = 'POST /entries/:entryId/substitutions';

const sendUndo = (tournament, roundNumber) =>
  tournament.sendRequest('DELETE /rounds/:roundNumber', { params: { roundNumber } });

test('reopens a tournament whose start is undone, once for a repeated request', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [player], guestCount: 7 });
  const [game] = await tournament.startRound(1);
  const params = { entryId: (await tournament.getDetails()).entries[1].id };
  await tournament.callApi(SUBSTITUTION_ROUTE, { params, body: { guestName: 'Dato' } });

  await sendUndo(tournament, 1);
  expect((await sendUndo(tournament, 1)).body).toMatchObject({
    status: 'open',
    currentRound: 0,
    games: [],
  });
  expect((await listNotificationTitles(player)).filter((title) => title.includes('undid'))).toEqual(
    ['The organiser undid the start of your tournament'],
  );
  expect((await tournament.sendScore(game, [15, 6])).error.code).toBe('not_found');
  expect((await tournament.callApi('DELETE /entries/:entryId', { params })).entries).toHaveLength(
    7,
  );
});

test('undoes only a round without a score', async ({ scenario }) => {
  const tournament = await createTournament(scenario, { guestCount: 12, maxPlayers: 12 });
  await tournament.startRound(1);
  await tournament.scoreRemainingGames();
  const { games, byes, standings } = await tournament.getDetails();
  await tournament.startRound(2);

  expect((await sendUndo(tournament, 1)).error.code).toBe('round_has_scores');
  expect((await sendUndo(tournament, 2)).body).toMatchObject({
    status: 'running',
    games,
    byes,
    standings,
  });
  expect((await sendUndo(tournament, 1)).error.code).toBe('round_has_scores');
});

test('accepts exactly one of a concurrent score and undo', async ({ scenario }) => {
  const user = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [user], guestCount: 7 });
  const games = await tournament.startRound(1);
  const [entry] = (await tournament.getDetails()).entries;
  const ownGame = games.find((game) => listPlayers(game).includes(entry.id));

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = [tournament.sendScore(ownGame, [15, 6], { user }), sendUndo(tournament, 1)];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).flatMap(({ error }) => error?.code ?? [])).toEqual([
    expect.stringMatching(/^(not_found|round_has_scores)$/),
  ]);
});

test('limits a tournament to 10 undone rounds', async ({ scenario }) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const outcomes = await countOutcomes(11, () =>
    tournament.startRound(1).then(() => sendUndo(tournament, 1)),
  );
  expect(outcomes).toEqual({ accepted: 10, round_undo_limit_reached: 1 });
});

test('redraws a round without an absent player, and counts its byes once it is complete', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [player], guestCount: 7 });
  await tournament.startRound(1);
  const entryId = (await tournament.getDetails()).entries[0].id;
  await tournament.callApi('PATCH /entries/:entryId', {
    params: { entryId },
    body: { isAbsent: true },
  });
  const redrawRound = () =>
    tournament.callApi('PUT /rounds/:roundNumber/draw', { params: { roundNumber: 1 } });

  const { games, standings } = await redrawRound();
  expect(games.flatMap(listPlayers)).not.toContain(entryId);
  expect(standings.map(({ points }) => points)).toEqual(Array(8).fill(0));
  expect((await redrawRound()).games).toEqual(games);
  expect(await listNotificationTitles(player)).toContain('The organiser marked you absent');

  const { body } = await tournament.sendScore(games[0], [15, 6]);
  expect(body.standings.map(({ points }) => points)).toEqual([15, 15, 10, 10, 10, 6, 6, 0]);
  expect(body.standings.at(-1).entryId).toBe(entryId);
});

test('keeps hasPaid with each player through a substitution and its reversal', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(9);
  const [player, substitute] = [players[0], players[8]];
  const tournament = await createTournament(scenario, { players, entryFeeTetri: 3500 });
  const games = await tournament.startRound(1);
  const { entries, waitlist } = await tournament.getDetails();
  const params = { entryId: entries[0].id };
  const payment = { params, body: { hasPaid: true, expected: { userId: player.id } } };
  await tournament.callApi('PATCH /entries/:entryId', payment);

  const replaced = await tournament.callApi(SUBSTITUTION_ROUTE, {
    params,
    body: { waitlistEntryId: waitlist[0].id },
  });
  expect(replaced.entries[0]).toMatchObject({ userId: substitute.id, hasPaid: false });
  expect(replaced.substitutions).toMatchObject([{ userId: player.id, hasPaid: true }]);
  expect((await tournament.getDetails(substitute)).substitutions[0].hasPaid).toBeNull();
  expect(await tournament.getErrorCode('PATCH /entries/:entryId', payment)).toBe('value_changed');

  const team = games
    .flatMap(({ teamA, teamB }) => [teamA, teamB])
    .find((ids) => ids.includes(params.entryId));
  const partner = players[entries.findLastIndex(({ id }) => team.includes(id))];
  expect((await listNotificationTitles(player))[0]).toBe(
    'A substitute took your spot in the tournament',
  );
  expect((await listNotificationTitles(partner))[0]).toBe(
    'You have a new partner in the tournament',
  );

  const reversal = { params, body: { substitutionId: replaced.substitutions[0].id } };
  const restored = await tournament.callApi(SUBSTITUTION_ROUTE, reversal);
  expect(restored.entries[0]).toMatchObject({ userId: player.id, hasPaid: true });
  expect(restored.substitutions).toMatchObject([
    { hasReturned: true },
    { userId: substitute.id, hasPaid: false, hasReturned: false },
  ]);
  expect(await tournament.getErrorCode(SUBSTITUTION_ROUTE, reversal)).toBe('not_found');
});

test.for([
  ['deleted their account', (_, user) => user.callApi('DELETE /me')],
  [
    'joined a simultaneous tournament',
    (scenario, user) => createTournament(scenario, { players: [user] }),
  ],
])('refuses to put back a player who has %s', async ([, changePlayer], { scenario }) => {
  const player = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [player], guestCount: 7 });
  await tournament.startRound(1);
  const params = { entryId: (await tournament.getDetails()).entries[0].id };
  const { substitutions } = await tournament.callApi(SUBSTITUTION_ROUTE, {
    params,
    body: { guestName: 'Dato' },
  });
  await changePlayer(scenario, player);
  const body = { substitutionId: substitutions[0].id };
  expect(await tournament.getErrorCode(SUBSTITUTION_ROUTE, { params, body })).toBe(
    'substitute_not_eligible',
  );
});
