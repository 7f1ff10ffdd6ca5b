import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  buildConfirmPath,
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { buildBookingPath, buildCustomersPath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('sells a pack, spends it at the desk, and in the app once the link is confirmed', async ({
  scenario,
  openApp,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await desk.createCreditPackage();
  const booking = await desk.createBooking({ customerName: 'Nino', customerPhone: player.phone });
  const deskPage = await openApp(buildBookingPath(club, booking), {
    user: await scenario.createReceptionist(club),
    viewport: DESKTOP_VIEWPORT,
  });
  await clickButton(deskPage, 'Sell');
  await fillField(deskPage, 'Find a customer', 'Nino');
  await clickButton(getDialog(deskPage), /^Nino/);
  await clickButton(deskPage, 'Take 500 ₾ in cash');
  await chooseOption(deskPage, '600 ₾ credit');
  await clickButton(deskPage, 'Take 70 ₾ from credit');
  await expectText(deskPage, 'Paid from credit');

  const { id } = await player.bookCourt(buildSlot(club, { startTime: '10:00' }));
  const page = await openApp(`/bookings/${id}`, { user: player });
  await expect(getButton(page, 'Pay 50 ₾ by card')).toBeVisible();
  await expect(getButton(page, /from credit/)).toHaveCount(0);
  await clickButton(deskPage, "Customer's page");
  await clickButton(deskPage, 'Allow spending in the app');
  await clickButton(page, 'Pay 50 ₾ from credit');
  await expectText(page, 'Paid from credit');

  await page.goto(buildConfirmPath(buildSlot(club, { startTime: '20:00' })));
  await chooseOption(page, /^Credit You have 480/);
  await clickButton(page, 'Book for 70 ₾');
  await expectText(page, 'Paid from credit');
  await page.goto('/profile');
  await expectText(page, '410 ₾');
});

test('lets a manager give credit to a customer who has never had any', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  await desk.createCreditPackage();
  const { customerId } = await desk.createBooking();
  const page = await openApp(buildCustomersPath(club, { customerId }), { user: manager });
  await clickButton(page, 'Correct');
  await fillField(page, 'Correct balance, ₾', '30');
  await fillField(page, 'Reason', 'Prize');
  await clickButton(page, 'Set the credit to 30 ₾');
  await expect(page.getByRole('group', { name: 'Credit' })).toContainText(/Prize\+30\s₾/);
});
