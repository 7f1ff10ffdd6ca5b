import { CRASH_REPORT } from '../support/crashes.ts';
import { emitUnknownPayment } from '../support/incidents.ts';
import { ADMIN, EVERYONE } from './callers.ts';

export default {
  'GET /admin/status': { allowedCallers: ADMIN },
  'PUT /admin/incidents/:incidentId/dismissal': {
    allowedCallers: ADMIN,
    prepareInput: async ({ server }) => ({
      params: { incidentId: await emitUnknownPayment(server.context) },
    }),
  },
  'POST /app-crashes': { allowedCallers: EVERYONE, prepareInput: () => ({ body: CRASH_REPORT }) },
};
