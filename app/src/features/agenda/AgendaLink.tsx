import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useAgenda, useAgendaSummary } from '../../components/agenda/useAgenda';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { StatusText } from '../../ui/StatusText';
import { useFormat } from '../../ui/useFormat';

/** The profile's row that opens the agenda. */
export function AgendaLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const items = useAgenda().data?.items;
  const count = useAgendaSummary()?.pendingCount ?? 0;
  const firstItem = items?.[0];
  return (
    <ListCard>
      <ListRow
        icon={CalendarDays}
        label={t('bookings.mine')}
        description={
          firstItem
            ? joinDetails(formatDayAndTime(firstItem.startsAt), firstItem.club.name)
            : items && t('bookings.empty.upcoming')
        }
        badge={
          count > 0 && <StatusText color="warning" label={t('agenda.pendingCount', { count })} />
        }
        isStrong
        onPress={() => navigation.navigate('Agenda')}
      />
    </ListCard>
  );
}
