import type { Order, Transfer } from '@padel/core/contract/orders.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TransferLine } from '../../../components/OrderLines';
import { Notice } from '../../../ui/feedback/Notice';
import { Card } from '../../../ui/layout/Layout';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { ReasonField } from './ReasonField';

const COMMON_REASONS = ['wrongAmount', 'wrongMethod', 'wrongOrder'] as const;

type ReversalSheetProps = { order: Order; transfer: Transfer; onClose: () => void };

export function ReversalSheet({ order, transfer, onClose }: ReversalSheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'PUT /clubs/:clubId/orders/:orderId/transfers/:transferId/reversal',
    { reason: '' },
    { onSuccess: onClose },
  );
  const params = { clubId: order.clubId, orderId: order.id, transferId: transfer.id };
  const reverseTransfer = () => form.submitForm({ params, body: form.values });
  return (
    <FormSheet
      title={t('desk.reversal.title')}
      form={form}
      submitLabel={t('desk.reversal.submit')}
      submitVariant="destructive"
      onSubmit={reverseTransfer}
      onClose={onClose}
    >
      <Card>
        <TransferLine transfer={transfer} />
      </Card>
      <ReasonField
        {...form.bindField('reason')}
        commonReasons={COMMON_REASONS.map((name) => t(`desk.reversal.reasons.${name}`))}
      />
      <Notice message={t('desk.reversal.hint')} />
    </FormSheet>
  );
}
