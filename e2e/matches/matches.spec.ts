import { expect } from '@playwright/test';
import {
  createMatch,
  createPlayedMatch,
  listRatings,
  RESULT_SUBMISSION_TIME,
  STRAIGHT_SETS,
} from '../../server/test/support/matches.ts';
import { buildSlot, buildTbilisiTime, TOMORROW } from '../../server/test/support/slots.ts';
import {
  answerQuestionnaire,
  chooseOption,
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
  getText,
  openFilters,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const getGroup = (page, name) => page.getByRole('group', { name });

test('acceptance 4: refuses a seat outside the level range, stating the range, and any seat offline', async ({
  scenario,
  openApp,
}) => {
  const levels = { minRatingMilli: 3000, maxRatingMilli: 4000 };
  await createMatch(await scenario.createClub(), [await scenario.createPlayer()], levels);
  const page = await openApp('/matches', {
    user: await scenario.createPlayer({ ratingMilli: 2500 }),
  });
  await page.getByRole('checkbox', { name: 'My level' }).click();
  await clickButton(page, 'Show all open matches');
  await openFilters(page);
  await chooseOption(page, 'Tuesday, 2 March');
  await expectText(page, 'No open matches');
  await openFilters(page);
  await clickButton(page, 'Any day');
  await clickButton(page, /^Fri, 5 Mar, 18:00 .* 3 seats left/);
  await expectText(page, 'This is for levels 3.00–4.00. Yours is 2.50.');
  await expect(getButton(page, 'Take seat')).toBeDisabled();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Free seat').first()).toBeDisabled();
  await clickButton(page, 'Back');
  await expectText(page, /^Offline/);
  await expectText(page, '3 seats left');
});

test('acceptance 6: fills a competitive match, confirms its score and explains all four rating changes', async ({
  scenario,
  clock,
  openApp,
}) => {
  const players = await scenario.createPlayers(4);
  const booking = await players[0].bookCourt(buildSlot(await scenario.createClub()));
  const organiserPage = await openApp(`/bookings/${booking.id}`, { user: players[0] });
  await clickButton(organiserPage, /^Find players in the city/);
  await clickButton(organiserPage, 'Create match');
  await expectText(organiserPage, 'Level 2.50–3.50');
  const [{ id: matchId }] = (await players[1].callApi('GET /matches')).items;
  for (const seatIndex of [1, 2])
    await players[seatIndex].callApi('PUT /matches/:matchId/seats/:seatIndex', {
      params: { matchId, seatIndex },
    });

  const opponentPage = await openApp('/matches', { user: players[3] });
  await clickButton(opponentPage, /1 seat left/);
  await expectText(opponentPage, '+0.17 to +0.18');
  await clickButton(opponentPage, 'Take seat');
  await expectText(getGroup(organiserPage, 'Team 2'), players[3].displayName);

  clock.setTime(RESULT_SUBMISSION_TIME);
  await organiserPage.reload();
  await clickButton(organiserPage, 'Report score');
  await chooseOption(getGroup(organiserPage, 'Set 1'), '6–3');
  await clickButton(organiserPage, 'Add a set');
  await clickButton(organiserPage, 'Save: Win 6–3 6–4');
  await clickButton(opponentPage, 'Confirm: Loss 3–6 4–6');
  await expectText(opponentPage, '0.30 × (0 − 0.500) × 1.2 = −0.180');
  await expectText(organiserPage, '0.30 × (1 − 0.500) × 1.2 = +0.180');
  expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);

  const names = players.map(({ displayName }) => displayName);
  for (const [seatIndex, displayName] of names.entries()) {
    const [teamName, outcome, opponentNames] =
      seatIndex < 2
        ? ['Team 1', 'Win 6–3 6–4 5 Mar +0.18', names.slice(2)]
        : ['Team 2', 'Loss 3–6 4–6 5 Mar −0.18', names.slice(0, 2)];
    const partnerName = names[seatIndex ^ 1];
    const expectedRow = `${outcome} with ${partnerName} vs ${opponentNames.join(', ')}`;
    await clickButton(
      getGroup(opponentPage, teamName),
      new RegExp(seatIndex === 3 ? 'You' : displayName),
    );
    await expect(getButton(opponentPage, expectedRow)).toBeVisible();
    await clickButton(opponentPage, 'Back');
  }
  await organiserPage.goto('/profile');
  const chart = organiserPage.getByRole('img', { name: 'Rating chart, from 3.00 to 3.18' });
  await expect(chart.locator('polyline')).toBeVisible();
  await expectText(organiserPage, '4 more competitive matches to get a rank');
});

test('acceptance 7: scores a friendly match with a tie-break and changes no rating', async ({
  server,
  scenario,
  openApp,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, { matchType: 'friendly' });
  const page = await openApp('/matches', { user: players[0] });
  await clickButton(page, '1 match needs your score');
  await clickButton(page, /18:00 .* Report score/);
  await clickButton(page, 'Report score');
  await clickButton(page, 'Add a set');
  await chooseOption(getGroup(page, 'Set 2'), new RegExp(players[2].displayName));
  await clickButton(page, 'Add a set');
  await chooseOption(page, 'Tie-break to 10');
  await clickButton(page, new RegExp(`^Increase: ${players[2].displayName}`));
  await expectText(page, "Set 3 can't end with this score.");
  await clickButton(page, new RegExp(`^Increase: ${players[0].displayName}`));
  await clickButton(page, 'Save: Win 6–4 4–6 11–9');
  await expectText(page, 'automatically on 3 March, 10:00');

  await match.confirmResult(players[2]);
  await expectText(page, 'A friendly match changes no ratings.');
  expect(await listRatings(players)).toEqual([3000, 3000, 3000, 3000]);
});

test('disputes a score, which an administrator corrects', async ({ server, scenario, openApp }) => {
  const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  const page = await openApp(match.path, { user: players[2] });
  await clickButton(page, 'This score is wrong');
  await fillField(page, 'What was the real score?', 'The second set was not finished');
  await clickButton(page, 'Dispute: Loss 3–6 4–6');
  await expectText(page, 'Score disputed');

  const adminPage = await openApp('/admin?section=disputes', {
    user: await scenario.createAdmin(),
  });
  await expectText(adminPage, 'The second set was not finished');
  await clickButton(adminPage, 'Correct score');
  await chooseOption(adminPage, 'Time ran out');
  await clickButton(
    adminPage,
    `Save: Win 6–3 (3–2) (${players[0].displayName}, ${players[1].displayName})`,
  );
  await expectText(adminPage, 'No disputes');
  await expectText(page, 'Lost by 1 set');
});

test('organises a match without a court: seats a guest, removes a player, books, then cancels', async ({
  scenario,
  openApp,
}) => {
  await scenario.createClub();
  const [organiser, player] = await scenario.createPlayers(2);
  const page = await openApp('/matches/new', { user: organiser });
  await clickButton(page, 'Club: Choose');
  await chooseOption(page, /^Blue Ridge Padel/);
  await chooseOption(page, /^Friendly/);
  await clickButton(page, 'Create match');
  await expectText(page, 'Court not booked');

  await clickButton(page, 'Add a guest');
  await fillField(page, "Guest's name", 'Dato');
  await clickButton(getDialog(page), 'Add a guest');
  await expectText(getGroup(page, 'Team 1'), 'Dato');
  const [{ id: matchId }] = (await player.callApi('GET /matches')).items;
  await player.callApi('PUT /matches/:matchId/seats/:seatIndex', {
    params: { matchId, seatIndex: 2 },
  });
  await clickButton(page, new RegExp(player.displayName));
  await clickButton(page, 'Remove from the match');
  await clickButton(getDialog(page), 'Remove');
  await expect(getText(page, player.displayName)).toHaveCount(0);

  await clickButton(page, 'Add a court');
  await clickButton(page, /^Court 1 · 105/);
  await clickButton(page, 'Book for 105 ₾');
  await clickButton(page, /^Use this court for my match/);
  await expectText(page, '26.25 ₾');

  await clickButton(page, 'Booking');
  await expectText(page, 'Open the match');
  await clickButton(page, 'Cancel booking');
  await expectText(page, 'Cancels the match');
  await clickButton(getDialog(page), 'Cancel booking');
  await clickButton(page, 'Back');
  await expectText(page, 'The court booking was cancelled.');
});

test('sets a match for the same night after midnight', async ({ scenario, clock, openApp }) => {
  const [user, club] = await Promise.all([scenario.createPlayer(), scenario.createClub()]);
  clock.setTime(buildTbilisiTime(TOMORROW, '00:10'));
  const page = await openApp('/matches/new', { user });
  await clickButton(page, 'Club: Choose');
  await chooseOption(page, new RegExp(club.name));
  await chooseOption(page, 'Monday, 1 March');
  await clickButton(page, 'Create match');
  await expect
    .poll(async () => (await user.callApi('GET /me/matches')).items)
    .toMatchObject([{ startsAt: buildTbilisiTime(TOMORROW, '00:30') }]);
});

test('asks the questionnaire of a new sport before the first seat, then changes and leaves it', async ({
  scenario,
  openApp,
}) => {
  const match = await createMatch(await scenario.createClub(), [await scenario.createPlayer()]);
  const page = await openApp(match.path, {
    user: await scenario.createPlayer({ mainSport: 'tennis' }),
  });
  await clickButton(page, 'Answer 8 questions');
  await answerQuestionnaire(page);
  await clickButton(page, 'Take seat');
  await expectText(getGroup(page, 'Team 1'), '2.33');
  await getButton(getGroup(page, 'Team 2'), 'Free seat').first().click();
  await expectText(getGroup(page, 'Team 2'), '2.33');
  await clickAndConfirm(page, 'Leave my seat');
  await expect(getButton(page, 'Take seat')).toBeEnabled();
});
