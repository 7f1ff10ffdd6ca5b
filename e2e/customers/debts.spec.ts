import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { TODAY } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, getButton, getDialog } from '../support/actions.ts';
import {
  buildConsolePath,
  buildCustomersPath,
  DESKTOP_VIEWPORT,
  getEntry,
  getFilter,
  getPanel,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

/** Natia owes 70 GEL for a game in January, and 50 for this morning's. */
async function createDebtor(scenario) {
  const frontDesk = await createFrontDesk(scenario);
  const { desk } = frontDesk;
  const { customerId } = await desk.createBooking({ date: '2027-01-05', customerName: 'Natia' });
  await desk.createBooking({ date: TODAY, startTime: '08:00', customerId });
  return { ...frontDesk, customerId };
}

test("lets a receptionist collect a debt on a later booking and book from the customer's page", async ({
  scenario,
  openApp,
}) => {
  const { club, desk, customerId } = await createDebtor(scenario);
  await desk.createBooking({ date: TODAY, startTime: '11:00', customerId });
  const page = await openApp(buildConsolePath(club), {
    user: await scenario.createReceptionist(club),
    viewport: DESKTOP_VIEWPORT,
  });
  await expectText(page, '50 ₾ due · 50 ₾ unpaid');
  await getEntry(page, 'Natia, 50 ₾ due, Owes 120 ₾').click();
  await clickButton(page, 'Collect');
  await chooseOption(getDialog(page), 'Terminal');
  await clickButton(page, 'Take 120 ₾ by terminal');
  await expect(getEntry(page, 'Natia, 50 ₾ due, Court 1')).toBeVisible();

  await clickButton(page, "Customer's page");
  await expect(getPanel(page)).toContainText(/Charged170\s₾Paid120\s₾/);
  await desk.createBooking({ date: TODAY, startTime: '09:00', customerId });
  await expect(getButton(page, 'Collect 50 ₾')).toBeVisible();
  await expect(getButton(page, /^(Write off|Ban from the club|Merge a duplicate)$/)).toHaveCount(0);
  await clickButton(page, 'Book');
  await clickButton(page, 'Book for 50 ₾');
  await expect.poll(() => desk.listOrders({ customerId })).toHaveLength(5);
});

test("writes off old debts and then one customer's, and undoes one write-off", async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createDebtor(scenario);
  const page = await openApp(buildCustomersPath(club), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await getFilter(page, 'Owing · 1 120 ₾').click();
  await clickButton(page, 'Write off old debts');
  await expectText(page, 'Writes off 70 ₾. Bookings: 1, customers: 1');
  await clickButton(page, 'Write off');
  await getEntry(page, /Natia.*Owes 50/).click();
  await clickButton(page, 'Write off');
  await expectText(page, 'Writes off 50 ₾');
  await clickButton(getDialog(page), 'Write off');
  await expectText(page, 'Nobody owes anything');

  await getEntry(page, /08:00–09:00.*Written off/).click();
  await clickButton(page, 'Undo the write-off');
  await expect(getFilter(page, 'Owing · 1 50 ₾')).toBeVisible();
});

test('names the night of an unpaid game after midnight', async ({ scenario, openApp }) => {
  const { club, desk } = await createFrontDesk(scenario);
  await desk.createBooking({
    date: '2027-02-26',
    startTime: '00:30',
    customerName: 'Natia',
    priceTetri: 5000,
  });
  const page = await openApp(buildCustomersPath(club), {
    user: await scenario.createReceptionist(club),
    viewport: DESKTOP_VIEWPORT,
  });
  await getEntry(page, /Natia.*Owes 50/).click();
  await expectText(page, 'No full payment is recorded for 26 Feb (night from Thu to Fri)');
});
