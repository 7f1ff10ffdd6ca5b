import type { Coordinates } from './coordinates.ts';

const DIRECTIONS_URLS = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

export function buildDirectionsUrl(
  { latitude, longitude }: Coordinates,
  provider: keyof typeof DIRECTIONS_URLS = 'google',
): string {
  return `${DIRECTIONS_URLS[provider]}${latitude},${longitude}`;
}
