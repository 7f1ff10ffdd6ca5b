import { expect } from 'vitest';
import { bookLesson, createCoach, createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createMatch } from '../support/matches.ts';

const sendVerification = (coach, player, overrides?) =>
  coach.sendRequest('POST /verifications', {
    body: { playerId: player.id, sport: 'padel', ratingMilli: 5500, ...overrides },
  });
const getRating = async (player) => (await player.callApi('GET /me')).ratings[0];

test("sets the stated level and records the coach in the player's history", async ({
  server,
  scenario,
}) => {
  const [coach, player] = [await createCoach(server, scenario), await scenario.createPlayer()];
  await sendVerification(coach, player);

  expect(await getRating(player)).toMatchObject({ ratingMilli: 5500, isVerified: true });
  const history = await scenario.db
    .selectFrom('ratingHistory')
    .select(['actorId', 'beforeMilli', 'afterMilli'])
    .where('reason', '=', 'verification')
    .execute();
  expect(history).toEqual([{ actorId: coach.id, beforeMilli: 3000, afterMilli: 5500 }]);
  expect(await player.listNotifications()).toMatchObject([
    { body: 'Coach Levan A. confirmed level 5.50.' },
  ]);
});

test('refuses an uncertified coach, another sport, the coach, and a player without a phone', async ({
  server,
  scenario,
}) => {
  const [coach, player] = [await createCoach(server, scenario), await scenario.createPlayer()];
  const responses = [
    await sendVerification(await createCoach(server, scenario, { isCertified: false }), player),
    await sendVerification(coach, player, { sport: 'tennis' }),
    await sendVerification(coach, coach),
    await sendVerification(coach, await scenario.createPlayer({ phone: null })),
    await sendVerification(coach, player, { ratingMilli: 7001 }),
  ];
  expect(responses.map(({ error }) => error.code)).toEqual([
    'coach_not_certified',
    'sport_not_taught',
    'self_verification',
    'player_phone_required',
    'validation_failed',
  ]);
});

test('undoes verifications from the newest to the oldest, each once', async ({
  server,
  scenario,
}) => {
  const [coach, player] = [await createCoach(server, scenario), await scenario.createPlayer()];
  const admin = await scenario.createAdmin();
  await sendVerification(coach, player, { ratingMilli: 4000 });
  await sendVerification(coach, player, { ratingMilli: 6000 });
  const [newerVerification, olderVerification] = (
    await admin.callApi('POST /admin/verification-searches', { body: { text: 'levan' } })
  ).items;
  const sendUndo = ({ id }) =>
    admin.sendRequest('DELETE /admin/verifications/:verificationId', {
      params: { verificationId: id },
    });

  expect((await sendUndo(olderVerification)).error.code).toBe('verification_superseded');
  await sendUndo(newerVerification);
  expect((await sendUndo(newerVerification)).status).toBe(204);
  expect(await getRating(player)).toMatchObject({ ratingMilli: 4000, isVerified: true });
  await sendUndo(olderVerification);
  expect(await getRating(player)).toMatchObject({ ratingMilli: 3000, isVerified: false });
});

test.for([
  ['removes the rating', false, []],
  ['keeps the minimum for a competitive seat', true, [{ ratingMilli: 1000, isVerified: false }]],
])(
  'undoing the verification that gave a first rating %s',
  async ([, isSeated, expected], { server, scenario }) => {
    const [coach, player] = [await createCoach(server, scenario), await scenario.createPlayer()];
    const admin = await scenario.createAdmin();
    await scenario.db.deleteFrom('ratings').where('userId', '=', player.id).execute();
    const params = { verificationId: (await sendVerification(coach, player)).body.id };
    if (isSeated) await createMatch(await scenario.createClub(), [player]);
    await admin.callApi('DELETE /admin/verifications/:verificationId', { params });

    expect((await player.callApi('GET /me')).ratings).toMatchObject(expected);
    expect((await player.listNotifications())[0].body).toMatch(isSeated ? '1.00' : 'no rating');
  },
);

test("searches names literally, and lists the coach's students by default", async ({
  server,
  scenario,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  await bookLesson(student, coach.buildLesson());
  for (const displayName of ['Nino 100%', 'ნინო']) await scenario.createPlayer({ displayName });
  async function searchNames(name?) {
    const { items } = await coach.callApi('POST /me/coach/player-searches', {
      body: { sport: 'padel', text: name },
    });
    return items.map(({ displayName }) => displayName);
  }
  expect(await searchNames()).toEqual([student.displayName]);
  expect(await searchNames('%')).toEqual(['Nino 100%']);
  expect(await searchNames('NINO')).toEqual(['Nino 100%']);
  expect(await searchNames('ნინ')).toEqual(['ნინო']);
  expect(await searchNames('Levan')).toEqual([]);
});
