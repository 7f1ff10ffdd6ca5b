import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { CourtSearchParams } from '../courts/screens';

export type SlotAlertParams = {
  NewSlotAlert: CourtSearchParams & { clubId?: string; cityId?: string; sport?: string };
  SlotAlerts: undefined;
};

export const slotAlertScreens: ScreenTable<SlotAlertParams> = {
  NewSlotAlert: {
    path: 'slot-alerts/new',
    access: 'user',
    component: createLazyComponent(() => import('./NewSlotAlertScreen')),
  },
  SlotAlerts: {
    path: 'slot-alerts',
    access: 'user',
    component: createLazyComponent(() => import('./SlotAlertsScreen')),
  },
};
