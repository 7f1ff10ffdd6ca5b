// Signs and sends what Telegram's servers would, for the Mini App preview and the tests.
import type { Update } from 'grammy/types';
import { BOT_WEBHOOK_PATH, deriveWebhookSecret } from '../src/adapters/telegramBot.ts';
import type { Context } from '../src/context.ts';
import type { Server } from '../src/createServer.ts';
import { computeDataHash } from '../src/features/telegram/signedData.ts';

type TelegramAccount = {
  telegramId: number;
  name?: string;
  language?: string;
  phone?: string;
};

function signFields({ config, clock }: Context, values: Record<string, string>): string {
  const fields = { ...values, auth_date: String(Math.floor(clock.getTime().getTime() / 1000)) };
  const hash = computeDataHash(config.telegramBotToken ?? '', fields);
  return new URLSearchParams({ ...fields, hash }).toString();
}

export function signInitData(
  context: Context,
  { telegramId, name = 'Ann', language }: TelegramAccount,
  startParam?: string,
): string {
  return signFields(context, {
    user: JSON.stringify({ id: telegramId, first_name: name, language_code: language }),
    // The Mini App SDK requires this field, which only third parties verify.
    signature: 'unused',
    ...(startParam && { start_param: startParam }),
  });
}

export function signContact(
  context: Context,
  { telegramId, name = 'Ann', phone = '' }: TelegramAccount,
): string {
  const contact = { user_id: telegramId, phone_number: phone.replace(/\D/g, ''), first_name: name };
  return signFields(context, { contact: JSON.stringify(contact) });
}

/** Sends `update` to the bot's webhook, and returns the method call in its response, if any. */
export async function deliverUpdate(
  { app, context }: Server,
  update: Omit<Update, 'update_id'>,
): Promise<Record<string, unknown>> {
  const secret = deriveWebhookSecret(context.config.telegramBotToken ?? '');
  const response = await app.inject({
    method: 'POST',
    url: BOT_WEBHOOK_PATH,
    headers: { 'x-telegram-bot-api-secret-token': secret },
    body: { update_id: 1, ...update },
  });
  if (response.statusCode !== 200) throw new Error(`The webhook answered ${response.statusCode}`);
  return response.body ? response.json() : {};
}
