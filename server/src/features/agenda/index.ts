import type { Feature } from '../../feature.ts';
import { agendaRoutes } from './routes.ts';

export const agendaFeature: Feature = { routes: agendaRoutes };
