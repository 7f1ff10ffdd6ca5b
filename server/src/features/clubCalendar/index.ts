import type { Feature } from '../../feature.ts';
import { publishCallListUpdates } from './callList.ts';
import { clubCalendarRoutes } from './routes.ts';

export const clubCalendarFeature: Feature = {
  routes: clubCalendarRoutes,
  eventHandlers: { deliveryStatusChanged: publishCallListUpdates },
};
