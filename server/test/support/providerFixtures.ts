import { inspect } from 'node:util';
import { expect } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createProviders } from '../../src/adapters/createProviders.ts';
import { startProviderMocks } from '../mocks/providerMocks.ts';
import { test as baseTest } from './fixtures.ts';
import { START_TIME } from './slots.ts';
import { startTestServer } from './testServer.ts';

/** For a request that is never answered. A response may take longer on a busy machine. */
export const SHORT_TIMEOUT = { PROVIDER_TIMEOUT_MS: '50' };
/** No request that a mock holds times out within a test. */
export const LONG_TIMEOUT = { PROVIDER_TIMEOUT_MS: '60000' };

/** Tests of the real adapters against the mock providers. */
export const test = baseTest.extend({
  clock: ({}, use) => use(createAdjustableClock(() => Date.parse(START_TIME))),
  mocks: async ({}, use) => {
    const mocks = await startProviderMocks();
    await use(mocks);
    await mocks.stopMocks();
  },
  createAdapters: ({ mocks, clock }, use) =>
    use((overrides) => {
      const environment = { ...mocks.environment, ...overrides };
      return createProviders(environment, { config: readDevConfig(environment), clock });
    }),
  logLines: ({}, use) => use([]),
  /**
   * Returns the worker's server with the real adapters. A test that changes the schema, the queues
   * or `environment` needs a server of its own.
   */
  prepareServer: async ({ workerServer, createAdapters, clock, logLines }, use) => {
    const logDestination = { write: (line) => logLines.push(JSON.parse(line)) };
    let ownServer;
    await use(async ({ environment, needsOwnServer = Boolean(environment), ...adapters } = {}) => {
      const dependencies = { ...createAdapters(LONG_TIMEOUT), clock, logDestination, ...adapters };
      if (needsOwnServer) ownServer = await startTestServer({ ...dependencies, environment });
      else await workerServer.resetState(dependencies);
      return ownServer ?? workerServer;
    });
    await ownServer?.stopServer();
  },
  server: async ({ prepareServer }, use) => use(await prepareServer()),
  /** Replaces one of the running server's adapters with one that has `overrides` in its environment. */
  configureAdapter: ({ server, createAdapters }, use) =>
    use((name, overrides) =>
      Object.assign(server.dependencies[name], createAdapters(overrides)[name]),
    ),
});

/** Asserts that `promise` rejects with `expectedMessage`, and with no other data on the error. */
export async function expectProviderError(promise, expectedMessage) {
  const error = await promise.then(
    (value) => expect.unreachable(`Resolved to ${inspect(value)}`),
    (reason) => reason,
  );
  expect(error.message).toBe(expectedMessage);
  expect(Object.getOwnPropertyNames(error).toSorted()).toEqual(['message', 'stack']);
}
