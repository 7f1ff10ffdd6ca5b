import type { Channel } from '@padel/core/contract/live.ts';

const SLICE_INTERVAL_MS = 10;
/** A change reaches an audience of any size within about 800 ms. */
const MAX_SLICE_COUNT = 80;
const MIN_SLICE_SIZE = 5;

export type Listener = (channel: Channel, writeId?: string) => void;

/** Records a pending update of `key`. One that several writes or a job have caused has no write id. */
export function addPendingUpdate<Key>(
  writeIdByKey: Map<Key, string | undefined>,
  key: Key,
  writeId: string | undefined,
): void {
  const hasOtherCause = writeIdByKey.has(key) && writeIdByKey.get(key) !== writeId;
  writeIdByKey.set(key, hasOtherCause ? undefined : writeId);
}

/**
 * The listeners of one channel in this process. A few are notified at once, and many in slices,
 * which spreads their refetches. Changes during a listener's wait for its slice share one message.
 */
export function createAudience(channel: Channel) {
  const listeners = new Set<Listener>();
  const pendingWriteIdByListener = new Map<Listener, string | undefined>();
  let sliceTimer: NodeJS.Timeout | undefined;

  function notifySlice() {
    const sliceSize = Math.max(MIN_SLICE_SIZE, Math.ceil(listeners.size / MAX_SLICE_COUNT));
    for (const [listener, writeId] of pendingWriteIdByListener.entries().take(sliceSize)) {
      pendingWriteIdByListener.delete(listener);
      listener(channel, writeId);
    }
    sliceTimer =
      pendingWriteIdByListener.size > 0 ? setTimeout(notifySlice, SLICE_INTERVAL_MS) : undefined;
  }

  return {
    isEmpty: () => listeners.size === 0,
    addListener: (listener: Listener) => void listeners.add(listener),
    removeListener: (listener: Listener) => {
      listeners.delete(listener);
      pendingWriteIdByListener.delete(listener);
    },
    notifyListeners: (writeId?: string) => {
      for (const listener of listeners)
        addPendingUpdate(pendingWriteIdByListener, listener, writeId);
      if (!sliceTimer) notifySlice();
    },
  };
}

export type Audience = ReturnType<typeof createAudience>;
