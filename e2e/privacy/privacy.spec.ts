import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { bookCourtByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, TODAY } from '../../server/test/support/slots.ts';
import { clickButton, expectText, getButton, signInByPhone } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function confirmDeletion(page) {
  await clickButton(page, 'Delete for good');
  await expectText(page, 'Thank you for playing with us.');
}

test('downloads the data, states the consequences, deletes the account and clears the device', async ({
  scenario,
  clock,
  openApp,
}) => {
  const { club, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  await bookCourtByCard(scenario, player, buildSlot(club, { date: TODAY, startTime: '15:00' }));
  clock.advanceMinutes(60);
  const page = await openApp('/settings', { user: player });

  const download = page.waitForEvent('download');
  await clickButton(page, 'Download my data');
  const { bookings } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(bookings).toHaveLength(2);

  await page.evaluate((id) => localStorage.setItem(`notificationPrompt:${id}`, 'shown'), player.id);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await expectText(page, 'The 50 ₾ already paid is kept. Goes back to the card: 70 ₾.');
  await confirmDeletion(page);
  await clickButton(page, 'Back to the app');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await player.sendRequest('GET /me')).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(player.id);
});

test('deletes from the public page with no onboarding, and confirms it if the response is lost', async ({
  server,
  scenario,
  openApp,
}) => {
  const player = await scenario.createPlayer({ displayName: null });
  const page = await openApp('/delete-account');
  await expectText(page, 'What is erased');
  await clickButton(page, 'Sign in to continue');
  await signInByPhone(page, server, player.phone);
  await clickButton(page, 'Delete my account');
  await expect(getButton(page, 'Delete for good')).toBeVisible();
  await page.route('**/api/v1/me', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await confirmDeletion(page);

  await expect(page.getByText('Please sign in again.')).toBeHidden();
  expect((await player.sendRequest('GET /me')).error).toMatchObject({
    status: 401,
    isAccountDeleted: true,
  });
});
