import { Semaphore, type SemaphoreInterface, withTimeout } from 'async-mutex';
import type { Config } from '../config.ts';
import { ApiError } from '../http/ApiError.ts';

/** How many tasks of one subject run at once in a process. */
const CONCURRENCY_BY_KIND = { class: 1, club: 2, court: 1, match: 1, tournament: 1 };
const MAX_WAITING_TASKS = 2000;
/** While this many tasks wait, a pause follows each contended turn, so that they leave CPU time to other requests. */
const MIN_PACED_TASKS = 50;
const PAUSE_MS = 5;

type Queue = { semaphore: SemaphoreInterface; taskCount: number };

/** The app resends a write after this error, with the same `Idempotency-Key`. */
const OVERLOAD_ERROR = new ApiError('service_unavailable', { retryAfterSeconds: 1 });

/**
 * Makes the writes that contend for a subject wait in this process, in the order of their arrival.
 * Waiting for the subject's row lock instead, each would hold one of the pool's connections.
 */
export function createAdmissionQueue({ databaseTimeoutMs }: Pick<Config, 'databaseTimeoutMs'>) {
  const queueBySubject = new Map<string, Queue>();
  let waitingCount = 0;

  /** `task` holds the subject's turn, so it must not call a provider. */
  async function runInTurn<Result>(
    kind: keyof typeof CONCURRENCY_BY_KIND,
    id: string,
    task: (turn: { hasWaited: boolean }) => Promise<Result>,
  ): Promise<Result> {
    const [subject, concurrency] = [`${kind}:${id}`, CONCURRENCY_BY_KIND[kind]];
    const queue = queueBySubject.get(subject) ?? {
      semaphore: withTimeout(new Semaphore(concurrency), databaseTimeoutMs, OVERLOAD_ERROR),
      taskCount: 0,
    };
    const hasWaited = queue.taskCount >= concurrency;
    if (hasWaited && waitingCount >= MAX_WAITING_TASKS) throw OVERLOAD_ERROR;

    queueBySubject.set(subject, queue);
    queue.taskCount += 1;
    waitingCount += 1;
    let endTurn: (() => void) | undefined;
    try {
      [, endTurn] = await queue.semaphore.acquire().finally(() => (waitingCount -= 1));
      return await task({ hasWaited });
    } finally {
      const isPaced = waitingCount >= MIN_PACED_TASKS && queue.taskCount > concurrency;
      if (endTurn && isPaced) setTimeout(endTurn, PAUSE_MS);
      else endTurn?.();
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queueBySubject.delete(subject);
    }
  }

  return { runInTurn, countWaitingTasks: () => waitingCount };
}

export type AdmissionQueue = ReturnType<typeof createAdmissionQueue>;
