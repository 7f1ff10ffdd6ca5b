import { expect } from '@playwright/test';
import { createSharedBooking } from '../../server/test/support/shares.ts';
import { clickButton, expectText, getDialog } from '../support/actions.ts';
import { buildBookingPath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name }).click();

test('settles a court by card, directly and at the desk, while every screen follows', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, booking, booker, friends, match, listPaidAmounts } =
    await createSharedBooking(scenario);
  const bookerPage = await openApp(match.path, { user: booker });
  await toggleCheckbox(bookerPage, 'Paid me directly: Otar');
  await expectText(bookerPage, '17.50 ₾ of 70 ₾ paid');

  const page = await openApp(match.path, { user: friends[0] });
  await clickButton(page, 'Pay 17.50 ₾ by card');
  await clickButton(page, 'Approve payment');
  await expectText(page, 'Paid by card');
  await expectText(bookerPage, '35 ₾ of 70 ₾ paid');

  const deskPage = await openApp(buildBookingPath(club, booking), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await toggleCheckbox(deskPage, /Nino/);
  await clickButton(deskPage, 'Take 17.50 ₾ in cash');
  await expectText(deskPage, 'Take 35 ₾ in cash');
  await match.removePlayer(booker, friends[2]);
  await clickButton(deskPage, /17\.50\s₾.*: Ivan$/);
  await clickButton(deskPage, 'Take 52.50 ₾ in cash');
  await expect.poll(() => listPaidAmounts()).toEqual([5250, 1750, 0, 0]);
});

test("moves a booking and its match through the club's grid", async ({ scenario, openApp }) => {
  const { id, booker, match } = await createSharedBooking(scenario, { friendCount: 1 });
  const page = await openApp(`/bookings/${id}`, { user: booker });
  await clickButton(page, 'Change time');
  await clickButton(page, 'Earlier times');
  await clickButton(page, 'Court 2, 16:00, 50 ₾');
  await expectText(getDialog(page), 'The price changes from 70 ₾ to 50 ₾');
  await expectText(getDialog(page), 'Moves the match and tells its players');
  await clickButton(page, 'Move for 50 ₾');
  await expect(page).toHaveURL(new RegExp(`/bookings/${id}$`));
  await expectText(page, '16:00–17:00');
  expect((await match.getDetails(booker)).startsAt).toContain('T16:00');
});
