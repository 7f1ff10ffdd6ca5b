import { isDeepStrictEqual } from 'node:util';
import { startMockServer } from './mockServer.ts';

const TOKEN = '123456:TEST_TOKEN';

export async function startTelegramBotMock() {
  /** The messages that users have posted through the bot, by `inline_message_id`. */
  const inlineMessages = new Map();
  const server = await startMockServer({
    [`POST /bot${TOKEN}/(?:sendMessage|setWebhook|setChatMenuButton|setMySettings)`]: () => ({
      body: { ok: true, result: true },
    }),
    [`POST /bot${TOKEN}/savePreparedInlineMessage`]: ({ json }) => ({
      body: {
        ok: true,
        result: { id: `prepared-${json.user_id}`, expiration_date: 2_000_000_000 },
      },
    }),
    [`POST /bot${TOKEN}/editMessageText`]: ({ json: { inline_message_id: id, ...message } }) => {
      if (!inlineMessages.has(id)) return buildBotApiFault(400, 'Bad Request: MESSAGE_ID_INVALID');
      if (isDeepStrictEqual(inlineMessages.get(id), message))
        return buildBotApiFault(400, 'Bad Request: message is not modified');
      inlineMessages.set(id, message);
      return { body: { ok: true, result: true } };
    },
  });
  return {
    ...server,
    inlineMessages,
    environment: {
      TELEGRAM_API_URL: server.origin,
      TELEGRAM_BOT_TOKEN: TOKEN,
      TELEGRAM_BOT_USERNAME: 'padel_demo_bot',
    },
  };
}

/** Returns a fault with the Bot API's error body. */
export function buildBotApiFault(status, description, parameters?) {
  return { status, body: { ok: false, error_code: status, description, parameters } };
}
