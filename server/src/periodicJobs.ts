import type { Context } from './context.ts';
import type { RunningJobQueue } from './jobQueue.ts';

/** Must be idempotent: a run whose heartbeat is lost can overlap the next one. */
type PeriodicHandler = (context: Context, now: Date) => Promise<void>;

/** `cron` is in UTC. The name of `handler` is the name of the job's queue. */
type Schedule = Readonly<{ cron: string; handler: PeriodicHandler }>;

/** A plain function runs every minute. */
export type PeriodicJob = PeriodicHandler | Schedule;

export function createPeriodicJobRunner(
  context: Context,
  jobQueue: RunningJobQueue,
  periodicJobs: readonly PeriodicJob[],
) {
  const schedules = periodicJobs.map((job) =>
    typeof job === 'function' ? { cron: '* * * * *', handler: job } : job,
  );
  const runHandler = (handler: PeriodicHandler) => handler(context, context.clock.getTime());

  return {
    /** Runs every periodic job once, in turn and outside its queue, whatever its schedule. */
    runPeriodicJobs: async () => {
      for (const { handler } of schedules) {
        await runHandler(handler).catch((error: unknown) =>
          context.logger.error({ err: error, job: handler.name }, 'job failed'),
        );
      }
    },
    schedulePeriodicJobs: async () => {
      await jobQueue.deleteOtherPeriodicQueues(schedules.map(({ handler }) => handler.name));
      for (const { cron, handler } of schedules) {
        const job = { name: handler.name, retryLimit: 0, handler: () => runHandler(handler) };
        await jobQueue.startPeriodicQueue(context, job, cron);
      }
    },
  };
}
