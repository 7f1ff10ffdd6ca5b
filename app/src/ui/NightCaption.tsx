import { formatNight } from '@padel/core/i18n/format.ts';
import { useLanguage } from '../state/language';
import { Text } from './Text';
import type { ColorName } from './theme';

type NightCaptionProps = { timestamp: string; color?: ColorName };

/** "Fri–Sat", under a time after midnight in a grid. It renders nothing for any other time. */
export function NightCaption({ timestamp, color = 'textMuted' }: NightCaptionProps) {
  const night = formatNight(timestamp, useLanguage(), 'short');
  return night ? (
    <Text variant="tabLabel" color={color} isCentered maxFontSizeMultiplier={1.15}>
      {night}
    </Text>
  ) : null;
}
