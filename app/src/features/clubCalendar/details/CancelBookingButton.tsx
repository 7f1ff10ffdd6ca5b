import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { Button } from '../../../ui/Button';

type CancelBookingButtonProps = {
  clubId: string;
  booking: BookingEntry;
  scope: 'single' | 'following';
};

export function CancelBookingButton({ clubId, booking, scope }: CancelBookingButtonProps) {
  const { t } = useTranslation();
  const cancellation = useApiMutation('POST /clubs/:clubId/bookings/:bookingId/cancellation');
  const label = t(scope === 'single' ? 'bookings.cancel' : 'calendar.series.cancel');

  async function cancelBooking() {
    const { payment, deskPaidTetri } = booking;
    const consequences = [
      booking.tournamentId && t('calendar.cancellation.withTournament'),
      t(
        booking.customerId
          ? 'calendar.cancellation.notifiesPlayer'
          : 'calendar.cancellation.tellCustomer',
      ),
      payment?.status === 'paid' &&
        t('calendar.cancellation.cardRefund', { amountTetri: payment.amountTetri }),
      deskPaidTetri > 0 && t('calendar.payment.overpaid', { overpaidTetri: deskPaidTetri }),
    ];
    const isConfirmed = await confirmAction({
      title: t(scope === 'single' ? 'bookings.cancelTitle' : 'calendar.series.cancelTitle'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: label,
      dismissLabel: t('bookings.keep'),
      isDestructive: true,
    });
    if (isConfirmed)
      await cancellation.sendRequest({
        params: { clubId, bookingId: booking.id },
        body: { scope },
      });
  }
  return (
    <Button
      variant="secondaryDestructive"
      label={label}
      isPending={cancellation.isPending}
      onPress={cancelBooking}
    />
  );
}
