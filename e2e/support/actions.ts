import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const clickButton = (scope, name) => getButton(scope, name).click();
/** Returns a screen case's `prepareScreen` that presses the button with the translation of `key`. */
export const pressButton = (key) => (page, t) => clickButton(page, t(key));
export const chooseOption = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();
export const fillField = (scope, name, text) =>
  scope.getByRole('textbox', { name, exact: true }).fill(text);
export const openFilters = (scope) => clickButton(scope, /^Filters/);
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
/** A new modal gets the `dialog` role one render after it appears, and until then the one under it has it. */
export const getDialog = (page) => page.locator('[aria-modal="true"]').last();

/** Presses the button `name`, and then the one with the same name in the confirmation that it opens. */
export async function clickAndConfirm(page, name) {
  const trigger = await getButton(page, name).elementHandle();
  await clickButton(page, name);
  // During a dry run, the topmost modal can still be the sheet that contains `trigger`.
  const confirmButton = getButton(getDialog(page), name);
  await expect
    .poll(() => confirmButton.evaluate((button, other) => button !== other, trigger))
    .toBe(true);
  await confirmButton.click();
}

/** Ignores the screens that stay mounted under the current one. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });
export const expectText = (scope, text) => expect(getText(scope, text).first()).toBeVisible();

/** Completes the sign-in screen that `page` shows. `phone` is E.164. */
export async function signInByPhone(page, server, phone) {
  await fillField(page, 'Phone number', phone);
  await clickButton(page, 'Send code');
  await expectText(page, 'We sent a code');
  await fillField(page, 'Six-digit code', server.dependencies.codeSender.getLatestCode(phone));
}

/** Answers every question with its second option, which gives a rating of 2.33. */
export async function answerQuestionnaire(page) {
  for (let questionNumber = 1; questionNumber <= 8; questionNumber += 1) {
    await expectText(page, `Question ${questionNumber} of 8`);
    await page.getByRole('radio').nth(1).click();
  }
  await clickButton(page, 'Get my rating');
}

export async function completeOnboarding(page, displayName) {
  await fillField(page, 'Your name', displayName);
  await clickButton(page, 'Continue');
  await answerQuestionnaire(page);
  await expectText(page, 'Where do you play?');
  await clickButton(page, 'Continue');
  await expectText(page, 'See the nearest courts first');
  await clickButton(page, 'Continue');
}

export function buildConfirmPath({ courtId, startsAt, durationMinutes }) {
  return `/book/${courtId}?startsAt=${encodeURIComponent(startsAt)}&duration=${durationMinutes}`;
}

/** Waits until the device has stored the responses that a signed-in user's first screen needs. */
export async function waitForStoredHomeScreen(page) {
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  for (const urlPart of ['/v1/clubs?', '/v1/config"', '/v1/me"'])
    await expect.poll(readStorage).toContain(urlPart);
}

/** Runs in the page. Expo's loader removes a chunk's script element once that has loaded. */
function hasPlayerScreens() {
  const urls = performance.getEntriesByType('resource').map(({ name }) => name);
  const hasChunk = (moduleName) => urls.some((url) => url.includes(`/${moduleName}-`));
  return (
    ['playerScreens', 'MatchScreen', 'TournamentScreen'].every(hasChunk) &&
    !document.head.querySelector('script[src]')
  );
}

/** Waits for the code that the app downloads after its first screen. */
export function waitForPlayerScreens(page) {
  return expect.poll(() => page.evaluate(hasPlayerScreens), { timeout: 30_000 }).toBe(true);
}

/** The worker activates after it has downloaded every chunk, one at a time. */
export function waitForServiceWorker(page) {
  const readState = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  return expect.poll(readState, { timeout: 60_000 }).toBe('activated');
}
