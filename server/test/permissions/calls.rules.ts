import { ANNOUNCEMENT } from '../support/frontDesk.ts';
import { defineDeskRule } from './deskRule.ts';

export default {
  'GET /clubs/:clubId/calls': defineDeskRule(),
  'PUT /clubs/:clubId/calls/:callId': defineDeskRule(async ({ desk }) => {
    await desk.createBooking();
    await desk.sendAnnouncement();
    return { params: { callId: (await desk.listCalls()).items[0].id }, body: { isCalled: true } };
  }),
  'GET /clubs/:clubId/announcement-preview': defineDeskRule(() => ({ query: ANNOUNCEMENT })),
  'POST /clubs/:clubId/announcements': defineDeskRule(async ({ desk }) => {
    await desk.createBooking();
    return { body: ANNOUNCEMENT };
  }),
};
