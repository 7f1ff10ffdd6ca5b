import type { ScreenTable } from '../../navigation/screenDefinition';

export type ClubSettingsParams = Record<never, never>;

export const clubSettingsScreens: ScreenTable<ClubSettingsParams> = {};
