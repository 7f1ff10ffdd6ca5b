import { expect } from '@playwright/test';
import { TOMORROW } from '../../server/test/support/slots.ts';
import { createTeamTournament } from '../../server/test/support/teamTournaments.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getDialog,
  getText,
  openTab,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const getGames = (page, name) => page.getByRole('group', { name, exact: true }).getByRole('button');

async function saveScore(page, games) {
  await chooseOption(getDialog(page), games);
  await clickButton(page, 'Save score');
}

test('creates a knockout for 11 pairs on 4 courts, and warns when it does not fit the booking', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub({ courtCount: 4 });
  const page = await openApp('/tournaments/new', { user: await scenario.createPlayer() });
  await page.getByRole('radio', { name: 'Groups and knockout' }).click();
  for (let teamCount = 8; teamCount < 11; teamCount += 1)
    await clickButton(page, 'Increase: Teams');
  await clickButton(page, 'Club: Choose');
  await page.getByRole('radio', { name: 'Blue Ridge Padel' }).click();
  await chooseOption(page, '3');
  await expectText(page, 'Games: 20, at about 15 min each.');
  await expect(getText(page, "It won't fit")).toHaveCount(0);
  await chooseOption(page, 'One set');
  await expectText(page, "It won't fit into 120 min");
  await clickButton(page, 'Create and book for 560 ₾');
  await expectText(page, '11 team spots left');
});

test('takes 11 pairs on 4 courts from entry to the final, with the bracket on a TV', async ({
  scenario,
  openApp,
}) => {
  test.slow();
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  const partner = await scenario.createPlayer({ displayName: 'Mariam' });
  await createTournament(scenario, { players: [player, partner], date: TOMORROW });
  const club = await scenario.createClub({ courtCount: 4 });
  const tournament = await createTeamTournament(scenario, {
    club,
    organiser: player,
    maxPlayers: 22,
    groupCount: 3,
    guestTeamCount: 9,
  });
  const page = await openApp(tournament.path, { user: player });
  await clickButton(page, 'Enter a team');
  await clickButton(page, 'Invite a partner');
  await page.getByRole('checkbox', { name: 'Mariam' }).click();
  await clickButton(page, 'Invite');
  await clickButton(page, 'Add a team of guests');
  await fillField(page, "Guest's name", 'Dato');
  await fillField(page, "Partner's name", 'Luka');
  await clickButton(getDialog(page), 'Add a team of guests');
  await expectText(page, 'Teams without a partner: 1.');

  const partnerPage = await openApp(tournament.path, { user: partner });
  await clickButton(partnerPage, 'Play with Nino');
  await clickButton(page, /^Dato/);
  await clickButton(page, 'Swap in the draw');
  await clickButton(getDialog(page), /Seed 2 /);
  await expect(page.getByRole('button', { name: /^Dato Luka/ })).toContainText('Seed 2');
  await clickButton(page, 'Start tournament');
  await clickButton(page, 'Start now');

  const { scoreboardCode } = await tournament.getDetails();
  const tvPage = await openApp(`/tv/${scoreboardCode}`, {
    viewport: { width: 1920, height: 1080 },
  });
  await expect(tvPage.getByRole('table')).toHaveCount(3);
  await expect(getGames(page, 'On court')).toHaveCount(4);
  await clickButton(partnerPage, 'Enter the score');
  await saveScore(partnerPage, '6–1');
  await expect(tvPage.getByRole('row', { name: 'Nino Mariam' })).toContainText('+5');

  await tournament.playGames(({ stage }) => stage !== 'final');
  await expect(tvPage.getByRole('group', { name: 'Court 1 · Final' })).toContainText(
    /Nino\sMariam.*Dato\sLuka/,
  );
  await openTab(page, 'Bracket');
  await clickButton(page, /Court 1 · Final/);
  await page.getByRole('radio', { name: 'Dato' }).click();
  await saveScore(page, '7–5');
  await expect(tvPage.getByRole('group', { name: 'First place' })).toHaveText('Dato, Luka');
  await clickButton(page, 'Finish tournament');
  await clickButton(getDialog(page), 'Finish tournament');
  await expectText(partnerPage, 'First place');
});

test('names a substitute only in the games after the substitution', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTeamTournament(scenario, { guestTeamCount: 4 });
  await tournament.startPlay();
  const { entries } = await tournament.playGames(({ stage }) => stage !== 'final');
  await tournament.callApi('POST /entries/:entryId/substitutions', {
    params: { entryId: entries[0].id },
    body: { guestName: 'Dato' },
  });
  const page = await openApp(tournament.path, { user: tournament.organiser });
  await openTab(page, 'Bracket');
  await expect(page.getByRole('button', { name: /Partner 1/ })).toContainText(['Guest 1', 'Dato']);
});

test("seats a partner through the team's link, and counts the waitlist in teams", async ({
  scenario,
  openApp,
}) => {
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  const tournament = await createTeamTournament(scenario, { guestTeamCount: 5 });
  await tournament.enterPlayer(player);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(tournament.path, { user: player, permissions });
  await clickButton(page, 'Invite a partner');
  await clickButton(getDialog(page), /^Share/);
  await expectText(page, 'Link copied');

  const [url] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);
  const partnerPage = await openApp(url, { user: await scenario.createPlayer() });
  await clickButton(partnerPage, 'Play with Nino');
  await expectText(partnerPage, 'Your partner: Nino');
  await expectText(partnerPage, "You're #2 on the waitlist");
});

test('scores games offline, shows which come next, and refuses a score whose teams have changed', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 1 });
  const tournament = await createTeamTournament(scenario, {
    club,
    maxPlayers: 10,
    guestTeamCount: 5,
  });
  const [quarterFinal] = await tournament.startPlay();
  await tournament.sendResult(quarterFinal, { scoreA: 6, scoreB: 0 });
  const page = await openApp(tournament.path, { user: tournament.organiser });
  const liveGame = getGames(page, 'On court');
  await expect(getGames(page, 'Next up')).toHaveText([/Guest 1.*Guest 4/s]);

  await page.context().setOffline(true);
  for (const teams of [/Guest 2.*Guest 3/s, /Guest 1.*Guest 4/s, /Final.*Guest 1.*Guest 2/s]) {
    await expect(liveGame).toHaveText(teams);
    await liveGame.click();
    await saveScore(page, '6–2');
  }
  await expectText(page, 'Offline. 3 scores will be sent when you reconnect.');

  // The organiser's other device gives the quarter-final to the other team.
  await tournament.sendResult(quarterFinal, { scoreA: 0, scoreB: 6 });
  const firstRequest = page.waitForRequest('**/score');
  await page.context().setOffline(false);
  expect((await firstRequest).postDataJSON().playedGames).toMatchObject([
    { seeds: [1, 4] },
    { seeds: [1, 2] },
  ]);
  await expect(page.getByRole('button', { name: 'Dismiss' })).toHaveCount(2);
  await expectText(
    page,
    'Guest 1, Partner 1 – Guest 4, Partner 4 · Semi-final · Court 1. The teams of this game have changed.',
  );
  await expect(liveGame).toHaveText(/Guest 1.*Guest 5/s);
  const { teamGames } = await tournament.getDetails();
  expect(teamGames.map(({ scoreB }) => scoreB)).toEqual([6, null, 2, null]);
});
