import type { Feature } from '../../feature.ts';
import { authRoutes } from './routes.ts';

export const authFeature: Feature = {
  routes: authRoutes,
};
