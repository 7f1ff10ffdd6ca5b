import type { PaymentMethod } from '@padel/core/enums.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import type { Option } from '../../ui/fields/Chip';
import { Section } from '../../ui/layout/Layout';
import { RadioList } from '../../ui/layout/List';

export function PaymentMethodSection<OtherMethod = never>({
  value,
  onChange,
  isPayableAtClub = true,
  otherOptions = [],
}: {
  value: PaymentMethod | NoInfer<OtherMethod>;
  onChange: (value: PaymentMethod | NoInfer<OtherMethod>) => void;
  otherOptions?: readonly Option<OtherMethod>[];
  isPayableAtClub?: boolean;
}) {
  const { t } = useTranslation();
  const config = useConfig().data;
  const cashLabel = t(isPayableAtClub ? 'payments.methods.cash' : 'payments.payCoach');
  const options: Option<PaymentMethod>[] = [{ value: 'cash', label: cashLabel, icon: Banknote }];
  if (config?.hasCardPayments)
    options.push({ value: 'card', label: t('payments.methods.card'), icon: CreditCard });
  return (
    <Section title={t('payments.title')}>
      <RadioList<PaymentMethod | OtherMethod>
        label={t('payments.title')}
        options={[...options, ...otherOptions]}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
