import type { ScreenTable } from '../../navigation/screenDefinition';

export type PlayerParams = Record<never, never>;

export const playerScreens: ScreenTable<PlayerParams> = {};
