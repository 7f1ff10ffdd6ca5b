import { expect } from '@playwright/test';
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
  await expect(getText(page, /Court 2|isn't free/)).toHaveCount(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page).toHaveURL(/\/bookings\//);
  await expectText(page, 'Your court is booked');
  expect(new Set(idempotencyKeys).size).toBe(1);
  expect((await user.callApi('GET /bookings')).items).toHaveLength(1);
});
