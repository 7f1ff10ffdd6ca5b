import { randomUUID } from 'node:crypto';
import { readDevConfig } from '../../dev/environment.ts';
import { deliverUpdate } from '../../dev/fakeTelegram.ts';
import { createTelegramNotifier } from '../../src/adapters/telegramNotifier.ts';
import { startTelegramBotMock } from '../mocks/telegramBotMock.ts';
import { test as baseTest } from './fixtures.ts';
import { createMatchOnBooking, PRIVATE_MATCH } from './matches.ts';
import { LONG_TIMEOUT } from './providerFixtures.ts';

export const ORGANISER_ID = 1001;
export const FRIEND_ID = 1002;

export const buildSender = (id) => ({ id, is_bot: false, first_name: 'Ann' });

export function sendInlineQuery(server, telegramId, query) {
  return deliverUpdate(server, {
    inline_query: { id: '1', from: buildSender(telegramId), query, offset: '' },
  });
}

/** Tests with the real bot adapter against the mock, and a private match that "Nino Kapanadze" organises. */
export const test = baseTest.extend({
  botApi: async ({ server }, use) => {
    const botApi = await startTelegramBotMock();
    const config = readDevConfig({ ...botApi.environment, ...LONG_TIMEOUT });
    Object.assign(server.dependencies.telegramNotifier, createTelegramNotifier(config));
    await use(botApi);
    await server.drainJobs();
    await botApi.stopServer();
  },
  club: async ({ scenario }, use) => use(await scenario.createClub({ name: 'Blue Ridge Padel' })),
  organiser: async ({ scenario }, use) =>
    use(await scenario.createPlayer({ displayName: 'Nino Kapanadze', telegramId: ORGANISER_ID })),
  createFriend: ({ scenario }, use) =>
    use((options) =>
      scenario.createPlayer({ displayName: 'Dato Meskhi', telegramId: FRIEND_ID, ...options }),
    ),
  match: async ({ club, organiser }, use) =>
    use(await createMatchOnBooking(club, [organiser], PRIVATE_MATCH)),
  /** Posts the card of `match` through inline mode. */
  postCard: ({ server, clock, botApi, match }, use) =>
    use(async ({ hasFeedback = true, language = 'en' } = {}) => {
      const query = `card_${language}_${match.id}`;
      const [result] = (await sendInlineQuery(server, ORGANISER_ID, query)).results;
      const { message_text: text, ...content } = result.input_message_content;
      const id = randomUUID();
      botApi.inlineMessages.set(id, { ...content, text, reply_markup: result.reply_markup });
      const choice = {
        result_id: result.id,
        from: buildSender(ORGANISER_ID),
        inline_message_id: id,
        query,
      };
      if (hasFeedback) await deliverUpdate(server, { chosen_inline_result: choice });
      await server.drainJobs();
      clock.advanceMinutes(1);

      const getMessage = () => botApi.inlineMessages.get(id);
      return {
        id,
        getMessage,
        getText: () => getMessage().text.replaceAll('\u00A0', ' '),
        listButtonLabels: () =>
          getMessage()
            .reply_markup.inline_keyboard.flat()
            .map((button) => button.text),
        countEdits: () =>
          botApi.requests.filter(({ json }) => json.inline_message_id === id).length,
        /** Resolves to the bot's answer. */
        pressJoin: (telegramId = FRIEND_ID, overrides?) =>
          deliverUpdate(server, {
            callback_query: {
              id: randomUUID(),
              from: buildSender(telegramId),
              chat_instance: '1',
              inline_message_id: id,
              data: result.reply_markup.inline_keyboard[0][0].callback_data,
              ...overrides,
            },
          }),
      };
    }),
  runJobsAfter: ({ server, scenario, clock }, use) =>
    use(async (minuteCount) => {
      await server.drainJobs();
      clock.advanceMinutes(minuteCount);
      await scenario.runJobs();
    }),
});
