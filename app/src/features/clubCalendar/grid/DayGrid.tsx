import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { selectRenderedControls } from '@padel/core/design/gridWindow.ts';
import { useMemo } from 'react';
import { Animated, Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { getEarlierDebtTetri, hasEntryEnded } from '../../../components/texts/calendarEntryText';
import { useNow } from '../../../state/serverTime';
import { Card } from '../../../ui/layout/Layout';
import { createStyles, useIsWide } from '../../../ui/theme';
import { CourtColumn } from './CourtColumn';
import { CourtHeader } from './CourtHeader';
import { EntryCard } from './EntryCard';
import { type Cell, computeFrame, listEntryAreasByCourt, TIME_AXIS_WIDTH } from './gridLayout';
import { GridLegend } from './GridLegend';
import { DropPreview, NowLine, TimeAxis } from './GridOverlays';
import { useBookingDrag } from './useBookingDrag';
import { useGridScroll } from './useGridScroll';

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
  const areasByCourt = useMemo(() => listEntryAreasByCourt(day), [day]);
  const entryAreas = useMemo(() => areasByCourt.flatMap(({ areas }) => areas), [areasByCourt]);
  const selectedAreas = entryAreas.filter(({ entry }) => entry.id === selectedId);
  const { cellSize, window, isPartial, scrollX, scrollY, horizontalProps, verticalProps } =
    useGridScroll(day, selectedAreas, nowMs);
  const grid = { day, cellSize };
  const { drag, gridProps, recordPress } = useBookingDrag(grid, onDropBooking);
  const selectEntry = useLatestCallback(onSelectEntry);

  const columns = areasByCourt.slice(window.columns.start, window.columns.end);
  return (
    <Card
      gap={0}
      padding={0}
      isFlexible
      aria-busy={isPartial}
      style={isWide ? styles.wideCard : styles.card}
    >
      <Animated.ScrollView {...horizontalProps} horizontal bounces={false}>
        <View style={{ width: TIME_AXIS_WIDTH + cellSize.width * day.courts.length }}>
          <View style={[styles.headers, { paddingLeft: cellSize.width * window.columns.start }]}>
            {columns.map(({ court }) => (
              <CourtHeader key={court.id} {...court} width={cellSize.width} />
            ))}
          </View>
          <Animated.ScrollView
            {...verticalProps}
            nestedScrollEnabled
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            style={styles.rows}
          >
            <View {...gridProps} style={{ height: cellSize.height * day.rows.length }}>
              {columns.map(({ court, areas }) => (
                <CourtColumn
                  key={court.id}
                  {...grid}
                  court={court}
                  renderedRows={window.rows}
                  entryAreas={areas}
                  onSelectCell={onSelectCell}
                />
              ))}
              <NowLine {...grid} nowMs={nowMs} />
              {selectRenderedControls(entryAreas, window).map(({ entry, court, rows }) => (
                <EntryCard
                  key={`${court.id} ${entry.startsAt}`}
                  entry={entry}
                  courtName={court.name}
                  frame={computeFrame(grid, court.id, rows)}
                  hasEnded={hasEntryEnded(entry, nowMs)}
                  earlierDebtTetri={getEarlierDebtTetri(day, entry, nowMs)}
                  scrollY={scrollY}
                  isSelected={entry.id === selectedId}
                  isDragged={entry.id === drag?.booking.id}
                  onPressStart={recordPress}
                  onPress={selectEntry}
                />
              ))}
              {drag && <DropPreview {...grid} drag={drag} entryAreas={entryAreas} />}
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
  headers: { flexDirection: 'row', marginLeft: TIME_AXIS_WIDTH },
  rows: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
