import type { Order, Transfer } from '@padel/core/contract/orders.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { OrderLines } from '../../../components/OrderLines';
import { confirmAction } from '../../../state/overlays';
import { Button, IconButton } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { ReversalSheet } from './ReversalSheet';

function FeeWaiverButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const waiver = useApiMutation('PUT /clubs/:clubId/orders/:orderId/fee-waiver');
  const { feeTetri } = computeBalance({ charges: order.charges, entries: [] }, 'club');
  if (feeTetri <= 0) return null;
  const label = t('desk.waiver.action', { feeTetri });

  async function waiveFee() {
    const isConfirmed = await confirmAction({
      title: t('desk.waiver.title'),
      message: t('desk.waiver.message'),
      confirmLabel: label,
    });
    if (isConfirmed)
      await waiver.sendRequest({ params: { clubId: order.clubId, orderId: order.id } });
  }
  return <Button label={label} isPending={waiver.isPending} onPress={waiveFee} />;
}

/** The order's lines, with the corrections that the club can make. */
export function DeskOrderLines({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [reversedTransfer, setReversedTransfer] = useState<Transfer>();
  return (
    <Section title={t('orders.title')}>
      <OrderLines
        order={order}
        renderTransferAction={(transfer) =>
          transfer.isReversible &&
          transfer.receivedBy === 'club' && (
            <IconButton
              icon={Undo2}
              color="textMuted"
              label={t('desk.reversal.action', { amountTetri: transfer.amountTetri })}
              onPress={() => setReversedTransfer(transfer)}
            />
          )
        }
      />
      {order.status === 'held' && <Notice message={t('errors.order_awaits_card_payment')} />}
      <FeeWaiverButton order={order} />
      {reversedTransfer && (
        <ReversalSheet
          order={order}
          transfer={reversedTransfer}
          onClose={() => setReversedTransfer(undefined)}
        />
      )}
    </Section>
  );
}
