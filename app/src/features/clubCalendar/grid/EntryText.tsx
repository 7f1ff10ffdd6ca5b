import { PixelRatio } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { MAX_FONT_SCALE } from './gridLayout';

export const LINE_HEIGHT = 18;

type EntryTextProps = {
  text: string;
  maxLineCount: number;
  color: ColorName;
  isStrong: boolean;
  icon?: IconComponent;
};

/** Wraps only between words: a word wider than the column gets an ellipsis, where `Text` would break it. */
export function EntryText({ text, maxLineCount, color, isStrong, icon }: EntryTextProps) {
  const maxHeight =
    maxLineCount * LINE_HEIGHT * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const segments = maxLineCount > 1 ? text.split(/ (?!·)/) : [text];
  return (
    <Row
      gap={0}
      isWrapping={maxLineCount > 1}
      style={{ columnGap: 3, maxHeight, overflow: 'hidden' }}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      {segments.map((segment, index) => (
        <Text
          key={index}
          variant={isStrong ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {segment}
        </Text>
      ))}
    </Row>
  );
}
