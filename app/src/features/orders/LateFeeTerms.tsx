import type { BookingPaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

/** For a confirmation screen's footer, so that the fee is in view with the button. */
export function LateFeeTerms({
  priceTetri,
  paymentMethod,
  chargesLateCancellations = false,
}: {
  priceTetri: number;
  paymentMethod: BookingPaymentMethod;
  chargesLateCancellations?: boolean;
}) {
  const { t } = useTranslation();
  if (priceTetri === 0 || !(chargesLateCancellations || paymentMethod !== 'cash')) return null;
  return (
    <Text variant="captionStrong" color="warning" isCentered>
      {t('orders.lateFee', { feeTetri: priceTetri })}
    </Text>
  );
}
