import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import { countOutcomes, requestCode, submitCode } from '../support/limits.ts';
import { buildUserInput } from '../support/moderation.ts';
import { tryBookCourt } from '../support/orders.ts';

const PHONE = '+995555123456';
const TWO_YEARS_LATER = new Date('2029-03-01T10:00:00+04:00');

const buildForeignPhone = (index) => `+38067${1_000_000 + index}`;

async function signInByCode(scenario, codeSender, phone, address?) {
  const request = await requestCode(scenario, phone, address);
  return request.error ? request : submitCode(scenario, phone, codeSender.getLatestCode(phone));
}

test('sends 100 of 1,010 foreign codes from one IPv6 /64, and still signs up a Georgian number', async ({
  scenario,
  codeSender,
  clock,
}) => {
  const outcomes = await countOutcomes(1010, (index) => {
    if (index === 500) clock.advanceMinutes(60);
    return requestCode(scenario, buildForeignPhone(index), `2001:db8:0:100::${index.toString(16)}`);
  });

  expect(outcomes).toEqual({
    accepted: 100,
    codesPerAddressPerHour: 400,
    newNumberCodesPerAddressPerDay: 510,
  });
  expect((await requestCode(scenario, buildForeignPhone(2000), '2001:db8:0:1ff::1')).status).toBe(
    429,
  );
  expect((await requestCode(scenario, buildForeignPhone(2000), '2001:db8:0:200::1')).status).toBe(
    200,
  );
  expect((await signInByCode(scenario, codeSender, PHONE, '2001:db8:0:100::1')).status).toBe(200);
});

test('counts an IPv4 address and its IPv6 form as one', async ({ scenario, clock }) => {
  const outcomes = await countOutcomes(6, (index) => {
    clock.advanceMinutes(1);
    return requestCode(scenario, PHONE, index % 2 ? '::ffff:192.0.2.1' : '192.0.2.1');
  });
  expect(outcomes).toEqual({ accepted: 5, codesPerNumberPerAddressPerDay: 1 });
  expect((await requestCode(scenario, PHONE, '::ffff:192.0.2.2')).status).toBe(200);
});

test('signs up 40 players from one address, each after a second code', async ({
  scenario,
  codeSender,
  clock,
}) => {
  const buildPhone = (index) => `+995555${200_000 + index}`;
  expect(await countOutcomes(40, (index) => requestCode(scenario, buildPhone(index)))).toEqual({
    accepted: 40,
  });
  clock.advanceMinutes(1);
  expect(
    await countOutcomes(40, (index) => signInByCode(scenario, codeSender, buildPhone(index))),
  ).toEqual({ accepted: 40 });
});

test("keeps a ban and the number's code count through 100 deletions", async ({
  server,
  scenario,
  codeSender,
  clock,
}) => {
  const club = await scenario.createClub();
  await scenario.banPlayer(club, { phone: PHONE });

  const outcomes = await countOutcomes(100, async (index) => {
    clock.advanceMinutes(1);
    const session = await signInByCode(scenario, codeSender, PHONE, `192.0.2.${index}`);
    if (session.error) return session;
    const player = createApiClient(server.origin, session.body.token);
    expect(await tryBookCourt(player, club)).toBe('banned_from_club');
    return player.sendRequest('DELETE /me');
  });

  expect(outcomes).toEqual({ accepted: 20, codesPerNumberPerDay: 80 });
  clock.advanceMinutes(MINUTES_PER_DAY);
  expect((await requestCode(scenario, PHONE)).status).toBe(200);
});

test('keeps a suspension and a ban for 2 years after the deletion', async ({
  scenario,
  codeSender,
  clock,
}) => {
  const [club, admin] = [await scenario.createClub(), await scenario.createAdmin()];
  const player = await scenario.createPlayer({ phone: PHONE });
  for (const bannedPlayer of [player, await scenario.createPlayer()])
    await scenario.banPlayer(club, bannedPlayer);
  await admin.callApi('PUT /admin/users/:userId/suspension', buildUserInput(player));
  await admin.callApi('DELETE /admin/users/:userId', buildUserInput(player));
  async function countRetainedRows() {
    await scenario.runJobs();
    return Promise.all(
      ['suspendedPhones', 'clubBans'].map(
        async (table) => (await scenario.db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  }

  const telegramUser = await scenario.createPlayer({ phone: null, telegramId: '42' });
  await requestCode(scenario, PHONE);
  const body = { phone: PHONE, code: codeSender.getLatestCode(PHONE) };
  expect((await telegramUser.sendRequest('PUT /me/phone', { body })).error.code).toBe(
    'phone_account_suspended',
  );

  clock.setTime(new Date(TWO_YEARS_LATER.getTime() - 60_000));
  expect(await countRetainedRows()).toEqual([1, 2]);
  expect((await signInByCode(scenario, codeSender, PHONE)).error.code).toBe('account_suspended');
  expect(
    await scenario.db.selectFrom('users').select('id').where('phone', '=', PHONE).execute(),
  ).toEqual([]);

  clock.setTime(TWO_YEARS_LATER);
  expect((await signInByCode(scenario, codeSender, PHONE)).status).toBe(200);
  expect(await countRetainedRows()).toEqual([0, 1]);
});

test("lifts the suspension of one number, also a deleted account's, and logs it once", async ({
  scenario,
  codeSender,
}) => {
  const admin = await scenario.createAdmin();
  const players = await scenario.createPlayers(3);
  for (const player of players)
    await admin.callApi('PUT /admin/users/:userId/suspension', buildUserInput(player));
  for (const player of players.slice(1))
    await admin.callApi('DELETE /admin/users/:userId', buildUserInput(player));
  for (const { phone } of [players[0], players[1], players[1]])
    await admin.callApi('POST /admin/suspension-removals', { body: { phone } });

  const errorCodes = [];
  for (const { phone } of players)
    errorCodes.push((await signInByCode(scenario, codeSender, phone)).error?.code);
  expect(errorCodes).toEqual([undefined, undefined, 'account_suspended']);
  const { items } = await admin.callApi('GET /admin/actions');
  expect(items.filter(({ action }) => action === 'suspensionLifted')).toMatchObject([
    { targetId: players[1].id },
    { targetId: players[0].id },
  ]);
});

test("keeps two attempts for a code's requester, whatever other addresses guess", async ({
  scenario,
  codeSender,
}) => {
  await requestCode(scenario, PHONE);
  const code = codeSender.getLatestCode(PHONE);
  const wrongCode = code === '000000' ? '000001' : '000000';
  const outcomes = await countOutcomes(10, (index) =>
    submitCode(scenario, PHONE, wrongCode, `192.0.2.${index}`),
  );
  expect(outcomes).toEqual({ invalid_code: 3, code_attempts_exceeded: 7 });

  expect((await submitCode(scenario, PHONE, wrongCode)).error.code).toBe('invalid_code');
  expect((await submitCode(scenario, PHONE, code)).status).toBe(200);
});
