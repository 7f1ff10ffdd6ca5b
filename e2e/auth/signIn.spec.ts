import { expect } from '@playwright/test';
import { createImage } from '../../server/test/support/images.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  completeOnboarding,
  expectText,
  fillField,
  getButton,
  getDialog,
  getText,
  openTab,
  signInByPhone,
} from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

const PHONE = '+995555123456';

test('acceptance 1: gives a new user an unverified rating from the questionnaire', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/');
  await expectText(page, 'No clubs in this city yet');
  await clickButton(page, 'Sign in');
  await signInByPhone(page, server, PHONE);
  await completeOnboarding(page, 'Nino K.');
  await openTab(page, 'Profile');
  await expectText(page, '2.33');
  await expectText(page, 'Not verified');
});

test('returns to the chosen slot after sign-in, and hides distances when location is refused', async ({
  server,
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub();
  const page = await openApp(`/clubs/${club.id}`, { permissions: [] });
  await clickButton(page, 'Court 2, 18:00, 70 ₾');
  await signInByPhone(page, server, PHONE);
  await completeOnboarding(page, 'Nino K.');
  await clickButton(page, 'Book for 70 ₾');
  await expectText(page, 'Your court is booked');
  await expectText(page, 'Blue Ridge Padel · Court 2');

  await page.goto('/');
  await expectText(page, '2 courts');
  await expect(getText(page, / km/)).toHaveCount(0);
});

test('shows field errors, and "Sign-in unavailable" while the server is unreachable', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/sign-in');
  await fillField(page, 'Phone number', '123');
  await clickButton(page, 'Send code');
  await expectText(page, "This phone number doesn't look right.");

  await page.route('**/api/**', (route) => route.abort());
  await fillField(page, 'Phone number', PHONE);
  await clickButton(page, 'Send code');
  await expectText(page, 'Sign-in unavailable, retry');

  await page.unrouteAll();
  await signInByPhone(page, server, PHONE);
  await expectText(page, 'Your name');
});

test('keeps the focused field and the submit button visible above the keyboard at 360 x 640', async ({
  openApp,
}) => {
  const page = await openApp('/sign-in', { viewport: { width: 360, height: 640 } });
  const field = page.getByRole('textbox', { name: 'Phone number' });
  await field.click();
  // The page's viewport tag makes a phone's browser shrink the layout by the keyboard's height.
  await page.setViewportSize({ width: 360, height: 640 - 300 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Send code')).toBeInViewport({ ratio: 1 });
});

test('edits the name and photo, and asks before discarding a typed name', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer({ displayName: 'Nino' });
  const page = await openApp('/profile', { user });
  await clickButton(page, /^Nino/);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createImage() });
  await expectText(page, 'Remove photo');

  await fillField(page, 'Your name', '<b>ნინო</b>');
  await clickButton(page, 'Back');
  await clickButton(getDialog(page), 'Keep editing');
  await clickButton(page, 'Save');
  await expect(getButton(page, /^<b>ნინო<\/b>/)).toBeVisible();
});

test("ends the session and removes the account's cached data at sign-out", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer({ displayName: 'Nino' });
  const page = await openApp('/settings', { user });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Nino');
  await clickAndConfirm(page, 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readStorage()).not.toMatch(new RegExp(`Nino|${user.id}`));
  expect((await user.sendRequest('GET /me')).status).toBe(401);
});

test('ends the server session of an offline sign-out once the device is online', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const page = await openApp('/settings', { user });
  await clickButton(page, 'Sign out');
  await page.route('**/api/**', (route) => route.abort());
  await clickButton(getDialog(page), 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.token);
  expect((await user.sendRequest('GET /me')).status).toBe(200);

  await page.unroute('**/api/**');
  await expect.poll(async () => (await user.sendRequest('GET /me')).status).toBe(401);
});

test('acceptance 12: switches text, months, weekdays and prices to Georgian', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const club = await scenario.createClub({
    priceRules: [{ start: 480, end: 1560, hourlyRateTetri: 5550 }],
  });
  const booking = await user.bookCourt(buildSlot(club));
  const page = await openApp('/settings', { user });
  await chooseOption(page, 'ქართული');
  await expectText(page, 'პარამეტრები');
  await expect.poll(async () => (await user.callApi('GET /me')).language).toBe('ka');

  await page.goto(`/bookings/${booking.id}`);
  await expectText(page, 'პარასკევი, 5 მარტი');
  await expectText(page, '55,50 ₾');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ka');
});

test("takes the account's language on a new device, unless one is chosen there", async ({
  server,
  scenario,
  openApp,
}) => {
  const [user, otherUser] = await scenario.createPlayers(2, { language: 'ka' });
  const page = await openApp('/settings');
  await signInByPhone(page, server, user.phone);
  await expectText(page, 'პარამეტრები');
  expect((await user.callApi('GET /me')).language).toBe('ka');

  const otherPage = await openApp('/settings');
  await chooseOption(otherPage, 'English');
  await signInByPhone(otherPage, server, otherUser.phone);
  await expect.poll(async () => (await otherUser.callApi('GET /me')).language).toBe('en');
});

test("gives a suspended user the operator's contact, at launch and at sign-in", async ({
  server,
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer({ suspendedAt: new Date(0) });
  const page = await openApp('/profile', { user });
  await expectText(getDialog(page), 'contact support@padel.example');
  await clickButton(page, 'Close');
  await signInByPhone(page, server, user.phone);
  await expectText(page, /^This account is suspended\..* support@padel\.example/);
});

test('asks for the city only once the list of cities has loaded', async ({ scenario, openApp }) => {
  const page = await openApp(BLANK_PATH, {
    user: await scenario.createPlayer({ cityId: null }),
  });
  await page.route('**/api/v1/config', (route) => route.abort());
  await page.goto('/profile');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();

  await page.unrouteAll();
  await clickButton(page, 'Continue');
  await expectText(page, 'See the nearest courts first');
});

test('takes a code that arrives although its send failed', async ({ server, openApp }) => {
  const { codeSender } = server.dependencies;
  const { sendCode } = codeSender;
  codeSender.sendCode = (message) =>
    sendCode(message).then(() => Promise.reject(new Error('timeout')));
  const page = await openApp('/profile');
  await fillField(page, 'Phone number', '555123456');
  await clickButton(page, 'Send code');
  await expectText(page, 'Sign-in unavailable');

  await clickButton(page, 'I have a code');
  await expectText(page, 'If a code has reached');
  await fillField(page, 'Six-digit code', codeSender.getLatestCode('+995555123456'));
  await expectText(page, 'Your main sport');
});
