import type { DayGrid } from '@padel/core/contract/availability.ts';
import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import type { BookingDurationMinutes } from '@padel/core/enums.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../api/useApiQuery';
import { BookableDayStrip } from '../../components/BookableDayStrip';
import { useSportChoice } from '../../components/choices';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import { useDurationOptions } from '../../components/useDurationOptions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';
import { SlotGrid } from './SlotGrid';

type ClubAvailabilityProps = {
  club: ClubDetails;
  gridQuery: Query<DayGrid>;
  date: string | undefined;
  durationMinutes: BookingDurationMinutes;
};

export function ClubAvailability({
  club,
  gridQuery,
  date,
  durationMinutes,
}: ClubAvailabilityProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<ScreenProps<'Club'>>();
  const durationOptions = useDurationOptions();
  const sportChoice = useSportChoice();
  const hasBothSports = new Set(club.courts.map(({ sport }) => sport)).size > 1;
  return (
    <Stack>
      <BookableDayStrip
        bookableDates={gridQuery.data?.bookableDates}
        value={date}
        onChange={(value) => updateParams({ date: value })}
      />
      {hasBothSports && <SegmentedControl {...sportChoice} />}
      <SegmentedControl
        label={t('common.duration')}
        options={durationOptions}
        value={durationMinutes}
        onChange={(selectedMinutes) => updateParams({ duration: String(selectedMinutes) })}
      />
      <HeldBookingNotice />
      <QueryView query={gridQuery}>
        {(grid) => {
          const courts = grid.courts.filter(
            ({ sport }) => !hasBothSports || sport === sportChoice.value,
          );
          const alertButton = grid.startTimes.length > 0 && (
            <SlotAlertButton
              clubId={club.id}
              sport={courts[0]?.sport}
              search={{ date: grid.date, durationMinutes }}
            />
          );
          if (courts.some(({ slots }) => slots.length > 0)) {
            return (
              <>
                <SlotGrid
                  startTimes={grid.startTimes}
                  courts={courts}
                  onSelect={(slot) =>
                    navigation.navigate('ConfirmBooking', {
                      ...slot,
                      duration: String(durationMinutes),
                    })
                  }
                />
                <Stack gap={8} align="center">
                  <Text variant="caption" color="textMuted" isCentered>
                    {t('slotAlerts.timeTaken')}
                  </Text>
                  {alertButton}
                </Stack>
              </>
            );
          }
          return (
            <EmptyState
              icon={CalendarX}
              title={t('courts.noFreeCourts')}
              message={t('courts.noFreeCourtsHint')}
            >
              {alertButton}
              {grid.date < grid.bookableDates.lastDate && (
                <Button
                  label={t('courts.showNextDay')}
                  onPress={() => updateParams({ date: addDays(grid.date, 1) })}
                />
              )}
            </EmptyState>
          );
        }}
      </QueryView>
    </Stack>
  );
}
