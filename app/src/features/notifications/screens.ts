import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';

export type NotificationParams = { Inbox: undefined; NotificationSettings: undefined };

export const notificationScreens: ScreenTable<NotificationParams> = {
  Inbox: {
    path: 'notifications',
    access: 'user',
    component: playerScreenChunk.getComponent('InboxScreen'),
  },
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'user',
    component: playerScreenChunk.getComponent('NotificationSettingsScreen'),
  },
};
