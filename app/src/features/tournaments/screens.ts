import Trophy from 'lucide-react-native/icons/trophy';
import { playerScreenChunk } from '../../navigation/playerScreenChunk';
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
    component: playerScreenChunk.getComponent('TournamentsScreen'),
  },
};

export const tournamentScreens: ScreenTable<TournamentParams> = {
  CreateTournament: {
    path: 'tournaments/new',
    access: 'user',
    component: playerScreenChunk.getComponent('CreateTournamentScreen'),
  },
  Tournament: {
    path: 'tournaments/:tournamentId',
    access: 'user',
    component: playerScreenChunk.getComponent('TournamentScreen'),
  },
  EditTournament: {
    path: 'tournaments/:tournamentId/edit',
    access: 'user',
    component: playerScreenChunk.getComponent('EditTournamentScreen'),
  },
  Scoreboard: {
    path: 'tournaments/:tournamentId/scoreboard',
    access: 'public',
    isFullWindow: true,
    component: createLazyComponent(() => import('./scoreboard/ScoreboardScreen')),
  },
};
