import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type ClubSettingsParams = { ClubApplication: undefined; ClubInvitations: undefined };

export const clubSettingsScreens: ScreenTable<ClubSettingsParams> = {
  ClubApplication: {
    path: 'club-application',
    access: 'user',
    component: createLazyComponent(() => import('./ClubApplicationScreen')),
  },
  ClubInvitations: {
    path: 'club-invitations',
    access: 'user',
    component: createLazyComponent(() => import('./team/ClubInvitationsScreen')),
  },
};
