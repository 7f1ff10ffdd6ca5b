import type { Feature } from '../../feature.ts';
import { deliverNotificationJob } from './deliverNotification.ts';
import { checkPushReceipts } from './pushReceipts.ts';
import { notificationRoutes } from './routes.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobs: [deliverNotificationJob],
  periodicJobs: [checkPushReceipts],
};
