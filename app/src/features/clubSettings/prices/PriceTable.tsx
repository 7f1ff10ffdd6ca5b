import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { mergeIntervals } from '@padel/core/domain/intervals.ts';
import { listWeeklySegments, type PriceSegment } from '@padel/core/domain/priceEditing.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { Heading, Text } from '../../../ui/Text';
import { RADIUS, TONES, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormat, WEEKDAY_INDEXES } from '../../../ui/useFormat';
import type { PriceSelection } from './PriceSheet';

/** Groups the members of `items` for which `getValue` returns deeply equal values. */
function groupByValue<Item, Value>(items: readonly Item[], getValue: (item: Item) => Value) {
  const groups = new Map<string, { value: Value; members: Item[] }>();
  for (const item of items) {
    const value = getValue(item);
    const key = JSON.stringify(value);
    groups.set(key, { value, members: [...(groups.get(key)?.members ?? []), item] });
  }
  return [...groups.values()];
}

function WeekdaysLabel({ weekdayIndexes }: { weekdayIndexes: readonly number[] }) {
  const { formatWeekday } = useFormat();
  const ranges = mergeIntervals(weekdayIndexes.map((start) => ({ start, end: start + 1 }))).map(
    ({ start, end }) =>
      [...new Set([start, end - 1])].map((index) => formatWeekday(index, 'shortWeekday')).join('–'),
  );
  return (
    <Text variant="captionStrong" color="textMuted">
      {ranges.join(', ')}
    </Text>
  );
}

function SegmentTile({ segment, onPress }: { segment: PriceSegment; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { start, end, hourlyRateTetri } = segment;
  const { color, background } = TONES[hourlyRateTetri === null ? 'warning' : 'primary'];
  return (
    <Touchable
      onPress={onPress}
      style={{
        flexGrow: end - start,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        backgroundColor: colors[background],
      }}
    >
      <Text variant="bodyStrong" color={color}>
        {hourlyRateTetri === null
          ? t('clubSettings.prices.none')
          : t('clubSettings.prices.rate', { hourlyRateTetri })}
      </Text>
      <Text variant="caption" color={color}>
        {formatIntervals([segment])}
      </Text>
    </Touchable>
  );
}

/** Shows the prices in force on `date`. Courts with equal prices share a card, and weekdays a row. */
export function PriceTable({
  club,
  date,
  onSelect,
}: {
  club: ClubSettings;
  date: string;
  onSelect: (selection: Partial<PriceSelection>) => void;
}) {
  const { t } = useTranslation();
  const groups = groupByValue(listOpenCourts(club), (court) =>
    listWeeklySegments(club, court, date),
  );
  return groups.map(({ members: courts, value: weeklySegments }) => {
    const courtIds = courts.map(({ id }) => id);
    const rows = groupByValue(WEEKDAY_INDEXES, (index) => weeklySegments[index] ?? []);
    return (
      <Card key={courtIds[0]}>
        <Heading>
          {groups.length === 1
            ? t('clubSettings.prices.allCourts')
            : courts.map(({ name }) => name).join(', ')}
        </Heading>
        {rows.map(({ members: weekdayIndexes, value: segments }) => (
          <Stack key={weekdayIndexes[0]} gap={4}>
            <WeekdaysLabel weekdayIndexes={weekdayIndexes} />
            <Row gap={4} isWrapping>
              {segments.length === 0 && <Text color="textMuted">{t('courts.closed')}</Text>}
              {segments.map((segment) => (
                <SegmentTile
                  key={segment.start}
                  segment={segment}
                  onPress={() =>
                    onSelect({
                      ...segment,
                      hourlyRateTetri: segment.hourlyRateTetri ?? undefined,
                      courtIds,
                      weekdayIndexes,
                    })
                  }
                />
              ))}
            </Row>
          </Stack>
        ))}
      </Card>
    );
  });
}
