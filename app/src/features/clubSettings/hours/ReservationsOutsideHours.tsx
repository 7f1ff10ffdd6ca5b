import type { ReservationOutsideHours } from '@padel/core/contract/clubSettingsViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Notice } from '../../../ui/feedback/Notice';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { useFormat } from '../../../ui/useFormat';
import type { SectionProps } from '../useClubSettings';

const PAGE_SIZE = 5;

function ReservationRow({ reservation }: { reservation: ReservationOutsideHours }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatName } = useFormat();
  const updateParams = useParamsUpdater<SectionProps>();
  const { kind, ownerId, businessDate, customerName } = reservation;
  return (
    <ListRow
      label={formatDayAndTimeRange(reservation)}
      description={joinDetails(
        kind === 'booking'
          ? formatName({ displayName: customerName })
          : t(`clubSettings.hours.kinds.${kind}`),
        reservation.courtName,
        reservation.isCourtArchived && t('clubSettings.courts.archived'),
      )}
      onPress={() =>
        updateParams({
          section: 'calendar',
          date: businessDate,
          bookingId: kind === 'booking' ? ownerId : undefined,
        })
      }
    />
  );
}

/** Lists the reservations that a change of hours or an archived court left for staff to move or cancel. */
export function ReservationsOutsideHours({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const query = useApiList('GET /clubs/:clubId/reservations-outside-hours', {
    params: { clubId },
    query: { limit: PAGE_SIZE },
  });
  const { data } = query;
  if (!data?.totalCount) return null;
  return (
    <ListCard>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('clubSettings.hours.outside', { bookingCount: data.totalCount })}
        message={t('clubSettings.hours.outsideHint')}
      />
      {data.items.map((reservation) => (
        <ReservationRow
          key={`${reservation.courtName} ${reservation.startsAt}`}
          reservation={reservation}
        />
      ))}
      <ShowMoreButton query={query} />
    </ListCard>
  );
}
