import type { Order } from '@padel/core/contract/orderViews.ts';
import { computeBalance, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { sumWriteOffs } from '@padel/core/domain/billing/writeOffs.ts';
import { isOrderClosed } from '@padel/core/domain/orders.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../../components/MutationButton';
import { OrderLines } from '../../../components/OrderLines';
import { Card } from '../../../ui/layout/Layout';

/** An order's lines for its coach, who can undo their cash payment, waive their fee and write off their part. */
export function TaughtOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { feeTetri } = computeBalance({ charges: order.charges, entries: [] }, 'coach');
  const reversibleTetri = sumAmounts(
    order.transfers.filter(
      ({ kind, receivedBy, isReversible }) =>
        kind === 'payment' && receivedBy === 'coach' && isReversible,
    ),
  );
  // `creditPayableTetri` is the club's part of the amount due.
  const hasCoachDebt = isOrderClosed(order) && order.dueTetri > order.creditPayableTetri;
  const params = { orderId: order.id };
  return (
    <Card>
      <OrderLines order={order} />
      {feeTetri > 0 && (
        <MutationButton
          variant="subtle"
          label={t('coachConsole.money.waive', { amountTetri: feeTetri })}
          routeKey="PUT /me/coach/orders/:orderId/fee-waiver"
          input={{ params }}
          confirmation={{
            title: t('coachConsole.money.waiveTitle'),
            message: t('coachConsole.money.waiveOutcome'),
          }}
        />
      )}
      {hasCoachDebt && (
        <MutationButton
          label={t('debts.writeOffCoachPart')}
          routeKey="PUT /me/coach/orders/:orderId/write-off"
          input={{ params }}
          confirmation={{
            title: t('debts.writeOffCoachPart'),
            message: t('debts.coachWriteOffHint'),
          }}
        />
      )}
      {sumWriteOffs(order, 'coach') > 0 && (
        <MutationButton
          label={t('debts.reverseWriteOff')}
          routeKey="DELETE /me/coach/orders/:orderId/write-off"
          input={{ params }}
        />
      )}
      {reversibleTetri > 0 && (
        <MutationButton
          icon={Undo2}
          label={t('coachConsole.money.undoCash')}
          routeKey="PUT /me/coach/orders/:orderId/cash-payment"
          input={{ params, body: { isPaidInCash: false } }}
          confirmation={{
            title: t('coachConsole.money.undoCashTitle'),
            message: t('coachConsole.money.undoCashOutcome', { amountTetri: reversibleTetri }),
            isDestructive: true,
          }}
        />
      )}
    </Card>
  );
}
