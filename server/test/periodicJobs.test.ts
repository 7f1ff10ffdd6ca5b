import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { PgBoss } from 'pg-boss';
import { expect, onTestFinished, test } from 'vitest';
import { createScenario } from './support/scenario.ts';
import { startTestServer } from './support/testServer.ts';

test('runs a job that has its own schedule only from its own queue', async () => {
  const server = await startTestServer();
  onTestFinished(server.stopServer);
  const { clock, config } = server.context;
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  onTestFinished(() => boss.stop());
  async function runScheduledJob(queueName) {
    const jobId = await boss.send(queueName);
    await server.drainJobs();
    expect(await boss.findJobs(queueName, { id: jobId })).toMatchObject([{ state: 'completed' }]);
  }
  await createScenario(server).createPlayer();
  const photoPath = join(config.photoDirectory, `${randomUUID()}-large.webp`);
  await writeFile(photoPath, '');
  await utimes(photoPath, clock.getTime(), clock.getTime());
  clock.advanceMinutes(2 * MINUTES_PER_DAY);

  await server.schedulePeriodicJobs();
  const schedules = await boss.getSchedules();
  expect(Object.fromEntries(schedules.map(({ name, cron }) => [name, cron]))).toEqual({
    runPeriodicJobs: '* * * * *',
    deleteOrphanedPhotos: '0 0 * * *',
  });

  await runScheduledJob('runPeriodicJobs');
  expect(await readdir(config.photoDirectory)).toHaveLength(1);
  await runScheduledJob('deleteOrphanedPhotos');
  expect(await readdir(config.photoDirectory)).toEqual([]);
});
