import type { OrderQuery } from '@padel/core/contract/orders.ts';
import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import type { Payee } from '@padel/core/domain/billing/ledger.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
} from '../../database/pagination.ts';
import { type ParameterBinder, prepareQueryVariants } from '../../database/prepareQuery.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import {
  HAS_PENDING_RETURNS,
  IS_SALE,
  isRecentLateCancellation,
  isUnpaid,
} from '../ledger/readLedger.ts';
import { isPayableTo } from './orderRows.ts';
import { applyExpiry, selectOrdersWithLedger, toOrderSummary } from './orderSummaries.ts';

type ListParams = RowRange & { payeeId: string; customerId: string | undefined; now: Date };
type ListFilters = Omit<OrderQuery, keyof PageRequest | 'customerId'> & {
  payee: Payee;
  isByCustomer: boolean;
};

/** The page is chosen from `orders` alone, so that the joins and the ledger apply only to its rows. */
const selectListedOrders = prepareQueryVariants(
  (db, bindParameter: ParameterBinder<ListParams>, filters: ListFilters) => {
    const {
      payee,
      isByCustomer,
      balanceStatus,
      isCancelledLate,
      isSale,
      isCoachCustomer,
      hasEnded,
    } = filters;
    const now = bindParameter('now');
    const direction = hasEnded === false ? 'asc' : 'desc';
    const pageIds = db
      .selectFrom('orders')
      .select('id')
      .where(isPayableTo(payee, bindParameter('payeeId')))
      .where('submittedAt', 'is not', null)
      .$if(isByCustomer, (query) =>
        query.where(sql<SqlBool>`customer_id = ${bindParameter('customerId')}`),
      )
      .$if(balanceStatus === 'unpaid', (query) => query.where(isUnpaid(now)))
      .$if(balanceStatus === 'overpaid', (query) => query.where(HAS_PENDING_RETURNS))
      .$if(isCoachCustomer === true, (query) =>
        query.where(sql<SqlBool>`(select club_id is null from customers where id = customer_id)`),
      )
      .$if(isCancelledLate === true, (query) => query.where(isRecentLateCancellation(now)))
      .$if(isSale !== undefined, (query) =>
        query.where((eb) => (isSale ? IS_SALE : eb.not(IS_SALE))),
      )
      .$if(hasEnded !== undefined, (query) => query.where('endsAt', hasEnded ? '<=' : '>', now))
      .orderBy('startsAt', direction)
      .orderBy('id')
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset'));
    return selectOrdersWithLedger(db)
      .where(isAnyOf('orders.id', sql`array${pageIds}`))
      .orderBy('startsAt', direction)
      .orderBy('orders.id');
  },
);

export async function listOrders(
  { db, clock }: Context,
  payee: Payee,
  payeeId: string,
  {
    balanceStatus,
    isCancelledLate,
    isSale,
    isCoachCustomer,
    hasEnded,
    customerId,
    ...page
  }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const now = clock.getTime();
  const isByCustomer = customerId !== undefined;
  const filters = {
    payee,
    isByCustomer,
    balanceStatus,
    isCancelledLate,
    isSale,
    isCoachCustomer,
    hasEnded,
  };
  const { items, nextCursor } = await fetchPage(
    page,
    async (range) =>
      (await selectListedOrders(db, { ...range, payeeId, customerId, now }, filters)).rows,
  );
  const rows = await attachClubs(db, items);
  return {
    items: rows.map((row) => toOrderSummary(applyExpiry(row, now), payee, now)),
    nextCursor,
  };
}
