import { expect } from '@playwright/test';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  clickButton,
  expectText,
  getButton,
  getText,
  openTab,
  waitForServiceWorker,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { enterScore, expectPoints, getGame } from '../support/tournamentActions.ts';

test('stores offline scores exactly once, in order, after a restart and a lost response', async ({
  scenario,
  openApp,
}) => {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  await tournament.startRound(1);
  const page = await openApp(tournament.path, { user: tournament.organiser });
  const context = page.context();
  await expectText(page, 'Round 1 of 7');

  await context.setOffline(true);
  await enterScore(page, getGame(page, 1), 15);
  await enterScore(page, getGame(page, 2), 12);
  await enterScore(page, getGame(page, 1), 11);
  await expectText(page, 'Offline. 3 scores will be sent when you reconnect.');
  await expect(getText(page, 'Pending')).toHaveCount(2);
  await page.close();

  await context.setOffline(false);
  await context.route('**/score', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  const listStoredScores = async () =>
    (await tournament.callApi('GET /score-edits')).items.map(({ scoreA }) => scoreA).reverse();
  await expect.poll(listStoredScores).toEqual([15, 12, 11]);

  await reopenedPage.goto(tournament.path);
  await expectPoints(reopenedPage, [12, 12, 11, 11, 10, 10, 9, 9]);
  await expect(getText(reopenedPage, 'Saved')).toHaveCount(2);
  expect(await listStoredScores()).toHaveLength(3);
});

test('reaches a linked tournament and its score after an offline restart, and keeps the rejection until it is dismissed', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [user], guestCount: 7 });
  await tournament.startRound(1);
  const page = await openApp(tournament.path, { user, serviceWorkers: 'allow' });
  await expectText(page, 'your game');
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await enterScore(page, page.getByRole('group', { name: 'Court' }).first(), 21);
  await expectText(page, 'Pending');
  await page.goto('/settings');
  await clickButton(page, 'Sign out');
  await expectText(page, 'Tournament scores not sent yet: 1.');
  await page.goto('/');
  await openTab(page, 'Tournaments');
  await clickButton(page, /^Live now/);
  await expectText(page, 'Pending');
  await tournament.scoreRemainingGames();
  await page.context().setOffline(false);
  await expectText(page, 'Score not saved: 21–0');

  await page.reload();
  await expectText(page, 'The organiser has already entered this score.');
  await expectPoints(page, [15, 15, 15, 15, 6, 6, 6, 6]);
  await clickButton(page, 'Dismiss');
  await expect(getText(page, 'Score not saved')).toHaveCount(0);
});

test('shows the cached list and disables joining when offline', async ({ scenario, openApp }) => {
  await createTournament(scenario, { title: 'Friday night' });
  const page = await openApp('/tournaments', { user: await scenario.createPlayer() });
  await page.getByRole('button', { name: 'Friday night' }).click();
  await expect(getButton(page, 'Join tournament')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Join tournament')).toBeDisabled();
  await clickButton(page, 'Back');
  await expectText(page, 'Offline');
  await expectText(page.getByRole('button', { name: 'Friday night' }), '8 spots left');
});
