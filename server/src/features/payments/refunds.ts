import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql, type SqlBool, type Updateable } from 'kysely';
import type { Context, Job, Transaction } from '../../context.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { PaymentProvider, ProviderRefund } from '../../ports.ts';
import { processRows, PROVIDER_CONCURRENCY } from '../../processRows.ts';

const MAX_RETRY_DELAY_MINUTES = 360;
/** From this age on, a pending refund counts as failing, so that an administrator hears of it. */
const MAX_PENDING_MINUTES = 3 * MINUTES_PER_DAY;

type OpenRefund = ProviderRefund & {
  idempotencyKey: string;
  providerRefundId: string | null;
  failureCount: number;
  createdAt: Date;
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
          providerRefundId: refund.providerRefundId,
        }),
      }
    : await provider.requestRefund(refund);
  if (status === 'completed') return { completedAt: now };
  if (status === 'pending') {
    const isOverdue = addMinutes(refund.createdAt, MAX_PENDING_MINUTES) <= now;
    return {
      providerRefundId,
      nextAttemptAt: now,
      ...(isOverdue && describeFailure(refund, 'provider_error', now)),
    };
  }
  // Only a confirmed rejection gets a new key. After an unknown outcome it could refund twice.
  return {
    ...describeFailure(refund, 'rejected', now),
    idempotencyKey: randomUUID(),
    isSubmitted: false,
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

/** Marks the payment's oldest incomplete refund as submitted, so that nobody closes it during the attempt. */
function claimNextRefund(db: Database, paymentId: string) {
  const nextRefundId = db
    .selectFrom('refunds')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('completedAt', 'is', null)
    .orderBy('sequenceNumber')
    .limit(1);
  return db
    .updateTable('refunds')
    .from('payments')
    .set({ isSubmitted: true })
    .whereRef('payments.id', '=', 'paymentId')
    .where('refunds.id', '=', nextRefundId)
    .where('completedAt', 'is', null)
    .returning([
      'refunds.id',
      'refunds.amountTetri as refundTetri',
      'idempotencyKey',
      'providerRefundId',
      'failureCount',
      'refunds.createdAt',
    ])
    .returning(['paymentId', 'payerId', 'providerPaymentId', 'payments.amountTetri'])
    .$narrowType<{ providerPaymentId: string }>()
    .executeTakeFirst();
}

/**
 * Advances the payment's refunds one at a time, oldest first. Safe to run twice at once: both runs
 * send one key, and only one can replace it.
 */
export async function processRefund(
  context: Context,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const { db, clock, logger, paymentProvider } = context;
  const refund = paymentProvider && (await claimNextRefund(db, paymentId));
  if (!refund) return;

  const now = clock.getTime();
  const change = await advanceRefund(paymentProvider, refund, now).catch((error: unknown) => {
    logger.warn({ err: error, paymentId }, 'refund attempt failed');
    return describeFailure(refund, 'provider_error', now);
  });
  await db
    .updateTable('refunds')
    .set(change)
    .where('id', '=', refund.id)
    .where('idempotencyKey', '=', refund.idempotencyKey)
    .execute();
  if (!('completedAt' in change)) return;
  context.publishUpdate(`user:${refund.payerId}`);
  await processRefund(context, { paymentId });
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
    .select(['id', 'paymentId'])
    .where('completedAt', 'is', null)
    .where(sql<SqlBool>`not exists (
      select from refunds as earlier_refunds where payment_id = refunds.payment_id
        and completed_at is null and sequence_number < refunds.sequence_number)`)
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .execute();
  await processRows(context, refunds, (refund) => processRefund(context, refund), {
    concurrency: PROVIDER_CONCURRENCY,
  });
}

/** Inserts a refund, which the caller enters in the ledger, and returns its id. */
export async function startRefund(
  { db, now, enqueueJob }: Transaction,
  { paymentId, amountTetri }: { paymentId: string; amountTetri: number },
): Promise<string> {
  const { id } = await db
    .insertInto('refunds')
    .values({ paymentId, amountTetri, nextAttemptAt: addMinutes(now, 1), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  enqueueJob(processRefundJob, { paymentId });
  return id;
}
