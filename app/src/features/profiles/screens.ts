import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type ProfileTabParams = { Profile: undefined };
export type ProfileParams = {
  Settings: undefined;
  EditProfile: undefined;
  Questionnaire: { sport: string };
};

export const profileTabs: TabTable<ProfileTabParams> = {
  Profile: {
    path: 'profile',
    access: 'user',
    icon: CircleUserRound,
    labelKey: 'profile.title',
    component: createLazyComponent(() => import('./ProfileScreen')),
  },
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Settings: {
    path: 'settings',
    access: 'user',
    component: createLazyComponent(() => import('./SettingsScreen')),
  },
  EditProfile: {
    path: 'settings/profile',
    access: 'user',
    component: createLazyComponent(() => import('./EditProfileScreen')),
  },
  Questionnaire: {
    path: 'questionnaire/:sport',
    access: 'user',
    component: createLazyComponent(() => import('./QuestionnaireScreen')),
  },
};
