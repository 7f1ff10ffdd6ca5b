import { expect } from '@playwright/test';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('saves only the edited fields, and cancels an unused booking on request', async ({
  scenario,
  openApp,
}) => {
  const [club, user] = [await scenario.createClub(), await scenario.createPlayer()];
  const booking = await user.bookCourt(buildSlot(club, { startTime: '19:00', courtIndex: 1 }));
  const tournament = await createTournament(scenario, { club, organiser: user });
  const page = await openApp(`${tournament.path}/edit`, { user });
  await fillField(page, 'Title', 'Spring Cup');
  const change = { startsAt: buildTbilisiTime(FRIDAY, '19:00'), entryFeeTetri: 4000 };
  await tournament.callApi('PATCH', { body: change });
  await clickButton(page, 'Save');
  await clickButton(page, 'Edit tournament');
  expect(await tournament.getDetails()).toMatchObject({ ...change, title: 'Spring Cup' });

  await page.getByRole('checkbox', { name: 'Court 2' }).click();
  await page.getByRole('switch', { name: 'Cancel my bookings' }).click();
  await clickButton(page, 'Save');
  await expect(getDialog(page).getByRole('listitem')).toContainText([
    '4 of 8 players sit out each round',
    'Cancels the booking',
  ]);
  await clickButton(page, 'Confirm');
  await expect(getButton(page, 'Edit tournament')).toBeVisible();
  expect((await user.getBooking(booking.id)).status).toBe('cancelled');
});

test('puts a replaced player back, redraws a round without an absent one, and undoes the start', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  await tournament.startRound(1);
  await tournament.callApi('POST /entries/:entryId/substitutions', {
    params: { entryId: (await tournament.getDetails()).entries[7].id },
    body: { guestName: 'Guest 1' },
  });
  const page = await openApp(tournament.path, { user: tournament.organiser });
  await clickButton(page, 'Players and details');
  await clickButton(page, /Guest 8 Put back/);
  await expectText(getDialog(page), 'games of Guest 1 (2)');
  await clickButton(getDialog(page), 'Put back');

  await clickButton(page, /Guest 8 Guest/);
  await page.getByRole('switch', { name: 'Absent' }).click();
  await clickButton(getDialog(page), 'Redraw the round');
  await clickButton(getDialog(page), 'Close');
  await clickButton(page, 'Back');
  await expect(page.getByRole('group', { name: 'Court' })).toHaveCount(1);

  await clickButton(page, 'Undo the start');
  await clickButton(getDialog(page), 'Undo the start');
  await expect(getButton(page, 'Start tournament')).toBeVisible();
});

test('offers the list instead of joining once an unstarted tournament has ended', async ({
  scenario,
  clock,
  openApp,
}) => {
  const tournament = await createTournament(scenario);
  clock.setTime(buildTbilisiTime(FRIDAY, '20:05'));
  const page = await openApp(tournament.path, { user: await scenario.createPlayer() });
  await expectText(page, "Its time has passed, and it wasn't started.");
  await expect(getButton(page, 'Join tournament')).toHaveCount(0);
  await clickButton(page, 'Find another tournament');
  await expect(page).toHaveURL('/tournaments');
});

test('lets a removed player join once invited back, and names an overlap in its warning', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer({ displayName: 'Nino' });
  const tournament = await createTournament(scenario, { players: [user] });
  const [{ id: entryId }] = (await tournament.getDetails()).entries;
  await tournament.callApi('DELETE /entries/:entryId', { params: { entryId } });
  await user.bookCourt(
    buildSlot(await scenario.createClub(), { date: FRIDAY, startTime: '19:00' }),
  );
  const page = await openApp(tournament.path, { user });
  await expect(getButton(page, 'Join tournament')).toBeDisabled();

  const organiserPage = await openApp(tournament.path, { user: tournament.organiser });
  await clickButton(organiserPage, /Invite back/);
  await clickButton(getDialog(organiserPage), 'Invite');
  await clickButton(page, 'Join tournament');
  await clickButton(
    page.getByRole('dialog', { name: 'You already have plans at this time' }),
    'Confirm',
  );
  await expectText(page, "You're in");
});
