import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, getButton } from '../support/actions.ts';
import {
  buildBookingPath,
  buildConsolePath,
  DESKTOP_VIEWPORT,
  getEntry,
  getPanel,
} from '../support/deskActions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

const MAX_RENDERED_CELL_COUNT = 400;

test("opens a 64-court calendar at a link's booking, drags it far, and follows its move", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, { courtCount: 64 });
  const booking = await desk.createBooking({ courtIndex: 49 });
  const page = await openApp(buildBookingPath(club, booking), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  const entry = getEntry(page, 'Court 50, 18:00–19:00');
  await expect(entry).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('main').getByText('Court 50', { exact: true })).toBeInViewport();
  await expect(page.getByRole('main').getByText('18:00', { exact: true })).toBeInViewport();
  expect(await getButton(page, /^New booking:/).count()).toBeLessThan(MAX_RENDERED_CELL_COUNT);

  // The wheel scrolls to a cell that was not rendered when the drag began.
  const pointer = { position: { x: 40, y: 16 }, force: true };
  await entry.hover(pointer);
  await page.mouse.down();
  const nearCell = getButton(page, 'New booking: Court 51, 19:00');
  await nearCell.hover(pointer);
  await page.mouse.wheel(-30 * (await nearCell.boundingBox()).width, 0);
  const distantCell = getButton(page, 'New booking: Court 21, 20:00');
  await expect(distantCell).toBeInViewport({ ratio: 1 });
  await distantCell.hover(pointer);
  await page.mouse.up();

  await clickButton(page, 'Court: Court 21');
  await chooseOption(page, 'Court 60');
  await clickButton(page, 'Move to 20:00–21:00');
  await expect(getEntry(page, 'Court 60, 20:00–21:00')).toBeInViewport();
});

test("scrolls to a link's booking that the stored day lacks, but not to a block's first court", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, { courtCount: 64 });
  await desk.createCourtBlock({ startTime: '20:00', endTime: '21:00' });
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  await page.waitForFunction(() => Object.values(localStorage).join().includes('/calendar?'));
  await page.goto(BLANK_PATH);

  await page.goto(buildBookingPath(club, await desk.createBooking({ courtIndex: 49 })));
  const entry = getEntry(page, 'Court 50, 18:00–19:00');
  await expect(entry).toBeInViewport({ ratio: 1 });

  await getEntry(page, 'Court 50, 20:00–21:00').click();
  await expectText(getPanel(page), 'Rain');
  await expect(entry).toBeInViewport({ ratio: 1 });
});

test('moves the keyboard focus through the entries of a 64-court calendar, across empty courts', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, { courtCount: 64 });
  const slots = [
    { courtIndex: 0, startTime: '09:00' },
    { courtIndex: 20, startTime: '22:00' },
    { courtIndex: 40, startTime: '09:00' },
    { courtIndex: 63, startTime: '22:00' },
  ];
  for (const slot of slots) await desk.createBooking(slot);
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), { user: manager });
  await getEntry(page, /^Walk-in.*Court 1,/).focus();
  for (const { courtIndex, startTime } of slots) {
    const { name } = club.courts[courtIndex];
    await expect(getEntry(page, `${name}, ${startTime}–`)).toBeFocused();
    const previousCellTime = startTime === '09:00' ? '08:30' : '21:30';
    await expect(getButton(page, `New booking: ${name}, ${previousCellTime}`)).toBeInViewport();
    await page.keyboard.press('Tab');
  }
});

test('lists the first 40 games that a court block displaces, and the others on request', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario, { courtCount: 42 });
  await Promise.all(club.courts.map((_, courtIndex) => desk.createBooking({ courtIndex })));
  const page = await openApp(buildConsolePath(club, { date: FRIDAY }), { user: manager });
  await clickButton(page, 'Block courts');
  await expect(getButton(page, 'Block and cancel 42 bookings')).toBeVisible();
  const games = page.getByRole('group', { name: 'Games at this time' }).getByText('Walk-in');
  await expect(games).toHaveCount(40);
  await clickButton(page, 'Show more');
  await expect(games).toHaveCount(42);
});
