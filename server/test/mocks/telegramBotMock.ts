import { startMockServer } from './mockServer.ts';

const TOKEN = '123456:TEST_TOKEN';

export async function startTelegramBotMock() {
  const server = await startMockServer({
    [`POST /bot${TOKEN}/(?:sendMessage|setWebhook|setChatMenuButton)`]: () => ({
      body: { ok: true, result: true },
    }),
  });
  return {
    ...server,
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
