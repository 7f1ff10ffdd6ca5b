import { expect } from '@playwright/test';
import { createCreditCustomer } from '../../server/test/support/credit.ts';
import { sumColumn } from '../../server/test/support/workbooks.ts';
import { chooseOption, clickButton, expectText, getText } from '../support/actions.ts';
import { downloadRecords } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test("compares a month's first days, exports the whole month, and opens the customers with credit", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createCreditCustomer(scenario);
  const { id } = await desk.createBooking({ date: '2027-03-31', customerPhone: '555123456' });
  await desk.recordPayment(id, { amountTetri: 3050, method: 'terminal' });
  const page = await openApp(`/clubs/${club.id}/console?section=reports`, { user: manager });
  await chooseOption(page, 'Month');
  await expectText(page, 'Compared with Mon, 1 Feb');
  await expect(page.getByRole('group', { name: 'By source' })).toHaveText(
    /Courts30.50\s₾Was 0\s₾Credit sold100\s₾Was 0\s₾Total130.50\s₾$/,
  );

  await clickButton(page, 'Export XLSX');
  expect(sumColumn(await downloadRecords(page), 'Revenue')).toBe(130.5);
  await chooseOption(page, 'Bookings');
  await expect(page.getByRole('radio', { name: 'This month' })).toBeChecked();
  expect(await downloadRecords(page)).toMatchObject([
    { Date: new Date('2027-03-31'), Terminal: 30.5 },
  ]);

  await page.keyboard.press('Escape');
  await clickButton(page, /^Credit outstanding · 100\s₾/);
  await expectText(page, 'Nino');
  await expect(getText(page, 'Walk-in')).toHaveCount(0);
});
