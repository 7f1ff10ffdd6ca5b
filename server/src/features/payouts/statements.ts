import type { Statement, StatementLine } from '@padel/core/contract/payouts.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import { fetchPage, type PageRequest, type RowRange } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { assertValidPeriod } from '../clubs/period.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { LINE_COLUMNS, REVERSIBLE_TRANSFER_ID, toLedgerLine } from './ledgerLines.ts';
import { getPayee, IS_HELD_BY_OPERATOR, selectPayoutBalance } from './payees.ts';

export async function sumStatement(db: Database, payeeId: string, period: Period) {
  assertValidPeriod(period);
  const { firstDate, lastDate } = period;
  const sumEntries = (condition: Expression<SqlBool>) =>
    sql<number>`coalesce(sum(amount_tetri) filter (where ${condition}), 0)`;
  const sumKind = (kind: StatementLine['kind']) =>
    sumEntries(sql`kind = ${kind} and business_date between ${firstDate} and ${lastDate}`);
  const balance = selectPayoutBalance(payeeId);
  // Counts back from the current balance, so that no earlier entry is read.
  const subtractEntries = (condition: Expression<SqlBool>) =>
    sql<number>`${balance} - ${sumEntries(condition)}`;
  const payee = await getPayee(db, payeeId);
  const totals = await db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      subtractEntries(sql`true`).as('openingTetri'),
      sumKind('payment').as('paidTetri'),
      eb.neg(sumKind('return')).as('refundedTetri'),
      eb.neg(sumKind('payout')).as('paidOutTetri'),
      subtractEntries(sql`business_date > ${lastDate}`).as('closingTetri'),
      balance.as('balanceTetri'),
    ])
    .where('payeeId', '=', payeeId)
    .where(IS_HELD_BY_OPERATOR)
    .where('businessDate', '>=', firstDate)
    .executeTakeFirstOrThrow();
  return { payee, ...totals };
}

/** Returns the lines of `period`, latest first: those in `range`, or else all. */
export async function listStatementLines(
  db: Database,
  payeeId: string,
  { firstDate, lastDate }: Period,
  range?: RowRange,
): Promise<StatementLine[]> {
  const query = db
    .selectFrom('ledgerEntries')
    .leftJoin('orders', 'orders.id', 'orderId')
    .leftJoin('clubs', 'clubs.id', 'ledgerEntries.clubId')
    .select(['ledgerEntries.id', 'ledgerEntries.kind', 'amountTetri', 'bankReference'])
    .select(['businessDate', 'timeZone', ...LINE_COLUMNS, REVERSIBLE_TRANSFER_ID])
    .where('payeeId', '=', payeeId)
    .where(IS_HELD_BY_OPERATOR)
    .where((eb) => eb.between('businessDate', firstDate, lastDate))
    .$narrowType<{ kind: StatementLine['kind'] }>()
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerEntries.id', 'desc');
  const rows = await (range ? query.limit(range.limit).offset(range.offset) : query).execute();
  const adminTimeZone = await getAdminTimeZone(db);
  return rows.map((row) => toLedgerLine(row, row.timeZone ?? adminTimeZone));
}

export async function getStatement(
  db: Database,
  payeeId: string,
  query: Period & PageRequest,
): Promise<Statement> {
  return {
    ...(await sumStatement(db, payeeId, query)),
    ...(await fetchPage(query, (range) => listStatementLines(db, payeeId, query, range))),
  };
}
