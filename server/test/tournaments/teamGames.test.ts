import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createTeamTournament, listLiveGames } from '../support/teamTournaments.ts';
import { listNotificationTitles } from '../support/tournaments.ts';

const CLEARED = { scoreA: null, scoreB: null };
const UNDO_START = ['DELETE /rounds/:roundNumber', { params: { roundNumber: 1 } }];

const listSeeds = ({ seedA, seedB }) => [seedA, seedB];

test('takes 11 pairs on 4 courts to the final, and puts the result in both profiles', async ({
  scenario,
}) => {
  const pair = await scenario.createPlayers(2);
  const tournament = await createTeamTournament(scenario, {
    club: await scenario.createClub({ courtCount: 4 }),
    maxPlayers: 22,
    groupCount: 3,
    hasThirdPlaceGame: true,
    teams: [pair],
    guestTeamCount: 10,
  });
  const { ratings } = await pair[0].callApi('GET /me');
  expect(await tournament.startPlay()).toHaveLength(4);
  expect(
    await tournament.getErrorCode('PUT /rounds/:roundNumber', { params: { roundNumber: 2 } }),
  ).toBe('round_not_next');
  expect(await tournament.getErrorCode('PATCH', { body: { groupCount: 2 } })).toBe(
    'tournament_started',
  );

  const { teamGames } = await tournament.playGames();
  expect(teamGames.slice(15).map((game) => `${game.stage} ${listSeeds(game).join()}`)).toEqual([
    'quarter_final 4,5',
    'quarter_final 3,6',
    'semi_final 1,4',
    'semi_final 2,3',
    'third_place 4,3',
    'final 1,2',
  ]);
  expect(await tournament.previewEffects('POST /completion')).not.toHaveProperty(
    'teamGamesUnplayed',
  );
  await tournament.callApi('POST /completion');
  for (const player of pair) {
    const { items } = await player.callApi('GET /players/:userId/tournament-results', {
      params: { userId: player.id },
    });
    expect(items).toMatchObject([{ rank: 1, entryCount: 11, gamesWon: 4 }]);
    const titles = await listNotificationTitles(player);
    expect(titles.filter((title) => title.startsWith('Your game is on Court'))).toHaveLength(4);
  }
  expect((await pair[0].callApi('GET /me')).ratings).toEqual(ratings);
});

test('calls a waiting team to the court that frees, once for a repeated score', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, {
    club: await scenario.createClub({ courtCount: 1 }),
    maxPlayers: 4,
    teamSize: 1,
    gameLength: 'best_of_three',
    players,
  });
  const [game] = await tournament.startPlay();
  const sets = [
    [6, 4],
    [3, 6],
    [10, 7],
  ];
  const result = { scoreA: 2, scoreB: 1, sets, operationId: 'first' };
  const sendAsPlayer = async (change) =>
    (await tournament.sendResult(game, { ...result, ...change }, players[0])).error?.code;
  expect(await sendAsPlayer({ sets: sets.slice(0, 2) })).toBe('game_score_invalid');
  expect(await sendAsPlayer({ isWalkover: true })).toBe('forbidden');
  expect([await sendAsPlayer({}), await sendAsPlayer({})]).toEqual([undefined, undefined]);

  expect(await players[1].listNotifications()).toMatchObject([
    { title: 'Your game is on Court 1', body: 'Semi-final. Go to the court now.' },
    { title: 'Your tournament has started' },
  ]);
  expect((await tournament.callApi('GET /score-edits')).items).toMatchObject([
    { stage: 'semi_final', sets },
  ]);
});

test('calls the new finalists after a correction, and refuses a score that was meant for the old ones', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, { maxPlayers: 4, teamSize: 1, players });
  const [semiFinal] = await tournament.startPlay();
  const [final] = listLiveGames(await tournament.playGames(({ stage }) => stage !== 'final'));
  const sendResult = async (game, result) =>
    (await tournament.sendResult(game, result)).error?.code;

  await sendResult(semiFinal, { scoreA: 3, scoreB: 6 });
  expect((await listNotificationTitles(players[0]))[0]).toBe('Your game is called off');
  expect((await players[3].listNotifications())[0].body).toBe('Final. Go to the court now.');
  expect(await sendResult(final, { scoreA: 6, scoreB: 0, expectedSeeds: [1, 2] })).toBe(
    'game_teams_changed',
  );

  await sendResult(final, { scoreA: 6, scoreB: 0, expectedSeeds: [4, 2] });
  expect(await sendResult(semiFinal, { scoreA: 6, scoreB: 3 })).toBe('later_game_scored');
  await sendResult(final, CLEARED);
  await sendResult(semiFinal, { scoreA: 6, scoreB: 3 });
  expect(listLiveGames(await tournament.getDetails()).map(listSeeds)).toEqual([[1, 2]]);
});

test('tells the teams that a correction moves into and out of a game that has no court yet', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, { maxPlayers: 4, teamSize: 1, players });
  const [semiFinal] = await tournament.startPlay();
  for (const [scoreA, scoreB] of [
    [6, 3],
    [6, 4],
    [4, 6],
  ])
    await tournament.sendResult(semiFinal, { scoreA, scoreB, expectedSeeds: [1, 4] });

  const changedTitles = ['The bracket has changed for your team', 'Your game is on Court 1'];
  expect(await Promise.all(players.map(listNotificationTitles))).toEqual([
    changedTitles,
    ['Your game is on Court 2'],
    ['Your game is on Court 2'],
    changedTitles,
  ]);
  expect((await tournament.callApi('GET /score-edits')).items[0].seeds).toEqual([1, 4]);
});

test('calls nobody to a game that the organiser has scored offline, unless its teams differ', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const club = await scenario.createClub({ courtCount: 1 });
  const tournament = await createTeamTournament(scenario, {
    club,
    maxPlayers: 4,
    teamSize: 1,
    players,
  });
  await tournament.startPlay();
  const [firstGame, secondGame, final] = (await tournament.getDetails()).teamGames;
  const playedGames = [
    { gameId: secondGame.id, seeds: [2, 3] },
    { gameId: final.id, seeds: [4, 2] },
  ];
  for (const game of [firstGame, secondGame])
    await tournament.sendResult(game, { scoreA: 6, scoreB: 0, playedGames });

  expect(await players[1].listNotifications()).toMatchObject([
    { body: 'Final. Go to the court now.' },
    { title: 'Your tournament has started' },
  ]);
});

test('accepts either a correction or the simultaneous score of the game that depends on it', async ({
  scenario,
}) => {
  const pair = await scenario.createPlayers(2);
  const tournament = await createTeamTournament(scenario, { teams: [pair], guestTeamCount: 3 });
  const [, semiFinal] = await tournament.startPlay();
  const [final] = listLiveGames(await tournament.playGames(({ stage }) => stage !== 'final'));

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = [
    tournament.sendResult(semiFinal, { scoreA: 3, scoreB: 6 }),
    tournament.sendResult(final, { scoreA: 6, scoreB: 0, expectedSeeds: [1, 2] }, pair[1]),
  ];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  const errorCodes = (await Promise.all(requests)).flatMap(({ error }) => error?.code ?? []);
  const { seedB, scoreA } = (await tournament.getDetails()).teamGames.at(-1);
  expect([
    ['later_game_scored', 2, 6],
    ['game_teams_changed', 3, null],
  ]).toContainEqual([...errorCodes, seedB, scoreA]);
});

test('withdraws and reinstates a team, and undoes the start while no score is stored', async ({
  scenario,
}) => {
  const [user, partner] = await scenario.createPlayers(2);
  const tournament = await createTeamTournament(scenario, {
    groupCount: 1,
    teams: [[user, partner]],
    guestTeamCount: 3,
  });
  const [, otherGame] = await tournament.startPlay();
  const params = { teamId: tournament.teamIds[0] };
  expect(
    await tournament.previewEffects('PUT /teams/:teamId/withdrawal', { user, params }),
  ).toEqual({ teamWithdrawn: { gameCount: 3 } });

  const { teamGames } = await tournament.callApi('PUT /teams/:teamId/withdrawal', { user, params });
  expect(teamGames.filter(({ isWalkover }) => isWalkover)).toHaveLength(3);
  expect((await listNotificationTitles(partner))[0]).toBe(
    'Your team is withdrawn from the tournament',
  );
  expect(await listNotificationTitles(tournament.organiser)).toEqual([
    expect.stringContaining('left your tournament'),
  ]);
  expect(
    listLiveGames(await tournament.callApi('DELETE /teams/:teamId/withdrawal', { params })),
  ).toHaveLength(2);

  await tournament.sendResult(otherGame, { scoreA: 0, scoreB: 1, isWalkover: true });
  expect(await tournament.previewEffects('POST /completion')).toMatchObject({
    teamGamesUnplayed: { gameCount: 6 },
  });
  expect(await tournament.getErrorCode(...UNDO_START)).toBe('round_has_scores');
  await tournament.sendResult(otherGame, CLEARED);
  expect(await tournament.callApi(...UNDO_START)).toMatchObject({ status: 'open', teamGames: [] });
  await tournament.startPlay();
  expect((await tournament.sendResult(otherGame, { scoreA: 6, scoreB: 0 })).error.code).toBe(
    'not_found',
  );
});

test('substitutes one player of a waitlisted pair into a team, and puts the replaced player back', async ({
  scenario,
}) => {
  const [player, partner, substitute, waitingPlayer] = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, {
    teams: [[player, partner]],
    guestTeamCount: 3,
  });
  await tournament.enterPlayer(waitingPlayer, await tournament.enterPlayer(substitute));
  const [game] = await tournament.startPlay();
  const { entries, waitlist } = await tournament.getDetails();
  const substitutePlayer = (body) =>
    tournament.callApi('POST /entries/:entryId/substitutions', {
      params: { entryId: entries[0].id },
      body,
    });

  const { substitutions } = await substitutePlayer({ waitlistEntryId: waitlist[0].id });
  expect((await listNotificationTitles(partner))[0]).toBe(
    'You have a new partner in the tournament',
  );
  expect(await listNotificationTitles(waitingPlayer)).toEqual([
    'Your partner is no longer in your team',
  ]);
  expect((await tournament.sendResult(game, { scoreA: 6, scoreB: 0 }, player)).error.code).toBe(
    'game_not_own',
  );
  await substitutePlayer({ substitutionId: substitutions[0].id });
  expect((await tournament.sendResult(game, { scoreA: 6, scoreB: 0 }, player)).status).toBe(200);
});

test("keeps a replaced player's game through a correction, until its score is cleared", async ({
  scenario,
}) => {
  const tournament = await createTeamTournament(scenario, { guestTeamCount: 4 });
  const [game] = await tournament.startPlay();
  const { entries, teams } = await tournament.playGames(({ stage }) => stage !== 'final');
  await tournament.callApi('POST /entries/:entryId/substitutions', {
    params: { entryId: entries.find(({ teamId }) => teamId === teams[game.seedA - 1].id).id },
    body: { guestName: 'Dato' },
  });
  const listGameIdsAfter = async (result) =>
    (await tournament.sendResult(game, result)).body.substitutions[0].teamGameIds;

  expect(await listGameIdsAfter({ scoreA: 6, scoreB: 4 })).toEqual([game.id]);
  expect(await listGameIdsAfter(CLEARED)).toEqual([]);
});

test("exports a partner's entry, and withdraws the team when their account is deleted", async ({
  scenario,
}) => {
  const [player, partner] = await scenario.createPlayers(2);
  const tournament = await createTeamTournament(scenario, {
    teams: [[player, partner]],
    guestTeamCount: 3,
  });
  await tournament.startPlay();
  expect((await player.callApi('GET /me/co-players')).items).toMatchObject([{ id: partner.id }]);
  expect((await partner.callApi('GET /me/export')).tournamentEntries).toMatchObject([
    { id: tournament.id, teamId: tournament.teamIds[0] },
  ]);

  await partner.callApi('DELETE /me');
  const { teams, teamGames } = await tournament.getDetails();
  expect(teams[0].withdrawal).toBe('knockout');
  expect(await listNotificationTitles(tournament.organiser)).toHaveLength(1);
  expect(teamGames[0]).toMatchObject({ scoreA: 0, scoreB: 6, isWalkover: true, courtId: null });
  expect((await listNotificationTitles(player))[0]).toBe(
    'Your team is withdrawn from the tournament',
  );
});
