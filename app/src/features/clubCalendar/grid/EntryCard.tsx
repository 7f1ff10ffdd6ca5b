import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../../ui/Text';
import { RADIUS, TONES, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeEntry, getEntryNote } from '../describeEntry';
import { computeFrame, getRowInterval, type Grid, MAX_FONT_SCALE } from './gridLayout';

const LINE_HEIGHT = 18;
const VERTICAL_INSETS = 12;
/** The text of an entry of at least this many rows stays in view while its top scrolls away. */
const MIN_STICKY_ROW_COUNT = 4;

type EntryCardProps = Grid & {
  entry: CalendarEntry;
  scrollY: Animated.Value;
  isSelected: boolean;
  isDragged: boolean;
  dragProps: ViewProps;
  onPress: () => void;
};

export function EntryCard({
  day,
  cellSize,
  entry,
  scrollY,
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
  const lines = [title, status, getEntryNote(t, entry)].filter(Boolean);
  const maxTextOffset = frame.height - VERTICAL_INSETS - lines.length * LINE_HEIGHT;
  const translateY =
    frame.height < MIN_STICKY_ROW_COUNT * cellSize.height
      ? 0
      : scrollY.interpolate({
          inputRange: [frame.top, frame.top + maxTextOffset],
          outputRange: [0, maxTextOffset],
          extrapolate: 'clamp',
        });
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
        <Animated.View style={{ transform: [{ translateY }] }}>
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
        </Animated.View>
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
