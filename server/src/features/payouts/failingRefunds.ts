import type { FailingRefund } from '@padel/core/contract/moderation.ts';
import type { NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import {
  formatCreationTimes,
  selectPage,
  type Page,
  type PageRequest,
} from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import { processRefund } from '../payments/refunds.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { selectUserSummary } from '../users/readUsers.ts';

export async function listFailingRefunds(
  db: Database,
  page: PageRequest,
): Promise<Page<FailingRefund>> {
  const refunds = db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select([
      'payments.id',
      'providerPaymentId',
      'refunds.amountTetri',
      'failureCount',
      'lastFailure',
    ])
    .select(['refunds.createdAt', selectUserSummary('payerId').as('payer')])
    .where('completedAt', 'is', null)
    .where('lastFailure', 'is not', null)
    .$narrowType<{ lastFailure: NotNull }>()
    .orderBy('refunds.createdAt')
    .orderBy('refunds.id');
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
