import { fromKysely, PgBoss } from 'pg-boss';
import type { Context, Dependencies, Job } from './context.ts';
import { buildClientOptions } from './database/connection.ts';
import type { Database } from './database/schema.ts';

const JOBS_PER_BATCH = 8;

const JOB_TIMEOUT_SECONDS = 300;
const COMPLETED_JOB_RETENTION_SECONDS = 3600;

export async function startJobQueue({ config, logger }: Dependencies) {
  const boss = new PgBoss({ ...buildClientOptions(config), max: 2 });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue error'));
  await boss.start();
  const workerIdByName = new Map<string, string>();

  async function startWorker(
    context: Context,
    { name, retryLimit, retryDelaySeconds = 0, handler }: Job<never>,
  ) {
    await boss.createQueue(name, {
      retryLimit,
      retryDelay: retryDelaySeconds,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      deleteAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
    });
    const options = {
      batchSize: JOBS_PER_BATCH,
      burstWhenBatchFull: true,
      perJobResults: true,
    } as const;
    const workerId = await boss.work<never, unknown, typeof options>(name, options, (jobs) =>
      Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await handler(context, data);
            return { id, status: 'completed' as const };
          } catch (error) {
            logger.error({ err: error, job: name, jobId: id }, 'job failed');
            return { id, status: 'failed' as const };
          }
        }),
      ),
    );
    workerIdByName.set(name, workerId);
  }

  return {
    startWorker,
    insertJob: async (db: Database, name: string, payload: object) => {
      await boss.send(name, payload, { db: fromKysely(db.withoutPlugins()) });
    },
    notifyWorker: (name: string) => {
      const workerId = workerIdByName.get(name);
      if (workerId) boss.notifyWorker(workerId);
    },
    /** The occurrences of `cron` that pass while no process runs produce one job at the next start. */
    scheduleJob: (name: string, cron: string) =>
      boss.schedule(name, cron, null, { missed: 'once' }),
    drainJobs: () => boss.drain(),
    stopWorkers: () => boss.stop(),
  };
}

export type RunningJobQueue = Awaited<ReturnType<typeof startJobQueue>>;
