import { defineDeskRule } from './deskRule.ts';

export default {
  'GET /clubs/:clubId/activity': defineDeskRule(),
  'PUT /clubs/:clubId/activity/read-marker': defineDeskRule(() => ({ body: { lastReadId: 1 } })),
};
