import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { FRIDAY, TODAY } from '../../server/test/support/slots.ts';
import { clickButton, expectText, fillField, getButton } from '../support/actions.ts';
import { buildConsolePath, DESKTOP_VIEWPORT, getEntry } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('books a regular with a click, three letters in another script and two key presses, and a namesake as new', async ({
  scenario,
  openApp,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({
    date: TODAY,
    customerName: 'ხატია ბერიძე',
    customerPhone: '555123478',
  });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), {
    user: await scenario.createReceptionist(club),
    viewport: DESKTOP_VIEWPORT,
  });
  await clickButton(page, 'New booking: Court 1, 10:00');
  await expect(getButton(page, 'Book for 50 ₾')).toBeEnabled();
  // This Enter precedes the suggestions.
  await page.keyboard.type('xat\n');
  await expectText(page, 'Existing customer');
  await page.keyboard.press('Enter');
  await expect(getEntry(page, 'ხატია ბერიძე, 50 ₾ due')).toBeVisible();

  await clickButton(page, 'New booking: Court 2, 10:00');
  await expect(getButton(page, 'Book for 50 ₾')).toBeEnabled();
  await fillField(page, "Customer's name", 'Хатия');
  await expect(page.getByRole('group', { name: 'Matching customers' })).toContainText('ხატია');
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(getEntry(page, 'Хатия, 50 ₾ due')).toBeVisible();
  expect(await desk.listOrders({ customerId })).toHaveLength(2);
});
