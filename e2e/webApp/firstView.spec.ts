import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { buildSlot, FRIDAY } from '../../server/test/support/slots.ts';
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
    use(async (path, { heldUrl = '**/_expo/**', preferences = {}, ...options } = {}) => {
      const page = await openApp(BLANK_PATH, options);
      await page.evaluate(
        (json) => localStorage.setItem('preferences', json),
        JSON.stringify(preferences),
      );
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
  'while the app waits for the grid of its stored duration': '**/availability*',
})) {
  test(`opens a slot that is tapped ${moment}, without a reload`, async ({
    scenario,
    openLink,
  }) => {
    const club = await scenario.createClub();
    const user = await scenario.createPlayer();
    const preferences = { courtFilters: { duration: '90' } };
    const { page, releaseApp } = await openLink(`/clubs/${club.id}`, {
      user,
      heldUrl,
      preferences,
    });
    if (heldUrl.includes('availability')) await page.locator('#root h1').waitFor();
    await getLink(page, 'Fri 5').click();
    await expect(getLink(page, 'Fri 5')).toHaveAttribute('aria-current');
    const timeOrigin = await page.evaluate(() => performance.timeOrigin);

    await getLink(page, SLOT_NAME).click();
    releaseApp();
    await expect(getButton(page, 'Book for 70 ₾')).toBeVisible();
    for (const text of ['Friday, 5 March', '18:00–19:00', 'Court 2']) await expectText(page, text);

    await page.goBack();
    await expect(getButton(page, 'Court 2, 18:00, 105 ₾')).toBeVisible();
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

test('hands over without an API response, and then shows a booking that followed the page', async ({
  scenario,
  openLink,
}) => {
  const club = await scenario.createClub();
  const { page, releaseApp } = await openLink(`/c/${club.slug}?date=${FRIDAY}`, {
    heldUrl: '**/api/**',
  });
  await expect(getButton(page, 'Court 1, 18:00, 70 ₾')).toBeVisible({ timeout: 30_000 });

  await (await scenario.createPlayer()).bookCourt(buildSlot(club));
  releaseApp();
  await expect(getButton(page, 'Court 1, 18:00, 70 ₾')).toBeHidden();
  await expect(getButton(page, SLOT_NAME)).toBeVisible();
});

test('opens a slot whose press began before the hand-over', async ({ scenario, openLink }) => {
  const { slug } = await scenario.createClub();
  const { page, releaseApp } = await openLink(`/c/${slug}`, {
    user: await scenario.createPlayer(),
  });
  await getLink(page, 'Court 2, 11:00').hover();
  await page.mouse.down();
  releaseApp();
  await page.locator('#root [aria-label^="Court 2, 11:00"]').waitFor();
  await page.mouse.up();
  await expect(getButton(page, 'Book for 50 ₾')).toBeVisible();
});

test("repeats the app's failed download when a slot is tapped", async ({
  scenario,
  server,
  page,
}) => {
  const { slug } = await scenario.createClub();
  await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
  await page.goto(`${server.origin}/c/${slug}`);
  await getLink(page, SLOT_NAME).click();
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('opens directions and a phone number through Telegram', async ({ scenario, openLink }) => {
  const { slug } = await scenario.createClub({ phone: '+995555010203' });
  const { page } = await openLink(`/c/${slug}?section=info#tgWebAppData=unused`);
  await getLink(page, 'Directions').waitFor();
  await page.evaluate(`{
    window.calls = [];
    window.open = (...parameters) => calls.push(parameters);
    window.TelegramWebviewProxy = { postEvent: window.open };
  }`);
  await getLink(page, 'Directions').click();
  await getLink(page, '555 01 02 03').click();
  expect(await page.evaluate('calls')).toEqual([
    ['web_app_open_link', expect.stringContaining('{"url":"https://')],
    ['tel:+995555010203', '_blank', 'noopener'],
  ]);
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
