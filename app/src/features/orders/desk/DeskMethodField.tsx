import type { DeskPayment } from '@padel/core/contract/orders.ts';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui/fields/SegmentedControl';

type DeskMethodFieldProps<Method> = {
  methods: readonly Method[];
  /** The customer's balance, which labels `credit`. */
  creditTetri?: number;
  value: Method;
  onChange: (value: Method) => void;
};

export function DeskMethodField<Method extends DeskPayment['method']>({
  methods,
  creditTetri = 0,
  value,
  onChange,
}: DeskMethodFieldProps<Method>) {
  const { t } = useTranslation();
  const getLabel = (method: DeskPayment['method']) =>
    method === 'credit' ? t('credit.balance', { creditTetri }) : t(`calendar.methods.${method}`);
  return (
    <SegmentedControl
      label={t('desk.method')}
      options={methods.map((method) => ({ value: method, label: getLabel(method) }))}
      value={value}
      onChange={onChange}
      isWrapping
    />
  );
}
