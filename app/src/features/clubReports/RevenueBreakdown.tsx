import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { RADIUS, useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { REVENUE_METHODS, sumRevenue } from './reportTotals';
import { METHOD_COLORS, RevenueChart } from './RevenueChart';

/** The totals of `days` by method, which are also the chart's legend. */
function MethodTotals({ label, days }: { label: string; days: readonly DailyRevenue[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPrice } = useFormat();
  return (
    <Stack role="group" aria-label={label} gap={4}>
      {REVENUE_METHODS.map((method) => (
        <Row key={method}>
          <View style={[styles.swatch, { backgroundColor: colors[METHOD_COLORS[method]] }]} />
          <Text variant="caption" isFlexible>
            {t(`clubReport.methods.${method}`)}
          </Text>
          <Text variant="captionStrong">{formatPrice(sumRevenue(days, [method]))}</Text>
        </Row>
      ))}
    </Stack>
  );
}

export function RevenueBreakdown({ days }: { days: readonly DailyRevenue[] }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ??
    days.findLast(({ amountsTetri }) => Object.values(amountsTetri).some(Boolean));
  if (!selectedDay) return <Text color="textMuted">{t('clubReport.noRevenue')}</Text>;

  const selectedIndex = days.indexOf(selectedDay);
  const selectDay = (index: number) => setSelectedDate((days[index] ?? selectedDay).date);
  return (
    <>
      <RevenueChart days={days} selectedIndex={selectedIndex} onSelect={selectDay} />
      <Stack gap={0}>
        <Row gap={0}>
          <Text variant="bodyStrong" isFlexible>
            {joinDetails(formatDay(selectedDay.date), formatPrice(sumRevenue([selectedDay])))}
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
        <MethodTotals label={formatDay(selectedDay.date)} days={[selectedDay]} />
      </Stack>
      <Text variant="bodyStrong">
        {joinDetails(t('clubReport.wholePeriod'), formatPrice(sumRevenue(days)))}
      </Text>
      <MethodTotals label={t('clubReport.wholePeriod')} days={days} />
      <Text variant="caption" color="textMuted">
        {t('clubReport.revenueHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: RADIUS.round } });
