import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getDatabaseName } from '../../server/dev/databases.ts';
import { readDevConfig } from '../../server/dev/environment.ts';
import { seedDemoData } from '../../server/dev/seed/index.ts';
import { createTestDatabase } from '../../server/test/support/testDatabase.ts';
import {
  createFakes,
  listenOnLoopback,
  startTestServer,
} from '../../server/test/support/testServer.ts';
import { assignLongNames } from './longNames.ts';

/** Seeding takes longer than visiting a file's cases, so every server copies one seeded database. */
export async function createDemoTemplate({ hasLongNames = false } = {}) {
  const databaseUrl = await createTestDatabase();
  const environment = { PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'padel-photos-')) };
  const config = readDevConfig({ ...environment, DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
  const seedServer = await listenOnLoopback({ ...createFakes(), config });
  const demo = await seedDemoData(seedServer.context);
  if (hasLongNames) await assignLongNames(seedServer.context.db, demo);
  await seedServer.drainJobs();
  await seedServer.stopServer();
  return {
    demo,
    startServer: (options = {}) =>
      startTestServer({
        ...options,
        templateName: getDatabaseName(databaseUrl),
        environment: { ...options.environment, ...environment },
      }),
    deleteTemplate: async () => {
      await dropDatabase(databaseUrl);
      await rm(environment.PHOTO_DIRECTORY, { recursive: true, force: true });
    },
  };
}
