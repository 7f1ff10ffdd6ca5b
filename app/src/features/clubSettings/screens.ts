import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';

export type ClubSettingsParams = { ClubApplication: undefined; ClubInvitations: undefined };

export const clubSettingsScreens: ScreenTable<ClubSettingsParams> = {
  ClubApplication: {
    path: 'club-application',
    access: 'user',
    component: playerScreenChunk.getComponent('ClubApplicationScreen'),
  },
  ClubInvitations: {
    path: 'club-invitations',
    access: 'user',
    component: playerScreenChunk.getComponent('ClubInvitationsScreen'),
  },
};
