import type { Booking } from '@padel/core/contract/bookings.ts';
import { useApiMutation } from '../../api/useApiMutation';
import { parseDuration } from '../../components/courtSearch';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { HoldActions } from '../payments/HoldActions';

export function HeldBookingFooter({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const cashBooking = useApiMutation('POST /bookings', {
    isErrorInline: true,
    onSuccess: ({ id }) => navigation.replace('Booking', { bookingId: id }),
  });
  const bookForCash = () =>
    cashBooking.sendRequest({
      body: {
        courtId: booking.court.id,
        startsAt: booking.startsAt,
        durationMinutes: parseDuration(String(booking.durationMinutes)),
        paymentMethod: 'cash',
        expectedPriceTetri: booking.priceTetri,
      },
    });
  return <HoldActions {...booking} cashBooking={cashBooking} onBookForCash={bookForCash} />;
}
