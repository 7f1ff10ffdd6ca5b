import UsersRound from 'lucide-react-native/icons/users-round';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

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
    component: createLazyComponent(() => import('./MatchesScreen')),
  },
};

export const matchScreens: ScreenTable<MatchParams> = {
  CreateMatch: {
    path: 'matches/new',
    access: 'user',
    component: createLazyComponent(() => import('./CreateMatchScreen')),
  },
  Match: {
    path: 'matches/:matchId',
    access: 'user',
    component: createLazyComponent(() => import('./MatchScreen')),
  },
};
