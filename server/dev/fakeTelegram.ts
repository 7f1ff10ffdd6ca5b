// Signs what Telegram's servers would sign, for the Mini App preview and the tests.
import type { Context } from '../src/context.ts';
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
