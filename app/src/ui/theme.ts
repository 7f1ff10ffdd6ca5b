import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsDarkScheme } from '../state/colorScheme';

const LIGHT_COLORS = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: '#E3E6EC',
  switchOff: '#8A93A3',
  text: '#101828',
  textMuted: '#5B6474',
  primary: '#1546D2',
  primarySubtle: '#E9EEFD',
  primaryBorder: '#B6C6F4',
  onPrimary: '#FFFFFF',
  accent: '#D7F541',
  onAccent: '#101828',
  success: '#0B7A48',
  successSubtle: '#E2F5EA',
  warning: '#7A4F00',
  warningSubtle: '#FFF3D6',
  danger: '#C4281C',
  dangerSubtle: '#FDECEA',
  lesson: '#5B21B6',
  lessonSubtle: '#F1E8FD',
  ink: '#101828',
  onInk: '#F2F4F8',
  court: '#1546D2',
  courtDark: '#0E2F94',
  courtLine: '#7C9AEE',
  onCourt: '#FFFFFF',
  chartCredit: '#0E9F9A',
  chartProducts: '#E07800',
  chartFees: '#D6337F',
  scrim: 'rgba(12, 17, 29, 0.55)',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C111D',
  surface: '#171E2E',
  surfaceRaised: '#4A5675',
  border: '#29324A',
  switchOff: '#606B85',
  text: '#F2F4F8',
  textMuted: '#A0A9BA',
  primary: '#8AA9FF',
  primarySubtle: '#1E2A4D',
  primaryBorder: '#374A82',
  onPrimary: '#0C111D',
  success: '#5CD69A',
  successSubtle: '#12301F',
  warning: '#FFD27A',
  warningSubtle: '#3A2C0C',
  danger: '#FF8A80',
  dangerSubtle: '#3D1714',
  lesson: '#CDB4FF',
  lessonSubtle: '#2C1F4D',
  ink: '#1A2238',
  chartCredit: '#4FD6CF',
  chartProducts: '#FFB054',
  chartFees: '#FF85B8',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const INK_COLORS: Colors = { ...DARK_COLORS, border: '#323C55', primary: DARK_COLORS.accent };
const COURT_COLORS: Colors = {
  ...INK_COLORS,
  background: DARK_COLORS.courtDark,
  surface: DARK_COLORS.court,
  border: DARK_COLORS.court,
  text: DARK_COLORS.onCourt,
  textMuted: '#D5DFFB',
};

const LESSON_COLORS: Colors = {
  ...COURT_COLORS,
  surface: LIGHT_COLORS.lesson,
  border: '#8457CC',
  textMuted: '#E2D4FF',
};

const PALETTES = {
  default: { light: LIGHT_COLORS, dark: DARK_COLORS },
  ink: {
    light: { ...INK_COLORS, surface: LIGHT_COLORS.ink },
    dark: { ...INK_COLORS, surface: DARK_COLORS.ink },
  },
  court: { light: COURT_COLORS, dark: COURT_COLORS },
  lesson: { light: LESSON_COLORS, dark: LESSON_COLORS },
};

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

export const RADIUS = { small: 8, control: 12, card: 16, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTH = 720;
const WIDE_MIN_WIDTH = 900;
const COMPACT_MAX_WIDTH = 359;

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
