import type { CreditPackage } from '@padel/core/contract/products.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../api/useEditForm';
import { useForm } from '../../api/useForm';
import type { BoundField } from '../../ui/fields/Field';
import { MoneyField } from '../../ui/fields/MoneyField';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { describeCreditPackage } from '../credit/creditPackageText';
import { DeleteOfferingButton } from './DeleteOfferingButton';

type Values = Record<'amountTetri' | 'bonusTetri', number | undefined>;
type SheetProps = { clubId: string; onClose: () => void };

const EMPTY_VALUES: Values = { amountTetri: undefined, bonusTetri: undefined };

const toBody = ({ amountTetri = 0, bonusTetri = 0 }: Values) => ({ amountTetri, bonusTetri });

function CreditPackageFields({
  form: { values, bindField },
}: {
  form: { values: Values; bindField: (name: keyof Values) => BoundField<number | undefined> };
}) {
  const { t } = useTranslation();
  return (
    <>
      <MoneyField {...bindField('amountTetri')} label={t('products.packages.amount')} />
      <MoneyField
        {...bindField('bonusTetri')}
        label={t('products.packages.bonus')}
        placeholderTetri={0}
        hint={values.amountTetri ? describeCreditPackage(t, toBody(values)).label : undefined}
      />
    </>
  );
}

export function NewCreditPackageSheet({ clubId, onClose }: SheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/credit-packages', EMPTY_VALUES, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('products.packages.add')}
      form={form}
      onSubmit={() => form.submitForm({ params: { clubId }, body: toBody(form.values) })}
      onClose={onClose}
    >
      <CreditPackageFields form={form} />
    </FormSheet>
  );
}

export function EditCreditPackageSheet({
  clubId,
  creditPackage,
  onClose,
}: SheetProps & { creditPackage: CreditPackage }) {
  const { t } = useTranslation();
  const savedValues: Values = creditPackage;
  const form = useEditForm('PATCH /clubs/:clubId/credit-packages/:creditPackageId', savedValues, {
    toBody,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={describeCreditPackage(t, creditPackage).label}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId, creditPackageId: creditPackage.id } })}
      onClose={onClose}
    >
      <CreditPackageFields form={form} />
      <DeleteOfferingButton
        routeKey="DELETE /clubs/:clubId/credit-packages/:creditPackageId"
        clubId={clubId}
        id={creditPackage.id}
        onDeleted={onClose}
      />
    </FormSheet>
  );
}
