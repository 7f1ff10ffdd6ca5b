import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';

export type CoachTabParams = Record<never, never>;
export type CoachParams = Record<never, never>;

export const coachTabs: TabTable<CoachTabParams> = {};

export const coachScreens: ScreenTable<CoachParams> = {};
