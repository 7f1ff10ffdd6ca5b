import type { Session } from '@padel/core/contract/auth.ts';
import { deleteDownloads } from '../platform/downloadCache';
import { readStoredSession, writeStoredSession } from '../platform/storedSession';
import { deleteDrafts, loadDrafts } from '../state/drafts';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { deleteResponseCache, loadResponseCache } from './responseCache';

function loadAccountData(userId?: string): Promise<unknown> {
  return Promise.all([loadResponseCache(userId), loadDrafts(userId)]);
}

function deleteAccountData(): Promise<unknown> {
  return Promise.all([deleteResponseCache(), deleteDrafts(), deleteDownloads()]);
}

async function activateSession(session: Session | null): Promise<void> {
  await loadAccountData(session?.user.id);
  store.set(sessionAtom, session);
}

/** Needs no network: the session ends only when the server refuses it. */
export async function restoreSession(): Promise<void> {
  await activateSession(JSON.parse((await readStoredSession()) ?? 'null') as Session | null);
}

export async function startSession(session: Session): Promise<void> {
  const previousUserId = store.get(sessionAtom)?.user.id;
  if (previousUserId && previousUserId !== session.user.id) await deleteAccountData();
  await writeStoredSession(JSON.stringify(session));
  await activateSession(session);
}

/** Removes the token and the account's cached data from this device. */
export async function clearSession(): Promise<void> {
  const deletion = deleteAccountData();
  store.set(sessionAtom, null);
  await Promise.all([deletion, writeStoredSession(null), loadAccountData()]);
}
