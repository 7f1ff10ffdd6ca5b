import type { Booking } from '@padel/core/contract/bookings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useIsOnline } from '../../state/connection';
import { confirmAction } from '../../state/overlays';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useBookingMatch } from '../matches/useCurrentMatches';

export function CancelBookingSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useNow(1000);
  const match = useBookingMatch(booking.id);
  const cancellation = useApiMutation('POST /bookings/:bookingId/cancellation', {
    isErrorInline: true,
  });
  if (nowMs >= Date.parse(booking.startsAt)) return null;
  if (booking.tournamentId) return <Notice message={t('errors.booking_in_tournament')} />;

  const deadline = booking.freeCancellationUntil;
  const isFree = nowMs <= Date.parse(deadline);
  const paidTetri = booking.payment?.status === 'paid' ? booking.payment.amountTetri : 0;

  function describeOutcome(): string {
    if (paidTetri > 0)
      return t(isFree ? 'bookings.outcomes.refunded' : 'bookings.outcomes.kept', { paidTetri });
    return t(isFree ? 'bookings.outcomes.free' : 'bookings.outcomes.late');
  }

  async function cancelBooking() {
    const isConfirmed = await confirmAction({
      title: t('bookings.cancelTitle'),
      message: match
        ? `${describeOutcome()} ${t('matches.cancelledWithBooking')}`
        : describeOutcome(),
      confirmLabel: t('bookings.cancel'),
      dismissLabel: t('bookings.keep'),
      isDestructive: true,
    });
    if (isConfirmed)
      await cancellation.send({
        params: { bookingId: booking.id },
        body: { isRefundExpected: isFree && paidTetri > 0 },
      });
  }
  return (
    <Stack gap={8}>
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="secondaryDestructive"
        label={t('bookings.cancel')}
        isDisabled={!isOnline}
        isPending={cancellation.isPending}
        onPress={cancelBooking}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {isFree
          ? t('bookings.freeCancellationUntil', { deadline })
          : t('bookings.freeCancellationEnded')}
      </Text>
    </Stack>
  );
}
