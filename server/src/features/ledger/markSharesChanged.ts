import { computeShareExcess } from '@padel/core/domain/billing/shareMoney.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { getLedger } from './readLedger.ts';

async function storeShareExcess({ db }: Transaction, orderId: string): Promise<void> {
  const ledger = await getLedger(db, orderId);
  const shareIds = ledger.shares.map(({ id }) => id);
  const amounts = shareIds.map((id) => computeShareExcess(ledger, id));
  await sql`update shares set excess_tetri = amount_tetri
    from unnest(${shareIds}::uuid[], ${amounts}::bigint[]) as changes (share_id, amount_tetri)
    where order_id = ${orderId} and id = share_id and excess_tetri <> amount_tetri`.execute(db);
}

async function completeShareChanges(transaction: Transaction, orderIds: string[]): Promise<void> {
  const { rows: holders } = await sql<{ userId: string | null; sharedOrderId: string | null }>`
    select user_id, order_id as shared_order_id from shares where order_id = any(${orderIds})
    union all select user_id, null from matches join match_seats on match_id = id
      where booking_id = any(${orderIds}) and status <> 'cancelled'`.execute(transaction.db);
  for (const { userId } of holders) if (userId) transaction.publishUpdate(`user:${userId}`);
  for (const orderId of new Set(holders.flatMap(({ sharedOrderId }) => sharedOrderId ?? [])))
    await storeShareExcess(transaction, orderId);
}

/** Follows every write to the lines or shares of a locked booking. `excessTetri` and its players' screens follow once. */
export function markSharesChanged(transaction: Transaction, orderId: string): void {
  transaction.deferItem(completeShareChanges, orderId);
}
