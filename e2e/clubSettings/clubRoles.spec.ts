import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { clickButton, expectText, getButton } from '../support/actions.ts';
import { buildConsolePath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test("reopens a receptionist's console on a desktop, and adds the other sections on their promotion", async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  const user = await scenario.createReceptionist(club, { displayName: 'Keti' });
  const page = await openApp('/', { user, viewport: DESKTOP_VIEWPORT });
  const refusedUrls = [];
  page.on('response', (response) => response.status() === 403 && refusedUrls.push(response.url()));
  await clickButton(page, 'Club console');
  await expectText(page, 'Receptionist');
  await page.goto('/');
  await expect(getButton(page, 'New booking')).toBeVisible();
  await expect(getButton(page, /^(Reports|Prices|Team|Import and export)$/)).toHaveCount(0);
  expect(refusedUrls).toEqual([]);

  const managerPage = await openApp('/matches', { user: manager });
  await clickButton(managerPage, 'Club console');
  await expect(managerPage).toHaveURL(buildConsolePath(club).replace('?', ''));
  for (const name of ['Menu', 'Team', 'Change role: Keti', 'Make manager'])
    await clickButton(managerPage, name);
  await expect(getButton(page, 'Reports')).toBeVisible();
});
