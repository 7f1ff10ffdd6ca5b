import type { Order, Transfer } from '@padel/core/contract/orderViews.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TransferLine } from '../../../components/OrderLines';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectField } from '../../../ui/fields/Select';
import { ReversalSheet } from './ReversalSheet';

/** `method` and `amountTetri` describe the replacement. A null `method` means that there is none. */
type Values = { reason: string; method: DeskPaymentMethod | null; amountTetri: number | undefined };

type TransferReversalSheetProps = { order: Order; transfer: Transfer; onClose: () => void };

/** Reverses a desk payment or return. The payment that was really made is recorded in the same step. */
export function TransferReversalSheet({ order, transfer, onClose }: TransferReversalSheetProps) {
  const { t } = useTranslation();
  const initialValues: Values = { reason: '', method: null, amountTetri: transfer.amountTetri };
  const form = useForm(
    'PUT /clubs/:clubId/orders/:orderId/transfers/:transferId/reversal',
    initialValues,
    { onSuccess: onClose },
  );
  const isPayment = transfer.kind === 'payment';
  const { reason, method, amountTetri = 0 } = form.values;
  const replacement = isPayment && method ? { method, amountTetri } : undefined;
  const params = { clubId: order.clubId, orderId: order.id, transferId: transfer.id };

  /** A common reason also selects the replacement that it implies. */
  function changeReason(newReason: string) {
    const otherMethods = DESK_PAYMENT_METHODS.filter((value) => value !== transfer.method);
    const methodByReason = new Map<string, Values['method'] | undefined>([
      [
        t('desk.reversal.reasons.wrongAmount'),
        method ?? DESK_PAYMENT_METHODS.find((value) => value === transfer.method),
      ],
      [
        t('desk.reversal.reasons.wrongMethod'),
        otherMethods.find((value) => value === method) ?? otherMethods[0],
      ],
      [t('desk.reversal.reasons.wrongOrder'), null],
    ]);
    const impliedMethod = methodByReason.get(newReason);
    form.updateValues({
      reason: newReason,
      method: impliedMethod === undefined ? method : impliedMethod,
    });
  }

  function findDisabledReason() {
    if (!replacement) return undefined;
    if (amountTetri === 0) return t('desk.enterAmount');
    const isUnchanged = method === transfer.method && amountTetri === transfer.amountTetri;
    return isUnchanged ? t('desk.reversal.unchanged') : undefined;
  }
  return (
    <ReversalSheet
      form={form}
      line={<TransferLine order={order} transfer={transfer} />}
      reasonField={{ ...form.bindField('reason'), onChange: changeReason }}
      reasonNames={
        isPayment ? ['wrongAmount', 'wrongMethod', 'wrongOrder'] : ['wrongAmount', 'wrongOrder']
      }
      submitLabel={replacement && t(`desk.reversal.replace.${replacement.method}`, { amountTetri })}
      submitVariant={replacement ? 'primary' : 'destructive'}
      disabledReason={findDisabledReason()}
      onSubmit={() =>
        form.submitForm({ params, body: { reason, ...(replacement && { replacement }) } })
      }
      onClose={onClose}
    >
      {isPayment && (
        <SelectField
          {...form.bindField('method')}
          label={t('desk.reversal.replacement')}
          options={[
            { value: null, label: t('desk.reversal.noReplacement') },
            ...DESK_PAYMENT_METHODS.map((value) => ({
              value,
              label: t(`calendar.methods.${value}`),
            })),
          ]}
        />
      )}
      {replacement && <MoneyField {...form.bindField('amountTetri')} label={t('desk.amount')} />}
    </ReversalSheet>
  );
}
