// Every write is idempotent or carries a key, so resending it is how the app learns its outcome.
import { isOnlineAtom, unansweredWriteCountAtom } from '../state/connection';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { RequestError, toRequestError } from './RequestError';

const FIRST_RESEND_DELAY_MS = 1000;
const MAX_RESEND_DELAY_MS = 15_000;

const pendingWrites = new Set<Promise<void>>();

/**
 * A refetch waits for this. Otherwise a screen could show a write's result before its answer, and
 * take the user's own booking for someone else's.
 */
export function waitForPendingWrites(): Promise<unknown> {
  return Promise.all(pendingWrites);
}

/** Resolves when the callback given to `subscribe` is called, or when `signal` aborts. */
function waitForEvent(
  signal: AbortSignal,
  subscribe: (callback: () => void) => () => void,
): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const unsubscribe = subscribe(finishWaiting);
    function finishWaiting() {
      signal.removeEventListener('abort', finishWaiting);
      unsubscribe();
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

function waitForReconnection(signal: AbortSignal, timeoutMs: number): Promise<void> {
  return waitForEvent(signal, (callback) => {
    const timer = setTimeout(callback, timeoutMs);
    const unsubscribe = store.sub(isOnlineAtom, () => store.get(isOnlineAtom) && callback());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
}

/** `service_unavailable` includes a proxy's timeout and a database connection lost at the commit. */
function isUnanswered(cause: unknown): boolean {
  const { code } = toRequestError(cause);
  return code === 'network_error' || code === 'service_unavailable';
}

async function resendWrite<Response>(
  sendWrite: () => Promise<Response>,
  signal: AbortSignal,
): Promise<Response> {
  const session = store.get(sessionAtom);
  let failureCount = 0;
  try {
    do {
      try {
        return await sendWrite();
      } catch (cause) {
        if (!isUnanswered(cause)) throw cause;
      }
      if (failureCount === 0) store.set(unansweredWriteCountAtom, (count) => count + 1);
      const delayMs = FIRST_RESEND_DELAY_MS * (2 ** failureCount - 1);
      failureCount += 1;
      await waitForReconnection(signal, Math.min(delayMs, MAX_RESEND_DELAY_MS));
    } while (!signal.aborted && store.get(sessionAtom) === session);
    throw new RequestError('outcome_unknown');
  } finally {
    if (failureCount > 0) store.set(unansweredWriteCountAtom, (count) => count - 1);
  }
}

/**
 * Calls `sendWrite` until the server answers: again at once, then with backoff and on reconnection.
 * After `signal` aborts or the session changes, it resends nothing and rejects with `outcome_unknown`.
 */
export function sendUntilAnswered<Response>(
  sendWrite: () => Promise<Response>,
  signal: AbortSignal,
): Promise<Response> {
  const answer = resendWrite(sendWrite, signal);
  const pendingWrite = waitForEvent(signal, (callback) => {
    // The timer lets the caller handle the answer before the waiting refetches continue.
    void Promise.allSettled([answer]).then(() => setTimeout(callback));
    return () => {};
  });
  pendingWrites.add(pendingWrite);
  void pendingWrite.then(() => pendingWrites.delete(pendingWrite));
  return answer;
}
