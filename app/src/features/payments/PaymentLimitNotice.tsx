import type { PaymentRefusals } from '@padel/core/contract/refusals.ts';
import type { BookingPaymentMethod, PaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { LimitNotice } from '../../components/LimitNotice';
import { Button } from '../../ui/Button';

type PaymentChoice = {
  refusals: PaymentRefusals | undefined;
  priceTetri: number | null;
  value: BookingPaymentMethod;
};

/** An order that costs nothing has no checkout, so it counts as unpaid. */
export function getPaymentRefusal({ refusals, priceTetri, value }: PaymentChoice) {
  return priceTetri === null ? undefined : refusals?.[priceTetri === 0 ? 'cash' : value];
}

/** Offers the card if only payment at the club is refused. */
export function PaymentLimitNotice({
  onChange,
  ...choice
}: PaymentChoice & { onChange: (value: PaymentMethod) => void }) {
  const { t } = useTranslation();
  const canPayByCard =
    useConfig().data?.hasCardPayments && !getPaymentRefusal({ ...choice, value: 'card' });
  return (
    <LimitNotice refusal={getPaymentRefusal(choice)}>
      {canPayByCard ? (
        <Button label={t('limits.payByCard')} onPress={() => onChange('card')} />
      ) : null}
    </LimitNotice>
  );
}
