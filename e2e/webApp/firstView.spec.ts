import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { expectText, getButton } from '../support/actions.ts';
import {
  BLANK_PATH,
  getFirstView,
  test as baseTest,
  waitForHandOver,
} from '../support/fixtures.ts';

const MAX_SHIFT_PX = 2;
const SLOT_NAME = 'Court 2, 18:00, 70 ₾';

const getLink = (scope, name) => getFirstView(scope).getByRole('link', { name });

const test = baseTest.extend({
  /** Opens `path`, and holds the requests for `heldUrl` until `releaseApp` is called. */
  openLink: ({ openApp }, use) =>
    use(async (path, { heldUrl = '**/_expo/**', ...options } = {}) => {
      const page = await openApp(BLANK_PATH, options);
      const { promise, resolve: releaseApp } = Promise.withResolvers();
      await page.route(heldUrl, (route) => promise.then(() => route.continue()));
      await page.goto(path, { waitUntil: 'commit' });
      return { page, releaseApp };
    }),
});

async function expectSameBox({ page, releaseApp }, viewElement, appElement) {
  const expectedBox = await viewElement.boundingBox();
  releaseApp();
  await waitForHandOver(page);
  for (const [name, value] of Object.entries(await appElement.boundingBox()))
    expect(Math.abs(value - expectedBox[name]), name).toBeLessThanOrEqual(MAX_SHIFT_PX);
}

const TWO_SPORTS = [{ isIndoor: true }, {}, {}, { sport: 'tennis' }];
const LAYOUT_CASES = {
  'on a phone': { club: { photoIds: [randomUUID()] } },
  'for two sports, in Georgian at 320 px': {
    club: { courts: TWO_SPORTS, name: 'ვაკის პადელისა და ჩოგბურთის კლუბი' },
    device: { locale: 'ka', viewport: { width: 320, height: 700 } },
  },
  'beside the sidebar, at a searched time': {
    club: { courts: TWO_SPORTS, photoIds: [randomUUID()] },
    device: { viewport: { width: 1280, height: 820 }, colorScheme: 'dark' },
    query: '?from=660&to=780',
  },
  'in a grid that was scrolled both ways': { club: { courtCount: 16 }, slot: 'Court 9, 19:00' },
};

for (const [title, layout] of Object.entries(LAYOUT_CASES)) {
  test(`keeps a slot in its position at the hand-over ${title}`, async ({ scenario, openLink }) => {
    const { club, device, query = '', slot = 'Court 2, 11:00' } = layout;
    const { slug } = await scenario.createClub(club);
    const link = await openLink(`/c/${slug}${query}`, device);
    await getLink(link.page, slot).scrollIntoViewIfNeeded();
    await expectSameBox(link, getLink(link.page, slot), getButton(link.page, new RegExp(slot)));
  });
}

for (const [moment, heldUrl] of Object.entries({
  'before the bundle has arrived': '**/_expo/**',
  'while the app waits for its grid': '**/availability*',
})) {
  test(`opens a slot that is tapped ${moment}, without a reload`, async ({
    scenario,
    openLink,
  }) => {
    const club = await scenario.createClub();
    const user = await scenario.createPlayer();
    const { page, releaseApp } = await openLink(`/clubs/${club.id}`, { user, heldUrl });
    if (heldUrl.includes('availability')) await page.locator('#root h1').waitFor();
    await getLink(page, 'Fri 5').click();
    await expect(getLink(page, 'Fri 5')).toHaveAttribute('aria-current');
    const timeOrigin = await page.evaluate(() => performance.timeOrigin);

    await getLink(page, SLOT_NAME).click();
    releaseApp();
    await expect(getButton(page, 'Book for 70 ₾')).toBeVisible();
    for (const text of ['Friday, 5 March', '18:00–19:00', 'Court 2']) await expectText(page, text);

    await page.goBack();
    await expect(getButton(page, SLOT_NAME)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Friday, 5 March' })).toBeChecked();
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
  });
}

test("opens a slot that is tapped in Telegram, in Telegram's theme", async ({
  scenario,
  openLink,
}) => {
  const club = await scenario.createClub();
  await scenario.createPlayer({ telegramId: '1001' });
  const { page, releaseApp } = await openLink(
    `/dev/telegram?colorScheme=dark&startParam=club_${club.id}`,
  );
  const app = page.frameLocator('iframe');
  await expect(getFirstView(app)).toHaveCSS('background-color', 'rgb(12, 17, 29)');

  await getLink(app, SLOT_NAME).click();
  releaseApp();
  await expect(getButton(app, 'Book for 70 ₾')).toBeVisible();
});

test("replaces the list prices with a signed-in player's own", async ({ scenario, openLink }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await desk.updateCustomer(await scenario.linkCustomer(club, player), { discountPercent: 15 });
  const { page, releaseApp } = await openLink(`/clubs/${club.id}`, { user: player });

  await getLink(page, SLOT_NAME).click();
  releaseApp();
  await expect(getButton(page, 'Book for 59.50 ₾')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Court 2, 18:00, 59.50 ₾')).toBeVisible();
});

test("keeps a match's free seats in their position at the hand-over", async ({
  scenario,
  openLink,
}) => {
  const { path } = await createMatch(await scenario.createClub(), [await scenario.createPlayer()]);
  const link = await openLink(path);
  const heading = link.page.getByRole('heading', { name: '3 seats left' });
  await expectSameBox(link, heading, heading);
});

test("keeps a tournament's heading in its position, above the sign-in form", async ({
  scenario,
  openLink,
}) => {
  const link = await openLink((await createTournament(scenario)).path);
  const heading = link.page.getByRole('heading', { name: 'Americano' });
  await expectSameBox(link, heading, heading);
  await expect(getButton(link.page, 'Send code')).toBeVisible();
});
