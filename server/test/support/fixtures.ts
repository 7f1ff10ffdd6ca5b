import { test as baseTest } from 'vitest';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';

/** A worker has one server, and each test starts with no rows. */
export const test = baseTest.extend({
  workerServer: [
    async ({}, use) => {
      const server = await startTestServer();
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
  codeSender: ({ server }, use) => use(server.dependencies.codeSender),
  payments: ({ server }, use) => use(server.dependencies.paymentProvider),
  pushNotifier: ({ server }, use) => use(server.dependencies.pushNotifier),
});
