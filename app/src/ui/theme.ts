import {
  type ColorName,
  type Colors,
  COMPACT_MAX_WIDTH,
  PALETTES,
  WIDE_MIN_WIDTH,
} from '@padel/core/design/tokens.ts';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsDarkScheme } from '../state/colorScheme';

export {
  type ColorName,
  CONTENT_MAX_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '@padel/core/design/tokens.ts';

/**
 * Gives its descendants the colors for a near-black (`ink`), blue (`court`) or violet (`lesson`)
 * surface, so that a `Card` and its content need no color props. A `Sheet` resets it.
 */
export const PaletteContext = createContext<keyof typeof PALETTES>('default');

const AVATAR_COLORS = [
  { fill: '#FFD9C2', text: '#7A2E00' },
  { fill: '#C5EFD6', text: '#0A5232' },
  { fill: '#E2D4FF', text: '#46209A' },
  { fill: '#FFE7A0', text: '#614200' },
  { fill: '#C7E5FF', text: '#0A4373' },
  { fill: '#FFD2E1', text: '#86173F' },
] as const;

/** Hashes `key` to a fill and its text color, which are the same in both color schemes. */
export function getTint(key: string): { fill: string; text: string } {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

/** Pairs of a text color and the background on which it meets WCAG AA. */
export const TONES = {
  neutral: { color: 'textMuted', background: 'border' },
  primary: { color: 'primary', background: 'primarySubtle' },
  success: { color: 'success', background: 'successSubtle' },
  warning: { color: 'warning', background: 'warningSubtle' },
  danger: { color: 'danger', background: 'dangerSubtle' },
  lesson: { color: 'lesson', background: 'lessonSubtle' },
  accent: { color: 'onAccent', background: 'accent' },
} as const satisfies Record<string, { color: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export function useColors(): Colors {
  const { light, dark } = PALETTES[useContext(PaletteContext)];
  return useIsDarkScheme() ? dark : light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

export function useIsCompact(): boolean {
  return useWindowDimensions().width <= COMPACT_MAX_WIDTH;
}

/** Returns a hook that gives the styles for the current palette and color scheme. */
export function createStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const stylesByColors = new Map<Colors, Readonly<Styles>>();

  function getStyles(colors: Colors) {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useColors());
  };
}
