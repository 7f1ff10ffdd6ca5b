import { expect } from '@playwright/test';
import { createSeries } from '../../server/test/support/series.ts';
import { chooseOption, clickButton, fillField, getDialog } from '../support/actions.ts';
import { buildBookingPath, DESKTOP_VIEWPORT, getPanel } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('extends, moves, re-prices and prepays a series', async ({ scenario, openApp }) => {
  const { club, manager, desk, ids, mapWeeks } = await createSeries(scenario);
  const page = await openApp(buildBookingPath(club, await desk.getBooking(ids[1])), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await clickButton(page, 'Add weeks');
  await clickButton(page, 'Book 4 weeks');
  await expect(getPanel(page)).toContainText('7 weeks · Last game: 23 April · 490 ₾ due');

  await clickButton(page, 'Move');
  await chooseOption(page, 'This and later weeks');
  await chooseOption(page, 'Court 2');
  await clickButton(page, 'Change 7 weeks');
  await clickButton(page, 'Confirm');

  await clickButton(page, 'Edit');
  await chooseOption(page, 'This and later weeks');
  await fillField(page, 'Price per game, ₾', '60');
  await clickButton(page, 'Save');
  await expect(getDialog(page)).toContainText('18:00: 70 ₾ → 60 ₾');
  await clickButton(page, 'Confirm');

  await clickButton(page, 'Pay for several weeks');
  await clickButton(page, 'Weeks: 7 weeks');
  await chooseOption(page, '2 weeks');
  await clickButton(page, 'Take 120 ₾ in cash');
  await expect(getPanel(page)).toContainText('300 ₾ due');
  expect(await mapWeeks(({ court, dueTetri }) => [court.name, dueTetri])).toEqual([
    ['Court 1', 7000],
    ['Court 2', 0],
    ['Court 2', 0],
    ['Court 2', 6000],
  ]);
});
