// A grid has hundreds of court cells, so they call no hooks, and their props are stable.
import { CELL_MARGIN, MAX_FONT_SCALE } from '@padel/core/design/slotGridLayout.ts';
import { TEXT_VARIANTS } from '@padel/core/design/tokens.ts';
import type { Language } from '@padel/core/enums.ts';
import { formatPrice, formatTime } from '@padel/core/i18n/format.ts';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { type CellPosition, computeCellInsets } from './slotCellLayout';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

type CourtCellProps = CellPosition & { styles: ReturnType<typeof useCellStyles> };

export const TakenCell = memo(function TakenCell(props: CourtCellProps) {
  const { styles } = props;
  return (
    <View style={[styles.cell, styles.courtCell, computeCellInsets(props)]}>
      <View style={styles.dash} />
    </View>
  );
});

type FreeCellProps = CourtCellProps & {
  courtId: string;
  courtName: string;
  startsAt: string;
  priceTetri: number;
  language: Language;
  isSearched: boolean;
  isDisabled: boolean;
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
};

export const FreeCell = memo(function FreeCell(props: FreeCellProps) {
  const { styles, courtId, courtName, startsAt, isSearched, isDisabled, onSelect } = props;
  const priceText = formatPrice(props.priceTetri, props.language);
  return (
    <Touchable
      aria-label={`${courtName}, ${formatTime(startsAt)}, ${priceText}`}
      disabled={isDisabled}
      onPress={() => onSelect({ courtId, startsAt })}
      style={[
        styles.cell,
        styles.courtCell,
        isSearched ? styles.searchedCell : styles.freeCell,
        computeCellInsets(props),
      ]}
    >
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.price,
          isSearched && styles.searchedPrice,
          isDisabled && styles.disabledPrice,
        ]}
      >
        {priceText}
      </NativeText>
    </Touchable>
  );
});

type FullRowProps = {
  top: number;
  startsAt: string;
  minute: number;
  onRequestAlert: (minute: number) => void;
};

/** Offers an alert for a start time at which no court is free. */
export const FullRow = memo(function FullRow({
  top,
  startsAt,
  minute,
  onRequestAlert,
}: FullRowProps) {
  const { t } = useTranslation();
  const styles = useCellStyles();
  return (
    <Touchable
      aria-label={`${formatTime(startsAt)}, ${t('bookings.unavailable')}, ${t('slotAlerts.notifyMe')}`}
      onPress={() => onRequestAlert(minute)}
      style={[styles.cell, styles.fullRow, { top }]}
    >
      <Text {...LINE_PROPS} variant="caption" color="textMuted" style={styles.fullLabel}>
        {t('bookings.unavailable')}
      </Text>
      <Icon icon={Bell} color="primary" size={15} />
      <Text {...LINE_PROPS} variant="caption" color="primary">
        {t('slotAlerts.notifyMe')}
      </Text>
    </Touchable>
  );
});

export const useCellStyles = createStyles((colors) => ({
  cell: {
    position: 'absolute',
    height: MIN_TOUCH_SIZE,
    margin: CELL_MARGIN,
    alignItems: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  courtCell: { justifyContent: 'center' },
  freeCell: { borderColor: colors.primaryBorder, backgroundColor: colors.primarySubtle },
  searchedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  price: {
    ...TEXT_VARIANTS.captionStrong,
    maxWidth: '100%',
    fontVariant: ['tabular-nums'],
    color: colors.primary,
  },
  searchedPrice: { color: colors.onPrimary },
  disabledPrice: { color: colors.textMuted },
  dash: { width: 10, height: 2, backgroundColor: colors.switchOff },
  fullRow: { left: 0, right: 0, flexDirection: 'row', gap: 4, paddingHorizontal: 12 },
  fullLabel: { marginRight: 8 },
}));
