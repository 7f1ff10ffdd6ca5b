import type { Feature } from '../../feature.ts';
import { registerBotWebhook } from './bot.ts';
import { telegramRoutes } from './routes.ts';

export const telegramFeature: Feature = {
  routes: telegramRoutes,
  registerPlugin: registerBotWebhook,
};
