import { expect } from '@playwright/test';
import { createManagedClub } from '../../server/test/support/clubConsole.ts';
import { createImage } from '../../server/test/support/images.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, fillField, getButton } from '../support/actions.ts';
import {
  chooseTime,
  configureVenue,
  DESKTOP_VIEWPORT,
  openMenuSection,
  openSection,
  saveSheet,
} from '../support/clubSetup.ts';
import { test } from '../support/fixtures.ts';

const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();

test('lists a booking on a closed date, fills a price gap and schedules a price rise', async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createManagedClub(scenario);
  await (await scenario.createPlayer({ displayName: 'Nino' })).bookCourt(buildSlot(club));
  const page = await openApp(`/clubs/${club.id}/console?section=hours`, { user: manager });

  await clickButton(page, /^Add a special date/);
  await clickButton(page, /^First day: /);
  await clickButton(page, '4 March 2027');
  await clickButton(page, /^Last day: /);
  await clickButton(page, '6 March 2027');
  await saveSheet(page);
  await expect(getButton(page, '4 Mar – 6 Mar Closed')).toBeVisible();
  await clickButton(page, 'Fri, 5 Mar, 18:00–19:00 Nino · Court 1');
  await expect(getButton(page, 'Move')).toBeVisible();
  await clickButton(page, 'Close');

  await openMenuSection(page, 'Opening hours');
  await clickButton(page, /^Sunday/);
  await chooseTime(page, 'From', '07:00');
  await saveSheet(page);
  await clickButton(page, 'Set prices');
  await clickButton(page, 'No price 07:00–08:00');
  await fillField(page, 'Price per hour, ₾', '50');
  await saveSheet(page);
  await expect(getButton(page, '50 ₾/h 07:00–17:00')).toBeVisible();
  await expect(page.getByText('Some open hours have no price')).toBeHidden();

  await getButton(page, '70 ₾/h 17:00–02:00').first().click();
  await fillField(page, 'Price per hour, ₾', '82,5');
  await page.getByRole('checkbox', { name: 'Court 2' }).click();
  await clickButton(page, /^First day: /);
  await clickButton(page, '10 March 2027');
  await saveSheet(page);
  await expect(page.getByRole('radio', { name: 'From 10 March' })).toBeChecked();
  await expect(getButton(page, '82.50 ₾/h 17:00–02:00')).toHaveCount(1);
  await chooseOption(page, 'Current');
  await expect(getButton(page, '82.50 ₾/h 17:00–02:00')).toHaveCount(0);
});

test("shows a colleague's price before replacing it with a temporary one, which is then extended and deleted", async ({
  scenario,
  openApp,
}) => {
  const { club, manager, client } = await createManagedClub(scenario, { courtCount: 1 });
  const page = await openApp(`/clubs/${club.id}/console?section=prices`, { user: manager });
  await clickButton(page, '50 ₾/h 08:00–17:00');
  await fillField(page, 'Price per hour, ₾', '40');
  await toggleSwitch(page, 'For a limited time');
  await clickButton(page, /^Last day: /);
  await clickButton(page, '14 March 2027');
  await client.callApi('PATCH /clubs/:clubId/prices', {
    body: {
      courtIds: [club.courts[0].id],
      weekdayIndexes: [6],
      start: 480,
      end: 1020,
      hourlyRateTetri: 6000,
    },
  });
  await clickButton(page, 'Save');
  await expectText(page, 'Someone changed this in the meantime');
  await expectText(page, 'Replaces: 50 ₾ / 60 ₾');
  await saveSheet(page);
  await expect(page.getByRole('radio', { name: '1 Mar – 14 Mar' })).toBeChecked();
  await expect(getButton(page, /\/h /)).toHaveText([/^40/]);

  await clickButton(page, 'Change dates');
  await clickButton(page, /^Last day: /);
  await clickButton(page, '21 March 2027');
  await saveSheet(page);
  const period = page.getByRole('radio', { name: '1 Mar – 21 Mar' });
  await expect(period).toBeChecked();
  await page.getByRole('radio', { name: 'Current' }).click();
  await clickButton(page, '40 ₾/h 08:00–17:00 · last day: 21 March');
  await fillField(page, 'Price per hour, ₾', '45');
  await saveSheet(page);
  await expect(period).toBeChecked();
  await expect(getButton(page, /\/h /)).toHaveText([/^45/]);

  await clickButton(page, 'Delete this price change');
  await saveSheet(page, 'Delete');
  await expect(getButton(page, '60 ₾/h 08:00–17:00')).toBeVisible();
});

test('edits the profile, the pin and the photos', async ({ scenario, openApp }) => {
  const { club, manager, client } = await createManagedClub(scenario);
  const page = await openApp(`/clubs/${club.id}/console?section=profile`, {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });

  await clickButton(page, 'Edit details');
  await toggleSwitch(page, 'Hide the phone from players');
  await fillField(page, 'Website', 'http://club.example');
  await clickButton(page, 'Save');
  await expectText(page, 'Enter a web address that starts with https://');
  await fillField(page, 'Website', 'club.example');
  await saveSheet(page);

  await clickButton(page, /^Map pin/);
  await page.getByRole('region', { name: 'Map' }).click({ position: { x: 40, y: 40 } });
  await saveSheet(page);
  await clickButton(page, /^Time zone/);
  await fillField(page, 'Search by city, in English', 'yerevan');
  await chooseOption(page, 'Asia/Yerevan');
  await saveSheet(page);

  await openSection(page, 'Photos');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  const buffers = [await createImage(), Buffer.from('text'), await createImage()];
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expectText(page, '2 of 20');
  await expectText(page, '1.jpg · Choose a JPEG, PNG or WebP photo.');

  const settings = await client.getSettings();
  expect(settings).toMatchObject({
    isPhoneHidden: true,
    websiteUrl: 'https://club.example',
    timeZone: 'Asia/Yerevan',
  });
  expect(settings.latitude).toBeGreaterThan(club.latitude);
  const coverPhoto = page.getByRole('group', { name: 'Photo 1' });
  await clickButton(coverPhoto, 'Move later');
  await expect(coverPhoto.locator('img')).toHaveAttribute('src', new RegExp(settings.photoIds[1]));
  await clickButton(coverPhoto, 'Delete');
  await saveSheet(page, 'Delete');
  await expectText(page, '1 of 20');
  expect((await client.getSettings()).photoIds).toEqual([settings.photoIds[0]]);
});

test('invites a receptionist by default, who accepts and is later removed', async ({
  scenario,
  openApp,
}) => {
  const { club, manager } = await createManagedClub(scenario);
  const invitee = await scenario.createPlayer({ displayName: 'Keti' });
  const page = await openApp(`/clubs/${club.id}/console?section=team`, { user: manager });
  await clickButton(page, 'Invite a colleague');
  await fillField(page, 'Phone number', invitee.phone);
  await saveSheet(page, 'Invite');
  await expectText(page, 'Receptionist · Valid until 15 March');

  const inviteePage = await openApp('/profile', { user: invitee });
  await clickButton(inviteePage, 'Accept invitation');
  await expect(getButton(inviteePage, 'Menu')).toBeVisible();

  await clickButton(page, 'Remove access: Keti');
  await saveSheet(page, 'Remove');
  await expectText(inviteePage, "You don't have access to this.");
});

test('activates a city and lists an external club there while the map is unavailable', async ({
  scenario,
  server,
  openApp,
}) => {
  const page = await openApp('/admin?section=cities', {
    user: await scenario.createAdmin(),
    viewport: DESKTOP_VIEWPORT,
  });
  await page.route(server.context.config.mapStyleUrl, (route) => route.abort());
  await toggleSwitch(page, 'Rustavi');
  await expect(page.getByRole('switch', { name: 'Rustavi' })).toBeChecked();

  await openSection(page, 'Clubs');
  await clickButton(page, 'Add an external club');
  await fillField(page, 'Club name', 'Steel Padel');
  await clickButton(page, 'City: Tbilisi');
  await chooseOption(page, 'Rustavi');
  await fillField(page, 'Address', '1 Park Road');
  await fillField(page, 'Website', 'steel.example');
  await saveSheet(page, 'Continue');
  await configureVenue(page, { courtCount: 1 });
  await expect(getButton(page, 'Calendar')).toHaveCount(0);
  await clickButton(page, /^Set-up is complete/);
  await clickButton(page, 'Approve and list');
  await clickButton(page, "Open the club's page");
  await expectText(page, 'Book with the club');
  await expectText(page, "The map couldn't be loaded.");
});

test('names the photos beyond the limit, and asks before a club becomes external', async ({
  scenario,
  openApp,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const photoIds = Array.from({ length: 18 }, () => crypto.randomUUID());
  await scenario.db
    .updateTable('clubs')
    .set({ photoIds, websiteUrl: 'https://club.example' })
    .execute();
  const page = await openApp(`/clubs/${club.id}/console?section=photos`, {
    user: await scenario.createAdmin(),
  });
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  const file = { mimeType: 'image/jpeg', buffer: await createImage() };
  await (
    await fileChooser
  ).setFiles(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'].map((name) => ({ ...file, name })));
  await expectText(page, '20 of 20');
  await expectText(page, 'c.jpg, d.jpg · The photo limit is 20.');

  await page.goto('/admin?section=clubs');
  await clickButton(page, /^Blue Ridge Padel/);
  await toggleSwitch(page, 'External club');
  await expect(getButton(page, 'Stop booking in the app')).toBeVisible();
  expect((await client.getSettings()).kind).toBe('managed');
  await clickButton(page, 'Stop booking in the app');
  await expect(page.getByRole('switch', { name: 'External club' })).toBeChecked();
});
