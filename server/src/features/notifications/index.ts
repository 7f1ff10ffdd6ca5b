import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { deliverNotificationJob } from './deliverNotification.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.ts';
import { checkPushReceipts } from './pushReceipts.ts';
import { registerPushToken } from './pushTokens.ts';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute('GET /notifications', {
      access: 'user',
      handler: ({ context, user, query }) => listNotifications(context.db, user, query),
    }),
    defineRoute('GET /notifications/unread-count', {
      access: 'user',
      handler: ({ context, user }) => countUnreadNotifications(context.db, user.id),
    }),
    defineRoute('PUT /notifications/read-marker', {
      access: 'user',
      handler: ({ context, user, body }) =>
        markNotificationsRead(context.db, user.id, body.lastReadId),
    }),
    defineRoute('PUT /me/push-token', {
      access: 'user',
      handler: ({ context, user, body }) => registerPushToken(context, user.sessionId, body),
    }),
  ],
  jobs: [deliverNotificationJob],
  periodicJobs: [checkPushReceipts],
};
