import { expect } from '@playwright/test';
import { buildSlot, buildTbilisiTime, TODAY, TOMORROW } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  getButton,
  getText,
  openFilters,
  openTab,
  waitForStoredHomeScreen,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const listLabels = (locator) =>
  locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.replace(/\s/g, ' ')));

test('acceptance 2: shows every remaining hour of an empty club with its price', async ({
  scenario,
  clock,
  openApp,
}) => {
  await scenario.createClub({ courtCount: 1, dailyHours: [{ start: 540, end: 1320 }] });
  clock.setTime(buildTbilisiTime(TODAY, '15:40'));
  const page = await openApp('/');
  await expectText(page, '6 free hours');
  await clickButton(page, /^Blue Ridge Padel/);

  const eveningSlots = [
    '17:00',
    '17:30',
    '18:00',
    '18:30',
    '19:00',
    '19:30',
    '20:00',
    '20:30',
    '21:00',
  ].map((time) => `${time}, 70`);
  await expect
    .poll(() => listLabels(getButton(page, /^Court 1,/)))
    .toEqual(['16:00, 50', '16:30, 60', ...eveningSlots].map((slot) => `Court 1, ${slot} ₾`));
});

test('searches by date, window and duration, sorts the clubs, and keeps the search across a reload', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub({ name: 'Near', latitude: 41.71, longitude: 44.8 });
  await scenario.createClub({
    name: 'Cheap',
    latitude: 41.75,
    longitude: 44.8,
    priceRules: [{ start: 480, end: 1560, hourlyRateTetri: 3000 }],
  });
  const page = await openApp('/', {
    user: await scenario.createPlayer(),
    permissions: ['geolocation'],
    geolocation: { latitude: 41.700123, longitude: 44.8 },
  });
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await expectText(page, '1.1 km');
  expect(await listLabels(page.getByRole('group'))).toEqual(['Near', 'Cheap']);

  await chooseOption(page, 'Friday, 5 March');
  await openFilters(page);
  await clickButton(page, 'Evening');
  await openFilters(page);
  await chooseOption(page, '90 min');
  await openFilters(page);
  await chooseOption(page, 'Cheapest');
  await expect(page).toHaveURL(/sort=price/);
  await page.reload();
  await expect.poll(() => listLabels(page.getByRole('group'))).toEqual(['Cheap', 'Near']);

  await clickButton(page, '18:00 45 ₾');
  await clickButton(page, 'Book for 45 ₾');
  await expectText(page, 'Your court is booked');
  await expectText(page, '18:00–19:30');
  expect(requests.join()).not.toContain('41.700');
});

test("selects indoor courts, and a club's duration, with one tap each", async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub({ name: 'Hall', courts: [{ isIndoor: true }] });
  await scenario.createClub({ name: 'Garden', courts: [{ isIndoor: false }] });
  const page = await openApp('/');
  await expectText(page, 'Garden');
  await page.getByRole('checkbox', { name: 'Indoor' }).click();
  await expect.poll(() => listLabels(page.getByRole('group'))).toEqual(['Hall']);

  await clickButton(page, /^Hall/);
  await chooseOption(page, '90 min');
  await expect(getButton(page, 'Court 1, 18:00, 105 ₾')).toBeVisible();
});

test('keeps an edited time window when another filter closes the sheet', async ({ openApp }) => {
  const page = await openApp('/');
  await openFilters(page);
  await clickButton(page, 'From: 18:00');
  await chooseOption(page, '19:00');
  await chooseOption(page, '90 min');
  await expect(getButton(page, 'Filters · 19:00–22:00 · 90 min')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`shows Tbilisi's dates and times on a device in ${timezoneId}`, async ({
    scenario,
    clock,
    openApp,
  }) => {
    await scenario.createClub();
    // Los Angeles is then on the previous date, and Auckland on the next.
    clock.setTime(buildTbilisiTime(TODAY, timezoneId === 'Pacific/Auckland' ? '16:00' : '10:00'));
    const page = await openApp('/', { user: await scenario.createPlayer(), timezoneId });
    await expect(page.getByRole('radio', { name: 'Monday, 1 March', checked: true })).toContainText(
      'Today',
    );
    await clickButton(page, /^Blue Ridge Padel/);
    await clickButton(page, 'Court 1, 18:00, 70 ₾');
    await expectText(page, '18:00–19:00');
    await expectText(page, 'Today, Monday, 1 March');
  });
}

test("offers last night's remaining slots after midnight", async ({ scenario, clock, openApp }) => {
  await scenario.createClub();
  clock.setTime(buildTbilisiTime(TOMORROW, '00:30'));
  const page = await openApp('/');
  await getText(page, 'Tonight').click();
  await expect(getButton(page, '01:00 Mon–Tue 70 ₾')).toBeVisible();
});

test('selects a club by its map pin, and lists addresses when the map fails', async ({
  server,
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  await scenario.createClub({ name: 'Lakeside', address: '2 Shore Path', latitude: 41.74 });
  const page = await openApp('/?view=map');
  await clickButton(page, 'Lakeside');
  await expect(page.getByRole('group', { name: 'Lakeside' })).toBeVisible();
  await expect(getButton(page, 'Lakeside')).toHaveCSS('opacity', '1');
  await expect(getButton(page, 'Blue Ridge Padel')).toHaveCSS('opacity', '0.5');

  await page.route(server.context.config.mapStyleUrl, (route) => route.abort());
  await page.reload();
  await expectText(page, '2 Shore Path');
});

test('draws nothing larger than the screen in the grid of a large club', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 12 });
  const page = await openApp(`/clubs/${club.id}`);
  await getButton(page, /^Court 12, 01:00/).scrollIntoViewIfNeeded();
  await expect(getButton(page, /^Court 11, 23:00/)).toBeVisible();
  const edgeLengths = await page
    .locator('svg')
    .evaluateAll((drawings) =>
      drawings.flatMap(({ clientWidth, clientHeight }) => [clientWidth, clientHeight]),
    );
  expect(Math.max(...edgeLengths)).toBeLessThanOrEqual(page.viewportSize().width);
});

test('shares the sport between the header and the tabs of a club with both sports', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub({ courts: [{ sport: 'tennis' }, { sport: 'padel' }] });
  const page = await openApp('/');
  const listEveningSlots = () => listLabels(getButton(page, /^Court \d, 18:00/));
  await clickButton(page, 'Sport and city · Padel · Tbilisi');
  await chooseOption(page, 'Tennis');
  await clickButton(page, /^Blue Ridge Padel/);
  await expect.poll(listEveningSlots).toEqual(['Court 1, 18:00, 70 ₾']);
  await openTab(page, 'Info and map');
  await expectText(page, 'Opening hours');
  await openTab(page, 'Padel');
  await expect.poll(listEveningSlots).toEqual(['Court 2, 18:00, 70 ₾']);
  await clickButton(page, 'Back');
  await expect(getButton(page, 'Switch to tennis')).toBeVisible();
});

test('removes a slot from the grid when another player books it', async ({ scenario, openApp }) => {
  const club = await scenario.createClub();
  const page = await openApp(`/clubs/${club.id}`);
  const slotButton = getButton(page, 'Court 1, 18:00, 70 ₾');
  await expect(slotButton).toBeVisible();
  await (await scenario.createPlayer()).bookCourt(buildSlot(club, { date: TODAY }));
  await expect(slotButton).toBeHidden();
});

test('acceptance 11: shows cached clubs with a banner and disables booking when offline', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const page = await openApp('/', { user: await scenario.createPlayer() });
  await clickButton(page, '10:30 50 ₾');
  await expect(getButton(page, 'Book for 50 ₾')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Book for 50 ₾')).toBeDisabled();
  await clickButton(page, 'Back');
  await expectText(page, /^Offline/);
  await expectText(page, 'Blue Ridge Padel');
  await expect(getButton(page, '10:30 50 ₾')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getButton(page, '10:30 50 ₾')).toBeEnabled();
});

test('keeps the session and lists across a restart while the server is unreachable, then recovers', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const page = await openApp('/', { user: await scenario.createPlayer({ displayName: 'Nino' }) });
  await waitForStoredHomeScreen(page);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expectText(page, /^Offline/);
  await expectText(page, 'Blue Ridge Padel');
  await openTab(page, 'Profile');
  await expectText(page, 'Nino');

  await page.unrouteAll();
  await expect(getText(page, /^Offline/)).toHaveCount(0, { timeout: 30_000 });
});
