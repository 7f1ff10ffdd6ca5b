import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { isOrderConfirmed } from '@padel/core/domain/orders.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../api/useOrder';
import { MutationButton } from '../../../components/MutationButton';
import { useNow } from '../../../state/serverTime';
import { IconButton } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { OrderPanel } from '../../orders/desk/OrderPanel';
import { StaffNote } from '../../orders/desk/StaffNote';
import { EditBookingSheet } from '../forms/EditBookingSheet';
import { SeriesSection } from '../series/SeriesSection';
import { useClubBooking } from '../useClubBooking';
import { BookingHistory } from './BookingHistory';
import { CancelBookingButton } from './CancelBookingButton';
import type { DetailsProps } from './DetailsProps';
import { RescheduleButtons } from './RescheduleButtons';

type BookingProps = { booking: ClubBookingDetails; order: Order };

function EditBookingButton(props: BookingProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Pencil} label={t('calendar.edit')} onPress={() => setIsOpen(true)} />
      {isOpen && <EditBookingSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function NoShowButton({ order: { clubId, id: bookingId, isNoShow } }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      label={t(isNoShow ? 'calendar.clearNoShow' : 'calendar.noShow')}
      routeKey="PUT /clubs/:clubId/bookings/:bookingId/no-show"
      input={{ params: { clubId, bookingId }, body: { isNoShow: !isNoShow } }}
    />
  );
}

export function BookingDetails({ day, id, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { clubId } = day;
  const orderQuery = useOrder(id, clubId);
  const bookingQuery = useClubBooking(clubId, id);
  const order = orderQuery.data;
  const booking = bookingQuery.data;
  const panel = {
    clubId,
    onClose,
    query: booking ? orderQuery : { ...bookingQuery, data: undefined },
  };
  if (!booking || !order) return <OrderPanel {...panel} />;

  const { status, seriesId, note } = booking;
  const isConfirmed = isOrderConfirmed(booking);
  return (
    <OrderPanel
      {...panel}
      caption={joinDetails(
        booking.court.name,
        seriesId && t('calendar.series.weekly'),
        booking.tournamentId && t('calendar.tournament.title'),
      )}
      headerActions={isConfirmed && <EditBookingButton booking={booking} order={order} />}
      details={
        <>
          <StaffNote note={note} />
          {isMovable(booking) && <RescheduleButtons day={day} booking={booking} />}
        </>
      }
    >
      {status !== 'cancelled' && (
        <ButtonRow>
          {isConfirmed && Date.parse(booking.startsAt) <= nowMs && <NoShowButton order={order} />}
          <CancelBookingButton booking={booking} order={order} scope="single" />
        </ButtonRow>
      )}
      {booking.series && <SeriesSection booking={booking} series={booking.series} order={order} />}
      <BookingHistory history={booking.history} />
    </OrderPanel>
  );
}
