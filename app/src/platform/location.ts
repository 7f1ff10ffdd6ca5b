import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import * as Location from 'expo-location';

/** Returns null without permission. Only `shouldPrompt` shows the system's permission dialog. */
export async function readDeviceLocation({
  shouldPrompt,
}: {
  shouldPrompt: boolean;
}): Promise<Coordinates | null> {
  const { granted } = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: 600_000 })) ??
    (await Location.getCurrentPositionAsync());
  return position.coords;
}
