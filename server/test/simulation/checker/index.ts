// The checker imports no product code. A check is a query that returns the rows that violate it.
import { CAPACITY_CHECKS } from './capacity.ts';
import { CREATE_PAYMENT_OUTCOMES, PAYMENT_CHECKS } from './payments.ts';
import { RATING_CHECKS } from './ratings.ts';
import { CREATE_STORED_FACTS, WRITE_CHECKS } from './writes.ts';

async function listViolations(client, checks) {
  const violations = [];
  for (const [description, query] of Object.entries(checks)) {
    const { rows } = await client.query(query);
    if (rows.length > 0)
      violations.push(`${description}: ${rows.length} rows, such as ${JSON.stringify(rows[0])}`);
  }
  return violations;
}

/** Checks what must hold in every snapshot, even while requests run. */
export function checkState(client) {
  return listViolations(client, { ...CAPACITY_CHECKS, ...RATING_CHECKS });
}

/** Compares the settled database with the clients' `writes` and the bank's `orders`. */
export async function checkHistory(client, writes, orders) {
  await client.query(
    `create temporary table writes (name, key, value, is_acknowledged, start_index, end_index, ended_at)
     as select * from json_to_recordset($1) as (name text, key text, value text,
       "isAcknowledged" boolean, "startIndex" integer, "endIndex" integer, "endedAt" timestamptz)`,
    [JSON.stringify(writes)],
  );
  await client.query(
    `create temporary table bank_orders (payment_id, captured_tetri, refunded_tetri, refunds)
     as select * from json_to_recordset($1)
       as ("paymentId" uuid, "capturedTetri" integer, "refundedTetri" integer, refunds jsonb)`,
    [JSON.stringify(orders)],
  );
  await client.query(CREATE_STORED_FACTS);
  await client.query('analyze');
  await client.query(CREATE_PAYMENT_OUTCOMES);
  return listViolations(client, { ...WRITE_CHECKS, ...PAYMENT_CHECKS });
}

export async function hasPendingWork(client) {
  const { rowCount } = await client.query(`
    select from bookings where status = 'held'
    union all select from lessons where status in ('held', 'requested')
    union all select from payments where status = 'pending'
    union all select from refunds where completed_at is null
    union all select from match_results where status = 'pending'`);
  return rowCount > 0;
}

/** Returns how much the checks covered. It reads the tables that `checkHistory` creates. */
export async function countFinalState(client) {
  const { rows } = await client.query(`
    select 'captured payments that ended as: ' || coalesce(outcome, 'nothing') as name, count(*)
      from payment_outcomes group by outcome
    union all select 'acknowledged facts', count(*) from writes where is_acknowledged
    union all select 'rating changes by ' || reason, count(*) from rating_history group by reason
    union all select 'results confirmed by the clock', count(*) from match_results
      where status = 'confirmed' and confirmed_by is null
    union all select 'simulated days', extract(day from max(ended_at) - min(ended_at)) from writes`);
  return Object.fromEntries(rows.map(({ name, count }) => [name, Number(count)]));
}
