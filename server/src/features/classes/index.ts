import type { Feature } from '../../feature.ts';
import { classOrderHandler } from './classOrderHandler.ts';
import { enrollmentOrderHandler } from './enrollmentOrderHandler.ts';
import { applyMinimumChecks, sendClassReminders } from './periodicJobs.ts';
import { classRoutes } from './routes.ts';

export const classesFeature: Feature = {
  routes: classRoutes,
  periodicJobs: [applyMinimumChecks, sendClassReminders],
  orderHandlers: { class: classOrderHandler, enrollment: enrollmentOrderHandler },
};
