// The list sorts and counts by figures that are stored on each record. They change with its orders,
// which a trigger reports in `customer_refreshes`, and with the clock, which a refresh schedules there.
import { ABSENCE_DAYS } from '@padel/core/domain/customers.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { countMatchingRows, isAnyOf, type Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { IS_SALE } from '../ledger/readLedger.ts';

const REFRESHES_PER_TRANSACTION = 1000;

/** Computes the figures of the outer query's row of `customers`, and when the clock next changes them. */
export function selectFigures(now: Operand<Date>) {
  const hasStarted = sql`status = 'confirmed' and starts_at <= ${now} and not ${IS_SALE}`;
  return sql`(select count(*) as order_count,
      ${countMatchingRows(hasStarted, sql`not is_no_show`)} as visit_count,
      ${countMatchingRows(hasStarted, sql`is_no_show`)} as no_show_count,
      max(starts_at) filter (where ${hasStarted} and not is_no_show) as last_visit_at,
      ${countMatchingRows(sql`due_tetri <> 0 or status <> 'cancelled' and ends_at > ${now}`)} > 0 as has_open_order,
      min(case when starts_at > ${now} then starts_at else ends_at end)
        filter (where status <> 'cancelled' and ends_at > ${now}) as expires_at
    from orders where customer_id = customers.id)`;
}

/** Applies to `customers` and to `customer_counts`. */
export function isAbsent(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`last_visit_at <= ${now}::timestamptz - ${sql.lit(`${ABSENCE_DAYS} days`)}::interval`;
}

/**
 * Returns the record of each due refresh that it could lock or that a merge has deleted. It waits only
 * for another refresh of `ownerId`: a record that a write has locked keeps its refresh for the next read.
 */
async function lockDueCustomers({ db, now }: Transaction, ownerId: string): Promise<string[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`figures:${ownerId}`}, 0))`.execute(db);
  const customer = sql`select id from customers where id = customer_id`;
  const { rows } = await sql<{ customerId: string }>`
    select customer_id from customer_refreshes where owner_id = ${ownerId} and due_at <= ${now}
      and (${customer} for no key update skip locked) is not distinct from (${customer})
    limit ${REFRESHES_PER_TRANSACTION}`.execute(db);
  return rows.map(({ customerId }) => customerId);
}

async function storeFigures(
  { db, now }: Transaction,
  ownerId: string,
  customerIds: readonly string[],
): Promise<void> {
  // One snapshot serves the deletion and the figures, so an uncommitted order keeps its refresh.
  const columns = [
    'order_count',
    'visit_count',
    'no_show_count',
    'last_visit_at',
    'has_open_order',
  ];
  const listColumns = (prefix: string) => sql.raw(columns.map((column) => prefix + column).join());
  await sql`with deletion as (
      delete from customer_refreshes where owner_id = ${ownerId} and customer_id in (select unnest(${customerIds}::uuid[]))
    ), figures as (
      select id, figures.* from customers, lateral ${selectFigures(now)} as figures
      where ${isAnyOf('id', customerIds)}
    ), scheduling as (
      insert into customer_refreshes select ${ownerId}, id, expires_at from figures where expires_at is not null)
    update customers set (${listColumns('')}) = (${listColumns('figures.')}) from figures
    where customers.id = figures.id
      and (${listColumns('customers.')}) is distinct from (${listColumns('figures.')})`.execute(db);
}

/** Merges equal rows, and those of all absent customers, so that their number does not grow with history. */
async function compactCounts({ db, now }: Transaction, ownerId: string): Promise<void> {
  await sql`with counts as (delete from customer_counts where owner_id = ${ownerId} returning *)
    insert into customer_counts
    select owner_id, case when ${isAbsent(now)} then 'epoch' else last_visit_at end, sum(customer_count)
    from counts group by 1, 2 having sum(customer_count) <> 0`.execute(db);
}

const selectDueRefresh = prepareQuery(
  (db, bindParameter: ParameterBinder<{ ownerId: string; now: Date }>) =>
    db
      .selectFrom('customerRefreshes')
      .select('dueAt')
      .where('ownerId', '=', bindParameter('ownerId'))
      .where('dueAt', '<=', bindParameter('now'))
      .orderBy('dueAt')
      .limit(sql.lit(1)),
);

/** Precedes every read of the stored figures of `ownerId`. It writes nothing unless one is outdated. */
export async function refreshCustomerFigures(context: Context, ownerId: string): Promise<void> {
  const { rows } = await selectDueRefresh(context.db, { ownerId, now: context.clock.getTime() });
  if (rows.length === 0) return;
  const refreshCount = await runTransaction(context, async (transaction) => {
    const customerIds = await lockDueCustomers(transaction, ownerId);
    await storeFigures(transaction, ownerId, customerIds);
    await compactCounts(transaction, ownerId);
    return customerIds.length;
  });
  if (refreshCount === REFRESHES_PER_TRANSACTION) await refreshCustomerFigures(context, ownerId);
}

/** Leaves a read at most a minute's changes to apply. */
export async function refreshAllCustomerFigures(context: Context, now: Date): Promise<void> {
  const owners = await context.db
    .selectFrom('customerRefreshes')
    .select('ownerId as id')
    .distinct()
    .where('dueAt', '<=', now)
    .execute();
  await processRows(context, owners, ({ id }) => refreshCustomerFigures(context, id));
}
