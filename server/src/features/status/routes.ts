import { defineRoute } from '../../http/defineRoute.ts';
import { runAdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { recordCrash } from './appCrashes.ts';
import { getSystemStatus } from './getSystemStatus.ts';
import { dismissIncident } from './incidents.ts';

export const statusRoutes = [
  defineRoute('GET /admin/status', {
    access: 'admin',
    handler: ({ context }) => getSystemStatus(context),
  }),
  defineRoute('PUT /admin/incidents/:incidentId/dismissal', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) =>
        dismissIncident(transaction, request.params.incidentId),
      ),
  }),
  defineRoute('POST /app-crashes', {
    access: 'public',
    handler: ({ context, body, clientAddress }) => recordCrash(context, body, clientAddress),
  }),
];
