/** A read that hangs delays the next one by at most this time. */
const MAX_WAIT_MS = 1000;

type Batch<Item, Result> = { items: Item[]; isStarted: boolean; result: Promise<Result> };

function waitForRead(result: Promise<unknown> | undefined): Promise<void> {
  return new Promise((resolve) => {
    if (!result) return resolve();
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    void Promise.allSettled([result]).then(() => resolve(clearTimeout(timer)));
  });
}

/**
 * Returns a function that runs `read` for one `source` and `key` at a time. The calls that arrive
 * during a read share the next one, which receives their `items`, and resolve in the order of arrival.
 * No call gets a read that started before it, so no result is stale. Callers must not mutate it.
 */
export function shareReads<Source extends object, Result, Item = never>(
  read: (source: Source, key: string, items: readonly Item[]) => Promise<Result>,
): (source: Source, key: string, ...items: Item[]) => Promise<Result> {
  const lastBatchesBySource = new WeakMap<Source, Map<string, Batch<Item, Result>>>();

  return (source, key, ...items) => {
    const lastBatchByKey =
      lastBatchesBySource.get(source) ?? new Map<string, Batch<Item, Result>>();
    lastBatchesBySource.set(source, lastBatchByKey);
    const lastBatch = lastBatchByKey.get(key);
    if (lastBatch && !lastBatch.isStarted) {
      lastBatch.items.push(...items);
      return lastBatch.result;
    }

    async function runBatch(): Promise<Result> {
      await waitForRead(lastBatch?.result);
      batch.isStarted = true;
      try {
        return await read(source, key, items);
      } finally {
        if (lastBatchByKey.get(key) === batch) lastBatchByKey.delete(key);
      }
    }
    const batch = { items, isStarted: false, result: runBatch() };
    lastBatchByKey.set(key, batch);
    return batch.result;
  };
}
