import { expect } from '@playwright/test';
import { createApiClient } from '../../server/test/support/apiClient.ts';
import { bookLesson, createCoach } from '../../server/test/support/coaches.ts';
import { bookCourtByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { raiseFridayPrice } from '../../server/test/support/series.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { DESKTOP_VIEWPORT, getEntry, getPanel } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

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
  await expectText(page, 'Take 85 ₾ in cash');

  await clickButton(page, 'Other amount');
  await fillField(page, 'Amount, ₾', '20');
  await clickButton(page, 'Take 20 ₾ in cash');
  await expectText(page, 'Take 65 ₾ in cash');
  await chooseOption(page, 'Terminal');
  await clickButton(page, 'Take 65 ₾ by terminal');
  await expectText(page, '4% booked · 0 ₾ due');
  await expect(getPanel(page)).toContainText(
    /Paid in cash.*20\s₾Paid by terminal.*65\s₾.*Booked in the app.*Moved: Court 1.*Maia/,
  );
  expect(await player.getBooking(id)).toMatchObject({
    startsAt: buildTbilisiTime(TODAY, '16:00'),
    dueTetri: 0,
  });
});

test('books a weekly series around a conflict on a phone, finds it and cancels its later weeks', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ date: '2027-03-12' });
  await raiseFridayPrice(club, desk);
  const page = await openApp(`/clubs/${club.id}/console?date=${FRIDAY}`, { user: manager });
  await clickButton(page, 'New booking: Court 1, 18:00');
  await fillField(page, "Customer's name", 'Vakho');
  await fillField(page, 'Phone (optional)', '555 12');
  await clickButton(page, 'Repeat weekly: No');
  await chooseOption(page, '4 weeks Last game: 26 March');
  await expectText(page, 'will be skipped: 12 Mar');
  await expect(page.getByRole('group', { name: 'Weeks' })).toContainText(
    /5 Mar.*70\s₾.*12 Mar.*Taken.*19 Mar.*85\s₾.*26 Mar.*85\s₾Total240\s₾/,
  );
  await clickButton(page, 'Book 3 weeks');
  await expectText(page, "This phone number doesn't look right.");
  await fillField(page, 'Phone (optional)', '555 12 34 56');
  await clickButton(page, 'Book 3 weeks');
  await expect(getEntry(page, 'Vakho · weekly, 70 ₾ due')).toBeVisible();

  await clickButton(page, 'Find a customer');
  await expect(page.getByRole('textbox', { name: 'Find a customer' })).toBeFocused();
  await fillField(page, 'Find a customer', '3456');
  await getEntry(page, 'Fri, 19 Mar').click();
  await clickAndConfirm(page, 'Cancel this and later weeks');
  await expectText(page, 'Cancelled by the club');
  const [{ id: customerId }] = await desk.searchCustomers({ text: 'Vakho' });
  const orders = await desk.listOrders({ customerId });
  expect(orders.map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'confirmed']);
});

test('closes the outdoor courts for rain, moves a game indoors, lists the affected customers, and removes the court block', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, {
    courts: [{}, { isIndoor: true }],
  });
  const player = await scenario.createPlayer({ displayName: 'Olena', telegramId: '1' });
  await bookCourtByCard(scenario, player, buildSlot(club, { date: TODAY }));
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
  await expect(getButton(page, 'Block and move 2 bookings')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Olena' }).click();
  await expect(page.getByRole('group', { name: 'Games at this time' })).toContainText(
    /Walk-in.*Moves to Court 2.*Olena.*Will be cancelled/,
  );
  await clickButton(page, 'Block, move 1 and cancel 1');
  await clickButton(
    page.getByRole('dialog', { name: 'Cancel 1 booking?' }),
    'Block, move 1 and cancel 1',
  );
  await expect(getEntry(page, 'Walk-in, 50 ₾ due, Court 2, 12:00–13:00')).toBeVisible();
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

  await clickAndConfirm(page, 'Lift block');
  await expect(getButton(page, 'New booking: Court 1, 12:00')).toBeVisible();
});

test('tells due, paid, unpaid and coaching entries apart by words and by color', async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  await bookLesson(player, coach.buildLesson({ date: TODAY, startTime: '16:00' }));
  await bookCourtByCard(scenario, player, buildSlot(club, { date: TODAY }));
  await desk.createBooking({ date: TODAY, startTime: '08:00', customerName: 'Beka' });
  await desk.createBooking({ date: TODAY, startTime: '11:00', durationMinutes: 30 });
  const page = await openApp(`/clubs/${club.id}/console`, {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  const expectedEntries = [
    { name: /^Walk-in/, text: '25 ₾ due', color: 'rgb(21, 70, 210)' },
    { name: /^Nino/, text: 'Paid', color: 'rgb(226, 245, 234)' },
    { name: /^Beka/, text: '50 ₾ unpaid', color: 'rgb(196, 40, 28)' },
    { name: /^Lesson/, text: 'Lesson', color: 'rgb(241, 232, 253)' },
  ];
  for (const { name, text, color } of expectedEntries) {
    await expect(getEntry(page, name)).toContainText(text, { useInnerText: true });
    await expect(getEntry(page, name)).toHaveCSS('background-color', color);
  }
});
