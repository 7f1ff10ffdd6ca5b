import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import {
  createMatch,
  createPlayedMatch,
  listIds,
  listNotificationTypes,
  listRatings,
  RESULT_SUBMISSION_TIME,
  STRAIGHT_SETS,
} from '../support/matches.ts';

const UNCHANGED_RATINGS = [3000, 3000, 3000, 3000];

test('changes all four ratings once when an opponent confirms, and stores the explanation', async ({
  scenario,
  clock,
}) => {
  const players = await scenario.createPlayers(4);
  const match = await createMatch(await scenario.createClub(), players);
  expect((await match.submitResult(players[1])).error.code).toBe('match_not_played');
  clock.setTime(RESULT_SUBMISSION_TIME);
  expect((await match.confirmResult(players[2])).error.code).toBe('result_not_reported');
  await match.submitResult(players[1]);
  expect((await match.confirmResult(players[0])).error.code).toBe('opponent_answer_required');
  expect(await listRatings(players)).toEqual(UNCHANGED_RATINGS);

  await match.confirmResult(players[2], STRAIGHT_SETS);
  const { body } = await match.confirmResult(players[3]);
  expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);
  expect([body.status, body.seats[3].ratingChange]).toEqual([
    'scored',
    { beforeMilli: 3000, afterMilli: 2820, kFactorMilli: 300, expectedScore: 0.5 },
  ]);
  expect((await players[0].callApi('GET /me')).ratings).toMatchObject([
    { reliability: 10, ratedMatchCount: 1 },
  ]);
  expect(await players[3].listNotifications()).toMatchObject([
    { title: 'Result confirmed: Loss 3–6 4–6', path: match.path },
    { title: 'Confirm your result: Loss 3–6 4–6' },
  ]);
  expect((await match.submitResult(players[1], [[6, 0]])).error.code).toBe('result_confirmed');
});

test.for([
  ['a friendly match', 'friendly', STRAIGHT_SETS, false],
  [
    'a draw',
    'competitive',
    [
      [6, 3],
      [3, 6],
      [4, 1],
    ],
    true,
  ],
])(
  'records %s without changing a rating',
  async ([, matchType, sets, isLastSetUnfinished], { server, scenario }) => {
    const { players, match } = await createPlayedMatch(server, scenario, { matchType });
    await match.submitResult(players[0], sets, isLastSetUnfinished);
    await match.confirmResult(players[2], sets);
    expect(await listRatings(players)).toEqual(UNCHANGED_RATINGS);
    expect(
      await players[0].callApi('GET /players/:userId', { params: { userId: players[0].id } }),
    ).toMatchObject({
      rating: { reliability: 0 },
      recentMatches: [{ id: match.id, score: { sets, isLastSetUnfinished }, ratingChange: null }],
    });
  },
);

test('refuses an impossible score and names the set', async ({ server, scenario }) => {
  const { players, match } = await createPlayedMatch(server, scenario);
  expect(
    (
      await match.submitResult(players[0], [
        [6, 3],
        [6, 5],
      ])
    ).error,
  ).toMatchObject({ code: 'invalid_set', field: 'sets', setNumber: 2 });
  for (const sets of [[], [[6]], [[6, -1]], [[1e12, 0]], Array.from({ length: 4 }, () => [6, 0])])
    expect((await match.submitResult(players[0], sets)).error.code).toBe('validation_failed');
});

test('confirms automatically 48 hours after the last correction', async ({
  server,
  scenario,
  clock,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario);
  await match.submitResult(players[0], [[6, 0]]);
  clock.advanceMinutes(47 * 60);
  expect((await match.submitResult(players[1])).error.code).toBe('result_already_reported');
  await match.submitResult(players[0]);

  clock.advanceMinutes(48 * 60 - 1);
  await match.submitResult(players[0]);
  await scenario.runJobs();
  expect(await listRatings(players)).toEqual(UNCHANGED_RATINGS);
  clock.advanceMinutes(1);
  expect((await match.disputeResult(players[2])).error.code).toBe('result_confirmed');
  await scenario.runJobs();
  expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);
});

test('keeps a disputed result unapplied, and hides its reason from non-participants', async ({
  server,
  scenario,
  clock,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  expect((await match.disputeResult(players[2], ' ')).error.code).toBe('validation_failed');
  await match.disputeResult(players[2], 'We won');
  expect((await match.confirmResult(players[3])).error.code).toBe('result_disputed');
  expect((await match.submitResult(players[0], [[6, 0]])).error.code).toBe('result_disputed');
  clock.advanceMinutes(72 * 60);
  await scenario.runJobs();

  expect(await listRatings(players)).toEqual(UNCHANGED_RATINGS);
  expect(await listNotificationTypes(players[0])).toEqual(['matches.resultDisputed']);
  expect((await match.getDetails(await scenario.createPlayer())).result.disputeReason).toBeNull();
  expect((await (await scenario.createAdmin()).callApi('GET /admin/disputes')).items).toMatchObject(
    [{ status: 'disputed', result: { disputedBy: players[2].id, disputeReason: 'We won' } }],
  );
});

test.for([
  [
    'upheld',
    undefined,
    'scored',
    [3180, 3180, 2820, 2820],
    'resultUpheld',
    'upheld the score: Win 6–3 6–4',
  ],
  [
    'corrected',
    [[4, 6]],
    'scored',
    [2835, 2835, 3165, 3165],
    'resultCorrected',
    'changed the score: Loss 4–6',
  ],
  ['voided', undefined, 'cancelled', UNCHANGED_RATINGS, 'resultVoided', 'voided the result'],
] as const)(
  'resolves a dispute as %s, once',
  async ([resolution, sets, status, expectedRatings, action, decision], { server, scenario }) => {
    const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
    const admin = await scenario.createAdmin();
    await match.disputeResult(players[2]);
    expect((await match.resolveDispute(admin, 'corrected')).error.code).toBe('validation_failed');
    await match.resolveDispute(admin, resolution, sets);

    expect((await match.resolveDispute(admin, resolution, sets)).body).toMatchObject({
      status,
      result: { resolution },
    });
    expect((await match.resolveDispute(admin, 'corrected', [[6, 0]])).error.code).toBe(
      'dispute_not_open',
    );
    expect(await listRatings(players)).toEqual(expectedRatings);
    expect((await players[0].listNotifications())[0].title).toBe(`An administrator ${decision}`);
    expect((await admin.callApi('GET /admin/disputes')).items).toEqual([]);
    expect(
      await scenario.db.selectFrom('adminActions').select(['action', 'targetId']).execute(),
    ).toEqual([{ action, targetId: match.id }]);
  },
);

test('corrects the teams with the score, and lets the new opponents confirm both', async ({
  server,
  scenario,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario);
  const [reporter, formerPartner, partner] = players;
  await scenario.db
    .updateTable('users')
    .set({ language: 'ru' })
    .where('id', '=', partner.id)
    .execute();
  const submitTeams = (teamA) =>
    match.sendRequest(reporter, 'PUT /matches/:matchId/result', {
      sets: STRAIGHT_SETS,
      teamA: listIds(teamA),
    });
  const confirmTeams = (caller, teamA) =>
    match.sendRequest(caller, 'POST /matches/:matchId/result/confirmation', {
      sets: STRAIGHT_SETS,
      teamA: listIds(teamA),
    });

  expect((await submitTeams([reporter, await scenario.createPlayer()])).error.code).toBe(
    'match_players_changed',
  );
  await submitTeams([reporter, partner]);
  await submitTeams([reporter, partner]);
  expect(await formerPartner.listNotifications()).toMatchObject([
    { title: 'Teams corrected. Your result: Loss 3–6 4–6' },
  ]);
  expect(await partner.listNotifications()).toMatchObject([
    { title: 'Составы исправлены. Ваш результат: Победа 6–3 6–4' },
  ]);

  expect((await confirmTeams(partner, [reporter, partner])).error.code).toBe(
    'opponent_answer_required',
  );
  expect((await confirmTeams(players[3], [reporter, formerPartner])).error.code).toBe(
    'result_changed',
  );
  await confirmTeams(formerPartner, [partner, reporter]);
  expect(await listRatings(players)).toEqual([3180, 2820, 3180, 2820]);
});

test('scores a competitive match with a guest as a friendly one', async ({ scenario, clock }) => {
  const players = await scenario.createPlayers(3);
  const match = await createMatch(await scenario.createClub(), players);
  await match.seatGuest(players[0], 3, 'Dato');
  clock.setTime(RESULT_SUBMISSION_TIME);
  await match.submitResult(players[0]);

  expect((await match.confirmResult(players[2])).body).toMatchObject({
    status: 'scored',
    matchType: 'friendly',
  });
  expect(await listRatings(players)).toEqual([3000, 3000, 3000]);
  const profile = await players[0].callApi('GET /players/:userId', {
    params: { userId: players[0].id },
  });
  expect(profile.missingMatchCount).toBe(5);
});
