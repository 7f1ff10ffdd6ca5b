import type { Session } from '@padel/core/contract/auth.ts';
import { readStoredSession, writeStoredSession } from '../platform/storedSession';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { deleteResponseCache, loadResponseCache } from './responseCache';

async function activateSession(session: Session | null): Promise<void> {
  await loadResponseCache(session?.user.id);
  store.set(sessionAtom, session);
}

/** Needs no network: the session ends only when the server refuses it. */
export async function restoreSession(): Promise<void> {
  await activateSession(JSON.parse((await readStoredSession()) ?? 'null') as Session | null);
}

export async function startSession(session: Session): Promise<void> {
  const previousUserId = store.get(sessionAtom)?.user.id;
  if (previousUserId && previousUserId !== session.user.id) await deleteResponseCache();
  await writeStoredSession(JSON.stringify(session));
  await activateSession(session);
}

/** Removes the token and the account's cached data from this device. */
export async function clearSession(): Promise<void> {
  const deletion = deleteResponseCache();
  store.set(sessionAtom, null);
  await Promise.all([deletion, writeStoredSession(null), loadResponseCache()]);
}
