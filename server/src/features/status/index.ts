import type { Feature } from '../../feature.ts';
import { openIncident } from './incidents.ts';
import { statusRoutes } from './routes.ts';

export const statusFeature: Feature = {
  routes: statusRoutes,
  eventHandlers: {
    unknownPaymentDetected: (transaction, { providerPaymentId }) =>
      openIncident(transaction, { kind: 'unknownPayment', subject: providerPaymentId }, null),
  },
};
