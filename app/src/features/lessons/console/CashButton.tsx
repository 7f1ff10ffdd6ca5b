import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { isOrderConfirmed } from '@padel/core/domain/orders.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../../components/MutationButton';
import type { ButtonProps } from '../../../ui/Button';

type CashOrder = Pick<OrderSummary, 'id' | 'status' | 'dueTetri'> &
  Partial<Pick<OrderSummary, 'pendingReturns'>>;

/** Returns the cash that the coach can take or, if negative, has to return. */
export function getCoachCashTetri({ status, dueTetri, pendingReturns = [] }: CashOrder): number {
  if (dueTetri < 0)
    return -sumAmounts(pendingReturns.filter(({ receivedBy }) => receivedBy === 'coach'));
  return isOrderConfirmed({ status }) ? dueTetri : 0;
}

/** Records the payment or the return of `getCoachCashTetri(order)`, which must not be 0. */
export function CashButton({
  order,
  variant,
}: { order: CashOrder } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const cashTetri = getCoachCashTetri(order);
  const amountTetri = Math.abs(cashTetri);
  return cashTetri > 0 ? (
    <MutationButton
      variant={variant}
      icon={Banknote}
      label={t('coachConsole.money.takeCash', { amountTetri })}
      routeKey="PUT /me/coach/orders/:orderId/cash-payment"
      input={{
        params: { orderId: order.id },
        body: { isPaidInCash: true, expectedAmountTetri: amountTetri },
      }}
    />
  ) : (
    <MutationButton
      variant={variant}
      icon={Banknote}
      label={t('coachConsole.money.returnCash', { amountTetri })}
      routeKey="POST /me/coach/orders/:orderId/cash-returns"
      input={{ params: { orderId: order.id }, body: { amountTetri } }}
      confirmation={{
        title: t('coachConsole.money.returnCashTitle'),
        message: t('coachConsole.money.returnCashOutcome', { amountTetri }),
      }}
    />
  );
}
