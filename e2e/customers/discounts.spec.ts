import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { clickButton, expectText, fillField, getButton } from '../support/actions.ts';
import {
  buildConsolePath,
  buildCustomersPath,
  DESKTOP_VIEWPORT,
  getEntry,
} from '../support/deskActions.ts';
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

test('quotes the discount of a typed number whose suggestion is not picked', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({
    customerName: 'Natia',
    customerPhone: '555123478',
  });
  await desk.updateCustomer(customerId, { discountPercent: 20 });
  const page = await openApp(buildConsolePath(club), { user: manager, viewport: DESKTOP_VIEWPORT });
  await clickButton(page, 'New booking: Court 1, 11:00');
  await fillField(page, 'Phone (optional)', '555 12 34 78');
  await fillField(page, "Customer's name", 'Dato');
  await expectText(page, 'This number belongs to Natia');
  await clickButton(page, 'Book for 40 ₾');
  await expect(getEntry(page, 'Natia, 40 ₾ due')).toBeVisible();
});
