import type { ClubReport } from '@padel/core/contract/clubReports.ts';
import { formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useColors, useIsCompact } from '../../ui/theme';
import { useFormat, WEEKDAY_INDEXES } from '../../ui/useFormat';
import { ReportCard, Swatch } from './ReportCard';
import { sumOccupancy } from './reportTotals';

/** Hexadecimal alpha values, one per 20 percent. */
const SHADES = ['18', '48', '80', 'C0', 'FF'];

export function OccupancyHeatMap({ cells }: { cells: ClubReport['occupancy'] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatWeekday } = useFormat();
  const [selectedText, setSelectedText] = useState(' ');
  const hours = [...new Set(cells.map(({ hour }) => hour))].sort((first, second) => first - second);
  const hoursPerLabel = Math.ceil(hours.length / (useIsCompact() ? 4 : 6));
  const card = { title: t('clubReport.occupancyByHour'), baseWidth: 400 };
  if (hours.length === 0)
    return (
      <ReportCard {...card}>
        <Text color="textMuted">{t('clubReport.noOpenHours')}</Text>
      </ReportCard>
    );

  function renderCell(weekdayIndex: number, hour: number) {
    const { percent } = sumOccupancy(
      cells.filter((cell) => cell.hour === hour && cell.weekdayIndex === weekdayIndex),
    );
    const text = joinDetails(
      `${formatWeekday(weekdayIndex)} ${formatMinuteOfDay(hour * 60)}`,
      percent === undefined ? t('courts.closed') : `${Math.round(percent)}%`,
    );
    const shade = percent !== undefined && {
      backgroundColor: colors.primary + (SHADES[Math.floor(percent / 20)] ?? ''),
    };
    const selectCell = () => setSelectedText(text);
    return (
      <View
        key={hour}
        accessible
        role="cell"
        aria-label={text}
        onPointerEnter={selectCell}
        onTouchStart={selectCell}
        style={[styles.cell, shade]}
      />
    );
  }
  const legend = (
    <Row aria-hidden gap={4}>
      <Text variant="caption" color="textMuted">
        0%
      </Text>
      {SHADES.map((alpha) => (
        <Swatch key={alpha} color={colors.primary + alpha} />
      ))}
      <Text variant="caption" color="textMuted">
        100%
      </Text>
    </Row>
  );
  return (
    <ReportCard {...card} legend={legend}>
      <Stack gap={4} style={styles.growing}>
        <Stack role="table" aria-label={card.title} gap={2} style={styles.growing}>
          {WEEKDAY_INDEXES.filter((index) => cells.some((cell) => cell.weekdayIndex === index)).map(
            (weekdayIndex) => (
              <Row key={weekdayIndex} role="row" gap={2} align="stretch" style={styles.growing}>
                <View role="rowheader" style={styles.weekday}>
                  <Text variant="caption" color="textMuted">
                    {formatWeekday(weekdayIndex, 'shortWeekday')}
                  </Text>
                </View>
                {hours.map((hour) => renderCell(weekdayIndex, hour))}
              </Row>
            ),
          )}
        </Stack>
        <Row aria-hidden gap={0}>
          <View style={styles.weekday} />
          {hours.map((hour, index) => {
            const flex = Math.min(hoursPerLabel, hours.length - index);
            return (
              index % hoursPerLabel === 0 && (
                <Text key={hour} variant="caption" color="textMuted" style={{ flex }}>
                  {flex === hoursPerLabel && formatMinuteOfDay(hour * 60)}
                </Text>
              )
            );
          })}
        </Row>
      </Stack>
      <Stack gap={0}>
        <Text variant="captionStrong">{selectedText}</Text>
        <Text variant="caption" color="textMuted">
          {t('clubReport.occupancyHint')}
        </Text>
      </Stack>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  weekday: { width: 36, justifyContent: 'center' },
  cell: { flex: 1, minHeight: 24, borderRadius: 4 },
});
