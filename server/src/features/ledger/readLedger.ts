import type { Transfer } from '@padel/core/contract/orderViews.ts';
import type { UserSummary } from '@padel/core/contract/primitives.ts';
import {
  type ChargeKind,
  type Ledger,
  type LedgerMethod,
  PRICE_CHARGE_KINDS,
  type Receiver,
} from '@padel/core/domain/billing/ledger.ts';
import { SALE_KINDS } from '@padel/core/domain/orders.ts';
import { expressionBuilder, type NotNull, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { selectUserSummary } from '../users/readUsers.ts';

// These selections need `orders` in their query.

const eb = expressionBuilder<Tables, 'orders'>();

const CHARGES = jsonArrayFrom(
  eb
    .selectFrom('charges')
    .select(['charges.kind', 'payee', 'amountTetri', 'durationMinutes', 'occurredAt'])
    .select(['productId', 'productName', 'quantity'])
    .whereRef('orderId', '=', 'orders.id')
    .orderBy('charges.id'),
);

const ENTRIES = jsonArrayFrom(
  eb
    .selectFrom('ledgerEntries')
    .select(['paymentId', 'payerId', 'shareId', 'payee', 'receivedBy', 'method', 'amountTetri'])
    .whereRef('orderId', '=', 'orders.id')
    .$narrowType<{ paymentId: NotNull }>()
    .orderBy('ledgerEntries.id'),
);

const DETAILED_ENTRIES = jsonArrayFrom(
  eb
    .selectFrom('ledgerEntries')
    .leftJoin('refunds', 'refunds.id', 'refundId')
    .select(['transferId', 'ledgerEntries.kind', 'ledgerEntries.paymentId', 'payerId', 'payee'])
    .select([
      'shareId',
      'receivedBy',
      'method',
      'ledgerEntries.amountTetri',
      'productTetri',
      'feeTetri',
      'reversedTransferId',
      'reason',
      'isImported',
      'occurredAt',
    ])
    .select([
      sql<boolean>`refund_id is not null and completed_at is null`.as('isPending'),
      selectUserSummary('payerId').$castTo<UserSummary | null>().as('payer'),
      selectUserSummary('actorId').$castTo<UserSummary | null>().as('actor'),
    ])
    .whereRef('orderId', '=', 'orders.id')
    .$narrowType<{ kind: Transfer['kind']; paymentId: NotNull }>()
    .orderBy('ledgerEntries.id'),
);

const SHARES = jsonArrayFrom(
  eb
    .selectFrom('shares')
    .leftJoin('users', 'users.id', 'shares.userId')
    .select(['shares.id', 'matchId', 'occupantId', 'shares.userId', 'displayName', 'photoId'])
    .select(['seatCount', 'shares.status', 'isPaidDirectly', 'nonReplacementIds'])
    .whereRef('orderId', '=', 'orders.id')
    .orderBy('retainedAt')
    .orderBy('sequenceNumber'),
);

/** What the rules of `domain/billing` need. */
export const LEDGER_SELECTIONS = [
  CHARGES.as('charges'),
  ENTRIES.as('entries'),
  SHARES.as('shares'),
] as const;

/** Adds each entry's transfer, people and state. */
export const DETAILED_LEDGER_SELECTIONS = [
  CHARGES.as('charges'),
  DETAILED_ENTRIES.as('entries'),
  SHARES.as('shares'),
] as const;

/** Null unless the order is overpaid. */
export const OVERPAID_LEDGER = sql<Ledger | null>`case when orders.due_tetri < 0
  then json_build_object('charges', ${CHARGES}, 'entries', ${ENTRIES}, 'shares', ${SHARES}) end`;

const selectLedger = prepareQuery((db, bindParameter: ParameterBinder<{ orderId: string }>) =>
  db
    .selectFrom('orders')
    .select(DETAILED_LEDGER_SELECTIONS)
    .where('id', '=', bindParameter('orderId')),
);

export async function getLedger(db: Database, orderId: string) {
  const [ledger] = (await selectLedger(db, { orderId })).rows;
  if (!ledger) throw createNotFoundError('orderId');
  return ledger;
}

export type StoredEntry = Awaited<ReturnType<typeof getLedger>>['entries'][number];

const listLiterals = (values: readonly string[]) => sql.join(values.map((value) => sql.lit(value)));

/** Sums the order's charges of `kinds`: by default, its agreed price. */
export function selectChargeSum(
  kinds: readonly ChargeKind[] = PRICE_CHARGE_KINDS,
  orderIdColumn = 'orders.id',
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount_tetri), 0) from charges
    where order_id = ${sql.ref(orderIdColumn)}
      and charges.kind in (${listLiterals(kinds)}))`;
}

/** Sums the money, and so no credit, that `receivedBy` has taken for the order and not returned. */
export function selectReceivedSum(receivedBy: Receiver): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount_tetri), 0) from ledger_entries
    where order_id = orders.id and received_by = ${sql.lit(receivedBy)} and method <> 'credit')`;
}

/** Sums what was paid for the order by `methods` and not returned. */
export function selectPaidSum(methods: readonly LedgerMethod[]): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount_tetri), 0) from ledger_entries
    where order_id = orders.id and method in (${listLiterals(methods)}))`;
}

/** Matches sales and credit purchases, which are neither visits nor bookings. */
export const IS_SALE = sql<boolean>`(orders.kind in (${listLiterals(SALE_KINDS)}))`;

export const HAS_ENTRIES = sql<boolean>`exists (select from ledger_entries where order_id = orders.id)`;

/** Matches the rows of `ledger_entries` that neither are a reversal nor have one. */
export const IS_UNREVERSED = sql<boolean>`(ledger_entries.reversed_transfer_id is null and not exists (
  select from ledger_entries as reversals
  where reversals.reversed_transfer_id = ledger_entries.transfer_id))`;

/** False for a lesson at an external club, which that club's staff do not see. */
export const HAS_CLUB_CHARGE = sql<boolean>`(orders.coach_id is null
  or exists (select from charges where order_id = orders.id and payee = 'club'))`;

/** Matches the orders that have ended or are cancelled, and still have an amount due. */
export function isUnpaid(now: Operand<Date>): RawBuilder<SqlBool> {
  // The `case` is the last key of `orders_due`, so a scan skips upcoming orders without reading them.
  return sql`(orders.due_tetri > 0
    and case orders.status when 'cancelled' then '-infinity' when 'confirmed' then orders.ends_at end <= ${now})`;
}

export const IS_WRITTEN_OFF = sql<boolean>`${selectChargeSum(['write_off'])} < 0`;

/** A lateral subquery with `selectChargeSum()` and `IS_WRITTEN_OFF`, which reads the charges once. */
export const CHARGE_SUMMARY = sql<{ priceTetri: number; isWrittenOff: boolean }>`(
  select coalesce(sum(amount_tetri) filter (where kind in (${listLiterals(PRICE_CHARGE_KINDS)})), 0) as price_tetri,
    coalesce(sum(amount_tetri) filter (where kind = 'write_off'), 0) < 0 as is_written_off
  from charges where order_id = orders.id)`;

/** A share can have money to return while its order has an amount due. */
export const HAS_PENDING_RETURNS = sql<SqlBool>`(orders.due_tetri < 0
  or orders.id = any(array(select order_id from shares where excess_tetri > 0)))`;

const SHARE_EXCESS_SUM = sql`(select sum(excess_tetri) from shares where order_id = orders.id and excess_tetri > 0)`;

/** The sum of `planReturns`, for an order that matches `HAS_PENDING_RETURNS`. */
export const PENDING_RETURN_SUM = sql<number>`greatest(-orders.due_tetri, ${SHARE_EXCESS_SUM})`;

/** The part of `planReturns` that goes to the holders of shares, and not to the customer. */
export const SHARE_RETURN_SUM = sql<number>`greatest(0, ${SHARE_EXCESS_SUM},
  case when orders.due_tetri < 0 then -orders.due_tetri - (
    select coalesce(sum(amount_tetri), 0) from ledger_entries where order_id = orders.id and share_id is null) end)`;

/** A cancelled order has left the calendar, so this is how staff find a fee to waive. */
export function isRecentLateCancellation(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`(orders.starts_at > ${now}::timestamptz - interval '30 days' and submitted_at is not null
    and orders.cancellation_reason = 'player' and cancelled_at > free_cancellation_until)`;
}
