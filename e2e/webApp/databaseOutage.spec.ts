import { join } from 'node:path';
import { expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../server/src/config.ts';
import { startProxiedServer } from '../../server/test/support/databaseProxy.ts';
import {
  clickButton,
  expectText,
  getButton,
  getText,
  waitForStoredHomeScreen,
} from '../support/actions.ts';
import { test as baseTest } from '../support/fixtures.ts';

const BANNER_TEXT = 'The service is unavailable. Showing saved data.';

const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await startProxiedServer({ webDirectory: join(PROJECT_DIRECTORY, 'app/dist') });
    await use(server);
    await server.stopServer();
  },
});

test('shows cached clubs with a banner while the database is unavailable, then books', async ({
  server,
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const player = await scenario.createPlayer();
  const page = await openApp('/', { user: player });
  await waitForStoredHomeScreen(page);

  server.proxy.startOutage('refusal');
  await page.reload();
  await expectText(page, BANNER_TEXT);
  await expectText(page, 'Blue Ridge Padel');
  await expect(getButton(page, '10:30 50 ₾')).toBeDisabled();

  await server.proxy.endOutage();
  await expect(getText(page, BANNER_TEXT)).toHaveCount(0, { timeout: 30_000 });
  await clickButton(page, '10:30 50 ₾');
  await clickButton(page, 'Book for 50 ₾');
  await expect.poll(async () => (await player.callApi('GET /bookings')).items).toHaveLength(1);
});
