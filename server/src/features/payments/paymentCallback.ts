import { API_PREFIX } from '@padel/core/contract/route.ts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { synchronizePayment } from './paymentStatus.ts';

export const PAYMENT_CALLBACK_PATH = `${API_PREFIX}/payment-callbacks`;

/** A callback only names a payment. Its status is then read from the provider, so order and repeats do not matter. */
export function registerPaymentCallback(app: FastifyInstance, context: Context): void {
  const { paymentProvider } = context;
  if (!paymentProvider) return;
  // The signature covers the raw bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  app.post<{ Body?: Buffer }>(
    PAYMENT_CALLBACK_PATH,
    async ({ body = Buffer.alloc(0), headers }, reply) => {
      const providerPaymentId = paymentProvider.verifyCallback({ body, headers });
      if (!providerPaymentId) throw new ApiError('unauthenticated');
      if (!(await synchronizePayment(context, providerPaymentId)))
        throw new ApiError('card_payment_unavailable');
      return reply.send();
    },
  );
}
