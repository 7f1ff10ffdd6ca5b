import { Api, GrammyError, HttpError } from 'grammy';
import type { Config } from '../config.ts';
import { ProviderError } from './providerHttp.ts';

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

/** Keeps only the method and the status. A grammY error's properties hold the bot token or the request's payload. */
export function redactTelegramError(error: unknown): Error {
  if (error instanceof GrammyError)
    return new ProviderError('Telegram bot', `refused ${error.method}`, error.error_code);
  const detail = error instanceof HttpError ? `: ${error.message}` : '';
  return new ProviderError('Telegram bot', `sent no valid response${detail}`);
}
