import type { ClubBookingDetails } from '@padel/core/contract/clubBookings.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { describeCalendarEntry } from '../../../components/calendarEntryText';
import { PhoneRow } from '../../../components/PhoneLink';
import { Badge } from '../../../ui/Badge';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { useFormat } from '../../../ui/useFormat';
import { BanButton } from '../../customers/BanButton';
import { DeskPaymentControls } from '../../payments/desk/DeskPaymentControls';
import { PaymentRow } from '../../payments/PaymentRow';
import { BookingHistory } from './BookingHistory';
import type { DetailsProps } from './DetailsProps';
import { StaffActions } from './StaffActions';

function BookingFacts({ booking }: { booking: ClubBookingDetails }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const { status, tone } = describeCalendarEntry(t, booking);
  const { payment, deskPaidTetri, attendance, note } = booking;
  return (
    <Stack gap={8}>
      <Badge label={status} tone={tone} />
      <DetailRow label={formatDay(booking.startsAt)} value={formatTimeRange(booking)} />
      <DetailRow label={t('calendar.court')} value={booking.court.name} />
      <PhoneRow phone={booking.customerPhone} />
      <DetailRow label={t('common.price')} value={formatPrice(booking.priceTetri)} />
      {payment && <PaymentRow payment={payment} />}
      {deskPaidTetri > 0 && (
        <DetailRow label={t('calendar.payment.paidAtDesk')} value={formatPrice(deskPaidTetri)} />
      )}
      {attendance && attendance.bookingCount > 0 && (
        <DetailRow
          label={t('calendar.pastNoShows')}
          value={t('calendar.noShowShare', attendance)}
          color={attendance.noShowCount > 0 ? 'danger' : 'text'}
        />
      )}
      {note ? <Notice tone="warning" icon={StickyNote} message={note} /> : null}
    </Stack>
  );
}

export function BookingDetails({ day, id, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const { clubId } = day;
  const query = useApiQuery(
    'GET /clubs/:clubId/bookings/:bookingId',
    { params: { clubId, bookingId: id } },
    { channel: `club:${clubId}` },
  );
  const title = query.data ? describeCalendarEntry(t, query.data).title : t('bookings.title');
  return (
    <SidePanel title={title} onClose={onClose}>
      <QueryView query={query} cardCount={2}>
        {(booking) => (
          <>
            <BookingFacts booking={booking} />
            <DeskPaymentControls clubId={clubId} entry={booking} history={booking.history} />
            {booking.status !== 'cancelled' && <StaffActions day={day} booking={booking} />}
            <BookingHistory history={booking.history} />
            {booking.customerId && (
              <BanButton
                clubId={clubId}
                player={{ id: booking.customerId, displayName: booking.customerName }}
              />
            )}
          </>
        )}
      </QueryView>
    </SidePanel>
  );
}
