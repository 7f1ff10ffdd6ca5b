import type { Order } from '@padel/core/contract/orderViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { LimitNotice } from '../../components/LimitNotice';
import { useIsOnline } from '../../state/connection';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { checkoutOrderIdAtom, useIsCheckingPayment } from '../payments/checkout';
import { CardPayment } from './CardPayment';
import { CreditPayment } from './CreditPayment';
import { isPayableAtClub } from './orderStatus';

/** Ends a card hold by paying now, or by choosing to pay at the club. */
export function HoldFooter({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isChecking = useIsCheckingPayment(order);
  const confirmation = useApiMutation('POST /orders/:orderId/confirmation', {
    isErrorInline: true,
    onSuccess: () => store.set(checkoutOrderIdAtom, null),
  });
  return (
    <>
      <ErrorNotice error={confirmation.error} />
      {!isChecking && <LimitNotice refusal={order.refusals.cash} />}
      <CardPayment order={order} />
      <CreditPayment order={order} />
      {!isChecking && (
        <Button
          variant="plain"
          label={t(isPayableAtClub(order) ? 'payments.payAtClub' : 'payments.payCoach')}
          isDisabled={!isOnline || order.refusals.cash !== null}
          isPending={confirmation.isPending}
          onPress={() => confirmation.sendRequest({ params: { orderId: order.id } })}
        />
      )}
    </>
  );
}
