import { decodeCardKey } from '@padel/core/domain/telegramCards.ts';
import { buildBotChatUrl } from '@padel/core/domain/telegramLinks.ts';
import type { Bot } from 'grammy';
import { buildCardResult } from '../../../adapters/telegramCards.ts';
import type { Context } from '../../../context.ts';
import type { WriteLimiter } from '../../../http/writeLimiter.ts';
import { joinFromCard } from './joinFromCard.ts';
import { listOfferedCards } from './offerCards.ts';
import { trackCard } from './trackCards.ts';

export function registerCardUpdates(bot: Bot, context: Context, writeLimiter: WriteLimiter): void {
  bot.on('inline_query', async (update) => {
    const cards = await listOfferedCards(context, update.from.id, update.inlineQuery.query);
    // By default Telegram would show this answer to everyone who sends the same query.
    await update.answerInlineQuery(cards.map(buildCardResult), {
      cache_time: 0,
      is_personal: true,
    });
  });

  bot.on('chosen_inline_result', async ({ chosenInlineResult }) => {
    const { result_id: key, inline_message_id: messageId } = chosenInlineResult;
    const subject = decodeCardKey(key);
    if (subject && messageId) await trackCard(context, messageId, subject);
  });

  bot.on('callback_query', async (update) => {
    const { id: callbackId, from, data, inline_message_id: messageId } = update.callbackQuery;
    const subject = decodeCardKey(data);
    if (!subject) return update.answerCallbackQuery();
    // Telegram may have sent no `chosen_inline_result` for this card.
    if (messageId) await trackCard(context, messageId, subject);

    const { matchId } = subject;
    const outcome = await joinFromCard(context, writeLimiter, {
      callbackId,
      matchId,
      telegramId: from.id,
    });
    return update.answerCallbackQuery(
      outcome.status === 'app_required'
        ? { url: buildBotChatUrl(context.config.telegramBotUsername ?? '', `/matches/${matchId}`) }
        : { text: outcome.text },
    );
  });
}
