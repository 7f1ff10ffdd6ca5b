import { ABSENCE_DAYS, type CustomerFilter } from '@padel/core/domain/customers.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { Row, ScrollRow } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, createStyles, RADIUS, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

export type ListFilter = CustomerFilter | 'cancelledLate';

type Tile = {
  filter: ListFilter;
  text?: string | number;
  color?: ColorName;
  customerCount?: number;
};

type CustomerFiltersProps = {
  clubId: string;
  value: ListFilter;
  onChange: (filter: ListFilter) => void;
};

/** The club's totals, each of which selects its list. */
export function CustomerFilters({ clubId, value, onChange }: CustomerFiltersProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const totals = useApiQuery('GET /clubs/:clubId/customer-totals', { params: { clubId } }).data;
  const describeSum = (color: ColorName, amountTetri?: number, customerCount?: number) =>
    amountTetri !== undefined && {
      text: formatPrice(amountTetri),
      color: amountTetri > 0 ? color : undefined,
      customerCount,
    };
  const tiles: (Tile | false)[] = [
    { filter: 'all', text: totals?.customerCount },
    { filter: 'owing', ...describeSum('danger', totals?.unpaidTetri, totals?.owingCount) },
    { filter: 'owed', ...describeSum('warning', totals?.overpaidTetri, totals?.owedCount) },
    (Boolean(totals?.creditTetri) || value === 'withCredit') && {
      filter: 'withCredit',
      ...describeSum('success', totals?.creditTetri, totals?.withCreditCount),
    },
    { filter: 'absent', text: totals?.absentCount },
    (Boolean(totals?.lateCancellationCount) || value === 'cancelledLate') && {
      filter: 'cancelledLate',
      text: totals?.lateCancellationCount,
    },
    (Boolean(totals?.banCount) || value === 'banned') && {
      filter: 'banned',
      text: totals?.banCount,
    },
  ];
  const group = {
    role: 'radiogroup',
    'aria-label': t('customers.title'),
    children: tiles
      .filter((tile) => tile !== false)
      .map(({ filter, text = '–', color, customerCount }) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          style={[styles.tile, filter === value && styles.selected]}
        >
          <Text variant="caption" color={filter === value ? 'primary' : 'textMuted'}>
            {t(`customers.filters.${filter}`, { dayCount: ABSENCE_DAYS })}
            {customerCount ? ` · ${customerCount}` : null}
          </Text>
          <Text variant="title" color={color}>
            {text}
          </Text>
        </Touchable>
      )),
  } as const;
  return isWide ? <Row {...group} align="stretch" isWrapping /> : <ScrollRow {...group} />;
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: 72,
    justifyContent: 'space-between',
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
