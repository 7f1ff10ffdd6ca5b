import type { Feature } from '../../feature.ts';
import { clubRoutes } from './routes.ts';

export const clubsFeature: Feature = {
  routes: clubRoutes,
};
