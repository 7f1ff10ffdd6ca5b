import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, createStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

const CUSTOMER_FILTERS = ['all', 'unpaid', 'overpaid', 'cancelledLate', 'banned'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

type CustomerFiltersProps = {
  clubId: string;
  value: CustomerFilter;
  onChange: (filter: CustomerFilter) => void;
};

/** The club's totals, each of which selects its list. */
export function CustomerFilters({ clubId, value, onChange }: CustomerFiltersProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();
  const totals = useApiQuery(
    'GET /clubs/:clubId/customer-totals',
    { params: { clubId } },
    { channel: `club:${clubId}` },
  ).data;
  const figures: Record<CustomerFilter, { text: string; color?: ColorName }> | undefined =
    totals && {
      all: { text: String(totals.customerCount) },
      unpaid: {
        text: formatPrice(totals.unpaidTetri),
        color: totals.unpaidTetri > 0 ? 'danger' : 'text',
      },
      overpaid: {
        text: formatPrice(totals.overpaidTetri),
        color: totals.overpaidTetri > 0 ? 'warning' : 'text',
      },
      cancelledLate: { text: String(totals.lateCancellationCount) },
      banned: { text: String(totals.bannedCount) },
    };
  return (
    <Row role="radiogroup" aria-label={t('customers.title')} align="stretch" isWrapping>
      {CUSTOMER_FILTERS.map((filter) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          style={[styles.tile, filter === value && styles.selected]}
        >
          <Text variant="caption" color={filter === value ? 'primary' : 'textMuted'}>
            {t(`customers.filters.${filter}`)}
          </Text>
          <Text variant="title" color={figures?.[filter].color}>
            {figures?.[filter].text ?? '–'}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 128,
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
