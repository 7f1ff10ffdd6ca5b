import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';

export type TournamentTabParams = Record<never, never>;
export type TournamentParams = Record<never, never>;

export const tournamentTabs: TabTable<TournamentTabParams> = {};

export const tournamentScreens: ScreenTable<TournamentParams> = {};
