import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { deletePushToken } from './pushTokens.ts';

/** The provider has a receipt after this delay, and keeps it for a day. */
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_BATCH_SIZE = 1000;

/** Stores nothing if `token` was removed while its message was being sent. */
export async function insertPushReceipt(
  { db, clock }: Context,
  token: string,
  receiptId: string,
): Promise<void> {
  await db
    .insertInto('pushReceipts')
    .columns(['id', 'token', 'createdAt'])
    .expression(
      sql`select ${receiptId}, token, ${clock.getTime()}
          from push_tokens where token = ${token} for key share`,
    )
    .execute();
}

/** Removes the tokens of devices that no longer have the app, and logs other delivery failures. */
export async function checkPushReceipts(context: Context, now: Date): Promise<void> {
  const { db, logger, pushNotifier } = context;
  await db
    .deleteFrom('pushReceipts')
    .where('createdAt', '<', addMinutes(now, -MINUTES_PER_DAY))
    .execute();
  const dueRows = await db
    .selectFrom('pushReceipts')
    .select(['id', 'token'])
    .where('createdAt', '<=', addMinutes(now, -RECEIPT_DELAY_MINUTES))
    // Newest first, so that receipts that never arrive cannot fill every batch.
    .orderBy('createdAt', 'desc')
    .limit(RECEIPT_BATCH_SIZE)
    .execute();
  if (!pushNotifier || dueRows.length === 0) return;

  const tokenById = new Map(dueRows.map(({ id, token }) => [id, token]));
  const receipts = await pushNotifier.listReceipts([...tokenById.keys()]);
  for (const { id, status, errorCode } of receipts) {
    const token = tokenById.get(id);
    if (status === 'unreachable' && token) await deletePushToken(context, token);
    if (status === 'failed') logger.warn({ receiptId: id, errorCode }, 'push delivery failed');
  }
  const receiptIds = receipts.map(({ id }) => id);
  await db.deleteFrom('pushReceipts').where(isAnyOf('id', receiptIds)).execute();
}
