import { addMinutes, getDurationMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows, PROVIDER_CONCURRENCY } from '../../processRows.ts';
import { lockUser } from '../users/locks.ts';

/**
 * Records a final status and emits its event once. `paid` overrides `failed`, never the reverse.
 * A null `providerPaymentId` records nothing if a concurrent request has since opened a checkout.
 */
export function recordPaymentStatus(
  context: Context,
  payment: { id: string; payerId: string; providerPaymentId?: string | null },
  status: 'paid' | 'failed',
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, payment.payerId);
    const row = await transaction.db
      .updateTable('payments')
      .set({ status, paidAt: status === 'paid' ? transaction.now : null })
      .where('id', '=', payment.id)
      .$if(payment.providerPaymentId === null, (query) =>
        query.where('providerPaymentId', 'is', null),
      )
      .where('status', 'not in', ['paid', status])
      .returning(['id', 'orderId', 'payerId', 'shareId', 'amountTetri', 'providerPaymentId'])
      .executeTakeFirst();
    if (!row) return;
    if (status === 'paid') await transaction.emitEvent('paymentCaptured', row);
    else if (!row.providerPaymentId) await transaction.emitEvent('checkoutFailed', row);
    transaction.publishUpdate(`user:${payment.payerId}`);
  });
}

/**
 * Reads a payment's status from the provider and records it. An unknown id is ignored.
 * Returns false if the provider gave no valid answer.
 */
export async function synchronizePayment(
  context: Context,
  providerPaymentId: string,
): Promise<boolean> {
  const payment = await context.db
    .selectFrom('payments')
    .select(['id', 'payerId', 'providerPaymentId', 'amountTetri'])
    .where('providerPaymentId', '=', providerPaymentId)
    .where('status', '<>', 'paid')
    .executeTakeFirst();
  if (!payment || !context.paymentProvider) return true;
  const { id: paymentId, amountTetri } = payment;
  const status = await context.paymentProvider
    .getPaymentStatus({ paymentId, providerPaymentId, amountTetri })
    .catch((error: unknown) => {
      context.logger.warn({ err: error, paymentId }, "reading a payment's status failed");
      return undefined;
    });
  if (!status) return false;
  if (status !== 'pending') await recordPaymentStatus(context, payment, status);
  return true;
}

async function checkPendingPayment(
  context: Context,
  payment: { id: string; payerId: string; providerPaymentId: string | null; expiresAt: Date },
  now: Date,
): Promise<void> {
  const overdueMinutes = Math.max(
    0,
    getDurationMinutes({ startsAt: payment.expiresAt, endsAt: now }),
  );
  await context.db
    .updateTable('payments')
    .set({ nextCheckAt: addMinutes(now, Math.min(overdueMinutes / 2, MINUTES_PER_DAY)) })
    .where('id', '=', payment.id)
    .execute();
  if (payment.providerPaymentId) await synchronizePayment(context, payment.providerPaymentId);
  // No checkout URL was stored, so nobody received one to pay at.
  else if (overdueMinutes > 0) await recordPaymentStatus(context, payment, 'failed');
}

/** Covers lost callbacks: checks a payment on every run until it expires, then with backoff. */
export async function checkPendingPayments(context: Context, now: Date): Promise<void> {
  const payments = await context.db
    .selectFrom('payments')
    .select(['id', 'payerId', 'providerPaymentId', 'expiresAt'])
    .where('status', '=', sql.lit('pending'))
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .execute();
  await processRows(context, payments, (payment) => checkPendingPayment(context, payment, now), {
    concurrency: PROVIDER_CONCURRENCY,
  });
}
