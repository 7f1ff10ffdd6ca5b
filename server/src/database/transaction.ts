import type { Channel } from '@padel/core/contract/live.ts';
import type { Context, Transaction } from '../context.ts';
import { isDeadlock } from './errors.ts';

const MAX_DEADLOCK_RETRIES = 3;

async function attemptTransaction<Result>(
  context: Context,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const channels = new Set<Channel>();
  const jobNames = new Set<string>();
  const result = await context.db.transaction().execute((db) => {
    const transaction: Transaction = {
      db,
      now: context.clock.getTime(),
      orderHandlers: context.orderHandlers,
      emitEvent: async (name, event) => {
        for (const handlers of context.eventHandlers) await handlers[name]?.(transaction, event);
      },
      enqueueJob: async ({ name }, payload) => {
        await context.jobQueue.insertJob(db, name, payload);
        jobNames.add(name);
      },
      publishUpdate: (channel) => void channels.add(channel),
    };
    return callback(transaction);
  });
  for (const channel of channels) context.publishUpdate(channel);
  for (const name of jobNames) context.jobQueue.notifyWorker(name);
  return result;
}

/** Runs `callback` in a read-committed transaction, and runs it again after a deadlock. */
export async function runTransaction<Result>(
  context: Context,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await attemptTransaction(context, callback);
    } catch (error) {
      if (!isDeadlock(error) || retryCount === MAX_DEADLOCK_RETRIES) throw error;
      context.logger.warn({ err: error, retryCount }, 'retrying a transaction after a deadlock');
    }
  }
}
