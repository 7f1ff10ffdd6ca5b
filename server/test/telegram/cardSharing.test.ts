import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { deliverUpdate } from '../../dev/fakeTelegram.ts';
import { configureTelegramBot } from '../../src/adapters/configureTelegramBot.ts';
import { buildBotApiFault } from '../mocks/telegramBotMock.ts';
import {
  buildSender,
  FRIEND_ID,
  ORGANISER_ID,
  sendInlineQuery,
  test,
} from '../support/telegramCards.ts';

const prepareCard = async (match, caller) =>
  (await match.sendRequest(caller, 'POST /matches/:matchId/telegram-cards')).body;

test('subscribes to the updates of a card, and enables inline mode with full feedback', async ({
  server,
  botApi,
}) => {
  const { config, logger } = server.context;
  await configureTelegramBot({ ...config, telegramApiUrl: botApi.origin }, logger);
  expect(botApi.requests.map(({ json }) => json)).toMatchObject([
    { allowed_updates: ['message', 'inline_query', 'chosen_inline_result', 'callback_query'] },
    {},
    { supports_inline_queries: true, inline_feedback_share_denominator: 1 },
  ]);
});

test("prepares a card with the link's terms and first names for the Mini App", async ({
  botApi,
  organiser,
  match,
}) => {
  await match.editMatch(organiser, {
    description: 'Door code 1234',
    chatUrl: 'https://t.me/+secret',
    maxRatingMilli: 4000,
  });
  await match.seatGuest(organiser, 2, 'Nino Beridze');

  expect(await prepareCard(match, organiser)).toEqual({ preparedMessageId: 'prepared-1001' });
  const [{ json }] = botApi.requests;
  expect(json).toMatchObject({
    user_id: ORGANISER_ID,
    allow_user_chats: true,
    allow_group_chats: true,
  });
  expect(json.result.input_message_content.message_text.split('\n')).toEqual([
    '🎾 Friday, 5 March, 18:00–19:00',
    'Blue Ridge Padel · Padel',
    'Friendly · Level 1.00–4.00',
    '17.50\u00A0₾ each',
    '',
    '🟢 Nino (1)  ⚪ Free seat',
    '🟢 Nino (2)  ⚪ Free seat',
    '',
    '2 seats left',
    expect.stringMatching(/^Updated 1 March, \d\d:00$/),
  ]);
  expect(json.result.reply_markup.inline_keyboard).toEqual([
    [{ text: 'Join', callback_data: `card_en_${match.id}` }],
    [{ text: 'Open the app', url: `https://t.me/padel_demo_bot?startapp=match_${match.id}` }],
  ]);
});

test('prepares no card after a refusal or a failure, or for an account without Telegram', async ({
  scenario,
  botApi,
  organiser,
  match,
}) => {
  botApi.injectFault(buildBotApiFault(429, 'Too Many Requests', { retry_after: 5 }));
  botApi.injectFault({ status: 502, body: 'Bad Gateway' });
  for (const caller of [organiser, organiser, await scenario.createPlayer()])
    expect(await prepareCard(match, caller)).toEqual({ preparedMessageId: null });
  expect(botApi.requests).toHaveLength(2);
});

test("offers a choice of chat to an unlinked sharer who follows the card's link, in its language", async ({
  server,
  match,
}) => {
  const query = `card_ru_${match.id}`;
  const answer = await deliverUpdate(server, {
    message: {
      from: buildSender(FRIEND_ID),
      chat: { id: FRIEND_ID, type: 'private' },
      text: `/start ${query}`,
      entities: [{ type: 'bot_command', offset: 0, length: 6 }],
    },
  });
  expect(answer.text).toContain('Пятница, 5 марта, 18:00–19:00');
  expect(answer.reply_markup.inline_keyboard).toMatchObject([
    [{ text: 'Выбрать чат', switch_inline_query_chosen_chat: { query, allow_group_chats: true } }],
  ]);
});

test('shows a private match inline only to its players and to those who have its id', async ({
  server,
  scenario,
  createFriend,
  match,
}) => {
  const [unlinkedId, suspendedId] = [1003, 1004];
  await createFriend();
  await scenario.createPlayer({ telegramId: suspendedId, suspendedAt: new Date(0) });
  const key = `card_en_${match.id}`;
  const listKeys = async (telegramId, query) =>
    (await sendInlineQuery(server, telegramId, query)).results.map(({ id }) => id);

  expect(await sendInlineQuery(server, ORGANISER_ID, '')).toMatchObject({
    method: 'answerInlineQuery',
    results: [{ id: key }],
    cache_time: 0,
    is_personal: true,
  });
  for (const telegramId of [FRIEND_ID, unlinkedId]) {
    expect(await listKeys(telegramId, key)).toEqual([key]);
    for (const query of ['', 'Nino', 'Blue Ridge', key.slice(0, -1), `card_en_${randomUUID()}`])
      expect(await listKeys(telegramId, query)).toEqual([]);
  }
  expect(await listKeys(suspendedId, key)).toEqual([]);
});

test('keeps markup, links, mentions and commands in names as text', async ({
  organiser,
  match,
  postCard,
}) => {
  const names = ['<b>*{{count}}*', 'win.example', '@prize_bot', '/start'];
  await organiser.callApi('PATCH /me', { body: { displayName: names[0] } });
  for (const seatIndex of [1, 2, 3]) await match.seatGuest(organiser, seatIndex, names[seatIndex]);

  const { text, entities, ...options } = (await postCard()).getMessage();
  expect(text).toContain(names[0]);
  expect(options).not.toHaveProperty('parse_mode');
  expect(
    entities.map(({ type, offset, length }) => [type, text.slice(offset, offset + length)]),
  ).toEqual([
    ['bold', '🎾 Friday, 5 March, 18:00–19:00'],
    ...names.slice(1).map((name) => ['code', name]),
    ['italic', text.split('\n').at(-1)],
  ]);
});
