import { randomUUID } from 'node:crypto';
import { addMinutes } from '@padel/core/domain/dates.ts';
import type { Updateable } from 'kysely';
import type { Context, Job, Transaction } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import type { PaymentProvider, ProviderPayment } from '../../ports.ts';

const MAX_RETRY_DELAY_MINUTES = 360;
const REFUND_BATCH_SIZE = 200;

type OpenRefund = ProviderPayment & {
  idempotencyKey: string;
  providerRefundId: string | null;
  failureCount: number;
};

/** Submits the refund, or polls a submitted one, and returns the change to its row. */
async function advanceRefund(
  provider: PaymentProvider,
  refund: OpenRefund,
  now: Date,
): Promise<Updateable<Tables['refunds']>> {
  const { status, providerRefundId } = refund.providerRefundId
    ? {
        status: await provider.getRefundStatus({
          ...refund,
          refundTetri: refund.amountTetri,
          providerRefundId: refund.providerRefundId,
        }),
      }
    : await provider.requestRefund({ ...refund, refundTetri: refund.amountTetri });
  if (status === 'completed') return { completedAt: now };
  if (status === 'pending') return { providerRefundId, nextAttemptAt: now };
  // Only a confirmed rejection gets a new key. After an unknown outcome it could refund twice.
  return {
    ...describeFailure(refund, 'rejected', now),
    idempotencyKey: randomUUID(),
    providerRefundId: null,
  };
}

function describeFailure(
  { failureCount }: OpenRefund,
  lastFailure: 'rejected' | 'provider_error',
  now: Date,
) {
  const nextAttemptAt = addMinutes(now, Math.min(2 ** failureCount, MAX_RETRY_DELAY_MINUTES));
  return { lastFailure, failureCount: failureCount + 1, nextAttemptAt };
}

/** Safe to run twice at once: both runs send one key, and only one can replace it. */
export async function processRefund(
  context: Context,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const { db, clock, logger, paymentProvider } = context;
  const refund = await db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select([
      'paymentId',
      'userId',
      'providerPaymentId',
      'amountTetri',
      'idempotencyKey',
      'providerRefundId',
      'failureCount',
    ])
    .where('paymentId', '=', paymentId)
    .where('completedAt', 'is', null)
    .$narrowType<{ providerPaymentId: string }>()
    .executeTakeFirst();
  if (!refund || !paymentProvider) return;

  const now = clock.getTime();
  const change = await advanceRefund(paymentProvider, refund, now).catch((error: unknown) => {
    logger.warn({ err: error, paymentId }, 'refund attempt failed');
    return describeFailure(refund, 'provider_error', now);
  });
  await db
    .updateTable('refunds')
    .set(change)
    .where('paymentId', '=', paymentId)
    .where('idempotencyKey', '=', refund.idempotencyKey)
    .execute();
  if ('completedAt' in change) context.publishUpdate(`user:${refund.userId}`);
}

/** The first attempt. `processDueRefunds` makes the later ones. */
export const processRefundJob: Job<{ paymentId: string }> = {
  name: 'processRefund',
  retryLimit: 0,
  handler: processRefund,
};

export async function processDueRefunds(context: Context, now: Date): Promise<void> {
  const refunds = await context.db
    .selectFrom('refunds')
    .select('paymentId')
    .where('completedAt', 'is', null)
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(REFUND_BATCH_SIZE)
    .execute();
  for (const refund of refunds) await processRefund(context, refund);
}

/**
 * Starts the full refund of the payment for `subjectId`, whose row the caller has locked.
 * Returns the amount in tetri: 0 if nothing was captured or a refund already exists.
 */
export async function refundPayment(transaction: Transaction, subjectId: string): Promise<number> {
  const { db, now } = transaction;
  const payment = await db
    .selectFrom('payments')
    .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select(['id', 'amountTetri'])
    .where('subjectId', '=', subjectId)
    .where('status', '=', 'paid')
    .where('refunds.paymentId', 'is', null)
    .executeTakeFirst();
  if (!payment) return 0;
  await db
    .insertInto('refunds')
    .values({ paymentId: payment.id, nextAttemptAt: addMinutes(now, 1), createdAt: now })
    .execute();
  await transaction.enqueueJob(processRefundJob, { paymentId: payment.id });
  return payment.amountTetri;
}
