import { inspect } from 'node:util';
import { test as baseTest, expect } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createProviders } from '../../src/adapters/createProviders.ts';
import { createLogger } from '../../src/logger.ts';
import { startProviderMocks } from '../mocks/providerMocks.ts';
import { createScenario } from './scenario.ts';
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
  server: async ({ createAdapters, clock, logLines }, use) => {
    const logger = createLogger(
      { logLevel: 'warn' },
      { write: (line) => logLines.push(JSON.parse(line)) },
    );
    const server = await startTestServer({ ...createAdapters(LONG_TIMEOUT), clock, logger });
    await use(server);
    await server.stopServer();
  },
  /** Replaces one of the running server's adapters with one that has `overrides` in its environment. */
  configureAdapter: ({ server, createAdapters }, use) =>
    use((name, overrides) =>
      Object.assign(server.dependencies[name], createAdapters(overrides)[name]),
    ),
  scenario: ({ server }, use) => use(createScenario(server)),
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
