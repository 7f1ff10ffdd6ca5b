import type { Booking } from '@padel/core/contract/bookings.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { ShareButton } from '../../components/ShareButton';
import { SlotSummary } from '../../components/SlotSummary';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { Notice } from '../../ui/feedback/Notice';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { useFormat } from '../../ui/useFormat';
import { HoldCountdown } from '../payments/HoldCountdown';
import { PaymentRow } from '../payments/PaymentRow';
import { BookingActions } from './BookingActions';
import { CancelBookingSection } from './CancelBookingSection';
import { HeldBookingFooter } from './HeldBookingFooter';

function StatusNotice({ booking: { status, cancellationReason } }: { booking: Booking }) {
  const { t } = useTranslation();
  if (status === 'confirmed')
    return <Notice tone="success" icon={CircleCheck} title={t('bookings.confirmed')} />;
  if (!cancellationReason)
    return <Notice tone="neutral" icon={CircleCheck} title={t('bookings.statuses.completed')} />;
  return (
    <Notice
      tone="danger"
      icon={CircleX}
      title={t('bookings.statuses.cancelled')}
      message={t(`bookings.cancellationReasons.${cancellationReason}`)}
    />
  );
}

export function BookingScreen({ bookingId }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const query = useApiQuery('GET /bookings/:bookingId', { params: { bookingId } });
  const booking = query.data;
  if (!booking) return <PlaceholderScreen title={t('bookings.title')} query={query} />;

  const { club, court, startsAt, endsAt, status, payment, holdExpiresAt } = booking;
  const venue = joinDetails(club.name, court.name);
  return (
    <Screen
      scrollKey={status}
      title={t('bookings.title')}
      actions={
        status === 'confirmed' && (
          <ShareButton
            text={t('bookings.shareText', { venue, startsAt, endsAt })}
            path={`/clubs/${club.id}?section=info`}
          />
        )
      }
      footer={status === 'held' && <HeldBookingFooter booking={booking} />}
    >
      {holdExpiresAt ? (
        <HoldCountdown expiresAt={holdExpiresAt} onPoll={query.refetchData} />
      ) : (
        <StatusNotice booking={booking} />
      )}
      <SlotSummary startsAt={startsAt} endsAt={endsAt} venue={venue} />
      <Card gap={8}>
        <DetailRow label={t('common.price')} value={formatPrice(booking.priceTetri)} />
        {payment && (payment.status !== 'pending' || status === 'held') && (
          <PaymentRow payment={payment} />
        )}
        {status === 'confirmed' && booking.dueTetri > 0 && (
          <DetailRow label={t('payments.dueAtClub')} value={formatPrice(booking.dueTetri)} />
        )}
      </Card>
      {status !== 'held' && <BookingActions booking={booking} />}
      {(status === 'held' || status === 'confirmed') && <CancelBookingSection booking={booking} />}
    </Screen>
  );
}
