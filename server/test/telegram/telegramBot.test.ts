import { inspect } from 'node:util';
import { pino } from 'pino';
import { expect } from 'vitest';
import { configureTelegramBot } from '../../src/adapters/configureTelegramBot.ts';
import { createTelegramNotifier } from '../../src/adapters/telegramNotifier.ts';
import { buildBotApiFault, startTelegramBotMock } from '../mocks/telegramBotMock.ts';
import { test as baseTest } from '../support/fixtures.ts';

const BAD_GATEWAY = { status: 502, body: '<h1>Bad Gateway</h1>' };
const MESSAGE = {
  title: '<b>Nino</b>',
  body: '*Court* [1](a)',
  path: '/bookings/1',
  language: 'ru',
};

const test = baseTest.extend({
  botApi: async ({}, use) => {
    const botApi = await startTelegramBotMock();
    await use(botApi);
    await botApi.stopServer();
  },
  config: ({ server, botApi }, use) =>
    use({ ...server.context.config, telegramApiUrl: botApi.origin }),
  /** Delivers a message to the webhook that the server registered. */
  sendUpdate: async ({ server, botApi, config }, use) => {
    await configureTelegramBot(config, server.context.logger);
    const webhook = botApi.requests.find(({ path }) => path.endsWith('/setWebhook')).json;
    await use((message, secret = webhook.secret_token) =>
      fetch(webhook.url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-telegram-bot-api-secret-token': secret },
        body: JSON.stringify({ update_id: 1, message }),
      }),
    );
  },
});

function buildStartMessage(overrides?) {
  return {
    message_id: 1,
    from: { id: 1001, first_name: 'Ann', language_code: 'uk' },
    chat: { id: 1001, type: 'private' },
    text: '/start',
    entities: [{ type: 'bot_command', offset: 0, length: 6 }],
    ...overrides,
  };
}

const buildKeyboard = (text, url) => ({ inline_keyboard: [[{ text, web_app: { url } }]] });

test("answers /start with a button that opens the app, in Telegram's language", async ({
  server,
  sendUpdate,
}) => {
  expect(await (await sendUpdate(buildStartMessage())).json()).toMatchObject({
    method: 'sendMessage',
    chat_id: 1001,
    reply_markup: buildKeyboard('Відкрити застосунок', `${server.origin}/`),
  });
});

test("opens the screen of a /start parameter, in the account's language", async ({
  scenario,
  server,
  sendUpdate,
}) => {
  await scenario.createPlayer({ telegramId: '1001', language: 'en' });
  const response = await sendUpdate(buildStartMessage({ text: '/start match_7' }));
  expect((await response.json()).reply_markup).toEqual(
    buildKeyboard('Open the app', `${server.origin}/matches/7`),
  );
});

test.for([
  ['a group', { chat: { id: -5, type: 'group' } }],
  ['a shared contact', { text: undefined, entities: undefined, contact: { phone_number: '1' } }],
])('does not answer %s', async ([, overrides], { sendUpdate }) => {
  const response = await sendUpdate(buildStartMessage(overrides));
  expect([response.status, await response.text()]).toEqual([200, '']);
});

test('refuses an update with a wrong secret token', async ({ sendUpdate }) => {
  expect((await sendUpdate(buildStartMessage(), 'wrong')).status).toBe(401);
});

test('logs a failed webhook registration without the bot token', async ({ botApi, config }) => {
  const lines = [];
  botApi.injectFault(BAD_GATEWAY);
  await configureTelegramBot(config, pino({}, { write: (line) => lines.push(line) }));
  expect(lines).toEqual([expect.stringContaining('setWebhook')]);
  expect(lines[0]).not.toContain('TEST_TOKEN');
});

test('sends a notification as plain text with a button to its screen', async ({
  server,
  botApi,
  config,
}) => {
  expect(await createTelegramNotifier(config).sendMessage('1001', MESSAGE)).toEqual({
    status: 'sent',
  });
  expect(botApi.requests.map(({ json }) => json)).toEqual([
    {
      chat_id: '1001',
      text: '<b>Nino</b>\n*Court* [1](a)',
      link_preview_options: { is_disabled: true },
      reply_markup: buildKeyboard('Открыть приложение', `${server.origin}/bookings/1`),
    },
  ]);
});

test.for([
  buildBotApiFault(403, 'Forbidden: bot was blocked by the user'),
  buildBotApiFault(400, 'Bad Request: chat not found'),
])('reports $body.description as unreachable', async (fault, { botApi, config }) => {
  botApi.injectFault(fault);
  expect(await createTelegramNotifier(config).sendMessage('1001', MESSAGE)).toEqual({
    status: 'unreachable',
  });
});

test('returns the delay of a rate limit without waiting for it', async ({ botApi, config }) => {
  botApi.injectFault(buildBotApiFault(429, 'Too Many Requests', { retry_after: 600 }));
  expect(await createTelegramNotifier(config).sendMessage('1001', MESSAGE)).toEqual({
    status: 'rate_limited',
    retryAfterSeconds: 600,
  });
});

test.for([buildBotApiFault(401, 'Unauthorized'), BAD_GATEWAY, 'resetAfterProcessing'])(
  'rejects after one request on the fault %j, without the token or the text',
  async (fault, { botApi, config }) => {
    botApi.injectFault(fault);
    const error = await createTelegramNotifier(config)
      .sendMessage('1001', MESSAGE)
      .catch((cause) => cause);
    expect(error.message).toContain('sendMessage');
    expect(inspect(error, { depth: null })).not.toMatch(/TEST_TOKEN|Nino/);
    expect(botApi.requests).toHaveLength(1);
  },
);

test('rejects when the Bot API does not answer within the timeout', async ({ botApi, config }) => {
  botApi.injectFault('timeout');
  const notifier = createTelegramNotifier({ ...config, providerTimeoutMs: 50 });
  await expect(notifier.sendMessage('1001', MESSAGE)).rejects.toThrow('sendMessage');
});
