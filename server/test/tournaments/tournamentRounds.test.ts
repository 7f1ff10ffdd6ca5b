import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { buildTbilisiTime } from '../support/slots.ts';
import { createTournament, listNotificationTitles } from '../support/tournaments.ts';

const ROUND_ROUTE = 'PUT /rounds/:roundNumber';

const listPoints = ({ standings }) => standings.map(({ points }) => points);

/** Starts a tournament of one player and guests. */
async function startTournament(scenario, options?) {
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  const tournament = await createTournament(scenario, {
    players: [player],
    guestCount: 7,
    ...options,
  });
  const games = await tournament.startRound(1);
  const entryId = (await tournament.getDetails()).entries[0].id;
  const ownGame = games.find((game) => listPlayers(game).includes(entryId));
  return { tournament, player, entryId, games, ownGame };
}

test('an Americano of 8 on 2 courts has 2 games, and scores update the standings', async ({
  scenario,
  server,
}) => {
  const { tournament, games, player } = await startTournament(scenario);
  expect(games).toHaveLength(2);
  expect(await listNotificationTitles(player)).toEqual([
    expect.stringMatching(/^Round 1: Court [12]$/),
  ]);

  const { messageTypes } = await subscribeToChannel(server.origin, `tournament:${tournament.id}`);
  await tournament.sendScore(games[0], [15, 6]);
  await tournament.sendScore(games[1], [10, 11]);
  expect(listPoints(await tournament.getDetails())).toEqual([15, 15, 11, 11, 10, 10, 6, 6]);
  await expect.poll(() => messageTypes).toContain('changed');
});

test('rejects 15-10 with 21 points per game', async ({ scenario }) => {
  const { tournament, games } = await startTournament(scenario);
  expect((await tournament.sendScore(games[0], [15, 10])).error).toMatchObject({
    code: 'game_total_mismatch',
    pointsPerGame: 21,
  });
  expect((await tournament.callApi('GET /score-edits')).items).toEqual([]);
});

test('King of the Hill accepts any total, but no draw and no absence', async ({ scenario }) => {
  const { tournament, games, entryId } = await startTournament(scenario, {
    format: 'king_of_hill',
  });
  expect((await tournament.sendScore(games[0], [10, 10])).error.code).toBe('game_drawn');
  expect((await tournament.sendScore(games[0], [15, 10])).status).toBe(200);
  const input = { params: { entryId }, body: { isAbsent: true } };
  expect(await tournament.getErrorCode('PATCH /entries/:entryId', input)).toBe('validation_failed');
});

test.for([
  [4, 4],
  [9, 3],
])(
  'refuses to start with %i players, naming %i missing',
  async ([guestCount, missingCount], { scenario }) => {
    const tournament = await createTournament(scenario, { guestCount, maxPlayers: 12 });
    const { error } = await tournament.sendRequest(ROUND_ROUTE, { params: { roundNumber: 1 } });
    expect(error).toMatchObject({ code: 'tournament_players_missing', missingCount });
  },
);

test('counts a corrected score once after a replay of the first write, and re-pairs nothing', async ({
  scenario,
}) => {
  const { tournament, games } = await startTournament(scenario, { format: 'mexicano' });
  const sendFirstWrite = () => tournament.sendScore(games[0], [15, 6], { operationId: 'first' });
  await sendFirstWrite();
  await tournament.sendScore(games[1], [12, 9]);
  const secondRound = await tournament.startRound(2);
  await tournament.sendScore(games[0], [11, 10]);

  const { body } = await sendFirstWrite();
  expect(listPoints(body)).toEqual([12, 12, 11, 11, 10, 10, 9, 9]);
  expect(body.games.slice(2)).toEqual(secondRound);
  expect((await tournament.callApi('GET /score-edits')).items).toMatchObject([
    { scoreA: 11, authorName: tournament.organiser.displayName, courtName: 'Court 1' },
    { scoreA: 12 },
    { scoreA: 15 },
  ]);
});

test('lets a player score their own game until the round advances or the organiser writes it', async ({
  scenario,
}) => {
  const { tournament, player: user, games, ownGame } = await startTournament(scenario);
  const sendScore = async (game, operationId?) =>
    (await tournament.sendScore(game, [11, 10], { user, operationId })).error?.code;

  expect(await sendScore(games.find((game) => game !== ownGame))).toBe('game_not_own');
  expect(await sendScore(ownGame, 'first')).toBeUndefined();
  await tournament.scoreRemainingGames();
  await tournament.startRound(2);
  expect(await sendScore(ownGame)).toBe('round_closed');
  await tournament.sendScore(ownGame, [0, 21]);
  expect(await sendScore(ownGame)).toBe('game_scored_by_organiser');
  expect(await sendScore(ownGame, 'first')).toBeUndefined();
  expect(listPoints(await tournament.getDetails())[0]).toBe(21);
});

test('advances once all scores are in, once for a double tap, and past the plan only after adding a round', async ({
  scenario,
}) => {
  const { tournament } = await startTournament(scenario, { roundCount: 2 });
  const sendRound = (roundNumber) =>
    tournament.getErrorCode(ROUND_ROUTE, { params: { roundNumber } });
  expect(await sendRound(2)).toBe('round_incomplete');
  await tournament.scoreRemainingGames();

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = [tournament.startRound(2), tournament.startRound(2)];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  const [firstGames, secondGames] = await Promise.all(requests);
  expect(secondGames).toEqual(firstGames);
  expect((await tournament.getDetails()).games).toHaveLength(4);

  await tournament.scoreRemainingGames();
  expect(await sendRound(3)).toBe('round_not_next');
  expect(await tournament.getErrorCode('PATCH', { body: { roundCount: 1 } })).toBe(
    'validation_failed',
  );
  await tournament.callApi('PATCH', { body: { roundCount: 3 } });
  expect(await tournament.startRound(3)).toHaveLength(2);
});

test('keeps played scores when a guest substitutes after round 2, and shows the guest later', async ({
  scenario,
}) => {
  const { tournament, entryId } = await startTournament(scenario);
  await tournament.scoreRemainingGames();
  await tournament.startRound(2);
  await tournament.scoreRemainingGames();
  const { games, standings } = await tournament.getDetails();

  const details = await tournament.callApi('POST /entries/:entryId/substitutions', {
    params: { entryId },
    body: { guestName: 'Dato' },
  });
  expect(details).toMatchObject({
    games,
    standings,
    substitutions: [{ entryId, lastRoundNumber: 2, displayName: 'Nino' }],
  });
  expect(details.entries[0]).toMatchObject({ id: entryId, userId: null, displayName: 'Dato' });
  expect((await tournament.startRound(3)).flatMap(listPlayers)).toContain(entryId);
});

test('assigns an unscored game to a substitute from the waitlist', async ({ scenario }) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const user = await scenario.createPlayer();
  const { waitlist } = await tournament.callApi('POST /entries', { user });
  const [game] = await tournament.startRound(1);

  expect(
    await tournament.callApi('POST /entries/:entryId/substitutions', {
      params: { entryId: game.teamA[0] },
      body: { waitlistEntryId: waitlist[0].id },
    }),
  ).toMatchObject({ waitlist: [], substitutions: [{ lastRoundNumber: 0 }] });
  expect((await tournament.sendScore(game, [15, 6], { user })).status).toBe(200);
});

test('refuses a substitute from the waitlist whom the organiser has since blocked', async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const user = await scenario.createPlayer();
  const { waitlist } = await tournament.callApi('POST /entries', { user });
  const [game] = await tournament.startRound(1);
  await tournament.organiser.callApi('PUT /me/blocks/:userId', { params: { userId: user.id } });

  const { error } = await tournament.sendRequest('POST /entries/:entryId/substitutions', {
    params: { entryId: game.teamA[0] },
    body: { waitlistEntryId: waitlist[0].id },
  });
  expect(error?.code).toBe('substitute_not_eligible');
});

test('scores an absence as 0 and a bye as half a game', async ({ scenario }) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const entryId = (await tournament.getDetails()).entries[0].id;
  await tournament.callApi('PATCH /entries/:entryId', {
    params: { entryId },
    body: { isAbsent: true },
  });
  await tournament.startRound(1);
  await tournament.scoreRemainingGames();
  const details = await tournament.getDetails();
  expect(listPoints(details)).toEqual([15, 15, 10, 10, 10, 6, 6, 0]);
  expect(details.standings.at(-1).entryId).toBe(entryId);
});

test('finishes early without the unplayed round, and lists the result without changing the rating', async ({
  scenario,
}) => {
  const { tournament, player, entryId } = await startTournament(scenario, {
    maxPlayers: 12,
    guestCount: 11,
  });
  const listTournamentResults = async () =>
    (
      await player.callApi('GET /players/:userId/tournament-results', {
        params: { userId: player.id },
      })
    ).items;
  expect(await tournament.getErrorCode('POST /completion')).toBe('tournament_has_no_scores');
  await tournament.scoreRemainingGames();
  const { standings } = await tournament.getDetails();
  await tournament.startRound(2);
  expect(await listTournamentResults()).toEqual([]);

  expect(await tournament.callApi('POST /completion')).toMatchObject({
    status: 'finished',
    currentRound: 1,
    standings,
  });
  const { rank, points } = standings.find((standing) => standing.entryId === entryId);
  expect(await listTournamentResults()).toMatchObject([
    { id: tournament.id, rank, points, entryCount: 12 },
  ]);
  expect((await player.callApi('GET /me')).ratings).toMatchObject([{ ratingMilli: 3000 }]);
});

test('closes abandoned tournaments a day after their end', async ({ scenario, clock }) => {
  const unstartedTournament = await createTournament(scenario);
  const { tournament: scoredTournament } = await startTournament(scenario);
  await scoredTournament.scoreRemainingGames();
  async function listStatusesAt(time) {
    clock.setTime(buildTbilisiTime('2027-03-06', time));
    await scenario.runJobs();
    return [
      (await unstartedTournament.getDetails()).status,
      (await scoredTournament.getDetails()).status,
    ];
  }
  expect(await listStatusesAt('19:59')).toEqual(['open', 'running']);
  expect(await listStatusesAt('20:00')).toEqual(['cancelled', 'finished']);
});

test("expires a scoreboard's code 7 days after the end, and keeps its link", async ({
  scenario,
  clock,
}) => {
  const tournament = await createTournament(scenario);
  const { id, scoreboardCode: code, endsAt } = await tournament.getDetails();
  const user = scenario.anonymous;
  const resolveCode = () => user.sendRequest('GET /scoreboard-codes/:code', { params: { code } });

  clock.setTime(addMinutes(new Date(endsAt), 7 * MINUTES_PER_DAY - 1));
  expect((await resolveCode()).body).toEqual({ tournamentId: id });
  clock.advanceMinutes(1);
  expect((await resolveCode()).error.code).toBe('not_found');
  expect(await tournament.callApi('GET /scoreboard', { user })).toMatchObject({ id });
});
