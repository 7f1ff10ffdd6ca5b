import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import type { RevenueSource } from '@padel/core/domain/billing/sources.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../ui/layout/Layout';
import { createStyles, RADIUS, useColors } from '../../ui/theme';
import { ComparedAmount, RevenueTotal } from './ComparedAmount';
import { ReportCard, SOURCE_COLORS, Swatch } from './ReportCard';
import { type ComparedReports, listUsedSources, sumRevenue } from './reportTotals';

const selectSource = (source: RevenueSource) => (day: DailyRevenue) =>
  day.sourceAmountsTetri[source];

/** A source with a negative total has no part in the bar. */
export function RevenueBySource(reports: ComparedReports) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const sources = listUsedSources(reports);
  return (
    <ReportCard title={t('clubReport.bySource')} baseWidth={270}>
      <Row gap={2} align="stretch" style={styles.bar}>
        {sources.map((source) => {
          const flexGrow = sumRevenue(reports.report, selectSource(source));
          const backgroundColor = colors[SOURCE_COLORS[source]];
          return flexGrow > 0 && <View key={source} style={{ flexGrow, backgroundColor }} />;
        })}
      </Row>
      {sources.map((source) => (
        <ComparedAmount
          key={source}
          {...reports}
          label={t(`clubReport.sources.${source}`)}
          leading={<Swatch color={colors[SOURCE_COLORS[source]]} />}
          getAmountTetri={(report) => sumRevenue(report, selectSource(source))}
        />
      ))}
      <RevenueTotal {...reports} />
    </ReportCard>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    height: 12,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
