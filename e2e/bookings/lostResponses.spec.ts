import { expect } from '@playwright/test';
import { createLessonScenario } from '../../server/test/support/coaches.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  buildConfirmPath,
  clickButton,
  expectText,
  getButton,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

/** Presses Book. Each request reaches the server, and its response is lost. */
async function bookWithoutResponse({ scenario, openApp }) {
  const user = await scenario.createPlayer();
  const page = await openApp(buildConfirmPath(buildSlot(await scenario.createClub())), { user });
  const idempotencyKeys = [];
  await page.route('**/api/v1/bookings', async (route) => {
    await route.fetch();
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    await route.abort();
  });
  await clickButton(page, 'Book for 70 ₾');
  await expect.poll(() => idempotencyKeys.length).toBeGreaterThan(2);
  return { page, user, idempotencyKeys };
}

test('resends a booking until it is answered, and offers no other court meanwhile', async ({
  scenario,
  openApp,
}) => {
  const { page, user, idempotencyKeys } = await bookWithoutResponse({ scenario, openApp });
  await expect(getButton(page, 'Checking…')).toBeDisabled();
  await expect(getText(page, /Court 2|This time is already booked/)).toHaveCount(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page).toHaveURL(/\/bookings\//);
  await expectText(page, 'Your court is booked');
  expect(new Set(idempotencyKeys).size).toBe(1);
  expect((await user.callApi('GET /bookings')).items).toHaveLength(1);
});

test("recognizes the user's own booking after a reload", async ({ scenario, openApp }) => {
  const { page } = await bookWithoutResponse({ scenario, openApp });
  const otherPage = await openApp(page.url(), { user: await scenario.createPlayer() });
  await expectText(otherPage, /^18:00 · Court 2/);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route('**/api/v1/bookings', (route) => route.abort());
  await page.goto(otherPage.url());
  await expectText(page, 'This time is already yours.');
  await clickButton(page, 'Show details');
  await expect(getButton(page, 'Cancel booking')).toBeVisible();
});

test('says that the outcome is unknown on leaving, and recognizes the lesson on reopening', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const { lessonTypeId, clubId, startsAt } = coach.buildLesson();
  const query = new URLSearchParams({
    lessonTypeId,
    clubId,
    startsAt,
    date: startsAt.slice(0, 10),
  });
  const path = `/coaches/${coach.id}/book?${query}`;
  const page = await openApp(path, { user: student });
  await page.route('**/api/v1/lessons', (route) => route.abort());
  await page.route('**/api/v1/lessons', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, / for \d+\s₾$/);
  await expect(getButton(page, 'Checking…')).toBeVisible();
  await clickButton(page, 'Back');
  await expectText(page, 'No answer arrived.');

  await page.goto(path);
  await expectText(page, 'This time is already yours.');
});
