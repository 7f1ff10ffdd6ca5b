import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { getDistance } from 'geolib';
import { atom, useAtomValue } from 'jotai';
import { readDeviceLocation } from '../platform/location';
import { i18n } from './language';
import { showToast } from './overlays';
import { store } from './store';
// The device's location stays in this module. No request contains it.

const locationAtom = atom<Coordinates | null>(null);

export async function updateLocation(options: { shouldPrompt: boolean }): Promise<void> {
  const location = await readDeviceLocation(options).catch(() => null);
  store.set(
    locationAtom,
    location && { latitude: location.latitude, longitude: location.longitude },
  );
}

/** Asks for permission, and says what to do if it is refused. */
export async function requestLocation(): Promise<void> {
  await updateLocation({ shouldPrompt: true });
  if (!store.get(locationAtom)) showToast(i18n.t('courts.locationDenied'));
}

export function useDistances() {
  const location = useAtomValue(locationAtom);
  return {
    hasLocation: location !== null,
    /** Measures from the device, or else from `fallbackOrigin`. With neither it returns `undefined`. */
    getDistanceMeters: (destination: Coordinates, fallbackOrigin?: Coordinates) => {
      const origin = location ?? fallbackOrigin;
      return origin && getDistance(origin, destination);
    },
  };
}
