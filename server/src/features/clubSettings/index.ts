import type { Feature } from '../../feature.ts';
import { deleteExpiredInvitations } from './invitations.ts';
import { clubSettingsRoutes } from './routes.ts';

export const clubSettingsFeature: Feature = {
  routes: clubSettingsRoutes,
  periodicJobs: [deleteExpiredInvitations],
};
