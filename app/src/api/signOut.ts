import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { callApi } from './client';
import { clearSession } from './session';

const STORAGE_KEY = 'pendingSignOut';

function getSessionId(token: string): string {
  const [, payload = ''] = token.split('.');
  const json = atob(payload.replaceAll('-', '+').replaceAll('_', '/'));
  return (JSON.parse(json) as { jti: string }).jti;
}

/** Ends the server session of an earlier sign-out. After a failure it stays pending. */
export async function sendPendingSignOut(): Promise<void> {
  const sessionId = await AsyncStorage.getItem(STORAGE_KEY);
  if (!sessionId) return;
  await callApi('DELETE /auth/sessions/:sessionId', { params: { sessionId } });
  await AsyncStorage.removeItem(STORAGE_KEY);
}

/** Offline, the device keeps only the session's id, which can end the session but not use it. */
export async function signOut(): Promise<void> {
  const session = store.get(sessionAtom);
  if (!session) return;
  const isEnded = await callApi('DELETE /auth/session', {}).then(
    () => true,
    () => false,
  );
  await clearSession();
  if (!isEnded) await AsyncStorage.setItem(STORAGE_KEY, getSessionId(session.token));
}
