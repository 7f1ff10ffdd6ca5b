import type { Order } from '@padel/core/contract/orderViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Chip } from '../../../ui/fields/Chip';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Row } from '../../../ui/layout/Layout';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';
import { describeDeskTransfer, type DeskTransfer, DESK_TRANSFER_ROUTES } from './deskTransfers';

/** Players usually split a court's price four or two ways. */
const SHARE_COUNTS = [4, 2];

type OtherAmountSheetProps = {
  order: Order;
  deskTransfer: DeskTransfer;
  methodField: ReactNode;
  onClose: () => void;
};

export function OtherAmountSheet({
  order,
  deskTransfer,
  methodField,
  onClose,
}: OtherAmountSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { direction, method, amountTetri: maxTetri } = deskTransfer;
  const form = useForm(
    DESK_TRANSFER_ROUTES[direction],
    { amountTetri: undefined as number | undefined },
    { onSuccess: onClose },
  );
  const { amountTetri = 0 } = form.values;
  const computeShare = (shareCount: number) =>
    Math.min(maxTetri, Math.ceil(order.totalTetri / shareCount));
  const recordAmount = () =>
    form.submitForm({
      params: { clubId: order.clubId, orderId: order.id },
      body: { amountTetri, method },
    });
  return (
    <FormSheet
      title={t('desk.otherAmount')}
      form={form}
      submitLabel={describeDeskTransfer(t, { ...deskTransfer, amountTetri })}
      disabledReason={amountTetri > 0 ? undefined : t('desk.enterAmount')}
      onSubmit={recordAmount}
      onClose={onClose}
    >
      <MoneyField
        {...form.bindField('amountTetri')}
        label={t('desk.amount')}
        hint={t('desk.maxAmount', { maxTetri })}
      />
      {direction === 'payment' && (
        <Row isWrapping>
          {SHARE_COUNTS.map((shareCount) => (
            <Chip
              key={shareCount}
              label={joinDetails(`1/${shareCount}`, formatPrice(computeShare(shareCount)))}
              onPress={() => form.updateValues({ amountTetri: computeShare(shareCount) })}
            />
          ))}
        </Row>
      )}
      {methodField}
    </FormSheet>
  );
}
