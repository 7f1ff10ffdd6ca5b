import type { CancellationOutcome } from '@padel/core/contract/orderViews.ts';
import { isSaleKind } from '@padel/core/domain/orders.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { selectOrders } from './orderRows.ts';
import { STUDENT } from './orderState.ts';

/** Records the cancellation of `order` as an effect. It names the club to the customer, and the customer to others. */
export async function recordCancellationEffect(
  { db, recordEffect }: Transaction,
  order: OrderRow,
  { feeTetri, dueTetri, returns }: CancellationOutcome,
  actorId: string,
): Promise<void> {
  const club = await getClub(db, order.clubId);
  const { customer } = await selectOrders(db)
    .clearSelect()
    .select(STUDENT.as('customer'))
    .where('orders.id', '=', order.id)
    .executeTakeFirstOrThrow();
  recordEffect({
    type: isSaleKind(order.kind) ? 'saleCancelled' : `${order.kind}OrderCancelled`,
    params: {
      name: actorId === order.userId ? club.name : customer.displayName,
      ...formatTimeSpan(order, club.timeZone),
    },
    outcome: {
      feeTetri,
      dueTetri,
      returns: returns.map(({ method, receivedBy, amountTetri }) => ({
        method,
        receivedBy,
        amountTetri,
      })),
    },
  });
}
