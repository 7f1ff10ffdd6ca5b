import type { Feature } from '../../feature.ts';
import { clubImportRoutes } from './routes.ts';

export const clubImportFeature: Feature = { routes: clubImportRoutes };
