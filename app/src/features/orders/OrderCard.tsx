import type { Order } from '@padel/core/contract/orderViews.ts';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { OrderLines } from '../../components/OrderLines';
import { Card, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { CardPayment } from './CardPayment';
import { CreditPayment } from './CreditPayment';
import { isPayableAtClub } from './orderStatus';

function getPaymentHintKey(order: Order) {
  if (!isPayableAtClub(order)) return 'orders.payCoachHint';
  return order.kind === 'lesson' ? 'orders.payClubOrCoachHint' : 'orders.payClubHint';
}

type OrderPaymentProps = { order: Order; note?: string };

/** An order's lines for its customer, with the ways to pay what is due. `note` follows the lines. */
export function OrderPayment({ order, note }: OrderPaymentProps) {
  const { t } = useTranslation();
  const hasCardPayments = useConfig().data?.hasCardPayments;
  const isPayable = order.dueTetri > 0 && order.status !== 'held';
  const paymentHint = t(getPaymentHintKey(order));
  const caption = [isPayable && paymentHint, note].filter(Boolean).join(' ');
  return (
    <Stack>
      <Stack gap={4}>
        <OrderLines order={order} />
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {isPayable && <CreditPayment order={order} />}
      {isPayable && hasCardPayments && <CardPayment order={order} />}
    </Stack>
  );
}

export function OrderCard(props: OrderPaymentProps) {
  return (
    <Card>
      <OrderPayment {...props} />
    </Card>
  );
}
