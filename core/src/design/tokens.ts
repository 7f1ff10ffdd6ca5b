// The design tokens that the app and the server's first view share.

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

export type Colors = typeof LIGHT_COLORS;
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

export const PALETTES = {
  default: { light: LIGHT_COLORS, dark: DARK_COLORS },
  ink: {
    light: { ...INK_COLORS, surface: LIGHT_COLORS.ink },
    dark: { ...INK_COLORS, surface: DARK_COLORS.ink },
  },
  court: { light: COURT_COLORS, dark: COURT_COLORS },
  lesson: { light: LESSON_COLORS, dark: LESSON_COLORS },
};

export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  largeTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tabLabel: { fontSize: 10.5, lineHeight: 15, fontWeight: '500' },
} as const;

export const RADIUS = { small: 8, control: 12, card: 16, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTH = 720;
export const WIDE_MIN_WIDTH = 900;
export const COMPACT_MAX_WIDTH = 359;
export const HEADER_HEIGHT = 60;
export const SIDEBAR_WIDTH = 248;
export const GALLERY_SIZE = { aspectRatio: 3.2, maxHeight: 220 };
