import type { PayeeBalance, PayeeSummary } from '@padel/core/contract/payouts.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { fetchPage, type PageRequest } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { IS_UNREVERSED } from '../ledger/readLedger.ts';

/** A subquery with one `PayeeSummary` per club and coach. */
const PAYEE_SUMMARIES = sql<PayeeSummary>`(
  select id, 'club' as kind, name as display_name, null::uuid as photo_id, false as is_deleted
  from clubs
  union all
  select id, 'coach', display_name, photo_id, deleted_at is not null
  from users join coaches on coaches.user_id = users.id)`;

/** A literal, so that the planner can use the partial index `ledger_entries_operator`. */
export const IS_HELD_BY_OPERATOR = sql<SqlBool>`received_by = 'operator'`;

export const IS_UNREVERSED_PAYOUT = sql<SqlBool>`kind = 'payout' and ${IS_UNREVERSED}`;

export function selectPayeeSummary(idColumn: string): RawBuilder<PayeeSummary> {
  return sql`(
    select json_build_object('id', id, 'kind', kind, 'displayName', display_name,
      'photoId', photo_id, 'isDeleted', is_deleted)
    from ${PAYEE_SUMMARIES} as payees where id = ${sql.ref(idColumn)})`;
}

export function getPayee(db: Database, payeeId: string): Promise<PayeeSummary> {
  return db
    .selectFrom(PAYEE_SUMMARIES.as('payees'))
    .selectAll()
    .where('id', '=', payeeId)
    .executeTakeFirstOrThrow(() => createNotFoundError('payeeId'));
}

/** Serializes a payee's payouts and settlements. The lock is advisory, so that no booking waits for it. */
export async function lockPayee({ db }: Transaction, payeeId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`payee:${payeeId}`}, 0))`.execute(db);
}

export function selectPayoutBalance(payeeId: string | RawBuilder<string>): RawBuilder<number> {
  return sql`(select coalesce(sum(amount_tetri), 0) from payout_balances where payee_id = ${payeeId})`;
}

export function getPayoutBalance(db: Database, payeeId: string): Promise<number> {
  return selectValue(db, selectPayoutBalance(payeeId));
}

export async function listPayees(db: Database, request: PageRequest) {
  const page = await fetchPage(request, async ({ offset, limit }) => {
    const { rows } = await sql<PayeeBalance & { totalTetri: number }>`
      with balances as (
        select payee_id as id, sum(amount_tetri) as balance_tetri
        from payout_balances group by payee_id
      )
      select *, sum(greatest(balance_tetri, 0)) over () as total_tetri,
        (select max(business_date) from ledger_entries
          where payee_id = balances.id and ${IS_UNREVERSED_PAYOUT}) as last_payout_date
      from balances join ${PAYEE_SUMMARIES} as payees using (id)
      order by balance_tetri = 0, balance_tetri desc, id limit ${limit} offset ${offset}`.execute(
      db,
    );
    return rows;
  });
  return { ...page, totalTetri: page.items[0]?.totalTetri ?? 0 };
}
