import type { CoachDetails } from '@padel/core/contract/coachViews.ts';
import { listRouteChannels } from '@padel/core/live/routeChannels.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { BookableDayStrip } from '../../components/fields/BookableDayStrip';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Section } from '../../ui/layout/Layout';
import { ClubSlotsCard } from './ClubSlotsCard';

type CoachCalendarProps = { coach: CoachDetails; lessonTypeId: string; date: string | undefined };

export function CoachCalendar({
  coach: { id: coachId, clubs },
  lessonTypeId,
  date,
}: CoachCalendarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<ScreenProps<'Coach'>>();
  const routeKey = 'GET /coaches/:coachId/availability';
  const params = { coachId };
  const clubIds = clubs.map(({ id }) => id).join();
  const channels = listRouteChannels(routeKey, { params, query: { clubIds, date } });
  const query = useApiQuery(routeKey, { params, query: { lessonTypeId, date } }, { channels });
  const nextFreeDate = query.data?.nextFreeDate;
  return (
    <Section title={t('coaches.freeHours')}>
      <BookableDayStrip
        bookableDates={query.data?.bookableDates}
        value={date}
        onChange={(value) => updateParams({ date: value })}
      />
      <HeldBookingNotice />
      <QueryView query={query} cardCount={1}>
        {(day) =>
          day.slots.length > 0 ? (
            clubs.map((club) => (
              <ClubSlotsCard
                key={club.id}
                club={club}
                slots={day.slots.filter(({ clubId }) => clubId === club.id)}
                onSelect={({ clubId, startsAt }) =>
                  navigation.navigate('ConfirmLesson', {
                    coachId,
                    lessonTypeId,
                    clubId,
                    date: day.date,
                    startsAt,
                  })
                }
              />
            ))
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('courts.noFreeHours')}
              message={t('coaches.noFreeHoursHint')}
            >
              {nextFreeDate ? (
                <Button
                  label={t('courts.nextFreeDate', { date: nextFreeDate })}
                  onPress={() => updateParams({ date: nextFreeDate })}
                />
              ) : null}
            </EmptyState>
          )
        }
      </QueryView>
    </Section>
  );
}
