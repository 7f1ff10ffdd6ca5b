import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';

export type MatchTabParams = Record<never, never>;
export type MatchParams = Record<never, never>;

export const matchTabs: TabTable<MatchTabParams> = {};

export const matchScreens: ScreenTable<MatchParams> = {};
