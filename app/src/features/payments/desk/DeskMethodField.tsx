import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';

export function DeskMethodField(field: BoundField<DeskPaymentMethod>) {
  const { t } = useTranslation();
  const options = DESK_PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`calendar.methods.${value}`),
  }));
  return <ChipField {...field} label={t('calendar.payment.method')} options={options} />;
}
