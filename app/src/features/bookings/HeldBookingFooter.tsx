import type { Booking } from '@padel/core/contract/bookings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { openCheckout } from '../../platform/links';
import { useIsOnline } from '../../state/connection';
import { Button } from '../../ui/Button';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { parseDuration } from '../courts/courtSearch';

export function HeldBookingFooter({
  booking: { court, startsAt, durationMinutes, priceTetri, payment },
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const cashBooking = useApiMutation('POST /bookings', {
    isErrorInline: true,
    onSuccess: ({ id }) => navigation.replace('Booking', { bookingId: id }),
  });
  const bookForCash = () =>
    cashBooking.send({
      body: {
        courtId: court.id,
        startsAt,
        durationMinutes: parseDuration(String(durationMinutes)),
        paymentMethod: 'cash',
        expectedPriceTetri: priceTetri,
      },
    });
  return (
    <>
      <PrimaryAction
        label={t('payments.payByCard', { priceTetri })}
        error={cashBooking.error}
        onPress={() => payment?.checkoutUrl && openCheckout(payment.checkoutUrl)}
      />
      <Button
        variant="plain"
        label={t('bookings.payAtClubInstead')}
        isDisabled={!isOnline}
        isPending={cashBooking.isPending}
        onPress={bookForCash}
      />
    </>
  );
}
