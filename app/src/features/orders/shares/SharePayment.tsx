import { useConfig } from '../../../api/account';
import { CardPayment } from '../CardPayment';
import { CreditPayment } from '../CreditPayment';
import type { PaymentProps } from './paymentScope';

/** The ways to pay a payable share in the app. */
export function SharePayment(props: Required<PaymentProps>) {
  const hasCardPayments = useConfig().data?.hasCardPayments;
  return (
    <>
      <CreditPayment {...props} />
      {hasCardPayments && <CardPayment {...props} />}
    </>
  );
}
