import { decodeStartParam } from '@padel/core/domain/telegramLinks.ts';
import { resolveLanguage } from '@padel/core/enums.ts';
import type { FastifyInstance } from 'fastify';
import { Bot, webhookCallback } from 'grammy';
import {
  BOT_WEBHOOK_PATH,
  buildOpenAppKeyboard,
  deriveWebhookSecret,
} from '../../adapters/telegramBot.ts';
import type { Context } from '../../context.ts';
import { getTranslator } from '../../translator.ts';

function createBot({ db, config }: Context, botToken: string): Bot {
  // The bot sends no request: `botInfo` replaces `getMe`, and its reply is the webhook's response.
  const bot = new Bot(botToken, {
    botInfo: { username: config.telegramBotUsername } as Bot['botInfo'],
    client: { apiRoot: config.telegramApiUrl, canUseWebhookReply: () => true },
  });
  // Any text gets the answer to `/start`, because the bot has no other command.
  bot.chatType('private').on('message:text', async (update) => {
    const account = await db
      .selectFrom('users')
      .select('language')
      .where('telegramId', '=', String(update.from.id))
      .executeTakeFirst();
    const language = account?.language ?? resolveLanguage([update.from.language_code]);
    const path = decodeStartParam(update.hasCommand('start') ? update.match : undefined) ?? '/';
    await update.reply(getTranslator(language)('telegram.bot.welcome'), {
      reply_markup: buildOpenAppKeyboard(config, language, path),
    });
  });
  return bot;
}

export function registerBotWebhook(app: FastifyInstance, context: Context): void {
  const { telegramBotToken } = context.config;
  if (!telegramBotToken) return;
  app.post(
    BOT_WEBHOOK_PATH,
    webhookCallback(createBot(context, telegramBotToken), 'fastify', {
      secretToken: deriveWebhookSecret(telegramBotToken),
    }),
  );
}
