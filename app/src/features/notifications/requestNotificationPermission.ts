import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNotificationPermission, showPermissionPrompt } from '../../platform/notifications';
import { sessionAtom } from '../../state/session';
import { store } from '../../state/store';
import { registerPushToken } from './pushRegistration';

export async function enableNotifications(): Promise<void> {
  await showPermissionPrompt();
  await registerPushToken();
}

async function enableNotificationsOnce(): Promise<void> {
  // Telegram accounts on one device share its storage, so the key names the account.
  const storageKey = `notificationPrompt:${store.get(sessionAtom)?.user.id}`;
  if ((await getNotificationPermission()) !== 'undetermined') return;
  if (await AsyncStorage.getItem(storageKey)) return;
  await AsyncStorage.setItem(storageKey, 'shown');
  await enableNotifications();
}

/** Call after a booking, seat or entry. It asks at most once, and never rejects. */
export function requestNotificationPermission(): Promise<void> {
  return enableNotificationsOnce().catch(() => {});
}
