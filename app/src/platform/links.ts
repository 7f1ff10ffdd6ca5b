import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { buildDirectionsUrl } from '@padel/core/domain/directions.ts';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { SERVER_ORIGIN } from './serverOrigin';

export async function openExternalUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function openDirections(destination: Coordinates): Promise<void> {
  return openExternalUrl(
    buildDirectionsUrl(destination, Platform.OS === 'ios' ? 'apple' : 'google'),
  );
}

export async function openCheckout(checkoutUrl: string): Promise<void> {
  await WebBrowser.openBrowserAsync(checkoutUrl);
}

/** Android cannot close its browser tab, so the return page there has a button back to the app. */
export async function closeCheckout(): Promise<void> {
  // Rejects if no browser is open.
  if (Platform.OS === 'ios') await Promise.allSettled([WebBrowser.dismissBrowser()]);
}

/** Shares `text` with a link to the screen at `path`. Returns `copied` if it used the clipboard. */
export async function shareLink(text: string, path: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${text}\n${SERVER_ORIGIN}${path}` });
  return 'shared';
}
