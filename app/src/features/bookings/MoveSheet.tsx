import type { Booking } from '@padel/core/contract/bookings.ts';
import { isSameJson } from '@padel/core/domain/edits.ts';
import type { BookingDurationMinutes } from '@padel/core/enums.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { usePreviewedMutation } from '../../api/usePreviewedMutation';
import { EffectList } from '../../ui/feedback/EffectList';
import { Notice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export type MoveTarget = {
  court: Booking['court'];
  startsAt: string;
  durationMinutes: BookingDurationMinutes;
  priceTetri: number;
};

export function CurrentSlotText({
  booking: { startsAt, endsAt, court, priceTetri },
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  return (
    <Text color="textMuted">
      {t('bookingMoves.current', { startsAt, endsAt, priceTetri, courtName: court.name })}
    </Text>
  );
}

type MoveSheetProps = {
  booking: Booking;
  target: MoveTarget;
  onMoved: () => void;
  onClose: () => void;
};

function describeSlot({ court, startsAt, durationMinutes }: Booking) {
  return { courtId: court.id, startsAt, durationMinutes };
}

/** Lists what the move does to the price, the deadline and the match, and then makes it. */
export function MoveSheet({ booking, target, onMoved, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDuration } = useFormat();
  const { court, startsAt, durationMinutes, priceTetri } = target;
  const slot = { courtId: court.id, startsAt, durationMinutes };
  const expected = describeSlot(booking);
  const input = {
    params: { bookingId: booking.id },
    body: { ...slot, expected, expectedPriceTetri: priceTetri },
  };
  const move = usePreviewedMutation('PATCH /bookings/:bookingId', input, { onSuccess: onMoved });
  return (
    <FormSheet
      title={t('bookingMoves.confirmTitle')}
      form={move}
      submitLabel={t('bookingMoves.confirm', { priceTetri })}
      disabledReason={isSameJson(slot, expected) ? t('bookingMoves.sameSlot') : undefined}
      onSubmit={move.sendRequest}
      onClose={onClose}
    >
      <Stack gap={4}>
        <Text variant="title">{formatDayAndTime(startsAt)}</Text>
        <Text>
          {joinDetails(court.name, t(getRoofKey(court)), formatDuration(durationMinutes))}
        </Text>
        <CurrentSlotText booking={booking} />
      </Stack>
      <EffectList effects={move.effects} />
      {booking.remainingMoveCount === 1 && (
        <Notice tone="warning" message={t('bookingMoves.lastMove')} />
      )}
    </FormSheet>
  );
}
