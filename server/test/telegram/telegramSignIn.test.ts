import { expect } from 'vitest';
import { signContact, signInitData } from '../../dev/fakeTelegram.ts';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';

// Signed for the development token at SIGNED_AT by an independent implementation.
const SIGNED_AT = '2027-01-15T08:00:00Z';
const INIT_DATA =
  'query_id=AAE1&user=%7B%22id%22%3A1001%2C%22first_name%22%3A%22Ann%22%7D&auth_date=1800000000&signature=c2ln&hash=0c8d6bff5559c23ac9c128005b65530e32a5b448e940cc666f3f6b3beaafc5e7';
const ESCAPED_INIT_DATA =
  'user=%7B%22id%22%3A7000000002%2C%22first_name%22%3A%22%E1%83%98%E1%83%90%22%2C%22photo_url%22%3A%22https%3A%5C%2F%5C%2Fa.test%5C%2F1.svg%22%7D&chat_instance=-42&chat_type=sender&start_param=match_7&auth_date=1800000000&signature=c2ln&hash=e516e98bed0cea52303bd653bc074f4cdad90d48c3787a0fbed05dcabae0d606';

const sendInitData = (scenario, initData) =>
  scenario.anonymous.sendRequest('POST /auth/telegram-sessions', { body: { initData } });

test.for([
  ['Ann', INIT_DATA],
  ['ია', ESCAPED_INIT_DATA],
])(
  'creates one account for concurrent launches by %s',
  async ([displayName, initData], { scenario, server, clock }) => {
    clock.setTime(SIGNED_AT);
    const [first, second] = await Promise.all([
      sendInitData(scenario, initData),
      sendInitData(scenario, initData),
    ]);
    expect(await createApiClient(server.origin, first.body.token).callApi('GET /me')).toMatchObject(
      { id: second.body.user.id, displayName, phone: null, hasTelegram: true },
    );
  },
);

test.for([
  ['another user id', () => INIT_DATA.replace('1001', '1002')],
  ['a removed field', () => INIT_DATA.replace('&signature=c2ln', '')],
  ['a repeated field', () => `user=%7B%22id%22%3A5%7D&${INIT_DATA}`],
  ['no hash', () => INIT_DATA.replace(/&hash=.*/, '')],
  ['a hash that is not hexadecimal', () => INIT_DATA.replace(/.$/, 'ი')],
  [
    "another bot's signature",
    (context) =>
      signInitData({ ...context, config: { telegramBotToken: '7:OTHER' } }, { telegramId: 1001 }),
  ],
  ['no user', (context) => signContact(context, { telegramId: 1001 })],
  ['a fractional user id', (context) => signInitData(context, { telegramId: 1.5 })],
])('refuses init data with %s', async ([, buildInitData], { scenario, server, clock }) => {
  clock.setTime(SIGNED_AT);
  const { error } = await sendInitData(scenario, buildInitData(server.context));
  expect(error).toMatchObject({ status: 401, code: 'invalid_init_data' });
  expect(await scenario.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test.for([
  ['2027-01-15T07:58:59Z', 401],
  ['2027-01-15T07:59:00Z', 200],
  ['2027-01-16T08:00:00Z', 200],
  ['2027-01-16T08:00:01Z', 401],
])(
  'at %s answers init data of 15 January 08:00 with %i',
  async ([now, expectedStatus], { scenario, clock }) => {
    clock.setTime(now);
    expect((await sendInitData(scenario, INIT_DATA)).status).toBe(expectedStatus);
  },
);

test("uses Telegram's language only for a new account, and omits a name over the limit", async ({
  scenario,
  server,
}) => {
  const account = { telegramId: 1001, name: 'a'.repeat(81), language: 'uk-UA' };
  await sendInitData(scenario, signInitData(server.context, account));
  const { body } = await sendInitData(
    scenario,
    signInitData(server.context, { ...account, language: 'ru' }),
  );
  expect(body.language).toBe('uk');
  expect(await createApiClient(server.origin, body.token).callApi('GET /me')).toMatchObject({
    displayName: null,
  });
});

test('refuses a suspended account', async ({ scenario, server }) => {
  await scenario.createPlayer({ telegramId: '1001', suspendedAt: new Date(0) });
  const { error } = await sendInitData(
    scenario,
    signInitData(server.context, { telegramId: 1001 }),
  );
  expect(error.code).toBe('account_suspended');
});
