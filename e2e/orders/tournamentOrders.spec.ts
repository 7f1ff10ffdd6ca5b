import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { clickButton, expectText, getButton, getDialog, getText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { expectOrderLine } from '../support/orderActions.ts';

/** The tournament uses the organiser's unpaid booking of court 1, and books court 2. Each costs 140 GEL. */
async function createLinkedTournament(scenario) {
  const { club, desk, player: organiser } = await createFrontDesk(scenario);
  await organiser.bookCourt(buildSlot(club, { durationMinutes: 120 }));
  return { desk, organiser, tournament: await createTournament(scenario, { club, organiser }) };
}

test("shows the organiser what is due for a tournament's courts and their own booking, also after cancelling", async ({
  scenario,
  openApp,
}) => {
  const { organiser, tournament } = await createLinkedTournament(scenario);
  const page = await openApp(tournament.path, { user: organiser });
  await clickButton(page, /^Payment for the courts To pay 280\s₾$/);
  await expectText(getDialog(page), 'Court 1 · 18:00–20:00');
  await expect(getButton(page, 'Pay 140 ₾ by card')).toHaveCount(2);
  await getButton(page, 'Pay 140 ₾ by card').first().click();
  await clickButton(page, 'Approve payment');
  await expectOrderLine(getDialog(page), 'Paid by card', 140);
  await clickButton(getDialog(page), 'Close');
  await expectText(page, 'To pay 140 ₾');

  await tournament.callApi('POST /cancellation');
  await clickButton(page, 'Payment for the courts');
  await expectOrderLine(getDialog(page), 'Refund to the card', 140);

  const visitorPage = await openApp(tournament.path, { user: await scenario.createPlayer() });
  await expectText(visitorPage, 'Blue Ridge Padel');
  await expect(getText(visitorPage, 'Payment for the courts')).toBeHidden();
});

test("counts the organiser's booking and payment in the form, and warns when a change leaves the booking", async ({
  scenario,
  openApp,
}) => {
  const { desk, organiser, tournament } = await createLinkedTournament(scenario);
  await desk.recordPayment(tournament.id, buildAmount(10_000));
  const page = await openApp(`${tournament.path}/edit`, { user: organiser });
  await expectText(page, /^To pay at the club180\s₾$/);
  await expect(getText(page, 'Cancel my bookings that it no longer uses')).toBeHidden();

  await page.getByRole('checkbox', { name: /^Court 1/ }).click();
  await expectText(page, /^To pay at the club40\s₾$/);
  await expectText(page, 'Cancel my bookings that it no longer uses');
});

test("states the money before a tournament's cancellation, and what is to be returned after it", async ({
  scenario,
  openApp,
}) => {
  const { desk, organiser, tournament } = await createLinkedTournament(scenario);
  await desk.recordPayment(tournament.id, buildAmount(10_000));
  const page = await openApp(tournament.path, { user: organiser });
  await clickButton(page, /^Payment for the courts/);
  await expectOrderLine(getDialog(page), 'Paid in cash', 100);
  await clickButton(getDialog(page), 'Close');

  await clickButton(page, 'Cancel tournament');
  await expectText(page, 'The club returns in cash: 100 ₾.');
  await expectText(page, 'Your own booking stays: Court 1, 5 March, 18:00–20:00. To pay: 140 ₾');
  await clickButton(getDialog(page), 'Cancel tournament');
  await expectText(page, 'To be returned 100 ₾');
});

test('lets a trusted customer exceed the limit on length', async ({ scenario, openApp }) => {
  const { club, desk, player: organiser } = await createFrontDesk(scenario);
  const tournament = await createTournament(scenario, { club, organiser, durationMinutes: 240 });
  const page = await openApp(`${tournament.path}/edit`, { user: organiser });
  await expectText(page, /^To pay at the club560\s₾$/);
  await expect(getButton(page, 'Increase: Duration')).toBeDisabled();

  await desk.updateCustomer((await desk.getOrder(tournament.id)).customerId, { isTrusted: true });
  await clickButton(page, 'Increase: Duration');
  await expectText(page, /^To pay at the club630\s₾$/);
  await clickButton(page, 'Save');
  await expectText(page, 'cost 630 ₾ instead of 560 ₾');
  await clickButton(page, 'Confirm');
  await expectText(page, 'To pay 630 ₾');
});
