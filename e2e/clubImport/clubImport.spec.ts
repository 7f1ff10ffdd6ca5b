import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { readRecords } from '../../server/test/support/workbooks.ts';
import { chooseOption, clickButton, expectText, getButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { uploadCsv } from '../support/importActions.ts';

test('imports a file after a column, the date order, a court and a payment word are chosen, then shows it in the export and the report', async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  const page = await openApp(`/clubs/${club.id}/console?section=import`, {
    user: manager,
    viewport: { width: 1280, height: 820 },
  });
  await uploadCsv(getButton(page, 'Choose a file'), [
    'Our bookings',
    'DATE;TIME;COURT;WHO;PAID',
    '05/02/2027;18:00-19:30;1;ნინო;TBC',
    '05/03/2027;18:00-19:00;Central;Ґалина;',
  ]);
  await expectText(page, 'No column was recognised as: Customer');
  await clickButton(page, /^Match columns/);
  await clickButton(page, "WHO: Don't import");
  await chooseOption(page, 'Customer');
  await clickButton(page, 'Update the preview');
  await chooseOption(page, '5 February (day first)');

  await expect(page.getByRole('group', { name: 'Row 4' })).toContainText('no court "Central"');
  await expect(getButton(page, 'Import a spreadsheet')).toBeDisabled();
  await clickButton(page, /^Match values/);
  await clickButton(page, 'Central: Choose');
  await chooseOption(page, 'Court 2');
  await clickButton(page, 'TBC: Choose');
  await chooseOption(page, 'Transfer');
  await clickButton(page, 'Update the preview');
  await clickButton(page, 'Import 2 bookings');
  await expectText(page, 'Added to the calendar: 2.');

  const download = page.waitForEvent('download');
  await clickButton(page, 'Download XLSX');
  expect(await readRecords(await (await download).path())).toMatchObject([
    {
      Date: new Date('2027-03-05'),
      Start: new Date('1899-12-30T18:00Z'),
      End: new Date('1899-12-30T19:00Z'),
      Court: 'Court 2',
      Customer: 'Ґалина',
    },
  ]);

  await clickButton(page, 'Reports');
  await chooseOption(page, '30 days');
  await expectText(page, /^1.5 of 1,080 hours/);
  await expect(page.getByRole('cell', { name: 'Friday 18:00 · 13%' })).toBeVisible();
  await expectText(page, 'Fri, 5 Feb · 105 ₾');
  const chart = page.getByRole('img', { name: 'Revenue by day' });
  await chart.click({ position: { x: (await chart.boundingBox()).width - 2, y: 50 } });
  await expectText(page, 'Today · 0 ₾');
  await chooseOption(page, '7 days');
  await expectText(page, 'No payments in this period');
});

test('imports a grid after its year is chosen, and customers with their credit', async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  const page = await openApp(`/clubs/${club.id}/console?section=import`, { user: manager });
  await uploadCsv(getButton(page, 'Choose a file'), [
    '05.03;Корт 1;Корт 2',
    '18:00;Анна;',
    '19:00;Анна;Иван',
  ]);
  await clickButton(page, /^Which dates does the file cover/);
  await chooseOption(page, /2027/);
  await expect(page.getByRole('group', { name: 'Cell B2' })).toContainText(/18:00.+20:00/);
  await clickButton(page, 'Import 2 bookings');
  await expectText(page, 'Added to the calendar: 2.');

  await uploadCsv(getButton(page, 'Choose a file'), ['Клиент;Депозит', 'Олег;600']);
  await clickButton(page, 'Import 1 customer');
  await clickButton(page, 'Open Customers');
  await expectText(page, 'Олег');
});
