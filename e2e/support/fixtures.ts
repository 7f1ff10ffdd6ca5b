import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../server/src/config.ts';
import { buildServerFixtures } from '../../server/test/support/serverFixtures.ts';
import { serveMapStyle } from './mapStyleServer.ts';

/** A page on the app's origin that does not start the app. */
export const BLANK_PATH = '/icon.svg';

/** The browser logs every error status and lost connection, which tests cause on purpose. */
const NETWORK_LOG = /Failed to load resource|WebSocket connection/;

export const getFirstView = (scope) => scope.locator('#first-view');

/** Waits until the app has started and replaced the page's first view, if it has one. */
export const waitForHandOver = (scope) =>
  expect(getFirstView(scope)).toHaveCount(0, { timeout: 30_000 });

function buildStorageItems({ user, language }) {
  const values = {
    language,
    session: user && JSON.stringify({ token: user.token, user: { id: user.id } }),
  };
  return Object.entries(values).flatMap(([name, value]) => (value ? { name, value } : []));
}

/** Runs in the page. */
function replaceStorage(items) {
  if (window !== window.top) return;
  sessionStorage.clear();
  localStorage.clear();
  for (const { name, value } of items) localStorage.setItem(name, value);
}

/** Like `openApp` with empty storage, but faster, because `page` keeps the app's compiled code. */
export async function reopenApp(page, path, options) {
  await page.goto(BLANK_PATH);
  await page.evaluate(replaceStorage, buildStorageItems(options));
  await page.goto(path);
  await waitForHandOver(page);
}

/** The server also serves the built web app. */
export const SERVER_OPTIONS = {
  webDirectory: join(PROJECT_DIRECTORY, 'app/dist'),
  environment: { MAP_STYLE_URL: await serveMapStyle() },
};

export const test = baseTest.extend({
  ...buildServerFixtures(SERVER_OPTIONS),

  /** Opens `path` on a new device and returns its page. A console error there fails the test. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const consoleErrors = [];
    await use(async (path, { user, language, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.origin,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      // `storageState` would start another renderer process to write the items.
      const script = await page.addInitScript(
        replaceStorage,
        buildStorageItems({ user, language }),
      );
      await page.goto(path);
      await script.dispose();
      await waitForHandOver(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
