import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/support/testDatabase.ts',

  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 820 },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu-compositing'],
    },
  },
});
