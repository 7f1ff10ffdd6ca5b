import type { OrderState } from '@padel/core/contract/orderViews.ts';
import { isOrderClosed } from '@padel/core/domain/orders.ts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { STATUS_TONES } from './orderStatus';

export type ListedOrder = Pick<
  OrderState,
  'status' | 'isNoShow' | 'startsAt' | 'endsAt' | 'priceTetri' | 'dueTetri' | 'overpaidTetri'
>;

export function OrderStatusBadge({ status }: { status: keyof typeof STATUS_TONES }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />;
}

export function BalanceBadge({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const { status, isNoShow, priceTetri, dueTetri, overpaidTetri } = order;
  if (overpaidTetri > 0)
    return (
      <Badge tone="warning" label={t('orders.badges.overpaid', { amountTetri: overpaidTetri })} />
    );
  if (dueTetri > 0)
    return isOrderClosed(order) ? (
      <Badge tone="danger" label={t('orders.badges.unpaid', { amountTetri: dueTetri })} />
    ) : (
      <Badge label={t('orders.badges.due', { amountTetri: dueTetri })} />
    );
  const isPaid = (status === 'confirmed' || status === 'requested') && !isNoShow && priceTetri > 0;
  return isPaid && <Badge tone="success" label={t('orders.badges.paid')} />;
}
