import type { DayGrid } from '@padel/core/contract/availability.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { Fragment, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { useIsOnline } from '../../state/connection';
import { Card } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { computeColumnWidth, listRowGroups } from './slotGridLayout';

const CELL_MARGIN = 2;
const ROW_HEIGHT = MIN_TOUCH_SIZE + 2 * CELL_MARGIN;
const MAX_FONT_SCALE = 1.25;

type GridCourt = DayGrid['courts'][number];

type SlotGridProps = Pick<DayGrid, 'startTimes' | 'courts'> & {
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
};

/** One drawing behind the whole grid. It shows through the cells that have no free slot. */
function HatchBackground() {
  const patternId = useId();
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path d="M-1 1 1-1M0 10 10 0M9 11 11 9" stroke={colors.border} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

function CourtHeader({ court }: { court: GridCourt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={styles.header}>
      <Text {...textProps} variant="captionStrong">
        {court.name}
      </Text>
      <Text {...textProps} variant="tabLabel" color="textMuted">
        {t(court.isIndoor ? 'courts.indoor' : 'courts.outdoor')}
      </Text>
    </View>
  );
}

function CourtCells({
  court,
  startTimes,
  onSelect,
}: Omit<SlotGridProps, 'courts'> & { court: GridCourt }) {
  const styles = useStyles();
  const { formatPrice } = useFormat();
  const isOnline = useIsOnline();
  return startTimes.map((startsAt) => {
    const slot = court.slots.find((candidate) => candidate.startsAt === startsAt);
    if (!slot) return <View key={startsAt} style={styles.cell} />;
    const priceText = formatPrice(slot.priceTetri);
    return (
      <View key={startsAt} style={[styles.cell, styles.freeCell]}>
        <Touchable
          aria-label={`${court.name}, ${formatTime(startsAt)}, ${priceText}`}
          disabled={!isOnline}
          onPress={() => onSelect({ courtId: court.id, startsAt })}
          style={styles.slot}
        >
          <Text
            variant="captionStrong"
            color={isOnline ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {priceText}
          </Text>
        </Touchable>
      </View>
    );
  });
}

function TimeLabels({ startTimes }: Pick<DayGrid, 'startTimes'>) {
  const styles = useStyles();
  return (
    <View style={styles.times}>
      {startTimes.map((startsAt) => (
        <View key={startsAt} style={styles.time}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatTime(startsAt)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Courts as columns and start times as rows. The times stay in view while the courts scroll sideways. */
export function SlotGrid({ onSelect, ...grid }: SlotGridProps) {
  const styles = useStyles();
  const rowGroups = listRowGroups(grid);
  const width = computeColumnWidth(grid.courts);
  return (
    <Card padding={8} gap={4} style={styles.grid}>
      <View>
        {rowGroups.map((startTimes) => (
          <TimeLabels key={startTimes[0]} startTimes={startTimes} />
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        <HatchBackground />
        {grid.courts.map((court) => (
          <View key={court.id} style={[styles.column, { width }]}>
            {rowGroups.map((startTimes) => (
              <Fragment key={startTimes[0]}>
                <CourtHeader court={court} />
                <CourtCells court={court} startTimes={startTimes} onSelect={onSelect} />
              </Fragment>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row' },
  times: { paddingTop: ROW_HEIGHT },
  time: { height: ROW_HEIGHT, justifyContent: 'center', paddingHorizontal: 2 },
  columns: { flexGrow: 1 },
  // The overlap hides seams of the background between columns of fractional width.
  column: { flexGrow: 1, marginLeft: -1 },
  header: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  cell: { height: ROW_HEIGHT, borderWidth: CELL_MARGIN, borderColor: colors.surface },
  freeCell: { backgroundColor: colors.surface },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.primarySubtle,
  },
}));
