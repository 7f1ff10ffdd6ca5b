import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../src/database/transaction.ts';

/** Does what an authentic callback for an unknown payment does. Returns the incident's id. */
export function emitUnknownPayment(context, providerPaymentId = randomUUID()) {
  return runTransaction(context, async ({ db, emitEvent }) => {
    await emitEvent('unknownPaymentDetected', { providerPaymentId });
    const { id } = await db
      .selectFrom('incidents')
      .select('id')
      .where('subject', '=', providerPaymentId)
      .executeTakeFirstOrThrow();
    return id;
  });
}
