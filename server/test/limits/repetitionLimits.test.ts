import { addDays, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { countOutcomes, createClubs } from '../support/limits.ts';
import { buildMatch, createMatch } from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, TOMORROW } from '../support/slots.ts';
import { buildTournament, createTournament } from '../support/tournaments.ts';

const buildStart = (dayIndex) => ({
  startsAt: buildTbilisiTime(addDays(TOMORROW, dayIndex), '18:00'),
});

test('lists no match of an organiser who creates one and leaves its seat 200 times', async ({
  scenario,
}) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  const otherMatch = await createMatch(club, [await scenario.createPlayer()], buildStart(9));

  const outcomes = await countOutcomes(200, async () => {
    const creation = await player.sendRequest('POST /matches', { body: buildMatch(club) });
    const params = { matchId: creation.body.id, userId: player.id };
    return creation.error
      ? creation
      : player.sendRequest('DELETE /matches/:matchId/players/:userId', { params });
  });

  expect(outcomes).toEqual({ accepted: 10, match_limit_reached: 190 });
  expect((await player.callApi('GET /matches')).items).toMatchObject([{ id: otherMatch.id }]);
  expect((await player.callApi('GET /me/commitments')).organisedMatches.upcomingCount).toBe(10);
});

test('gives one account 20 seats in upcoming matches', async ({ scenario }) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  const organisers = await scenario.createPlayers(3);
  const outcomes = await countOutcomes(21, async (index) =>
    (await createMatch(club, [organisers[index % 3]], buildStart(index))).takeSeat(player, 1),
  );
  expect(outcomes).toEqual({ accepted: 20, seat_limit_reached: 1 });
});

test('gives one account 10 entries in upcoming tournaments', async ({ scenario }) => {
  const [club, user] = [await scenario.createClub(), await scenario.createPlayer()];
  const organiser = await scenario.createManager(club);
  const outcomes = await countOutcomes(11, async (index) => {
    const tournament = await createTournament(scenario, { club, organiser, ...buildStart(index) });
    return tournament.sendRequest('POST /entries', { user });
  });
  expect(outcomes).toEqual({ accepted: 10, entry_limit_reached: 1 });
  expect((await user.callApi('GET /me/commitments')).entries).toHaveLength(10);
});

test('gives one account 6 upcoming tournaments across external clubs', async ({ scenario }) => {
  const clubs = await createClubs(scenario, 7, { kind: 'external' });
  const organiser = await scenario.createPlayer();
  const outcomes = await countOutcomes(7, (index) =>
    organiser.sendRequest('POST /tournaments', { body: buildTournament(clubs[index]) }),
  );
  expect(outcomes).toEqual({ accepted: 6, organised_tournament_limit_reached: 1 });
});

test.for([
  { path: 'bookings', limit: 50, idName: 'bookingId', buildBody: buildSlot },
  { path: 'matches', limit: 30, idName: 'matchId', buildBody: buildMatch },
  { path: 'tournaments', limit: 10, idName: 'tournamentId', buildBody: buildTournament },
])(
  'limits the $path that an account creates and cancels to $limit a day',
  async ({ path, limit, idName, buildBody }, { scenario, clock }) => {
    const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
    async function createAndCancelResource() {
      const creation = await player.sendRequest(`POST /${path}`, { body: buildBody(club) });
      const params = { [idName]: creation.body.id };
      return creation.error
        ? creation
        : player.sendRequest(`POST /${path}/:${idName}/cancellation`, { params });
    }

    expect(await countOutcomes(limit + 1, createAndCancelResource)).toEqual({
      accepted: limit,
      daily_limit_reached: 1,
    });
    clock.advanceMinutes(MINUTES_PER_DAY);
    expect((await createAndCancelResource()).error).toBeUndefined();
  },
);

test("limits one author's scores of a game, and a tournament's substitutions", async ({
  scenario,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const [game] = await tournament.startRound(1);
  const substitution = { params: { entryId: game.teamA[0] }, body: { guestName: 'Dato' } };

  expect(
    await countOutcomes(21, (index) => tournament.sendScore(game, [index, 21 - index])),
  ).toEqual({ accepted: 20, score_edit_limit_reached: 1 });
  expect(
    await countOutcomes(49, () =>
      tournament.sendRequest('POST /entries/:entryId/substitutions', substitution),
    ),
  ).toEqual({ accepted: 48, substitution_limit_reached: 1 });
});

test("limits a day's questionnaires and a coach's verifications", async ({ server, scenario }) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const submitAnswers = (index) =>
    student.sendRequest('PUT /me/questionnaires/:sport', {
      params: { sport: 'tennis' },
      body: { answers: Array(8).fill(index % 2) },
    });
  const body = { playerId: student.id, sport: 'padel', ratingMilli: 4000 };

  expect(await countOutcomes(11, submitAnswers)).toEqual({ accepted: 10, daily_limit_reached: 1 });
  expect(await countOutcomes(51, () => coach.sendRequest('POST /verifications', { body }))).toEqual(
    { accepted: 50, daily_limit_reached: 1 },
  );
});

test('ends the oldest of 51 sessions', async ({ scenario, clock }) => {
  const oldestSession = await scenario.createPlayer();
  clock.advanceMinutes(1);
  for (let index = 0; index < 49; index += 1) await scenario.signIn(oldestSession);
  expect((await oldestSession.sendRequest('GET /me')).status).toBe(200);
  await scenario.signIn(oldestSession);
  expect((await oldestSession.sendRequest('GET /me')).status).toBe(401);
});

test('stops the desk of a club with 50,000 rows until it is approved', async ({ scenario }) => {
  const club = await scenario.createClub({ status: 'pending' });
  const manager = await scenario.createManager(club);
  await sql`insert into customers (club_id, created_at)
    select ${club.id}, now() from generate_series(1, 49999)`.execute(scenario.db);
  const addCustomer = () =>
    manager.sendRequest('POST /clubs/:clubId/customers', {
      params: { clubId: club.id },
      body: { name: 'Dato', phone: '555123456' },
    });

  expect(await countOutcomes(2, addCustomer)).toEqual({
    accepted: 1,
    pending_club_limit_reached: 1,
  });
  await scenario.db.updateTable('clubs').set({ status: 'active' }).execute();
  expect((await addCustomer()).error).toBeUndefined();
});
