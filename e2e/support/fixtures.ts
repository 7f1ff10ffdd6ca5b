import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../server/src/config.ts';
import { buildServerFixtures } from '../../server/test/support/serverFixtures.ts';

const MAP_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#DDE7DA' } }],
};

/** The browser logs every error status and lost connection, which tests cause on purpose. */
const NETWORK_LOG = /Failed to load resource|WebSocket connection/;

function buildStorageState(origin, { user, language }) {
  const values = {
    language,
    session: user && JSON.stringify({ token: user.token, user: { id: user.id } }),
  };
  const localStorage = Object.entries(values).flatMap(([name, value]) =>
    value ? { name, value } : [],
  );
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The server also serves the built web app. */
export const test = baseTest.extend({
  ...buildServerFixtures({ webDirectory: join(PROJECT_DIRECTORY, 'app/dist') }),

  /** Opens `path` on a new device and returns its page. A console error there fails the test. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const consoleErrors = [];
    await use(async (path, { user, language, ...contextOptions } = {}) => {
      const storageState = buildStorageState(server.origin, { user, language });
      const context = await browser.newContext({
        baseURL: server.origin,
        storageState,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      await context.route(server.context.config.mapStyleUrl, (route) =>
        route.fulfill({ json: MAP_STYLE }),
      );
      context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
