import type { ScreenTable } from '../../navigation/screenDefinition';

export type SlotAlertParams = Record<never, never>;

export const slotAlertScreens: ScreenTable<SlotAlertParams> = {};
