import { expect } from '@playwright/test';
import { createMatch } from '../../server/test/support/matches.ts';
import { clickButton, getButton, getDialog } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

/** Presses the buttons `names` on the organiser's match, and delays the dry run of each. */
async function startDryRuns({ scenario, openApp }, names) {
  const players = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), players);
  const page = await openApp(match.path, { user: players[0] });
  const delayedRoutes = [];
  await page.route('**/v1/matches/*/**', (route) => void delayedRoutes.push(route));
  for (const name of names) await clickButton(page, name);
  await expect.poll(() => delayedRoutes.length).toBe(names.length);
  return { page, delayedRoutes };
}

test('enables an action again after another confirmation has replaced its own', async ({
  scenario,
  openApp,
}) => {
  const names = ['Leave my seat', 'Cancel match'];
  const { page, delayedRoutes } = await startDryRuns({ scenario, openApp }, names);
  for (const [index, name] of names.entries()) {
    await delayedRoutes[index].continue();
    await expect(getButton(getDialog(page), name)).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Leave my seat')).toBeEnabled();
});

test('opens no confirmation for a screen that closed during the dry run', async ({
  scenario,
  openApp,
}) => {
  const { page, delayedRoutes } = await startDryRuns({ scenario, openApp }, ['Cancel match']);
  await clickButton(page, 'Back');
  await expect(page).toHaveURL(/\/matches$/);
  await delayedRoutes[0].continue();
  await (await delayedRoutes[0].request().response()).finished();

  await page.getByRole('tab', { name: 'Profile' }).click({ trial: true });
  await expect(getDialog(page)).toHaveCount(0);
});
