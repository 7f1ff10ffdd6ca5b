import { CARD_HOLD_MINUTES } from '@padel/core/domain/cancellation.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context, Transaction } from '../../context.ts';
import type { PaymentPurpose } from '../../database/tables/bookings.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { PaymentProvider } from '../../ports.ts';
import { PAYMENT_CALLBACK_PATH } from './paymentCallback.ts';
import { recordPaymentStatus } from './paymentStatus.ts';

export function requirePaymentProvider({ paymentProvider }: Context): PaymentProvider {
  if (!paymentProvider) throw new ApiError('card_payments_disabled', { field: 'paymentMethod' });
  return paymentProvider;
}

/**
 * Replaces the user's earlier hold, inserts a pending payment, and returns when the new hold
 * expires. The caller has locked the user, and calls `openCheckout` after the commit.
 */
export async function startCardPayment(
  transaction: Transaction,
  payment: { userId: string; purpose: PaymentPurpose; subjectId: string; amountTetri: number },
): Promise<Date> {
  const { db, now } = transaction;
  await transaction.emitEvent('holdsSuperseded', { userId: payment.userId });
  const expiresAt = addMinutes(now, CARD_HOLD_MINUTES);
  await db
    .insertInto('payments')
    .values({ ...payment, expiresAt, nextCheckAt: now, createdAt: now })
    .execute();
  return expiresAt;
}

/** Creates the provider's checkout for `subjectId`, unless it has one. A failure ends the hold. */
export async function openCheckout(
  context: Context,
  subjectId: string,
  language: Language,
): Promise<void> {
  const { db, config, logger } = context;
  const payment = await db
    .selectFrom('payments')
    .select(['id', 'userId', 'providerPaymentId', 'purpose', 'amountTetri', 'expiresAt'])
    .where('subjectId', '=', subjectId)
    .where('status', '=', 'pending')
    .where('providerPaymentId', 'is', null)
    .executeTakeFirst();
  if (!payment) return;

  const checkout = await requirePaymentProvider(context)
    .createPayment({
      paymentId: payment.id,
      amountTetri: payment.amountTetri,
      expiresAt: payment.expiresAt,
      language,
      callbackUrl: config.publicUrl + PAYMENT_CALLBACK_PATH,
      returnUrl: `${config.publicUrl}/payment-return/${payment.purpose}/${subjectId}`,
    })
    .catch(async (error: unknown) => {
      logger.error({ err: error, paymentId: payment.id }, 'creating a checkout failed');
      await recordPaymentStatus(context, payment, 'failed');
      throw new ApiError('card_payment_unavailable');
    });
  await db
    .updateTable('payments')
    .set(checkout)
    .where('id', '=', payment.id)
    .where('providerPaymentId', 'is', null)
    .execute();
}
