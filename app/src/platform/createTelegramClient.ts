// The only module that imports the Mini App SDK. It loads only when Telegram launches the page.
import {
  AccessDeniedError,
  backButton,
  downloadFile,
  init,
  initData,
  locationManager,
  miniApp,
  openLink,
  openTelegramLink,
  requestContactComplete,
  requestWriteAccess,
  shareMessage,
  ShareMessageError,
  shareURL,
  swipeBehavior,
  themeParams,
  viewport,
} from '@tma.js/sdk';
import type { TelegramAppearance, TelegramClient } from './telegram';

const CONTACT_TIMEOUT_MS = 60_000;
const LOCATION_CHECK_TIMEOUT_MS = 3000;

function getAppearance(): TelegramAppearance {
  const device = viewport.safeAreaInsets();
  const controls = viewport.contentSafeAreaInsets();
  return {
    colorScheme: themeParams.isDark() ? 'dark' : 'light',
    insets: {
      top: device.top + controls.top,
      right: device.right + controls.right,
      bottom: device.bottom + controls.bottom,
      left: device.left + controls.left,
    },
  };
}

async function offerDownload(url: string, fileName: string): Promise<void> {
  try {
    await downloadFile(url, fileName);
  } catch (error) {
    // An `AccessDeniedError` means that the user declined.
    if (!AccessDeniedError.is(error)) throw error;
  }
}

async function offerMessage(preparedMessageId: string): Promise<void> {
  try {
    await shareMessage(preparedMessageId);
  } catch (error) {
    if (!ShareMessageError.is(error) || error.message !== 'USER_DECLINED') throw error;
  }
}

const readLocation: TelegramClient['readLocation'] = async ({ shouldPrompt }) => {
  // Rejects on a client older than 8.0, which leaves the service unavailable.
  await Promise.allSettled([locationManager.mount({ timeout: LOCATION_CHECK_TIMEOUT_MS })]);
  if (!locationManager.isAvailable()) return undefined;
  if (locationManager.isAccessGranted()) return locationManager.requestLocation();
  if (!shouldPrompt) return null;
  // Telegram asks only once. After a refusal, only its settings grant access.
  if (locationManager.isAccessRequested()) locationManager.openSettings();
  return locationManager.requestLocation();
};

/** Throws if no Telegram client hosts the page. */
export function createTelegramClient(): TelegramClient {
  init();
  initData.restore();
  themeParams.mount();
  miniApp.mount();
  backButton.mount();
  // Mounting restores the visibility from before a reload.
  backButton.hide();
  // Not awaited: the insets stay 0 until Telegram answers, and some clients never do.
  void viewport.mount();
  viewport.expand();
  // The keyboard of iOS can cover the focused field of a scroll view.
  viewport.stableHeight.sub(() => document.activeElement?.scrollIntoView({ block: 'nearest' }));
  // Otherwise scrolling a list down minimizes the Mini App.
  swipeBehavior.mount.ifAvailable();
  swipeBehavior.disableVertical.ifAvailable();
  miniApp.ready();
  let hasWriteAccess = initData.user()?.allows_write_to_pm ?? false;

  return {
    subscribeToAppearance: (listener) => {
      const notifyListener = () => listener(getAppearance());
      themeParams.isDark.sub(notifyListener);
      viewport.safeAreaInsets.sub(notifyListener);
      viewport.contentSafeAreaInsets.sub(notifyListener);
      notifyListener();
    },
    setFrameColors: ({ background, surface }) => {
      document.documentElement.style.colorScheme = getAppearance().colorScheme;
      document.body.style.background = background;
      miniApp.setHeaderColor.ifAvailable(background);
      miniApp.setBgColor.ifAvailable(background);
      miniApp.setBottomBarColor.ifAvailable(surface);
    },
    setBackButtonVisible: (isVisible) => (isVisible ? backButton.show() : backButton.hide()),
    subscribeToBackButton: (listener) => backButton.onClick(listener),
    requestContact: async () => (await requestContactComplete({ timeout: CONTACT_TIMEOUT_MS })).raw,
    hasWriteAccess: () => hasWriteAccess,
    requestWriteAccess: async () => {
      hasWriteAccess = (await requestWriteAccess()) === 'allowed';
    },
    readLocation,
    openUrl: (url) =>
      /^https:\/\/(?:t|telegram)\.me\//.test(url) ? openTelegramLink(url) : openLink(url),
    shareUrl: (url, text) => shareURL(url, text),
    shareMessage: shareMessage.isAvailable() ? offerMessage : undefined,
    downloadFile: downloadFile.isAvailable() ? offerDownload : undefined,
  };
}
