import type { Feature } from '../../feature.ts';
import { clubReportRoutes } from './routes.ts';

export const clubReportsFeature: Feature = { routes: clubReportRoutes };
