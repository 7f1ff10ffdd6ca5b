import { expect } from '@playwright/test';
import { chooseOption, clickButton, fillField, getDialog } from './actions.ts';

export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

/** A pending item count may follow `name`. */
export const openSection = (page, name) =>
  clickButton(page.getByRole('navigation'), new RegExp(`^${name}`));

export async function openMenuSection(page, name) {
  await clickButton(page, 'Menu');
  await openSection(page, name);
}

export async function saveSheet(page, buttonName = 'Save') {
  await clickButton(getDialog(page), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseTime(page, label, time) {
  await clickButton(getDialog(page), new RegExp(`^${label}: `));
  await chooseOption(getDialog(page), time);
}

/** From the set-up checklist: places the pin, adds courts, and opens daily from 08:00 to 23:00. */
export async function configureVenue(page, { courtCount }) {
  await clickButton(page, 'Place the pin on the map');
  await fillField(page, 'Coordinates', '41.7089, 44.7602');
  await saveSheet(page);

  await clickButton(page, 'Add courts');
  for (let courtIndex = 0; courtIndex < courtCount; courtIndex += 1) {
    await clickButton(page, 'Add a court');
    await saveSheet(page);
    await expect(page.getByRole('button', { name: /^Court \d/ })).toHaveCount(courtIndex + 1);
  }

  await clickButton(page, /^Set opening hours/);
  await clickButton(page, 'Set weekly hours');
  await saveSheet(page);
}
