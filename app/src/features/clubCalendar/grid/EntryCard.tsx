import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../../ui/Text';
import { RADIUS, TONES, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeEntry } from '../describeEntry';
import { computeFrame, getRowInterval, type Grid, MAX_FONT_SCALE } from './gridLayout';

const LINE_HEIGHT = 18;
const VERTICAL_INSETS = 12;

type EntryCardProps = Grid & {
  entry: CalendarEntry;
  isSelected: boolean;
  isDragged: boolean;
  dragProps: ViewProps;
  onPress: () => void;
};

export function EntryCard({
  day,
  cellSize,
  entry,
  isSelected,
  isDragged,
  dragProps,
  onPress,
}: EntryCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, status, tone } = describeEntry(t, entry);
  const { color, background } = TONES[tone];
  const court = day.courts.find(({ id }) => id === entry.courtId);
  const frame = computeFrame({ day, cellSize }, entry.courtId, getRowInterval(day, entry));
  const lineCount = Math.max(1, Math.floor((frame.height - VERTICAL_INSETS) / LINE_HEIGHT));
  const lines = [title, status, entry.kind === 'booking' && entry.note].filter(Boolean);
  return (
    <View {...dragProps} style={[styles.frame, frame, isDragged && styles.dragged]}>
      <Touchable
        aria-label={[...lines, court?.name, formatTimeRange(entry)].join(', ')}
        onPress={onPress}
        style={[
          styles.card,
          {
            backgroundColor: colors[background],
            borderColor: colors[isSelected ? color : background],
          },
        ]}
      >
        {lines.slice(0, lineCount).map((line, index) => (
          <Text
            key={index}
            variant={index === 0 ? 'captionStrong' : 'caption'}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {line}
          </Text>
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingLeft: 3, paddingRight: 2, paddingTop: 1, paddingBottom: 2 },
  card: {
    flex: 1,
    paddingHorizontal: '3%',
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  dragged: { opacity: 0.4 },
});
