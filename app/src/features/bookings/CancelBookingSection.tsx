import type { Booking } from '@padel/core/contract/bookings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { useBookingMatch } from '../matches/useCurrentMatches';
import { CancellationControl } from '../payments/CancellationControl';

export function CancelBookingSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow(1000);
  const { id: bookingId, tournamentId, freeCancellationUntil: deadline } = booking;
  const match = useBookingMatch(bookingId);
  const cancellation = useApiMutation('POST /bookings/:bookingId/cancellation', {
    isErrorInline: true,
  });
  if (nowMs >= Date.parse(booking.startsAt)) return null;
  if (tournamentId) {
    return (
      <Notice message={t('errors.booking_in_tournament')}>
        <Button
          label={t('tournaments.openPage')}
          onPress={() => navigation.navigate('Tournament', { tournamentId })}
        />
      </Notice>
    );
  }
  return (
    <CancellationControl
      texts={{
        action: t('bookings.cancel'),
        question: t('bookings.cancelTitle'),
        dismissal: t('bookings.keep'),
        freeOutcome: t('bookings.outcomes.free'),
        freeTerms: t('bookings.freeCancellationUntil', { deadline }),
      }}
      sideEffect={match && t('matches.cancelledWithBooking')}
      isFree={nowMs <= Date.parse(deadline)}
      payment={booking.payment}
      mutation={cancellation}
      onConfirm={(body) => cancellation.sendRequest({ params: { bookingId }, body })}
    />
  );
}
