import type { Feature } from '../../feature.ts';
import { openIncident } from './incidents.ts';
import { statusRoutes } from './routes.ts';

export const statusFeature: Feature = {
  routes: statusRoutes,
  eventHandlers: {
    unknownPaymentReported: (transaction, { providerPaymentId }) =>
      openIncident(transaction, { kind: 'unknownPayment', subject: providerPaymentId }, null),
  },
};
