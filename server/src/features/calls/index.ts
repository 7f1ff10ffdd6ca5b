import type { Feature } from '../../feature.ts';
import { callRoutes } from './routes.ts';
import { publishCallUpdates } from './writeCalls.ts';

export const callsFeature: Feature = {
  routes: callRoutes,
  eventHandlers: { deliveryStatusChanged: publishCallUpdates },
};
