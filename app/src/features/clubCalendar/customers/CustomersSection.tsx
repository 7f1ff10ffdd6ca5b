import type { ClubBooking } from '@padel/core/contract/clubBookings.ts';
import { formatPhone, formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { useParamsUpdater } from '../../../navigation/useAppNavigation';
import { Badge } from '../../../ui/Badge';
import { ConsoleScreen } from '../../../ui/Console';
import { ListCard, ListRow } from '../../../ui/List';
import { QueryPlaceholder } from '../../../ui/QueryView';
import { ShowMoreButton } from '../../../ui/ShowMoreButton';
import { EmptyState } from '../../../ui/StateViews';
import { TextField } from '../../../ui/TextField';
import { useIsWide } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { useSearchField } from '../../../ui/useSearchField';
import type { ConsoleParams } from '../../consoles/screens';
import { describeEntry } from '../describeEntry';
import { BannedPlayers } from './BannedPlayers';
import { OverpaidEvents } from './OverpaidEvents';

type Params = ConsoleParams['ClubConsole'];

function BookingResultRow({ booking }: { booking: ClubBooking }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const updateParams = useParamsUpdater<Params>();
  const { title, status, tone } = describeEntry(t, booking);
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
          <OverpaidEvents clubId={clubId} />
          <BannedPlayers clubId={clubId} />
        </>
      )}
    </ConsoleScreen>
  );
}
