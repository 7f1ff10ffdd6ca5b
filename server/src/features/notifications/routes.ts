import { runTransaction } from '../../database/transaction.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.ts';
import { registerPushToken } from './pushTokens.ts';

export const notificationRoutes = [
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
      runTransaction(context, ({ db }) => markNotificationsRead(db, user.id, body.lastReadId)),
  }),
  defineRoute('PUT /me/push-token', {
    access: 'user',
    handler: ({ context, user, body }) => registerPushToken(context, user.sessionId, body),
  }),
];
