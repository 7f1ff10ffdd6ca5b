import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot, FRIDAY, TODAY } from '../../server/test/support/slots.ts';
import {
  buildConfirmPath,
  chooseOption,
  clickButton,
  expectText,
  getButton,
  getText,
  openFilters,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('keeps the filters through a club, a taken slot and a restart', async ({
  scenario,
  openApp,
}) => {
  const { desk, player } = await createFrontDesk(scenario, { courts: [{ isIndoor: true }, {}] });
  const page = await openApp('/', { user: player });
  const indoorCheckbox = page.getByRole('checkbox', { name: 'Indoor' });
  await indoorCheckbox.click();
  await openFilters(page);
  await clickButton(page, 'Evening');
  await clickButton(page, /^Blue Ridge Padel/);
  await chooseOption(page, '90 min');
  await expect(getButton(page, /^Court \d,/).first()).toHaveAccessibleName('Court 1, 18:00, 105 ₾');
  await expect(getButton(page, /^Court 2,/)).toHaveCount(0);
  await clickButton(page, 'Earlier times');
  await clickButton(page, 'Court 1, 11:00, 75 ₾');

  await desk.createBooking({ date: TODAY, startTime: '11:00' });
  await page.reload();
  await expectText(page, 'This time is already booked');
  await expect(getButton(page, /Court 2/)).toHaveCount(0);
  await clickButton(page, /other clubs/);
  const filterButton = getButton(page, 'Filters · 18:00–22:00 · 90 min');
  await expect(filterButton).toBeVisible();

  await page.goto(new URL('/', page.url()).href);
  await expect(filterButton).toBeVisible();
  await expect(indoorCheckbox).toBeChecked();
});

test('offers an alert for a full row, and for the whole full evening', async ({
  scenario,
  openApp,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, {
    dailyHours: [{ start: 960, end: 1320 }],
  });
  await desk.createCourtBlock({ startTime: '18:00' });
  const page = await openApp(`/clubs/${club.id}?date=${FRIDAY}`, { user: player });
  for (const [buttonName, expectedWindow] of [
    ['21:00, Unavailable, Notify me', '21:00–22:00'],
    ['Notify me', '17:30–22:00'],
  ]) {
    await clickButton(page, buttonName);
    await clickButton(page, 'Create alert');
    await expectText(page, 'Court alerts');
    await expectText(page, `Fri, 5 Mar · ${expectedWindow}`);
    await clickButton(page, 'Back');
  }
});

test('names the sport, and the reason that a slot, a day or a search is not offered', async ({
  scenario,
  openApp,
}) => {
  const { club, player } = await createFrontDesk(scenario, { courts: [{ sport: 'tennis' }, {}] });
  const page = await openApp(buildConfirmPath(buildSlot(club, { date: '2027-03-19' })), {
    user: player,
  });
  await expectText(page, 'Court 1 · Tennis · Outdoor');
  await expectText(page, 'Booking opens on 5 March');
  for (const [path, expectedText] of [
    [
      buildConfirmPath(buildSlot(club, { date: TODAY, startTime: '09:30' })),
      'This time has already started',
    ],
    [`/clubs/${club.id}?date=2027-03-19`, 'Booking opens on 5 March'],
    ['/?from=1080&to=1140&duration=90', 'The time range is shorter than the game'],
  ]) {
    await page.goto(new URL(path, page.url()).href);
    await expectText(page, expectedText);
    await expect(getText(page, /No free|Notify me/)).toHaveCount(0);
  }
});
