import type { ClubReport } from '@padel/core/contract/clubReports.ts';
import { formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useFormat, WEEKDAY_INDEXES } from '../../ui/useFormat';
import { sumOccupancy } from './reportTotals';

/** `alpha` is hexadecimal. The steps skip the range in which neither text color meets WCAG AA. */
const SHADES = [
  { minPercent: 80, alpha: 'FF', color: 'onPrimary' },
  { minPercent: 60, alpha: 'CC', color: 'onPrimary' },
  { minPercent: 40, alpha: '70', color: 'text' },
  { minPercent: 20, alpha: '38', color: 'text' },
  { minPercent: 0, alpha: '10', color: 'text' },
] as const;

function OccupancyCell({ percent }: { percent: number | undefined }) {
  const colors = useColors();
  const shade = SHADES.find(({ minPercent }) => percent !== undefined && percent >= minPercent);
  return (
    <View
      role="cell"
      style={[styles.cell, shade && { backgroundColor: colors.primary + shade.alpha }]}
    >
      <Text variant="caption" color={shade?.color ?? 'textMuted'}>
        {percent ?? '–'}
      </Text>
    </View>
  );
}

export function OccupancyHeatMap({ cells }: { cells: ClubReport['occupancy'] }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const hours = [...new Set(cells.map(({ hour }) => hour))].sort((first, second) => first - second);
  if (hours.length === 0) return <Text color="textMuted">{t('clubReport.noOpenHours')}</Text>;

  const computePercent = (hour: number, weekdayIndex: number) =>
    sumOccupancy(cells.filter((cell) => cell.hour === hour && cell.weekdayIndex === weekdayIndex))
      .percent;
  return (
    <>
      <Stack role="table" aria-label={t('clubReport.occupancyByHour')} gap={2}>
        <Row role="row" gap={2}>
          <View role="columnheader" style={styles.hour}>
            <Text variant="caption" color="textMuted">
              %
            </Text>
          </View>
          {WEEKDAY_INDEXES.map((weekdayIndex) => (
            <View key={weekdayIndex} role="columnheader" style={styles.cell}>
              <Text variant="tabLabel" color="textMuted">
                {formatWeekday(weekdayIndex, 'shortWeekday')}
              </Text>
            </View>
          ))}
        </Row>
        {hours.map((hour) => (
          <Row key={hour} role="row" gap={2}>
            <View role="rowheader" style={styles.hour}>
              <Text variant="caption" color="textMuted">
                {formatMinuteOfDay(hour * 60)}
              </Text>
            </View>
            {WEEKDAY_INDEXES.map((weekdayIndex) => (
              <OccupancyCell key={weekdayIndex} percent={computePercent(hour, weekdayIndex)} />
            ))}
          </Row>
        ))}
      </Stack>
      <Text variant="caption" color="textMuted">
        {t('clubReport.occupancyHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hour: { width: 42 },
  cell: { flex: 1, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
});
