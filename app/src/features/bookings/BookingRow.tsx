import type { Booking } from '@padel/core/contract/bookings.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

const STATUS_TONES = { held: 'warning', cancelled: 'danger', completed: 'neutral' } as const;

export function BookingRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTimeRange, formatPrice } = useFormat();
  const { id, status, club, court, priceTetri } = booking;
  return (
    <ListCard>
      <ListRow
        label={formatDayAndTimeRange(booking)}
        description={joinDetails(club.name, court.name, formatPrice(priceTetri))}
        badge={
          status !== 'confirmed' && (
            <Badge tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />
          )
        }
        isStrong
        onPress={() => navigation.navigate('Booking', { bookingId: id })}
      />
    </ListCard>
  );
}
