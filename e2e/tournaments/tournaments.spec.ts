import { expect } from '@playwright/test';
import { buildSlot } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
  getText,
  openTab,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { choosePoints, enterScore, expectPoints, getGame } from '../support/tournamentActions.ts';

const TV_DEVICE = { viewport: { width: 1920, height: 1080 } };

async function startTournament(page) {
  await clickButton(page, 'Start tournament');
  await clickButton(page, 'Start now');
}

async function finishTournament(page, buttonName = 'Finish tournament') {
  await clickButton(page, buttonName);
  await clickButton(getDialog(page), 'Finish tournament');
  await expect(getText(page, 'First place')).toBeInViewport();
}

test('acceptance 8 and 9: creates and runs an Americano on 2 courts, and rejects 15-10', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const page = await openApp('/tournaments', { user: await scenario.createPlayer() });
  await clickButton(page, 'Create tournament');
  await clickButton(page, 'Club: Choose');
  await page.getByRole('radio', { name: 'Blue Ridge Padel' }).click();
  await chooseOption(page, '21');
  for (let roundCount = 7; roundCount > 2; roundCount -= 1)
    await clickButton(page, 'Decrease: Rounds');
  await clickButton(page, 'Create and book for 280 ₾');

  await clickButton(page, 'Join tournament');
  await expectText(page, '7 more players needed to start');
  await clickButton(page, 'Add guest');
  for (let entryCount = 2; entryCount <= 8; entryCount += 1) {
    await fillField(page, "Guest's name", `Guest ${entryCount}`);
    await clickButton(getDialog(page), 'Add guest');
    await expectText(page, `Players: ${entryCount} of 8`);
  }
  const scoreboardPage = await openApp(`${page.url()}/scoreboard`, TV_DEVICE);
  await startTournament(page);
  await expect(page.getByRole('group', { name: 'Court' })).toHaveCount(2);

  await choosePoints(page, getGame(page, 1), 15);
  const secondTeam = page.getByRole('radiogroup', { name: 'Team' }).getByRole('radio').last();
  await expect(secondTeam).toHaveAccessibleName(/ 6$/);
  await secondTeam.click();
  await chooseOption(page, '10');
  await expectText(page, 'The two scores must add up to 21.');
  await expect(getButton(page, 'Save score')).toBeDisabled();
  await chooseOption(page, '6');
  await clickButton(page, 'Save score');
  await expectText(page, 'Waiting for 1 score');
  await enterScore(page, getGame(page, 2), 10);
  for (const viewer of [page, scoreboardPage])
    await expectPoints(viewer, [15, 15, 11, 11, 10, 10, 6, 6]);

  await clickButton(page, 'Next round');
  for (const viewer of [page, scoreboardPage]) await expectText(viewer, 'Round 2 of 2');
  for (const courtNumber of [1, 2]) await enterScore(page, getGame(page, courtNumber), 12);
  await finishTournament(page);
  await expectText(scoreboardPage, 'Finished');
  await clickButton(page, 'Repeat');
  await expect(page.getByRole('button', { name: /Date: .*9 Mar/ })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await openTab(page, 'Profile');
  await expectText(page, /#\d of 8/);
});

test('runs a Mexicano in which a promoted player enters a score and a guest substitutes', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTournament(scenario, { format: 'mexicano', guestCount: 8 });
  const page = await openApp(tournament.path, { user: tournament.organiser });
  const playerPage = await openApp('/tournaments', { user: await scenario.createPlayer() });
  await playerPage.getByRole('button', { name: 'Mexicano' }).click();
  await clickButton(playerPage, 'Join the waitlist');
  await expectText(playerPage, "You're #1 on the waitlist");
  await page.getByRole('button', { name: 'Guest 8' }).click();
  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog', { name: 'Remove Guest 8?' }), 'Remove');
  await expectText(playerPage, "You're in");

  await startTournament(page);
  const [ownGame, otherGame] = [0, 1].map((index) =>
    playerPage.getByRole('group', { name: 'Court' }).nth(index),
  );
  await expectText(ownGame, 'your game');
  await expect(otherGame.getByRole('button')).toHaveCount(0);
  await enterScore(playerPage, ownGame, 20);
  await expectText(page, 'Waiting for 1 score');
  await tournament.scoreRemainingGames();

  await clickButton(page, 'Players and details');
  await page.getByRole('button', { name: 'Guest 1 Guest' }).click();
  await clickButton(page, 'Substitute');
  await fillField(page, "Guest's name", 'Dato');
  await clickButton(page, 'Substitute');
  await expectText(playerPage.getByRole('table'), 'Dato');
  await expectText(playerPage.getByRole('group'), 'Guest 1');
  await clickButton(page, 'Back');
  await clickButton(page, 'Next round');
  await expectText(playerPage.getByRole('group'), 'Dato');
  await tournament.scoreRemainingGames();
  await finishTournament(page, 'Finish early');
  await expectText(playerPage, 'First place');
  await expectPoints(playerPage, [35, 30, 26, 21, 21, 16, 12, 7]);
});

test('runs a King of the Hill with an added round, and names the top court winners', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8, roundCount: 1 });
  const page = await openApp(tournament.path, { user: tournament.organiser });
  const spectatorPage = await openApp(`${tournament.path}/scoreboard`);
  await clickButton(page, 'Edit tournament');
  await page.getByRole('radio', { name: 'King of the Hill' }).click();
  await clickButton(page, 'Save');

  await startTournament(page);
  for (const courtNumber of [1, 2]) await enterScore(page, getGame(page, courtNumber), 21, 10);
  await clickButton(page, 'Add a round');
  await clickButton(page, 'Next round');
  for (const viewer of [page, spectatorPage]) await expectText(viewer, 'Round 2 of 2');
  for (const courtNumber of [1, 2]) await enterScore(page, getGame(page, courtNumber), 21, 19);
  await finishTournament(page);

  const { games, entries } = await tournament.getDetails();
  const names = games[2].teamA.map(
    (entryId) => entries.find(({ id }) => id === entryId).displayName,
  );
  await expectText(spectatorPage, `Last winners on the top court: ${names.join(', ')}`);
  await expectPoints(spectatorPage, [42, 42, 40, 40, 31, 31, 29, 29]);
});

test('suggests other starts and courts when those of a repeated tournament are taken', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 3 });
  const tournament = await createTournament(scenario, {
    club,
    courtIds: club.courts.slice(0, 2).map(({ id }) => id),
  });
  const player = await scenario.createPlayer();
  const bookCourt = (courtIndex) =>
    player.bookCourt(buildSlot(club, { date: '2027-03-12', courtIndex }));
  await bookCourt(0);
  const page = await openApp(`/tournaments/new?repeat=${tournament.id}`, {
    user: tournament.organiser,
  });
  const chosenCourts = page.getByRole('checkbox', { checked: true });
  await expect(chosenCourts).toHaveText([/^Court 2/, /^Court 3/]);

  await bookCourt(1);
  await clickButton(page, '19:00');
  await expect(chosenCourts).toHaveText([/^Court 1/, /^Court 2/]);

  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page).toHaveURL('/tournaments');
});

test("names the player's court and partner on the card of a running tournament", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [user], guestCount: 7 });
  await tournament.startRound(1);
  const { entries, games, courts } = await user.callApi('GET /tournaments/:tournamentId', {
    params: { tournamentId: tournament.id },
  });
  const entryId = entries.find(({ userId }) => userId === user.id).id;
  const { courtId, team } = games
    .flatMap((game) => [game.teamA, game.teamB].map((entryIds) => ({ ...game, team: entryIds })))
    .find((side) => side.team.includes(entryId));
  const partner = entries.find(({ id }) => id !== entryId && team.includes(id));
  const court = courts.find(({ id }) => id === courtId);

  const page = await openApp('/tournaments', { user });
  await expect(getButton(page, /^Live now Round 1 of 7/)).toContainText(
    `You play on ${court.name} with ${partner.displayName}`,
  );
});
