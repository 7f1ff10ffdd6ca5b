import { rm } from 'node:fs/promises';
import getPort from 'get-port';
import { dropDatabase } from '../../dev/databases.ts';
import { forkProductionProcess } from './productionProcess.ts';
import { test as providerTest } from './providerFixtures.ts';
import { createTestDatabase } from './testDatabase.ts';
import { createWebDirectory } from './webDirectory.ts';

export const test = providerTest.extend({
  environment: async ({ mocks }, use) => {
    const port = await getPort({ host: '127.0.0.1' });
    const environment = {
      ...mocks.environment,
      DATABASE_URL: await createTestDatabase(),
      WEB_DIRECTORY: await createWebDirectory(),
      SESSION_SECRET: 'production-test-session-secret-0000',
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
    };
    await use(environment);
    await dropDatabase(environment.DATABASE_URL);
    await rm(environment.WEB_DIRECTORY, { recursive: true });
  },
  forkServer: async ({ environment }, use) => {
    let server;
    await use((overrides) => (server = forkProductionProcess({ ...environment, ...overrides })));
    await server?.stopProcess('SIGKILL');
  },
});
