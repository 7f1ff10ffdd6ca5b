import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { PushFailure, PushNotifier, PushReceipt } from '../../ports.ts';
import { processRows } from '../../processRows.ts';
import { fallBackToBot } from './botMessages.ts';
import { listDeliveries } from './deliveryStatus.ts';
import { recordDeliveredPushes, recordPushFailure } from './pushTokens.ts';

/** The provider has a receipt after this delay, and keeps it for a day. */
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_BATCH_SIZE = 1000;

/** A token or a notification that was deleted while its message was being sent is stored as null. */
export async function insertPushReceipts(
  { db, now }: Transaction,
  receipts: readonly { receiptId?: string; token: string; notificationId: number }[],
): Promise<void> {
  await db
    .insertInto('pushReceipts')
    .columns(['id', 'token', 'notificationId', 'createdAt'])
    .expression(
      sql`select "receiptId",
            (select token from push_tokens where token = receipt.token for key share),
            (select id from notifications where id = "notificationId" for key share), ${now}
          from json_to_recordset(${JSON.stringify(receipts)})
            as receipt("receiptId" text, token text, "notificationId" bigint)
          where "receiptId" is not null`,
    )
    .execute();
}

/** Deletes the receipts, and detaches those of the other devices, whose failure no longer matters. */
async function processDeliveredReceipts(transaction: Transaction, receiptIds: readonly string[]) {
  const { db } = transaction;
  const rows = await db
    .deleteFrom('pushReceipts')
    .where(isAnyOf('id', receiptIds))
    .returning(['token', 'notificationId'])
    .execute();
  const tokens = rows.flatMap(({ token }) => token ?? []);
  await recordDeliveredPushes(transaction, tokens);
  const notificationIds = rows.flatMap(({ notificationId }) => notificationId ?? []);
  await db
    .updateTable('pushReceipts')
    .set({ notificationId: null })
    .where(isAnyOf('notificationId', notificationIds))
    .execute();
}

/** The failure of a notification's last receipt sends it by the bot. */
function processFailedReceipt(context: Context, { id, ...failure }: PushReceipt & PushFailure) {
  if (failure.status === 'failed')
    context.logger.warn({ receiptId: id, errorCode: failure.errorCode }, 'push delivery failed');
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const row = await db
      .deleteFrom('pushReceipts')
      .where('id', '=', id)
      .returning(['token', 'notificationId'])
      .executeTakeFirst();
    if (row?.token) await recordPushFailure(transaction, row.token, failure);
    if (!row?.notificationId) return;
    const otherReceipt = await db
      .selectFrom('pushReceipts')
      .select('id')
      .where('notificationId', '=', row.notificationId)
      .executeTakeFirst();
    if (otherReceipt) return;
    const deliveries = await listDeliveries(db, [row.notificationId], 'push_accepted');
    await fallBackToBot(context, transaction, deliveries, 'failed');
  });
}

async function checkBatch(context: Context, pushNotifier: PushNotifier, receiptIds: string[]) {
  // The failure counts towards the push service's health, and the next run asks again.
  const receipts = await pushNotifier
    .listReceipts(receiptIds)
    .catch((error: unknown): PushReceipt[] => {
      context.logger.warn({ err: error }, 'reading push receipts failed');
      return [];
    });
  const deliveredIds = receipts.flatMap(({ id, status }) => (status === 'delivered' ? id : []));
  await runTransaction(context, (transaction) =>
    processDeliveredReceipts(transaction, deliveredIds),
  );
  const failedReceipts = receipts.filter((receipt) => receipt.status !== 'delivered');
  await processRows(context, failedReceipts, (receipt) => processFailedReceipt(context, receipt));
}

/** Corrects the notifications that no device received, and removes the tokens of uninstalled apps. */
export async function checkPushReceipts(context: Context, now: Date): Promise<void> {
  const { db, pushNotifier } = context;
  await db
    .deleteFrom('pushReceipts')
    .where('createdAt', '<', addMinutes(now, -MINUTES_PER_DAY))
    .execute();
  if (!pushNotifier) return;
  const dueRows = await db
    .selectFrom('pushReceipts')
    .select('id')
    .where('createdAt', '<=', addMinutes(now, -RECEIPT_DELAY_MINUTES))
    .execute();
  const batches = splitIntoChunks(
    dueRows.map(({ id }) => id),
    RECEIPT_BATCH_SIZE,
  );
  await processRows(
    context,
    batches.map((receiptIds, index) => ({ id: index, receiptIds })),
    ({ receiptIds }) => checkBatch(context, pushNotifier, receiptIds),
  );
}
