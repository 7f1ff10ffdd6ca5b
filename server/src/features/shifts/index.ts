import type { Feature } from '../../feature.ts';
import { shiftRoutes } from './routes.ts';

export const shiftsFeature: Feature = { routes: shiftRoutes };
