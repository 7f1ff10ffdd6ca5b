import type { ClubReport } from '@padel/core/contract/clubReports.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import { formatHourCount } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { buildPresetPeriods, PeriodField } from '../../components/PeriodField';
import { useLanguage } from '../../state/language';
import { QueryView } from '../../ui/feedback/QueryView';
import { FigureCard } from '../../ui/FigureCard';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { CONTENT_MAX_WIDTH } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { StatementCard } from '../payouts/StatementCard';
import { StatementPanel } from '../payouts/StatementPanel';
import { OccupancyHeatMap } from './OccupancyHeatMap';
import { sumOccupancy, sumRevenue } from './reportTotals';
import { RevenueBreakdown } from './RevenueBreakdown';
import { RevenueByKind } from './RevenueByKind';

const PRESETS = ['last30Days', 'last7Days', 'thisMonth', 'lastMonth', 'lastYear'] as const;

function ReportTotals({ report }: { report: ClubReport }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPrice } = useFormat();
  const { percent = 0, bookedMinutes } = sumOccupancy(report.occupancy);
  const totals = [
    { label: t('clubReport.occupancy'), value: `${percent}%` },
    { label: t('clubReport.bookedHours'), value: formatHourCount(bookedMinutes, language) },
    { label: t('clubReport.revenue'), value: formatPrice(sumRevenue(report.revenue)) },
  ];
  return (
    <Row gap={16} align="stretch" isWrapping>
      {totals.map(({ label, value }) => (
        <FigureCard key={label} label={label} value={value} />
      ))}
    </Row>
  );
}

export function ReportSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const period = chosenPeriod ?? buildPresetPeriods(today).last30Days;
  const query = useApiQuery('GET /clubs/:clubId/report', { params: { clubId }, query: period });
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const source = { viewer: 'club', payeeId: clubId } as const;
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('clubReport.title')} isFullWidth>
        <Stack style={styles.period}>
          <PeriodField presets={PRESETS} value={period} onChange={setPeriod} />
        </Stack>
        <QueryView query={query}>
          {(report) => (
            <>
              <ReportTotals report={report} />
              <Row gap={16} align="flex-start" isWrapping>
                <Card style={styles.chart}>
                  <Heading>{t('clubReport.revenueByDay')}</Heading>
                  <RevenueBreakdown days={report.revenue} />
                </Card>
                <Stack gap={16} style={styles.summaries}>
                  <StatementCard
                    source={source}
                    period={period}
                    onOpen={() => setIsStatementOpen(true)}
                  />
                  <RevenueByKind days={report.revenue} />
                </Stack>
              </Row>
              <Card>
                <Heading>{t('clubReport.occupancyByHour')}</Heading>
                <OccupancyHeatMap cells={report.occupancy} />
              </Card>
            </>
          )}
        </QueryView>
      </ConsoleScreen>
      {isStatementOpen && (
        <StatementPanel
          source={source}
          initialPeriod={period}
          onClose={() => setIsStatementOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  period: { maxWidth: CONTENT_MAX_WIDTH },
  chart: { flexGrow: 3, flexShrink: 1, flexBasis: 400 },
  summaries: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
