import { Api } from 'grammy';
import type { Config } from '../config.ts';

/** Returns `undefined` if no bot is configured. */
export function createTelegramApi({
  telegramBotToken,
  telegramApiUrl,
  providerTimeoutMs,
}: Config): Api | undefined {
  if (!telegramBotToken) return undefined;
  return new Api(telegramBotToken, {
    apiRoot: telegramApiUrl,
    timeoutSeconds: providerTimeoutMs / 1000,
  });
}

/** Keeps only the message. A grammY error's properties hold the bot token or the request's payload. */
export function redactTelegramError(error: unknown): Error {
  return new Error((error as Error).message);
}
