import { buildDirectionsUrl } from '@padel/core/domain/directions.ts';
import { Linking } from 'react-native';
import type * as Native from './links';
import { getTelegramClient } from './telegram';

export const openExternalUrl: typeof Native.openExternalUrl = async (url) => {
  const telegram = getTelegramClient();
  if (!telegram) await Linking.openURL(url);
  else if (url.startsWith('http')) telegram.openUrl(url);
  // `Linking` assigns a `tel:` URL to `location`, which fails in Telegram's web views.
  else window.open(url, '_blank', 'noopener');
};

export const openDirections: typeof Native.openDirections = (destination) =>
  openExternalUrl(buildDirectionsUrl(destination));

export const openCheckout: typeof Native.openCheckout = async (checkoutUrl) => {
  if (getTelegramClient()) await openExternalUrl(checkoutUrl);
  else location.assign(checkoutUrl);
};

/** The checkout replaced this page or opened in another app, so there is nothing to close. */
export const closeCheckout: typeof Native.closeCheckout = async () => {};

export const shareLink: typeof Native.shareLink = async (text, path) => {
  const url = location.origin + path;
  if (navigator.share) {
    // Rejects when the user closes the share sheet.
    await navigator.share({ text, url }).catch(() => {});
    return 'shared';
  }
  await navigator.clipboard.writeText(`${text}\n${url}`);
  return 'copied';
};
