import type { Period } from '@padel/core/contract/primitives.ts';
import type { LedgerMethod } from '@padel/core/domain/billing/ledger.ts';
import type { ClubOrderKind } from '@padel/core/domain/orders.ts';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** Cash that a coach took for the club becomes revenue when they settle it, and credit when it is bought. */
const IS_REVENUE = sql<SqlBool>`payee = 'club' and received_by <> 'coach' and order_kind is not null
  and method <> 'credit'`;

/** Returns the club's payments minus returns by business date, method and kind of order. */
export function sumRevenue(db: Database, clubId: string, { firstDate, lastDate }: Period) {
  return db
    .selectFrom('ledgerEntries')
    .select(['businessDate', 'method', 'orderKind'])
    .select(({ fn }) => fn.sum<number>('amountTetri').as('amountTetri'))
    .where('clubId', '=', clubId)
    .where((eb) => eb.between('businessDate', firstDate, lastDate))
    .where(IS_REVENUE)
    .groupBy(['businessDate', 'method', 'orderKind'])
    .$narrowType<{
      orderKind: ClubOrderKind;
      method: Exclude<LedgerMethod, 'credit'>;
    }>()
    .execute();
}
