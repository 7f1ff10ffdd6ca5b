import type { DailyRevenue, RevenueMethod } from '@padel/core/contract/clubReports.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { REVENUE_METHODS } from './reportTotals';

export const METHOD_COLORS: Record<RevenueMethod, ColorName> = {
  card: 'primary',
  cash: 'success',
  terminal: 'lesson',
  transfer: 'warning',
};

const CHART_HEIGHT = 180;
const LABEL_HEIGHT = 18;
const MAX_SPACED_BAR_COUNT = 62;

/** Stacks each day's receipts above zero and its net refunds below. `from` and `to` are tetri. */
function stackSegments(days: readonly DailyRevenue[]) {
  return days.flatMap(({ amountsTetri }, dayIndex) => {
    const totalsTetri = { positive: 0, negative: 0 };
    return REVENUE_METHODS.map((method) => {
      const sign = amountsTetri[method] < 0 ? 'negative' : 'positive';
      const from = totalsTetri[sign];
      totalsTetri[sign] += amountsTetri[method];
      return { method, dayIndex, from, to: totalsTetri[sign] };
    });
  });
}

/** Returns descending round ticks that cover zero and `values`, and the scale from tetri to points. */
function computeAxis(values: readonly number[]) {
  const [minTetri, maxTetri] = [Math.min(0, ...values), Math.max(400, ...values)];
  const minStepTetri = (maxTetri - minTetri) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(minStepTetri));
  const stepTetri =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStepTetri) ?? 10);
  const topTickTetri = Math.ceil(maxTetri / stepTetri) * stepTetri;
  const stepCount = Math.ceil((topTickTetri - minTetri) / stepTetri);
  return {
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => topTickTetri - index * stepTetri),
    getY: (value: number) =>
      LABEL_HEIGHT / 2 + (CHART_HEIGHT * (topTickTetri - value)) / (stepCount * stepTetri),
  };
}

type RevenueChartProps = {
  days: readonly DailyRevenue[];
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
};

export function RevenueChart({ days, selectedIndex, onSelect }: RevenueChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatPrice } = useFormat();
  const [width, setWidth] = useState(0);
  const segments = stackSegments(days);
  const { ticks, getY } = computeAxis(segments.map(({ to }) => to));
  const dayWidth = width / days.length;
  const isLongPeriod = days.length > MAX_SPACED_BAR_COUNT;
  const gap = isLongPeriod ? 0 : dayWidth / 4;

  const buildPath = (method: RevenueMethod) =>
    segments
      .filter((segment) => segment.method === method)
      .map(
        ({ dayIndex, from, to }) =>
          `M${dayIndex * dayWidth + gap / 2} ${getY(from)}V${getY(to)}h${dayWidth - gap}V${getY(from)}Z`,
      )
      .join('');
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(Math.floor(nativeEvent.locationX / dayWidth));
  return (
    <Row accessible role="img" aria-label={t('clubReport.revenueByDay')} align="flex-start">
      <Stack gap={0} align="flex-end" justify="space-between" style={styles.plot}>
        {ticks.map((tickTetri) => (
          <Text key={tickTetri} variant="caption" color="textMuted">
            {formatPrice(tickTetri)}
          </Text>
        ))}
      </Stack>
      <Stack gap={0} isFlexible>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
        >
          <Svg width="100%" height="100%">
            <Rect
              x={selectedIndex * dayWidth}
              width={dayWidth}
              height="100%"
              fill={colors.border}
            />
            {ticks.map((tickTetri) => (
              <Line
                key={tickTetri}
                x2={width}
                y1={getY(tickTetri)}
                y2={getY(tickTetri)}
                stroke={colors.border}
              />
            ))}
            {REVENUE_METHODS.map((method) => (
              <Path key={method} d={buildPath(method)} fill={colors[METHOD_COLORS[method]]} />
            ))}
          </Svg>
        </View>
        <Row justify="space-between">
          {days
            .filter((_, index) => index === 0 || index === days.length - 1)
            .map(({ date }) => (
              <Text key={date} variant="caption" color="textMuted">
                {formatDate(date, isLongPeriod ? 'monthYear' : 'shortDayMonth')}
              </Text>
            ))}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + LABEL_HEIGHT, pointerEvents: 'box-only' },
});
