import { expect } from '@playwright/test';
import { createClassScenario } from '../../server/test/support/classes.ts';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import {
  clickButton,
  expectText,
  getButton,
  openTab,
  waitForPlayerScreens,
  waitForStoredHomeScreen,
} from '../support/actions.ts';
import {
  buildConsolePath,
  DESKTOP_VIEWPORT,
  getEntry,
  getOrderLines,
  getPanel,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('shows courts that were stored two days ago under their own date', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const page = await openApp('/', { user: await scenario.createPlayer() });
  await waitForStoredHomeScreen(page);
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.install({ time: buildTbilisiTime('2027-03-03', '10:00') });
  await page.reload();

  await expectText(page, 'Blue Ridge Padel');
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Mon1');
  await expect(page.getByRole('radio', { name: 'Tuesday, 2 March' })).toHaveText('Tue2');
  await expect(page.getByRole('radio', { name: 'Wednesday, 3 March' })).toHaveText('Today3');
});

test('opens a calendar entry offline, and loads its lines on reconnection', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ customerPhone: '555 12 34 56' });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(getEntry(page, /^Walk-in/)).toBeVisible();
  await page.context().setOffline(true);
  await getEntry(page, /^Walk-in/).click();
  await expect(getPanel(page)).toContainText(/due18:00–19:00Friday, 5 MarchCourt 1\+995\s555/);

  await page.context().setOffline(false);
  await expect(getOrderLines(page)).toBeVisible();
});

test("opens one of the player's listed matches offline", async ({ scenario, openApp }) => {
  const user = await scenario.createPlayer();
  await createMatch(await scenario.createClub(), [user], { description: 'Bring balls' });
  const page = await openApp('/matches?view=current', { user });
  await expectText(page, '3 seats left');
  await waitForPlayerScreens(page);
  await page.context().setOffline(true);
  await clickButton(page, /^Fri, 5 Mar, 18:00/);
  await expectText(page, 'Bring balls');
});

test("opens another player's listed match offline, and loads its details on reconnection", async ({
  scenario,
  openApp,
}) => {
  const [user, organiser] = await scenario.createPlayers(2);
  await createMatch(await scenario.createClub(), [organiser], { description: 'Bring balls' });
  const page = await openApp('/matches', { user });
  await expectText(page, '3 seats left');
  await waitForPlayerScreens(page);
  await page.context().setOffline(true);
  await clickButton(page, /Fri, 5 Mar, 18:00/);
  await expectText(page.getByRole('group', { name: 'Team 1' }), organiser.displayName);

  await page.context().setOffline(false);
  await expectText(page, 'Bring balls');
});

test('opens a listed class, coach and club offline with the data of their lists', async ({
  server,
  scenario,
  openApp,
}) => {
  const { student } = await createClassScenario(server, scenario, { title: 'First steps' });
  const page = await openApp('/', { user: student });
  await waitForStoredHomeScreen(page);
  await openTab(page, 'Coaches');
  for (const name of [/First steps/, /^Levan A\./])
    await expect(getButton(page, name)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());

  await clickButton(page, /First steps/);
  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, /^Levan A\./);
  for (const text of ['Not available offline', 'Levan A.']) await expectText(page, text);
  await clickButton(page, 'Back');
  await openTab(page, 'Courts');
  await clickButton(page, /^Blue Ridge Padel/);
  await expect(getButton(page, /^Directions/)).toBeVisible();
});

test('opens a court block offline, with all of its courts', async ({ scenario, openApp }) => {
  const { club, manager } = await createFrontDesk(scenario);
  await manager.callApi('POST /clubs/:clubId/court-blocks', {
    params: { clubId: club.id },
    body: {
      courtIds: club.courts.slice(0, 2).map(({ id }) => id),
      startsAt: buildTbilisiTime(FRIDAY, '10:00'),
      endsAt: buildTbilisiTime(FRIDAY, '12:00'),
      reason: 'Rain',
    },
  });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(getEntry(page, /Rain/)).toHaveCount(2);
  await page.context().setOffline(true);
  await getEntry(page, /Rain/).last().click();
  await expect(getPanel(page)).toContainText('Rain10:00–12:00Friday, 5 MarchCourt 1, Court 2');
});
