import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const SIMULATION_TESTS = 'server/test/simulation/*.test.ts';

const SERVER_OPTIONS = {
  globalSetup: ['server/test/support/testDatabase.ts'],
  setupFiles: ['core/test/setup.ts'],
  isolate: false,
  testTimeout: 60_000,
  // The forked server processes then share their compiled code.
  env: { NODE_COMPILE_CACHE: join(import.meta.dirname, 'node_modules/.cache/node') },
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    // A worker's server opens up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/test/**/*.test.ts'],
          setupFiles: ['core/test/setup.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...SERVER_OPTIONS,
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: [SIMULATION_TESTS],
        },
      },
      // It runs last and alone, because its server processes need about 50 connections.
      {
        test: {
          ...SERVER_OPTIONS,
          name: 'simulation',
          include: [SIMULATION_TESTS],
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
