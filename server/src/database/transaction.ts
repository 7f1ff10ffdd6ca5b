import type { Effect } from '@padel/core/contract/effects.ts';
import type { Channel } from '@padel/core/contract/live.ts';
import type { Context, DeferredHandler, QueuedJob, Transaction } from '../context.ts';
import { assertEffectsConfirmed } from '../http/assertEffectsConfirmed.ts';
import { isDeadlock } from './errors.ts';

const MAX_DEADLOCK_RETRIES = 3;

async function attemptTransaction<Result>(
  context: Context,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const channels = new Set<Channel>();
  const jobs: QueuedJob[] = [];
  const effects: Effect[] = [];
  const itemsByHandler = new Map<DeferredHandler<never>, unknown[]>();
  const result = await context.db.transaction().execute(async (db) => {
    const transaction: Transaction = {
      db,
      now: context.clock.getTime(),
      orderHandlers: context.orderHandlers,
      lockedActorIds: new Set(),
      emitEvent: async (name, event) => {
        for (const handlers of context.eventHandlers) await handlers[name]?.(transaction, event);
      },
      enqueueJob: ({ name }, payload, options) => void jobs.push({ name, payload, ...options }),
      deferItem: (handler, item) => {
        const items = itemsByHandler.get(handler) ?? [];
        items.push(item);
        itemsByHandler.set(handler, items);
      },
      showsEffects: Boolean(context.confirmedEffects),
      recordEffect: (effect) => void effects.push(effect),
      publishUpdate: (channel) => void channels.add(channel),
    };
    const callbackResult = await callback(transaction);
    for (const [handler, items] of itemsByHandler) {
      itemsByHandler.delete(handler);
      await handler(transaction, items as never[]);
    }
    assertEffectsConfirmed(effects, context.confirmedEffects);
    for (const [name, queueJobs] of Map.groupBy(jobs, (job) => job.name))
      await context.jobQueue.insertJobs(db, name, queueJobs);
    return callbackResult;
  });
  for (const channel of channels) context.publishUpdate(channel);
  for (const { name } of jobs) context.jobQueue.notifyWorker(name);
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
