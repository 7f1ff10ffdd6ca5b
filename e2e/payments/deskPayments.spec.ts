import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { chooseOption, clickButton, expectText, getDialog, getText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test("takes a tournament's price at the desk, and returns it after the cancellation", async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  await createTournament(scenario, { club, title: 'Cup', startTime: '09:00' });
  const path = `/clubs/${club.id}/console`;
  const page = await openApp(`${path}?date=${FRIDAY}`, { user: manager });
  await clickButton(page, /^Cup, 0 of 8 players, 200\s₾ due in all, Court 1/);
  await chooseOption(page, 'Terminal');
  await clickButton(page, 'Mark 200 ₾ paid');
  await expectText(page, 'Paid 200 ₾ · Terminal');

  await clickButton(page, 'Cancel tournament');
  await expectText(page, 'Money to return');
  await clickButton(getDialog(page), 'Cancel tournament');
  await expectText(page, /^0% booked/);
  await page.goto(`${path}?section=customers`);
  await clickButton(page, 'Return money');
  await expect(page.getByRole('radio', { name: 'Terminal' })).toBeChecked();
  await clickButton(page, 'Return 200 ₾');
  await expect(getText(page, 'Money to return')).toBeHidden();
});
