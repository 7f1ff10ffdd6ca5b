import type { SeriesScope } from '@padel/core/contract/series.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { lockOrders } from '../orders/orderRows.ts';

/** Each selects the `id` and `series_id` of the orders of one kind. */
const SERIES_SOURCES = {
  lesson: sql`lessons`,
  class: sql`classes`,
  enrollment: sql`(select enrollments.id, series_id from enrollments join classes on classes.id = class_id)`,
};

export type ScopedOrder = Readonly<{
  kind: keyof typeof SERIES_SOURCES;
  id: string;
  coachId: string;
  scope?: SeriesScope;
}>;

function isInScope({ kind, id, scope }: ScopedOrder): Expression<SqlBool> {
  if (scope !== 'following') return sql`id = ${id}`;
  const source = sql`${SERIES_SOURCES[kind]} as weeks`;
  return sql`id = any(${id}::uuid || array(
      select id from ${source} where series_id = (select series_id from ${source} where id = ${id})))
    and exists (select from orders as addressed where addressed.id = ${id}
      and addressed.customer_id = orders.customer_id and addressed.starts_at <= orders.starts_at)`;
}

/**
 * Locks the coach's submitted `order`. `weeks` is that order alone or, for the scope `following`, the
 * same customer's weeks from it on that have neither started nor been cancelled.
 */
export async function lockCoachWeeks(
  transaction: Transaction,
  target: ScopedOrder,
): Promise<{ order: OrderRow; weeks: OrderRow[] }> {
  const { kind, id, coachId, scope } = target;
  const orders = await lockOrders(
    transaction,
    sql`${isInScope(target)} and kind = ${kind} and coach_id = ${coachId} and submitted_at is not null`,
  );
  const order = orders.find((week) => week.id === id);
  if (!order) throw createNotFoundError(`${kind}Id`);
  const isOpen = ({ status, startsAt }: OrderRow) =>
    status !== 'cancelled' && startsAt > transaction.now;
  return { order, weeks: scope === 'following' ? orders.filter(isOpen) : orders };
}
