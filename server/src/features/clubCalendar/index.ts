import type { Feature } from '../../feature.ts';
import { clubCalendarRoutes } from './routes.ts';

export const clubCalendarFeature: Feature = { routes: clubCalendarRoutes };
