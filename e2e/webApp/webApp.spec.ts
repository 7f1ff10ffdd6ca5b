import { expect } from '@playwright/test';
import { getTranslator } from '../../server/src/translator.ts';
import {
  clickButton,
  expectText,
  getButton,
  openTab,
  waitForServiceWorker,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('is installable, and opens offline in Georgian with a screen that was never loaded', async ({
  server,
  scenario,
  openApp,
}) => {
  const t = getTranslator('ka');
  const club = await scenario.createClub();
  const user = await scenario.createPlayer({ language: 'ka' });
  const page = await openApp('/', { user, language: 'ka', serviceWorkers: 'allow' });
  await expectText(page, club.name);
  await waitForServiceWorker(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  const requestedUrls = [];
  server.app.server.on('request', ({ url }) => requestedUrls.push(url));
  await page.reload();
  await expectText(page, t('connection.offline'));
  await expectText(page, club.name);
  await page.goto('/settings');
  await expect(getButton(page, t('settings.signOut'))).toBeVisible();
  // Proves that the emulation also disconnected the service worker.
  expect(requestedUrls.filter((url) => /^\/(?:settings|_expo)/.test(url))).toEqual([]);
});

// React logs a failed chunk as a console error, so these tests do not use `openApp`.
test.describe('when a chunk fails to load', () => {
  test.use({ serviceWorkers: 'block' });
  test.beforeEach(async ({ page }) => {
    await page.route('**/SignedOutScreen-*.js', (route) => route.fulfill({ status: 404 }), {
      times: 1,
    });
  });

  test('reloads the same screen if a new build was deployed', async ({ page, server }) => {
    const servePreviousBuild = async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(
        /(?<="build-id" content=")\w+/,
        'previous-build',
      );
      await route.fulfill({ response, body });
    };
    await page.route(`${server.origin}/`, servePreviousBuild, { times: 1 });
    await page.goto(server.origin);
    const timeOrigin = await page.evaluate(() => performance.timeOrigin);

    await openTab(page, 'Profile');
    await expect(getButton(page, 'Send code')).toBeVisible();
    await expect(page).toHaveURL(`${server.origin}/profile`);
    expect(await page.evaluate(() => performance.timeOrigin)).toBeGreaterThan(timeOrigin);
  });

  test('offers a retry without reloading if the build is current', async ({ page, server }) => {
    await page.goto(server.origin);
    const timeOrigin = await page.evaluate(() => performance.timeOrigin);

    await openTab(page, 'Profile');
    await clickButton(page, 'Retry');
    await expect(getButton(page, 'Send code')).toBeVisible();
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
  });
});
