import { formatPhone, formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { describeCalendarEntry } from '../../components/calendarEntryText';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { TextField } from '../../ui/fields/TextField';
import { useSearchField } from '../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { BannedPlayers } from './BannedPlayers';
import { OverpaidReservations } from './OverpaidReservations';

type Params = ScreenProps<'ClubConsole'>;

function BookingResultRow({ booking }: { booking: ClubBooking }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const updateParams = useParamsUpdater<Params>();
  const { title, status, tone } = describeCalendarEntry(t, booking);
  return (
    <ListRow
      label={title}
      isStrong
      description={joinDetails(
        formatDate(booking.startsAt, 'shortWithYear'),
        formatTimeRange(booking),
        booking.court.name,
        booking.customerPhone && formatPhone(booking.customerPhone),
      )}
      badge={<Badge label={status} tone={tone} />}
      onPress={() =>
        updateParams({ section: 'calendar', date: booking.date, bookingId: booking.id })
      }
    />
  );
}

function SearchResults({ clubId, customer }: { clubId: string; customer: string }) {
  const { t } = useTranslation();
  const query = useApiList(
    'GET /clubs/:clubId/bookings',
    { params: { clubId }, query: { customer } },
    { channel: `club:${clubId}` },
  );
  if (!query.data) return <QueryPlaceholder query={query} />;
  const { items } = query.data;
  if (items.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t('calendar.customers.empty')}
        message={t('calendar.customers.emptyHint')}
      />
    );
  return (
    <>
      <ListCard>
        {items.map((booking) => (
          <BookingResultRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
      <ShowMoreButton query={query} variant="secondary" />
    </>
  );
}

export function CustomersSection({ clubId }: Params) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const updateParams = useParamsUpdater<Params>();
  const { searchText: customer, searchField } = useSearchField(t('calendar.customers.search'));
  return (
    <ConsoleScreen
      title={t('calendar.customers.title')}
      onBack={isWide ? null : () => updateParams({ section: 'calendar' })}
    >
      <TextField {...searchField} placeholder={t('calendar.customers.placeholder')} autoFocus />
      {customer ? (
        <SearchResults clubId={clubId} customer={customer} />
      ) : (
        <>
          <OverpaidReservations clubId={clubId} />
          <BannedPlayers clubId={clubId} />
        </>
      )}
    </ConsoleScreen>
  );
}
