import { GrammyError } from 'grammy';
import type { Config } from '../config.ts';
import type { Notifier } from '../ports.ts';
import { createTelegramApi, redactTelegramError } from './telegramApi.ts';
import { buildOpenAppKeyboard } from './telegramBot.ts';

/** The user has blocked the bot, or has never allowed it to write. */
function isUnreachable({ error_code: status, description }: GrammyError): boolean {
  return status === 403 || (status === 400 && description.includes('chat not found'));
}

/** Returns `undefined` if no bot is configured. */
export function createTelegramNotifier(config: Config): Notifier | undefined {
  const api = createTelegramApi(config);
  if (!api) return undefined;
  return {
    sendMessage: async (telegramId, { title, body, path, language }) => {
      try {
        // With no `parse_mode`, markup in a name stays text.
        await api.sendMessage(telegramId, `${title}\n${body}`, {
          reply_markup: buildOpenAppKeyboard(config, language, path),
          link_preview_options: { is_disabled: true },
        });
        return { status: 'sent' };
      } catch (error) {
        if (error instanceof GrammyError) {
          if (isUnreachable(error)) return { status: 'unreachable' };
          const retryAfterSeconds = error.parameters.retry_after;
          if (retryAfterSeconds !== undefined) return { status: 'rate_limited', retryAfterSeconds };
        }
        throw redactTelegramError(error);
      }
    },
  };
}
