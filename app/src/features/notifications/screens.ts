import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type NotificationParams = { Inbox: undefined; NotificationSettings: undefined };

export const notificationScreens: ScreenTable<NotificationParams> = {
  Inbox: {
    path: 'notifications',
    access: 'user',
    component: createLazyComponent(() => import('./InboxScreen')),
  },
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'user',
    component: createLazyComponent(() => import('./NotificationSettingsScreen')),
  },
};
