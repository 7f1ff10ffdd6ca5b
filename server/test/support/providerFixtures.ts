import { inspect } from 'node:util';
import { test as baseTest, expect } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createProviders } from '../../src/adapters/createProviders.ts';
import { startProviderMocks } from '../mocks/providerMocks.ts';
import { createScenario } from './scenario.ts';
import { START_TIME } from './slots.ts';
import { startTestServer } from './testServer.ts';

/** For a request that is never answered. A response may take longer on a busy machine. */
export const SHORT_TIMEOUT = { PROVIDER_TIMEOUT_MS: '50' };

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
  scenario: async ({ createAdapters, clock }, use) => {
    const server = await startTestServer({ ...createAdapters(), clock });
    await use(createScenario(server));
    await server.stopServer();
  },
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
