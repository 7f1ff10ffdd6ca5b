import { rm } from 'node:fs/promises';
import { test as baseTest } from 'vitest';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';
import { createWebDirectory } from './webDirectory.ts';

export const CERTIFICATE_FINGERPRINT = Array(32).fill('AB').join(':');

const environment = {
  MAP_STYLE_URL: 'https://styles.example/liberty?key=1',
  MAP_TILE_ORIGINS: 'https://tiles.example',
  TRUSTED_PROXIES: '10.0.0.0/8',
  IOS_APP_ID: 'ABCDE12345.com.example.padel',
  ANDROID_PACKAGE_NAME: 'com.example.padel',
  ANDROID_CERTIFICATE_FINGERPRINTS: CERTIFICATE_FINGERPRINT,
};

/** The tests of a file share one server, which also serves a web app. */
export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const webDirectory = await createWebDirectory();
      const server = await startTestServer({ webDirectory, environment });
      await use(server);
      await server.stopServer();
      await rm(webDirectory, { recursive: true });
    },
    { scope: 'file' },
  ],
  scenario: ({ server }, use) => use(createScenario(server)),
});
