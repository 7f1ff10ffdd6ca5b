import { type Colors, TEXT_VARIANTS } from '@padel/core/design/tokens.ts';
import { Text as NativeText, PixelRatio, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import type { ColorName } from '../../../ui/theme';
import { MAX_FONT_SCALE } from './gridLayout';

export const LINE_HEIGHT = 18;

type EntryTextProps = {
  text: string;
  maxLineCount: number;
  /** The card's, so that none of a grid's hundreds of words subscribes to the color scheme. */
  colors: Colors;
  color: ColorName;
  isStrong: boolean;
  icon?: IconComponent;
};

/** Wraps only between words: a word wider than the column gets an ellipsis, where `Text` would break it. */
export function EntryText({ text, maxLineCount, colors, color, isStrong, icon }: EntryTextProps) {
  const maxHeight =
    maxLineCount * LINE_HEIGHT * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const segments = maxLineCount > 1 ? text.split(/ (?!·)/) : [text];
  return (
    <View style={[styles.line, maxLineCount > 1 && styles.wrapping, { maxHeight }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      {segments.map((segment, index) => (
        <NativeText
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.segment,
            isStrong ? styles.strong : styles.regular,
            { color: colors[color] },
          ]}
        >
          {segment}
        </NativeText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 3, overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap' },
  segment: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  regular: TEXT_VARIANTS.caption,
  strong: TEXT_VARIANTS.captionStrong,
});
