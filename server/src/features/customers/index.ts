import type { Feature } from '../../feature.ts';
import { refreshAllCustomerFigures } from './customerFigures.ts';
import { customerRoutes } from './routes.ts';

export const customersFeature: Feature = {
  routes: customerRoutes,
  periodicJobs: [refreshAllCustomerFigures],
};
