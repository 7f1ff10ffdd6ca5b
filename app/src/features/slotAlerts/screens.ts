import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';
import type { CourtSearchParams } from '../courts/screens';

export type SlotAlertParams = {
  NewSlotAlert: CourtSearchParams & { clubId?: string; cityId?: string; sport?: string };
  SlotAlerts: undefined;
};

export const slotAlertScreens: ScreenTable<SlotAlertParams> = {
  NewSlotAlert: {
    path: 'slot-alerts/new',
    access: 'user',
    component: playerScreenChunk.getComponent('NewSlotAlertScreen'),
  },
  SlotAlerts: {
    path: 'slot-alerts',
    access: 'user',
    component: playerScreenChunk.getComponent('SlotAlertsScreen'),
  },
};
