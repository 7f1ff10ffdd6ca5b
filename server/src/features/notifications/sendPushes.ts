import { splitIntoChunks } from '../../chunks.ts';
import type { Context } from '../../context.ts';
import { MAX_PUSH_BATCH_SIZE, type PushMessage, type PushTicket } from '../../ports.ts';
import type { Delivery } from './deliveryStatus.ts';

export type OutgoingPush = PushMessage & { delivery: Delivery };
/** A failure without `errorCode` is that of the whole request. */
type PushResult = OutgoingPush & (PushTicket | { status: 'failed' });

async function attemptBatch(
  { pushNotifier, logger }: Context,
  pushes: readonly OutgoingPush[],
): Promise<PushResult[]> {
  const tickets = await pushNotifier?.sendMessages(pushes).catch((error: unknown) => {
    logger.warn({ err: error, messageCount: pushes.length }, 'push request failed');
    return undefined;
  });
  return pushes.map((push, index) => ({ ...push, ...(tickets?.[index] ?? { status: 'failed' }) }));
}

/** Sends `pushes` in batches, repeats each failed one once, and returns every final result. */
export async function sendPushes(
  context: Context,
  pushes: readonly OutgoingPush[],
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  for (const batch of splitIntoChunks(pushes, MAX_PUSH_BATCH_SIZE)) {
    const firstResults = await attemptBatch(context, batch);
    const failedResults = firstResults.filter(({ status }) => status === 'failed');
    results.push(...firstResults.filter(({ status }) => status !== 'failed'));
    if (failedResults.length > 0) results.push(...(await attemptBatch(context, failedResults)));
  }
  return results;
}
