import { test as baseTest } from 'vitest';
import { buildServerFixtures } from './serverFixtures.ts';

export const test = baseTest.extend({
  ...buildServerFixtures(),
  codeSender: ({ server }, use) => use(server.dependencies.codeSender),
  payments: ({ server }, use) => use(server.dependencies.paymentProvider),
  pushNotifier: ({ server }, use) => use(server.dependencies.pushNotifier),
});
