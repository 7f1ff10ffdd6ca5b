import type { ColorName } from '@padel/core/domain/clubImport/fields.ts';
import { type Attributes, iterateElements, readContent } from './xmlElements.ts';

/** The default palette of `indexed` colors, from index 8. Indexes 0 to 7 repeat its first entries. */
const INDEXED_COLORS = (
  '000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF 800000 008000 000080 808000 800080 008080 ' +
  'C0C0C0 808080 9999FF 993366 FFFFCC CCFFFF 660066 FF8080 0066CC CCCCFF 000080 FF00FF FFFF00 00FFFF ' +
  '800080 800000 008080 0000FF 00CCFF CCFFFF CCFFCC FFFF99 99CCFF FF99CC CC99FF FFCC99 3366FF 33CCCC ' +
  '99CC00 FFCC00 FF9900 FF6600 666699 969696 003366 339966 003300 333300 993300 993366 333399 333333'
).split(' ');

/** Each name applies below its hue, in degrees. The rest is red again. */
const HUE_LIMITS = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [170, 'green'],
  [250, 'blue'],
  [340, 'purple'],
] as const;

const MAX_GREY_CHROMA = 0.05;
const MIN_WHITE_LIGHTNESS = 0.97;
/** Darker text reads as the default. */
const MIN_FONT_BRIGHTNESS = 0.3;

/** Returns the theme's colors by `theme` index, which swaps the XML order of each dark and light pair. */
export function listThemeColors(themeXml: string): (string | undefined)[] {
  const [dark1, light1, dark2, light2, ...accents] = Array.from(
    iterateElements(readContent(themeXml, 'clrScheme'), 'srgbClr|sysClr'),
    ({ lastClr, val }) => lastClr ?? val,
  );
  return [light1, dark1, light2, dark2, ...accents];
}

function resolveHexColor(
  { rgb, theme, indexed }: Attributes,
  themeColors: readonly (string | undefined)[],
) {
  if (rgb) return rgb.slice(-6);
  const index = Number(indexed);
  return theme ? themeColors[Number(theme)] : INDEXED_COLORS[index < 8 ? index : index - 8];
}

/** Returns `undefined` for no color, for white, and for black text. */
export function findColorName(
  color: Attributes,
  target: 'fill' | 'font',
  themeColors: readonly (string | undefined)[],
): ColorName | undefined {
  const hexColor = resolveHexColor(color, themeColors);
  if (!hexColor) return undefined;
  const tint = Number(color.tint ?? 0);
  const channels = Array.from(
    Buffer.from(hexColor, 'hex'),
    (byte) => (byte / 255) * (1 - Math.abs(tint)) + Math.max(0, tint),
  );
  const [red = 0, green = 0, blue = 0] = channels;
  const [minimum, maximum] = [Math.min(red, green, blue), Math.max(red, green, blue)];
  if (minimum > MIN_WHITE_LIGHTNESS || (target === 'font' && maximum < MIN_FONT_BRIGHTNESS))
    return undefined;
  if (maximum - minimum < MAX_GREY_CHROMA) return 'grey';
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((radians * 180) / Math.PI + 360) % 360;
  return HUE_LIMITS.find(([limit]) => hue < limit)?.[1] ?? 'red';
}
