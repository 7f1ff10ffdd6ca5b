import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { createTelegramApi, redactTelegramError } from './telegramApi.ts';
import { BOT_WEBHOOK_PATH, deriveWebhookSecret } from './telegramBot.ts';

/** One label serves every language, so it is the app's short name. */
const MENU_BUTTON_TEXT = 'Padel';

/** Points the bot's webhook and menu button at this deployment, and enables inline mode. A failure is only logged. */
export async function configureTelegramBot(config: Config, logger: Logger): Promise<void> {
  const api = createTelegramApi(config);
  if (!api) return;
  try {
    await api.setWebhook(config.publicUrl + BOT_WEBHOOK_PATH, {
      secret_token: deriveWebhookSecret(api.token),
      allowed_updates: ['message', 'inline_query', 'chosen_inline_result', 'callback_query'],
    });
    await api.setChatMenuButton({
      menu_button: { type: 'web_app', text: MENU_BUTTON_TEXT, web_app: { url: config.publicUrl } },
    });
    await api.setMySettings({
      supports_inline_queries: true,
      inline_feedback_share_denominator: 1,
    });
  } catch (error) {
    logger.error({ err: redactTelegramError(error) }, 'configuring the Telegram bot failed');
  }
}
