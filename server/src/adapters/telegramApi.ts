import { Api } from 'grammy';
import type { Config } from '../config.ts';

const TIMEOUT_SECONDS = 10;

/** Returns `undefined` if no bot is configured. */
export function createTelegramApi({ telegramBotToken, telegramApiUrl }: Config): Api | undefined {
  if (!telegramBotToken) return undefined;
  return new Api(telegramBotToken, { apiRoot: telegramApiUrl, timeoutSeconds: TIMEOUT_SECONDS });
}

/** Keeps only the message. A grammY error's properties hold the bot token or the request's payload. */
export function redactTelegramError(error: unknown): Error {
  return new Error((error as Error).message);
}
