import { expect } from '@playwright/test';
import { expectText, getButton, getText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const MAX_RENDERED_SLOT_COUNT = 400;

/** Runs in the page. Resolves after the timer with which a scroll view reports the end of a scroll. */
function clickWhileScrolling(button) {
  for (let ancestor = button; ancestor; ancestor = ancestor.parentElement)
    ancestor.dispatchEvent(new Event('scroll'));
  button.click();
  return new Promise((resolve) => setTimeout(resolve, 100));
}

test('renders the slots near the viewport of a 64-court grid, which follows the scroll', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 64 });
  const page = await openApp(`/clubs/${club.id}`, { user: await scenario.createPlayer() });
  await getButton(page, /^Court 2, 11:00/).hover();
  const { width } = await getButton(page, /^Court 2, 11:00/).boundingBox();
  await page.mouse.wheel(38 * (width + 4), 0);
  await expect(getButton(page, /^Court 40, 11:00/)).toBeInViewport();
  await page.mouse.wheel(0, 1000);
  await expect(getButton(page, /^Court 40, 20:00/)).toBeInViewport();
  await expect(getText(page, /^20:00$/)).toBeInViewport();
  expect(await getButton(page, /^Court/).count()).toBeLessThan(MAX_RENDERED_SLOT_COUNT);

  await getButton(page, /^Court 40, 20:00/).evaluate(clickWhileScrolling);
  await expectText(page, '20:00–21:00');
  await expectText(page, 'Court 40');
  await page.goBack();
  await expect(getButton(page, /^Court 40, 20:00/)).toBeInViewport();
});

test('moves the keyboard focus through every court of a windowed grid, and to the next row', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 16 });
  const page = await openApp(`/clubs/${club.id}`);
  await getButton(page, /^Court 1, 11:00/).focus();
  for (const { name } of club.courts) {
    await expect(getButton(page, `${name}, 11:00, 50 ₾`)).toBeFocused();
    await expect(page.getByText(name, { exact: true }).first()).toBeInViewport();
    await page.keyboard.press('Tab');
  }
  await expect(getButton(page, /^Court 1, 11:30/)).toBeFocused();
});
