import type { Order } from '@padel/core/contract/orders.ts';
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

/** Pays what is due by card, and reports an attempt that is pending or has failed. */
export function CardPayment({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { id: orderId, dueTetri, payment } = order;
  const hasVisitedCheckout = useAtomValue(checkoutOrderIdAtom) === orderId;
  const isChecking = useIsCheckingPayment(order);
  const [hasCreatedCheckout, setHasCreatedCheckout] = useState(false);
  const creation = useApiMutation('POST /orders/:orderId/payments', {
    isErrorInline: true,
    onSuccess: (payableOrder) => {
      store.set(checkoutOrderIdAtom, null);
      setHasCreatedCheckout(true);
      void startCheckout(payableOrder);
    },
  });
  const isHeld = order.status === 'held';
  const isOpen = Boolean(payment?.checkoutUrl);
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
        variant={isHeld ? 'primary' : 'subtle'}
        icon={CreditCard}
        label={getLabel()}
        disabledReason={isOpen ? undefined : translateRefusal(order.refusals.card)}
        isPending={creation.isPending}
        error={creation.error}
        onPress={() =>
          isOpen
            ? openOrderCheckout(order)
            : creation.sendRequest({
                params: { orderId },
                body: { method: 'card', expectedAmountTetri: dueTetri },
              })
        }
      />
    </Stack>
  );
}
