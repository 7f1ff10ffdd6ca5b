import { setImmediate } from 'node:timers/promises';

/** A read that hangs delays the next one by at most this time. */
const MAX_WAIT_MS = 1000;

type Batch<Item, Result> = { items: Item[]; isStarted: boolean; result: Promise<Result> };

function waitForRead(result: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    void Promise.allSettled([result]).then(() => resolve(clearTimeout(timer)));
  });
}

/**
 * Returns a function that runs `read` for one `source` and `key` at a time. The calls of one turn of
 * the event loop, or during a read, share the next read, which receives their `items`. They resolve in
 * the order of arrival. No call gets a read that started before it, so no result is stale.
 */
export function shareReads<Source extends object, Key, Result, Item = never>(
  read: (source: Source, key: Key, items: readonly Item[]) => Promise<Result>,
): (source: Source, key: Key, ...items: Item[]) => Promise<Readonly<Result>> {
  const lastBatchesBySource = new WeakMap<Source, Map<string, Batch<Item, Result>>>();

  return (source, key, ...items) => {
    const lastBatchByKey =
      lastBatchesBySource.get(source) ?? new Map<string, Batch<Item, Result>>();
    lastBatchesBySource.set(source, lastBatchByKey);
    const keyJson = JSON.stringify(key);
    const lastBatch = lastBatchByKey.get(keyJson);
    if (lastBatch && !lastBatch.isStarted) {
      lastBatch.items.push(...items);
      return lastBatch.result;
    }

    async function runBatch(): Promise<Result> {
      await (lastBatch ? waitForRead(lastBatch.result) : setImmediate());
      batch.isStarted = true;
      try {
        return await read(source, key, items);
      } finally {
        if (lastBatchByKey.get(keyJson) === batch) lastBatchByKey.delete(keyJson);
      }
    }
    const batch = { items, isStarted: false, result: runBatch() };
    lastBatchByKey.set(keyJson, batch);
    return batch.result;
  };
}
