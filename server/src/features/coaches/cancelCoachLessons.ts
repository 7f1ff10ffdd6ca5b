import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { hasTrait, lockOrders } from '../orders/orderRows.ts';

/** Matches the orders of the coach's lessons, classes and their enrollments that have not started and are not cancelled. */
export function isFutureLesson(coachId: Operand<string>, now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`(orders.coach_id = ${coachId} and starts_at > ${now} and orders.status <> 'cancelled')`;
}

/** Cancels and refunds the future lessons and classes of a locked coach: all of them, or those at `clubId`. */
export async function cancelCoachLessons(
  transaction: Transaction,
  { coachId, clubId }: { coachId: string; clubId?: string },
  actorId: string,
): Promise<void> {
  const orders = await lockOrders(
    transaction,
    sql`${isFutureLesson(coachId, transaction.now)} and ${hasTrait('occupiesCoach')}
      and club_id = coalesce(${clubId ?? null}, club_id)`,
  );
  for (const order of orders)
    await cancelOrder(transaction, order, { reason: 'coach_unavailable', actorId });
}
