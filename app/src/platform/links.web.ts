import { Linking } from 'react-native';
import type * as Native from './links';

export const openExternalUrl: typeof Native.openExternalUrl = (url) => Linking.openURL(url);

export const openDirections: typeof Native.openDirections = ({ latitude, longitude }) =>
  openExternalUrl(`https://www.google.com/maps/dir/?api=1&destination=${latitude},${longitude}`);

export const openCheckout: typeof Native.openCheckout = async (checkoutUrl) =>
  location.assign(checkoutUrl);

/** The checkout replaced this page, so there is nothing to close. */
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
