import {
  CELL_MARGIN,
  type GridCourt,
  type GridRow,
  MAX_FONT_SCALE,
} from '@padel/core/design/slotGridLayout.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../state/connection';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export type SlotRowProps = {
  row: GridRow;
  courts: readonly GridCourt[];
  /** The slots that start then are emphasized. */
  searchedMinute: number | undefined;
  formatPrice: (priceTetri: number) => string;
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
  onRequestAlert: (minute: number) => void;
};

/** One start time: a cell per court, or one cell that offers an alert if no court is free. */
export function SlotRow({
  row: { startsAt, minute, isFull },
  courts,
  searchedMinute,
  formatPrice,
  onSelect,
  onRequestAlert,
}: SlotRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  if (isFull) {
    return (
      <Touchable
        aria-label={`${formatTime(startsAt)}, ${t('bookings.unavailable')}, ${t('slotAlerts.notifyMe')}`}
        onPress={() => onRequestAlert(minute)}
        style={[styles.cell, styles.fullRow]}
      >
        <Text {...textProps} variant="caption" color="textMuted" style={styles.fullLabel}>
          {t('bookings.unavailable')}
        </Text>
        <Icon icon={Bell} color="primary" size={15} />
        <Text {...textProps} variant="caption" color="primary">
          {t('slotAlerts.notifyMe')}
        </Text>
      </Touchable>
    );
  }
  const isSearched = isOnline && minute === searchedMinute;
  const color = isSearched ? 'onPrimary' : 'primary';
  return (
    <Row gap={0}>
      {courts.map(({ id: courtId, name, slots }) => {
        const slot = slots.find((candidate) => candidate.startsAt === startsAt);
        if (!slot)
          return (
            <View key={courtId} style={[styles.cell, styles.courtCell]}>
              <View style={styles.dash} />
            </View>
          );
        const priceText = formatPrice(slot.priceTetri);
        return (
          <Touchable
            key={courtId}
            aria-label={`${name}, ${formatTime(startsAt)}, ${priceText}`}
            disabled={!isOnline}
            onPress={() => onSelect({ courtId, startsAt })}
            style={[
              styles.cell,
              styles.courtCell,
              isSearched ? styles.searchedCell : styles.freeCell,
            ]}
          >
            <Text
              variant="captionStrong"
              color={isOnline ? color : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {priceText}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    height: MIN_TOUCH_SIZE,
    margin: CELL_MARGIN,
    alignItems: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  courtCell: { flex: 1, justifyContent: 'center' },
  freeCell: { borderColor: colors.primaryBorder, backgroundColor: colors.primarySubtle },
  searchedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  dash: { width: 10, height: 2, backgroundColor: colors.switchOff },
  fullRow: { flexDirection: 'row', gap: 4, paddingHorizontal: 12 },
  fullLabel: { marginRight: 8 },
}));
