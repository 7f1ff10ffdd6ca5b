import type { Feature } from '../../feature.ts';
import { enqueueAlertMatching } from './enqueueAlertMatching.ts';
import { matchGapExemptSlots, matchSlotAlertsJob } from './matchSlotAlerts.ts';
import { slotAlertRoutes } from './routes.ts';
import { deleteExpiredAlerts } from './slotAlertStore.ts';

export const slotAlertsFeature: Feature = {
  routes: slotAlertRoutes,
  jobs: [matchSlotAlertsJob],
  periodicJobs: [deleteExpiredAlerts, matchGapExemptSlots],
  eventHandlers: { courtTimeReleased: enqueueAlertMatching },
};
