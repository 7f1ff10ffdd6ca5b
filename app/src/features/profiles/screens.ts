import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';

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
    component: playerScreenChunk.getComponent('ProfileScreen'),
  },
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Settings: {
    path: 'settings',
    access: 'user',
    component: playerScreenChunk.getComponent('SettingsScreen'),
  },
  EditProfile: {
    path: 'settings/profile',
    access: 'user',
    component: playerScreenChunk.getComponent('EditProfileScreen'),
  },
  Questionnaire: {
    path: 'questionnaire/:sport',
    access: 'user',
    component: playerScreenChunk.getComponent('QuestionnaireScreen'),
  },
};
