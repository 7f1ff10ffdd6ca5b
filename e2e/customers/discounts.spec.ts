import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { clickButton, expectText, getButton } from '../support/actions.ts';
import { buildCustomersPath } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test("applies a manager's discount to the player's open grid, and books at that price", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const customerId = await scenario.linkCustomer(club, player);
  const playerPage = await openApp(`/clubs/${club.id}`, { user: player });
  await expect(getButton(playerPage, 'Court 1, 18:00, 70 ₾')).toBeVisible();

  const page = await openApp(buildCustomersPath(club, { customerId }), { user: manager });
  await clickButton(page, 'Discount 0%');
  await clickButton(page, '15%');
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Discount 15%')).toBeVisible();

  await clickButton(playerPage, 'Court 1, 18:00, 59.50 ₾');
  await expectText(playerPage, 'Includes your 15% discount');
  await clickButton(playerPage, 'Book for 59.50 ₾');
  await expectText(playerPage, 'Your court is booked');
});
