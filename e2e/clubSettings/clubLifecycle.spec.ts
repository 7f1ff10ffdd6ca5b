import { expect } from '@playwright/test';
import { runGrantAdmin } from '../../server/test/support/commands.ts';
import { TODAY } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  completeOnboarding,
  expectText,
  fillField,
  getButton,
  signInByPhone,
} from '../support/actions.ts';
import { configureVenue, DESKTOP_VIEWPORT, openSection, saveSheet } from '../support/clubSetup.ts';
import { test } from '../support/fixtures.ts';
import { uploadCsv } from '../support/importActions.ts';

const ADMIN_PHONE = '+995555100001';
const EVENING_SEARCH_PATH = `/?date=${TODAY}&from=1080&to=1140&duration=60`;

const getEntry = (page, name) => page.getByRole('button', { name });

test('takes a club from an empty database through approval, import, a move, a rain closure and a slot alert', async ({
  server,
  openApp,
}) => {
  test.slow();
  async function createAccount(path, phone, displayName, options?) {
    const page = await openApp(path, options);
    await signInByPhone(page, server, phone);
    await completeOnboarding(page, displayName);
    return page;
  }

  const adminPage =
    await test.step('the server command creates the first administrator', async () => {
      await runGrantAdmin(server.context.config.databaseUrl, ADMIN_PHONE);
      const page = await createAccount('/admin', ADMIN_PHONE, 'Otar');
      await expectText(page, 'No clubs found');
      return page;
    });

  const managerPage = await createAccount('/profile', '+995555100002', 'Maia', {
    viewport: DESKTOP_VIEWPORT,
  });
  await test.step('the manager applies and completes the checklist', async () => {
    await clickButton(managerPage, /^List your club/);
    await fillField(managerPage, 'Club name', 'Vake Padel');
    await fillField(managerPage, 'Address', '1 Park Road');
    await fillField(managerPage, 'Phone number', '032 212 34 56');
    await clickButton(managerPage, 'Send application');
    await clickButton(adminPage, /^Vake Padel/);
    await expect(getButton(adminPage, 'Approve and list')).toBeDisabled();

    await configureVenue(managerPage, { courtCount: 2 });
    await clickButton(managerPage, /^Set prices/);
    await clickButton(managerPage, 'No price 08:00–23:00');
    await fillField(managerPage, 'Price per hour, ₾', '60');
    await saveSheet(managerPage);
    await clickButton(managerPage, 'Set-up is complete Awaiting approval');
  });

  await test.step('the administrator approves the club', async () => {
    await clickButton(adminPage, 'Approve and list');
    await expectText(managerPage, 'Players can find Vake Padel.');
  });

  await test.step('the manager imports a spreadsheet', async () => {
    await openSection(managerPage, 'Import and export');
    await uploadCsv(getButton(managerPage, 'Choose a file'), [
      'Date;Start;End;Court;Customer;Phone',
      `${TODAY};12:00;13:30;Court 1;Dato;555 12 34 56`,
    ]);
    await clickButton(managerPage, 'Import 1 booking');
    await expectText(managerPage, 'Import complete');
    await openSection(managerPage, 'Calendar');
    await expect(getEntry(managerPage, 'Dato, 90 ₾ due, Court 1, 12:00–13:30')).toBeVisible();
  });

  const playerPage = await createAccount('/profile', '+995555100003', 'Nino');
  await test.step("a player's card booking appears without a reload", async () => {
    await expectText(playerPage, 'No upcoming bookings');
    await playerPage.goto(EVENING_SEARCH_PATH);
    await clickButton(playerPage, '18:00 60 ₾');
    await chooseOption(playerPage, 'Card');
    await clickButton(playerPage, 'Book for 60 ₾');
    await clickButton(playerPage, 'Approve payment');
    await expectText(playerPage, 'Paid by card');
    await expect(getEntry(managerPage, 'Nino, Paid, Court 1, 18:00–19:00')).toBeVisible();
  });

  await test.step('the manager moves the booking', async () => {
    await getEntry(managerPage, 'Nino').click();
    await clickButton(managerPage, 'Move');
    await chooseOption(managerPage, 'Court 2');
    await saveSheet(managerPage, 'Move to 18:00–19:00');
    await expectText(playerPage, 'Vake Padel · Court 2');
  });

  await test.step('a rain closure cancels, refunds and notifies', async () => {
    await clickButton(managerPage, 'Block courts');
    await clickButton(managerPage, 'Rain');
    await clickButton(managerPage, 'Block and cancel 2 bookings');
    await clickButton(
      managerPage.getByRole('dialog', { name: 'Cancel 2 bookings?' }),
      'Block and cancel 2 bookings',
    );
    await expect(managerPage.getByRole('group', { name: 'Call these customers' })).toContainText(
      'Dato',
    );
    await expectText(playerPage, 'Refund to the card');
    await playerPage.goto('/notifications');
    await expectText(playerPage, 'The club moved your booking');
    await expectText(playerPage, 'Vake Padel, 1 March, 18:00. 60 ₾ goes back to your card.');
  });

  await test.step('removing the court block triggers a slot alert', async () => {
    await playerPage.goto(EVENING_SEARCH_PATH);
    await clickButton(playerPage, 'Notify me');
    await clickButton(playerPage, 'Create alert');
    await expect(getButton(playerPage, 'Delete alert')).toBeVisible();
    await playerPage.goto('/notifications');

    await clickAndConfirm(managerPage, 'Lift block');
    await clickButton(playerPage, /^A court has freed up/);
    await clickButton(playerPage, 'Book for 60 ₾');
    await expect(getEntry(managerPage, 'Nino, 60 ₾ due')).toBeVisible();
  });
});
