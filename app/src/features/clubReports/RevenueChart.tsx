import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import { REVENUE_SOURCES } from '@padel/core/domain/billing/sources.ts';
import { formatDecimal } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useLanguage } from '../../state/language';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { AXIS_HEIGHT, type Bar, computeAxis, LABEL_HEIGHT, stackSegments } from './chartLayout';
import { SOURCE_COLORS } from './ReportCard';
import { getDayTotal } from './reportTotals';

export const PREVIOUS_PERIOD_COLOR = 'primaryBorder';

const LABEL_WIDTH = 64;
/** The left edge and the width of a day's two bars, as fractions of its column. */
const PREVIOUS_BAR = { left: 0.1, width: 0.2 };
const CURRENT_BAR = { left: 0.34, width: 0.54 };
/** In a narrower column both bars fill it, the previous one behind. */
const MIN_SHARED_COLUMN_WIDTH = 5;
const FULL_BAR = { left: 0, width: 1 };

type RevenueChartProps = {
  days: readonly DailyRevenue[];
  previousDays: readonly DailyRevenue[];
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
};

export function RevenueChart({ days, previousDays, selectedIndex, onSelect }: RevenueChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { formatDate, formatPrice } = useFormat();
  const [width, setWidth] = useState(0);
  const segments = stackSegments(days);
  const previousBars = previousDays
    .slice(0, days.length)
    .map((day, dayIndex) => ({ dayIndex, from: 0, to: getDayTotal(day) }));
  const { ticks, getY } = computeAxis([...segments, ...previousBars]);
  const dayWidth = width / days.length;
  const [previousBar, currentBar] =
    dayWidth < MIN_SHARED_COLUMN_WIDTH ? [FULL_BAR, FULL_BAR] : [PREVIOUS_BAR, CURRENT_BAR];
  const daysPerLabel = Math.ceil(LABEL_WIDTH / dayWidth);
  const labels = days
    .map((day, dayIndex) => {
      const center = (dayIndex + CURRENT_BAR.left + CURRENT_BAR.width / 2) * dayWidth;
      return { day, dayIndex, left: Math.min(center - LABEL_WIDTH / 2, width - LABEL_WIDTH) };
    })
    .filter(
      ({ dayIndex }) => dayIndex % daysPerLabel === 0 && dayIndex + daysPerLabel / 2 < days.length,
    );

  const getTopY = (index: number) =>
    getY(Math.max(0, ...segments.filter(({ dayIndex }) => dayIndex === index).map(({ to }) => to)));
  const buildPath = (bars: readonly Bar[], column: typeof CURRENT_BAR) =>
    bars
      .map(
        ({ dayIndex, from, to }) =>
          `M${(dayIndex + column.left) * dayWidth} ${getY(from)}V${getY(to)}h${column.width * dayWidth}V${getY(from)}Z`,
      )
      .join('');
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(Math.floor(nativeEvent.locationX / dayWidth));
  return (
    <Row
      accessible
      role="img"
      aria-label={t('clubReport.revenueByDay')}
      align="flex-start"
      style={styles.chart}
    >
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
              rx={4}
              fill={colors.primarySubtle}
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
            <Path d={buildPath(previousBars, previousBar)} fill={colors[PREVIOUS_PERIOD_COLOR]} />
            {REVENUE_SOURCES.map((source) => {
              const bars = segments.filter((segment) => segment.source === source);
              return (
                <Path
                  key={source}
                  d={buildPath(bars, currentBar)}
                  fill={colors[SOURCE_COLORS[source]]}
                />
              );
            })}
          </Svg>
          {daysPerLabel === 1 &&
            labels.map(({ day, dayIndex, left }) => (
              <Text
                key={day.date}
                variant="captionStrong"
                style={[styles.label, { left, top: getTopY(dayIndex) - LABEL_HEIGHT }]}
              >
                {formatDecimal(getDayTotal(day) / 100, 0, language)}
              </Text>
            ))}
        </View>
        <View style={styles.dates}>
          {labels.map(({ day: { date }, left }) => (
            <Text key={date} variant="caption" color="textMuted" style={[styles.label, { left }]}>
              {daysPerLabel === 1
                ? `${formatDate(date, 'shortWeekday')} ${formatDate(date, 'day')}`
                : formatDate(date, 'shortDayMonth')}
            </Text>
          ))}
        </View>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: 4 },
  plot: { height: AXIS_HEIGHT + LABEL_HEIGHT, pointerEvents: 'box-only' },
  dates: { height: LABEL_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
});
