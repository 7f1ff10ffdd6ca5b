import { defineRoute } from '../../http/defineRoute.ts';
import { listActivity, markActivityRead } from './activity.ts';

export const activityRoutes = [
  defineRoute('GET /clubs/:clubId/activity', {
    access: 'useCalendar',
    handler: ({ context, staff, query }) => listActivity(context, staff, query),
  }),
  defineRoute('PUT /clubs/:clubId/activity/read-marker', {
    access: 'useCalendar',
    handler: ({ context, staff, body }) => markActivityRead(context, staff, body.lastReadId),
  }),
];
