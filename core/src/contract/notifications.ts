import { type } from 'arktype';
import { definePage, LanguageSchema, PageQuery } from './primitives.ts';
import type { RouteTable } from './route.ts';

const Notification = type({
  id: 'number',
  type: 'string',
  title: 'string',
  body: 'string',
  /** The app path of the screen that the notification is about. */
  path: 'string',
  createdAt: 'string',
  isRead: 'boolean',
});
export type Notification = typeof Notification.infer;

export const notificationRoutes = {
  'GET /notifications': {
    summary: 'The inbox, newest first',
    query: PageQuery.merge({ 'language?': LanguageSchema }),
    response: definePage(Notification),
  },
  'GET /notifications/unread-count': {
    summary: 'The number of unread notifications',
    response: type({ unreadCount: 'number' }),
  },
  'PUT /notifications/read-marker': {
    summary: 'Marks the notifications up to `lastReadId` as read',
    body: type({ lastReadId: '0 <= number.integer <= 9007199254740991' }),
  },
  'PUT /me/push-token': {
    summary: "Registers this session's push token",
    body: type({ token: /^[\w[\]:.-]{1,200}$/, platform: "'ios' | 'android'" }),
  },
} as const satisfies RouteTable;
