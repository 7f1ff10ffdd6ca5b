import type { Customer } from '@padel/core/contract/customers.ts';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

function Figure({ label, value }: { label: string; value: string | number }) {
  const styles = useStyles();
  return (
    <Stack gap={0} style={styles.figure}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}

export function CustomerFigures({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();
  const { visitCount, noShowCount, creditTetri, discountPercent } = customer;
  return (
    <Row gap={12} padding={12} isWrapping style={styles.figures}>
      <Figure label={t('customers.visits')} value={visitCount} />
      <Figure label={t('customers.noShows')} value={noShowCount} />
      {creditTetri > 0 && <Figure label={t('credit.title')} value={formatPrice(creditTetri)} />}
      {discountPercent > 0 && <Figure label={t('discounts.title')} value={`${discountPercent}%`} />}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  figures: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
