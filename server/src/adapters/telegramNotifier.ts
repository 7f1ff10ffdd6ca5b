import { GrammyError } from 'grammy';
import type { Config } from '../config.ts';
import type { Notifier } from '../ports.ts';
import { createTelegramApi, redactTelegramError } from './telegramApi.ts';
import { buildOpenAppKeyboard } from './telegramBot.ts';
import { buildCardMessage, buildCardResult, CARD_CHAT_TYPES } from './telegramCards.ts';

/** Returns the result for a 429, a 403, or a 400 that contains `permanentReason`. Throws for any other error. */
function readRefusal(error: unknown, permanentReason = '') {
  if (error instanceof GrammyError) {
    const { error_code: status, description, parameters } = error;
    if (status === 403 || (status === 400 && description.includes(permanentReason)))
      return { status: 'unreachable' } as const;
    if (parameters.retry_after !== undefined)
      return { status: 'rate_limited', retryAfterSeconds: parameters.retry_after } as const;
  }
  throw redactTelegramError(error);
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
        return readRefusal(error, 'chat not found');
      }
    },
    prepareCard: async (telegramId, card) => {
      try {
        const result = buildCardResult(card);
        return (await api.savePreparedInlineMessage(Number(telegramId), result, CARD_CHAT_TYPES))
          .id;
      } catch (error) {
        readRefusal(error);
        return null;
      }
    },
    editCard: async (messageId, card) => {
      const { text, ...options } = buildCardMessage(card);
      try {
        await api.editMessageTextInline(messageId, text, options);
      } catch (error) {
        const isCurrent =
          error instanceof GrammyError && error.description.includes('is not modified');
        if (!isCurrent) return readRefusal(error);
      }
      return { status: 'sent' };
    },
  };
}
