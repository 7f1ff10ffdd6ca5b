import './scripts/shareCompileCache.ts';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/support/testDatabase.ts',
  // Node loads these itself, which is faster than Playwright's Babel.
  build: { external: ['**/{core,server}/{src,dev,test}/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // A third worker uses the time in which the others wait for the app's timers.
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 820 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--disable-gpu-compositing',
        // Each context still has its own renderer, but no spare one.
        '--renderer-process-limit=1',
        // A page lives for seconds, which is too short for V8's optimizing compilers to pay off.
        '--js-flags=--max-opt=1 --min-semi-space-size=16',
      ],
    },
  },
});
