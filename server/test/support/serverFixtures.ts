import { prepareForResets } from './databaseReset.ts';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';

/** Returns fixtures for Vitest or Playwright. A worker has one server, and each test starts with no rows. */
export function buildServerFixtures(serverOptions?) {
  return {
    workerServer: [
      async ({}, use) => {
        const server = await startTestServer(serverOptions);
        await prepareForResets(server.context.db);
        await use(server);
        await server.stopServer();
      },
      { scope: 'worker' },
    ],
    server: async ({ workerServer }, use) => {
      await workerServer.resetState();
      await use(workerServer);
    },
    scenario: async ({ server }, use) => {
      const scenario = createScenario(server);
      await use(scenario);
      await scenario.stopServerProcesses();
    },
    clock: ({ server }, use) => use(server.dependencies.clock),
  };
}
