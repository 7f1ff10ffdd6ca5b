// The only module that writes `coach_reservations`.
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isTaughtDuring } from '../coaches/queries.ts';
import { cancelOrderIfExpired } from '../orders/cancelOrder.ts';
import { lockOrders } from '../orders/orderRows.ts';

/**
 * Cancels the locked coach's expired lessons in `span`, which the exclusion constraint would
 * still count, and returns whether the span is then free of all but `movedOrderId`.
 */
export async function reclaimCoachTime(
  transaction: Transaction,
  coachId: string,
  span: TimeSpan,
  movedOrderId: string | null = null,
): Promise<boolean> {
  const orders = await lockOrders(
    transaction,
    sql`${isTaughtDuring(coachId, span)} and status <> 'cancelled'
      and id is distinct from ${movedOrderId}`,
  );
  for (const order of orders) if (!(await cancelOrderIfExpired(transaction, order))) return false;
  return true;
}

/** Follows `reclaimCoachTime` for the same span. */
export async function reserveCoachTime(
  { db }: Transaction,
  coachId: string,
  { id: orderId, startsAt, endsAt }: TimeSpan & { id: string },
): Promise<void> {
  await db.insertInto('coachReservations').values({ orderId, coachId, startsAt, endsAt }).execute();
}

/** Needs no lock on the coach, and so publishes their channel itself. */
export async function releaseCoachTime(
  { db, publishUpdate }: Transaction,
  { id }: { id: string },
): Promise<void> {
  const rows = await db
    .deleteFrom('coachReservations')
    .where('orderId', '=', id)
    .returning('coachId')
    .execute();
  for (const { coachId } of rows) publishUpdate(`coach:${coachId}`);
}
