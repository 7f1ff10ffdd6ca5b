import { findCheckoutRefusal } from '@padel/core/domain/orderLimits.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context, Transaction } from '../../context.ts';
import type { CardPayment } from '../../events.ts';
import { ApiError, assertNoRefusal } from '../../http/ApiError.ts';
import type { PaymentProvider } from '../../ports.ts';
import { selectCheckoutWaitMinutes } from './checkoutLimit.ts';
import { PAYMENT_CALLBACK_PATH } from './paymentCallback.ts';
import { recordPaymentStatus } from './paymentStatus.ts';

export function requirePaymentProvider({ paymentProvider }: Context): PaymentProvider {
  if (!paymentProvider) throw new ApiError('card_payments_disabled', { field: 'paymentMethod' });
  return paymentProvider;
}

type NewPayment = Omit<CardPayment, 'id'>;

/** Every checkout starts here. The caller has locked the payer, and calls `openCheckout` after the commit. */
export async function insertPendingPayment(
  { db, now }: Transaction,
  payment: NewPayment & { expiresAt: Date },
): Promise<void> {
  const { waitMinutes } = await db
    .insertInto('payments')
    .values({ ...payment, nextCheckAt: now, createdAt: now })
    // The subquery does not see the new row, which a refusal rolls back.
    .returning(selectCheckoutWaitMinutes(payment.payerId, now).as('waitMinutes'))
    .executeTakeFirstOrThrow();
  assertNoRefusal(findCheckoutRefusal(waitMinutes));
}

/** Whether the latest payment of the share, or else of the customer, is this one, and can still be paid. */
export async function hasOpenCheckout(
  { db, now }: Transaction,
  { orderId, payerId, shareId = null, amountTetri }: NewPayment,
): Promise<boolean> {
  const latestPayment = await db
    .selectFrom('payments')
    .select((eb) =>
      eb.and({ payerId, amountTetri, status: 'pending' }).and('expiresAt', '>', now).as('isOpen'),
    )
    .where('orderId', '=', orderId)
    .where('shareId', 'is not distinct from', shareId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Boolean(latestPayment?.isOpen);
}

/**
 * Creates the provider's checkout for the customer's latest pending payment of `orderId`, unless it
 * has one. With `share`, the payment is that payer's, and the bank's page returns to the match.
 */
export async function openCheckout(
  context: Context,
  orderId: string,
  language: Language,
  share?: { payerId: string; matchId: string },
): Promise<void> {
  const { db, config, logger } = context;
  const payment = await db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['payments.id', 'payerId', 'providerPaymentId', 'kind', 'amountTetri', 'expiresAt'])
    .where('orderId', '=', orderId)
    .where((eb) => (share ? eb('payerId', '=', share.payerId) : eb('shareId', 'is', null)))
    .where('payments.status', '=', 'pending')
    .where('providerPaymentId', 'is', null)
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
  if (!payment) return;

  const subjectPath = share ? `match/${share.matchId}` : `${payment.kind}/${orderId}`;
  const checkout = await requirePaymentProvider(context)
    .createPayment({
      paymentId: payment.id,
      amountTetri: payment.amountTetri,
      expiresAt: payment.expiresAt,
      language,
      callbackUrl: config.publicUrl + PAYMENT_CALLBACK_PATH,
      returnUrl: `${config.publicUrl}/payment-return/${subjectPath}`,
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
