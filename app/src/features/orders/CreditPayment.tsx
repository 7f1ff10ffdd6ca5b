import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useIsCheckingPayment } from '../payments/checkout';
import { getPaymentScope, type PaymentProps } from './shares/paymentScope';

/** Pays as much of the amount due as the player's credit covers. Renders nothing without any. */
export function CreditPayment({ order, share }: PaymentProps) {
  const { t } = useTranslation();
  const { scope, checkout } = getPaymentScope({ order, share });
  const isCheckingCard = useIsCheckingPayment(checkout);
  const payment = useApiMutation('POST /orders/:orderId/payments');
  const amountTetri = Math.min(
    share?.payableTetri ?? order.creditPayableTetri,
    order.ownCreditTetri,
  );
  if (amountTetri === 0 || isCheckingCard) return null;
  return (
    <PrimaryAction
      variant="subtle"
      icon={Coins}
      label={t('credit.pay', { amountTetri })}
      isPending={payment.isPending}
      onPress={() =>
        payment.sendRequest({
          params: { orderId: order.id },
          body: { method: 'credit', scope, expectedAmountTetri: amountTetri },
        })
      }
    />
  );
}
