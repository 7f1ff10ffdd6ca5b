import type { Order, Transfer } from '@padel/core/contract/orderViews.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { sumWriteOffs } from '@padel/core/domain/billing/writeOffs.ts';
import { canEditProducts } from '@padel/core/domain/orders.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { MutationButton } from '../../../components/MutationButton';
import { OrderLines } from '../../../components/OrderLines';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { Heading } from '../../../ui/Text';
import { DeskPayers } from './DeskPayers';
import { AddProductAction, ProductStepper } from './OrderProducts';
import { PaymentProgress } from './PaymentProgress';
import { ReversalButton } from './ReversalSheet';
import { TransferReversalSheet } from './TransferReversalSheet';
import type { PayerSelection } from './usePayerSelection';

function FeeWaiverButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { feeTetri } = computeBalance({ charges: order.charges, entries: [] }, 'club');
  if (feeTetri <= 0) return null;
  return (
    <MutationButton
      label={t('desk.waiver.action', { feeTetri })}
      routeKey="PUT /clubs/:clubId/orders/:orderId/fee-waiver"
      input={{ params: { clubId: order.clubId, orderId: order.id } }}
      confirmation={{ title: t('desk.waiver.title'), message: t('desk.waiver.message') }}
    />
  );
}

function WriteOffReversalButton({ order: { id: orderId, clubId } }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      label={t('debts.reverseWriteOff')}
      routeKey="DELETE /clubs/:clubId/orders/:orderId/write-off"
      input={{ params: { clubId, orderId } }}
    />
  );
}

/** The order's lines, with the corrections that the club can make. */
export function DeskOrderLines({
  order,
  selection,
}: {
  order: Order;
  selection: PayerSelection | undefined;
}) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(order.clubId);
  const [reversedTransfer, setReversedTransfer] = useState<Transfer>();
  const { status, payment, dueTetri } = order;
  const isCheckoutOpen =
    status === 'held' || (payment?.status === 'pending' && payment.amountTetri === dueTetri);
  const hasEditableProducts = canEditProducts(order);
  const title = t('orders.paymentsTitle');
  return (
    <Section
      title={t('orders.chargesTitle')}
      action={hasEditableProducts && <AddProductAction order={order} />}
    >
      <OrderLines
        order={order}
        renderProductControl={
          hasEditableProducts ? (line) => <ProductStepper order={order} line={line} /> : undefined
        }
        payers={selection && <DeskPayers order={order} selection={selection} />}
        transferHeading={
          selection ? <Heading>{title}</Heading> : <PaymentProgress order={order} title={title} />
        }
        renderTransferAction={(transfer) =>
          transfer.isReversible &&
          transfer.receivedBy === 'club' && (
            <ReversalButton
              amountTetri={transfer.amountTetri}
              onPress={() => setReversedTransfer(transfer)}
            />
          )
        }
      />
      {isCheckoutOpen && <Notice message={t('errors.order_awaits_card_payment')} />}
      {hasPermission('waiveCharges') && <FeeWaiverButton order={order} />}
      {hasPermission('waiveCharges') && sumWriteOffs(order, 'club') > 0 && (
        <WriteOffReversalButton order={order} />
      )}
      {reversedTransfer && (
        <TransferReversalSheet
          order={order}
          transfer={reversedTransfer}
          onClose={() => setReversedTransfer(undefined)}
        />
      )}
    </Section>
  );
}
