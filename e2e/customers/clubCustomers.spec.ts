import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, TODAY } from '../../server/test/support/slots.ts';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/actions.ts';
import {
  buildConsolePath,
  buildCustomersPath,
  DESKTOP_VIEWPORT,
  getEntry,
  getFilter,
  getOrderLines,
  getPanel,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('marks a no-show, then bans the player on their page and removes the ban', async ({
  scenario,
  openApp,
  clock,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  await player.bookCourt(buildSlot(club, { date: TODAY, startTime: '10:30' }));
  clock.advanceMinutes(45);
  const page = await openApp(buildConsolePath(club), { user: manager });
  await getEntry(page, 'Nino').click();
  await clickButton(page, 'No-show');
  await expectText(page, 'Marked as a no-show');
  await expectText(page, '1 no-show');
  await clickButton(page, "Customer's page");
  await clickButton(page, 'Ban from the club');
  await expectText(page, 'Their existing bookings stay.');
  await clickButton(getDialog(page), 'Ban from the club');
  await expectText(page, 'Lift ban');
  expect((await player.sendRequest('POST /bookings', { body: buildSlot(club) })).status).toBe(403);

  await clickButton(page, 'Close');
  await getFilter(page, 'Banned').click();
  await getEntry(page, 'Nino').click();
  await clickButton(page, 'Lift ban');
  await expectText(page, 'Nobody is banned');
});

test('trusts a customer, and warns that another number unlinks their record', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.getOrder((await player.bookCourt(buildSlot(club))).id);
  const page = await openApp(buildCustomersPath(club, { customerId }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(getPanel(page)).toContainText('Linked to the app');
  await page.getByRole('switch', { name: 'Trusted' }).click();
  await expect(getEntry(page, /Nino.*Trusted/)).toBeVisible();

  await clickButton(page, 'Edit');
  await fillField(page, 'Note for staff', 'Left-handed');
  await clickButton(page, 'Save');
  await expect(getPanel(page)).toContainText(/Linked to the app.*Left-handed/);

  await clickButton(page, 'Edit');
  await fillField(page, 'Phone (optional)', '555 12 34 78');
  await expectText(page, 'Another number unlinks this customer');
  await clickButton(page, 'Save');
  await expect(getPanel(page)).toContainText('Not linked to the app');
  expect(await desk.getCustomer(customerId)).toMatchObject({
    phone: '+995555123478',
    note: 'Left-handed',
    isTrusted: true,
  });
});

test('merges a duplicate after saying what is kept, and collects its debt', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ customerName: 'Vakho Rukhadze' });
  await desk.createBooking({
    date: TODAY,
    startTime: '08:00',
    customerName: 'Vaxo',
    customerPhone: '555123478',
  });
  const page = await openApp(buildCustomersPath(club), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await getEntry(page, 'Vakho Rukhadze').click();
  await clickButton(page, 'Merge a duplicate');
  await fillField(page, 'Find the duplicate', 'va');
  await getEntry(getDialog(page), /Vaxo.*Owes 50/).click();
  await expect(getDialog(page)).toContainText(
    '“Vakho Rukhadze” is kept, with the bookings, payments and notes of both. The duplicate “Vaxo” is deleted. The number +995 555 12 34 78 is kept.',
  );
  await clickButton(page, 'Merge');
  await expect(getFilter(page, 'All 1')).toBeVisible();
  expect(await desk.searchCustomers()).toMatchObject([{ id: customerId, phone: '+995555123478' }]);

  await getFilter(page, 'Owing · 1 50 ₾').click();
  await expect(getEntry(page, /Vakho Rukhadze.*Owes 50\s₾/)).toBeVisible();
  await getEntry(page, 'Collect 50 ₾').click();
  await clickButton(page, 'Take 50 ₾ in cash');
  await expectText(page, 'Nobody owes anything');
});

test("keeps a regular's name and number in a merge that starts from a mistyped record", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  await desk.createBooking({
    date: TODAY,
    startTime: '08:00',
    customerName: 'Vakho',
    customerPhone: '555123478',
  });
  const { customerId } = await desk.createBooking({
    customerName: 'Vaxo',
    customerPhone: '555123487',
  });
  const page = await openApp(buildCustomersPath(club, { customerId }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await clickButton(page, 'Merge a duplicate');
  await getEntry(getDialog(page), 'Vakho').click();
  await expect(page.getByRole('radio', { name: 'Vakho' })).toBeChecked();
  await clickButton(page, 'Merge');
  await expect(page.getByRole('complementary', { name: 'Vakho' })).toContainText('555 12 34 78');
  expect(await desk.searchCustomers()).toMatchObject([{ name: 'Vakho', phone: '+995555123478' }]);
});

test("names a deleted account's record by its reference, and returns its money", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario);
  const booking = await player.bookCourt(buildSlot(club));
  const { customerId } = await desk.recordPayment(booking.id, {
    amountTetri: 7000,
    method: 'cash',
  });
  await player.callApi('DELETE /me');
  const reference = customerId.slice(0, 8);
  const page = await openApp(buildCustomersPath(club), { user: manager });
  await fillField(page, 'Find a customer', reference);
  await getEntry(page, `Deleted customer ${reference}`).click();
  await expectText(page, 'This customer deleted their account.');
  await expect(getButton(page, 'Edit')).toHaveCount(0);
  await getEntry(page, 'Cancelled · 70 ₾ to return').click();
  await clickButton(page, 'Return 70 ₾ in cash');
  await expect(getOrderLines(page)).toContainText('Returned in cash');
});

test('adds a customer who has no booking, and opens their page', async ({ scenario, openApp }) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const page = await openApp(buildCustomersPath(club), { user: manager });
  await expectText(page, 'No customers yet');
  await clickButton(page, 'Add a customer');
  await fillField(page, "Customer's name", 'Rezo');
  await fillField(page, 'Phone number', '555 12 34 78');
  await clickButton(page, 'Save');
  await expectText(page, 'No bookings yet.');
  expect(await desk.searchCustomers()).toMatchObject([{ name: 'Rezo', phone: '+995555123478' }]);
});
