import { atom } from 'jotai';
import { callApi } from '../../api/client';
import { type RequestError, toRequestError } from '../../api/RequestError';
import { startSession } from '../../api/session';
import { getInitData } from '../../platform/telegram';
import { selectLanguage } from '../../state/language';
import { sessionAtom } from '../../state/session';
import { store } from '../../state/store';

export const telegramSignInAtom = atom<{ isPending?: boolean; error?: RequestError }>({});

/** Starts a session if Telegram launched the page. It never rejects: the atom holds the error. */
export async function signInByTelegram(): Promise<void> {
  const initData = getInitData();
  if (!initData || store.get(sessionAtom)) return;
  store.set(telegramSignInAtom, { isPending: true });
  try {
    const { language, ...session } = await callApi('POST /auth/telegram-sessions', {
      body: { initData },
    });
    // The language in the device's storage may be another Telegram account's.
    await Promise.allSettled([selectLanguage(language)]);
    await startSession(session);
    store.set(telegramSignInAtom, {});
  } catch (error) {
    store.set(telegramSignInAtom, { error: toRequestError(error) });
  }
}
