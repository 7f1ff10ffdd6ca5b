import Trophy from 'lucide-react-native/icons/trophy';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type TournamentTabParams = { Tournaments: { period?: string } | undefined };
export type TournamentParams = {
  /** `repeat` is the id of the tournament whose settings prefill the form. */
  CreateTournament: { repeat?: string } | undefined;
  Tournament: { tournamentId: string; section?: string };
  EditTournament: { tournamentId: string };
  Scoreboard: { tournamentId: string };
};

export const tournamentTabs: TabTable<TournamentTabParams> = {
  Tournaments: {
    path: 'tournaments',
    access: 'user',
    icon: Trophy,
    labelKey: 'tournaments.title',
    component: createLazyComponent(() => import('./TournamentsScreen')),
  },
};

export const tournamentScreens: ScreenTable<TournamentParams> = {
  CreateTournament: {
    path: 'tournaments/new',
    access: 'user',
    component: createLazyComponent(() => import('./form/CreateTournamentScreen')),
  },
  Tournament: {
    path: 'tournaments/:tournamentId',
    access: 'user',
    component: createLazyComponent(() => import('./TournamentScreen')),
  },
  EditTournament: {
    path: 'tournaments/:tournamentId/edit',
    access: 'user',
    component: createLazyComponent(() => import('./form/EditTournamentScreen')),
  },
  Scoreboard: {
    path: 'tournaments/:tournamentId/scoreboard',
    access: 'public',
    isFullWindow: true,
    component: createLazyComponent(() => import('./scoreboard/ScoreboardScreen')),
  },
};
