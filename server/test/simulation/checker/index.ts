// The checker imports no product code. A check is a query that returns the rows that violate it.
import { BAN_CHECKS, CREATE_BAN_HISTORY } from './bans.ts';
import { BLOCK_CHECKS, CREATE_BLOCK_HISTORY } from './blocks.ts';
import { CAPACITY_CHECKS } from './capacity.ts';
import { CREATE_CHANGE_HISTORY } from './changes.ts';
import { CREDIT_CHECKS } from './credit.ts';
import { CUSTOMER_CHECKS } from './customers.ts';
import { DEBT_CHECKS } from './debts.ts';
import { CREATE_DISCOUNT_HISTORY } from './discounts.ts';
import { FEE_CHECKS } from './fees.ts';
import { CREATE_GRID_HISTORY, GRID_CHECKS } from './grids.ts';
import { CREATE_HISTORY_FUNCTIONS } from './history.ts';
import { LEDGER_HISTORY_CHECKS, LEDGER_STATE_CHECKS } from './ledger.ts';
import { CREATE_LEDGER_VIEWS } from './ledgerViews.ts';
import { CREATE_NOTIFICATION_HISTORY, NOTIFICATION_CHECKS } from './notifications.ts';
import {
  PAYMENT_HISTORY_CHECKS,
  PAYMENT_STATE_CHECKS,
  SELECT_AUTOMATIC_RETURNS,
} from './payments.ts';
import { RATING_CHECKS } from './ratings.ts';
import { CREATE_REMOVAL_HISTORY } from './removals.ts';
import { MOVE_CHECKS, SHARE_STATE_CHECKS } from './shares.ts';
import { SHIFT_CHECKS } from './shifts.ts';
import { TEAM_HISTORY_CHECKS, TEAM_STATE_CHECKS } from './teams.ts';
import { WRITE_CHECKS } from './writes.ts';

/** The columns, views and history triggers that the checks need in the run's database. */
export const CREATE_CHECKER_SCHEMA = [
  CREATE_LEDGER_VIEWS,
  CREATE_HISTORY_FUNCTIONS,
  CREATE_BAN_HISTORY,
  CREATE_BLOCK_HISTORY,
  CREATE_CHANGE_HISTORY,
  CREATE_NOTIFICATION_HISTORY,
  CREATE_DISCOUNT_HISTORY,
  CREATE_REMOVAL_HISTORY,
  CREATE_GRID_HISTORY,
].join(';');

/** These hold in every snapshot, even while requests run. */
export const STATE_CHECKS = {
  ...CAPACITY_CHECKS,
  ...BLOCK_CHECKS,
  ...TEAM_STATE_CHECKS,
  ...RATING_CHECKS,
  ...CUSTOMER_CHECKS,
  ...LEDGER_STATE_CHECKS,
  ...CREDIT_CHECKS,
  ...SHIFT_CHECKS,
  ...PAYMENT_STATE_CHECKS,
  ...SHARE_STATE_CHECKS,
};

/** These need a database without pending work, and the tables of `storeObservations`. */
export const ALL_CHECKS = {
  ...STATE_CHECKS,
  ...WRITE_CHECKS,
  ...GRID_CHECKS,
  ...TEAM_HISTORY_CHECKS,
  ...LEDGER_HISTORY_CHECKS,
  ...FEE_CHECKS,
  ...DEBT_CHECKS,
  ...BAN_CHECKS,
  ...NOTIFICATION_CHECKS,
  ...MOVE_CHECKS,
  ...PAYMENT_HISTORY_CHECKS,
};

export async function listViolations(client, checks) {
  const violations = [];
  for (const [description, query] of Object.entries(checks)) {
    const { rows } = await client.query(query);
    if (rows.length > 0)
      violations.push(`${description}: ${rows.length} rows, such as ${JSON.stringify(rows[0])}`);
  }
  return violations;
}

const defineResponseTable = (name) => `${name} (body) as select * from jsonb_array_elements($1)`;

const OBSERVATION_TABLES = {
  writes: `
    writes (name, key, value, actor_id, is_acknowledged, attempt_count, start_index, end_index, ended_at)
    as select * from json_to_recordset($1) as (name text, key text, value text, "actorId" uuid,
      "isAcknowledged" boolean, "attemptCount" integer, "startIndex" integer, "endIndex" integer,
      "endedAt" timestamptz)`,
  bankOrders: `
    bank_orders (payment_id, captured_tetri, refunded_tetri, refunds, refused_refund_count)
    as select * from json_to_recordset($1) as ("paymentId" uuid, "capturedTetri" integer,
      "refundedTetri" integer, refunds jsonb, "refusedRefundCount" integer)`,
  orders: defineResponseTable('order_responses'),
  payoutBalances: defineResponseTable('payout_balance_responses'),
  coachBalances: defineResponseTable('coach_balance_responses'),
};

/** Stores what the clients sent, the bank's orders and the API's final responses as tables. */
export async function storeObservations(client, observations) {
  for (const [name, definition] of Object.entries(OBSERVATION_TABLES))
    await client.query(`create table ${definition}`, [JSON.stringify(observations[name])]);
  await client.query('create index on writes (name, key); analyze');
}

/** Also stores `now` in the session of `client`, for the checks that depend on the time. */
export async function listPendingWork(client, now) {
  await client.query(`select set_config('simulation.now', $1, false)`, [now.toISOString()]);
  const { rows } = await client.query(`
    select status || ' orders' as name from orders where status in ('held', 'requested')
    union select 'payments' from payments where status = 'pending'
    union select 'refunds' from refunds where completed_at is null
    union select 'notifications' from notification_windows
    union select 'results' from match_results where status = 'pending'
    union select 'overpayments' from (${SELECT_AUTOMATIC_RETURNS}) as overpayments`);
  return rows.map(({ name }) => name);
}
