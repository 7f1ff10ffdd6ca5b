import type { ClubReport } from '@padel/core/contract/clubReports.ts';
import { CLUB_ORDER_KINDS } from '@padel/core/domain/orders.ts';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { ComparedAmount, RevenueTotal } from './ComparedAmount';
import { ReportCard } from './ReportCard';
import { type ComparedReports, REVENUE_METHODS, sumRevenue } from './reportTotals';

type AmountRow = { label: string; getAmountTetri: (report: ClubReport) => number };

function omitUnusedRows({ report, previousReport = report }: ComparedReports, rows: AmountRow[]) {
  return rows.filter(
    ({ getAmountTetri }) => getAmountTetri(report) || getAmountTetri(previousReport),
  );
}

export function RevenueByMethod(reports: ComparedReports) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('clubReport.byMethod')} baseWidth={270}>
      {REVENUE_METHODS.map((method) => (
        <ComparedAmount
          key={method}
          {...reports}
          hasBar
          label={t(`clubReport.methods.${method}`)}
          getAmountTetri={(report) => sumRevenue(report, (day) => day.amountsTetri[method])}
        />
      ))}
      <RevenueTotal {...reports} />
    </ReportCard>
  );
}

export function RevenueByKind(reports: ComparedReports) {
  const { t } = useTranslation();
  const rows = omitUnusedRows(
    reports,
    CLUB_ORDER_KINDS.map((kind) => ({
      label: t(`clubReport.kinds.${kind}`),
      getAmountTetri: (report) => sumRevenue(report, (day) => day.kindAmountsTetri[kind]),
    })),
  );
  if (rows.length < 2) return null;
  return (
    <ReportCard title={t('clubReport.byKind')} baseWidth={320}>
      {rows.map((row) => (
        <ComparedAmount key={row.label} {...reports} {...row} />
      ))}
      <RevenueTotal {...reports} />
    </ReportCard>
  );
}

export function ChargedAmounts(reports: ComparedReports) {
  const { t } = useTranslation();
  const rows = omitUnusedRows(
    reports,
    (['products', 'fees'] as const).map((source) => ({
      label: t(`clubReport.sources.${source}`),
      getAmountTetri: (report) => report.chargesTetri[source],
    })),
  );
  if (rows.length === 0) return null;
  return (
    <ReportCard title={t('clubReport.charged')} baseWidth={320}>
      {rows.map((row) => (
        <ComparedAmount key={row.label} {...reports} {...row} />
      ))}
      <Text variant="caption" color="textMuted">
        {t('clubReport.chargedHint')}
      </Text>
    </ReportCard>
  );
}
