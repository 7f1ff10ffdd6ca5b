import { createHmac } from 'node:crypto';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { decodeStartParam } from '@padel/core/domain/telegramLinks.ts';
import { type Language, resolveLanguage } from '@padel/core/enums.ts';
import type { FastifyInstance } from 'fastify';
import { Bot, InlineKeyboard, webhookCallback } from 'grammy';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { getTranslator } from '../../translator.ts';

export const BOT_WEBHOOK_PATH = `${API_PREFIX}/telegram-updates`;

/** Derived from `botToken`, so that every server process has the same secret with no setting. */
export function deriveWebhookSecret(botToken: string): string {
  return createHmac('sha256', botToken).update('webhook-secret').digest('hex');
}

/** Returns a keyboard with one button, which opens the Mini App at `path`. */
export function buildOpenAppKeyboard({ publicUrl }: Config, language: Language, path: string) {
  return new InlineKeyboard().webApp(
    getTranslator(language)('telegram.bot.openApp'),
    publicUrl + path,
  );
}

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
