import type { FastifyInstance } from 'fastify';
import { PAYMENT_CALLBACK_PATH } from '../src/features/payments/paymentCallback.ts';
import type { PaymentProvider, PaymentStatus } from '../src/ports.ts';

/** An in-memory acquirer. Its id for a payment is the server's own. */
export function createFakePaymentProvider() {
  const statusByPaymentId = new Map<string, PaymentStatus>();
  const refundByKey = new Map<string, { paymentId: string; amountTetri: number }>();
  const getRefundedTetri = (paymentId: string) =>
    [...refundByKey.values()]
      .filter((refund) => refund.paymentId === paymentId)
      .reduce((sumTetri, refund) => sumTetri + refund.amountTetri, 0);
  const provider: PaymentProvider = {
    createPayment: ({ paymentId, returnUrl }) =>
      Promise.resolve({
        providerPaymentId: paymentId,
        checkoutUrl: new URL(`/dev/checkout/${paymentId}#${new URL(returnUrl).pathname}`, returnUrl)
          .href,
      }),
    getPaymentStatus: ({ paymentId }) =>
      Promise.resolve(statusByPaymentId.get(paymentId) ?? 'pending'),
    verifyCallback: ({ body }) =>
      statusByPaymentId.has(body.toString()) ? { providerPaymentId: body.toString() } : undefined,
    requestRefund: ({ idempotencyKey, paymentId, amountTetri, refundTetri }) => {
      if (refundByKey.has(idempotencyKey)) return Promise.resolve({ status: 'completed' });
      if (getRefundedTetri(paymentId) + refundTetri > amountTetri)
        return Promise.resolve({ status: 'rejected' });
      refundByKey.set(idempotencyKey, { paymentId, amountTetri: refundTetri });
      return Promise.resolve({ status: 'completed' });
    },
    getRefundStatus: () => Promise.resolve('completed'),
  };
  return {
    ...provider,
    /** Changes the provider's record without a callback. */
    setPaymentStatus: (paymentId: string, status: PaymentStatus) =>
      void statusByPaymentId.set(paymentId, status),
    listRefunds: () => [...refundByKey.values()],
  };
}

export type FakePaymentProvider = ReturnType<typeof createFakePaymentProvider>;

/** Finalizes a payment at the fake provider, then delivers its callback to `app`. */
export async function finalizePayment(
  app: FastifyInstance,
  provider: FakePaymentProvider,
  paymentId: string,
  status: PaymentStatus,
): Promise<void> {
  provider.setPaymentStatus(paymentId, status);
  const { statusCode } = await app.inject({
    method: 'POST',
    url: PAYMENT_CALLBACK_PATH,
    body: paymentId,
    headers: { 'content-type': 'text/plain' },
  });
  if (statusCode !== 200)
    throw new Error(`Payment callback for ${paymentId} returned status ${statusCode}`);
}
