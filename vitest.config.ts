import './scripts/shareCompileCache.ts';
import { defineConfig } from 'vitest/config';

const SIMULATION_TESTS = 'server/test/simulation/*.test.ts';

const SHARED_OPTIONS = {
  setupFiles: ['core/test/setup.ts'],
  isolate: false,
  testTimeout: 180_000,
  // Node loads the source itself, as in production. Vite's transform makes each use of an import slower.
  server: { deps: { external: [/\/(?:core|server)\/(?:src|dev)\//] } },
};

const SERVER_OPTIONS = {
  ...SHARED_OPTIONS,
  globalSetup: ['server/test/support/testDatabase.ts'],
  hookTimeout: 180_000,
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    // A worker's server opens up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Dropping a worker's database waits for a checkpoint.
    teardownTimeout: 60_000,
    projects: [
      { test: { ...SHARED_OPTIONS, name: 'core', include: ['core/test/**/*.test.ts'] } },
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
