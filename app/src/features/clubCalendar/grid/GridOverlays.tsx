import { getWallMinute } from '@padel/core/domain/dates.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { Animated, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS, TONES, useColors } from '../../../ui/theme';
import {
  areRowsFree,
  computeFrame,
  getRowInterval,
  getRowOffset,
  type Grid,
  MAX_FONT_SCALE,
  TIME_AXIS_WIDTH,
} from './gridLayout';
import type { Drag } from './useBookingDrag';

/** Follows `scrollX`, so that it stays at the left edge while the courts scroll under it. */
export function TimeAxis({ day, cellSize, scrollX }: Grid & { scrollX: Animated.Value }) {
  const styles = useStyles();
  return (
    <Animated.View aria-hidden style={[styles.timeAxis, { transform: [{ translateX: scrollX }] }]}>
      {day.rows.map(({ startsAt }, rowIndex) => (
        <View key={startsAt} style={{ height: cellSize.height }}>
          {(rowIndex === 0 || getWallMinute(startsAt) % 60 === 0) && (
            <Text
              variant="caption"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatTime(startsAt)}
            </Text>
          )}
        </View>
      ))}
    </Animated.View>
  );
}

export function NowLine({ day, cellSize, nowMs }: Grid & { nowMs: number }) {
  const styles = useStyles();
  const rowOffset = getRowOffset(day, nowMs);
  if (rowOffset < 0 || rowOffset >= day.rows.length) return null;
  return <View style={[styles.nowLine, { top: rowOffset * cellSize.height - 1 }]} />;
}

/** Where the dragged booking would land. It turns red over time that is taken. */
export function DropPreview({
  day,
  cellSize,
  drag: { booking, court, rowIndex },
}: Grid & { drag: Drag }) {
  const styles = useStyles();
  const colors = useColors();
  const row = day.rows[rowIndex];
  if (!row) return null;

  const { start, end } = getRowInterval(day, booking);
  const entries = day.entries.filter(({ id }) => id !== booking.id);
  const targetRows = { start: rowIndex, end: rowIndex + end - start };
  const isFree = areRowsFree({ ...day, entries }, court.id, targetRows);
  const { color, background } = TONES[isFree ? 'primary' : 'danger'];
  const frame = computeFrame({ day, cellSize }, court.id, targetRows);
  return (
    <View
      style={[
        styles.dropPreview,
        frame,
        { backgroundColor: colors[background], borderColor: colors[color] },
      ]}
    >
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {`${formatTime(row.startsAt)}, ${court.name}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  timeAxis: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: TIME_AXIS_WIDTH,
    backgroundColor: colors.surface,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  dropPreview: {
    position: 'absolute',
    padding: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.small,
  },
}));
