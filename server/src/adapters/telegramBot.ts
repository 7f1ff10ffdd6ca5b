// What the bot's outgoing requests and its webhook handler must agree on.
import { createHmac } from 'node:crypto';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import type { Language } from '@padel/core/enums.ts';
import { InlineKeyboard } from 'grammy';
import type { Config } from '../config.ts';
import { getTranslator } from '../translator.ts';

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
