// `page` is the preview at /dev/telegram, which simulates the Telegram client, and `app` is its frame.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { signInitData } from '../../server/dev/fakeTelegram.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  clickButton,
  completeOnboarding,
  expectText,
  fillField,
  getButton,
  getText,
  openFilters,
  openTab,
  signInByPhone,
} from '../support/actions.ts';
import { test as baseTest, waitForHandOver } from '../support/fixtures.ts';
import { enterScore, getGame } from '../support/tournamentActions.ts';

const PHONE = '+995555123456';

const buildPreviewPath = (launch) =>
  `/dev/telegram?${new URLSearchParams({ phone: PHONE, ...launch })}`;

const test = baseTest.extend({
  openMiniApp: ({ openApp }, use) =>
    use(async (launch?, options?) => {
      const page = await openApp(buildPreviewPath(launch), options);
      const app = page.frameLocator('iframe');
      await waitForHandOver(app);
      return { page, app };
    }),
});

async function answerTelegramDialog(page, question, answer = 'OK') {
  await expectText(page, question);
  await clickButton(page, answer);
}

/** Clicks "Open in Telegram" and returns the link's start parameter, without opening the link. */
async function captureStartParam(page) {
  await expect(getButton(page, 'Open in Telegram')).toBeVisible();
  await page.evaluate(() => void (window.open = (url) => void (window.openedUrl = url)));
  await clickButton(page, 'Open in Telegram');
  const url = new URL(await page.evaluate(() => window.openedUrl));
  expect(url.origin + url.pathname).toBe('https://t.me/padel_demo_bot');
  return url.searchParams.get('startapp');
}

test('reaches an existing phone account at the first launch, and unlinks it', async ({
  server,
  scenario,
  openMiniApp,
}) => {
  const user = await scenario.createPlayer({ phone: PHONE, displayName: 'Nino K.' });
  const { page, app } = await openMiniApp();
  await clickButton(app, 'Share my phone number');
  await answerTelegramDialog(page, `Share ${PHONE}`);
  await expectText(app, 'We sent a code');
  await fillField(app, 'Six-digit code', server.dependencies.codeSender.getLatestCode(PHONE));
  await expectText(app, 'No clubs in this city yet');

  await page.goto(buildPreviewPath({ path: '/settings' }));
  await expectText(app, 'Nino K.');
  await clickButton(app, 'Unlink Telegram');
  await clickButton(app.getByRole('dialog'), 'Unlink Telegram');
  await expectText(app, 'Sign in with Telegram');
  expect(await user.callApi('GET /me')).toMatchObject({ hasTelegram: false });
});

test('completes a skipped phone number at the first booking, then pays by card and returns', async ({
  scenario,
  openMiniApp,
}) => {
  await scenario.createClub();
  const { page, app } = await openMiniApp();
  await clickButton(app, 'Not now');
  await expect(app.getByRole('textbox', { name: 'Your name' })).toHaveValue('Ann');
  await completeOnboarding(app, 'Ann B.');
  await answerTelegramDialog(page, 'see your location');
  await expectText(app, '4.5 km');

  await clickButton(app, /^Blue Ridge Padel/);
  await clickButton(app, 'Court 2, 18:00, 70 ₾');
  await app.getByRole('radio', { name: 'Card' }).click();
  await clickButton(app, 'Book for 70 ₾');
  await clickButton(app, 'Not now');
  await expectText(app, 'Confirm your phone number first.');
  await clickButton(app, 'Book for 70 ₾');
  await clickButton(app, 'Share my phone number');
  await answerTelegramDialog(page, `Share ${PHONE}`);
  await answerTelegramDialog(page, 'message you');

  const declinedCheckout = page.context().waitForEvent('page');
  await clickButton(app, 'Pay 70 ₾ by card');
  await clickButton(await declinedCheckout, 'Decline payment');
  await clickButton(app, 'Try again');
  await expectText(app, 'Open the payment page');
  expect(page.context().pages()).toHaveLength(2);

  const pendingCheckout = page.context().waitForEvent('page');
  await clickButton(app, 'Open the payment page');
  const checkout = await pendingCheckout;
  await clickButton(checkout, 'Approve payment');
  await expectText(app, 'Your court is booked');
  await page.goto(buildPreviewPath({ startParam: await captureStartParam(checkout) }));
  await expectText(app, 'Paid by card');
});

test('continues a slot from the browser in Telegram, and books it for an account reached by code', async ({
  server,
  scenario,
  openApp,
}) => {
  const owner = await scenario.createPlayer({ phone: PHONE });
  await scenario.createPlayer({ phone: null, telegramId: '1001' });
  const page = await openApp(`/clubs/${(await scenario.createClub()).id}`);
  await clickButton(page, 'Court 1, 18:00, 70 ₾');
  const startParam = await captureStartParam(page);
  const resourceUrls = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(resourceUrls.join()).not.toContain('createTelegramClient');

  await page.goto(buildPreviewPath({ startParam }));
  const app = page.frameLocator('iframe');
  await clickButton(app, 'Book for 70 ₾');
  await clickButton(app, 'Share my phone number');
  await answerTelegramDialog(page, `Share ${PHONE}`, 'Cancel');
  await clickButton(app, 'Get a code instead');
  await signInByPhone(app, server, PHONE);
  await expectText(app, 'Your court is booked');
  expect((await owner.callApi('GET /bookings')).items).toHaveLength(1);
});

test("opens a startapp link, shares it, and follows Telegram's back button, theme and safe area", async ({
  scenario,
  openMiniApp,
}) => {
  await scenario.createPlayer({ telegramId: '1001' });
  const club = await scenario.createClub();
  const { page, app } = await openMiniApp({ startParam: `club_${club.id}`, colorScheme: 'dark' });
  await clickButton(app, 'Share');
  await answerTelegramDialog(page, `url=https://t.me/padel_demo_bot?startapp=club_${club.id}`);

  await expect(app.getByRole('main')).toHaveCSS('background-color', 'rgb(12, 17, 29)');
  await clickButton(page, 'Switch theme');
  await expect(app.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 246, 248)');

  await clickButton(page, 'Back');
  await expect(app.getByRole('navigation')).toHaveCSS('padding-bottom', '20px');
  await openFilters(app);
  await clickButton(page, 'Back');
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Back')).toBeHidden();
});

test('keeps the screen and the session after navigating and reloading', async ({
  scenario,
  clock,
  openMiniApp,
}) => {
  await scenario.createPlayer({ telegramId: '1001', displayName: 'Nino K.' });
  const club = await scenario.createClub();
  const { page, app } = await openMiniApp({ startParam: `club_${club.id}` });
  await expect(getButton(app, 'Share')).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(app, 'Profile');
  await expectText(app, 'Nino K.');

  // The init data has expired by now, but the session has not.
  clock.advanceMinutes(25 * 60);
  const pendingReload = page.waitForEvent('framenavigated');
  await clickButton(page, 'Reload');
  expect((await pendingReload).url()).toMatch(/\/profile$/);
  await expectText(app, 'Nino K.');
});

test("shows no other account's session, cache or language on a shared device", async ({
  scenario,
  openMiniApp,
}) => {
  const browserUser = await scenario.createPlayer({ displayName: 'Browser user' });
  const firstPlayer = await scenario.createPlayer({
    telegramId: '1001',
    displayName: 'Nino',
    language: 'ru',
  });
  await firstPlayer.bookCourt(buildSlot(await scenario.createClub()));
  await scenario.createPlayer({ telegramId: '1002', displayName: 'Luka' });
  const { page, app } = await openMiniApp({ path: '/profile' }, { user: browserUser });
  await expectText(app, 'Профиль');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*Nino)(?=.*Blue Ridge)/);

  // While requests fail, only a stored session or a cached response could appear.
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(buildPreviewPath({ path: '/profile', telegramId: '1002' }));
  await expect(app.getByRole('alert').last()).toBeVisible();
  await page.route('**/auth/telegram-sessions', (route) => route.continue());
  await clickButton(app, 'Повторить');
  await expectText(app, 'Not available offline');
  await expect(getText(app, /Nino|Blue Ridge|Browser user/)).toHaveCount(0);

  await page.unrouteAll();
  await expectText(app, 'Luka');
  await expect(getText(app, /Nino|Blue Ridge|Browser user/)).toHaveCount(0);
  await page.goto('/profile');
  await expectText(page, 'Browser user');
});

test('keeps a queued score for its author while another account uses the device', async ({
  scenario,
  openMiniApp,
}) => {
  const organiser = await scenario.createPlayer({ telegramId: '1001' });
  await scenario.createPlayer({ telegramId: '1002' });
  const tournament = await createTournament(scenario, { organiser, guestCount: 8 });
  await tournament.startRound(1);
  const startParam = `tournament_${tournament.id}`;
  const countScoreEdits = async () => (await tournament.callApi('GET /score-edits')).items.length;
  const { page, app } = await openMiniApp({ startParam });
  await page.route('**/score', (route) => route.abort());
  await enterScore(app, getGame(app, 1), 15);
  await expectText(app, 'Pending');

  await page.goto(buildPreviewPath({ startParam, telegramId: '1002' }));
  await page.unrouteAll();
  await expectText(app, 'Round 1 of 7');
  await expect(getText(app, /Pending|Score not saved/)).toHaveCount(0);
  expect(await countScoreEdits()).toBe(0);

  await page.goto(buildPreviewPath({ startParam }));
  await expect.poll(countScoreEdits).toBe(1);
});

test('does not link the Telegram account of a launch URL that opens outside Telegram', async ({
  server,
  scenario,
  openApp,
}) => {
  const owner = await scenario.createPlayer({ phone: PHONE, displayName: 'Nino K.' });
  const tgWebAppData = signInitData(server.context, { telegramId: 1001 });
  const page = await openApp(`/profile#${new URLSearchParams({ tgWebAppData })}`);
  await clickButton(page, 'Get a code instead');
  await signInByPhone(page, server, PHONE);
  await expectText(page, 'Nino K.');
  expect(await owner.callApi('GET /me')).toMatchObject({ hasTelegram: false });
});

test('downloads a file through Telegram, and shows no error if the user declines', async ({
  scenario,
  openMiniApp,
}) => {
  await scenario.createPlayer({ telegramId: '1001', displayName: 'Nino K.' });
  const { page, app } = await openMiniApp({ path: '/settings' });
  await clickButton(app, /^Download my data/);
  await answerTelegramDialog(page, 'Download my-data.json?', 'Cancel');

  const download = page.waitForEvent('download');
  await clickButton(app, /^Download my data/);
  await answerTelegramDialog(page, 'Download my-data.json?');
  expect(await app.getByRole('alert').count()).toBe(0);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Nino K.');
});

test('opens a phone number with window.open', async ({ scenario, openMiniApp }) => {
  await scenario.createPlayer({ telegramId: '1001' });
  const club = await scenario.createClub({ kind: 'external', phone: PHONE });
  const { app } = await openMiniApp({ startParam: `club_${club.id}` });
  const callControl = getText(app, /555.12.34.56/).first();
  await callControl.evaluate(() => void (window.open = (url) => void (window.openedUrl = url)));
  await callControl.click();
  expect(await callControl.evaluate(() => window.openedUrl)).toBe(`tel:${PHONE}`);
});
