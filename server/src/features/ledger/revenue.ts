import type { RevenueSource, SourceParts } from '@padel/core/domain/billing/sources.ts';
import type { ClubOrderKind } from '@padel/core/domain/orders.ts';
import { sql, type SqlBool } from 'kysely';

/** The condition of the index `ledger_entries_revenue`: neither a payout nor cash that a coach holds. */
export const IS_DESK_OR_APP_ENTRY = sql<SqlBool>`received_by <> 'coach' and order_kind is not null`;

/** Cash that a coach took for the club becomes revenue when they settle it, and credit when it is bought. */
export const IS_REVENUE = sql<SqlBool>`${IS_DESK_OR_APP_ENTRY} and payee = 'club' and method <> 'credit'`;

export type RevenueSum = SourceParts & Readonly<{ orderKind: ClubOrderKind; amountTetri: number }>;

export function toSourceAmounts({
  orderKind,
  amountTetri,
  productTetri,
  feeTetri,
}: RevenueSum): Record<RevenueSource, number> {
  const priceTetri = amountTetri - productTetri - feeTetri;
  const credit = orderKind === 'credit_purchase' ? priceTetri : 0;
  return { courts: priceTetri - credit, credit, products: productTetri, fees: feeTetri };
}
