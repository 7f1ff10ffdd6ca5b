import type { PlayerProfile } from '@padel/core/contract/players.ts';
import { buildRatingChart } from '@padel/core/domain/ratingChart.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChartCanvas } from '../../platform/LineChartCanvas';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

const CANVAS_HEIGHT = 64;
/** Half of a label's line height, which centers the outer labels on their grid lines. */
const PLOT_PADDING = 7.5;
const GRID_ALPHA_HEX = '29';

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="tabLabel" color="textMuted" allowFontScaling={false}>
      {text}
    </Text>
  );
}

/** Renders nothing until the rating has changed once. */
export function RatingChart({ series }: { series: PlayerProfile['ratingSeries'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [firstPoint, lastPoint] = [series[0], series.at(-1)];
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const chart = buildRatingChart(series.map(({ ratingMilli }) => ratingMilli));
  const label = t('players.chart', {
    fromMilli: firstPoint.ratingMilli,
    toMilli: lastPoint.ratingMilli,
  });
  return (
    <Row gap={0} align="flex-start">
      <Stack aria-hidden gap={0} justify="space-between" style={styles.canvas}>
        {chart.ticks.map(({ ratingMilli }) => (
          <AxisLabel key={ratingMilli} text={(ratingMilli / 1000).toFixed(1)} />
        ))}
      </Stack>
      <Stack gap={0} isFlexible>
        <View
          accessible
          role="img"
          aria-label={label}
          style={styles.canvas}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LoadBoundary renderFailure={() => null}>
              <LineChartCanvas
                chart={chart}
                size={{ width, height: CANVAS_HEIGHT }}
                padding={PLOT_PADDING}
                strokeWidth={2.5}
                lineColor={colors.accent}
                gridColor={colors.onInk + GRID_ALPHA_HEX}
              />
            </LoadBoundary>
          )}
        </View>
        <Row aria-hidden justify="space-between">
          <AxisLabel text={formatDate(firstPoint.date, 'shortDayMonth')} />
          <AxisLabel text={formatDate(lastPoint.date, 'shortDayMonth')} />
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  canvas: { height: CANVAS_HEIGHT },
});
