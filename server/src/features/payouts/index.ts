import type { Feature } from '../../feature.ts';
import { payoutRoutes } from './routes.ts';

export const payoutsFeature: Feature = { routes: payoutRoutes };
