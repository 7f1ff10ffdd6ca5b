import type { DayGrid } from '@padel/core/contract/availability.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../state/connection';
import { Row } from '../../ui/layout/Layout';
import { NightCaption } from '../../ui/NightCaption';
import { Text } from '../../ui/Text';
import { CONTENT_MAX_WIDTH, createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { computeColumnWidth, listRowGroups } from './slotGridLayout';

const CELL_MARGIN = 2;
const ROW_HEIGHT = MIN_TOUCH_SIZE + 2 * CELL_MARGIN;
const NAME_ROW_HEIGHT = 40;
const TIME_COLUMN_WIDTH = 44;
const MAX_FONT_SCALE = 1.25;

type GridCourt = DayGrid['courts'][number];

type SlotGridProps = Pick<DayGrid, 'startTimes' | 'courts'> & {
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
};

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
    if (!slot)
      return (
        <View key={startsAt} style={styles.cell}>
          <View style={styles.dash} />
        </View>
      );
    const priceText = formatPrice(slot.priceTetri);
    return (
      <Touchable
        key={startsAt}
        aria-label={`${court.name}, ${formatTime(startsAt)}, ${priceText}`}
        disabled={!isOnline}
        onPress={() => onSelect({ courtId: court.id, startsAt })}
        style={[styles.cell, styles.freeCell]}
      >
        <Text
          variant="captionStrong"
          color={isOnline ? 'primary' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {priceText}
        </Text>
      </Touchable>
    );
  });
}

function TimeLabels({ startTimes }: Pick<DayGrid, 'startTimes'>) {
  const styles = useStyles();
  return (
    <View style={styles.times}>
      {startTimes.map((startsAt) => (
        <View key={startsAt} style={styles.time}>
          <Text
            {...(formatTime(startsAt).endsWith(':00')
              ? { variant: 'captionStrong' }
              : { variant: 'caption', color: 'textMuted' })}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatTime(startsAt)}
          </Text>
          <NightCaption timestamp={startsAt} />
        </View>
      ))}
    </View>
  );
}

/** Courts as columns and start times as rows. The times stay in view while the courts scroll sideways. */
export function SlotGrid({ onSelect, ...grid }: SlotGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const rowGroups = listRowGroups(grid);
  const { formatPrice } = useFormat();
  const viewportWidth =
    Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - 2 * 16 - TIME_COLUMN_WIDTH;
  const pricesTetri = new Set(
    grid.courts.flatMap(({ slots }) => slots.map(({ priceTetri }) => priceTetri)),
  );
  const texts = [
    t('courts.indoor'),
    t('courts.outdoor'),
    ...grid.courts.map(({ name }) => name),
    ...Array.from(pricesTetri, formatPrice),
  ];
  const width = computeColumnWidth(texts, grid.courts.length, viewportWidth);
  return (
    <Row gap={0} align="flex-start">
      <View>
        {rowGroups.map((startTimes) => (
          <TimeLabels key={startTimes[0]} startTimes={startTimes} />
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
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
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  times: { minWidth: TIME_COLUMN_WIDTH, paddingTop: NAME_ROW_HEIGHT },
  time: { height: ROW_HEIGHT, justifyContent: 'center' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  header: { height: NAME_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  cell: {
    height: MIN_TOUCH_SIZE,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  freeCell: { borderColor: colors.primaryBorder, backgroundColor: colors.primarySubtle },
  dash: { width: 10, height: 2, backgroundColor: colors.switchOff },
}));
