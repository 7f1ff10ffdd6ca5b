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
  ratingSurface: '#101828',
  onRatingSurface: '#F2F4F8',
  court: '#1546D2',
  onCourt: '#FFFFFF',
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
  onPrimary: '#0C111D',
  success: '#5CD69A',
  successSubtle: '#12301F',
  warning: '#FFD27A',
  warningSubtle: '#3A2C0C',
  danger: '#FF8A80',
  dangerSubtle: '#3D1714',
  lesson: '#CDB4FF',
  lessonSubtle: '#2C1F4D',
  ratingSurface: '#1E2A4D',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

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

export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Returns a hook that gives the styles for the current color scheme. */
export function createStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
