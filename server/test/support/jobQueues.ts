import { PgBoss } from 'pg-boss';
import { expect } from 'vitest';
import { test as providerTest } from './providerFixtures.ts';

/** Tests of the server's real queues, with the real adapters against the mock providers. */
export const test = providerTest.extend({
  boss: async ({ server }, use) => {
    const connectionString = server.context.config.databaseUrl;
    const boss = await new PgBoss({ connectionString, schedule: false, supervise: false }).start();
    await use(boss);
    await boss.stop();
  },
});

/** The workers of periodic jobs run until their server stops. */
export const periodicJobTest = test.extend({
  server: async ({ prepareServer }, use) => use(await prepareServer({ needsOwnServer: true })),
  /** Starts the workers of the periodic jobs. The test enqueues each run in place of the schedule. */
  periodicQueues: async ({ server, boss }, use) => {
    await server.schedulePeriodicJobs();
    for (const { name } of await boss.getSchedules()) await boss.unschedule(name);
    await server.drainJobs();

    /** Resolves to the job's id, or to null if the queue refuses it. */
    async function enqueueJob(name) {
      const id = await boss.send(name);
      server.context.jobQueue.notifyWorker(name);
      return id;
    }
    /** Resolves to the job's final state, without waiting for other queues. */
    async function runJob(name) {
      const id = await enqueueJob(name);
      const getState = async () => (await boss.findJobs(name, { id }))[0].state;
      await expect.poll(getState).toMatch(/completed|failed/);
      return getState();
    }
    await use({ enqueueJob, runJob });
  },
});
