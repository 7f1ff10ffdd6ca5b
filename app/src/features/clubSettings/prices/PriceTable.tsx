import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { mergeIntervals } from '@padel/core/domain/intervals.ts';
import {
  findRateLastDate,
  getLayerSegments,
  listWeeklySegments,
} from '@padel/core/domain/priceEditing.ts';
import type { PricePeriod, PriceSegment } from '@padel/core/domain/pricing.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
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

/** `lastDate` is set on a current price that is temporary. */
type DatedSegment = PriceSegment & Partial<Pick<PricePeriod, 'lastDate'>>;

function listCurrentSegments(club: ClubSettings, court: ClubSettings['courts'][number]) {
  return listWeeklySegments(club, court, club.businessDate).map((segments, weekdayIndex) =>
    segments.map((segment) => ({
      ...segment,
      lastDate: findRateLastDate(court, club.businessDate, weekdayIndex, segment),
    })),
  );
}

function SegmentTile({ segment, onPress }: { segment: DatedSegment; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { start, end, hourlyRateTetri, lastDate } = segment;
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
        {joinDetails(
          formatIntervals([segment]),
          lastDate && t('clubSettings.prices.until', { date: lastDate }),
        )}
      </Text>
    </Touchable>
  );
}

/**
 * Shows the hours that the change for `period` sets, or else the current prices. Courts with equal
 * prices share a card, and weekdays a row.
 */
export function PriceTable({
  club,
  period,
  onSelect,
}: {
  club: ClubSettings;
  period: PricePeriod | null;
  onSelect: (selection: Partial<PriceSelection>) => void;
}) {
  const { t } = useTranslation();
  const groups = groupByValue(listOpenCourts(club), (court): DatedSegment[][] =>
    period
      ? WEEKDAY_INDEXES.map((index) => getLayerSegments(court, period, index))
      : listCurrentSegments(club, court),
  );
  const isShown = ({ value }: { value: unknown[] }) => !period || value.flat().length > 0;
  return groups.filter(isShown).map(({ members: courts, value: weeklySegments }) => {
    const courtIds = courts.map(({ id }) => id);
    const rows = groupByValue(WEEKDAY_INDEXES, (index) => weeklySegments[index] ?? []);
    return (
      <Card key={courtIds[0]}>
        <Heading>
          {groups.length === 1
            ? t('clubSettings.prices.allCourts')
            : courts.map(({ name }) => name).join(', ')}
        </Heading>
        {rows.filter(isShown).map(({ members: weekdayIndexes, value: segments }) => (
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
