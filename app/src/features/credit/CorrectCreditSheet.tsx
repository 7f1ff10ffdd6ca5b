import type { Customer } from '@padel/core/contract/customers.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../api/useEditForm';
import { Notice } from '../../ui/feedback/Notice';
import { MoneyField } from '../../ui/fields/MoneyField';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../../ui/overlays/FormSheet';

type CorrectCreditSheetProps = { clubId: string; customer: Customer; onClose: () => void };

export function CorrectCreditSheet({ clubId, customer, onClose }: CorrectCreditSheetProps) {
  const { t } = useTranslation();
  const form = useEditForm(
    'PUT /clubs/:clubId/customers/:customerId/credit',
    { creditTetri: customer.creditTetri as number | undefined, reason: '' },
    { onSuccess: onClose, toBody: (values) => ({ creditTetri: values.creditTetri }) },
  );
  const { creditTetri = customer.creditTetri, reason } = form.values;
  return (
    <FormSheet
      title={t('credit.correction.title')}
      form={form}
      submitLabel={t('credit.correction.submit', { creditTetri })}
      disabledReason={
        creditTetri === customer.creditTetri ? t('credit.correction.unchanged') : undefined
      }
      onSubmit={() =>
        form.saveChanges({
          params: { clubId, customerId: customer.id },
          body: { creditTetri, reason },
        })
      }
      onClose={onClose}
    >
      <MoneyField {...form.bindField('creditTetri')} label={t('credit.correction.balance')} />
      <TextField {...form.bindField('reason')} label={t('desk.reason')} />
      <Notice message={t('credit.correction.hint')} />
    </FormSheet>
  );
}
