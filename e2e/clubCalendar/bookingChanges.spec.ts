import { expect } from '@playwright/test';
import { bookCourtByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/actions.ts';
import {
  buildBookingPath,
  buildConsolePath,
  DESKTOP_VIEWPORT,
  getEntry,
  getOrderLines,
  getPanel,
} from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('restores the agreed price when an extension is reverted', async ({ scenario, openApp }) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const booking = await desk.createBooking({ priceTetri: 5000 });
  const page = await openApp(buildBookingPath(club, booking), { user: manager });
  await clickButton(page, 'Extend');
  await clickButton(page, 'Change to 18:00–19:30 · 85 ₾');
  await expect(getOrderLines(page)).toContainText(/Court50\s₾Added time35\s₾Total85\s₾/);
  await expectText(page, 'Duration: 60 → 90 min');
  await clickButton(page, 'Shorten');
  await clickButton(page, 'Change to 18:00–19:00 · 50 ₾');
  await expect(getButton(page, 'Take 50 ₾ in cash')).toBeVisible();
});

test('adds the typed price of time past closing to the total', async ({ scenario, openApp }) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { id: bookingId } = await desk.createBooking({
    date: '2027-03-06',
    startTime: '01:00',
    priceTetri: 4000,
  });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY, bookingId }), {
    user: manager,
  });
  await clickButton(page, 'Extend');
  await expectText(page, 'The added time has no list price.');
  await expect(getButton(page, 'Change to 01:00–02:30')).toBeDisabled();
  await fillField(page, 'Price of the added time, ₾', '20');
  await expect(getDialog(page)).toContainText(/New total60\s₾/);
  await clickButton(page, 'Change to 01:00–02:30 · 60 ₾');
  await expect(getOrderLines(page)).toContainText(/Court40\s₾Added time20\s₾Total60\s₾/);
});

test('shortens a booking that was paid by card, and says what goes back to the card', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const booking = await bookCourtByCard(scenario, player, buildSlot(club, { durationMinutes: 90 }));
  const page = await openApp(buildBookingPath(club, booking), { user: manager });
  await clickButton(page, 'Shorten');
  await clickButton(page, 'Change to 18:00–19:00 · 70 ₾');
  await expect(getOrderLines(page)).toContainText(/Goes back to the cardAutomatically.*35\s₾/);
  await expect(getEntry(page, /^Return/)).toHaveCount(0);
  await clickButton(page, 'Edit');
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(getButton(page, 'Give to another customer')).toHaveCount(0);
});

test("keeps another staff member's extension when Edit saves a note", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const booking = await desk.createBooking();
  const page = await openApp(buildBookingPath(club, booking), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await clickButton(page, 'Edit');
  await fillField(page, 'Note for staff', 'Two rackets');
  await desk.updateBooking(booking.id, { durationMinutes: 120 });
  await expect(getPanel(page)).toContainText('18:00–20:00');
  await clickButton(page, 'Save');
  await expect(
    getEntry(page, 'Walk-in, 140 ₾ due, Two rackets, Court 1, 18:00–20:00'),
  ).toBeVisible();
});

test("follows a colleague's move in Extend, and refuses to undo their extension", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const booking = await desk.createBooking();
  const page = await openApp(buildBookingPath(club, booking), { user: manager });
  await clickButton(page, 'Extend');
  await expect(getButton(page, 'Change to 18:00–19:30 · 105 ₾')).toBeVisible();
  const change = { startsAt: buildTbilisiTime(FRIDAY, '20:00'), durationMinutes: 120 };
  await desk.updateBooking(booking.id, change);
  await clickButton(page, 'Change to 20:00–21:30 · 105 ₾');
  await expect(getDialog(page)).toContainText(/120\smin.*Someone has just changed this/);
  expect(await desk.getBooking(booking.id)).toMatchObject(change);
});

test('gives one week to a new customer and then to an existing one, and renames nobody', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const booking = await desk.createBooking({ customerName: 'Vakho', weekCount: 2 });
  const { customerId } = await desk.createBooking({ customerName: 'Keti', courtIndex: 1 });
  const page = await openApp(buildBookingPath(club, booking), { user: manager });
  await clickButton(page, 'Edit');
  await clickButton(page, 'Give to another customer');
  await fillField(page, "Customer's name", 'Dato');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Dato' })).toBeVisible();
  expect(await desk.getCustomer(booking.customerId)).toMatchObject({ name: 'Vakho' });

  await clickButton(page, 'Edit');
  await clickButton(page, 'Give to another customer');
  await fillField(page, "Customer's name", 'ke');
  await getEntry(getDialog(page), 'Keti').click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Keti' })).toBeVisible();
  expect(await desk.getBooking(booking.id)).toMatchObject({ customerId });
});
