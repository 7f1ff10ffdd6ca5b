import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type PrivacyParams = { DeleteAccount: undefined; BlockedPlayers: undefined };

export const privacyScreens: ScreenTable<PrivacyParams> = {
  DeleteAccount: {
    path: 'delete-account',
    access: 'public',
    component: createLazyComponent(() => import('./DeleteAccountScreen')),
  },
  BlockedPlayers: {
    path: 'settings/blocked-players',
    access: 'user',
    component: createLazyComponent(() => import('./BlockedPlayersScreen')),
  },
};
