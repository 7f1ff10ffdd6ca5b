import { expect } from 'vitest';
import { expectProviderError, SHORT_TIMEOUT, test } from '../support/providerFixtures.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const TOKEN = 'ExponentPushToken[active]';
const MESSAGE = {
  title: 'Match full',
  body: 'See you at 18:00',
  path: '/matches/1',
  language: 'en',
};

/** Registers `tokens` for one player, and runs the jobs that send that player a reminder. */
async function sendReminder({ scenario, clock }, tokens) {
  const player = await scenario.createPlayer();
  for (const token of tokens) {
    const device = await scenario.signIn(player);
    await device.callApi('PUT /me/push-token', { body: { token, platform: 'ios' } });
  }
  await player.bookCourt(buildSlot(await scenario.createClub()));
  clock.setTime(buildTbilisiTime(FRIDAY, '16:00'));
  await scenario.runJobs();
}

const listTokens = async (db, tableName) =>
  (await db.selectFrom(tableName).select('token').orderBy('token').execute()).map(
    ({ token }) => token,
  );

test('sends the path to open, and truncates text to the payload limit', async ({
  mocks: { push },
  createAdapters,
}) => {
  const { pushNotifier } = createAdapters();
  const longText = '🎾'.repeat(2000);
  await pushNotifier.sendMessages([
    { token: TOKEN, message: MESSAGE },
    { token: TOKEN, message: { ...MESSAGE, title: longText, body: longText } },
  ]);

  expect(push.messages).toMatchObject([
    {
      to: TOKEN,
      title: MESSAGE.title,
      body: MESSAGE.body,
      data: { path: '/matches/1' },
      channelId: 'default',
    },
    { body: expect.stringMatching(/^(?:🎾)+…$/u) },
  ]);
});

test('reports errors without the push token, and never retries by itself', async ({
  mocks: { push },
  createAdapters,
}) => {
  const sendMessage = (overrides?) =>
    createAdapters(overrides).pushNotifier.sendMessages([{ token: TOKEN, message: MESSAGE }]);
  await expectProviderError(
    sendMessage({ EXPO_PUSH_ACCESS_TOKEN: 'wrong' }),
    'Expo push refused the request (UNAUTHORIZED)',
  );
  push.ticketErrorByToken.set(TOKEN, 'InvalidCredentials');
  expect(await sendMessage()).toEqual([{ status: 'failed', errorCode: 'InvalidCredentials' }]);
  push.ticketErrorByToken.set(TOKEN, `Unknown recipient ${TOKEN}`);
  expect(await sendMessage()).toEqual([{ status: 'failed', errorCode: 'UnknownError' }]);
  expect(push.requests).toHaveLength(3);
  push.injectFault('timeout');
  await expectProviderError(sendMessage(SHORT_TIMEOUT), 'Expo push timed out after 50 ms');
});

test('retries a rate-limited notification exactly once', async ({
  mocks: { push },
  scenario,
  clock,
}) => {
  push.setFaultSelector(() => ({ status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } }));
  await sendReminder({ scenario, clock }, [TOKEN]);
  await scenario.runJobs();
  expect(push.requests).toHaveLength(2);
});

test('removes the tokens that a ticket or a receipt reports as unregistered', async ({
  mocks: { push },
  scenario,
  clock,
}) => {
  push.ticketErrorByToken.set('removed', 'DeviceNotRegistered');
  push.receiptErrorByToken
    .set('uninstalled', 'DeviceNotRegistered')
    .set('limited', 'MessageRateExceeded');
  await sendReminder({ scenario, clock }, ['active', 'limited', 'removed', 'uninstalled']);
  expect(await listTokens(scenario.db, 'pushTokens')).toEqual(['active', 'limited', 'uninstalled']);

  clock.advanceMinutes(15);
  for (const fault of [{ status: 503 }, { body: { data: {} } }]) {
    push.injectFault(fault, 'getReceipts');
    await scenario.runJobs();
    expect(await listTokens(scenario.db, 'pushReceipts')).toHaveLength(3);
  }
  await scenario.runJobs();
  expect(await listTokens(scenario.db, 'pushTokens')).toEqual(['active', 'limited']);
  expect(await listTokens(scenario.db, 'pushReceipts')).toEqual([]);
});

test('stops polling a receipt after a day', async ({ mocks: { push }, scenario, clock }) => {
  await sendReminder({ scenario, clock }, [TOKEN]);
  clock.advanceMinutes(24 * 60 + 1);
  await scenario.runJobs();
  expect(await listTokens(scenario.db, 'pushReceipts')).toEqual([]);
  expect(push.requests).toHaveLength(1);
});
