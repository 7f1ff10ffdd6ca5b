import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useNow } from '../../../state/serverTime';
import { Card } from '../../../ui/layout/Layout';
import { createStyles, MIN_TOUCH_SIZE, useIsWide } from '../../../ui/theme';
import { CourtColumn } from './CourtColumn';
import { CourtHeader } from './CourtHeader';
import { EntryCard } from './EntryCard';
import { type Cell, TIME_AXIS_WIDTH } from './gridLayout';
import { GridLegend } from './GridLegend';
import { DropPreview, NowLine, TimeAxis } from './GridOverlays';
import { useBookingDrag } from './useBookingDrag';
import { useGridScroll } from './useGridScroll';

const MIN_COLUMN_WIDTHS = { phone: 80, wide: 112 };

type DayGridProps = {
  day: CalendarDay;
  selectedId: string | undefined;
  onSelectEntry: (entry: CalendarEntry) => void;
  onSelectCell: (cell: Cell) => void;
  onDropBooking: (booking: BookingEntry, target: Cell) => void;
};

/** Courts as columns and half hours as rows. The court names and the times stay in view. */
export function DayGrid({
  day,
  selectedId,
  onSelectEntry,
  onSelectCell,
  onDropBooking,
}: DayGridProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const nowMs = useNow();
  const [viewportWidth, setViewportWidth] = useState(0);

  const width = Math.max(
    MIN_COLUMN_WIDTHS[isWide ? 'wide' : 'phone'],
    Math.floor((viewportWidth - TIME_AXIS_WIDTH) / day.courts.length),
  );
  const grid = { day, cellSize: { width, height: MIN_TOUCH_SIZE } };
  const { drag, gridProps, bindEntry } = useBookingDrag(grid, onDropBooking);
  const { scrollX, scrollY, horizontalProps, verticalProps } = useGridScroll(
    grid,
    selectedId,
    nowMs,
  );
  return (
    <Card gap={0} padding={0} isFlexible style={isWide ? styles.wideCard : styles.card}>
      <Animated.ScrollView
        {...horizontalProps}
        horizontal
        bounces={false}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View style={{ width: TIME_AXIS_WIDTH + width * day.courts.length }}>
          <View style={styles.columns}>
            {day.courts.map((court) => (
              <CourtHeader key={court.id} court={court} width={width} />
            ))}
          </View>
          <Animated.ScrollView
            {...verticalProps}
            nestedScrollEnabled
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            style={styles.rows}
          >
            <View {...gridProps} style={styles.columns}>
              {day.courts.map((court) => (
                <CourtColumn key={court.id} {...grid} court={court} onSelectCell={onSelectCell} />
              ))}
              <NowLine {...grid} nowMs={nowMs} />
              {day.entries.map((entry) => (
                <EntryCard
                  key={`${entry.courtId} ${entry.startsAt}`}
                  {...grid}
                  entry={entry}
                  nowMs={nowMs}
                  scrollY={scrollY}
                  isSelected={entry.id === selectedId}
                  isDragged={entry.id === drag?.booking.id}
                  dragProps={bindEntry(entry)}
                  onPress={() => onSelectEntry(entry)}
                />
              ))}
              {drag && <DropPreview {...grid} drag={drag} />}
              <TimeAxis {...grid} scrollX={scrollX} nowMs={nowMs} />
            </View>
          </Animated.ScrollView>
        </View>
      </Animated.ScrollView>
      {isWide && <GridLegend />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginHorizontal: 8, marginBottom: 8, userSelect: 'none' },
  wideCard: { marginHorizontal: 16, marginBottom: 16, userSelect: 'none' },
  columns: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
  rows: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
