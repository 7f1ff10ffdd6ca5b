import type { Customer } from '@padel/core/contract/customers.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { HAS_CREDIT_ENTRIES, NEEDS_LINK_CONFIRMATION } from '../ledger/readCredit.ts';
import {
  HAS_ENTRIES,
  isUnpaid,
  PENDING_RETURN_SUM,
  SHARE_RETURN_SUM,
} from '../ledger/readLedger.ts';
import { isPhoneBanned } from './bans.ts';
import { selectFigures } from './customerFigures.ts';

function sumOrderAmounts(
  amount: Expression<number>,
  condition: Expression<SqlBool>,
): RawBuilder<number> {
  return sql`(select coalesce(sum(${amount}), 0) from orders
    where customer_id = customers.id and ${condition})`;
}

const IS_OVERPAID = sql<SqlBool>`due_tetri < 0`;

/** Each term has a partial index, whereas one sum would read all of the customer's orders. */
const SHARE_RETURN_TOTAL = sql<number>`${sumOrderAmounts(SHARE_RETURN_SUM, IS_OVERPAID)} + (
  select coalesce(sum(excess_tetri), 0) from shares join orders on orders.id = order_id
  where excess_tetri > 0 and customer_id = customers.id and not ${IS_OVERPAID})`;

export function hasOrder(condition: Expression<SqlBool>): RawBuilder<boolean> {
  return sql`exists (select from orders where customer_id = customers.id and ${condition})`;
}

/** `figureTable` is `customers` for the stored figures, or the alias of `selectFigures`. */
export function selectCustomerSummaries(
  db: Database,
  now: Expression<Date>,
  figureTable: 'customers' | 'figures',
) {
  const figures = sql.table(figureTable);
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'isTrusted', 'discountPercent', 'creditTetri'])
    .select([
      sql<boolean>`user_id is not null`.as('isLinked'),
      isPhoneBanned(sql.ref('customers.clubId'), sql.ref('customers.phone')).as('isBanned'),
      sumOrderAmounts(sql`due_tetri`, isUnpaid(now)).as('unpaidTetri'),
      sumOrderAmounts(sql`${PENDING_RETURN_SUM} - ${SHARE_RETURN_SUM}`, IS_OVERPAID).as(
        'overpaidTetri',
      ),
      SHARE_RETURN_TOTAL.as('shareReturnTetri'),
      sql<number>`${figures}.visit_count`.as('visitCount'),
      sql<number>`${figures}.no_show_count`.as('noShowCount'),
      sql<string | null>`(select (${figures}.last_visit_at at time zone time_zone)::date
        from clubs where clubs.id = customers.club_id)`.as('lastVisitDate'),
    ]);
}

type CustomerKey = { clubId: string; customerId: string };

const selectCustomer = prepareQuery(
  (db, bindParameter: ParameterBinder<CustomerKey & { now: Date }>) =>
    selectCustomerSummaries(db, bindParameter('now'), 'figures')
      .crossJoinLateral(selectFigures(bindParameter('now')).as('figures'))
      .select([
        'note',
        sql<boolean>`${hasOrder(HAS_ENTRIES)} or ${HAS_CREDIT_ENTRIES}`.as('hasPayments'),
        NEEDS_LINK_CONFIRMATION.as('needsLinkConfirmation'),
      ])
      .where('ownerId', '=', bindParameter('clubId'))
      .where('id', '=', bindParameter('customerId')),
);

export async function getCustomer(db: Database, key: CustomerKey, now: Date): Promise<Customer> {
  const [customer] = (await selectCustomer(db, { ...key, now })).rows;
  if (!customer) throw createNotFoundError('customerId');
  return customer;
}

const selectDebts = prepareQuery(
  (db, bindParameter: ParameterBinder<{ customerIds: readonly string[]; now: Date }>) =>
    db
      .selectFrom('orders')
      .select(({ fn }) => ['customerId', fn.sum<number>('dueTetri').as('unpaidTetri')])
      .where(isAnyOf('customerId', bindParameter('customerIds')))
      .where(isUnpaid(bindParameter('now')))
      .groupBy('customerId'),
);

/** Returns the unpaid tetri of each of `customerIds` that has any. */
export async function sumDebtsByCustomer(
  db: Database,
  customerIds: readonly string[],
  now: Date,
): Promise<Record<string, number>> {
  const { rows } = await selectDebts(db, { customerIds, now });
  return Object.fromEntries(rows.map((row) => [row.customerId, row.unpaidTetri]));
}
