import { atom } from 'jotai';
import { deleteOutdatedResponseCaches, loadPageResponses } from './api/responseCache';
import { restoreSession } from './api/session';
import { signInByTelegram } from './features/telegram/signInByTelegram';
import { loadLinkedScreen } from './navigation/loadLinkedScreen';
import { loadPlayerScreens } from './navigation/screenComponents';
import { downloadLinkedCode, downloadRemainingCode } from './platform/codeDelivery';
import { revealFirstScreen } from './platform/firstView';
import { restoreLanguage } from './state/language';
import { updateLocation } from './state/location';
import { restorePreferences } from './state/preferences';
import { store } from './state/store';
import { restoreTelegramLaunch } from './state/telegram';

/** `App` renders nothing until this is true. */
export const isRestoredAtom = atom(false);

/** State that fails to load keeps its default. */
async function restoreAccount(): Promise<void> {
  await Promise.allSettled([restoreSession(), restoreLanguage(), restorePreferences()]);
  await signInByTelegram();
}

/** Starts before React mounts, so that its requests and downloads overlap the first render. */
export async function startApp(): Promise<void> {
  // The launch is first, because its init data decides which stored session applies.
  await Promise.allSettled([
    restoreTelegramLaunch(),
    restoreAccount(),
    loadPageResponses(),
    deleteOutdatedResponseCaches(),
  ]);
  store.set(isRestoredAtom, true);
  downloadLinkedCode(loadLinkedScreen);
  void updateLocation({ shouldPrompt: false });
  await revealFirstScreen();
  await downloadRemainingCode(loadPlayerScreens);
}
