/** Admits holders in arrival order while their weights sum to at most `capacity`. */
export function createSemaphore(capacity: number) {
  const waiters: { weight: number; admit: () => void }[] = [];
  let usedWeight = 0;

  function admitWaiters() {
    while (waiters[0] && usedWeight + waiters[0].weight <= capacity) {
      usedWeight += waiters[0].weight;
      waiters.shift()?.admit();
    }
  }

  return {
    isIdle: () => usedWeight === 0,
    /** Holds `weight`, which must not exceed `capacity`, until the result of `callback` settles. */
    runTask: async <Result>(weight: number, callback: () => Promise<Result>): Promise<Result> => {
      await new Promise<void>((admit) => {
        waiters.push({ weight, admit });
        admitWaiters();
      });
      try {
        return await callback();
      } finally {
        usedWeight -= weight;
        admitWaiters();
      }
    },
  };
}

export type Semaphore = ReturnType<typeof createSemaphore>;
