import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../../api/useCustomer';
import { DeskCancellation } from '../../orders/desk/DeskCancellation';

type CancelBookingButtonProps = {
  booking: ClubBookingDetails;
  order: Order;
  scope: SeriesScope;
};

export function CancelBookingButton({ booking, order, scope }: CancelBookingButtonProps) {
  const { t } = useTranslation();
  const isLinked = useCustomer(order.clubId, order.customerId).data?.isLinked;
  const consequences = [
    booking.tournamentId && t('calendar.cancellation.withTournament'),
    t(isLinked ? 'calendar.cancellation.notifiesPlayer' : 'calendar.cancellation.tellCustomer'),
  ];
  const isInScope = booking.series?.weeks.some(({ id }) => id === booking.id);
  const seriesLabel = t(isInScope ? 'calendar.series.cancel' : 'series.cancelLater');
  return (
    <DeskCancellation
      label={scope === 'single' ? t('bookings.cancel') : seriesLabel}
      message={consequences.filter(Boolean).join(' ')}
      order={order}
      scope={scope}
    />
  );
}
