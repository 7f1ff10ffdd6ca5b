import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createTeamTournament, listLiveGames } from '../support/teamTournaments.ts';
import { createTournament, listNotificationTitles } from '../support/tournaments.ts';

const ROUTE = 'PATCH /courts/:courtId';
const FIRST_ROUND = { params: { roundNumber: 1 } };

const buildInput = (courtId, isPaused = true) => ({ params: { courtId }, body: { isPaused } });

test('pairs later rounds without a paused court, which stays booked, until it is back', async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const [wetId, dryId] = (await tournament.startRound(1)).map(({ courtId }) => courtId);
  await tournament.scoreRemainingGames();
  await tournament.callApi(ROUTE, buildInput(wetId));
  expect(await tournament.callApi(ROUTE, buildInput(wetId))).toMatchObject({
    pausedCourtIds: [wetId],
    courts: [{ id: wetId }, { id: dryId }],
    courtPriceTetri: 28_000,
  });
  expect(await tournament.getErrorCode(ROUTE, buildInput(dryId))).toBe('tournament_court_required');
  expect(await tournament.getErrorCode(ROUTE, buildInput(tournament.id))).toBe('not_found');
  expect(await tournament.startRound(2)).toMatchObject([{ courtId: dryId }]);
  expect((await tournament.getDetails()).byes).toHaveLength(4);

  await tournament.scoreRemainingGames();
  await tournament.callApi(ROUTE, buildInput(wetId, false));
  expect(await tournament.startRound(3)).toMatchObject([{ courtId: wetId }, { courtId: dryId }]);
});

test('redraws a round without its paused court, and clears the pause when the start is undone', async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario, { format: 'mexicano', guestCount: 8 });
  const [wetId, dryId] = (await tournament.startRound(1)).map(({ courtId }) => courtId);
  await tournament.callApi(ROUTE, buildInput(wetId));
  const { games } = await tournament.callApi('PUT /rounds/:roundNumber/draw', FIRST_ROUND);
  expect(games).toMatchObject([{ courtId: dryId }]);

  const { pausedCourtIds } = await tournament.callApi('DELETE /rounds/:roundNumber', FIRST_ROUND);
  expect(pausedCourtIds).toEqual([]);
  expect(await tournament.getErrorCode(ROUTE, buildInput(wetId))).toBe('tournament_not_started');
});

test('keeps a court for every four players of a King of the Hill', async ({ scenario }) => {
  const tournament = await createTournament(scenario, { format: 'king_of_hill', guestCount: 8 });
  const [{ courtId }] = await tournament.startRound(1);
  expect(await tournament.getErrorCode(ROUTE, buildInput(courtId))).toBe(
    'tournament_court_required',
  );
});

test('calls the teams of a paused court to the next court that frees', async ({ scenario }) => {
  const players = await scenario.createPlayers(2);
  const tournament = await createTeamTournament(scenario, { teams: [players], guestTeamCount: 3 });
  const [ownGame, otherGame] = await tournament.startPlay();
  const input = buildInput(ownGame.courtId);
  expect(await tournament.previewEffects(ROUTE, input)).toEqual({ gameInterrupted: {} });
  expect(listLiveGames(await tournament.callApi(ROUTE, input))).toEqual([otherGame]);

  const { body } = await tournament.sendResult(otherGame, { scoreA: 6, scoreB: 3 });
  expect(listLiveGames(body)).toMatchObject([{ id: ownGame.id, courtId: otherGame.courtId }]);
  expect((await listNotificationTitles(players[1])).slice(0, 3)).toEqual([
    'Your game is on Court 2',
    'Your game is called off',
    'Your game is on Court 1',
  ]);
});

test('counts each return of a court to play as an undo', async ({ scenario }) => {
  const tournament = await createTeamTournament(scenario, { guestTeamCount: 4 });
  const [{ courtId }] = await tournament.startPlay();
  const errorCodes = [];
  for (let attemptCount = 0; attemptCount <= 10; attemptCount += 1) {
    await tournament.callApi(ROUTE, buildInput(courtId));
    errorCodes.push(await tournament.getErrorCode(ROUTE, buildInput(courtId, false)));
  }
  expect(errorCodes).toEqual([...Array(10).fill(undefined), 'round_undo_limit_reached']);
});
