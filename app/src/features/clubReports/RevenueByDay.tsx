import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import { REVENUE_SOURCES } from '@padel/core/domain/billing/sources.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ReportCard, SOURCE_COLORS, Swatch } from './ReportCard';
import {
  type ComparedReports,
  getDayTotal,
  listUsedSources,
  REVENUE_METHODS,
} from './reportTotals';
import { PREVIOUS_PERIOD_COLOR, RevenueChart } from './RevenueChart';

function LegendItem({ label, color }: { label: string; color: ColorName }) {
  const colors = useColors();
  return (
    <Row gap={4}>
      <Swatch color={colors[color]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

function DayAmounts({ day: { sourceAmountsTetri, amountsTetri } }: { day: DailyRevenue }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const describeAmount = (label: string, amountTetri: number) =>
    amountTetri !== 0 && `${label} ${formatPrice(amountTetri)}`;
  const lines = [
    REVENUE_SOURCES.map((source) =>
      describeAmount(t(`clubReport.sources.${source}`), sourceAmountsTetri[source]),
    ),
    REVENUE_METHODS.map((method) =>
      describeAmount(t(`clubReport.methods.${method}`), amountsTetri[method]),
    ),
  ];
  return lines.map((parts, index) => (
    <Text key={index} variant="caption" color="textMuted">
      {joinDetails(...parts) || ' '}
    </Text>
  ));
}

export function RevenueByDay(reports: ComparedReports) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const [selectedDate, setSelectedDate] = useState<string>();
  const days = reports.report.revenue;
  const card = { title: t('clubReport.revenueByDay'), baseWidth: 560 };
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ??
    days.findLast(({ amountsTetri }) => Object.values(amountsTetri).some(Boolean));
  if (!selectedDay)
    return (
      <ReportCard {...card}>
        <Text color="textMuted">{t('clubReport.noRevenue')}</Text>
      </ReportCard>
    );

  const selectedIndex = days.indexOf(selectedDay);
  const selectDay = (index: number) => setSelectedDate((days[index] ?? selectedDay).date);
  const legend = (
    <Row gap={0} columnGap={12} isWrapping style={{ flexShrink: 1 }}>
      {listUsedSources(reports).map((source) => (
        <LegendItem
          key={source}
          label={t(`clubReport.sources.${source}`)}
          color={SOURCE_COLORS[source]}
        />
      ))}
      <LegendItem label={t('clubReport.previousPeriod')} color={PREVIOUS_PERIOD_COLOR} />
    </Row>
  );
  return (
    <ReportCard {...card} legend={legend}>
      <RevenueChart
        days={days}
        previousDays={reports.previousReport?.revenue ?? []}
        selectedIndex={selectedIndex}
        onSelect={selectDay}
      />
      <Stack gap={0}>
        <Row gap={0}>
          <Text variant="bodyStrong" isFlexible>
            {joinDetails(formatDay(selectedDay.date), formatPrice(getDayTotal(selectedDay)))}
          </Text>
          <IconButton
            icon={ChevronLeft}
            isRepeatable
            label={t('clubReport.previousDay')}
            isDisabled={selectedIndex === 0}
            onPress={() => selectDay(selectedIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            isRepeatable
            label={t('clubReport.nextDay')}
            isDisabled={selectedIndex === days.length - 1}
            onPress={() => selectDay(selectedIndex + 1)}
          />
        </Row>
        <DayAmounts day={selectedDay} />
      </Stack>
    </ReportCard>
  );
}
