import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateRefusal } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { PrimaryAction } from '../../ui/PrimaryAction';
import {
  checkoutOrderIdAtom,
  openOrderCheckout,
  startCheckout,
  useIsCheckingPayment,
} from '../payments/checkout';
import { getPaymentScope, type PaymentProps } from './shares/paymentScope';

/** Pays what is due by card, and reports an attempt that is pending or has failed. */
export function CardPayment({ order, share }: PaymentProps) {
  const { t } = useTranslation();
  const { id: orderId, payment } = order;
  const { scope, checkout } = getPaymentScope({ order, share });
  const dueTetri = share?.payableTetri ?? order.dueTetri;
  const hasVisitedCheckout = useAtomValue(checkoutOrderIdAtom) === checkout.id;
  const isChecking = useIsCheckingPayment(checkout);
  const [hasCreatedCheckout, setHasCreatedCheckout] = useState(false);
  const creation = useApiMutation('POST /orders/:orderId/payments', {
    isErrorInline: true,
    onSuccess: (payableOrder) => {
      store.set(checkoutOrderIdAtom, null);
      setHasCreatedCheckout(true);
      void startCheckout({ ...checkout, payment: payableOrder.payment });
    },
  });
  const isHeld = order.status === 'held';
  const isOpen = Boolean(payment?.checkoutUrl) && payment?.amountTetri === dueTetri;
  const isDeclined = payment?.status === 'failed' && (isHeld || hasVisitedCheckout);

  function getLabel(): string {
    if (isDeclined) return t('payments.tryAgain');
    if (isOpen && hasCreatedCheckout) return t('payments.openCheckout');
    return t('payments.payByCard', { priceTetri: dueTetri });
  }
  if (isChecking) {
    return (
      <Stack gap={8}>
        <Notice title={t('payments.checking')} message={t('payments.checkingHint')} />
        <Button
          variant="plain"
          label={t('payments.notPaid')}
          onPress={() => store.set(checkoutOrderIdAtom, null)}
        />
      </Stack>
    );
  }
  return (
    <Stack gap={8}>
      {isDeclined && !creation.error && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('payments.declined')}
          message={t('payments.declinedHint')}
        />
      )}
      <PrimaryAction
        variant={isHeld || share?.isBooker === false ? 'primary' : 'subtle'}
        icon={CreditCard}
        label={getLabel()}
        disabledReason={isOpen ? undefined : translateRefusal(order.refusals.card)}
        isPending={creation.isPending}
        error={creation.error}
        onPress={() =>
          isOpen
            ? openOrderCheckout(checkout)
            : creation.sendRequest({
                params: { orderId },
                body: { method: 'card', scope, expectedAmountTetri: dueTetri },
              })
        }
      />
    </Stack>
  );
}
