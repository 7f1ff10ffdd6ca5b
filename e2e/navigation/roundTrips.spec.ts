import { expect } from '@playwright/test';
import { createMatch } from '../../server/test/support/matches.ts';
import { expectText, getButton, openTab, waitForPlayerScreens } from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

test('shows a linked screen from its first response, without loading the tab under it', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub();
  const page = await openApp(BLANK_PATH);
  const requestedPaths = [];
  const heldRoutes = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await page.route('**/availability*', (route) => void heldRoutes.push(route));
  // The page contains only the grid of the default duration.
  await page.evaluate(() =>
    localStorage.setItem('preferences', '{"courtFilters":{"duration":"90"}}'),
  );
  await page.goto(`/clubs/${club.id}`);

  // The second request follows the acknowledgement of the live subscription.
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[0].continue();
  await expect(getButton(page, /^Court 1, 18:00/)).toBeVisible();
  expect(requestedPaths).not.toContain('/api/v1/clubs');
});

test("requests a linked match while its screen's code downloads", async ({ scenario, openApp }) => {
  const user = await scenario.createPlayer();
  const match = await createMatch(await scenario.createClub(), [user], {
    description: 'Bring balls',
  });
  const page = await openApp(BLANK_PATH, { user });
  const { promise, resolve: releaseCode } = Promise.withResolvers();
  await page.route('**/MatchScreen-*.js', (route) => promise.then(() => route.continue()));
  const responses = ['/me', match.path].map((path) => page.waitForResponse(`**/api/v1${path}`));
  await page.goto(match.path, { waitUntil: 'commit' });
  await Promise.all(responses);

  await page.route('**/api/**', () => {});
  releaseCode();
  await expectText(page, 'Bring balls');
});

test('opens another tab without a request for code, once the first screen is idle', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp('/', { user: await scenario.createPlayer() });
  await waitForPlayerScreens(page);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openTab(page, 'Tournaments');
  await expectText(page, 'Create tournament');
  expect(requestedUrls.filter((url) => url.endsWith('.js'))).toEqual([]);
});
