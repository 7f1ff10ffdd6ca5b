import type { Feature } from '../../feature.ts';
import { BOT_JOBS } from './botMessages.ts';
import { sendHeldNotifications } from './coalescing.ts';
import { DELIVERY_JOBS } from './deliverNotifications.ts';
import { checkPushReceipts } from './pushReceipts.ts';
import { notificationRoutes } from './routes.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobs: [...Object.values(DELIVERY_JOBS), ...Object.values(BOT_JOBS)],
  periodicJobs: [checkPushReceipts, sendHeldNotifications],
};
