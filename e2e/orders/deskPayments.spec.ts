import { expect } from '@playwright/test';
import { bookLesson, createCoach } from '../../server/test/support/coaches.ts';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildAmount, createUnpaidBooking } from '../../server/test/support/orders.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  chooseOption,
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

test("takes a tournament's price at the desk, and returns it after the cancellation", async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  await createTournament(scenario, { club, title: 'Cup', startTime: '09:00' });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), { user: manager });
  await clickButton(page, /^Cup, 200\s₾ due in all, 0 of 8 players, Court 1/);
  await chooseOption(page, 'Terminal');
  await clickButton(page, 'Take 200 ₾ by terminal');
  await expect(getOrderLines(page)).toContainText(/Paid by terminal.*Maia200\s₾/);

  await clickButton(page, 'Cancel tournament');
  await expectText(page, 'There is no fee. The club returns by terminal: 200 ₾.');
  await clickButton(getDialog(page), 'Cancel tournament');
  await expectText(page, /^0% booked/);
  await page.goto(buildCustomersPath(club));
  await getFilter(page, 'Owed · 1 200 ₾').click();
  await getEntry(page, '200 ₾ to return').click();
  await getEntry(page, 'Tournament').click();
  await expect(getDialog(page).getByRole('radio')).toHaveCount(0);
  await clickButton(page, 'Return 200 ₾ by terminal');
  await expect(getOrderLines(page)).toContainText('Returned by terminal');
  await clickButton(page, 'Close');
  await expect(getEntry(page, 'Money to return')).toHaveCount(0);
  await expectText(page, 'Nothing to return');
});

test("takes a cash lesson's whole total, the coach's part included", async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookLesson(player, coach.buildLesson());
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await getEntry(page, 'Lesson · Nino, 130 ₾ due, Coach Levan A.').click();
  await expect(getOrderLines(page)).toContainText(/Court50\s₾Coach80\s₾Total130\s₾/);
  await clickButton(page, 'Take 130 ₾ in cash');
  await expect(getEntry(page, 'Lesson · Nino, Paid')).toBeVisible();
  expect(await player.getOrder(lesson.id)).toMatchObject({ paidTetri: 13_000, dueTetri: 0 });
});

test('shows a payment and its reversal in two staff windows without a reload', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const secondManager = await scenario.createManager(club, { displayName: 'Tamar' });
  const path = buildBookingPath(club, await desk.createBooking());
  const page = await openApp(path, { user: manager });
  const otherPage = await openApp(path, { user: secondManager, viewport: DESKTOP_VIEWPORT });
  await expect(getButton(otherPage, 'Take 70 ₾ in cash')).toBeVisible();

  await clickButton(page, 'Other amount');
  await fillField(page, 'Amount, ₾', '200');
  await clickButton(page, 'Take 200 ₾ in cash');
  await expectText(page, 'Only 70 ₾ is due.');
  await fillField(page, 'Amount, ₾', '20');
  await clickButton(page, 'Take 20 ₾ in cash');
  await expect(getButton(otherPage, 'Take 50 ₾ in cash')).toBeVisible();
  await expect(getEntry(otherPage, 'Walk-in, 50 ₾ due')).toBeVisible();

  await clickButton(otherPage, 'Undo the entry of 20 ₾');
  await clickButton(otherPage, 'Undo this entry');
  await expectText(otherPage, 'Fill in this field');
  await clickButton(otherPage, 'Wrong booking');
  await clickButton(otherPage, 'Undo this entry');
  await expect(getOrderLines(page)).toContainText(
    /Paid in cash.*Maia20\s₾Correction of a mistake.*Tamar · Wrong booking.20\s₾/,
  );
  await expect(getButton(page, 'Take 70 ₾ in cash')).toBeVisible();
  await expect(getEntry(page, 'Undo the entry')).toHaveCount(0);
});

test("corrects a payment's method after a late cancellation, and keeps the fee", async ({
  scenario,
  clock,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { id, customerId, startsAt } = await desk.createBooking();
  await desk.recordPayment(id, buildAmount(7000));
  clock.setTime(startsAt);
  await desk.cancelBooking(id, { isCustomerRequest: true });
  const page = await openApp(buildCustomersPath(club, { customerId }), { user: manager });
  await getEntry(page, /Court 1 · 70\s₾/).click();
  await clickButton(page, 'Undo the entry of 70 ₾');
  await clickButton(page, 'Wrong method');
  await clickButton(page, 'Correct to 70 ₾ by terminal');
  await expect(getOrderLines(page)).toContainText(
    /Total70\s₾PaymentsPaid in cash.*Wrong method.70\s₾Paid by terminal.*70\s₾$/,
  );
});

test('a second click on "Collect" does not take the payment that it opens', async ({
  scenario,
  clock,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { id, customerId, endsAt } = await desk.createBooking();
  clock.setTime(endsAt);
  const page = await openApp(buildCustomersPath(club, { customerId }), { user: manager });
  // On a phone, "Take" opens under the pointer. This clicks there as soon as it renders, which no load can delay.
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      ({ clientX, clientY }) => {
        new MutationObserver((_, observer) => {
          if (!document.body.textContent.includes('Take ')) return;
          observer.disconnect();
          document
            .elementFromPoint(clientX, clientY)
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        }).observe(document.body, { childList: true, subtree: true });
      },
      { once: true },
    ),
  );
  await clickButton(page, /^Collect 70/);
  await chooseOption(page, 'Terminal');
  await clickButton(page, 'Take 70 ₾ by terminal');
  await expectText(page, 'Paid by terminal');
  expect((await desk.getOrder(id)).transfers).toMatchObject([{ method: 'terminal' }]);
});

test('tells the desk that the customer has opened a card checkout', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player, id, startsAt } = await createUnpaidBooking(scenario);
  const page = await openApp(buildBookingPath(club, { id, startsAt }), { user: manager });
  await expect(getButton(page, 'Take 70 ₾ in cash')).toBeVisible();
  await player.callApi('POST /orders/:orderId/payments', {
    params: { orderId: id },
    body: { method: 'card', expectedAmountTetri: 7000 },
  });
  await expectText(page, 'The customer is paying for this by card right now.');
});
