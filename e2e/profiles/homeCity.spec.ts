import { expect } from '@playwright/test';
import {
  chooseOption,
  clickButton,
  expectText,
  getButton,
  getDialog,
  getText,
  openTab,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

/** Gives Tbilisi and Batumi a club each, and returns a player from Tbilisi. */
async function createTwoCities(scenario) {
  const user = await scenario.createPlayer();
  const { id: batumiId } = await scenario.db
    .updateTable('cities')
    .set({ isActive: true })
    .where('sortIndex', '=', 1)
    .returning('id')
    .executeTakeFirst();
  await scenario.createClub();
  await scenario.createClub({ cityId: batumiId, name: 'Seaside Padel' });
  return { user, batumiId, getHomeCityId: async () => (await user.callApi('GET /me')).cityId };
}

test('keeps the home city while another is viewed, and changes it in Settings', async ({
  scenario,
  openApp,
}) => {
  const { user, batumiId, getHomeCityId } = await createTwoCities(scenario);
  const page = await openApp('/', { user });
  await clickButton(page, /^Sport and city/);
  await chooseOption(getDialog(page), 'Batumi');
  await expectText(page, 'Seaside Padel');
  await page.reload();
  await expectText(page, 'Seaside Padel');

  await openTab(page, 'Profile');
  await expectText(page, 'Tbilisi');
  expect(await getHomeCityId()).toBe(user.cityId);

  await clickButton(page, 'Settings');
  await expectText(page, 'Home city');
  await clickButton(page, /^Home city/);
  await chooseOption(getDialog(page), 'Batumi');
  await expect.poll(getHomeCityId).toBe(batumiId);
});

test('shows the home city on a new device, and asks for a choice once it is inactive', async ({
  scenario,
  openApp,
}) => {
  const { user, batumiId } = await createTwoCities(scenario);
  await user.callApi('PATCH /me', { body: { cityId: batumiId } });
  const page = await openApp('/', { user });
  await expectText(page, 'Seaside Padel');

  await scenario.db
    .updateTable('cities')
    .set({ isActive: false })
    .where('id', '=', batumiId)
    .execute();
  await page.reload();
  await expectText(page, 'Your city is no longer available');
  await expectText(page, 'Blue Ridge Padel');
  await expect(getText(page, 'Seaside Padel')).toHaveCount(0);

  await clickButton(page, 'Choose a city');
  await chooseOption(getDialog(page), 'Tbilisi');
  await expect(getButton(page, 'Choose a city')).toHaveCount(0);
});
