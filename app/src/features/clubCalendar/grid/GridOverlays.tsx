import { getWallMinute } from '@padel/core/domain/dates.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { memo } from 'react';
import { Animated, View } from 'react-native';
import { NightCaption } from '../../../ui/NightCaption';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS, TONES, useColors } from '../../../ui/theme';
import {
  areRowsFree,
  computeFrame,
  type EntryArea,
  getRowInterval,
  getRowOffset,
  type Grid,
  MAX_FONT_SCALE,
  ROW_HEIGHT,
  TIME_AXIS_WIDTH,
} from './gridLayout';
import type { Drag } from './useBookingDrag';

/** Returns the vertical position of an instant, or `undefined` outside the grid. */
function findTopOffset({ day, cellSize }: Grid, epochMs: number): number | undefined {
  const rowOffset = getRowOffset(day, epochMs);
  return rowOffset >= 0 && rowOffset < day.rows.length ? rowOffset * cellSize.height : undefined;
}

const TimeLabel = memo(function TimeLabel({
  startsAt,
  rowIndex,
}: {
  startsAt: string;
  rowIndex: number;
}) {
  return (
    <View style={[useStyles().timeLabel, { top: rowIndex * ROW_HEIGHT }]}>
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(startsAt)}
      </Text>
      <NightCaption timestamp={startsAt} />
    </View>
  );
});

/** Follows `scrollX`, so that it stays at the left edge while the courts scroll under it. */
export function TimeAxis({
  day,
  cellSize,
  scrollX,
  nowMs,
}: Grid & { scrollX: Animated.Value; nowMs: number }) {
  const styles = useStyles();
  const nowTop = findTopOffset({ day, cellSize }, nowMs);
  return (
    <Animated.View aria-hidden style={[styles.timeAxis, { transform: [{ translateX: scrollX }] }]}>
      {day.rows.map(
        ({ startsAt }, rowIndex) =>
          (rowIndex === 0 || getWallMinute(startsAt) % 60 === 0) && (
            <TimeLabel key={startsAt} startsAt={startsAt} rowIndex={rowIndex} />
          ),
      )}
      {nowTop !== undefined && <View style={[styles.nowMarker, { top: nowTop }]} />}
    </Animated.View>
  );
}

/** Drawn behind the entries, so that it covers no name. The time axis marks the same instant. */
export function NowLine({ nowMs, ...grid }: Grid & { nowMs: number }) {
  const styles = useStyles();
  const top = findTopOffset(grid, nowMs);
  return top !== undefined && <View style={[styles.nowLine, { top }]} />;
}

/** The drop target of the dragged booking. It is red over reserved time. */
export function DropPreview({
  day,
  cellSize,
  drag: { booking, court, rowIndex },
  entryAreas,
}: Grid & { drag: Drag; entryAreas: readonly EntryArea[] }) {
  const styles = useStyles();
  const colors = useColors();
  const row = day.rows[rowIndex];
  if (!row) return null;

  const { start, end } = getRowInterval(day, booking);
  const otherAreas = entryAreas.filter(
    ({ entry }) => entry.courtId === court.id && entry.id !== booking.id,
  );
  const targetRows = { start: rowIndex, end: rowIndex + end - start };
  const isFree = areRowsFree(otherAreas, targetRows);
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
    bottom: 0,
    left: 0,
    width: TIME_AXIS_WIDTH,
    backgroundColor: colors.surface,
  },
  timeLabel: { position: 'absolute', left: 0, right: 0 },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  nowMarker: {
    position: 'absolute',
    right: -4,
    width: 10,
    height: 10,
    marginTop: -5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  dropPreview: {
    position: 'absolute',
    padding: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.small,
  },
}));
