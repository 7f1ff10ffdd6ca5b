import type { Payment } from '@padel/core/contract/payments.ts';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api/RequestError';
import { openCheckout } from '../../platform/links';
import { useIsOnline } from '../../state/connection';
import { Button } from '../../ui/Button';
import { PrimaryAction } from '../../ui/PrimaryAction';

type HoldActionsProps = {
  priceTetri: number;
  payment: Payment | null;
  cashBooking: { isPending: boolean; error: RequestError | undefined };
  /** Absent if the slot cannot be booked again. */
  onBookForCash?: () => unknown;
};

/** The footer of a card hold: pay now, or replace the hold with a cash booking. */
export function HoldActions({ priceTetri, payment, cashBooking, onBookForCash }: HoldActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <PrimaryAction
        label={t('payments.payByCard', { priceTetri })}
        error={cashBooking.error}
        onPress={() => payment?.checkoutUrl && openCheckout(payment.checkoutUrl)}
      />
      {onBookForCash && (
        <Button
          variant="plain"
          label={t('bookings.payAtClubInstead')}
          isDisabled={!isOnline}
          isPending={cashBooking.isPending}
          onPress={onBookForCash}
        />
      )}
    </>
  );
}
