import { expect } from '@playwright/test';
import { bookLesson, createCoach } from '../../server/test/support/coaches.ts';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, FRIDAY, TODAY } from '../../server/test/support/slots.ts';
import {
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import {
  buildBookingPath,
  buildConsolePath,
  buildCustomersPath,
  DESKTOP_VIEWPORT,
  getEntry,
  getFilter,
  getOrderLines,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

const chooseCustomerRequest = (page) =>
  page.getByRole('radio', { name: 'The customer cancelled' }).click();

test('lists desk money to return after a cancellation by the player, with a series or by a court block', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario);
  const playerBooking = await player.bookCourt(buildSlot(club, { courtIndex: 1 }));
  const firstWeek = await desk.createBooking({ customerName: 'Vakho', weekCount: 2 });
  await desk.createBooking({ customerName: 'Dato', startTime: '20:00' });
  for (const { id } of await desk.listOrders())
    await desk.recordPayment(id, { amountTetri: 7000, method: 'cash' });
  await player.cancelBooking(playerBooking.id);
  const page = await openApp(buildBookingPath(club, firstWeek), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });

  await clickButton(page, 'Cancel this and later weeks');
  await expect(getDialog(page)).toContainText(
    /5 March.*12 March.*The club returns in cash: 140\s₾/,
  );
  await clickButton(getDialog(page), 'Cancel this and later weeks');
  await expectText(page, 'Cancelled by the club');

  await clickButton(page, 'Block courts');
  await expect(page.getByRole('group', { name: 'Games at this time' })).toContainText(
    /Dato.*The club returns in cash: 70\s₾/,
  );
  await clickButton(page, 'Block and cancel 1 booking');
  await expectText(page, 'Cancel 1 booking?');
  await clickButton(getDialog(page), 'Block and cancel 1 booking');
  await expectText(page, 'Call these customers');

  await page.goto(buildCustomersPath(club));
  await getFilter(page, /^Owed.* 280\s₾/).click();
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toMatchObject(
    Array(4).fill({ dueTetri: -7000 }),
  );
  await getEntry(page, 'Nino').click();
  await clickButton(page, 'Money to return: 70 ₾');
  await clickButton(page, 'Other amount');
  await fillField(page, 'Amount, ₾', '30');
  await clickButton(page, 'Return 30 ₾ in cash');
  await clickButton(page, 'Return 40 ₾ in cash');
  await expect(getFilter(page, /^Owed.* 210\s₾/)).toBeVisible();
  await expect(getEntry(page, 'Nino')).toHaveCount(0);
  expect(await player.getOrder(playerBooking.id)).toMatchObject({ paidTetri: 0, dueTetri: 0 });
});

test("charges a late cancellation under the club's policy, then waives the fee", async ({
  scenario,
  openApp,
  clock,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario);
  const page = await openApp(buildConsolePath(club, { section: 'profile' }), { user: manager });
  const setting = 'Charge late cancellations and no-shows';
  await clickButton(page, `${setting} No`);
  await page.getByRole('switch', { name: setting }).click();
  await clickButton(page, 'Save');
  await expect(getButton(page, `${setting} Yes`)).toBeVisible();

  const booking = await player.bookCourt(buildSlot(club, { date: TODAY }));
  await desk.recordPayment(booking.id, { amountTetri: 2000, method: 'transfer' });
  clock.advanceMinutes(30);
  await page.goto(buildBookingPath(club, booking));
  await expect(getOrderLines(page)).toBeVisible();
  await expect(getEntry(page, 'Waive')).toHaveCount(0);
  await clickButton(page, 'Cancel booking');
  await expectText(page, 'There is no fee. The club returns by transfer: 20 ₾.');
  await chooseCustomerRequest(page);
  await expectText(
    page,
    'The late cancellation fee is 70 ₾. The 20 ₾ already paid is kept. 50 ₾ will be left to pay.',
  );
  await clickButton(getDialog(page), 'Cancel booking');
  await expectText(page, 'Cancelled · 50 ₾ unpaid');

  await clickAndConfirm(page, 'Waive the 70 ₾ fee');
  await clickButton(page, 'Return 20 ₾ by transfer');
  await expect(getOrderLines(page)).toContainText(/Fee waived.*Returned by transfer/);
  await expect(getEntry(page, 'Waive')).toHaveCount(0);
  expect(await player.getOrder(booking.id)).toMatchObject({
    cancellationReason: 'player',
    feeTetri: 0,
    dueTetri: 0,
  });
});

test("cancels a lesson for its student, and leaves the return of the coach's cash to the coach", async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookLesson(player, coach.buildLesson());
  await coach.setCashPayment(lesson);
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), { user: manager });
  await getEntry(page, 'Lesson · Nino, Paid').click();
  await clickButton(page, 'Cancel lesson');
  await chooseCustomerRequest(page);
  await expectText(page, 'There is no fee. The coach returns in cash: 130 ₾.');
  await clickButton(getDialog(page), 'Cancel lesson');
  await expectText(page, /^0% booked/);
  expect(await player.getOrder(lesson.id)).toMatchObject({ cancellationReason: 'player' });

  await clickButton(page, 'Find a customer');
  await getFilter(page, 'Owed').click();
  await getEntry(page, '130 ₾ to return').click();
  await clickButton(page, 'Money to return: 130 ₾');
  await expect(getOrderLines(page)).toContainText('The coach returns in cash');
  await expect(getEntry(page, /^(Return|Undo)/)).toHaveCount(0);
});
