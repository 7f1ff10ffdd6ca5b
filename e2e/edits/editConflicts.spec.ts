import { expect } from '@playwright/test';
import { createManagedClub } from '../../server/test/support/clubConsole.ts';
import { createCoach } from '../../server/test/support/coaches.ts';
import { createPlayedMatch, STRAIGHT_SETS } from '../../server/test/support/matches.ts';
import { TOMORROW } from '../../server/test/support/slots.ts';
import { clickButton, expectText, fillField, getButton } from '../support/actions.ts';
import { chooseTime, saveSheet } from '../support/clubSetup.ts';
import { test } from '../support/fixtures.ts';

test("shows a colleague's value in a conflicting field, saves the user's version on request, and keeps an edit made during that save", async ({
  scenario,
  openApp,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const page = await openApp(`/clubs/${club.id}/console?section=profile`, {
    user: await scenario.createManager(club),
  });
  const getField = (name) => page.getByRole('textbox', { name });
  await clickButton(page, 'Edit details');
  await fillField(page, 'Website', 'mine.example');
  await fillField(page, 'Phone number', '555 12 34 56');
  await client.callApi('PATCH /clubs/:clubId/settings', {
    body: { websiteUrl: 'https://theirs.example', description: 'Parking' },
  });
  await clickButton(page, 'Save');

  await expectText(page, 'This is the current value.');
  await expect(getField('Website')).toHaveValue('https://theirs.example');
  await expect(getField('Description')).toHaveValue('Parking');
  await clickButton(page, 'Use my version');
  await page.route('**/settings', async (route) => {
    if (route.request().method() === 'PATCH') await fillField(page, 'Website', 'later.example');
    await route.continue();
  });
  await clickButton(page, 'Save');
  await expectText(page, 'Save again to keep it.');
  await page.unrouteAll({ behavior: 'wait' });
  await saveSheet(page);
  expect(await client.getSettings()).toMatchObject({
    websiteUrl: 'https://later.example',
    phone: '+995555123456',
    description: 'Parking',
  });
});

test("opens a coach's week with the saved days, and gives a day off at every club", async ({
  server,
  scenario,
  openApp,
}) => {
  const clubs = [
    await scenario.createClub({ name: 'A' }),
    await scenario.createClub({ name: 'B' }),
  ];
  const coach = await createCoach(server, scenario, { clubs });
  const changes = [5, 6].map((day) => ({ clubId: clubs[0].id, day, intervals: [] }));
  await coach.callApi('PATCH /me/coach/hours', { body: { changes } });
  const page = await openApp('/coach?section=availability', { user: coach });

  await clickButton(page, 'Set weekly hours');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  await chooseTime(page, 'From', '10:00');
  await saveSheet(page);
  await expect(getButton(page, 'Friday 10:00–18:00')).toBeVisible();
  await expect(getButton(page, 'Saturday Day off')).toBeVisible();

  await clickButton(page, 'Add days off or special hours');
  await expect(page.getByRole('checkbox', { name: 'All' })).toBeChecked();
  await saveSheet(page);
  expect(await coach.listSlots(TOMORROW)).toEqual([]);
});

test('keeps a score sheet open when an opponent reports first, and names their score', async ({
  server,
  scenario,
  openApp,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario);
  const page = await openApp(match.path, { user: players[2] });
  await clickButton(page, 'Report score');
  await match.sendRequest(players[0], 'PUT /matches/:matchId/result', { sets: STRAIGHT_SETS });

  await expectText(page, 'Another player has already reported the score. Loss 3–6 4–6');
  await expect(getButton(page, 'Save: Win 6–4')).toBeDisabled();
  await clickButton(page, 'Close');
  await expect(getButton(page, 'Confirm: Loss 3–6 4–6')).toBeVisible();
});
