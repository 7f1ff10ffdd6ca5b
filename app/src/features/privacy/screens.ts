import type { ScreenTable } from '../../navigation/screenDefinition';

export type PrivacyParams = Record<never, never>;

export const privacyScreens: ScreenTable<PrivacyParams> = {};
