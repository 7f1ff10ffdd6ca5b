import type { OrderState } from '@padel/core/contract/orderViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { getDisplayedStatus, STATUS_TONES } from './orderStatus';

type ListedOrder = Pick<
  OrderState,
  'status' | 'isNoShow' | 'startsAt' | 'endsAt' | 'priceTetri' | 'dueTetri' | 'overpaidTetri'
>;

export function BalanceBadge({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const { status, isNoShow, priceTetri, dueTetri, overpaidTetri } = order;
  if (overpaidTetri > 0)
    return (
      <Badge tone="warning" label={t('orders.badges.overpaid', { amountTetri: overpaidTetri })} />
    );
  if (dueTetri > 0)
    return status === 'completed' || status === 'cancelled' ? (
      <Badge tone="danger" label={t('orders.badges.unpaid', { amountTetri: dueTetri })} />
    ) : (
      <Badge label={t('orders.badges.due', { amountTetri: dueTetri })} />
    );
  const isPaid = (status === 'confirmed' || status === 'requested') && !isNoShow && priceTetri > 0;
  return isPaid && <Badge tone="success" label={t('orders.badges.paid')} />;
}

type OrderRowProps = {
  order: ListedOrder;
  description: string;
  /** Precedes the badges of the status and the balance. */
  badge?: ReactNode;
  onPress: () => unknown;
  children?: ReactNode;
};

/** A booking or a lesson in a list: its time, its status, and what is unpaid or to be returned. */
export function OrderRow({ order, description, badge, onPress, children }: OrderRowProps) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatPrice } = useFormat();
  const status = getDisplayedStatus(order);
  return (
    <ListCard>
      <ListRow
        label={formatDayAndTimeRange(order)}
        description={joinDetails(description, formatPrice(order.priceTetri))}
        badge={
          <Row gap={4} isWrapping>
            {badge}
            {status !== 'confirmed' && (
              <Badge tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />
            )}
            <BalanceBadge order={order} />
          </Row>
        }
        isStrong
        onPress={onPress}
      />
      {children}
    </ListCard>
  );
}
