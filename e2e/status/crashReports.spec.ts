import { expect } from '@playwright/test';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, expectText } from '../support/actions.ts';
import { reopenApp, test } from '../support/fixtures.ts';

// These pages log errors on purpose, so they do not come from `openApp`.
test.use({ serviceWorkers: 'block', baseURL: ({ server }, use) => use(server.origin) });

const waitForCrashReport = async (page) => (await page.waitForResponse('**/app-crashes')).request();

test('reports a screen that fails to render, with no session, id or message', async ({
  page,
  scenario,
  openApp,
}) => {
  const [club, admin] = await Promise.all([scenario.createClub(), scenario.createAdmin()]);
  const { id } = await admin.bookCourt(buildSlot(club));
  await page.route(`**/api/v1/bookings/${id}`, (route) => route.fulfill({ json: { id } }));

  const [request] = await Promise.all([
    waitForCrashReport(page),
    reopenApp(page, `/bookings/${id}`, { user: admin }),
  ]);

  expect(request.postDataJSON()).toEqual({
    platform: 'web',
    appVersion: null,
    screenName: 'Booking',
    errorName: 'TypeError',
    frames: expect.arrayContaining([expect.stringMatching(/^[\w-]+\.js:\d+:\d+$/)]),
  });
  const headerText = JSON.stringify(await request.allHeaders());
  for (const text of [id, admin.token]) expect(headerText).not.toContain(text);
  await expectText(await openApp('/admin?section=status', { user: admin }), 'TypeError · Booking');
});

test('reports an error that no handler catches', async ({ page, scenario }) => {
  const [club, user] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const { id } = await user.bookCourt(buildSlot(club));
  await page.addInitScript(() => {
    window.open = () => {
      throw new RangeError('Nino');
    };
  });
  await reopenApp(page, `/bookings/${id}`, { user });

  const [request] = await Promise.all([waitForCrashReport(page), clickButton(page, /Directions/)]);

  expect(request.postDataJSON()).toMatchObject({ errorName: 'RangeError', screenName: null });
  expect(request.postData()).not.toContain('Nino');
});
