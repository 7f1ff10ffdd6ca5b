import { type } from 'arktype';
import { ACTIVITY_ACTIONS } from '../domain/orderEvents.ts';
import { OrderReference } from './orderViews.ts';
import { PageQuery } from './primitives.ts';
import type { RouteTable } from './route.ts';

const ActivityItem = type({
  id: 'number',
  action: type.enumerated(...ACTIVITY_ACTIONS),
  createdAt: 'string',
  /** False for the caller's own actions. */
  isUnread: 'boolean',
  /** Above 1 for a series or an import, whose first order is `order`. */
  orderCount: 'number',
  /** As it is now. `date` is the business date whose calendar shows it. */
  order: OrderReference.merge({ date: 'string', isCancelled: 'boolean' }),
  /** Each is null unless a move changed it. */
  previousStartsAt: 'string | null',
  previousCourtName: 'string | null',
});
export type ActivityItem = typeof ActivityItem.infer;

export const activityRoutes = {
  'GET /clubs/:clubId/activity': {
    summary: 'What was booked, moved and cancelled in the last 24 hours, newest first',
    query: PageQuery,
    response: type({
      items: ActivityItem.array(),
      nextCursor: 'string | null',
      unreadCount: 'number',
    }),
  },
  'PUT /clubs/:clubId/activity/read-marker': {
    summary: 'Marks the activity up to `lastReadId` as read by the caller',
    body: type({ lastReadId: '0 <= number.integer <= 9007199254740991' }),
  },
} as const satisfies RouteTable;
