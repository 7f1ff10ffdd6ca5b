import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { type ComponentRef, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { useNow } from '../../../state/serverTime';
import { Card } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, useIsWide } from '../../../ui/theme';
import { CourtColumn } from './CourtColumn';
import { EntryCard } from './EntryCard';
import {
  type Cell,
  getCurrentRowIndex,
  getRowInterval,
  MAX_FONT_SCALE,
  TIME_AXIS_WIDTH,
} from './gridLayout';
import { DropPreview, NowLine, TimeAxis } from './GridOverlays';
import { useBookingDrag } from './useBookingDrag';

const PHONE_CELL = { minWidth: 80, height: MIN_TOUCH_SIZE };
const WIDE_CELL = { minWidth: 112, height: 36 };
/** Rows left visible above the one to which the grid scrolls when it opens. */
const LEADING_ROW_COUNT = 2;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const nowMs = useNow();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const rowsRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);

  const { minWidth, height } = isWide ? WIDE_CELL : PHONE_CELL;
  const width = Math.max(
    minWidth,
    Math.floor((viewportWidth - TIME_AXIS_WIDTH) / day.courts.length),
  );
  const grid = { day, cellSize: { width, height } };
  const { drag, gridProps, bindEntry } = useBookingDrag(grid, onDropBooking);

  function scrollToInitialRow() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const selected = day.entries.find(({ id }) => id === selectedId);
    const rowIndex = selected
      ? getRowInterval(day, selected).start
      : getCurrentRowIndex(day, nowMs);
    rowsRef.current?.scrollTo({
      y: Math.max(0, rowIndex - LEADING_ROW_COUNT) * height,
      animated: false,
    });
  }
  return (
    <Card padding={0} isFlexible style={isWide ? styles.wideCard : styles.card}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View style={{ width: TIME_AXIS_WIDTH + width * day.courts.length }}>
          <View style={styles.columns}>
            {day.courts.map(({ id, name, isArchived, isIndoor }) => (
              <View key={id} style={[styles.courtHeader, { width }]}>
                <Text
                  variant={isWide ? 'bodyStrong' : 'captionStrong'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {name}
                </Text>
                <Text
                  variant="tabLabel"
                  color="textMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {isArchived
                    ? t('calendar.archivedCourt')
                    : t(isIndoor ? 'courts.indoor' : 'courts.outdoor')}
                </Text>
              </View>
            ))}
          </View>
          <ScrollView
            ref={rowsRef}
            nestedScrollEnabled
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            onContentSizeChange={scrollToInitialRow}
            style={styles.rows}
          >
            <View {...gridProps} style={styles.columns}>
              {day.courts.map((court) => (
                <CourtColumn key={court.id} {...grid} court={court} onSelectCell={onSelectCell} />
              ))}
              {day.entries.map((entry) => (
                <EntryCard
                  key={`${entry.courtId} ${entry.startsAt}`}
                  {...grid}
                  entry={entry}
                  isSelected={entry.id === selectedId}
                  isDragged={entry.id === drag?.booking.id}
                  dragProps={bindEntry(entry)}
                  onPress={() => onSelectEntry(entry)}
                />
              ))}
              {drag && <DropPreview {...grid} drag={drag} />}
              <NowLine {...grid} nowMs={nowMs} />
              <TimeAxis {...grid} scrollX={scrollX} />
            </View>
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginHorizontal: 8, marginBottom: 8, userSelect: 'none' },
  wideCard: { marginHorizontal: 16, marginBottom: 16, userSelect: 'none' },
  columns: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
  courtHeader: { height: 48, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
  rows: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
