import { defineRoute } from '../../http/defineRoute.ts';
import { previewAnnouncement, sendAnnouncement } from './announcements.ts';
import { listCalls } from './readCalls.ts';
import { setCalled } from './writeCalls.ts';

export const callRoutes = [
  defineRoute('GET /clubs/:clubId/calls', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => listCalls(context, params.clubId, query),
  }),
  defineRoute('PUT /clubs/:clubId/calls/:callId', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      setCalled(context, staff, params.callId, body.isCalled),
  }),
  defineRoute('GET /clubs/:clubId/announcement-preview', {
    access: 'useCalendar',
    handler: ({ context, staff, query }) => previewAnnouncement(context, staff, query),
  }),
  defineRoute('POST /clubs/:clubId/announcements', {
    access: 'useCalendar',
    handler: ({ context, staff, body, idempotency }) =>
      sendAnnouncement(context, staff, body, idempotency),
  }),
];
