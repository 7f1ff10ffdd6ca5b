import { expect } from '@playwright/test';
import {
  createMatch,
  createPlayedMatch,
  PRIVATE_MATCH,
  STRAIGHT_SETS,
} from '../../server/test/support/matches.ts';
import { buildSlot, TOMORROW } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, getButton, getDialog } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test("shows an opponent's record, and invites them to a match, a booking and a new match", async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, players } = await createPlayedMatch(server, scenario, {
    sets: STRAIGHT_SETS,
    isConfirmed: true,
  });
  const [user, , opponent] = players;
  await createMatch(club, [user], PRIVATE_MATCH);
  for (const startTime of ['12:00', '18:00'])
    await user.bookCourt(buildSlot(club, { date: TOMORROW, startTime }));
  const page = await openApp(`/players/${opponent.id}`, { user });
  for (const text of ['Improver', 'Win rate · 0 of 1', 'You won 1 of 1'])
    await expectText(page, text);
  await expect(getButton(page, /^Loss 3–6 4–6.* with .+ vs .+/)).toBeVisible();

  await clickButton(page, 'Invite');
  await clickButton(getDialog(page), /^Fri, 5 Mar, 18:00/);
  await expectText(page, 'Invitation sent');
  await clickButton(getDialog(page), /^Tomorrow, 12:00/);
  await expectText(page, 'Private match');
  await clickButton(page, 'Back');

  await clickButton(page, 'Invite');
  await clickButton(getDialog(page), 'New match');
  await chooseOption(page, /^Tomorrow, 18:00/);
  await clickButton(page, 'Create and invite');
  await expect
    .poll(async () => (await opponent.callApi('GET /me/agenda')).pendingActions.invitations)
    .toHaveLength(3);
});

test("offers only a match's link for someone who is not a co-player", async ({
  scenario,
  openApp,
}) => {
  const [user, otherPlayer] = await scenario.createPlayers(2);
  await createMatch(await scenario.createClub(), [user]);
  const page = await openApp(`/players/${otherPlayer.id}`, { user });
  await clickButton(page, 'Invite');
  await expect(getButton(getDialog(page), 'Share')).toBeVisible();
  await expect(getButton(getDialog(page), /^Fri, 5 Mar/)).toHaveCount(0);
});
