import { addMinutes } from '@padel/core/domain/dates.ts';
import { resolveViewedCity } from '@padel/core/domain/viewedCity.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { countOutcomes } from '../support/limits.ts';
import {
  buildMatch,
  createMatch,
  createPlayedMatch,
  insertPlayedMatch,
  listRatings,
  MATCH_START,
  STRAIGHT_SETS,
} from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TOMORROW } from '../support/slots.ts';

const getProfile = (player) =>
  player.callApi('GET /players/:userId', { params: { userId: player.id } });

async function tryLowestAnswers(player, sport = 'padel') {
  const input = { params: { sport }, body: { answers: Array(8).fill(0) } };
  return (await player.sendRequest('PUT /me/questionnaires/:sport', input)).error?.code;
}

test('rates none of 12 matches that start in a second and are scored at once', async ({
  scenario,
  clock,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
  const buildStart = () => ({ startsAt: new Date(clock.getTime().getTime() + 1000) });
  const match = await createMatch(club, players, buildStart());
  clock.setTime(buildStart().startsAt);

  expect((await match.submitResult(players[0])).error).toMatchObject({
    code: 'match_not_played',
    delayMinutes: 30,
  });
  expect(
    await countOutcomes(11, () =>
      players[0].sendRequest('POST /matches', { body: buildMatch(club, buildStart()) }),
    ),
  ).toEqual({ match_overlap: 11 });
  expect(await getProfile(players[0])).toMatchObject({
    rating: { ratingMilli: 3000 },
    cityRank: null,
  });
});

test.for(['confirmResult', 'disputeResult'])(
  'takes a score after 30 minutes, and keeps the time occupied after %s',
  async (answer, { scenario, clock }) => {
    const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
    const match = await createMatch(club, players);
    const getTime = (minutes) => addMinutes(new Date(MATCH_START), minutes);
    const sendCreation = (minutes) =>
      players[0].sendRequest('POST /matches', {
        body: buildMatch(club, { startsAt: getTime(minutes) }),
      });

    clock.setTime(getTime(29));
    expect((await match.submitResult(players[0])).error.code).toBe('match_not_played');
    clock.advanceMinutes(1);
    await match.submitResult(players[0]);
    expect((await match[answer](players[2])).status).toBe(200);
    expect((await sendCreation(89)).error.code).toBe('match_overlap');
    expect((await sendCreation(90)).status).toBe(201);
  },
);

test('allows 4 competitive matches on a date, whether created, joined or moved', async ({
  scenario,
  clock,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
  const [player] = players;
  for (const time of ['10:00', '11:00', '12:00', '13:00']) {
    const startsAt = buildTbilisiTime(TOMORROW, time);
    const match = await createMatch(club, players, { startsAt, durationMinutes: 30 });
    clock.setTime(addMinutes(new Date(startsAt), 30));
    await match.submitResult(player);
    expect((await match.confirmResult(players[2])).body.status).toBe('scored');
  }
  const startsAt = buildTbilisiTime(TOMORROW, '15:00');
  const organiser = await scenario.createPlayer();
  const fifth = await createMatch(club, [organiser], { startsAt });
  const sendCreation = (matchType) =>
    player.sendRequest('POST /matches', { body: buildMatch(club, { startsAt, matchType }) });

  expect((await fifth.takeSeat(player, 1)).error.code).toBe('competitive_limit_reached');
  expect((await sendCreation('competitive')).error.code).toBe('competitive_limit_reached');
  expect((await sendCreation('friendly')).status).toBe(201);

  const movedMatch = await createMatch(club, [organiser, player]);
  const { id: bookingId } = await organiser.bookCourt(buildSlot(club, { date: TOMORROW }));
  const { body } = await movedMatch.sendRequest(organiser, 'PUT /matches/:matchId/booking', {
    bookingId,
  });
  expect(body.seats).toMatchObject([{ userId: organiser.id }]);
});

test("refuses a loser's questionnaire before the confirmation, so the winners gain in full", async ({
  server,
  scenario,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });

  expect(await tryLowestAnswers(players[2])).toBe('questionnaire_locked');
  await match.confirmResult(players[2]);
  expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);
});

test('locks the questionnaire of one sport while a competitive match is not cancelled', async ({
  scenario,
  clock,
}) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  await createMatch(club, [player], {
    matchType: 'friendly',
    startsAt: buildTbilisiTime(FRIDAY, '21:00'),
  });
  expect(await tryLowestAnswers(player)).toBeUndefined();
  await tryLowestAnswers(player, 'tennis');

  await createMatch(club, [player]);
  expect(await tryLowestAnswers(player)).toBe('questionnaire_locked');
  expect(await tryLowestAnswers(player, 'tennis')).toBeUndefined();
  expect((await player.callApi('GET /me/commitments')).competitiveSports).toEqual(['padel']);
  clock.setTime(new Date(MATCH_START));
  expect(await tryLowestAnswers(player)).toBeUndefined();
});

test("shows a past match with the ratings at its start, and an upcoming one with today's", async ({
  scenario,
  clock,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
  const first = await createMatch(club, players);
  const second = await createMatch(club, players, {
    matchType: 'friendly',
    startsAt: buildTbilisiTime(FRIDAY, '20:00'),
  });
  const upcomingMatch = await createMatch(club, players, {
    startsAt: buildTbilisiTime(FRIDAY, '23:00'),
  });
  clock.setTime(new Date(buildTbilisiTime(FRIDAY, '22:00')));
  await first.submitResult(players[0]);
  await first.confirmResult(players[2]);

  const listSeatRatings = async (match) =>
    (await match.getDetails(players[0])).seats.map(({ ratingMilli }) => ratingMilli);
  expect(await listSeatRatings(first)).toEqual(Array(4).fill(3000));
  expect(await listSeatRatings(second)).toEqual(Array(4).fill(3000));
  expect(await listSeatRatings(upcomingMatch)).toEqual([3180, 3180, 2820, 2820]);
});

test.for([
  [0, undefined],
  [1, 'own_dispute'],
])(
  "lets the submitter's partner dispute, and with %i other administrators answers their decision with %s",
  async ([otherAdminCount, expectedCode], { server, scenario }) => {
    const admin = await scenario.createAdmin();
    await scenario.createPlayers(otherAdminCount, { isAdmin: true });
    const [submitter, ...opponents] = await scenario.createPlayers(3);
    const match = await insertPlayedMatch(
      server,
      await scenario.createClub(),
      [submitter, admin, ...opponents],
      { sets: STRAIGHT_SETS },
    );

    expect((await match.disputeResult(submitter)).error.code).toBe('opponent_answer_required');
    expect((await match.confirmResult(admin)).error.code).toBe('opponent_answer_required');
    expect((await match.disputeResult(admin)).body.status).toBe('disputed');
    expect((await admin.callApi('GET /admin/disputes')).adminCount).toBe(otherAdminCount + 1);
    expect((await match.resolveDispute(admin, 'voided')).error?.code).toBe(expectedCode);
  },
);

test('keeps the home city and rank while another is viewed, and requires a choice once it is inactive', async ({
  server,
  scenario,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
  const [player] = players;
  for (let daysAgo = 1; daysAgo <= 5; daysAgo += 1)
    await insertPlayedMatch(server, club, players, {
      daysAgo,
      sets: STRAIGHT_SETS,
      isConfirmed: true,
    });
  await scenario.db.updateTable('cities').set({ isActive: true }).execute();
  const listCities = async () => (await player.callApi('GET /config')).cities;
  const [tbilisi, batumi] = await listCities();
  const resolveCity = async (viewedCityId?) =>
    resolveViewedCity(await listCities(), { viewedCityId, homeCityId: player.cityId });

  expect(await resolveCity()).toEqual({ city: tbilisi, isChoiceRequired: false });
  expect(await resolveCity(batumi.id)).toEqual({ city: batumi, isChoiceRequired: false });
  await player.callApi('GET /matches', { query: { cityId: batumi.id } });
  expect(await getProfile(player)).toMatchObject({ cityId: tbilisi.id, cityRank: 1 });

  const admin = await scenario.createAdmin();
  await admin.callApi('PATCH /admin/cities/:cityId', {
    params: { cityId: tbilisi.id },
    body: { isActive: false },
  });
  expect(await resolveCity()).toEqual({ city: batumi, isChoiceRequired: true });
  expect(await resolveCity(batumi.id)).toEqual({ city: batumi, isChoiceRequired: false });
});
