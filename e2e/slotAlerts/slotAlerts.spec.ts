import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import {
  clickAndConfirm,
  clickButton,
  expectText,
  getButton,
  signInByPhone,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('signs in from a search with no free slot, manages alerts, and books the slot that becomes available', async ({
  scenario,
  server,
  openApp,
}) => {
  const { desk, player } = await createFrontDesk(scenario, { courtCount: 1 });
  const booking = await desk.createBooking({ durationMinutes: 120 });
  const page = await openApp(`/?date=${FRIDAY}&from=1080&to=1200`);
  await clickButton(page, 'Notify me');
  await signInByPhone(page, server, player.phone);
  await expectText(page, 'Fri, 5 Mar · 18:00–20:00');
  await clickButton(page, 'Create alert');
  await clickAndConfirm(page, 'Delete alert');
  await expectText(page, 'No court alerts');

  await clickButton(page, 'Back');
  await clickButton(page, 'Tell me if a court frees up');
  await clickButton(page, 'Create alert');
  await expect(getButton(page, 'Delete alert')).toBeVisible();
  await expectText(page, 'Any club in the city');

  await desk.cancelBooking(booking.id);
  await clickButton(page, 'Back');
  await clickButton(page, 'Notifications, 1 unread');
  await clickButton(page, /^A court has freed up/);
  await clickButton(page, 'Book for 70 ₾');
  await expectText(page, 'Your court is booked');
});
