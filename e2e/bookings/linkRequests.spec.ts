import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import {
  clickAndConfirm,
  clickButton,
  expectText,
  getButton,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const QUESTION = 'Is this your booking?';

test("shows only the club and the time of a staff booking until the number's owner claims it", async ({
  scenario,
  openApp,
}) => {
  const { desk, player } = await createFrontDesk(scenario);
  const page = await openApp('/bookings', { user: player });
  await expectText(page, 'No upcoming bookings');
  await desk.createBooking({ customerPhone: player.phone });
  await expectText(page, QUESTION);
  await expectText(page, 'Fri, 5 Mar, 18:00');
  await expectText(page, 'Blue Ridge Padel');
  await expect(getText(page, /Walk-in|Court 1|₾/)).toHaveCount(0);

  await clickButton(page, 'This is mine');
  await expect(getButton(page, /^Fri, 5 Mar, 18:00–19:00.*Court 1/)).toBeVisible();
  await expect(getText(page, QUESTION)).toBeHidden();
});

test('removes the number from a booking that its owner rejects', async ({ scenario, openApp }) => {
  const { desk, player, manager } = await createFrontDesk(scenario);
  await desk.createBooking({ customerPhone: player.phone });
  const page = await openApp('/profile', { user: player });
  await clickButton(page, /^My bookings.*1 needs your answer/);
  await clickAndConfirm(page, 'Not mine');
  await expect(getText(page, QUESTION)).toBeHidden();
  await expectText(page, 'No upcoming bookings');
  expect(await manager.listNotifications()).toMatchObject([{ type: 'clubs.wrongNumber' }]);
});
