import type { Feature } from '../../feature.ts';
import { clubExportRoutes } from './routes.ts';

export const clubExportFeature: Feature = { routes: clubExportRoutes };
