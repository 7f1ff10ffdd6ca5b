import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { QueryView } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row, Stack } from '../../ui/layout/Layout';
import { useIsWide } from '../../ui/theme';
import { StatementCard } from '../payouts/StatementCard';
import { StatementPanel } from '../payouts/StatementPanel';
import { ChargedAmounts, RevenueByKind, RevenueByMethod } from './AmountCards';
import { KeyFigures } from './KeyFigures';
import { OccupancyHeatMap } from './OccupancyHeatMap';
import { ReportHeader } from './ReportHeader';
import { RevenueByDay } from './RevenueByDay';
import { RevenueBySource } from './RevenueBySource';
import { useReportPeriod } from './useReportPeriod';

export function ReportSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const periodChoice = useReportPeriod();
  const { period, previousPeriod } = periodChoice;
  const params = { clubId };
  const query = useApiQuery('GET /clubs/:clubId/report', { params, query: period });
  const previousQuery = useApiQuery(
    'GET /clubs/:clubId/report',
    { params, query: previousPeriod },
    { channels: [] },
  );
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const source = { viewer: 'club', payeeId: clubId } as const;
  const header = <ReportHeader {...periodChoice} clubId={clubId} />;
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('clubReport.title')} header={isWide ? header : undefined} isFullWidth>
        {!isWide && header}
        <QueryView query={query}>
          {(report) => {
            const reports = { report, previousReport: previousQuery.data };
            return (
              <Stack key={period.firstDate + period.lastDate}>
                <KeyFigures {...reports} clubId={clubId} />
                <Row gap={12} align="stretch" isWrapping>
                  <RevenueByDay {...reports} />
                  <Stack style={styles.statement}>
                    <StatementCard
                      source={source}
                      period={period}
                      isStretched
                      onOpen={() => setIsStatementOpen(true)}
                    />
                  </Stack>
                </Row>
                <Row gap={12} align="stretch" isWrapping>
                  <OccupancyHeatMap cells={report.occupancy} />
                  <RevenueByMethod {...reports} />
                  <RevenueBySource {...reports} />
                  <RevenueByKind {...reports} />
                  <ChargedAmounts {...reports} />
                </Row>
              </Stack>
            );
          }}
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

const styles = StyleSheet.create({ statement: { flexBasis: 290, flexGrow: 290, flexShrink: 1 } });
