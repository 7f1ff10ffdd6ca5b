import type { ClubEvent, ClubEvents as ClubEventsResponse } from '@padel/core/contract/clubPage.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Row, Section, Stack } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { ClubEventCard } from './ClubEventCard';

function EventDays({ events }: { events: readonly ClubEvent[] }) {
  const { formatDate, formatDay } = useFormat();
  const dates = [...new Set(events.map(({ startsAt }) => getWallDate(startsAt)))];
  return dates.map((date) => (
    <Row key={date} role="group" aria-label={formatDay(date)} align="flex-start">
      <Stack aria-hidden gap={0} align="center" style={styles.date}>
        <Text variant="caption" color="textMuted">
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text variant="title">{formatDate(date, 'day')}</Text>
        <Text variant="caption" color="textMuted">
          {formatDate(date, 'shortMonth')}
        </Text>
      </Stack>
      <Stack gap={8} isFlexible>
        {events.map(
          (event, index) =>
            event.startsAt.startsWith(date) && (
              <ClubEventCard key={event.id ?? index} event={event} />
            ),
        )}
      </Stack>
    </Row>
  ));
}

function CoachList({ coaches }: Pick<ClubEventsResponse, 'coaches'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  return (
    <Section title={t('coaches.title')}>
      <ListCard>
        {coaches.map((coach) => (
          <ListRow
            key={coach.id}
            leading={<Avatar user={coach} />}
            label={formatName(coach)}
            description={t('coaches.fromPrice', { priceTetri: coach.minPriceTetri })}
            isStrong
            onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function ClubEvents({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiQuery('GET /clubs/:clubId/events', { params: { clubId } });
  return (
    <QueryView query={query}>
      {({ events, coaches }) => (
        <>
          {events.length > 0 ? (
            <Section title={t('clubPage.upcoming')}>
              <EventDays events={events} />
            </Section>
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('clubPage.noEvents')}
              message={t('clubPage.noEventsHint')}
            >
              <Button
                label={t('clubPage.createMatch')}
                onPress={() => navigation.navigate('CreateMatch')}
              />
            </EmptyState>
          )}
          {coaches.length > 0 && <CoachList coaches={coaches} />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 40, paddingTop: 8 } });
