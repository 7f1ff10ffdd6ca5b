import { prepareForResets } from './databaseReset.ts';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';

/** Returns fixtures for Vitest or Playwright. A worker has one server, and each test starts with no rows. */
export function buildServerFixtures(serverOptions?) {
  // Vitest sets a worker fixture up once per `test.extend`, and each server holds up to 17 connections.
  let startedServer;
  return {
    workerServer: [
      async ({}, use) => {
        if (startedServer) return use(startedServer);
        startedServer = await startTestServer(serverOptions);
        await prepareForResets(startedServer.context.db);
        await use(startedServer);
        await startedServer.stopServer();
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
