import type { FailingRefund } from '@padel/core/contract/payouts.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { formatCreationTimes, type Page, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { processRefund, processRefundJob } from '../payments/refunds.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { selectUserSummary } from '../users/readUsers.ts';

/** In any other state, an attempt may have reached the bank, which can still complete it. */
const IS_CLOSABLE = sql<boolean>`(completed_at is null and last_failure = 'rejected' and not is_submitted)`;

export async function listFailingRefunds(
  db: Database,
  { isClosed, ...page }: RouteQuery<'GET /admin/failing-refunds'>,
): Promise<Page<FailingRefund>> {
  const failedRefunds = db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('users as payers', 'payers.id', 'payerId')
    .select(['payments.id', 'refunds.id as refundId', 'providerPaymentId', 'refunds.amountTetri'])
    .select(['failureCount', 'lastFailure', 'refunds.createdAt', IS_CLOSABLE.as('isClosable')])
    .select([selectUserSummary('payerId').as('payer'), 'payers.phone as payerPhone'])
    .select(selectUserSummary('closedBy').as('closedBy'))
    .where('lastFailure', 'is not', null)
    .$narrowType<{ lastFailure: NotNull }>();
  const refunds = (
    isClosed
      ? failedRefunds.where('closedBy', 'is not', null).orderBy('completedAt', 'desc')
      : failedRefunds.where('completedAt', 'is', null).orderBy('refunds.createdAt')
  ).orderBy('refunds.id');
  return formatCreationTimes(await selectPage(refunds, page), await getAdminTimeZone(db));
}

async function isRefundCompleted(db: Database, paymentId: string): Promise<boolean> {
  const { completedAt } = await db
    .selectFrom('refunds')
    .select('completedAt')
    .where('paymentId', '=', paymentId)
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirstOrThrow(() => createNotFoundError('paymentId'));
  return completedAt !== null;
}

/** The attempt uses the refund's own idempotency key, so repeating it cannot refund twice. */
export async function retryRefund(context: Context, adminId: string, paymentId: string) {
  const { db, clock } = context;
  if (await isRefundCompleted(db, paymentId)) return { isCompleted: true };
  await logAdminAction(
    { db, now: clock.getTime() },
    { adminId, action: 'refundRetried', targetKind: 'payment', targetId: paymentId },
  );
  await processRefund(context, { paymentId });
  return { isCompleted: await isRefundCompleted(db, paymentId) };
}

/**
 * Ends the attempts of a rejected refund. An attempt claims the same row before it calls the bank,
 * so only one of the two succeeds. Only the administrator who closed it can repeat the request,
 * because a success tells the caller to repay the money.
 */
export async function closeRefund(transaction: AdminTransaction, refundId: string): Promise<void> {
  const { db, now, adminId } = transaction;
  const closedRefund = await db
    .updateTable('refunds')
    .from('payments')
    .set({ completedAt: now, closedBy: adminId })
    .whereRef('payments.id', '=', 'paymentId')
    .where('refunds.id', '=', refundId)
    .where(IS_CLOSABLE)
    .returning(['paymentId', 'payerId'])
    .executeTakeFirst();
  if (!closedRefund) {
    const { completedAt, closedBy } = await db
      .selectFrom('refunds')
      .select(['completedAt', 'closedBy'])
      .where('id', '=', refundId)
      .executeTakeFirstOrThrow(() => createNotFoundError('refundId'));
    if (closedBy === adminId) return;
    throw new ApiError(completedAt ? 'refund_already_completed' : 'refund_not_closable');
  }

  const { paymentId, payerId } = closedRefund;
  await logAdminAction(transaction, {
    adminId,
    action: 'refundClosed',
    targetKind: 'payment',
    targetId: paymentId,
  });
  // Starts the payment's next refund, if one is waiting.
  transaction.enqueueJob(processRefundJob, { paymentId });
  transaction.publishUpdate(`user:${payerId}`);
}
