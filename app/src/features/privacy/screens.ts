import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';

export type PrivacyParams = { DeleteAccount: undefined; BlockedPlayers: undefined };

export const privacyScreens: ScreenTable<PrivacyParams> = {
  DeleteAccount: {
    path: 'delete-account',
    access: 'public',
    component: playerScreenChunk.getComponent('DeleteAccountScreen'),
  },
  BlockedPlayers: {
    path: 'settings/blocked-players',
    access: 'user',
    component: playerScreenChunk.getComponent('BlockedPlayersScreen'),
  },
};
