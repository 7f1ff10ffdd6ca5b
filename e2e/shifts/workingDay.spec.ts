import { expect } from '@playwright/test';
import { bookCourtByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { buildSlot, buildTbilisiTime, START_TIME, TODAY } from '../../server/test/support/slots.ts';
import { sumColumn } from '../../server/test/support/workbooks.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getDialog,
  openTab,
} from '../support/actions.ts';
import {
  buildConsolePath,
  DESKTOP_VIEWPORT,
  downloadRecords,
  getEntry,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

// Every amount in this file is in GEL, unless its name ends in Tetri.
const DAYTIME_PRICE = 50;
const EVENING_PRICE = 70;
const RACKET_PRICE = 12;
const PACKAGE_PRICE = 500;
const PACKAGE_BONUS = 100;
const OLD_DEBT = 65;
const PREPAYMENT = 40;
const OPENING_CASH = 200;

const NET_CASH = DAYTIME_PRICE + 2 * RACKET_PRICE + OLD_DEBT - PREPAYMENT;
const DESK_TOTAL = NET_CASH + PACKAGE_PRICE;
const CARD_PAYMENTS = EVENING_PRICE + DAYTIME_PRICE;
const NET_CARD = CARD_PAYMENTS - DAYTIME_PRICE;
const REVENUE = DESK_TOTAL + NET_CARD;
const CREDIT_BALANCE = PACKAGE_PRICE + PACKAGE_BONUS - EVENING_PRICE;
const EXPECTED_CASH = OPENING_CASH + NET_CASH;

/** On the last evening of February, Natia has a debt, Rezo has prepaid in cash, and the shift is closed. */
async function preparePreviousDay(scenario, clock) {
  clock.setTime(buildTbilisiTime('2027-02-28', '21:00'));
  const frontDesk = await createFrontDesk(scenario);
  const { desk } = frontDesk;
  await desk.createProduct('Racket', RACKET_PRICE * 100);
  await desk.createCreditPackage(PACKAGE_PRICE * 100, PACKAGE_BONUS * 100);
  await desk.createBooking({
    date: '2027-01-05',
    customerName: 'Natia',
    customerPhone: '555123478',
    priceTetri: OLD_DEBT * 100,
  });
  await desk.createBooking({ date: TODAY, customerName: 'Keti', customerPhone: '555123479' });
  const { id } = await desk.createBooking({
    date: TODAY,
    startTime: '13:00',
    customerName: 'Rezo',
  });
  await desk.recordPayment(id, buildAmount(PREPAYMENT * 100));
  await desk.closeShift({
    openingCashTetri: OPENING_CASH * 100,
    countedCashTetri: (OPENING_CASH + PREPAYMENT) * 100,
    remainingCashTetri: OPENING_CASH * 100,
  });
  clock.setTime(START_TIME);
  return frontDesk;
}

/** Expects each label of `amountByLabel` to be followed by its amount in the group `name`. */
async function expectAmounts(page, name, amountByLabel) {
  for (const [label, amount] of Object.entries(amountByLabel)) {
    await expect(page.getByRole('group', { name, exact: true })).toContainText(
      new RegExp(`${label}${amount < 0 ? '−' : '\\+?'}${Math.abs(amount)}\\s₾`),
    );
  }
}

test("sums a receptionist's working day equally in the shift, the report, the statement and the workbooks", async ({
  scenario,
  clock,
  openApp,
}) => {
  const { club, manager, player } = await preparePreviousDay(scenario, clock);
  await bookCourtByCard(scenario, player, buildSlot(club));
  const { id } = await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '10:00' }));
  await player.cancelBooking(id);
  const page = await openApp(buildConsolePath(club), {
    user: await scenario.createReceptionist(club, { displayName: 'Salome' }),
    viewport: DESKTOP_VIEWPORT,
  });

  await test.step('book a regular, rent two rackets and collect the old debt', async () => {
    await clickButton(page, 'New booking: Court 1, 11:00');
    await fillField(page, "Customer's name", 'ნატ');
    await getEntry(getDialog(page), `Owes ${OLD_DEBT} ₾`).click();
    await clickButton(page, `Book for ${DAYTIME_PRICE} ₾`);
    await getEntry(page, `Natia, ${DAYTIME_PRICE} ₾ due`).click();
    await clickButton(page, 'Add a product');
    await clickButton(getDialog(page), /^Racket/);
    await clickButton(page, /^Increase.*Racket/);
    await clickButton(page, `Take ${DAYTIME_PRICE + 2 * RACKET_PRICE} ₾ in cash`);
    await expectText(page, 'Paid in cash');
    await clickButton(page, 'Collect');
    await clickButton(page, `Take ${OLD_DEBT} ₾ in cash`);
  });

  await test.step('sell a credit package, and take a payment from it', async () => {
    await clickButton(page, 'Sell');
    await openTab(page, 'Credit');
    await fillField(page, 'Find a customer', 'Keti');
    await clickButton(getDialog(page), /^Keti/);
    await chooseOption(getDialog(page), 'Terminal');
    await clickButton(page, `Take ${PACKAGE_PRICE} ₾ by terminal`);
    await getEntry(page, `Keti, ${EVENING_PRICE} ₾ due`).click();
    await chooseOption(page, `${PACKAGE_PRICE + PACKAGE_BONUS} ₾ credit`);
    await clickButton(page, `Take ${EVENING_PRICE} ₾ from credit`);
    await expectText(page, 'Paid from credit');
  });

  await test.step('cancel a prepaid booking, and return its money', async () => {
    await getEntry(page, `Rezo, ${DAYTIME_PRICE - PREPAYMENT} ₾ due`).click();
    await clickButton(page, 'Cancel booking');
    await chooseOption(getDialog(page), /^The club/);
    await clickButton(getDialog(page), 'Cancel booking');
    await clickButton(page, `Return ${PREPAYMENT} ₾ in cash`);
    await expectText(page, 'Returned in cash');
  });

  await test.step('close the shift', async () => {
    await clickButton(page, 'Shift');
    await expectAmounts(page, 'Desk total', { 'Desk total': DESK_TOTAL });
    await expectAmounts(page, 'Terminal', { Terminal: PACKAGE_PRICE });
    await expectAmounts(page, 'Expected in the drawer', {
      'Expected in the drawer': EXPECTED_CASH,
      'Left by the last shift': OPENING_CASH,
      'Cash taken': NET_CASH + PREPAYMENT,
      'Cash returned or paid out': -PREPAYMENT,
    });
    await fillField(page, 'Counted cash, ₾', String(EXPECTED_CASH));
    await clickButton(page, `Close shift with ${EXPECTED_CASH} ₾`);
    await expectText(page, 'No payments in this shift');
  });

  const managerPage = await openApp(buildConsolePath(club, { section: 'shift' }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await test.step('read the closed shift, the report and the statement', async () => {
    await clickButton(managerPage, 'Closed shifts');
    await getEntry(managerPage, /Salome.*The cash matches/).click();
    await expectAmounts(managerPage, 'Cash', { Cash: NET_CASH });

    await clickButton(managerPage, 'Reports');
    await chooseOption(managerPage, 'Month');
    await expectAmounts(managerPage, 'By payment method', {
      'Card in the app': NET_CARD,
      Cash: NET_CASH,
      Terminal: PACKAGE_PRICE,
      Total: REVENUE,
    });
    await expectAmounts(managerPage, 'By source', {
      Courts: DAYTIME_PRICE + OLD_DEBT - PREPAYMENT + NET_CARD,
      'Credit sold': PACKAGE_PRICE,
      Products: 2 * RACKET_PRICE,
    });
    await expectAmounts(managerPage, 'Unpaid', { Unpaid: 0 });
    await expectAmounts(managerPage, 'Credit outstanding', {
      'Credit outstanding': CREDIT_BALANCE,
    });
    await expectAmounts(managerPage, 'Payout balance', {
      'Payout balance': NET_CARD,
      'Card payments': CARD_PAYMENTS,
      'Card refunds': -DAYTIME_PRICE,
    });
  });

  await test.step('export the payments, the statement and the customers', async () => {
    await clickButton(managerPage, 'Export XLSX');
    const payments = await downloadRecords(managerPage);
    const deskPayments = payments.filter((payment) => payment['Taken by'] === 'Salome');
    const cashPayments = payments.filter((payment) => payment['Payment method'] === 'Cash');
    expect(sumColumn(payments, 'Revenue')).toBe(REVENUE);
    expect(sumColumn(deskPayments, 'Revenue')).toBe(DESK_TOTAL);
    expect(sumColumn(cashPayments, 'Amount')).toBe(NET_CASH);

    await chooseOption(managerPage, 'Statement');
    const lines = await downloadRecords(managerPage, 'Entries');
    expect(sumColumn(lines, 'Amount, ₾')).toBe(NET_CARD);

    await chooseOption(managerPage, 'Customers');
    const customers = await downloadRecords(managerPage);
    expect(sumColumn(customers, 'Credit')).toBe(CREDIT_BALANCE);
    expect(sumColumn(customers, 'Unpaid')).toBe(0);
  });
});
