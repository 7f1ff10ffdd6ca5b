import type { Job as StoredJob, PgBoss, StopOptions } from 'pg-boss';
import type { AnyJob, Context } from './context.ts';

const DEFAULT_CONCURRENCY = 8;

/** The results leave out the error, because pg-boss would store all its properties. */
async function runBatch(context: Context, job: AnyJob, batch: readonly StoredJob<never>[]) {
  const payloads = batch.map(({ data }) => data);
  try {
    if ('batchHandler' in job) await job.batchHandler(context, payloads);
    else for (const payload of payloads) await job.handler(context, payload);
    return batch.map(({ id }) => ({ id, status: 'completed' as const }));
  } catch (error) {
    context.logger.error({ err: error, job: job.name, jobId: batch[0]?.id }, 'job failed');
    return batch.map(({ id }) => ({ id, status: 'failed' as const }));
  }
}

/**
 * Keeps one idle worker per queue: a worker that takes a batch starts another, up to the job's
 * `concurrency`. So a slow batch delays no later one, and an idle queue is polled only once,
 * whereas each worker of pg-boss's `localConcurrency` would poll it.
 */
export function createJobWorkers(boss: PgBoss) {
  const idleIdsByName = new Map<string, Set<string>>();
  let workerRemovals = Promise.resolve();
  let isStopping = false;

  async function startWorkers(context: Context, job: AnyJob, pollingIntervalSeconds: number) {
    const { name, concurrency = DEFAULT_CONCURRENCY } = job;
    const batchSize = 'batchSize' in job ? job.batchSize : 1;
    const options = { batchSize, pollingIntervalSeconds, perJobResults: true } as const;
    const idleIds = new Set<string>();
    idleIdsByName.set(name, idleIds);
    let workerCount = 0;

    function releaseWorker(id: string): void {
      if (idleIds.size === 0) {
        idleIds.add(id);
        boss.notifyWorker(id);
        return;
      }
      workerCount -= 1;
      const removal = boss.offWork(name, { id, wait: true });
      workerRemovals = workerRemovals.then(() => removal);
    }

    async function addWorker(): Promise<void> {
      workerCount += 1;
      const id: string = await boss.work<never, unknown, typeof options>(
        name,
        options,
        async (batch) => {
          idleIds.delete(id);
          if (idleIds.size === 0 && workerCount < concurrency && !isStopping) await addWorker();
          const results = await runBatch(context, job, batch);
          releaseWorker(id);
          return results;
        },
      );
      idleIds.add(id);
    }

    await addWorker();
  }

  return {
    startWorkers,
    notifyWorker: (name: string) => {
      for (const id of idleIdsByName.get(name) ?? []) boss.notifyWorker(id);
    },
    /** `boss.drain` does not wait for a worker that is being removed, or for the jobs it enqueued. */
    drainJobs: async () => {
      let awaitedRemovals;
      do {
        awaitedRemovals = workerRemovals;
        await awaitedRemovals;
        await boss.drain();
      } while (awaitedRemovals !== workerRemovals);
    },
    stopWorkers: (options?: StopOptions) => {
      isStopping = true;
      return boss.stop(options);
    },
  };
}
