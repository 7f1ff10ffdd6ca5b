import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { CLUB_ORDER_KINDS, type ClubOrderKind, isSaleKind } from '@padel/core/domain/orders.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { type ColorName, createStyles, RADIUS, useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

const KIND_COLORS: Record<ClubOrderKind, ColorName> = {
  booking: 'primary',
  lesson: 'lesson',
  class: 'courtLine',
  tournament: 'success',
  sale: 'chartProducts',
  credit_purchase: 'chartCredit',
};

/** The revenue of `days` by kind of order. A kind with a negative total has no part in the bar. */
export function RevenueByKind({ days }: { days: readonly DailyRevenue[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { formatPrice } = useFormat();
  const totals = CLUB_ORDER_KINDS.map((kind) => ({
    kind,
    backgroundColor: colors[KIND_COLORS[kind]],
    amountTetri: days.reduce((sumTetri, day) => sumTetri + day.kindAmountsTetri[kind], 0),
  })).filter(
    ({ kind, amountTetri }) => amountTetri !== 0 || !(isSaleKind(kind) || kind === 'class'),
  );
  return (
    <Card role="group" aria-label={t('clubReport.revenueByKind')}>
      <Heading>{t('clubReport.revenueByKind')}</Heading>
      <Row gap={2} align="stretch" style={styles.bar}>
        {totals
          .filter(({ amountTetri }) => amountTetri > 0)
          .map(({ kind, backgroundColor, amountTetri }) => (
            <View key={kind} style={{ flexGrow: amountTetri, backgroundColor }} />
          ))}
      </Row>
      {totals.map(({ kind, backgroundColor, amountTetri }) => (
        <Row key={kind} style={styles.row}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Text isFlexible>{t(`clubReport.kinds.${kind}`)}</Text>
          <Text variant="bodyStrong">{formatPrice(amountTetri)}</Text>
        </Row>
      ))}
      <Row justify="space-between">
        <Text variant="bodyStrong">{t('orders.total')}</Text>
        <Text variant="bodyStrong">{formatPrice(sumAmounts(totals))}</Text>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    height: 12,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  row: { paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.border },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
}));
