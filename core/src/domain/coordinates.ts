export type Coordinates = Readonly<{ latitude: number; longitude: number }>;

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const COMMA_DECIMAL = String.raw`(-?\d{1,3},\d+)`;
const DECIMAL_PATTERNS = [
  `^\\(?${DECIMAL}[\\s,;]+${DECIMAL}\\)?$`,
  `^\\(?${COMMA_DECIMAL}[\\s,;]+${COMMA_DECIMAL}\\)?$`,
  // In a Google Maps link, `!3d…!4d…` is the selected point and `@…` only the viewport's center.
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `(?:/@|[?&](?:q|query|coordinate)=)${DECIMAL}(?:,|%2C)${DECIMAL}`,
].map((source) => new RegExp(source));

const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)°\s*(?:(\d{1,2}(?:\.\d+)?)['′]\s*)?(?:(\d{1,2}(?:\.\d+)?)["″]\s*)?`;
const ANGLE_PATTERN = new RegExp(`^${ANGLE}([NS])[\\s,;]*${ANGLE}([EW])$`);

function toDegrees([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

function readDegrees(text: string): number[] {
  const angles = ANGLE_PATTERN.exec(text);
  if (angles) return [toDegrees(angles.slice(1, 5)), toDegrees(angles.slice(5))];
  const decimals = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return decimals?.slice(1).map((decimal) => Number(decimal.replace(',', '.'))) ?? [];
}

/** Reads a latitude and longitude in decimal degrees, in degrees with a hemisphere, or in a map link. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const [latitude = NaN, longitude = NaN] = readDegrees(text.trim());
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : undefined;
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`;
}
