import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { TODAY, TOMORROW } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { clickButton, expectText, fillField, getButton, getText } from '../support/actions.ts';
import { buildConsolePath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

test('shows Reconnecting within 30 s of a silent socket failure, and then the current scores', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const [firstGame, secondGame] = await tournament.startRound(1);
  const page = await openApp(BLANK_PATH, { viewport: DESKTOP_VIEWPORT });
  let isDroppingMessages = false;
  await page.routeWebSocket('**/live', (socket) =>
    socket.connectToServer().onMessage((message) => isDroppingMessages || socket.send(message)),
  );
  await page.clock.install();
  await page.goto(`${tournament.path}/scoreboard`);
  await tournament.sendScore(firstGame, [15, 6]);
  await expectText(page, /^15$/);

  isDroppingMessages = true;
  await page.clock.runFor(30_000);
  await expectText(page, 'Reconnecting');
  await tournament.sendScore(secondGame, [19, 2]);

  isDroppingMessages = false;
  await page.clock.runFor(15_000);
  await expectText(page, /^19$/);
  await expect(getText(page, 'Reconnecting')).toHaveCount(0);
});

test('follows the match list, with at most one refetch a second', async ({
  server,
  scenario,
  openApp,
}) => {
  const [viewer, organiser, partner] = await scenario.createPlayers(3);
  const page = await openApp('/matches', { user: viewer });
  await expectText(page, 'No open matches');
  const match = await createMatch(await scenario.createClub(), [organiser]);
  await expectText(page, '3 seats left');

  let refetchCount = 0;
  page.on('request', (request) => (refetchCount += Number(request.url().includes('/v1/matches?'))));
  const startMs = performance.now();
  const timer = setInterval(() => server.context.publishUpdate(`match-list:${viewer.cityId}`), 20);
  await expect
    .poll(() => refetchCount)
    .toBeGreaterThan(2)
    .finally(() => clearInterval(timer));
  expect(refetchCount).toBeLessThanOrEqual((performance.now() - startMs) / 1000 + 2);

  await match.takeSeat(partner, 1);
  await expectText(page, '2 seats left');
});

test("refetches a club's grid only for its date, and only while the page is visible", async ({
  scenario,
  openApp,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const page = await openApp(BLANK_PATH);
  const [messages, paths] = [[], []];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => messages.push(payload)),
  );
  await page.clock.install();
  await page.goto(`/clubs/${club.id}?date=${TOMORROW}`);
  const countDayMessages = () =>
    messages.filter((text) => text.includes(`${club.id}:${TOMORROW}`)).length;
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  /** Returns the club's paths that the page has requested since the last call. */
  async function takePaths(expectedMessageCount) {
    await expect.poll(countDayMessages).toBe(expectedMessageCount);
    await page.clock.runFor(2000);
    // Requests are reported in order, so this one follows every refetch.
    await page.evaluate(() => fetch('/api/v1/health'));
    return paths.splice(0).filter((path) => path.startsWith('/api/v1/clubs/'));
  }
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await takePaths(1);
  const gridPath = `/api/v1/clubs/${club.id}/availability`;

  await desk.createBooking({ date: TODAY });
  await desk.createBooking({ date: TOMORROW });
  expect(await takePaths(2)).toEqual([gridPath]);

  await setVisibility('hidden');
  await desk.createBooking({ date: TOMORROW, courtIndex: 1 });
  expect(await takePaths(3)).toEqual([]);

  await setVisibility('visible');
  expect(await takePaths(4)).toContain(gridPath);
});

test("refetches once after its own write, which the account's other device follows", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const path = '/settings/notifications';
  const [page, otherPage] = await Promise.all([openApp(path, { user }), openApp(path, { user })]);
  await page.clock.install();
  await expect(page.getByRole('switch').first()).toBeChecked();
  await page.waitForLoadState('networkidle');
  const methods = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/v1/me') && methods.push(request.method()),
  );

  await page.getByRole('switch').first().click();
  await expect(otherPage.getByRole('switch').first()).not.toBeChecked();
  const listMethodsFromWrite = () => methods.slice(methods.indexOf('PATCH'));
  await expect.poll(listMethodsFromWrite).toContain('GET');
  await page.clock.runFor(2000);
  expect(listMethodsFromWrite()).toEqual(['PATCH', 'GET']);
});

for (const [name, query] of Object.entries({ default: {}, chosen: { date: TODAY } })) {
  test(`books the new day in a calendar left open overnight on its ${name} date`, async ({
    scenario,
    clock,
    openApp,
  }) => {
    const { club, manager, desk } = await createFrontDesk(scenario);
    const page = await openApp(BLANK_PATH, { user: manager, viewport: DESKTOP_VIEWPORT });
    await page.clock.install();
    await page.goto(buildConsolePath(club, query));
    await expect(getButton(page, 'New booking: Court 1, 19:00')).toBeVisible();
    await page.clock.runFor(2000);
    await page.waitForLoadState('networkidle');

    clock.advanceMinutes(23 * 60);
    await page.clock.fastForward('23:00:00');
    await expectText(page, 'Tuesday, 2 March');
    await clickButton(page, 'New booking: Court 1, 19:00');
    await fillField(page, "Customer's name", 'Gio');
    await clickButton(page, 'Book for 70 ₾');
    await expect.poll(async () => (await desk.getDay(TOMORROW)).entries).toHaveLength(1);
  });
}
