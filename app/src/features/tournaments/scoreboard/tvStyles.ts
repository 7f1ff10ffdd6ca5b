import { StyleSheet } from 'react-native';

/** The TV scoreboard is laid out at this size, then scaled to fit the window. */
export const TV_SIZE = { width: 1920, height: 1080 } as const;

/** About what a column of the standings holds. */
export const TV_NAME_LENGTH = 16;

export const tvText = StyleSheet.create({
  title: { fontSize: 60, lineHeight: 76, fontWeight: '700' },
  strong: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  body: { fontSize: 32, lineHeight: 44 },
  caption: { fontSize: 24, lineHeight: 32 },
  dense: { fontSize: 24, lineHeight: 29 },
  denseStrong: { fontSize: 24, lineHeight: 29, fontWeight: '700' },
});
