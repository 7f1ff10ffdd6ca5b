import { CLUB_STAFF } from './callers.ts';
import { defineDeskRule } from './deskRule.ts';

export default {
  'GET /clubs/:clubId/shifts/current': defineDeskRule(),
  'POST /clubs/:clubId/shifts': defineDeskRule(() => ({
    body: { countedCashTetri: 1000, remainingCashTetri: 0 },
  })),
  'GET /clubs/:clubId/shifts': defineDeskRule(undefined, CLUB_STAFF),
  'GET /clubs/:clubId/shifts/:shiftId': defineDeskRule(
    async ({ desk }) => ({ params: { shiftId: (await desk.closeShift()).id } }),
    CLUB_STAFF,
  ),
};
