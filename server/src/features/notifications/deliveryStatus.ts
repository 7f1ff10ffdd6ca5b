import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { DeliveryStatus } from '../../database/tables/notifications.ts';

/** Returns those of `notificationIds` that have `status`, with their recipient's settings. */
export function listDeliveries(
  db: Database,
  notificationIds: readonly number[],
  status: DeliveryStatus,
) {
  return db
    .selectFrom('notifications')
    .innerJoin('users as recipient', 'recipient.id', 'notifications.userId')
    .leftJoin('users as actor', 'actor.id', 'notifications.actorId')
    .select(['notifications.id', 'userId', 'type', 'params', 'path'])
    .select(['actor.displayName as actorName', 'recipient.language'])
    .select(['recipient.telegramId', 'recipient.mutedCategories'])
    .where(isAnyOf('notifications.id', notificationIds))
    .where((eb) => eb(eb.fn.coalesce('deliveryStatus', eb.val('pending')), '=', status))
    .orderBy('notifications.id')
    .execute();
}

export type Delivery = Awaited<ReturnType<typeof listDeliveries>>[number];

export async function recordDeliveryStatus(
  transaction: Transaction,
  deliveries: readonly Delivery[],
  deliveryStatus: DeliveryStatus,
): Promise<void> {
  if (deliveries.length === 0) return;
  const notificationIds = deliveries.map(({ id }) => id);
  await transaction.db
    .updateTable('notifications')
    .set({ deliveryStatus })
    .where(isAnyOf('id', notificationIds))
    .execute();
  await transaction.emitEvent('deliveryStatusChanged', { notificationIds });
}
