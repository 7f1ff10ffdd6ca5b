import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { clickButton, expectText, getButton, getDialog } from '../support/actions.ts';
import { buildBookingPath, DESKTOP_VIEWPORT } from '../support/deskActions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Stops the page's timers, so that the time between two presses does not depend on the machine's load. */
async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 8000);
}

async function openWithClock(openApp, path, options) {
  const page = await openApp(BLANK_PATH, { hasTouch: true, ...options });
  await page.clock.install();
  await page.goto(path);
  return page;
}

test('answers one question per double tap', async ({ scenario, openApp }) => {
  const user = await scenario.createPlayer();
  const page = await openWithClock(openApp, '/questionnaire/tennis', { user });
  const position = await getCenter(page.getByRole('radio').nth(1));
  await pauseClock(page);
  await page.touchscreen.tap(...position);
  await expectText(page, 'Question 2 of 8');
  await page.clock.runFor(300);
  await page.touchscreen.tap(...position);
  await page.clock.runFor(200);
  await expectText(page, 'Question 2 of 8');
  await page.touchscreen.tap(...position);
  await expectText(page, 'Question 3 of 8');
});

test('does not book by the second tap on a slot that the Book button replaces', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  await scenario.createClub();
  const page = await openWithClock(openApp, `/?date=${FRIDAY}`, {
    user,
    viewport: DESKTOP_VIEWPORT,
  });
  const [x, y] = await getCenter(getButton(page, '08:00 50 ₾'));
  // Puts the slot at the bottom of the window.
  await page.setViewportSize({ ...DESKTOP_VIEWPORT, height: Math.round(y) + 38 });
  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  const bookButton = getButton(page, 'Book for 50 ₾');
  expect((await bookButton.boundingBox()).y).toBeLessThan(y);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(500);
  await expect(bookButton).toBeEnabled();
  expect((await user.callApi('GET /bookings')).items).toEqual([]);

  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expectText(page, 'Your court is booked');
});

test('keeps a sheet open after a double tap, and counts every press of a stepper', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const path = buildBookingPath(club, await desk.createBooking());
  const page = await openWithClock(openApp, path, { user: manager });
  await clickButton(page, 'Extend');
  await expectText(page, 'Change to 18:00–19:30');
  await pauseClock(page);
  await page.mouse.dblclick(...(await getCenter(getButton(page, 'Increase: Duration'))));
  await expectText(getDialog(page), '150 min');

  // The first press on the backdrop opens a confirmation, whose own backdrop would dismiss it.
  await page.mouse.dblclick(20, 20);
  await expectText(page, 'Discard your changes?');
});
