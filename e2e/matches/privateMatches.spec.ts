import { expect } from '@playwright/test';
import {
  createCoPlayers,
  createMatch,
  createMatchOnBooking,
  createPlayedMatch,
  listIds,
  listNotificationTypes,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
} from '../../server/test/support/matches.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  expectText,
  getButton,
  getDialog,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const getTeam = (page, teamNumber) => page.getByRole('group', { name: `Team ${teamNumber}` });

test("books and invites last week's three in 3 taps, and seats one in 2 taps from the notification", async ({
  server,
  scenario,
  openApp,
}) => {
  const { players } = await createPlayedMatch(server, scenario, { daysAgo: 7 });
  const page = await openApp('/', { user: players[0] });
  await getButton(page, /^\d\d:\d\d \d+/)
    .last()
    .click();
  await clickButton(page, /^Book for/);
  await clickButton(page, 'Same players again');
  await expectText(page, `${players[1].displayName} is invited`);

  const friendPage = await openApp('/notifications', { user: players[1] });
  await clickButton(friendPage, /invites you to a match/);
  await clickButton(friendPage, 'Take seat');
  await expect(getButton(getTeam(page, 1), `3.00 ${players[1].displayName}`)).toBeVisible();
  expect((await players[1].callApi('GET /matches')).items).toEqual([]);
});

test('makes private tennis singles in one tap, whose link shows no name before sign-in', async ({
  scenario,
  openApp,
}) => {
  const [club, user] = await Promise.all([
    scenario.createClub({ courts: [{ sport: 'tennis' }] }),
    scenario.createPlayer(),
  ]);
  const booking = await user.bookCourt(buildSlot(club));
  const page = await openApp(`/bookings/${booking.id}`, { user });
  await clickButton(page, 'Invite friends');
  await expectText(page, 'Private match');

  const visitorPage = await openApp(new URL(page.url()).pathname);
  for (const text of ['Fri, 5 Mar, 18:00', 'Blue Ridge Padel', 'Any level', '35 ₾', '1 seat left'])
    await expectText(visitorPage, text);
  await expect(getText(visitorPage, user.displayName)).toHaveCount(0);
  await clickAndConfirm(page, 'Open to city');
  await expectText(visitorPage, 'Open match');
  await clickButton(visitorPage, 'Sign in to take a seat');
  await expect(visitorPage.getByLabel('Phone number')).toBeVisible();
});

test('acceptance 4: refuses an invited player outside the level range, until the organiser widens it', async ({
  server,
  scenario,
  openApp,
}) => {
  const [club, user] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const [friend] = await createCoPlayers({ server, scenario }, club, user, 3, {
    ratingMilli: 2500,
  });
  const match = await createMatch(club, [user], {
    ...PRIVATE_MATCH,
    minRatingMilli: 3000,
    maxRatingMilli: 4000,
  });
  const page = await openApp(match.path, { user });
  await clickButton(page, 'Invite');
  await page.getByRole('checkbox', { name: `${friend.displayName} 1 game together` }).click();
  await clickButton(page, 'Invite 1 player');

  const friendPage = await openApp('/matches?view=current', { user: friend });
  await clickButton(friendPage, /You're invited/);
  await expectText(friendPage, 'This is for levels 3.00–4.00. Yours is 2.50.');
  await expect(getButton(friendPage, 'Take seat')).toBeDisabled();
  await clickButton(page, 'Edit match');
  await getButton(page, /^Decrease: Lowest level/).click({ clickCount: 2 });
  await clickButton(page, 'Save');
  await expect(getButton(friendPage, 'Take seat')).toBeEnabled();
});

test('swaps two guests with one name, and frees a seat for a player who watches the match', async ({
  scenario,
  openApp,
}) => {
  const [user, partner, subscriber] = await scenario.createPlayers(3);
  const match = await createMatch(await scenario.createClub(), [user, partner], PRIVATE_MATCH);
  for (const seatIndex of [2, 3]) await match.seatGuest(user, seatIndex, 'Dato');
  const subscriberPage = await openApp(match.path, { user: subscriber });
  await clickButton(subscriberPage, 'Tell me if a seat frees up');
  await expect(getButton(subscriberPage, 'Stop watching')).toBeVisible();

  const page = await openApp(match.path, { user });
  await clickButton(page, new RegExp(partner.displayName));
  await clickButton(page, 'Swap with Dato (2)');
  await expectText(getTeam(subscriberPage, 1), 'Dato (2)');
  await match.removePlayer(partner, partner);
  await expect(getButton(subscriberPage, 'Take seat')).toBeEnabled();
  expect(await listNotificationTypes(subscriber)).toEqual(['matches.seatAvailable']);
});

test("takes a guest's seat after the game, corrects the teams, and reads the right-hand team's win alike everywhere", async ({
  scenario,
  clock,
  openApp,
}) => {
  const players = await scenario.createPlayers(4);
  const match = await createMatchOnBooking(
    await scenario.createClub(),
    players.slice(0, 3),
    PRIVATE_MATCH,
  );
  await match.seatGuest(players[0], 3, 'Dato');
  clock.setTime(RESULT_SUBMISSION_TIME);
  const page = await openApp(match.path, { user: players[3] });
  await clickButton(page, 'I played as Dato');
  await clickButton(getDialog(page), 'Take seat');
  await clickButton(page, 'Report score');
  await chooseOption(
    page.getByRole('radiogroup', { name: 'Your partner' }),
    players[1].displayName,
  );
  await clickButton(page, 'Add a set');
  await clickButton(page, 'Save: Win 6–4 6–4');
  await expectText(page, 'Correct score');

  const { body } = await match.confirmResult(players[2]);
  expect(body.seats.slice(2).map(({ userId }) => userId)).toEqual(
    listIds([players[1], players[3]]),
  );
  for (const path of ['/matches?view=past', '/profile']) {
    await page.goto(path);
    await expect(getButton(page, /Win 6–4 6–4/)).toBeVisible();
  }
});
