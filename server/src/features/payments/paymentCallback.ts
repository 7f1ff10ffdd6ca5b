import { Id } from '@padel/core/contract/primitives.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { CallbackPayment } from '../../ports.ts';
import { synchronizePayment } from './paymentStatus.ts';

export const PAYMENT_CALLBACK_PATH = `${API_PREFIX}/payment-callbacks`;

/** A payment whose checkout request timed out has no `providerPaymentId`, so its own id also counts. */
async function isKnownPayment(db: Database, { providerPaymentId, paymentId }: CallbackPayment) {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.or({ providerPaymentId, ...(Id.allows(paymentId) && { id: paymentId }) }))
    .executeTakeFirst();
  return payment !== undefined;
}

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
      const payment = paymentProvider.verifyCallback({ body, headers });
      if (!payment) throw new ApiError('unauthenticated');
      const { providerPaymentId } = payment;
      if (!(await isKnownPayment(context.db, payment))) {
        context.logger.error({ providerPaymentId }, 'callback for an unknown payment');
        await runTransaction(context, ({ emitEvent }) =>
          emitEvent('unknownPaymentDetected', { providerPaymentId }),
        );
        return reply.send();
      }
      if (!(await synchronizePayment(context, providerPaymentId)))
        throw new ApiError('card_payment_unavailable');
      return reply.send();
    },
  );
}
