import type { ScreenTable } from '../../navigation/screenDefinition';

export type LegalParams = Record<never, never>;

export const legalScreens: ScreenTable<LegalParams> = {};
