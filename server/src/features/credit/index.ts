import type { Feature } from '../../feature.ts';
import { creditRoutes } from './routes.ts';

export const creditFeature: Feature = { routes: creditRoutes };
