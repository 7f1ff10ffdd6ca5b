export const MIN_REFETCH_INTERVAL_MS = 1000;

/**
 * Returns a function that says whether the query `key` may refetch now. If not, `refetchQuery` is
 * called when the query's interval ends, once for all the refused calls.
 */
export function createRefetchThrottle<Key>(
  refetchQuery: (key: Key) => void,
): (key: Key) => boolean {
  /** Has an entry for each query that was refetched within the interval. */
  const isOutdatedByKey = new Map<string, boolean>();

  return function claimRefetch(key) {
    const keyJson = JSON.stringify(key);
    const isThrottled = isOutdatedByKey.has(keyJson);
    isOutdatedByKey.set(keyJson, isThrottled);
    if (isThrottled) return false;
    setTimeout(() => {
      const isOutdated = isOutdatedByKey.get(keyJson);
      isOutdatedByKey.delete(keyJson);
      if (isOutdated && claimRefetch(key)) refetchQuery(key);
    }, MIN_REFETCH_INTERVAL_MS);
    return true;
  };
}
