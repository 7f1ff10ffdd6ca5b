import type { Order } from '@padel/core/contract/orders.ts';
import { computeBalance, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { OrderLines } from '../../../components/OrderLines';
import { Card } from '../../../ui/layout/Layout';
import { MutationButton } from './MutationButton';

/** An order's lines for its coach, who can undo their cash payment and waive their fee. */
export function TaughtOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { feeTetri } = computeBalance({ charges: order.charges, entries: [] }, 'coach');
  const reversibleTetri = sumAmounts(
    order.transfers.filter(
      ({ kind, receivedBy, isReversible }) =>
        kind === 'payment' && receivedBy === 'coach' && isReversible,
    ),
  );
  return (
    <Card>
      <OrderLines order={order} />
      {feeTetri > 0 && (
        <MutationButton
          variant="subtle"
          label={t('coachConsole.money.waive', { amountTetri: feeTetri })}
          routeKey="PUT /me/coach/orders/:orderId/fee-waiver"
          input={{ params: { orderId: order.id } }}
          confirmation={{
            title: t('coachConsole.money.waiveTitle'),
            message: t('coachConsole.money.waiveOutcome'),
          }}
        />
      )}
      {reversibleTetri > 0 && (
        <MutationButton
          icon={Undo2}
          label={t('coachConsole.money.undoCash')}
          routeKey="PUT /me/coach/orders/:orderId/cash-payment"
          input={{ params: { orderId: order.id }, body: { isPaidInCash: false } }}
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
