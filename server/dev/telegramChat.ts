// A group chat for the Mini App preview. It posts and presses cards through the bot's real webhook.
import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { Server } from '../src/createServer.ts';
import { createNotFoundError } from '../src/http/ApiError.ts';
import { parseInput, sendPage } from './devRequests.ts';
import { deliverUpdate } from './fakeTelegram.ts';
import type { FakeTelegramBot } from './fakeTelegramBot.ts';

const MessageParams = type({ messageId: 'string' });
const PressRequest = type({ telegramId: 'string.integer' });

function buildUser(telegramId: string) {
  return { id: Number(telegramId), is_bot: false, first_name: 'Member' };
}

export function registerTelegramChat(
  app: FastifyInstance,
  server: Server,
  bot: FakeTelegramBot,
): void {
  function getMessage(params: unknown) {
    const message = bot.chatMessages.get(parseInput(MessageParams, params).messageId);
    if (!message) throw createNotFoundError('messageId');
    return message;
  }

  app.get('/dev/telegram-chat', (_, reply) => sendPage(reply, 'telegramChat.html'));
  app.get('/dev/telegram-chat/state', async () => ({
    messages: [...bot.chatMessages.values()].filter(({ isPosted }) => isPosted),
    members: await server.context.db
      .selectFrom('users')
      .select(['telegramId', 'displayName'])
      .where('telegramId', 'is not', null)
      .orderBy('displayName')
      .execute(),
  }));
  app.put('/dev/telegram-chat/messages/:messageId', ({ params }) => {
    const { id, senderId, card } = Object.assign(getMessage(params), { isPosted: true });
    return deliverUpdate(server, {
      chosen_inline_result: {
        result_id: card.key,
        from: buildUser(senderId),
        inline_message_id: id,
        query: '',
      },
    });
  });
  app.post('/dev/telegram-chat/messages/:messageId/presses', ({ params, body }) => {
    const { id, card } = getMessage(params);
    const from = buildUser(parseInput(PressRequest, body).telegramId);
    return deliverUpdate(server, {
      callback_query: {
        id: randomUUID(),
        from,
        chat_instance: '1',
        inline_message_id: id,
        data: card.key,
      },
    });
  });
}
