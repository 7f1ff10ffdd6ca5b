// The web has no push. In Telegram, the permission is the bot's right to write to the user.
import type * as Native from './notifications';
import { getTelegramClient } from './telegram';

export const getNotificationPermission: typeof Native.getNotificationPermission = async () => {
  const telegram = getTelegramClient();
  if (!telegram) return 'unsupported';
  return telegram.hasWriteAccess() ? 'granted' : 'undetermined';
};

export const createNotificationChannel: typeof Native.createNotificationChannel = async () => {};

export const showPermissionPrompt: typeof Native.showPermissionPrompt = async () =>
  getTelegramClient()?.requestWriteAccess();

export const getPushToken: typeof Native.getPushToken = async () => undefined;
