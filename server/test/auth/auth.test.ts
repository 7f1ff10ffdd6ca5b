import { expect, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';

const PHONE = '+995555123456';

const requestCode = ({ anonymous }, phone = PHONE) =>
  anonymous.sendRequest('POST /auth/phone-codes', { body: { phone } });
const submitCode = ({ anonymous }, code, phone = PHONE) =>
  anonymous.sendRequest('POST /auth/phone-sessions', { body: { phone, code } });
const buildWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test('reaches one account from every spelling of a number', async ({
  scenario,
  codeSender,
  clock,
}) => {
  const userIds = new Set();
  for (const phone of [
    '555 12 34 56',
    '0555123456',
    '+995 (555) 12-34-56',
    '995555123456',
    '\u202A+995 555 123456\u202C',
  ]) {
    await requestCode(scenario, phone);
    userIds.add((await submitCode(scenario, codeSender.getLatestCode(PHONE), phone)).body.user.id);
    clock.advanceMinutes(1);
  }
  expect(userIds.size).toBe(1);
});

test('accepts a foreign number and rejects an invalid one', async ({ scenario }) => {
  expect((await requestCode(scenario, '+380 67 123 4567')).body.phone).toBe('+380671234567');
  expect((await requestCode(scenario, '123')).error).toMatchObject({
    code: 'invalid_phone',
    field: 'phone',
  });
});

test('stores only a hash of the six-digit code, and accepts the code once', async ({
  scenario,
  codeSender,
}) => {
  await requestCode(scenario);
  const code = codeSender.getLatestCode(PHONE);
  const { codeHash } = await scenario.db
    .selectFrom('phoneCodes')
    .select('codeHash')
    .executeTakeFirst();
  expect(code).toMatch(/^\d{6}$/);
  expect(codeHash.includes(code)).toBe(false);

  const responses = await Promise.all([submitCode(scenario, code), submitCode(scenario, code)]);
  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['code_expired']);
});

test('rejects a code after 5 minutes', async ({ scenario, codeSender, clock }) => {
  await requestCode(scenario);
  clock.advanceMinutes(5);
  expect((await submitCode(scenario, codeSender.getLatestCode(PHONE))).error.code).toBe(
    'code_expired',
  );
});

test('compares exactly 5 of 30 concurrent guesses, then rejects the correct code', async ({
  scenario,
  codeSender,
}) => {
  await requestCode(scenario);
  const code = codeSender.getLatestCode(PHONE);
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => submitCode(scenario, buildWrongCode(code))),
  );
  expect(responses.filter(({ error }) => error.code === 'invalid_code')).toHaveLength(5);
  expect((await submitCode(scenario, code)).error.code).toBe('code_attempts_exceeded');
});

test('allows a resend after 60 seconds and 5 codes per number and address a day', async ({
  scenario,
  clock,
}) => {
  const responses = await Promise.all([requestCode(scenario), requestCode(scenario)]);
  expect(responses.flatMap(({ error }) => error ?? [])).toMatchObject([
    { code: 'code_resend_too_soon', retryAfterSeconds: 60 },
  ]);
  const statuses = [];
  for (let index = 0; index < 5; index += 1) {
    clock.advanceMinutes(1);
    statuses.push((await requestCode(scenario)).status);
  }
  expect(statuses).toEqual([...Array(4).fill(200), 429]);
  clock.advanceMinutes(24 * 60);
  expect((await requestCode(scenario)).status).toBe(200);
});

function insertCodes({ db }, rowCount, values) {
  const rows = Array.from({ length: rowCount }, () => ({
    phoneHash: Buffer.alloc(32),
    isGeorgian: true,
    status: 'sent',
    codeHash: Buffer.alloc(32),
    ...values,
  }));
  return db.insertInto('phoneCodes').values(rows).execute();
}

test('allows 100 codes per address an hour, undelivered ones included', async ({
  scenario,
  clock,
}) => {
  await insertCodes(scenario, 99, {
    clientAddress: '127.0.0.1',
    isNewNumber: false,
    status: 'undelivered',
    createdAt: clock.getTime(),
  });
  expect((await requestCode(scenario)).status).toBe(200);
  expect((await requestCode(scenario, '555000111')).error.limitName).toBe('codesPerAddressPerHour');
});

test('keeps sending codes to existing accounts and foreign numbers after the daily total for new Georgian numbers', async ({
  scenario,
  clock,
}) => {
  const player = await scenario.createPlayer();
  await insertCodes(scenario, 1000, {
    clientAddress: 'other',
    isNewNumber: true,
    createdAt: clock.getTime(),
  });
  expect((await requestCode(scenario)).error.limitName).toBe('newNumberCodesPerDay');
  expect((await requestCode(scenario, player.phone)).status).toBe(200);
  expect((await requestCode(scenario, '+380671234567')).status).toBe(200);
});

test('returns sign_in_unavailable when the sender fails, and allows a retry after 60 seconds', async ({
  clock,
  scenario,
  codeSender,
}) => {
  const sendCode = vi.spyOn(codeSender, 'sendCode').mockRejectedValue(new Error('timeout'));
  expect((await requestCode(scenario)).error.code).toBe('sign_in_unavailable');
  sendCode.mockRestore();
  expect((await requestCode(scenario)).error).toMatchObject({
    retryAfterSeconds: 60,
    isSent: false,
  });
  clock.advanceMinutes(1);
  expect((await requestCode(scenario)).status).toBe(200);
});

test('refuses a signed-out, suspended, tampered or expired session at once', async ({
  scenario,
  server,
  clock,
}) => {
  const [signedOutPlayer, suspendedPlayer, activePlayer] = await scenario.createPlayers(3);
  await Promise.all(
    [signedOutPlayer, suspendedPlayer, activePlayer].map((player) => player.callApi('GET /me')),
  );
  await signedOutPlayer.callApi('DELETE /auth/session');
  await scenario.db
    .updateTable('users')
    .set({ suspendedAt: clock.getTime() })
    .where('id', '=', suspendedPlayer.id)
    .execute();
  const tamperedClient = createApiClient(
    server.origin,
    activePlayer.token.replace(/[^.]+$/, signedOutPlayer.token.split('.')[2]),
  );

  expect((await signedOutPlayer.sendRequest('GET /me')).error).toMatchObject({
    status: 401,
    isAccountDeleted: false,
  });
  expect((await suspendedPlayer.sendRequest('GET /me')).error.code).toBe('account_suspended');
  expect((await tamperedClient.sendRequest('GET /me')).status).toBe(401);
  clock.advanceMinutes(181 * 24 * 60);
  expect((await activePlayer.sendRequest('GET /me')).status).toBe(401);
});
