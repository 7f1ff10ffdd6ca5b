import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { BalanceBadge, type ListedOrder, OrderStatusBadge } from './OrderBadges';
import { getDisplayedStatus } from './orderStatus';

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
            {status !== 'confirmed' && <OrderStatusBadge status={status} />}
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
