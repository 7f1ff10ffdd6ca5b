import type { RouteResponse } from '@padel/core/contract/types.ts';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { getOnlyRow, type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import {
  HAS_CLUB_CHARGE,
  HAS_PENDING_RETURNS,
  isRecentLateCancellation,
  isUnpaid,
  PENDING_RETURN_SUM,
} from '../ledger/readLedger.ts';
import { isAbsent, refreshCustomerFigures } from './customerFigures.ts';

type CustomerTotals = RouteResponse<'GET /clubs/:clubId/customer-totals'>;

const selectTotals = prepareQuery(
  (db, bindParameter: ParameterBinder<{ clubId: string; now: Date }>) => {
    const clubId = bindParameter('clubId');
    const now = bindParameter('now');
    const fromOrders = (condition: Expression<unknown>) =>
      sql`from orders where club_id = ${clubId} and ${condition} and ${HAS_CLUB_CHARGE}`;
    return sql<CustomerTotals>`select * from
    (select coalesce(sum(customer_count), 0) as customer_count,
        coalesce(sum(customer_count) filter (where ${isAbsent(now)}), 0) as absent_count
      from customer_counts where owner_id = ${clubId}) as listed,
    (select count(distinct customer_id) as owing_count, coalesce(sum(due_tetri), 0) as unpaid_tetri
      ${fromOrders(isUnpaid(now))}) as owing,
    (select count(distinct customer_id) as owed_count, coalesce(sum(${PENDING_RETURN_SUM}), 0) as overpaid_tetri
      ${fromOrders(HAS_PENDING_RETURNS)}) as owed,
    (select count(*) as with_credit_count, coalesce(sum(credit_tetri), 0) as credit_tetri
      from customers where owner_id = ${clubId} and credit_tetri > 0) as with_credit,
    (select count(*) as ban_count from club_bans where club_id = ${clubId}) as banned,
    (select count(*) as late_cancellation_count ${fromOrders(isRecentLateCancellation(now))}) as cancelled_late`;
  },
);

export async function getCustomerTotals(context: Context, clubId: string): Promise<CustomerTotals> {
  await refreshCustomerFigures(context, clubId);
  return getOnlyRow(await selectTotals(context.db, { clubId, now: context.clock.getTime() }));
}
