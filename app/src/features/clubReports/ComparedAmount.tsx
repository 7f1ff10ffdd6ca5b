import type { ClubReport } from '@padel/core/contract/clubReports.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CapacityBar } from '../../ui/CapacityBar';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { Change } from './Change';
import { type ComparedReports, sumRevenue } from './reportTotals';

type ComparedAmountProps = ComparedReports & {
  label: string;
  getAmountTetri: (report: ClubReport) => number;
  leading?: ReactNode;
  /** Draws the amount's share of the revenue. */
  hasBar?: boolean;
};

/** An amount of the period, over that of the previous one. */
export function ComparedAmount({
  report,
  previousReport,
  label,
  getAmountTetri,
  leading,
  hasBar,
}: ComparedAmountProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormat();
  const amountTetri = getAmountTetri(report);
  const previousTetri = previousReport && getAmountTetri(previousReport);
  return (
    <Stack role="group" aria-label={label} gap={hasBar ? 4 : 0}>
      <Row>
        {leading}
        <Text isFlexible>{label}</Text>
        <Text variant="bodyStrong">{formatPrice(amountTetri)}</Text>
      </Row>
      {hasBar && <CapacityBar value={Math.max(0, amountTetri)} max={sumRevenue(report)} />}
      {previousTetri !== undefined && (
        <Row style={Boolean(leading) && styles.indented}>
          <Text variant="caption" color="textMuted" isFlexible>
            {t('clubReport.was', { value: formatPrice(previousTetri) })}
          </Text>
          <Change value={amountTetri} previousValue={previousTetri} />
        </Row>
      )}
    </Stack>
  );
}

/** The last row of a card whose amounts sum to the revenue. */
export function RevenueTotal({ report }: ComparedReports) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormat();
  return (
    <Row justify="space-between" style={styles.total}>
      <Text variant="bodyStrong">{t('orders.total')}</Text>
      <Text variant="bodyStrong">{formatPrice(sumRevenue(report))}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  indented: { paddingLeft: 18 },
  total: { marginTop: 'auto', paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
