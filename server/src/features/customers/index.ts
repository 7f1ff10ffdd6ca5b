import type { Feature } from '../../feature.ts';
import { customerRoutes } from './routes.ts';

export const customersFeature: Feature = { routes: customerRoutes };
