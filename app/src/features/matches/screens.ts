import UsersRound from 'lucide-react-native/icons/users-round';
import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';

export type MatchListParams = Partial<Record<'view' | 'date' | 'level' | 'type', string>>;

export type MatchTabParams = { Matches: MatchListParams | undefined };
export type MatchParams = {
  CreateMatch: { bookingId?: string } | undefined;
  Match: { matchId: string };
};

export const matchTabs: TabTable<MatchTabParams> = {
  Matches: {
    path: 'matches',
    access: 'user',
    icon: UsersRound,
    labelKey: 'matches.title',
    component: playerScreenChunk.getComponent('MatchesScreen'),
  },
};

export const matchScreens: ScreenTable<MatchParams> = {
  CreateMatch: {
    path: 'matches/new',
    access: 'user',
    component: playerScreenChunk.getComponent('CreateMatchScreen'),
  },
  Match: {
    path: 'matches/:matchId',
    access: 'user',
    component: playerScreenChunk.getComponent('MatchScreen'),
  },
};
