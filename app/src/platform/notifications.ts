import type { RouteBodyInput } from '@padel/core/contract/types.ts';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** The server names this channel in every push. */
const ANDROID_CHANNEL_ID = 'default';

/** `blocked` can be changed only in the system's settings, and a browser is `unsupported`. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked' | 'unsupported';

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

/** Android needs a channel before it shows the permission dialog or issues a token. */
export async function createNotificationChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function showPermissionPrompt(): Promise<void> {
  if ((await getNotificationPermission()) === 'blocked') await Linking.openSettings();
  else await Notifications.requestPermissionsAsync();
}

/** Resolves to `undefined` without permission. Rejects in a build that has no push credentials. */
export async function getPushToken(): Promise<RouteBodyInput<'PUT /me/push-token'> | undefined> {
  if ((await getNotificationPermission()) !== 'granted') return undefined;
  const { data: token } = await Notifications.getExpoPushTokenAsync();
  return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
