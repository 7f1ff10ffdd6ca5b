import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { callApi } from '../../api/client';
import { createNotificationChannel, getPushToken } from '../../platform/notifications';
import { i18n } from '../../state/language';
import { sessionAtom } from '../../state/session';

/** Resolves to whether the session now has a push token, and never rejects. */
export async function registerPushToken(): Promise<boolean> {
  try {
    await createNotificationChannel(i18n.t('notifications.title'));
    const body = await getPushToken();
    if (body) await callApi('PUT /me/push-token', { body });
    return body !== undefined;
  } catch {
    return false;
  }
}

/**
 * Registers the token for each session. Until that succeeds it tries again whenever the app returns
 * to the foreground, since the user may have granted permission in the system's settings.
 */
export function usePushRegistration(): void {
  const session = useAtomValue(sessionAtom);
  useEffect(() => {
    if (!session) return undefined;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && attemptRegistration(),
    );
    async function attemptRegistration() {
      if (await registerPushToken()) subscription.remove();
    }
    void attemptRegistration();
    return () => subscription.remove();
  }, [session]);
}
