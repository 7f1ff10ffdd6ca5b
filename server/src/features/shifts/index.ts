import type { Feature } from '../../feature.ts';
import { shiftRoutes } from './routes.ts';
import { storeShiftSubtotals } from './shiftTotals.ts';

export const shiftsFeature: Feature = {
  routes: shiftRoutes,
  periodicJobs: [{ cron: '0 1 * * *', handler: storeShiftSubtotals }],
};
