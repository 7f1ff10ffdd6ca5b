import type { DayGrid } from '@padel/core/contract/availability.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import type { BookingDurationMinutes } from '@padel/core/enums.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../api/useApiQuery';
import { BookableDayStrip } from '../../components/BookableDayStrip';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import { useDurationOptions } from '../../components/useDurationOptions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';
import { SlotGrid } from './SlotGrid';

type ClubAvailabilityProps = {
  clubId: string;
  /** Has only the courts of one sport. */
  gridQuery: Query<DayGrid>;
  date: string | undefined;
  durationMinutes: BookingDurationMinutes;
};

export function ClubAlertFooter({
  clubId,
  gridQuery: { data: grid },
  durationMinutes,
}: ClubAvailabilityProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="caption" color="textMuted" isFlexible>
        {t('slotAlerts.timeTaken')}
      </Text>
      <SlotAlertButton
        clubId={clubId}
        sport={grid?.courts[0]?.sport}
        search={{ date: grid?.date, durationMinutes }}
      />
    </Row>
  );
}

export function ClubAvailability({ gridQuery, date, durationMinutes }: ClubAvailabilityProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<ScreenProps<'Club'>>();
  return (
    <Stack gap={8}>
      <BookableDayStrip
        bookableDates={gridQuery.data?.bookableDates}
        value={date}
        onChange={(value) => updateParams({ date: value })}
      >
        <SegmentedControl
          isNarrow
          label={t('common.duration')}
          options={useDurationOptions()}
          value={durationMinutes}
          onChange={(value) => updateParams({ duration: String(value) })}
        />
      </BookableDayStrip>
      <HeldBookingNotice />
      <QueryView query={gridQuery}>
        {(grid) =>
          grid.courts.some(({ slots }) => slots.length > 0) ? (
            <SlotGrid
              startTimes={grid.startTimes}
              courts={grid.courts}
              onSelect={(slot) =>
                navigation.navigate('ConfirmBooking', {
                  ...slot,
                  duration: String(durationMinutes),
                })
              }
            />
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('courts.noFreeCourts')}
              message={t('courts.noFreeCourtsHint')}
            >
              {grid.date < grid.bookableDates.lastDate && (
                <Button
                  label={t('courts.showNextDay')}
                  onPress={() => updateParams({ date: addDays(grid.date, 1) })}
                />
              )}
            </EmptyState>
          )
        }
      </QueryView>
    </Stack>
  );
}
