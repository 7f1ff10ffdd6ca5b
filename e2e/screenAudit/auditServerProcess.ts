// Test servers for a test runner that cannot load the server's modules. A message names a case file.
// The reply has that file's cases, and the origin of a new server with their data.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getDatabaseName } from '../../server/dev/databases.ts';
import { readDevConfig } from '../../server/dev/environment.ts';
import { seedDemoData } from '../../server/dev/seed/index.ts';
import { createScenario } from '../../server/test/support/scenario.ts';
import { createTestDatabase } from '../../server/test/support/testDatabase.ts';
import {
  createFakes,
  listenOnLoopback,
  startTestServer,
} from '../../server/test/support/testServer.ts';
import { loadCases } from './screenCases.ts';

// Seeding takes longer than mounting a file's cases, so every server copies one seeded database.
const templateUrl = await createTestDatabase();
const environment = { PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'padel-photos-')) };
const config = readDevConfig({ ...environment, DATABASE_URL: templateUrl, LOG_LEVEL: 'silent' });
const seedServer = await listenOnLoopback({ ...createFakes(), config });
const demo = await seedDemoData(seedServer.context);
await seedServer.drainJobs();
await seedServer.stopServer();
process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(templateUrl);

let server;

async function replaceServer(fileName) {
  await server?.stopServer();
  server = await startTestServer({ environment });
  const cases = await loadCases(fileName, { demo, server, scenario: createScenario(server) });
  return {
    origin: server.origin,
    cases: cases.map(({ name, path, user }) => ({
      name,
      path,
      session: user && { token: user.token, user: { id: user.id } },
    })),
  };
}

async function releaseResources() {
  await server?.stopServer();
  await dropDatabase(templateUrl);
  await rm(environment.PHOTO_DIRECTORY, { recursive: true, force: true });
}

process.on(
  'message',
  (fileName) => void replaceServer(fileName).then((reply) => process.send(reply)),
);
process.once('disconnect', () => void releaseResources());
process.send('ready');
