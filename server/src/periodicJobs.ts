import type { Context } from './context.ts';
import type { RunningJobQueue } from './jobQueue.ts';

/** May run on two processes at once, so it must be idempotent. */
type PeriodicHandler = (context: Context, now: Date) => Promise<void>;

/** `cron` is in UTC. pg-boss stores the schedule under `queueName`. */
type Schedule = Readonly<{ queueName: string; cron: string; handlers: readonly PeriodicHandler[] }>;

/** A plain function runs every minute. */
export type PeriodicJob = PeriodicHandler | Schedule;

export function createPeriodicJobRunner(
  context: Context,
  jobQueue: RunningJobQueue,
  periodicJobs: readonly PeriodicJob[],
) {
  const schedules: Schedule[] = [
    {
      queueName: 'runPeriodicJobs',
      cron: '* * * * *',
      handlers: periodicJobs.filter((job) => typeof job === 'function'),
    },
    ...periodicJobs.filter((job) => typeof job !== 'function'),
  ];

  async function runHandlers(handlers: readonly PeriodicHandler[]) {
    for (const handler of handlers) {
      await handler(context, context.clock.getTime()).catch((error: unknown) =>
        context.logger.error({ err: error, job: handler.name }, 'periodic job failed'),
      );
    }
  }

  return {
    /** Runs every periodic job once, whatever its schedule. */
    runPeriodicJobs: () => runHandlers(schedules.flatMap(({ handlers }) => handlers)),
    schedulePeriodicJobs: async () => {
      for (const { queueName, cron, handlers } of schedules) {
        await jobQueue.startWorker(context, {
          name: queueName,
          retryLimit: 0,
          handler: () => runHandlers(handlers),
        });
        await jobQueue.scheduleJob(queueName, cron);
      }
    },
  };
}
