import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { clickButton, expectText, fillField } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const NAME = '<i>Ridge</i> & "Co"';

test('a manager edits the page and prints its poster, and a visitor opens the earlier address', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player, desk } = await createFrontDesk(scenario, { name: NAME });
  await desk.createProduct();
  const match = await createMatch(club, [player]);
  const page = await openApp(`/clubs/${club.id}/console?section=page`, { user: manager });
  await clickButton(page, /^Short address/);
  await fillField(page, 'Short address', 'Vake Courts');
  await clickButton(page, 'Save');
  await clickButton(page, /^Amenities/);
  await page.getByRole('checkbox', { name: 'Showers' }).click();
  await clickButton(page, 'Save');

  await clickButton(page, 'Print the poster');
  const poster = page.frameLocator('#printed-document');
  await expect(poster.locator('h1')).toHaveText(NAME);
  await expect(poster.locator('b')).toHaveText(/\/c\/vake-courts$/);

  const visitorPage = await openApp(`/c/${club.slug}?section=info`);
  await expectText(visitorPage, 'Showers');
  await expectText(visitorPage, /^Racket rental10\s₾$/);
  await visitorPage.getByRole('tab', { name: 'Events' }).click();
  await clickButton(visitorPage, /Competitive match.+3 spots left/);
  await expect(visitorPage).toHaveURL(new RegExp(match.path));
});
