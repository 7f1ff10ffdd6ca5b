import type { Feature } from '../../feature.ts';
import { registerBotWebhook } from './bot.ts';
import { refreshCardJob, refreshDueTelegramCards } from './cards/refreshCards.ts';
import { cardEventHandlers } from './cards/trackCards.ts';
import { telegramRoutes } from './routes.ts';

export const telegramFeature: Feature = {
  routes: telegramRoutes,
  jobs: [refreshCardJob],
  periodicJobs: [refreshDueTelegramCards],
  eventHandlers: cardEventHandlers,
  registerPlugin: registerBotWebhook,
};
