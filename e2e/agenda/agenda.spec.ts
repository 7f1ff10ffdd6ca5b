import { expect } from '@playwright/test';
import {
  createCoPlayers,
  createMatch,
  createPlayedMatch,
  PRIVATE_MATCH,
  STRAIGHT_SETS,
  insertPlayedMatch,
} from '../../server/test/support/matches.ts';
import { createSharedBooking } from '../../server/test/support/shares.ts';
import { buildSlot, buildTbilisiTime, TODAY, TOMORROW } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  clickButton,
  expectText,
  getButton,
  getDialog,
  getText,
  waitForPlayerScreens,
} from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

const getClubCard = (page) => page.getByRole('group', { name: 'Blue Ridge Padel' });

test('answers an invitation and a score in one tap each, and opens the score form', async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, players } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  const [organiser, , user] = players;
  await insertPlayedMatch(server, club, players, { daysAgo: 2 });
  await createMatch(club, [organiser], { ...PRIVATE_MATCH, inviteeIds: [user.id] });
  const page = await openApp('/', { user });
  await clickButton(page, 'Agenda 3 to answer');

  await clickButton(page, 'Accept');
  await expect(getButton(page, /^Fri, 5 Mar, 18:00–19:30 Padel · 2 of 4 players/)).toBeVisible();
  await expectText(page, 'Loss 3–6 4–6');
  await clickButton(page, 'Confirm');
  await expectText(page, '1 needs your answer');

  await clickButton(page, 'History');
  await expect(getButton(page, /^Sun, 28 Feb.*Loss 3–6 4–6$/)).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Report');
  await expectText(getDialog(page), 'Set 1');
});

test('ignores a press just after another player has removed a row', async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, players } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  const [organiser, otherInvitee, user] = players;
  const match = await createMatch(club, [organiser], {
    ...PRIVATE_MATCH,
    seatCount: 2,
    inviteeIds: [user.id],
  });
  const page = await openApp('/', { user });
  await clickButton(page, 'Agenda 2 to answer');
  await getButton(page, 'Accept').hover();
  await getButton(page, 'Confirm').evaluate((button) => {
    new MutationObserver(() => {
      const { x, y, width, height } = button.getBoundingClientRect();
      window.isPressable = button.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    }).observe(button.closest('[role=list]'), { childList: true });
  });
  await match.joinMatch(otherInvitee);
  await expectText(page, '1 needs your answer');
  expect(await page.evaluate(() => window.isPressable)).toBe(false);
});

test('offers the questionnaire when an invitation needs a rating', async ({
  server,
  scenario,
  openApp,
}) => {
  const [club, organiser] = [await scenario.createClub(), await scenario.createPlayer()];
  const [user] = await createCoPlayers({ server, scenario }, club, organiser, 1, {
    mainSport: 'tennis',
  });
  await createMatch(club, [organiser], { inviteeIds: [user.id] });
  const page = await openApp('/agenda', { user });
  await clickButton(page, 'Accept');
  await expect(getButton(page, 'Answer 8 questions')).toBeVisible();
});

test('marks a game in progress after midnight, and a match without a court', async ({
  scenario,
  clock,
  openApp,
}) => {
  const players = await scenario.createPlayers(4);
  await createMatch(await scenario.createClub(), players, {
    startsAt: buildTbilisiTime(TODAY, '23:30'),
  });
  clock.setTime(buildTbilisiTime(TOMORROW, '00:15'));
  const page = await openApp('/', { user: players[1] });
  await expect(
    getButton(page, /^Now · Padel.* 23:30 Blue Ridge Padel · Court not booked/),
  ).toBeVisible();
});

test('opens the checkout of an unpaid share in one tap', async ({ scenario, openApp }) => {
  const { friends } = await createSharedBooking(scenario, { friendCount: 1 });
  const page = await openApp('/agenda', { user: friends[0] });
  await expectText(page, 'Your share is 17.50 ₾');
  await clickButton(page, 'Pay');
  await clickButton(page, 'Approve payment');
  await expectText(page, 'Paid by card');
  expect((await friends[0].callApi('GET /me/agenda')).pendingActions.shares).toEqual([]);
});

test('drops an ended match and its share while offline', async ({ scenario, openApp }) => {
  const { friends } = await createSharedBooking(scenario, { friendCount: 1 });
  const page = await openApp(BLANK_PATH, { user: friends[0] });
  await page.clock.install();
  await page.goto('/agenda');
  await expectText(page, 'Your share is');
  await page.context().setOffline(true);
  await expectText(page, 'Offline');
  await page.clock.fastForward(5 * 24 * 3_600_000);
  await expect(getButton(page, 'Find a court')).toBeVisible();
  await expect(getText(page, 'Your share is')).toHaveCount(0);
});

test('shows the first club list only in its final position', async ({ scenario, openApp }) => {
  const user = await scenario.createPlayer();
  await user.bookCourt(buildSlot(await scenario.createClub()));
  const page = await openApp(BLANK_PATH, { user });
  const agendaRoute = Promise.withResolvers();
  await page.route('**/me/agenda', (route) => agendaRoute.promise.then(() => route.continue()));
  await page.goto('/');
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('/v1/clubs?');
  await expect(getClubCard(page)).toBeHidden();

  agendaRoute.resolve();
  await getClubCard(page).waitFor();
  expect(await getButton(page, /^Next · Padel court Fri, 5 Mar, 18:00/).isVisible()).toBe(true);
});

test('adds the next game above the clubs only after a finger has left them', async ({
  scenario,
  openApp,
}) => {
  const [club, user] = [await scenario.createClub(), await scenario.createPlayer()];
  const page = await openApp('/', { user, hasTouch: true });
  const timerId = await getClubCard(page).evaluate((target) => {
    const touches = [new Touch({ identifier: 0, target })];
    const moveFinger = () =>
      target.dispatchEvent(
        new TouchEvent('touchmove', { bubbles: true, touches, changedTouches: touches }),
      );
    moveFinger();
    return setInterval(moveFinger, 100);
  });
  const initialBox = await getClubCard(page).boundingBox();
  const { id } = await createMatch(club, [user]);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(id);
  expect(await getClubCard(page).boundingBox()).toEqual(initialBox);

  await page.evaluate((intervalId) => clearInterval(intervalId), timerId);
  await expect(getButton(page, /^Next · Padel · 1 of 4 players/)).toBeVisible();
});

test("follows a tournament's entries, makes a match of a booking, and opens an item offline", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { players: [user], guestCount: 3 });
  await user.bookCourt(buildSlot(tournament.club, { date: TOMORROW }));
  const page = await openApp('/agenda', { user });
  await expectText(page, '+2');
  await tournament.callApi('POST /guests', { body: { guestName: 'Gia' } });
  await expectText(page, '+3');

  await clickButton(page, 'Invite');
  await expectText(page, 'Private match');
  await clickButton(page, 'Back');
  await expectText(page, 'Padel · 1 of 4 players');
  await expect(getText(page, 'Padel court')).toHaveCount(0);

  await waitForPlayerScreens(page);
  await page.context().setOffline(true);
  await clickButton(page, /Americano · Padel/);
  await expect(getButton(page, /^Directions/)).toBeVisible();
});
