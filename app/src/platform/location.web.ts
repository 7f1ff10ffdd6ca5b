import type * as Native from './location';
import { getTelegramClient } from './telegram';

export const readDeviceLocation: typeof Native.readDeviceLocation = async ({ shouldPrompt }) => {
  const telegramLocation = await getTelegramClient()?.readLocation({ shouldPrompt });
  if (telegramLocation !== undefined) return telegramLocation;
  if (
    !shouldPrompt &&
    (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted'
  )
    return null;
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      () => resolve(null),
      { maximumAge: 600_000, timeout: 10_000 },
    );
  });
};
