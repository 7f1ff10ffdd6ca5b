import { decodeCardKey } from '@padel/core/domain/telegramCards.ts';
import { decodeStartParam } from '@padel/core/domain/telegramLinks.ts';
import { resolveLanguage } from '@padel/core/enums.ts';
import type { FastifyInstance } from 'fastify';
import { Bot, InlineKeyboard, webhookCallback } from 'grammy';
import type { User } from 'grammy/types';
import {
  BOT_WEBHOOK_PATH,
  buildOpenAppKeyboard,
  deriveWebhookSecret,
} from '../../adapters/telegramBot.ts';
import { CARD_CHAT_TYPES } from '../../adapters/telegramCards.ts';
import type { Context } from '../../context.ts';
import type { WriteLimiter } from '../../http/writeLimiter.ts';
import { getTranslator } from '../../translator.ts';
import { registerCardUpdates } from './cards/cardUpdates.ts';
import { listOfferedCards } from './cards/offerCards.ts';
import { findAccount } from './findAccount.ts';

/** Returns `undefined` unless `startParam` is the key of a card. */
async function buildCardOffer(context: Context, sender: User, startParam: string) {
  const subject = decodeCardKey(startParam);
  const [card] = subject ? await listOfferedCards(context, sender.id, startParam) : [];
  if (!subject || !card) return undefined;
  const t = getTranslator(subject.language);
  return {
    text: `${card.title}\n\n${t('telegramCard.chooseChatHint')}`,
    keyboard: new InlineKeyboard().switchInlineChosen(t('telegramCard.chooseChat'), {
      ...CARD_CHAT_TYPES,
      query: card.key,
    }),
  };
}

async function buildWelcome({ db, config }: Context, sender: User, startParam: string) {
  const language =
    (await findAccount(db, sender.id))?.language ?? resolveLanguage([sender.language_code]);
  const path = decodeStartParam(startParam) ?? '/';
  const textKey = path.startsWith('/matches/')
    ? 'telegramCard.openMatchHint'
    : 'telegram.bot.welcome';
  return {
    text: getTranslator(language)(textKey),
    keyboard: buildOpenAppKeyboard(config, language, path),
  };
}

export function registerBotWebhook(
  app: FastifyInstance,
  context: Context,
  writeLimiter: WriteLimiter,
): void {
  const { telegramBotToken, telegramBotUsername, telegramApiUrl } = context.config;
  if (!telegramBotToken) return;
  // The bot sends no request: `botInfo` replaces `getMe`, and its reply is the webhook's response.
  const bot = new Bot(telegramBotToken, {
    botInfo: { username: telegramBotUsername } as Bot['botInfo'],
    client: { apiRoot: telegramApiUrl, canUseWebhookReply: () => true },
  });
  // Any text gets the answer to `/start`, because the bot has no other command.
  bot.chatType('private').on('message:text', async (update) => {
    const startParam = update.hasCommand('start') ? update.match : '';
    const { text, keyboard } =
      (await buildCardOffer(context, update.from, startParam)) ??
      (await buildWelcome(context, update.from, startParam));
    await update.reply(text, { reply_markup: keyboard });
  });
  registerCardUpdates(bot, context, writeLimiter);
  app.post(
    BOT_WEBHOOK_PATH,
    webhookCallback(bot, 'fastify', {
      secretToken: deriveWebhookSecret(telegramBotToken),
      // After grammY's timeout, a handler's failure is an unhandled rejection. Each query has its own timeout.
      timeoutMilliseconds: Infinity,
    }),
  );
}
