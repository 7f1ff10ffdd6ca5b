import { LRUCache } from 'lru-cache';
import { fromKysely, PgBoss, type Queue } from 'pg-boss';
import type { Logger } from 'pino';
import type { AnyJob, Context, Dependencies, QueuedJob } from './context.ts';
import { buildClientOptions } from './database/connection.ts';
import type { Database } from './database/schema.ts';
import { createJobWorkers } from './jobWorkers.ts';

const JOB_TIMEOUT_SECONDS = 300;
const COMPLETED_JOB_RETENTION_SECONDS = 3600;
/** A commit wakes a worker, so polling finds only retries, delayed jobs and a stopped process's jobs. */
const POLLING_INTERVAL_SECONDS = 5;
const PERIODIC_POLLING_INTERVAL_SECONDS = 10;
const REPEATED_ERROR_INTERVAL_MS = 60_000;

/** One job is queued or running at a time. A missed heartbeat fails the job of a process that died. */
const PERIODIC_QUEUE_OPTIONS = { policy: 'exclusive', heartbeatSeconds: 30, expireInSeconds: 3600 };

/** In a database outage every worker fails on every poll, so each cause is logged once a minute. */
function logQueueErrors(boss: PgBoss, logger: Logger): void {
  const recentCauses = new LRUCache<string, true>({ max: 100, ttl: REPEATED_ERROR_INTERVAL_MS });
  boss.on('error', ({ code, message }: NodeJS.ErrnoException) => {
    const reason = message.replace(/ \(Queue: .*/s, '');
    if (recentCauses.has(reason)) return;
    recentCauses.set(reason, true);
    logger.error({ code, reason }, 'job queue error');
  });
}

export async function startJobQueue({ config, logger }: Dependencies) {
  const boss = new PgBoss({ ...buildClientOptions(config), max: 2 });
  logQueueErrors(boss, logger);
  await boss.start();
  const { startWorkers, ...workers } = createJobWorkers(boss);

  function createQueue(job: AnyJob, options?: Omit<Queue, 'name'>) {
    return boss.createQueue(job.name, {
      retryLimit: job.retryLimit,
      retryDelay: job.retryDelaySeconds ?? 0,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      deleteAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
      ...options,
    });
  }

  return {
    ...workers,
    startQueue: async (context: Context, job: AnyJob) => {
      await createQueue(job);
      await startWorkers(context, job, POLLING_INTERVAL_SECONDS);
    },
    /** The occurrences of `cron` that pass while no process runs produce one job at the next start. */
    startPeriodicQueue: async (context: Context, job: AnyJob, cron: string) => {
      await createQueue(job, PERIODIC_QUEUE_OPTIONS);
      await startWorkers(context, { ...job, concurrency: 1 }, PERIODIC_POLLING_INTERVAL_SECONDS);
      await boss.schedule(job.name, cron, null, { missed: 'once' });
    },
    /** Deletes the schedules and queues that another version left, whose jobs no worker would take. */
    deleteOtherPeriodicQueues: async (queueNames: readonly string[]) => {
      for (const { name, key } of await boss.getSchedules()) {
        if (queueNames.includes(name)) continue;
        await boss.unschedule(name, key);
        await boss.deleteQueue(name);
      }
    },
    insertJobs: async (db: Database, name: string, jobs: readonly QueuedJob[]) => {
      await boss.insert(
        name,
        jobs.map(({ payload, delaySeconds }) => ({ data: payload, startAfter: delaySeconds })),
        { db: fromKysely(db.withoutPlugins()) },
      );
    },
  };
}

export type RunningJobQueue = Awaited<ReturnType<typeof startJobQueue>>;
