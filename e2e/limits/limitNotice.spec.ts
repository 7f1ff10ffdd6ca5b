import { addMinutes } from '@padel/core/domain/dates.ts';
import { expect } from '@playwright/test';
import { createLessonScenario } from '../../server/test/support/coaches.ts';
import { bookUnpaidLimit } from '../../server/test/support/limits.ts';
import { createMatch, MATCH_START } from '../../server/test/support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TOMORROW } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import {
  buildConfirmPath,
  clickButton,
  expectText,
  getButton,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const HOURS_TEXT = 'up to 12 hours of unpaid bookings and lessons';

test('shows the limit of unpaid hours before booking, with both alternative actions', async ({
  scenario,
  openApp,
}) => {
  const [club, user] = [await scenario.createClub(), await scenario.createPlayer()];
  await bookUnpaidLimit(scenario, user);
  const page = await openApp(buildConfirmPath(buildSlot(club)), { user });

  await expectText(page, HOURS_TEXT);
  await expect(getButton(page, 'Book for 70 ₾')).toBeDisabled();
  await clickButton(page, 'My bookings');
  await expect(page).toHaveURL(/\/agenda$/);
  await page.goBack();

  await clickButton(page, 'Pay by card instead');
  await expect(getText(page, HOURS_TEXT)).toHaveCount(0);
  await clickButton(page, 'Book for 70 ₾');
  await expectText(page, 'Test checkout');
  await page.goBack();
  await expectText(page, HOURS_TEXT);
  await expect(getButton(page, /^Pay at the club/)).toBeDisabled();
});

test('shows the limit of unpaid hours before booking a lesson', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student: user } = await createLessonScenario(server, scenario);
  await bookUnpaidLimit(scenario, user);
  const page = await openApp(`/coaches/${coach.id}?date=${FRIDAY}`, { user });

  await clickButton(page, /10:00/);
  await expectText(page, HOURS_TEXT);
  await expect(getButton(page, 'Book for 130 ₾')).toBeDisabled();
});

test('shows the limit of tournaments before a third one is created', async ({
  scenario,
  openApp,
}) => {
  const { id, organiser } = await createTournament(scenario);
  await createTournament(scenario, { organiser, date: TOMORROW });
  const page = await openApp(`/tournaments/new?repeat=${id}`, { user: organiser });

  await expectText(page, 'limit of upcoming tournaments with booked courts (2)');
  await expect(getButton(page, /^Create/)).toBeDisabled();
  await clickButton(page, 'My tournaments');
  await expect(page).toHaveURL(/\/tournaments\?period=mine$/);
});

test('explains the limit of competitive matches before a fifth seat', async ({
  scenario,
  openApp,
}) => {
  const [club, [user, organiser]] = [await scenario.createClub(), await scenario.createPlayers(2)];
  for (const time of ['08:00', '10:00', '12:00', '14:00'])
    await createMatch(club, [user], { startsAt: buildTbilisiTime(FRIDAY, time) });
  const page = await openApp((await createMatch(club, [organiser])).path, { user });

  await expectText(page, 'limit of competitive matches on this date (4)');
  await expect(getButton(page, 'Take seat')).toBeDisabled();
});

test("says when a score can be submitted, and offers the submitter's partner only a dispute", async ({
  scenario,
  clock,
  openApp,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(4)];
  const match = await createMatch(club, players);
  clock.setTime(addMinutes(new Date(MATCH_START), 10));
  const page = await openApp(match.path, { user: players[1] });
  await expectText(page, 'You can report the score 30 minutes after the start.');
  await expect(getButton(page, 'Report score')).toBeDisabled();

  clock.advanceMinutes(20);
  await match.submitResult(players[0]);
  await expect(getButton(page, 'This score is wrong')).toBeEnabled();
  await expect(getButton(page, /^Confirm/)).toHaveCount(0);
});
