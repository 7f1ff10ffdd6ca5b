import type { DayGrid } from '@padel/core/contract/availability.ts';
import { applySearch, findFullWindow } from '@padel/core/design/slotGridLayout.ts';
import { type CourtSearch, toSearchParams } from '@padel/core/domain/courtSearch.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { formatSlotRefusal } from '@padel/core/i18n/slotRefusals.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../api/useApiQuery';
import { DiscountText } from '../../components/DiscountText';
import { BookableDayStrip } from '../../components/fields/BookableDayStrip';
import { useDurationOptions } from '../../components/fields/useDurationOptions';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { FilterCheckbox } from '../../ui/fields/FilterCheckbox';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';
import { SlotGrid } from './slotGrid/SlotGrid';
import type { SearchParams } from './useCourtSearch';

type ClubSearchProps = {
  clubId: string;
  search: CourtSearch;
  onChange: (change: SearchParams) => void;
  /** By default, a slot opens the confirmation of a new booking. */
  onSelectSlot?: (slot: { courtId: string; startsAt: string }) => void;
};

/** A `grid` has only the courts of one sport. */
type ClubGridProps = ClubSearchProps & { grid: DayGrid };

export function ClubAlertFooter({ clubId, grid, search }: ClubGridProps) {
  const { t } = useTranslation();
  const { rows, alertSearch } = applySearch(grid, search);
  const window = search.window ?? findFullWindow(rows, search.durationMinutes);
  return (
    <Row>
      <Text variant="caption" color="textMuted" isFlexible>
        {t('slotAlerts.timeTaken')}
      </Text>
      <SlotAlertButton
        clubId={clubId}
        sport={grid.courts[0]?.sport}
        search={{ ...alertSearch, window }}
      />
    </Row>
  );
}

/** Opens at the searched time. */
function ClubGrid({ clubId, grid, search, onChange, onSelectSlot }: ClubGridProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [showsEarlierRows, setShowsEarlierRows] = useState(false);
  const { window, durationMinutes } = search;
  const { courts, rows, earlierRowCount, refusal, alertSearch } = applySearch(grid, search);
  if (refusal) {
    return (
      <EmptyState icon={CalendarX} title={formatSlotRefusal(t, refusal)}>
        {grid.date < grid.bookableDates.lastDate && (
          <Button
            label={t('courts.showNextDay')}
            onPress={() => onChange({ date: addDays(grid.date, 1) })}
          />
        )}
      </EmptyState>
    );
  }
  const hiddenRowCount = showsEarlierRows ? 0 : earlierRowCount;
  const hasHiddenCourts = courts.length < grid.courts.length;

  function openAlert(start: number) {
    const params = toSearchParams({
      ...alertSearch,
      window: { start, end: start + durationMinutes },
    });
    navigation.navigate('NewSlotAlert', { ...params, clubId, sport: courts[0]?.sport });
  }
  return (
    <Stack gap={0}>
      <Row gap={0} columnGap={12} justify="space-between" isWrapping>
        {hiddenRowCount > 0 && (
          <Touchable
            onPress={() => setShowsEarlierRows(true)}
            style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
          >
            <StatusText color="primary" icon={ChevronUp} label={t('courts.earlierTimes')} />
          </Touchable>
        )}
        {hasHiddenCourts && (
          <FilterCheckbox
            label={t('courts.indoor')}
            value
            onChange={() => onChange({ indoor: undefined })}
          />
        )}
        <DiscountText discountPercent={grid.discountPercent} />
      </Row>
      <SlotGrid
        key={grid.date}
        rows={rows.slice(hiddenRowCount)}
        courts={courts}
        searchedMinute={window?.start}
        onSelect={
          onSelectSlot ??
          ((slot) =>
            navigation.navigate('ConfirmBooking', { ...slot, duration: String(durationMinutes) }))
        }
        onRequestAlert={openAlert}
      />
    </Stack>
  );
}

export function ClubAvailability({
  gridQuery,
  ...props
}: ClubSearchProps & { gridQuery: Query<DayGrid> }) {
  const { t } = useTranslation();
  const { search, onChange } = props;
  return (
    <Stack gap={8}>
      <BookableDayStrip
        bookableDates={gridQuery.data?.bookableDates}
        value={search.date}
        onChange={(date) => onChange({ date })}
      >
        <SegmentedControl
          isNarrow
          label={t('common.duration')}
          options={useDurationOptions()}
          value={search.durationMinutes}
          onChange={(value) => onChange({ duration: String(value) })}
        />
      </BookableDayStrip>
      <HeldBookingNotice />
      <QueryView query={gridQuery}>{(grid) => <ClubGrid {...props} grid={grid} />}</QueryView>
    </Stack>
  );
}
