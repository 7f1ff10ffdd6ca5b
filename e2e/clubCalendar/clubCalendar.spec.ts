import { expect } from '@playwright/test';
import { createApiClient } from '../../server/test/support/apiClient.ts';
import { bookByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };
const getEntry = (page, name) => page.getByRole('button', { name });

test('shows a booking from another server process live, then drags, extends and settles it', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const page = await openApp(`/clubs/${club.id}/console`, {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
    timezoneId: 'America/Los_Angeles',
  });
  await expectText(page, '0% booked · 0 ₾ due');
  const otherProcess = createApiClient(await scenario.startServerProcess(), player.token);
  const { id } = await otherProcess.bookCourt(buildSlot(club, { date: TODAY, startTime: '11:00' }));

  const position = { x: 40, y: 16 };
  await getEntry(page, 'Nino, 50 ₾ due, Court 1, 11:00–12:00').dragTo(
    getButton(page, 'New booking: Court 2, 16:00'),
    {
      sourcePosition: position,
      targetPosition: position,
      steps: 4,
      force: true,
    },
  );
  await clickButton(page, 'Move to 16:00–17:00');
  await getEntry(page, 'Court 2, 16:00–17:00').click();
  await clickButton(page, 'Extend');
  await clickButton(page, 'Change to 16:00–17:30 · 85 ₾');
  await expectText(page, 'Mark 85 ₾ paid');

  await clickButton(page, 'Part payment');
  await fillField(page, 'Amount, ₾', '20');
  await clickButton(page, 'Record 20 ₾');
  await expectText(page, 'Mark 65 ₾ paid');
  await chooseOption(page, 'Terminal');
  await clickButton(page, 'Mark 65 ₾ paid');
  await expectText(page, '4% booked · 0 ₾ due');
  await expect(page.getByRole('complementary')).toContainText(
    /Booked in the app.*Moved: Court 1.*Maia.*Paid 20\s₾ · Cash.*Paid 65\s₾ · Terminal/,
  );
  expect(await player.getBooking(id)).toMatchObject({
    startsAt: buildTbilisiTime(TODAY, '16:00'),
    dueTetri: 0,
  });
  await clickButton(page, 'Return money');
  await expect(page.getByRole('radio', { name: 'Terminal' })).toBeChecked();
});

test('books a weekly series around a conflict on a phone, finds it and cancels its later weeks', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ date: '2027-03-12' });
  const page = await openApp(`/clubs/${club.id}/console?date=${FRIDAY}`, { user: manager });
  await clickButton(page, 'New booking: Court 1, 18:00');
  await fillField(page, "Customer's name", 'Vakho');
  await fillField(page, 'Phone (optional)', '555 12');
  await clickButton(page, 'Repeat weekly: No');
  await chooseOption(page, '4 weeks Last game: 26 March');
  await expectText(page, 'will be skipped: 12 Mar');
  await clickButton(page, 'Book 3 weeks');
  await expectText(page, "This phone number doesn't look right.");
  await fillField(page, 'Phone (optional)', '555 12 34 56');
  await clickButton(page, 'Book 3 weeks');
  await expect(getEntry(page, 'Vakho · weekly, 70 ₾ due')).toBeVisible();

  await clickButton(page, 'Search bookings');
  await fillField(page, 'Search bookings', '3456');
  await getEntry(page, 'Fri, 19 Mar').click();
  await clickButton(page, 'Cancel this and later weeks');
  await clickButton(
    page.getByRole('dialog', { name: 'all later weeks?' }),
    'Cancel this and later weeks',
  );
  await expectText(page, 'Cancelled by the club');
  const { items } = await desk.sendClubRequest('GET /clubs/:clubId/bookings', {
    query: { customer: 'Vakho' },
  });
  expect(items.map(({ status }) => status)).toEqual(['confirmed', 'cancelled', 'cancelled']);
});

test('closes the outdoor courts for rain, lists the affected customers, and removes the court block', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, {
    courts: [{}, { isIndoor: true }],
  });
  const player = await scenario.createPlayer({ displayName: 'Olena', telegramId: '1' });
  await bookByCard(scenario, player, buildSlot(club, { date: TODAY }));
  await desk.createBooking({ date: TODAY, startTime: '12:00', customerPhone: '555123456' });
  await desk.createBooking({
    date: TODAY,
    startTime: '10:00',
    courtIndex: 1,
    customerName: 'Dato',
  });
  const page = await openApp(`/clubs/${club.id}/console`, {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });

  await clickButton(page, 'Block courts');
  await clickButton(page, 'Rain');
  await expect(page.getByRole('group', { name: 'Will be cancelled' })).toContainText(
    /Walk-in.*Olena/,
  );
  await clickButton(page, 'Block and cancel 2 bookings');
  await clickButton(
    page.getByRole('dialog', { name: 'Cancel 2 bookings?' }),
    'Block and cancel 2 bookings',
  );
  await expect(
    page.getByRole('group', { name: 'Call these customers' }).getByRole('link'),
  ).toHaveText('+995 555 12 34 56');
  await expect(page.getByRole('group', { name: 'Notified by message' })).toContainText(
    /Olena.*Refund/,
  );
  await expect(getEntry(page, 'Blocked, Rain, Court 1, 10:00–02:00')).toBeVisible();
  await expect(getEntry(page, 'Dato')).toBeVisible();
  await clickButton(page, 'New booking');
  await expect(getButton(page, 'Start: 11:00')).toBeVisible();
  await clickButton(getDialog(page), 'Close');

  await clickButton(page, 'Lift block');
  await clickButton(getDialog(page), 'Lift block');
  await expect(getButton(page, 'New booking: Court 1, 12:00')).toBeVisible();
});

test('marks a no-show, bans the player and removes the ban', async ({
  scenario,
  openApp,
  clock,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  await player.bookCourt(buildSlot(club, { date: TODAY, startTime: '10:30' }));
  clock.advanceMinutes(45);
  const page = await openApp(`/clubs/${club.id}/console`, { user: manager });
  await getEntry(page, 'Nino').click();
  await clickButton(page, 'No-show');
  await expectText(page, 'Marked as a no-show');
  await clickButton(page, 'Ban from the club');
  await expectText(page, 'Their existing bookings stay.');
  await clickButton(getDialog(page), 'Ban from the club');
  await expectText(page, 'Lift ban');
  expect((await player.sendRequest('POST /bookings', { body: buildSlot(club) })).status).toBe(403);

  await clickButton(page, 'Close');
  await clickButton(page, 'Search bookings');
  await clickButton(page, 'Lift ban');
  await expectText(page, 'Nobody is banned.');
});
