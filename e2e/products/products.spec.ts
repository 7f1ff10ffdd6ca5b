import { expect } from '@playwright/test';
import { createUnpaidBooking } from '../../server/test/support/orders.ts';
import {
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
  openTab,
} from '../support/actions.ts';
import { buildBookingPath, buildConsolePath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('shows products at the desk once a manager adds one, on a booking and as a sale', async ({
  scenario,
  openApp,
}) => {
  const booking = await createUnpaidBooking(scenario);
  const { club, manager: user } = booking;
  const page = await openApp(buildBookingPath(club, booking), { user, viewport: DESKTOP_VIEWPORT });
  await expect(getButton(page, 'Take 70 ₾ in cash')).toBeVisible();
  await expect(getButton(page, /^(Sell|Add a product)$/)).toHaveCount(0);

  const settingsPage = await openApp(buildConsolePath(club, { section: 'products' }), { user });
  await clickButton(settingsPage, 'Add a product');
  await fillField(settingsPage, 'Name', 'Racket');
  await fillField(settingsPage, 'Price, ₾', '10');
  await clickButton(settingsPage, 'Save');

  await clickButton(page, 'Add a product');
  await clickButton(getDialog(page), /^Racket/);
  await getButton(page, /^Increase.*Racket/).dblclick();
  await clickButton(page, 'Take 100 ₾ in cash');
  await expectText(page, 'Paid in cash');

  await clickButton(page, 'Sell');
  await clickButton(getDialog(page), /^Increase.*Racket/);
  await clickButton(page, 'Take 10 ₾ in cash');
  await expectText(page, 'Sold for 10 ₾');

  await clickButton(page, 'Sell');
  await openTab(page, 'Recent');
  await clickButton(getDialog(page), /^Racket.*Walk-in/);
  await clickAndConfirm(page, 'Cancel the sale');
  await clickButton(page, 'Return 10 ₾ in cash');
  await expectText(page, 'Returned in cash');
});
