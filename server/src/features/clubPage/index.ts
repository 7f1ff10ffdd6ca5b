import type { Feature } from '../../feature.ts';
import { clubPageRoutes } from './routes.ts';

export const clubPageFeature: Feature = { routes: clubPageRoutes };
